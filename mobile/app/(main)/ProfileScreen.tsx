import type { User } from '@mohar/domain/accounts/fields';
import { STATE_OPTIONS } from '@mohar/domain/india/states';
import { profileApi } from '@mohar/domain/profile/contract';
import { type ReactNode, useEffect } from 'react';
import { ContactRows } from '@/components/account/ContactRows';
import { Screen, SectionCard } from '@/components/common';
import {
  FormError,
  SelectField,
  SubmitButton,
  TextField,
  useAppForm,
  useConfirmLeaving,
} from '@/components/form';
import { useUpdateProfile } from '@/hooks/useProfile';
import { useUser } from '@/hooks/useSession';

export default function ProfileScreen(): ReactNode {
  const user = useUser();
  const update = useUpdateProfile();
  const form = useAppForm({
    schema: profileApi.update.body,
    defaultValues: detailsOf(user),
    onSubmit: (body) => update.mutateAsync({ body }),
  });
  const { reset } = form;
  useEffect(() => {
    if (update.data) reset(detailsOf(update.data));
  }, [update.data, reset]);
  useConfirmLeaving(form);

  return (
    <Screen title="Profile" subtitle="Name and contact details" narrow>
      <SectionCard
        title="About you"
        icon="person"
        tone="blue"
        hint="Past filings and invoices stay as they are"
      >
        <TextField form={form} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <TextField form={form} name="businessName" label="Business name" autoCapitalize="words" optional />
        <SelectField
          form={form}
          name="state"
          label="State"
          options={STATE_OPTIONS}
          hint={user.role === 'applicant' ? 'It decides the GST on your next invoices.' : undefined}
        />
        <FormError form={form} />
        <SubmitButton form={form} label="Save" />
      </SectionCard>
      <ContactRows />
    </Screen>
  );
}

function detailsOf({ name, state, businessName }: User): Pick<User, 'name' | 'state' | 'businessName'> {
  return { name, state, businessName: businessName ?? '' };
}
