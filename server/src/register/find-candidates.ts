import type { PreparedMark } from '@mohar/domain/similarity/prepare-mark';
import { relatedClassesOf } from '@mohar/domain/similarity/related-classes';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../platform/database';
import { probesFor } from './search-keys';

export interface Candidate {
  applicationNo: string;
  mark: string;
  readFromPicture: boolean;
  classes: number[];
}

/** What a search may spend in each class, shared among its probes. It does not grow with the register. */
interface Effort {
  /** Neighbouring keys that PostgreSQL compares with the probes. */
  keysRead: number;
  /** The closest of those, which go on to the scorer. */
  kept: number;
  keptPerExactKey: number;
  respeltUpTo: number;
}

const EFFORT = {
  allClasses: { keysRead: 10_000, kept: 360, keptPerExactKey: 4, respeltUpTo: 14 },
  ownClasses: { keysRead: 500, kept: 48, keptPerExactKey: 2, respeltUpTo: 4 },
  relatedClasses: { keysRead: 240, kept: 24, keptPerExactKey: 1, respeltUpTo: 0 },
} satisfies Record<string, Effort>;

/** Each candidate costs a page of the table, so a search for few results reads few. */
const KEPT_PER_RESULT = 2;

/** Application numbers, from each of these classes or, given null, from the whole register. */
function applicationsNear(
  mark: PreparedMark,
  classes: readonly number[] | null,
  effort: Effort,
  share: number = 1,
): RawBuilder<unknown> {
  const probes = probesFor(mark, effort.respeltUpTo);
  const eachSide = Math.ceil((share * effort.keysRead) / probes.near.length / 2);
  const scopes = classes ? sql`unnest(${classes}::smallint[]) as scope (class),` : sql``;
  const keys = sql`select key, rest, application_no from register_keys where ${classes ? sql`class = scope.class and` : sql``}`;
  // Adding letters costs least, so that a mark which contains the probe stays close to it.
  return sql`
    select application_no from ${scopes} unnest(${probes.near}::text[]) as probe (wanted), lateral (
      select application_no from (
        (${keys} key >= wanted order by key, rest limit ${eachSide})
        union all
        (${keys} key < wanted order by key desc, rest desc limit ${eachSide})
      ) neighbours
      order by levenshtein(wanted, key, 3, 5, 5) + least(rest, 10)
      limit ${Math.ceil((share * effort.kept) / probes.near.length)}
    ) closest
    union all
    select application_no from ${scopes} unnest(${probes.exact}::text[]) as probe (wanted), lateral (
      ${keys} key = wanted order by rest limit ${effort.keptPerExactKey}
    ) shortest`;
}

/** The few hundred entries that are worth scoring against a mark. */
export async function findCandidates(
  db: Database,
  mark: PreparedMark,
  onlyItsClasses: boolean,
  results: number,
): Promise<Candidate[]> {
  if (mark.words.length === 0) return [];
  const hasClasses = mark.classes.length > 0;
  const share = Math.min(1, (KEPT_PER_RESULT * results) / EFFORT.ownClasses.kept);
  const sources = hasClasses ? [applicationsNear(mark, mark.classes, EFFORT.ownClasses, share)] : [];
  if (hasClasses && !onlyItsClasses)
    sources.push(applicationsNear(mark, relatedClassesOf(mark.classes), EFFORT.relatedClasses));
  if (!hasClasses || !onlyItsClasses) sources.push(applicationsNear(mark, null, EFFORT.allClasses));
  const { rows } = await sql<Candidate>`
    select application_no, mark, read_from_picture, classes from register_entries
    where application_no = any (array(${sql.join(sources, sql` union all `)}))`.execute(db);
  return rows;
}
