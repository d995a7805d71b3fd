import { titleSounds } from '@mohar/domain/similarity/title-sounds';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import type { Derivation } from '../platform/derivations';

const ROWS_PER_BATCH = 500;
const TITLED = [
  ['matters', 'title'],
  ['watches', 'subject'],
  ['threads', 'title'],
] as const;

/** The cursor is a place in `TITLED` and the last id done there. */
export const deriveTitleSounds: Derivation = async ({ db }, cursor) => {
  const [place, after]: [number, string] = cursor ? JSON.parse(cursor) : [0, NIL];
  const titled = TITLED[place];
  if (!titled) return null;
  const [table, title, sounds] = [sql.table(titled[0]), sql.ref(titled[1]), sql.ref(`${titled[1]}Sounds`)];

  const { rows } = await sql<{ id: string; text: string }>`
    select id, ${title} as text from ${table} where id > ${after} order by id limit ${ROWS_PER_BATCH}`.execute(
    db,
  );
  const texts = rows.map(({ text }) => text);
  // A row that was renamed meanwhile already has its new sounds.
  await sql`
    update ${table} set ${sounds} = heard
    from unnest(${rows.map(({ id }) => id)}::uuid[], ${texts}::text[], ${texts.map(titleSounds)}::text[])
      as given (row_id, written, heard)
    where id = row_id and ${title} = written and ${sounds} <> heard`.execute(db);

  const last = rows[ROWS_PER_BATCH - 1];
  return JSON.stringify(last ? [place, last.id] : [place + 1, NIL]);
};
