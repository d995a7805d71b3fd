import { profileApi } from '@mohar/domain/profile/contract';
import type { ReactNode } from 'react';
import { CodeField, FormError, PasswordField, SubmitButton, useAppForm } from '@/components/form';
import { useChangePassword, useSetPassword } from '@/hooks/useProfile';
import { goBack } from '@/lib/navigation/navigate';
import { say } from '@mohar/domain/wording/phrase';

function newPasswordField(): { name: 'password'; label: string; hint: string; isNew: true } {
  return {
    name: 'password',
    label: say('profile.password.new'),
    hint: say('profile.password.new.hint'),
    isNew: true,
  };
}

export function ChangePasswordForm(): ReactNode {
  const change = useChangePassword();
  const form = useAppForm({
    schema: profileApi.changePassword.body,
    onSubmit: (body) => change.mutateAsync({ body }).then(goBack),
  });
  return (
    <>
      <PasswordField form={form} name="currentPassword" label={say('account.proof.password')} />
      <PasswordField form={form} {...newPasswordField()} onSubmitEditing={form.submit} />
      <FormError form={form} />
      <SubmitButton form={form} label={say('profile.password.change')} />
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
      <CodeField
        form={form}
        name="code"
        label={say('account.proof.code')}
        hint={say('profile.password.codeSent', { email })}
        autoFocus
      />
      <PasswordField form={form} {...newPasswordField()} onSubmitEditing={form.submit} />
      <FormError form={form} />
      <SubmitButton form={form} label={say('profile.password.save')} />
    </>
  );
}
