import { type ReactNode, useState } from 'react';
import { ContactSheet } from '@/components/account/ContactSheet';
import { ChangePasswordForm, SetPasswordForm } from '@/components/account/PasswordForms';
import { ResendCode } from '@/components/auth/ResendCode';
import { AppText, Button, EmptyState, Screen, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { accountsService } from '@/services/accountsApi';

export default function PasswordScreen(): ReactNode {
  const { email, hasPassword } = useUser();
  const [addingEmail, setAddingEmail] = useState(false);
  return (
    <Screen title="Password" subtitle="For signing in by e-mail" narrow>
      {email ? (
        <SectionCard
          title={hasPassword ? 'Change your password' : 'Set a password'}
          hint={email}
          icon="key"
          tone="violet"
        >
          <PasswordSteps email={email} hasPassword={hasPassword} />
        </SectionCard>
      ) : (
        <EmptyState
          icon="mail-outline"
          title="Add an e-mail address first"
          message="With an address and a password, you can sign in when an SMS cannot reach you."
          action={{ label: 'Add e-mail address', onPress: () => setAddingEmail(true) }}
        />
      )}
      {addingEmail && <ContactSheet kind="email" onClose={() => setAddingEmail(false)} />}
    </Screen>
  );
}

function PasswordSteps({ email, hasPassword }: { email: string; hasPassword: boolean }): ReactNode {
  const [codeSent, setCodeSent] = useState(false);

  async function sendCode(): Promise<void> {
    await accountsService.sendResetCode({ body: { email } });
    setCodeSent(true);
  }

  if (codeSent) {
    return (
      <>
        <SetPasswordForm email={email} />
        <ResendCode onResend={sendCode} />
      </>
    );
  }
  return hasPassword ? (
    <>
      <ChangePasswordForm />
      <Button label="Forgot it? E-mail me a code" variant="text" onPress={sendCode} />
    </>
  ) : (
    <>
      <AppText color="body">
        A password lets you sign in when an SMS cannot reach you. We will e-mail you a code to confirm that it
        is you.
      </AppText>
      <Button label="E-mail me a code" onPress={sendCode} />
    </>
  );
}
