import { profileApi } from '@mohar/domain/profile/contract';
import type { ReactNode } from 'react';
import { CodeField, FormError, PasswordField, SubmitButton, useAppForm } from '@/components/form';
import { useChangePassword, useSetPassword } from '@/hooks/useProfile';
import { goBack } from '@/lib/navigation/navigate';

const NEW_PASSWORD = {
  name: 'password',
  label: 'New password',
  hint: 'At least 8 characters. Saving signs your other devices out.',
  isNew: true,
} as const;

export function ChangePasswordForm(): ReactNode {
  const change = useChangePassword();
  const form = useAppForm({
    schema: profileApi.changePassword.body,
    onSubmit: (body) => change.mutateAsync({ body }).then(goBack),
  });
  return (
    <>
      <PasswordField form={form} name="currentPassword" label="Current password" />
      <PasswordField form={form} {...NEW_PASSWORD} onSubmitEditing={form.submit} />
      <FormError form={form} />
      <SubmitButton form={form} label="Change password" />
    </>
  );
}

export function SetPasswordForm({ email }: { email: string }): ReactNode {
  const set = useSetPassword();
  const form = useAppForm({
    schema: profileApi.setPassword.body,
    onSubmit: (body) => set.mutateAsync({ body }).then(goBack),
  });
  return (
    <>
      <CodeField form={form} name="code" label="6-digit code" hint={`We sent it to ${email}.`} autoFocus />
      <PasswordField form={form} {...NEW_PASSWORD} onSubmitEditing={form.submit} />
      <FormError form={form} />
      <SubmitButton form={form} label="Save password" />
    </>
  );
}
