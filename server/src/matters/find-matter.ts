import { notFound } from '@mohar/domain/contract/refusal';
import { matterCardFields, type MatterSummary } from '@mohar/domain/matters/contract';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { DB, Matters } from '../platform/tables';
import type { Work } from '../platform/work';

export type Matter = Selectable<Matters>;
export type MatterCardRow = Pick<Matter, keyof MatterSummary>;

export const CARD_COLUMNS = Object.keys(matterCardFields) as (keyof MatterSummary)[];

export const matterIsActive = sql<boolean>`(matters.status between 'submitted' and 'hearing' and not matters.is_continued)`;

export function cardOf(matter: Matter): MatterCardRow {
  return Object.fromEntries(CARD_COLUMNS.map((column) => [column, matter[column]])) as MatterCardRow;
}

type MatterQuery = SelectQueryBuilder<DB, 'matters', Matter>;

function selectMatter({ db }: Work, matterId: string): MatterQuery {
  return db.selectFrom('matters').selectAll().where('id', '=', matterId);
}

function selectMatterFor(work: Work, userId: string, matterId: string): MatterQuery {
  return selectMatter(work, matterId).where((where) => where.or({ userId, expertId: userId }));
}

function takeMatter(query: MatterQuery): Promise<Matter> {
  return query.executeTakeFirstOrThrow(() => notFound('matter'));
}

/** The matter, for its owner or its present expert. */
export function findMatterFor(work: Work, userId: string, matterId: string): Promise<Matter> {
  return takeMatter(selectMatterFor(work, userId, matterId));
}

/** The same, and no other transaction changes it until this one ends. */
export function lockMatterFor(work: Work, userId: string, matterId: string): Promise<Matter> {
  return takeMatter(selectMatterFor(work, userId, matterId).forNoKeyUpdate());
}

/** With no access check: for the admin, jobs and hooks. */
export function lockMatter(work: Work, matterId: string): Promise<Matter> {
  return takeMatter(selectMatter(work, matterId).forNoKeyUpdate());
}
