import { fileTooLarge } from '@mohar/domain/files/refusals';
import { savedFileName } from '@mohar/domain/documents/names';
import { MAX_JOURNAL_BYTES, MAX_REGISTER_TABLE_BYTES } from '@mohar/domain/journal/limits';
import type { FileStore } from '../files/file-store';
import type { ReceivedFile } from '../files/receive-file';
import { enqueue, type Job } from '../platform/jobs';
import type { RegisterSource } from '../platform/tables';
import { inTransaction, takeLock, type Work } from '../platform/work';
import { startRegisterImport } from '../register/register-imports';

export const importJob: Job<{ importId: string }> = { name: 'journal.import' };

/** An issue comes in several files, and the entries of each go ahead of the logos of any. */
export function queueImportStep(work: Work, importId: string, step: 'entries' | 'logos'): Promise<void> {
  return enqueue(
    work,
    importJob,
    { importId },
    { queue: importJob.name, priority: step === 'logos' ? 1 : 0 },
  );
}

export const HEAD_BYTES = 1024;

/** Refuses a file that is too large for its kind. */
export function sourceOf({ head, sizeBytes }: Pick<ReceivedFile, 'head' | 'sizeBytes'>): RegisterSource {
  const isPdf = head.subarray(0, HEAD_BYTES).includes('%PDF-');
  const maxBytes = isPdf ? MAX_JOURNAL_BYTES : MAX_REGISTER_TABLE_BYTES;
  if (sizeBytes > maxBytes) throw fileTooLarge(maxBytes);
  return isPdf ? 'journal' : 'csv';
}

/** Returns the import's id: that of the one under way, if this file is being imported already. */
export async function startImport(work: Work, files: FileStore, file: ReceivedFile): Promise<string> {
  const source = sourceOf(file);
  const fileId = await files.save(work, file);
  return inTransaction(work, async (work) => {
    const { db, now } = work;
    await takeLock(work, `journal-file:${file.sha256}`);
    const running = await db
      .selectFrom('journalImports')
      .select('id')
      .where('sha256', '=', file.sha256)
      .where('stage', '<>', 'finished')
      .executeTakeFirst();
    if (running) return running.id;

    const importId = await startRegisterImport(db, { source }, now);
    await db
      .insertInto('journalImports')
      .values({ id: importId, fileId, fileName: savedFileName(file.name), sha256: file.sha256 })
      .execute();
    await queueImportStep(work, importId, 'entries');
    return importId;
  });
}
