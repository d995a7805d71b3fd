import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../platform/database';
import { addRegisterEntries } from './add-register-entries';

export interface Corrigendum {
  applicationNo: string;
  /** The issue that prints the correction. */
  journalNo: number;
  words: string;
  /** With `niceClass`, null unless the words plainly give a new one. */
  mark: string | null;
  niceClass: number | null;
}

export async function addCorrigenda(
  db: Database,
  importId: string,
  corrigenda: readonly Corrigendum[],
): Promise<void> {
  if (corrigenda.length === 0) return;
  await db
    .insertInto('registerCorrigenda')
    .values(corrigenda.map((corrigendum) => ({ ...corrigendum, importId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Applies every corrigendum, oldest first, to an import's own issue and to the applications that it corrects. */
export async function applyCorrigenda(db: Database, importId: string): Promise<void> {
  const issue = db.selectFrom('registerImports').select('journalNo').where('id', '=', importId);
  const corrections = await db
    .selectFrom('registerCorrigenda as corrigendum')
    .innerJoin('registerEntries as entry', 'entry.applicationNo', 'corrigendum.applicationNo')
    .select(['corrigendum.importId', 'corrigendum.mark', 'niceClass'])
    .select(['entry.applicationNo', 'entry.journalNo', 'publishedOn'])
    .whereRef('entry.journalNo', '<', 'corrigendum.journalNo')
    .where((where) => where('corrigendum.mark', 'is not', null).or('niceClass', 'is not', null))
    .where(
      sql<boolean>`(corrigendum.application_no = any (${correctedBy(importId)}) or entry.journal_no = ${issue})`,
    )
    .orderBy('corrigendum.journalNo')
    .execute();
  for (const { importId: sourceId, mark, niceClass, ...entry } of corrections) {
    await addRegisterEntries(db, sourceId, [
      { ...entry, mark: mark ?? '', classes: niceClass ? [niceClass] : [] },
    ]);
  }
}

/** What the Journal has corrected in the application that this column names, a paragraph each, or null. */
export function corrigendaTo(column: string): RawBuilder<string | null> {
  return sql`(
    select string_agg('Journal ' || corrigendum.journal_no || ': ' || words, e'\\n' order by corrigendum.journal_no)
    from register_corrigenda corrigendum where corrigendum.application_no = ${sql.ref(column)})`;
}

/** An array of the application numbers that an import was the first to correct. */
export function correctedBy(importId: string): RawBuilder<string[]> {
  return sql`array(select application_no from register_corrigenda where import_id = ${importId})`;
}
