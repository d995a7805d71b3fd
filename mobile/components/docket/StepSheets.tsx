import type { InputOf } from '@mohar/domain/contract/endpoint';
import { docketApi } from '@mohar/domain/docket/contract';
import { likelyNext } from '@mohar/domain/docket/likely-next';
import type { RecordedStep } from '@mohar/domain/docket/matter-part';
import { standingOppositions, WITHIN_OPPOSITION } from '@mohar/domain/docket/oppositions';
import { nameOpposition } from '@mohar/domain/docket/step-details';
import { likelyDayOf, type Step, stepsOpenTo, stepTitle } from '@mohar/domain/docket/steps';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { type AppForm, FormSheet, SelectField, TextField } from '@/components/form';
import { useCorrectStep, useRecordStep, useTakeBackStep } from '@/hooks/useDocket';
import { StepFields } from './StepFields';
import type { DocketSheetProps } from './tasks';

type RecordedProps = DocketSheetProps & { recorded: RecordedStep };

function OppositionField({
  form,
  matter,
}: Pick<DocketSheetProps, 'matter'> & {
  form: AppForm<InputOf<typeof docketApi.recordStep>['body']>;
}): ReactNode {
  const step = useWatch({ control: form.control, name: 'step' });
  const standing = standingOppositions(matter.docket.steps);
  if (standing.length < 2 || !WITHIN_OPPOSITION.some((each) => each === step)) return null;
  const options = standing.map((opening) => ({
    value: opening.id,
    label: nameOpposition(opening),
    hint: opening.note ?? undefined,
  }));
  return (
    <SelectField form={form} name="oppositionId" label={say('story.field.opposition')} options={options} />
  );
}

/** With no `step`, the expert chooses one. */
export function RecordStepSheet({
  matter,
  step,
  deadlineId,
  onClose,
}: DocketSheetProps & { step?: Step; deadlineId?: string }): ReactNode {
  const record = useRecordStep();
  const likely = likelyNext(matter).flatMap((update) => (update.to === 'record' ? update.step : []));
  const options = [...new Set([...likely, ...stepsOpenTo(matter, matter.docket.steps)])].map((value) => ({
    value,
    label: word(stepTitle(value)),
    hint: likely.includes(value) ? say('story.update.likely') : undefined,
  }));
  const dueOn = matter.docket.running.find(({ id }) => id === deadlineId)?.dueOn;
  return (
    <FormSheet
      title={step ? word(stepTitle(step)) : 'Record a step'}
      submitLabel="Save and tell the client"
      schema={docketApi.recordStep.body}
      defaultValues={{ step, deadlineId, happenedOn: step && likelyDayOf(step, matter.today, dueOn) }}
      onSubmit={(body) => record.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          {!step && <SelectField form={form} name="step" label="What happened" options={options} />}
          {!deadlineId && <OppositionField form={form} matter={matter} />}
          <StepFields form={form} matter={matter} />
        </>
      )}
    </FormSheet>
  );
}

export function CorrectStepSheet({ matter, recorded, onClose }: RecordedProps): ReactNode {
  const correct = useCorrectStep();
  const { id: stepId, step, happenedOn, fixedFor, note, details } = recorded;
  return (
    <FormSheet
      title={`Correct “${word(stepTitle(step))}”`}
      message="Its deadlines are counted again. A date that you had moved by hand gives way to the new count."
      submitLabel="Save correction"
      schema={docketApi.correctStep.body}
      defaultValues={{ step, happenedOn, fixedFor, note, details }}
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
      title={`Take back “${word(stepTitle(recorded.step))}”`}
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
