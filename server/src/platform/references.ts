import { sql } from 'kysely';
import type { Work } from './work';

/** The columns whose rows would be deleted with a row of this table. PostgreSQL knows them all, later features' included. */
export async function dependantsOf(
  { db }: Work,
  table: string,
): Promise<{ table: string; column: string }[]> {
  const { rows } = await sql<{ table: string; column: string }>`
    select conrelid::regclass::text as "table", attname::text as "column"
    from pg_constraint join pg_attribute on (attrelid, attnum) = (conrelid, conkey[1])
    where confrelid = ${table}::regclass and confdeltype = 'c' order by 1, 2`.execute(db);
  return rows;
}
