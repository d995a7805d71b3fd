import type { Intake } from '@mohar/domain/intake/intake';
import type { AnswerName } from '@mohar/domain/rights/definition';
import type { Right } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { ArraySchema } from 'yup';
import type { AppForm } from '../form/appForm';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import type { Store } from '@/lib/store';

export type IntakeForm = AppForm<Intake>;

/** The form holds only files' ids. Their names and sizes are kept here, beside it. */
export interface IntakeFiles {
  chosen: Store<FileChoice[]>;
  /** Set for an expert, whose uploads go to this thread's client. An applicant's can wait offline. */
  threadId?: string;
}

export interface IntakeSectionProps {
  form: IntakeForm;
  files: IntakeFiles;
}

export function fileIdOf(file: FileChoice): string {
  return isKept(file) ? file.keptId : file.id;
}

/** Adds a file when `formerId` is null, and removes one when `next` is. */
export function replaceFile(
  { form, files }: IntakeSectionProps,
  field: AnswerName,
  formerId: string | null,
  next: FileChoice | null,
): void {
  const nextId = next && fileIdOf(next);
  const others = files.chosen.get().filter((file) => ![formerId, nextId].includes(fileIdOf(file)));
  files.chosen.set(next ? [...others, next] : others);

  const { schema } = RIGHTS[form.getValues('type') as Right].application;
  const options = { shouldDirty: true, shouldValidate: next !== null };
  if (!(schema.fields[field] instanceof ArraySchema)) {
    form.setValue(field, nextId, options);
    return;
  }
  const ids = [form.getValues(field) ?? [], null].flat().map((id) => (id === formerId ? nextId : id));
  form.setValue(
    field,
    [...new Set(ids)].filter((id) => typeof id === 'string'),
    options,
  );
}
