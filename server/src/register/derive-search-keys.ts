import { prepareMark } from '@mohar/domain/similarity/prepare-mark';
import { sql } from 'kysely';
import type { Database } from '../platform/database';
import type { Derivation } from '../platform/derivations';
import { NO_CLASS, searchKeysOf } from './search-keys';

const APPLICATIONS_PER_BATCH = 250;

/** Two writers that hold the same applications in another order would otherwise deadlock. */
export async function lockRegister(db: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('register'))`.execute(db);
}

/** Writes only the keys that differ, so the register stays searchable throughout. Lock the register first. */
export async function fileApplications(db: Database, applicationNos: readonly string[]): Promise<void> {
  // Each is looked up by itself: in mid-import the planner takes the tables for small, and would read them whole.
  const each = sql`unnest(${applicationNos}::text[]) as given (number), lateral`;
  const { rows } = await sql<{ number: string; mark: string; classes: number[] }>`
    select number, mark, classes
    from ${each} (select mark, classes from register_entries where application_no = number offset 0) entry`.execute(
    db,
  );
  const wanted = rows.flatMap(({ number, mark, classes }) => {
    const keys = searchKeysOf(prepareMark({ text: mark, classes }));
    return (classes.length > 0 ? classes : [NO_CLASS]).flatMap((niceClass) =>
      keys.map(({ key, rest }) => [niceClass, rest, key, number]),
    );
  });
  const column = (at: number): unknown =>
    sql`string_to_array(${wanted.map((row) => row[at]).join('\n')}, e'\\n')`;
  await sql`
    with wanted (class, rest, key, application_no) as (
        select * from unnest(${column(0)}::smallint[], ${column(1)}::smallint[], ${column(2)} collate "C", ${column(3)} collate "C")),
      stored as (select filed.* from ${each} (select ctid, * from register_keys where application_no = number offset 0) filed),
      dropped as (delete from register_keys where ctid = any (array(
        select ctid from stored where (class, rest, key, application_no) not in (table wanted))))
    insert into register_keys (class, rest, key, application_no)
    table wanted except select class, rest, key, application_no from stored`.execute(db);
}

export const deriveSearchKeys: Derivation = async ({ db }, cursor) => {
  await lockRegister(db);
  const batch = await db
    .selectFrom('registerEntries')
    .select('applicationNo')
    .where('applicationNo', '>', cursor ?? '')
    .orderBy('applicationNo')
    .limit(APPLICATIONS_PER_BATCH)
    .execute();
  const applicationNos = batch.map(({ applicationNo }) => applicationNo);
  await fileApplications(db, applicationNos);
  return applicationNos.at(-1) ?? null;
};
