import type { PastImport } from '@mohar/domain/portfolio/contract';
import { sql } from 'kysely';
import type { Work } from '../platform/work';

const LISTED_IMPORTS = 5;

/** Newest first. Only the newest can still be running. */
export function listImports(
  { db }: Work,
  holderId: string,
): Promise<(Omit<PastImport, 'importedAt'> & { importedAt: Date })[]> {
  return db
    .selectFrom('portfolioImports')
    .select(['id', 'fileName', 'total', 'added', 'updated', 'importedAt'])
    .select(
      sql<number>`(select count(*)::int from import_rows where import_id = portfolio_imports.id)`.as(
        'waiting',
      ),
    )
    .where('holderId', '=', holderId)
    .orderBy('position', 'desc')
    .limit(LISTED_IMPORTS)
    .execute();
}
