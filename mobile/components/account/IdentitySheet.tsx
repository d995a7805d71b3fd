import { CONTACT_KINDS, type ContactKind, formatContact } from '@mohar/domain/profile/contacts';
import { profileApi } from '@mohar/domain/profile/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ResendCode } from '@/components/auth/ResendCode';
import { AppText, Button, Sheet } from '@/components/common';
import {
  type AppForm,
  CodeField,
  FormError,
  PasswordField,
  SubmitButton,
  useAppForm,
} from '@/components/form';
import { useProveByCode, useProveByPassword, useSendProofCode } from '@/hooks/useProfile';
import { useUser } from '@/hooks/useSession';

interface Props {
  reason?: string;
  onProved: (reply: { proof: string }) => void;
  onClose: () => void;
}

type StepProps = Props & { onBack: () => void };

const ICONS = { phone: 'chatbox-outline', email: 'mail-outline' } as const;

/** Takes the password, or a code sent to the present number or address. */
export function IdentitySheet(props: Props): ReactNode {
  const user = useUser();
  const send = useSendProofCode();
  const [way, setWay] = useState<ContactKind | 'password' | null>(null);
  const step = { ...props, onBack: () => setWay(null) };

  if (way === 'password') return <PasswordStep {...step} />;
  if (way) return <CodeStep {...step} via={way} address={formatContact(way, user[way] ?? '')} />;
  return (
    <Sheet title={say('account.proof.title')} onClose={props.onClose}>
      <AppText color="body">{props.reason ?? say('account.proof.why')}</AppText>
      {CONTACT_KINDS.map((via) => {
        const address = user[via];
        return address ? (
          <Button
            key={via}
            label={say('account.proof.sendTo', { address: formatContact(via, address) })}
            icon={ICONS[via]}
            variant={via === 'phone' ? 'primary' : 'outlined'}
            onPress={() => send.mutateAsync({ body: { via } }).then(() => setWay(via))}
          />
        ) : null;
      })}
      {user.hasPassword && (
        <Button
          label={say('account.proof.usePassword')}
          icon="key-outline"
          variant="outlined"
          onPress={() => setWay('password')}
        />
      )}
      <AppText variant="caption">{say('account.proof.lost')}</AppText>
    </Sheet>
  );
}

function PasswordStep(props: StepProps): ReactNode {
  const prove = useProveByPassword();
  const form = useAppForm({
    schema: profileApi.proveByPassword.body,
    onSubmit: (body) => prove.mutateAsync({ body }).then(props.onProved),
  });
  return (
    <StepSheet {...props} form={form}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={say('account.proof.password')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </StepSheet>
  );
}

function CodeStep({ via, address, ...props }: StepProps & { via: ContactKind; address: string }): ReactNode {
  const send = useSendProofCode();
  const prove = useProveByCode();
  const form = useAppForm({
    schema: profileApi.proveByCode.body,
    defaultValues: { via },
    onSubmit: (body) => prove.mutateAsync({ body }).then(props.onProved),
  });
  return (
    <StepSheet {...props} form={form}>
      <AppText color="body">{say('account.proof.sentTo', { address })}</AppText>
      <CodeField
        form={form}
        name="code"
        label={say('account.proof.code')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <ResendCode onResend={() => send.mutateAsync({ body: { via } })} />
    </StepSheet>
  );
}

function StepSheet<Values extends FieldValues>({
  form,
  onBack,
  onClose,
  children,
}: StepProps & { form: AppForm<Values>; children: ReactNode }): ReactNode {
  return (
    <Sheet
      title={say('account.proof.title')}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={say('account.proof.continue')} />
        </>
      }
    >
      {children}
      <Button label={say('account.proof.anotherWay')} variant="text" onPress={onBack} />
    </Sheet>
  );
}
