import { notFound } from '@mohar/domain/contract/refusal';
import { matterCardFields, type MatterSummary } from '@mohar/domain/matters/contract';
import { isActive, isLost, MATTER_STATUSES, type MatterStatus } from '@mohar/domain/matters/status';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Person } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import type { DB, Matters } from '../platform/tables';
import type { Work } from '../platform/work';

export type Matter = Selectable<Matters>;
export type MatterCardRow = Pick<Matter, keyof MatterSummary>;

export const CARD_COLUMNS = Object.keys(matterCardFields) as (keyof MatterSummary)[];

/** One of the domain's tests of a status, as SQL. */
export function statusIs(
  test: (status: MatterStatus) => boolean,
  column: string = 'matters.status',
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} in (${sql.join(MATTER_STATUSES.filter(test).map(sql.lit))})`;
}

export const matterIsUnderWay = sql<boolean>`(${statusIs(isActive)} and not matters.is_continued)`;
export const matterIsEngaged = sql<boolean>`(not matters.is_tracked and (${matterIsUnderWay} or (${statusIs(isLost)} and not matters.is_closed)))`;

export function cardOf(matter: Matter): MatterCardRow {
  return Object.fromEntries(CARD_COLUMNS.map((column) => [column, matter[column]])) as MatterCardRow;
}

type MatterQuery = SelectQueryBuilder<DB, 'matters', Matter>;

function selectMatter({ db }: Work, matterId: string): MatterQuery {
  return db.selectFrom('matters').selectAll().where('id', '=', matterId);
}

function selectMatterFor(work: Work, person: Person, matterId: string): MatterQuery {
  return selectMatter(work, matterId).where(visibleTo(person, 'matters'));
}

function takeMatter(query: MatterQuery): Promise<Matter> {
  return query.executeTakeFirstOrThrow(() => notFound('matter'));
}

/** The matter, for someone who can see it. */
export function findMatterFor(work: Work, person: Person, matterId: string): Promise<Matter> {
  return takeMatter(selectMatterFor(work, person, matterId));
}

/** The same, and no other transaction changes it until this one ends. */
export function lockMatterFor(work: Work, person: Person, matterId: string): Promise<Matter> {
  return takeMatter(selectMatterFor(work, person, matterId).forNoKeyUpdate());
}

/** With no access check: for the admin, jobs, hooks and signed links. */
export function findMatter(work: Work, matterId: string): Promise<Matter> {
  return takeMatter(selectMatter(work, matterId));
}

/** The same, locked. */
export function lockMatter(work: Work, matterId: string): Promise<Matter> {
  return takeMatter(selectMatter(work, matterId).forNoKeyUpdate());
}
