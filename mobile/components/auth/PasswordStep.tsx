import { accountsApi } from '@mohar/domain/accounts/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/layout';
import { startSession } from '@/lib/api/session';
import { signInAddress } from '@/lib/api/signInAddress';
import { deviceName } from '@/lib/deviceName';
import { navigate } from '@/lib/navigation/navigate';
import { accountsService } from '@/services/accountsApi';
import { Button } from '../common/Button';
import { EmailField, PasswordField } from '../form/TextFields';
import { useAppForm } from '@/hooks/useAppForm';
import { EntrySubmit } from './EntryButtons';
import { EntryLayout } from './EntryLayout';
import { say } from '@mohar/domain/wording/phrase';

export function PasswordStep({
  children,
  ...words
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactNode {
  const form = useAppForm({
    schema: accountsApi.signInWithPassword.body,
    defaultValues: { email: signInAddress.get() ?? '', device: deviceName() },
    onSubmit: async (body) => startSession(await accountsService.signInWithPassword({ body })),
  });

  function resetPassword(): void {
    signInAddress.set(String(form.getValues('email')));
    navigate('ResetPassword');
  }

  return (
    <EntryLayout {...words}>
      <EmailField form={form} name="email" label={say('profile.email')} />
      <PasswordField
        form={form}
        name="password"
        label={say('screens.Password')}
        onSubmitEditing={form.submit}
      />
      <Button label={say('signIn.forgot')} variant="text" onPress={resetPassword} style={styles.forgot} />
      <EntrySubmit form={form} label={say('signIn.submit')} />
      {children}
    </EntryLayout>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-end', marginVertical: -space.md } });
