import { docketApi } from '@mohar/domain/docket/contract';
import type { RecordedStep } from '@mohar/domain/docket/matter-part';
import { likelyDayOf, type Step, STEPS, stepsOpenTo } from '@mohar/domain/docket/steps';
import type { ReactNode } from 'react';
import { FormSheet, SelectField, TextField } from '@/components/form';
import { useCorrectStep, useRecordStep, useTakeBackStep } from '@/hooks/useDocket';
import { StepFields } from './StepFields';
import type { DocketSheetProps } from './tasks';

type RecordedProps = DocketSheetProps & { recorded: RecordedStep };

/** With no `step`, the expert chooses one. */
export function RecordStepSheet({
  matter,
  step,
  deadlineId,
  onClose,
}: DocketSheetProps & { step?: Step; deadlineId?: string }): ReactNode {
  const record = useRecordStep();
  const options = stepsOpenTo(matter, matter.docket.steps).map((value) => ({
    value,
    label: STEPS[value].title,
  }));
  const dueOn = matter.docket.running.find(({ id }) => id === deadlineId)?.dueOn;
  return (
    <FormSheet
      title={step ? STEPS[step].title : 'Record a step'}
      submitLabel="Save and tell the client"
      schema={docketApi.recordStep.body}
      defaultValues={{ step, deadlineId, happenedOn: step && likelyDayOf(step, matter.today, dueOn) }}
      onSubmit={(body) => record.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          {!step && <SelectField form={form} name="step" label="What happened" options={options} />}
          <StepFields form={form} matter={matter} />
          <TextField form={form} name="note" label="Note for the client" optional multiline />
        </>
      )}
    </FormSheet>
  );
}

export function CorrectStepSheet({ matter, recorded, onClose }: RecordedProps): ReactNode {
  const correct = useCorrectStep();
  const { id: stepId, step, happenedOn, fixedFor } = recorded;
  return (
    <FormSheet
      title={`Correct “${STEPS[step].title}”`}
      message="Its deadlines are counted again. A date that you had moved by hand gives way to the new count."
      submitLabel="Save correction"
      schema={docketApi.correctStep.body}
      defaultValues={{ step, happenedOn, fixedFor }}
      onSubmit={(body) => correct.mutateAsync({ params: { matterId: matter.id, stepId }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <StepFields form={form} matter={matter} />
          <TextField form={form} name="reason" label="Reason" multiline />
        </>
      )}
    </FormSheet>
  );
}

export function TakeBackStepSheet({ matter, recorded, onClose }: RecordedProps): ReactNode {
  const takeBack = useTakeBackStep();
  const status = recorded.movedTo ? ' The status goes back too.' : '';
  return (
    <FormSheet
      title={`Take back “${STEPS[recorded.step].title}”`}
      message={`Deadlines that it started go, and any that it met run again.${status}`}
      submitLabel="Take it back"
      destructive
      schema={docketApi.takeBackStep.body}
      onSubmit={(body) =>
        takeBack.mutateAsync({ params: { matterId: matter.id, stepId: recorded.id }, body })
      }
      onClose={onClose}
    >
      {(form) => (
        <TextField form={form} name="reason" label="Reason" hint="The client sees this." multiline />
      )}
    </FormSheet>
  );
}
