import { oneTimeCode } from '@mohar/domain/accounts/fields';
import { shape } from '@mohar/domain/contract/fields';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CodeField } from '../form/TextFields';
import { useAppForm } from '@/hooks/useAppForm';
import { EntrySubmit } from './EntryButtons';
import { EntryLayout } from './EntryLayout';
import { say } from '@mohar/domain/wording/phrase';

const schema = shape({ code: oneTimeCode });

interface Props {
  title: string;
  subtitle: string;
  onCode: (code: string) => Promise<void>;
  children: ReactNode;
}

export function CodeStep({ onCode, children, ...words }: Props): ReactNode {
  const form = useAppForm({ schema, onSubmit: ({ code }) => onCode(code) });
  const typed = useWatch({ control: form.control, name: 'code' });
  const whole = oneTimeCode.isValidSync(typed) ? oneTimeCode.cast(typed) : null;
  const verify = useEffectEvent(form.submit);
  useEffect(() => {
    if (whole) verify();
  }, [whole]);

  return (
    <EntryLayout {...words}>
      <CodeField
        form={form}
        name="code"
        label={say('account.proof.code')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <EntrySubmit form={form} label={say('signIn.code.verify')} />
      <View>{children}</View>
    </EntryLayout>
  );
}
