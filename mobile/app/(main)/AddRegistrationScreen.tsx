import { registrationDetails } from '@mohar/domain/renewals/registration';
import type { ReactNode } from 'react';
import { Screen, SectionCard } from '@/components/common';
import { FormError, SubmitButton, useAppForm, useConfirmLeaving } from '@/components/form';
import { RegistrationFields } from '@/components/renewals/RegistrationFields';
import { useAddRegistration } from '@/hooks/useRenewals';
import { returnToRenewals } from '@/lib/renewals/returnToRenewals';

export default function AddRegistrationScreen(): ReactNode {
  const add = useAddRegistration();
  const form = useAppForm({
    schema: registrationDetails,
    defaultValues: { type: 'trademark' },
    onSubmit: async (body) => {
      await add.mutateAsync({ body });
      returnToRenewals();
    },
  });
  useConfirmLeaving(form);
  return (
    <Screen narrow title="Add a registration" subtitle="One that you obtained elsewhere">
      <SectionCard
        stripe
        icon="ribbon-outline"
        tone="orange"
        title="From the certificate"
        hint="Reminders are free, and rely on these dates"
      >
        <RegistrationFields form={form} />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label="Save registration" />
    </Screen>
  );
}
