import { mattersApi } from '@mohar/domain/matters/contract';
import { recordOf } from '@mohar/domain/matters/record';
import { recordLabels } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type ReactNode, useState } from 'react';
import { DateField, FormSheet, TextField } from '@/components/form';
import { useCorrectMatter } from '@/hooks/useMatters';
import { editedOf } from '@/lib/editedOf';
import { OfficeNumberField } from './OfficeNumberField';

export function CorrectionSheet({
  matter,
  onClose,
}: {
  matter: MatterDetail;
  onClose: () => void;
}): ReactNode {
  const correct = useCorrectMatter();
  const labels = recordLabels(matter);
  const [opened] = useState(() => recordOf(matter));
  const { applicationNo, filedOn, registrationNo, registeredOn } = opened;
  return (
    <FormSheet
      title="Correct a number or date"
      message="The timeline keeps the old value beside the new one, and the client is told."
      submitLabel="Save correction"
      schema={mattersApi.correct.body}
      defaultValues={{ applicationNo, filedOn, registrationNo, registeredOn }}
      onSubmit={({ reason, ...values }) =>
        correct.mutateAsync({
          params: { matterId: matter.id },
          body: { ...editedOf(values, opened), reason },
        })
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          {applicationNo && <OfficeNumberField form={form} name="applicationNo" matter={matter} />}
          {filedOn && (
            <DateField
              form={form}
              name="filedOn"
              label={labels.filedOn}
              hint="As on the filing receipt."
              max={matter.today}
            />
          )}
          {registrationNo && <OfficeNumberField form={form} name="registrationNo" matter={matter} />}
          {registeredOn && (
            <DateField form={form} name="registeredOn" label={labels.registeredOn} max={matter.today} />
          )}
          <TextField form={form} name="reason" label="Reason" multiline />
        </>
      )}
    </FormSheet>
  );
}
