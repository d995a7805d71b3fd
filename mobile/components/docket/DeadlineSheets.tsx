import { type Deadline, docketApi } from '@mohar/domain/docket/contract';
import { describeDue } from '@mohar/domain/docket/wording';
import { word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ChipsField, DateField, FormSheet, TextField } from '@/components/form';
import { useAddDeadline, useCloseDeadline, useOverrideDeadline } from '@/hooks/useDocket';
import { ExtensionNotice } from './ExtensionNotice';
import type { DocketSheetProps } from './tasks';

type DeadlineProps = DocketSheetProps & { deadline: Deadline };

const WHO_ACTS = [
  { value: 'expert', label: 'I do' },
  { value: 'owner', label: 'The client' },
];

export function AddDeadlineSheet({ matter, onClose }: DocketSheetProps): ReactNode {
  const add = useAddDeadline();
  return (
    <FormSheet
      title="Add a deadline"
      message="For a date that no rule counts. You and the client are both reminded of it."
      submitLabel="Add and tell the client"
      schema={docketApi.addDeadline.body}
      defaultValues={{ party: 'expert' }}
      onSubmit={(body) => add.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="title" label="What is due" />
          <DateField form={form} name="dueOn" label="Last day" />
          <ChipsField form={form} name="party" label="Who acts" options={WHO_ACTS} />
          <TextField form={form} name="ifMissed" label="If it is missed" optional />
        </>
      )}
    </FormSheet>
  );
}

export function OverrideSheet({ matter, deadline, onClose }: DeadlineProps): ReactNode {
  const override = useOverrideDeadline();
  return (
    <FormSheet
      title="Move the date"
      message={word(describeDue(deadline))}
      submitLabel="Move and tell the client"
      schema={docketApi.overrideDeadline.body}
      onSubmit={(body) =>
        override.mutateAsync({ params: { matterId: matter.id, deadlineId: deadline.id }, body })
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          <DateField form={form} name="dueOn" label="New last day" />
          <ExtensionNotice form={form} deadline={deadline} />
          <TextField form={form} name="reason" label="Reason" multiline />
        </>
      )}
    </FormSheet>
  );
}

export function CloseDeadlineSheet({ matter, deadline, onClose }: DeadlineProps): ReactNode {
  const close = useCloseDeadline();
  return (
    <FormSheet
      title="Close this deadline"
      message={`${word(describeDue(deadline))} Its reminders stop. You can reopen it under Past deadlines.`}
      submitLabel="Close and tell the client"
      schema={docketApi.closeDeadline.body}
      onSubmit={(body) =>
        close.mutateAsync({ params: { matterId: matter.id, deadlineId: deadline.id }, body })
      }
      onClose={onClose}
    >
      {(form) => (
        <TextField
          form={form}
          name="reason"
          label="Reason"
          hint="What was done, or why it no longer applies."
          multiline
        />
      )}
    </FormSheet>
  );
}
