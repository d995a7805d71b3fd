import { type Deadline, deadline, type DocketEntry } from '@mohar/domain/docket/contract';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { type AliasedRawBuilder, type Expression, type RawBuilder, type Selectable, sql } from 'kysely';
import type { Deadlines } from '../platform/tables';
import type { Work } from '../platform/work';

export type DeadlineRow = Selectable<Deadlines> & Pick<Deadline, 'rule'>;

export const DEADLINE_COLUMNS = Object.keys(deadline.fields).map(
  (field) => `deadlines.${field}` as `deadlines.${keyof Deadline}`,
);

/** A choice or a wait simply runs out. Anything else stays, overdue, until it is met or closed. */
export function isRunning(today: Day | Expression<Day>): RawBuilder<boolean> {
  return sql`(deadlines.closed_at is null and (not deadlines.lapses or deadlines.due_on >= ${today}))`;
}

/** Not counted by a rule, nor kept for an order or a filing abroad. */
export const standsAlone = sql<boolean>`(deadlines.key is null
  and deadlines.order_id is null and deadlines.foreign_filing_id is null)`;

/** An option concerns the firm only once its client has asked about it. */
export const concernsFirm = sql<boolean>`(not deadlines.is_option
  or exists (select from abroad_plans where abroad_plans.matter_id = deadlines.matter_id))`;

/** Nearest first, without options. */
export function findRunning({ db, now }: Work, matterId: string): Promise<DeadlineRow[]> {
  return db
    .selectFrom('deadlines')
    .selectAll()
    .where('matterId', '=', matterId)
    .where(isRunning(dayInIndia(now)))
    .where('isOption', '=', false)
    .orderBy('dueOn')
    .$castTo<DeadlineRow>()
    .execute();
}

function matterWith(niceClass: RawBuilder<unknown>): AliasedRawBuilder<DocketEntry['matter'], 'matter'> {
  return sql<DocketEntry['matter']>`json_build_object(
    'id', matters.id, 'threadId', matters.thread_id, 'title', matters.title, 'type', matters.type,
    'right', matters.right, 'kind', matters.kind,
    'niceClass', ${niceClass}, 'number', coalesce(matters.registration_no, matters.application_no),
    'clientName', (select name from users as client where client.id = matters.user_id)
  )`.as('matter');
}

/** For a query that has joined `matters`. */
export const matterOfEntry = matterWith(sql`matters.nice_class`);

type Dated = 'deadlines' | 'entry';

function hasTwinOption(table: Dated, byId: '<' | '<>'): RawBuilder<boolean> {
  const own = sql.table(table);
  return sql`(${own}.is_option and exists (
    select from deadlines as twin join matters as other on other.id = twin.matter_id
    where (other.user_id, other.brand_key) = (matters.user_id, matters.brand_key)
      and (twin.owner_id, twin.due_on) = (matters.user_id, ${own}.due_on)
      and twin.is_option and twin.closed_at is null and twin.id ${sql.raw(byId)} ${own}.id))`;
}

/** The marks of a brand that were filed together share one option, which the first of them stands for. */
export function repeatsAnOption(table: Dated): RawBuilder<boolean> {
  return hasTwinOption(table, '<');
}

/** As `matterOfEntry`, but a shared option names no class, since it is for them all. */
export function matterOrBrandOf(table: Dated): typeof matterOfEntry {
  return matterWith(sql`case when not ${hasTwinOption(table, '<>')} then matters.nice_class end`);
}
