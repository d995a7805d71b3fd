import { accountsApi } from '@mohar/domain/accounts/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { type CodePurpose, useCodeSentTo } from '@/hooks/useCodeSentTo';
import { goBack } from '@/lib/navigation/navigate';
import { CodeField, EmailField, PasswordField } from '../form/TextFields';
import { useAppForm } from '@/hooks/useAppForm';
import { EntryLink, EntrySubmit } from './EntryButtons';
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
  email,
  describeSent,
  submitLabel,
  sendCode,
  onConfirm,
  onLeave,
}: Props & { email: string; onLeave: () => void }): ReactNode {
  const form = useAppForm({
    schema: accountsApi.verifySignUpEmail.body,
    defaultValues: { email },
    onSubmit: (body) => onConfirm(body).then(onLeave),
  });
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
