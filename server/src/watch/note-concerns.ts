import { sql } from 'kysely';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import type { Entry, Lookalike, Watched } from './find-conflicts';

/** True of a `register_entries` logo whose words nobody can yet rely on. */
export const awaitsReading = sql<boolean>`(mark = '' or read_from_picture
  and exists (select from logo_readings where entry_id = register_entries.id and is_unsure))`;

const LEAST_SHARED_SPELLING = 0.4;

/** Records how near such logos came to each watch, in picture or in spelling, which orders the experts' review. */
export async function noteConcerns(
  { db }: Work,
  watches: readonly Watched[],
  entries: readonly Entry[],
  lookalikes: readonly Lookalike[],
): Promise<void> {
  const logoIds = entries.filter(({ shape }) => shape).map(({ id }) => id);
  if (logoIds.length === 0) return;
  const pictured = lookalikes.map(({ entry, watch, score }) => ({ entry: entry.id, watch: watch.id, score }));
  await sql`
    with waiting as (select id, mark, classes from register_entries where id = any (${logoIds}) and ${awaitsReading}),
    near as (
      select * from jsonb_to_recordset(${toJson(pictured)}) as given (entry uuid, watch uuid, score float8)
      where entry in (select id from waiting)
      union all
      select waiting.id, watches.id, 1 - levenshtein(theirs, ours)::float8 / greatest(length(theirs), length(ours))
      from waiting join watches on watches.classes && waiting.classes or watches.classes = '{}',
        lower(left(mark, 40)) as theirs, lower(left(subject, 40)) as ours
      where mark <> '' and watches.id = any (${watches.map(({ id }) => id)})
    )
    insert into logo_concerns
    select entry, watch, max(score) from near join watches on id = watch
    where score >= ${LEAST_SHARED_SPELLING} group by entry, watch
    on conflict (entry_id, watch_id) do update set closeness = excluded.closeness`.execute(db);
}
