import { meaningOf } from '@mohar/domain/portfolio/register-status';
import { registrationDetails } from '@mohar/domain/renewals/registration';
import { say } from '@mohar/domain/wording/phrase';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Screen, SectionCard } from '@/components/common';
import { FormError, SubmitButton, useAppForm, useConfirmLeaving } from '@/components/form';
import { RegistrationFields } from '@/components/renewals/RegistrationFields';
import { useAddRegistration } from '@/hooks/useRenewals';
import { replace } from '@/lib/navigation/navigate';
import { returnToList } from '@/lib/renewals/returnToList';

export default function AddRegistrationScreen(): ReactNode {
  const route = useRoute();
  const add = useAddRegistration();
  const form = useAppForm({
    schema: registrationDetails,
    defaultValues: { type: 'trademark', status: route.name === 'TrackApplication' ? 'pending' : undefined },
    onSubmit: async (body) => {
      const { id: matterId, status } = await add.mutateAsync({ body });
      if (status === 'registered' && (body.expiresOn || !body.status)) returnToList('Renewals');
      else replace('Matter', { matterId });
    },
  });
  const { status } = meaningOf(useWatch({ control: form.control, name: 'status' }));
  useConfirmLeaving(form);
  return (
    <Screen narrow title={say('tracking.add', { status })} subtitle={say('tracking.add.subtitle')}>
      <SectionCard
        stripe
        icon="ribbon-outline"
        tone="orange"
        title={say('tracking.add.card')}
        hint={say('tracking.add.hint')}
      >
        <RegistrationFields form={form} />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label={say('tracking.add.save', { status })} />
      <Button label={say('tracking.add.many')} variant="text" onPress={() => replace('ImportPortfolio')} />
    </Screen>
  );
}
