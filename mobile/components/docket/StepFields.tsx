import { STEP_NAMES, STEPS } from '@mohar/domain/docket/steps';
import { previewStep } from '@mohar/domain/docket/preview';
import { parseDay } from '@mohar/domain/india/dates';
import { trackOf } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { Notice } from '@/components/common';
import { UploadCard } from '@/components/files';
import { type AppForm, DateField, FieldFrame, type FieldName, TextField, useField } from '@/components/form';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import { DetailFields } from './DetailFields';

interface Props<Values extends FieldValues> {
  form: AppForm<Values>;
  matter: MatterDetail;
}

function PaperField<Values extends FieldValues>({ form, matter }: Props<Values>): ReactNode {
  const { onChange, error, anchor } = useField(form, 'documentId' as FieldName<Values>);
  const [paper, setPaper] = useState<FileChoice | null>(null);

  function choose(file: FileChoice | null): void {
    setPaper(file);
    onChange(file && !isKept(file) ? file.id : null);
  }

  return (
    <FieldFrame label="Notice or receipt" optional error={error} anchor={anchor}>
      <UploadCard
        label="Notice or receipt"
        value={paper}
        onChange={choose}
        threadId={matter.threadId}
        folder="applications"
        compact
      />
    </FieldFrame>
  );
}

/** The chosen step's dates and paper, with the deadlines that those dates would start. */
export function StepFields<Values extends FieldValues>({ form, matter }: Props<Values>): ReactNode {
  const typed: Record<string, unknown> = useWatch({ control: form.control });
  const step = STEP_NAMES.find((name) => name === typed.step);
  if (!step) return null;
  const { dated, fixes } = STEPS[step];
  const [happenedOn, fixedFor] = [parseDay(String(typed.happenedOn)), parseDay(String(typed.fixedFor))];
  const effects = happenedOn ? previewStep(matter, matter.docket.steps, { step, happenedOn, fixedFor }) : [];
  return (
    <>
      <DateField
        form={form}
        name={'happenedOn' as FieldName<Values>}
        label={say(`steps.dated.${dated}`)}
        max={matter.today}
      />
      {fixes ? (
        <DateField form={form} name={'fixedFor' as FieldName<Values>} label={say(`steps.fixes.${fixes}`)} />
      ) : null}
      {effects.length > 0 && <Notice icon="calendar" title="What follows" message={effects.join('\n')} />}
      <DetailFields form={form} step={step} track={trackOf(matter)} />
      <PaperField form={form} matter={matter} />
      <TextField
        form={form}
        name={'note' as FieldName<Values>}
        label={say('story.field.note')}
        optional
        multiline
      />
    </>
  );
}
