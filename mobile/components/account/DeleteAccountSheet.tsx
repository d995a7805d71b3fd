import { privacyApi } from '@mohar/domain/privacy/contract';
import { DAYS_TO_CANCEL } from '@mohar/domain/privacy/deletion';
import type { ReactNode } from 'react';
import { Button, toast } from '@/components/common';
import { CheckboxField, FormSheet } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { forgetAccount } from '@/lib/offline/forgetAccount';
import { downloadMyData } from '@/lib/privacy/downloadMyData';
import { privacyService } from '@/services/privacyApi';
import { say } from '@mohar/domain/wording/phrase';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { id } = useUser();
  return (
    <FormSheet
      title={say('myData.confirm.title')}
      message={say('myData.confirm.message', { days: DAYS_TO_CANCEL })}
      submitLabel={say('myData.delete')}
      destructive
      schema={privacyApi.requestDeletion.body}
      defaultValues={{ understands: false }}
      onSubmit={async (body) => {
        const { purgeAt } = await privacyService.requestDeletion({ body });
        await forgetAccount(id);
        toast.info(say('myData.asked.title'), say('myData.asked.message', { at: purgeAt }));
      }}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Button
            label={say('myData.download.first')}
            variant="outlined"
            icon="download-outline"
            onPress={downloadMyData}
          />
          <CheckboxField form={form} name="understands" label={say('myData.confirm.understand')} />
        </>
      )}
    </FormSheet>
  );
}
