import type { MatterDetail } from '@mohar/domain/overview/contract';
import { registrationOf } from '@mohar/domain/renewals/particulars';
import { registrationDetails } from '@mohar/domain/renewals/registration';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { FormSheet } from '@/components/form';
import { RegistrationFields } from '@/components/renewals/RegistrationFields';
import { useCorrectRegistration } from '@/hooks/useRenewals';
import { editedOf } from '@/lib/editedOf';

/** Changes what was entered for a matter that began elsewhere. */
export function EntrySheet({ matter, onClose }: { matter: MatterDetail; onClose: () => void }): ReactNode {
  const correct = useCorrectRegistration();
  const { right: type, progress, ...rest } = registrationOf({ ...matter, ...matter.portfolio });
  const details = { ...rest, ...progress, type };
  const [opened] = useState<object>(details);
  return (
    <FormSheet
      title={say('tracking.update.title', { status: matter.status })}
      submitLabel={say('common.save')}
      schema={registrationDetails}
      defaultValues={opened}
      onSubmit={(values) => {
        const savedMeanwhile: object = editedOf(details, opened);
        const body = { ...values, ...savedMeanwhile, ...editedOf(values, opened) };
        return correct.mutateAsync({ params: { matterId: matter.id }, body });
      }}
      onClose={onClose}
    >
      {(form) => <RegistrationFields form={form} />}
    </FormSheet>
  );
}
