import { NICE_CLASSES } from '@mohar/domain/classes/nice-classes';
import { classesNear } from '@mohar/domain/similarity/compare-goods';
import type { PreparedMark } from '@mohar/domain/similarity/prepare-mark';
import { GOODS_LETTERS_READ } from '@mohar/domain/similarity/read-goods';
import { type RawBuilder, sql } from 'kysely';
import { type Database, keepPlanOf } from '../platform/database';
import { copyKeysOf, NO_CLASS, probesFor } from './search-keys';

export interface Candidate {
  applicationNo: string;
  mark: string;
  readFromPicture: boolean;
  classes: number[];
  goods: string;
  proprietor: string;
}

/** What a search may spend in each class, shared among its probes. It does not grow with the register. */
interface Effort {
  /** Neighbouring keys that PostgreSQL compares with the probes. */
  keysRead: number;
  /** The closest of those, which go on to the scorer. */
  kept: number;
  keptPerExactKey: number;
  keptPerPiece: number;
  respeltUpTo: number;
}

const EFFORT = {
  noClass: { keysRead: 10_000, kept: 360, keptPerExactKey: 4, keptPerPiece: 12, respeltUpTo: 14 },
  ownClass: { keysRead: 500, kept: 48, keptPerExactKey: 2, keptPerPiece: 6, respeltUpTo: 0 },
  anyClass: { keysRead: 200, kept: 12, keptPerExactKey: 1, keptPerPiece: 0, respeltUpTo: 0 },
  nearClass: { keysRead: 40, kept: 6, keptPerExactKey: 0, keptPerPiece: 0, respeltUpTo: 0 },
} satisfies Record<string, Effort>;

const KEYS_READ_PER_PIECE = 200;
const COPIES_PER_CLASS = 2;
const KEYS = sql`select key, rest, application_no from register_keys where class = scope.class and`;

/** Runs `found` for each key in each class. The lists are hidden from the planner, so that it keeps one plan. */
function probing(
  classes: readonly number[],
  keys: readonly string[],
  found: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`select application_no from unnest((select ${classes}::smallint[])) as scope (class),
    unnest((select ${keys}::text[])) as probe (wanted), lateral (${found}) found`;
}

function applicationsNear(
  mark: PreparedMark,
  classes: readonly number[],
  effort: Effort,
): RawBuilder<unknown>[] {
  const { near, exact, pieces } = probesFor(mark, effort.respeltUpTo);
  const shareOf = (total: number): RawBuilder<number> => sql`(select ${Math.ceil(total / near.length)}::int)`;
  const eachSide = shareOf(effort.keysRead / 2);
  // Adding letters costs least, so that a mark which contains the probe stays close to it.
  const closest = sql`
    select application_no from (
      (${KEYS} key >= wanted order by key, rest limit ${eachSide})
      union all
      (${KEYS} key < wanted order by key desc, rest desc limit ${eachSide})
    ) neighbours
    order by levenshtein(wanted, key, 3, 5, 5) + least(rest, 10) limit ${shareOf(effort.kept)}`;
  const identical = sql`${KEYS} key = wanted order by rest limit ${sql.lit(effort.keptPerExactKey)}`;
  const shortest = sql`
    select application_no
    from (${KEYS} key >= wanted and key < wanted || '~' order by key limit ${sql.lit(KEYS_READ_PER_PIECE)}) longer
    order by length(key) + rest limit ${sql.lit(effort.keptPerPiece)}`;
  return [
    probing(classes, near, closest),
    ...(effort.keptPerExactKey > 0 ? [probing(classes, exact, identical)] : []),
    ...(effort.keptPerPiece > 0 ? [probing(classes, pieces, shortest)] : []),
  ];
}

function sourcesFor(mark: PreparedMark, onlyItsClasses: boolean): RawBuilder<unknown>[] {
  if (mark.classes.length === 0)
    return [
      ...applicationsNear(mark, [NO_CLASS], EFFORT.noClass),
      ...applicationsNear(mark, NICE_CLASSES, EFFORT.anyClass),
    ];
  const own = applicationsNear(mark, mark.classes, EFFORT.ownClass);
  if (onlyItsClasses) return own;
  const copies = sql`${KEYS} key = wanted and rest < 5 order by rest limit ${sql.lit(COPIES_PER_CLASS)}`;
  return [
    ...own,
    ...applicationsNear(mark, [NO_CLASS, ...classesNear(mark)], EFFORT.nearClass),
    probing(NICE_CLASSES, copyKeysOf(mark), copies),
  ];
}

/** The hundred or so entries that are worth scoring against a mark, which must be prepared as the keys were: without usage. */
export async function findCandidates(
  db: Database,
  mark: PreparedMark,
  onlyItsClasses: boolean,
): Promise<Candidate[]> {
  if (mark.words.length === 0) return [];
  const statement = sql<Candidate>`
    select application_no, mark, read_from_picture, classes, proprietor, left(goods, ${sql.lit(GOODS_LETTERS_READ)}) as goods
    from register_entries
    where application_no = any (array(${sql.join(sourcesFor(mark, onlyItsClasses), sql` union all `)}))`.compile(
    db,
  );
  keepPlanOf(statement.sql);
  return (await db.executeQuery(statement)).rows;
}
