import { Readable } from 'node:stream';
import type { Phrase } from '@mohar/domain/wording/phrase';
import type { Kysely } from 'kysely';
import { readAllPages } from '../platform/paging';
import type { Work } from '../platform/work';
import { belongsTo } from './belongs-to';
import { EXPORTED, type ExportRule } from './personal-tables';
import type { ZipEntry } from '../files/stream-zip';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';
import { worded } from '@mohar/domain/wording/worded';

type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

async function* jsonOf(
  { db }: Work,
  userId: string,
  table: string,
  rule: ExportRule,
  language: Language | null,
): AsyncGenerator<string> {
  const theirs = (db as unknown as AnyTables).selectFrom(table).selectAll().where(belongsTo(userId, table));
  let separator = '';
  yield '[';
  for await (const rows of readAllPages(theirs, { by: rule.order, direction: 'asc' })) {
    for (const row of rows) {
      for (const column of rule.omit ?? []) delete row[column];
      for (const column of rule.worded ?? [])
        row[column] &&= inLanguage(language, () => worded(row[column] as Phrase | Phrase[]));
    }
    // Each page is written as an array without its brackets, so that together they make one.
    if (rows.length > 0) yield separator + JSON.stringify(rows, null, 2).slice('['.length, -'\n]'.length);
    separator = ',';
  }
  yield '\n]\n';
}

/** One JSON file for each table that holds something of this person's, or of the account that they work in. */
export function* recordEntries(
  work: Work,
  personId: string,
  accountId: string,
  language: Language | null,
): Generator<ZipEntry> {
  for (const [table, rule] of Object.entries(EXPORTED)) {
    const content = Readable.from(
      jsonOf(work, rule.isPersonal ? personId : accountId, table, rule, language),
      {
        objectMode: false,
      },
    );
    yield { path: `records/${rule.file}.json`, content, compress: true };
  }
}
