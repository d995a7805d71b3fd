import type { Day } from '@mohar/domain/india/dates';
import type { Database } from '../platform/database';
import type { RegisterSource } from '../platform/tables';

export interface NewRegisterImport {
  source: RegisterSource;
  journalNo?: number | null;
  publishedOn?: Day | null;
}

/** Returns the import's id. */
export async function startRegisterImport(db: Database, file: NewRegisterImport, now: Date): Promise<string> {
  const { id } = await db
    .insertInto('registerImports')
    .values({ source: file.source, journalNo: file.journalNo, publishedOn: file.publishedOn, startedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function finishRegisterImport(
  db: Database,
  importId: string,
  state: 'done' | 'failed',
  now: Date,
): Promise<void> {
  await db
    .updateTable('registerImports')
    .set({ state, finishedAt: now })
    .where('id', '=', importId)
    .execute();
}
