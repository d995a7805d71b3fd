import { NO_USAGE, Usage } from '@mohar/domain/similarity/usage';
import { sql } from 'kysely';
import type { Database } from '../platform/database';
import { HeldCopy } from '../platform/held-copy';
import { inTurns } from '../platform/in-turns';

const copy = new HeldCopy<Usage>();

async function readUsage(db: Database): Promise<Usage> {
  const rows = await db.selectFrom('registerUsage').select(['class', 'parts']).execute();
  const usage = new Usage();
  for await (const some of inTurns(rows, 1))
    for (const row of some) usage.learn(row.class, JSON.parse(row.parts));
  return usage;
}

/** What the scorer has learnt from the imported register. */
export async function registerUsage(db: Database): Promise<Usage> {
  const { version } = await db
    .selectFrom('registerUsage')
    .select(sql<string | null>`md5(string_agg(class || digest, '' order by class))`.as('version'))
    .executeTakeFirstOrThrow();
  return version ? copy.of(version, () => readUsage(db)) : NO_USAGE;
}
