import { CONTACT_NAMES, CONTACT_USES, type ContactKind, formatContact } from '@mohar/domain/profile/contacts';
import { profileApi } from '@mohar/domain/profile/contract';
import { type ReactNode, useState } from 'react';
import { ResendCode } from '@/components/auth/ResendCode';
import { AppText, Button, Sheet, Stack } from '@/components/common';
import { CodeField, EmailField, FormError, SubmitButton, TextField, useAppForm } from '@/components/form';
import { useChangeContact } from '@/hooks/useProfile';
import { useUser } from '@/hooks/useSession';
import { profileService } from '@/services/profileApi';

const STEPS = {
  phone: { sendCode: profileService.sendPhoneCode, confirmation: profileApi.changePhone.body },
  email: { sendCode: profileService.sendEmailCode, confirmation: profileApi.changeEmail.body },
};

/** Takes a new number or address, and then the code sent to it. */
export function ContactSheet({ kind, onClose }: { kind: ContactKind; onClose: () => void }): ReactNode {
  const { sendCode, confirmation } = STEPS[kind];
  const title = `${useUser()[kind] ? 'Change' : 'Add'} your ${CONTACT_NAMES[kind]}`;
  const change = useChangeContact(kind);
  const [address, setAddress] = useState<string | null>(null);
  const codeForm = useAppForm({
    schema: confirmation,
    onSubmit: async (body) => {
      await change.mutateAsync({ body });
      onClose();
    },
  });
  const addressForm = useAppForm({
    schema: sendCode.endpoint.body,
    onSubmit: async (body) => {
      await sendCode({ body });
      codeForm.reset({ ...body, code: '' });
      setAddress(body.address);
    },
  });

  if (address) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <>
            {change.variables?.body.address === address && <FormError form={codeForm} />}
            <SubmitButton key="confirm" form={codeForm} label="Confirm" />
          </>
        }
      >
        <AppText color="body">Enter the code that we sent to {formatContact(kind, address)}.</AppText>
        <CodeField
          form={codeForm}
          name="code"
          label="6-digit code"
          autoFocus
          onSubmitEditing={codeForm.submit}
        />
        <Stack gap="xxs">
          <ResendCode onResend={() => sendCode({ body: { address } })} />
          <Button
            label={`Use another ${CONTACT_NAMES[kind]}`}
            variant="text"
            onPress={() => setAddress(null)}
          />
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
          <SubmitButton form={addressForm} label="Send code" />
        </>
      }
    >
      <AppText color="body">{CONTACT_USES[kind]} We will send it a code to confirm that it is yours.</AppText>
      {kind === 'email' ? (
        <EmailField {...field} label="E-mail address" />
      ) : (
        <TextField
          {...field}
          label="New mobile number"
          icon="call-outline"
          prefix="+91"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </Sheet>
  );
}
