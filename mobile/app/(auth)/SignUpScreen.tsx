import { type ReactNode } from 'react';
import { EmailSteps } from '@/components/auth/EmailSteps';
import { EntryLink } from '@/components/auth/EntryButtons';
import { PhoneSteps } from '@/components/auth/PhoneSteps';
import { signInAddress } from '@/lib/api/signInAddress';
import { goBack } from '@/lib/navigation/navigate';
import { accountsService } from '@/services/accountsApi';
import { useLastingState } from '@/hooks/useLastingState';
import { say } from '@mohar/domain/wording/phrase';

function signInByNumber(): void {
  signInAddress.set(null);
  goBack();
}

export function SignUpScreen(): ReactNode {
  const [emailTicket, setEmailTicket] = useLastingState<string | undefined>('signUp.ticket', undefined);
  return emailTicket ? (
    <PhoneSteps
      title={say('signIn.new.phone.title')}
      subtitle={say('signIn.new.phone.subtitle')}
      emailTicket={emailTicket}
    >
      <EntryLink label={say('signIn.startAgain')} onPress={() => setEmailTicket(undefined)} />
      <EntryLink label={say('signIn.byNumber')} onPress={signInByNumber} />
    </PhoneSteps>
  ) : (
    <EmailSteps
      purpose="sign_up"
      title={say('signIn.new.title')}
      subtitle={say('signIn.new.subtitle')}
      describeSent={(email) => say('signIn.new.sent', { email })}
      submitLabel={say('common.continue')}
      sendCode={accountsService.sendSignUpEmailCode}
      onConfirm={async (body) =>
        setEmailTicket((await accountsService.verifySignUpEmail({ body })).emailTicket)
      }
    />
  );
}
