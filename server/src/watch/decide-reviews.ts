import type { ConflictDecision, conflictsApi } from '@mohar/domain/conflicts/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { alertLink } from '@mohar/domain/watch/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { selectOffering } from '../experts/find-experts';
import { desksEngagedBy } from '../experts/may-act';
import { notify } from '../notifications/notify';
import { logChange } from '../platform/admin-log';
import { markStale } from '../platform/realtime';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { wordsFor, tellOpponent } from './conflict-reviews';
import { copyLink } from '@mohar/domain/copies/contract';
import { type Opposable, selectReviewed } from './find-opposable';

export function listReviews(
  work: Work,
  { waitingOnly, ...page }: InputOf<typeof conflictsApi.list>['query'],
): Promise<Sendable<ReplyOf<typeof conflictsApi.list>>> {
  const clients = work.db.selectFrom('users').select(['users.id', 'name', 'businessName']);
  const reviews = selectReviewed(work)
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
      (await selectReviewed(work)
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
