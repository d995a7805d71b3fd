import { type Insertable, sql } from 'kysely';
import { toJson } from './database';
import { inTurns } from './in-turns';
import type { DB } from './tables';
import type { Work } from './work';

const ROWS_PER_STATEMENT = 1000;

/** For thousands of rows of plain values, all with the same keys. As one JSON value they spare building a huge statement. */
export async function insertRows<Table extends keyof DB>(
  { db }: Work,
  table: Table,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  const names = Object.keys(rows[0] ?? {}).map(
    (key) => [key, key.replace(/[A-Z]/g, '_$&').toLowerCase()] as const,
  );
  const columns = sql.join(names.map(([, column]) => sql.ref(column)));
  const renamed = (row: object): object =>
    Object.fromEntries(names.map(([key, column]) => [column, Reflect.get(row, key)]));
  for await (const some of inTurns(rows, ROWS_PER_STATEMENT))
    await sql`insert into ${sql.table(table)} (${columns})
      select ${columns} from jsonb_populate_recordset(null::${sql.table(table)}, ${toJson(some.map(renamed))})`.execute(
      db,
    );
}
