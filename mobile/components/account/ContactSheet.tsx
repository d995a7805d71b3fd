import { invalidFields } from '@mohar/domain/contract/refusal';
import { type ContactKind, formatContact } from '@mohar/domain/profile/contacts';
import { profileApi } from '@mohar/domain/profile/contract';
import { type ReactNode, useState } from 'react';
import { ResendCode } from '@/components/auth/ResendCode';
import { AppText, Button, Sheet, Stack } from '@/components/common';
import { CodeField, EmailField, FormError, SubmitButton, TextField, useAppForm } from '@/components/form';
import { useChangeContact } from '@/hooks/useProfile';
import { useUser } from '@/hooks/useSession';
import { isRefusal } from '@/lib/api/errors';
import { profileService } from '@/services/profileApi';
import { IdentitySheet } from './IdentitySheet';
import { phrase, say } from '@mohar/domain/wording/phrase';

const STEPS = {
  phone: { sendCode: profileService.sendPhoneCode, confirmation: profileApi.changePhone.body },
  email: { sendCode: profileService.sendEmailCode, confirmation: profileApi.changeEmail.body },
};

/** Confirms who is asking, takes a new number or address, and then the code sent to it. */
export function ContactSheet({ kind, onClose }: { kind: ContactKind; onClose: () => void }): ReactNode {
  const { sendCode, confirmation } = STEPS[kind];
  const present = useUser()[kind];
  const title = say(present ? `profile.${kind}.change.title` : 'profile.email.add.title');
  const change = useChangeContact(kind);
  const [address, setAddress] = useState<string | null>(null);
  const [proof, setProof] = useState('');
  const codeForm = useAppForm({
    schema: confirmation,
    onSubmit: async (body) => {
      try {
        await change.mutateAsync({ body: { ...body, proof } });
        onClose();
      } catch (error) {
        if (!isRefusal(error) || error.body.code !== 'proof_needed') throw error;
        setProof('');
      }
    },
  });
  const addressForm = useAppForm({
    schema: sendCode.endpoint.body,
    onSubmit: async (body) => {
      if (body.address === present) throw invalidFields({ address: phrase('profile.contact.unchanged') });
      await sendCode({ body });
      codeForm.reset({ ...body, code: '' });
      setAddress(body.address);
    },
  });

  if (!proof) return <IdentitySheet onProved={(reply) => setProof(reply.proof)} onClose={onClose} />;

  if (address) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <>
            {change.variables?.body.address === address && <FormError form={codeForm} />}
            <SubmitButton key="confirm" form={codeForm} label={say('profile.contact.confirm')} />
          </>
        }
      >
        <AppText color="body">
          {say('account.proof.sentTo', { address: formatContact(kind, address) })}
        </AppText>
        <CodeField
          form={codeForm}
          name="code"
          label={say('account.proof.code')}
          autoFocus
          onSubmitEditing={codeForm.submit}
        />
        <Stack gap="xxs">
          <ResendCode onResend={() => sendCode({ body: { address } })} />
          <Button label={say(`profile.${kind}.another`)} variant="text" onPress={() => setAddress(null)} />
        </Stack>
      </Sheet>
    );
  }

  const field = {
    form: addressForm,
    name: 'address',
    autoFocus: true,
    onSubmitEditing: addressForm.submit,
  } as const;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormError form={addressForm} />
          <SubmitButton form={addressForm} label={say('signIn.code.send')} />
        </>
      }
    >
      <AppText color="body">
        {say(`profile.${kind}.use`)} {say('profile.contact.willSendCode')}
      </AppText>
      {kind === 'email' ? (
        <EmailField {...field} label={say('profile.email')} />
      ) : (
        <TextField
          {...field}
          label={say('profile.phone.new')}
          icon="call-outline"
          prefix="+91"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </Sheet>
  );
}
