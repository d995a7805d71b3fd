import { accountsApi } from '@mohar/domain/accounts/contract';
import { CODE_LIFE_MINUTES } from '@mohar/domain/accounts/fields';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import { type ReactNode } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { useCodeSentTo } from '@/hooks/useCodeSentTo';
import { startSession } from '@/lib/api/session';
import { deviceName } from '@/lib/deviceName';
import { accountsService } from '@/services/accountsApi';
import { TextField } from '../form/TextFields';
import { useAppForm } from '@/hooks/useAppForm';
import { CodeStep } from './CodeStep';
import { EntryLink, EntrySubmit } from './EntryButtons';
import { EntryLayout } from './EntryLayout';
import { ProfileStep } from './ProfileStep';
import { ResendCode } from './ResendCode';
import { useLastingState } from '@/hooks/useLastingState';
import { say } from '@mohar/domain/wording/phrase';

type Step =
  | { at: 'number' }
  | { at: 'sms_code'; phone: string }
  | { at: 'profile' | 'email_code'; ticket: string; emailHint: string | null };

interface Props {
  title: string;
  subtitle: string;
  /** Carries a confirmed e-mail address and password into the account. */
  emailTicket?: string;
  /** Shown under the first step and, with an `emailTicket`, under the code, as a way out when it is spent. */
  children?: ReactNode;
}

/** From a mobile number to a session. */
export function PhoneSteps({ emailTicket, children, ...words }: Props): ReactNode {
  const [sentTo, setSentTo] = useCodeSentTo('sign_in');
  const [laterStep, setLaterStep] = useLastingState<Step | null>(`phoneSteps.${emailTicket}`, null);
  const step: Step = laterStep ?? (sentTo ? { at: 'sms_code', phone: sentTo } : { at: 'number' });
  const startAgain = (): void => {
    setSentTo(null);
    setLaterStep(null);
  };
  useBackButton(step.at !== 'number', startAgain);
  const form = useAppForm({
    schema: accountsApi.sendPhoneCode.body,
    onSubmit: sendCode,
  });

  async function sendCode({ phone }: { phone: string }): Promise<void> {
    await accountsService.sendPhoneCode({ body: { phone } });
    // A restart loses the ticket, and resuming without it would drop the e-mail address and password unseen.
    if (emailTicket) setLaterStep({ at: 'sms_code', phone });
    else setSentTo(phone);
  }

  async function verify(phone: string, code: string): Promise<void> {
    const { next, session, ticket, emailHint } = await accountsService.verifyPhoneCode({
      body: { phone, code, emailTicket, device: deviceName() },
    });
    if (session) await startSession(session);
    else if (next !== 'home' && ticket) setLaterStep({ at: next, ticket, emailHint });
    setSentTo(null);
  }

  async function confirmReturn(ticket: string, code: string): Promise<void> {
    await startSession(await accountsService.confirmReturn({ body: { ticket, code, device: deviceName() } }));
  }

  switch (step.at) {
    case 'number':
      return (
        <EntryLayout {...words}>
          <TextField
            form={form}
            name="phone"
            label={say('profile.phone')}
            prefix="+91"
            placeholder={say('signIn.phone.placeholder')}
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={form.submit}
          />
          <EntrySubmit form={form} label={say('signIn.code.send')} />
          {children}
        </EntryLayout>
      );
    case 'sms_code':
      return (
        <CodeStep
          key={step.at}
          title={say('signIn.code.title')}
          subtitle={say('signIn.code.sentBySms', {
            phone: formatMobileNumber(step.phone),
            minutes: CODE_LIFE_MINUTES,
          })}
          onCode={(code) => verify(step.phone, code)}
        >
          <ResendCode onResend={() => sendCode(step)} />
          <EntryLink
            question={say('signIn.code.wrongNumber')}
            label={say('signIn.code.changeIt')}
            onPress={startAgain}
          />
          {emailTicket ? children : null}
        </CodeStep>
      );
    case 'email_code':
      return (
        <CodeStep
          key={step.at}
          title={say('signIn.return.title')}
          subtitle={say('signIn.return.subtitle', { email: step.emailHint ?? '' })}
          onCode={(code) => confirmReturn(step.ticket, code)}
        >
          <EntryLink
            question={say('signIn.return.needCode')}
            label={say('signIn.startAgain')}
            onPress={startAgain}
          />
        </CodeStep>
      );
    case 'profile':
      return <ProfileStep ticket={step.ticket} onStartAgain={startAgain} />;
  }
}
