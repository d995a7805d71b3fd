import { may } from '@mohar/domain/access/permissions';
import type { User } from '@mohar/domain/accounts/fields';
import { stateOptions } from '@mohar/domain/india/states';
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
import { editedOf } from '@/lib/editedOf';
import { say } from '@mohar/domain/wording/phrase';

export default function ProfileScreen(): ReactNode {
  const user = useUser();
  const update = useUpdateProfile();
  const form = useAppForm({
    schema: profileApi.update.body,
    defaultValues: detailsOf(user),
    onSubmit: (values): Promise<User> =>
      update.mutateAsync({ body: editedOf(values, form.formState.defaultValues) }),
  });
  const { reset } = form;
  useEffect(() => {
    if (update.data) reset(detailsOf(update.data));
  }, [update.data, reset]);
  useEffect(() => reset(detailsOf(user), { keepDirtyValues: true }), [user, reset]);
  useConfirmLeaving(form);

  return (
    <Screen title={say('screens.Profile')} subtitle={say('menu.hint.Profile')} narrow>
      <SectionCard title={say('profile.about')} icon="person" tone="blue" hint={say('profile.about.hint')}>
        <TextField
          form={form}
          name="name"
          label={say('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="businessName"
          label={say('profile.businessName')}
          autoCapitalize="words"
          optional
        />
        <SelectField
          form={form}
          name="state"
          label={say('profile.state')}
          options={stateOptions()}
          hint={may(user, 'buy') ? say('profile.state.hint') : undefined}
        />
        <FormError form={form} />
        <SubmitButton form={form} label={say('common.save')} />
      </SectionCard>
      <ContactRows />
    </Screen>
  );
}

function detailsOf({ name, state, businessName }: User): Pick<User, 'name' | 'state' | 'businessName'> {
  return { name, state, businessName: businessName ?? '' };
}
