import { type ReactNode, useState } from 'react';
import { ContactSheet } from '@/components/account/ContactSheet';
import { ChangePasswordForm, SetPasswordForm } from '@/components/account/PasswordForms';
import { ResendCode } from '@/components/auth/ResendCode';
import { AppText, Button, EmptyState, Screen, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { accountsService } from '@/services/accountsApi';
import { say } from '@mohar/domain/wording/phrase';

export default function PasswordScreen(): ReactNode {
  const { email, hasPassword } = useUser();
  const [addingEmail, setAddingEmail] = useState(false);
  return (
    <Screen title={say('screens.Password')} subtitle={say('menu.hint.Password')} narrow>
      {email ? (
        <SectionCard
          title={hasPassword ? say('profile.password.change.title') : say('profile.password.set.title')}
          hint={email}
          icon="key"
          tone="violet"
        >
          <PasswordSteps email={email} hasPassword={hasPassword} />
        </SectionCard>
      ) : (
        <EmptyState
          icon="mail-outline"
          title={say('profile.password.needsEmail.title')}
          message={say('profile.password.needsEmail.why')}
          action={{ label: say('profile.email.add'), onPress: () => setAddingEmail(true) }}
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
      <Button label={say('profile.password.forgot')} variant="text" onPress={sendCode} />
    </>
  ) : (
    <>
      <AppText color="body">{say('profile.password.set.why')}</AppText>
      <Button label={say('profile.password.sendCode')} onPress={sendCode} />
    </>
  );
}
