import { accountsApi } from '@mohar/domain/accounts/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { type CodePurpose, useCodeSentTo } from '@/hooks/useCodeSentTo';
import { isRefusal } from '@/lib/api/errors';
import { signInAddress } from '@/lib/api/signInAddress';
import { goBack, replace } from '@/lib/navigation/navigate';
import { CodeField, EmailField, PasswordField } from '../form/TextFields';
import { useAppForm } from '@/hooks/useAppForm';
import { EntryAlternative, EntryLink, EntrySubmit } from './EntryButtons';
import { EntryLayout } from './EntryLayout';
import { ResendCode } from './ResendCode';
import { say } from '@mohar/domain/wording/phrase';

interface Props {
  purpose: CodePurpose;
  title: string;
  subtitle: string;
  describeSent: (email: string) => string;
  submitLabel: string;
  sendCode: (input: { body: { email: string } }) => Promise<unknown>;
  onConfirm: (body: InputOf<typeof accountsApi.verifySignUpEmail>['body']) => Promise<void>;
}

/** Proves an e-mail address and takes a new password, for signing up and for resetting alike. */
export function EmailSteps(props: Props): ReactNode {
  const { title, subtitle, sendCode } = props;
  const [sentTo, setSentTo] = useCodeSentTo(props.purpose);
  const changeAddress = (): void => setSentTo(null);
  useBackButton(sentTo !== null, changeAddress);
  const form = useAppForm({
    schema: accountsApi.sendSignUpEmailCode.body,
    defaultValues: { email: signInAddress.get() ?? '' },
    onSubmit: async (body) => {
      await sendCode({ body });
      setSentTo(body.email);
    },
  });

  if (sentTo) return <ConfirmStep {...props} email={sentTo} onLeave={changeAddress} />;
  return (
    <EntryLayout title={title} subtitle={subtitle}>
      <EmailField form={form} name="email" label={say('profile.email')} onSubmitEditing={form.submit} />
      <EntrySubmit form={form} label={say('signIn.code.send')} />
      <EntryLink label={say('signIn.back')} onPress={goBack} />
    </EntryLayout>
  );
}

function ConfirmStep({
  purpose,
  email,
  describeSent,
  submitLabel,
  sendCode,
  onConfirm,
  onLeave,
}: Props & { email: string; onLeave: () => void }): ReactNode {
  const [refusal, setRefusal] = useState<string>();
  const form = useAppForm({
    schema: accountsApi.verifySignUpEmail.body,
    defaultValues: { email },
    onSubmit: (body) =>
      onConfirm(body).then(onLeave, (error: unknown) => {
        if (!isRefusal(error) || !error.body.fields?.email) throw error;
        setRefusal(error.body.fields.email);
      }),
  });

  function leaveWith(address: string | null, goOn: () => void): void {
    onLeave();
    signInAddress.set(address);
    goOn();
  }

  // The address has an account when signing up, or none when resetting. Its code is spent, so only another way helps.
  if (refusal) {
    return (
      <EntryLayout title={say('screens.SignIn')} subtitle={refusal}>
        {purpose === 'reset' ? (
          <EntryAlternative label={say('signIn.bySms')} onPress={() => leaveWith(null, goBack)} />
        ) : (
          <>
            <EntryAlternative label={say('signIn.submit')} onPress={() => leaveWith(email, goBack)} />
            <EntryLink
              label={say('signIn.reset.title')}
              onPress={() => leaveWith(email, () => replace('ResetPassword'))}
            />
          </>
        )}
      </EntryLayout>
    );
  }
  return (
    <EntryLayout title={say('signIn.code.checkEmail')} subtitle={describeSent(email)}>
      <CodeField form={form} name="code" label={say('account.proof.code')} autoFocus />
      <PasswordField
        form={form}
        name="password"
        label={say('profile.password.new')}
        hint={say('profile.password.shortest')}
        isNew
        onSubmitEditing={form.submit}
      />
      <EntrySubmit form={form} label={submitLabel} />
      <View>
        <ResendCode onResend={() => sendCode({ body: { email } })} />
        <EntryLink
          question={say('signIn.code.wrongAddress')}
          label={say('signIn.code.changeIt')}
          onPress={onLeave}
        />
      </View>
    </EntryLayout>
  );
}
