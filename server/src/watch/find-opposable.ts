import type { ConflictDecision } from '@mohar/domain/conflicts/contract';
import { notFound } from '@mohar/domain/contract/refusal';
import type { Day } from '@mohar/domain/india/dates';
import type { TypedAdvertisement } from '@mohar/domain/watch/opposition';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { clientsBehind, isReviewOf } from '../experts/disputes';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { findAdvertisement } from './find-advertisement';
import type { Right } from '@mohar/domain/rights/names';

/** An advertised application that a client could oppose, or a seller whom they have reported. */
export interface Opposable {
  alertId: string | null;
  reportId: string | null;
  right: Right;
  userId: string;
  mark: string;
  /** This and `opposeBy` are null for a seller. */
  applicationNo: string | null;
  proprietor: string | null;
  opposeBy: Day | null;
  otherSideIds: string[];
  /** Those of the application itself, where a client has it in Mohar. */
  threadIds: string[];
  reviewId: string | null;
  decision: ConflictDecision | null;
}

const alertedOrAsked = sql`
  select alerts.id, watches.user_id, conflicting_name, alerts.application_no, entry.proprietor, oppose_by,
    null::uuid, 'trademark'
  from alerts join watches on watches.id = watch_id left join register_entries as entry on entry.id = entry_id
  where oppose_by is not null and alerts.application_no is not null
  union all
  select alert_id, user_id, mark, application_no, proprietor, oppose_by, report_id, "right"
  from conflict_reviews where alert_id is null`;

function selectOpposable(
  { db }: Work,
  targets: RawBuilder<unknown> = alertedOrAsked,
): SelectQueryBuilder<DB & { opposable: Opposable }, 'opposable', object> {
  return db.selectFrom(
    sql<Opposable>`(
      select target.*, other.*, review.id as review_id, decision
      from (${targets}) as target (alert_id, user_id, mark, application_no, proprietor, oppose_by, report_id, "right")
      left join conflict_reviews as review on review.user_id = target.user_id
        and ${isReviewOf(sql.ref('target.applicationNo'), sql.ref('target.proprietor'))}
      cross join lateral (
        select coalesce(array_agg(client_id), '{}') as other_side_ids,
          coalesce(array_remove(array_agg(thread_id), null), '{}') as thread_ids
        from ${clientsBehind(sql.ref('target.applicationNo'), sql.ref('target.proprietor'))} as behind
        where client_id <> target.user_id
      ) as other
    )`.as('opposable'),
  );
}

/** Leaves out the many alerts about which nobody has asked for a review. */
export function selectReviewed(work: Work): ReturnType<typeof selectOpposable> {
  return selectOpposable(work).where(
    sql<boolean>`(opposable.alert_id is null or opposable.alert_id = any (array(select alert_id from conflict_reviews)))`,
  );
}

/** How the opponent names the other side. A refusal hands it back, to ask for a review with. */
export type Target = { alertId: string } | { copyId: string } | TypedAdvertisement;

export async function findOpposable(
  work: Work,
  userId: string,
  target: Target,
): Promise<Opposable | undefined> {
  if ('alertId' in target)
    return selectOpposable(work).selectAll().where('alertId', '=', target.alertId).executeTakeFirst();
  if ('copyId' in target) {
    const reported = sql`select null::uuid, user_id, subject, null::text, seller, null::date, id, "right"
      from copy_reports where id = ${target.copyId} and user_id = ${userId}`;
    return selectOpposable(work, reported)
      .selectAll()
      .executeTakeFirstOrThrow(() => notFound('report'));
  }
  const { opposedMark, applicationNo, proprietor, opposeBy } = await findAdvertisement(work, target);
  const typed = sql`select null::uuid, ${userId}::uuid, ${opposedMark}::text, ${applicationNo}::text, ${proprietor}::text, ${opposeBy}::date, null::uuid, 'trademark'`;
  return selectOpposable(work, typed).selectAll().executeTakeFirst();
}
