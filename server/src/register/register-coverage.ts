import type { Coverage } from '@mohar/domain/register/contract';
import { missingClasses } from '@mohar/domain/register/missing-classes';
import { sql } from 'kysely';
import type { Database } from '../platform/database';

export type RegisterCoverage = Omit<Coverage, 'lastImportedAt'> & { lastImportedAt: Date | null };

/** What a search covers. It reads only the list of imports, so it is cheap however large the register is. */
export async function registerCoverage(db: Database): Promise<RegisterCoverage> {
  const totals = await db
    .selectFrom('registerImports')
    .select(({ fn }) => [
      fn.sum<number | null>('entriesAdded').as('entries'),
      fn.max('finishedAt').filterWhere('state', '=', 'done').as('lastImportedAt'),
    ])
    .executeTakeFirstOrThrow();
  const imported = await db
    .selectFrom('registerImports')
    .select(({ fn }) => ['journalNo', fn.max('publishedOn').as('publishedOn')])
    .select(sql<(number[] | null)[]>`json_agg(printed_classes)`.as('parts'))
    .where('state', '<>', 'failed')
    .where('journalNo', 'is not', null)
    .groupBy('journalNo')
    .having(sql<boolean>`bool_or(state = 'done')`)
    .orderBy('journalNo')
    .$narrowType<{ journalNo: number }>()
    .execute();
  const issues = imported.map(({ parts, ...issue }) => issue);
  return {
    entries: totals.entries ?? 0,
    journalIssues: issues.length,
    firstJournal: issues[0] ?? null,
    latestJournal: issues.at(-1) ?? null,
    missingJournals: issues
      .map(({ journalNo }, at) => ({ from: journalNo + 1, to: (issues[at + 1]?.journalNo ?? 0) - 1 }))
      .filter(({ from, to }) => from <= to),
    partJournals: imported.flatMap(({ journalNo, parts }) => {
      const missing = parts.every((part) => part !== null) ? missingClasses(parts.flat()) : [];
      return missing.length > 0 ? { journalNo, missingClasses: missing } : [];
    }),
    lastImportedAt: totals.lastImportedAt,
  };
}
