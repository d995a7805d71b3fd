import { type ReactNode, useState } from 'react';
import { EmailSteps } from '@/components/auth/EmailSteps';
import { EntryLink } from '@/components/auth/EntryButtons';
import { PhoneSteps } from '@/components/auth/PhoneSteps';
import { accountsService } from '@/services/accountsApi';

export function SignUpScreen(): ReactNode {
  const [emailTicket, setEmailTicket] = useState<string>();
  return emailTicket ? (
    <PhoneSteps
      title="Add your mobile number"
      subtitle="Deadlines cannot wait, so we also remind you by SMS."
      emailTicket={emailTicket}
    >
      <EntryLink label="Start again" onPress={() => setEmailTicket(undefined)} />
    </PhoneSteps>
  ) : (
    <EmailSteps
      purpose="sign_up"
      title="Create your account"
      subtitle="We confirm your e-mail address, then your mobile number."
      describeSent={(email) => `We sent a code to ${email}. Enter it and choose a password.`}
      submitLabel="Continue"
      sendCode={accountsService.sendSignUpEmailCode}
      onConfirm={async (body) =>
        setEmailTicket((await accountsService.verifySignUpEmail({ body })).emailTicket)
      }
    />
  );
}
