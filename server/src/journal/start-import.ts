import { fileTooLarge } from '@mohar/domain/files/refusals';
import { savedFileName } from '@mohar/domain/documents/names';
import { MAX_JOURNAL_BYTES, MAX_REGISTER_TABLE_BYTES } from '@mohar/domain/journal/limits';
import { sql } from 'kysely';
import type { FileStore } from '../files/file-store';
import type { ReceivedFile } from '../files/receive-file';
import { logChange } from '../platform/admin-log';
import { enqueue, type Job } from '../platform/jobs';
import type { RegisterSource } from '../platform/tables';
import { inTransaction, takeLock, type Work } from '../platform/work';
import { startRegisterImport } from '../register/register-imports';
import { queueMatching } from '../watch/match-entries';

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

async function resumeImport(work: Work, importId: string, fileId: string): Promise<void> {
  // It may be the loss of its own copy that stopped it.
  await work.db
    .updateTable('journalImports')
    .set({ fileId })
    .where((where) => where.and({ id: importId, stage: 'entries' }))
    .execute();
  const givenUp = await work.db
    .updateTable('registerImports')
    .set({ state: 'running', finishedAt: null })
    .where((where) => where.and({ id: importId, state: 'failed' }))
    .returning('id')
    .executeTakeFirst();
  if (givenUp) await queueImportStep(work, importId, 'entries');
}

/** Fails the imports whose job has used up its tries. What they did read is on the register, so it is matched. */
export function giveUpOnImports(work: Work): Promise<void> {
  return inTransaction(work, async (work) => {
    const stuck = await work.db
      .updateTable('registerImports')
      .from('journalImports')
      .set({ state: 'failed', finishedAt: work.now })
      .whereRef('journalImports.id', '=', 'registerImports.id')
      .where('state', '=', 'running')
      .where(
        sql<boolean>`not exists (
          select from graphile_worker.jobs
          where task_identifier = ${importJob.name} and flags ? register_imports.id::text
            and (attempts < max_attempts or locked_at is not null)
        )`,
      )
      .returning(['registerImports.id', 'stage'])
      .execute();
    for (const { id, stage } of stuck)
      await queueMatching(work, { importId: id, onlyLogos: stage === 'logos' });
  });
}

/** Returns the import's id: that of an unfinished one of the same file, which goes on from where it is. */
export async function startImport(work: Work, files: FileStore, file: ReceivedFile): Promise<string> {
  const source = sourceOf(file);
  const fileId = await files.save(work, file);
  await giveUpOnImports(work);
  return inTransaction(work, async (work) => {
    const { db, now } = work;
    await takeLock(work, `journal-file:${file.sha256}`);
    const running = await db
      .selectFrom('journalImports')
      .select('id')
      .where('sha256', '=', file.sha256)
      .where('stage', '<>', 'finished')
      .executeTakeFirst();
    if (running) {
      await resumeImport(work, running.id, fileId);
      await logChange(work, null, { resumedImportId: running.id });
      return running.id;
    }

    const importId = await startRegisterImport(db, { source }, now);
    await db
      .insertInto('journalImports')
      .values({ id: importId, fileId, fileName: savedFileName(file.name), sha256: file.sha256 })
      .execute();
    await queueImportStep(work, importId, 'entries');
    await logChange(work, null, { importId, fileName: savedFileName(file.name), sha256: file.sha256 });
    return importId;
  });
}
