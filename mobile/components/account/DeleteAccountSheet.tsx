import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { DAYS_TO_CANCEL } from '@mohar/domain/privacy/deletion';
import type { ReactNode } from 'react';
import { Button, toast } from '@/components/common';
import { CheckboxField, FormSheet } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { forgetAccount } from '@/lib/offline/forgetAccount';
import { downloadMyData } from '@/lib/privacy/downloadMyData';
import { privacyService } from '@/services/privacyApi';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { id } = useUser();
  return (
    <FormSheet
      title="Delete your account?"
      message={`You will be signed out now, and drafts on this device erased. After ${DAYS_TO_CANCEL} days nothing can be brought back, so keep a copy of your certificates.`}
      submitLabel="Delete my account"
      destructive
      schema={privacyApi.requestDeletion.body}
      defaultValues={{ understands: false }}
      onSubmit={async (body) => {
        const { purgeAt } = await privacyService.requestDeletion({ body });
        await forgetAccount(id);
        toast.info(
          'Your account will be deleted',
          `To keep it, sign in before ${formatDay(dayInIndia(purgeAt))}.`,
        );
      }}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Button
            label="Download my data first"
            variant="outlined"
            icon="download-outline"
            onPress={downloadMyData}
          />
          <CheckboxField form={form} name="understands" label="I understand that my data will be erased" />
        </>
      )}
    </FormSheet>
  );
}
