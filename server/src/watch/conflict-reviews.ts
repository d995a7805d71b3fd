import type { ConflictDecision, conflictsApi } from '@mohar/domain/conflicts/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import type { Day } from '@mohar/domain/india/dates';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { alertLink } from '@mohar/domain/watch/contract';
import type { TypedAdvertisement } from '@mohar/domain/watch/opposition';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { selectOffering } from '../experts/find-experts';
import { clientsBehind, desksEngagedBy, isReviewOf } from '../experts/may-act';
import { notify } from '../notifications/notify';
import { tellStaff } from '../notifications/tell-staff';
import { logChange } from '../platform/admin-log';
import { markStale } from '../platform/realtime';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { findAdvertisement } from './find-advertisement';
import { findAlertFor } from './find-alerts';
import type { Right } from '@mohar/domain/rights/names';
import { copyLink } from '@mohar/domain/copies/contract';

// An opposition or a notice against another client waits for the admin. Nothing that the opponent is sent may say why.

/** An advertised application that a client could oppose, or a seller whom they have reported. */
interface Opposable {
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

/** How the opponent names the other side. A refusal hands it back, to ask for a review with. */
export type Target = { alertId: string } | { copyId: string } | TypedAdvertisement;

async function findOpposable(work: Work, userId: string, target: Target): Promise<Opposable | undefined> {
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

function wordsFor({ opposeBy }: Pick<Opposable, 'opposeBy'>): 'assignment' | 'copies' {
  return opposeBy ? 'assignment' : 'copies';
}

function tellOpponent(news: 'waiting' | 'accepted' | 'declined', { opposeBy }: Opposable): Phrase {
  return opposeBy ? phrase(`assignment.review.${news}`, { opposeBy }) : phrase(`copies.review.${news}`);
}

export async function requireClearance(work: Work, userId: string, target: Target): Promise<void> {
  const found = await findOpposable(work, userId, target);
  if (found?.decision === 'declined') throw conflict('review_declined', tellOpponent('declined', found));
  if (!found || found.decision || found.otherSideIds.length === 0) return;
  throw found.reviewId
    ? conflict('review_waiting', tellOpponent('waiting', found))
    : conflict('review_needed', phrase(`${wordsFor(found)}.review.needed`), target);
}

export function askForReview(work: Work, actor: Actor, target: Target): Promise<void> {
  return inTransaction(work, async (work) => {
    if ('alertId' in target) await findAlertFor(work, actor.id, target.alertId);
    const found = await findOpposable(work, actor.accountId, target);
    if (!found || found.reviewId || found.otherSideIds.length === 0) return;
    const { userId, alertId, reportId, right, applicationNo, mark, proprietor, opposeBy } = found;
    await work.db
      .insertInto('conflictReviews')
      .values({
        userId,
        alertId,
        reportId,
        right,
        applicationNo,
        mark,
        proprietor,
        opposeBy,
        askedAt: work.now,
      })
      .onConflict((asked) => asked.doNothing())
      .execute();
    await markStale(work, [userId], 'quotes');
    await tellStaff(work, 'operate', {
      topic: 'matters',
      title: phrase(`${wordsFor(found)}.review.admin.title`),
      body:
        applicationNo && opposeBy
          ? phrase('assignment.review.admin.body', { applicationNo, opposeBy })
          : phrase('copies.review.admin.body'),
      onceKey: `conflict:${alertId ?? userId}:${applicationNo ?? reportId}`,
    });
  });
}

export function listReviews(
  work: Work,
  { waitingOnly, ...page }: InputOf<typeof conflictsApi.list>['query'],
): Promise<Sendable<ReplyOf<typeof conflictsApi.list>>> {
  const clients = work.db.selectFrom('users').select(['users.id', 'name', 'businessName']);
  const reviews = selectOpposable(work)
    .innerJoin('conflictReviews as asked', 'asked.id', 'reviewId')
    .whereRef('asked.alertId', 'is not distinct from', 'opposable.alertId')
    .select([
      'asked.id',
      'opposable.mark',
      'asked.applicationNo',
      'opposable.proprietor',
      'opposable.opposeBy',
      'askedAt',
      'asked.decision',
    ])
    .select([
      jsonObjectFrom(clients.where(sql<boolean>`users.id = asked.user_id`))
        .$notNull()
        .as('opponent'),
      jsonArrayFrom(clients.where(sql<boolean>`users.id = any (other_side_ids)`)).as('otherSide'),
    ]);
  return readPage(waitingOnly ? reviews.where('asked.decision', 'is', null) : reviews, page, {
    by: ['asked.askedAt', 'asked.id'],
    direction: 'desc',
  });
}

/** No money is taken until each side can have an expert who never acted for the other. */
async function requireSeparateDesks(
  work: Work,
  { userId, right, opposeBy, otherSideIds, threadIds }: Opposable,
): Promise<void> {
  const onBothSides = await work.db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.expertId')
    .select('name')
    .where(sql<boolean>`threads.id = any (${threadIds}::uuid[])`)
    .where('users.id', 'in', desksEngagedBy([userId]))
    .executeTakeFirst();
  if (onBothSides)
    throw conflict('barred_by_conflict', phrase('assignment.review.reassignFirst', onBothSides));
  const free = await selectOffering(work, right)
    .where('id', 'not in', desksEngagedBy(otherSideIds))
    .where('credential', 'in', RIGHTS[right].representatives)
    .limit(1)
    .executeTakeFirst();
  if (!free) throw conflict('no_expert', phrase(`${wordsFor({ opposeBy })}.review.nobodyFree`));
}

export function decideReview(
  work: Work,
  reviewId: string,
  decision: ConflictDecision,
  ifUndecided?: boolean | null,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const review = await work.db
      .selectFrom('conflictReviews')
      .select('alertId')
      .where('id', '=', reviewId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const found =
      review &&
      (await selectOpposable(work)
        .selectAll()
        .where((where) => where.and({ reviewId, alertId: review.alertId }))
        .executeTakeFirst());
    if (!found) throw notFound('request');
    if (found.decision === decision) return;
    if (ifUndecided && found.decision)
      throw conflict('changed', phrase('assignment.review.decided', { decision: found.decision }));
    if (decision === 'namesake' && found.threadIds.length > 0)
      throw invalidFields({ decision: phrase('assignment.review.notNamesake') });
    if (decision === 'accepted') await requireSeparateDesks(work, found);

    const { userId, alertId, reportId, mark } = found;
    const answer = decision === 'declined' ? 'declined' : 'accepted';
    await work.db.updateTable('conflictReviews').set({ decision }).where('id', '=', reviewId).execute();
    await logChange(work, { decision: found.decision }, { decision });
    await markStale(work, [userId], 'quotes');
    await notify(work, {
      userId,
      topic: 'alerts',
      title: phrase(`${wordsFor(found)}.review.${answer}.title`, { mark }),
      body: tellOpponent(answer, found),
      // An order by number waits on Home, among the unfinished ones.
      ...(alertId
        ? { link: alertLink(alertId), needs: [{ kind: 'alert', key: alertId, about: mark }] }
        : { link: reportId ? copyLink(reportId) : '/', mail: true }),
    });
  });
}
