import { accountsApi } from '@mohar/domain/accounts/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/layout';
import { startSession } from '@/lib/api/session';
import { deviceName } from '@/lib/deviceName';
import { navigate } from '@/lib/navigation/navigate';
import { accountsService } from '@/services/accountsApi';
import { Button } from '../common/Button';
import { EmailField, PasswordField } from '../form/TextFields';
import { useAppForm } from '../form/useAppForm';
import { EntrySubmit } from './EntryButtons';
import { EntryLayout } from './EntryLayout';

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
    defaultValues: { device: deviceName() },
    onSubmit: async (body) => startSession(await accountsService.signInWithPassword({ body })),
  });
  return (
    <EntryLayout {...words}>
      <EmailField form={form} name="email" label="E-mail address" />
      <PasswordField form={form} name="password" label="Password" onSubmitEditing={form.submit} />
      <Button
        label="Forgot it?"
        variant="text"
        onPress={() => navigate('ResetPassword')}
        style={styles.forgot}
      />
      <EntrySubmit form={form} label="Sign in" />
      {children}
    </EntryLayout>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-end', marginVertical: -space.md } });
