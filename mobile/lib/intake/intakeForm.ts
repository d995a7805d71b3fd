import type { Intake, IntakeType } from '@mohar/domain/intake/intake';
import type { AppForm } from '@/components/form';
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

export const FILE_FIELDS = {
  trademark: 'logoDocumentId',
  copyright: 'workDocumentId',
  patent: 'drawingDocumentIds',
} as const;

export function fileIdOf(file: FileChoice): string {
  return isKept(file) ? file.keptId : file.id;
}

/** Adds a file when `formerId` is null, and removes one when `next` is. */
export function replaceFile(
  { form, files }: IntakeSectionProps,
  formerId: string | null,
  next: FileChoice | null,
): void {
  const nextId = next && fileIdOf(next);
  const others = files.chosen.get().filter((file) => ![formerId, nextId].includes(fileIdOf(file)));
  files.chosen.set(next ? [...others, next] : others);

  const field = FILE_FIELDS[form.getValues('type') as IntakeType];
  const options = { shouldDirty: true, shouldValidate: next !== null };
  if (field !== 'drawingDocumentIds') {
    form.setValue(field, nextId, options);
    return;
  }
  const drawings = [...(form.getValues(field) ?? []), null].map((id) => (id === formerId ? nextId : id));
  form.setValue(
    field,
    [...new Set(drawings)].filter((id) => id !== null),
    options,
  );
}
