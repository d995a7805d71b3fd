import { threadPath } from '@mohar/domain/chat/conversation';
import { conflict } from '@mohar/domain/contract/refusal';
import { matterLink } from '@mohar/domain/matters/status';
import { renewLink } from '@mohar/domain/renewals/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { markMatterStale } from '../matters/change-matter';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { keepSummaries } from '../matters/keep-summaries';
import { whoIsTold } from '../platform/access/who-is-told';
import { inTransaction, type Work } from '../platform/work';

export function removeRegistration(work: Work, userId: string, matterId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const { db } = work;
    const registration = await lockMatterFor(work, userId, matterId);
    const paidWork = await db
      .selectFrom('matters')
      .select('id')
      .where('parentId', '=', matterId)
      .unionAll(db.selectFrom('orders').select('id').where('matterId', '=', matterId))
      .unionAll(db.selectFrom('consultations').select('id').where('matterId', '=', matterId))
      .executeTakeFirst();
    if (paidWork) {
      throw conflict('has_paid_work', phrase('renewals.holdsPaidWork'));
    }
    if (!registration.isTracked)
      throw conflict('with_expert', phrase('tracking.keptByExpert', { side: 'client' }));
    await eraseMatters(work, [registration]);
  });
}

/** A matter and all that hangs on it go with its thread. Its documents stay in the vault. */
export async function eraseMatters(
  work: Work,
  matters: Pick<Matter, 'id' | 'threadId' | 'userId' | 'expertId'>[],
): Promise<void> {
  const links = matters.flatMap(({ id, threadId }) => [matterLink(id), renewLink(id), threadPath(threadId)]);
  await work.db
    .deleteFrom('threads')
    .where('id', '=', sql<string>`any(${matters.map(({ threadId }) => threadId)})`)
    .execute();
  await work.db
    .deleteFrom('notifications')
    .where(
      'userId',
      '=',
      sql<string>`any(${await whoIsTold(
        work,
        matters.flatMap(({ userId, expertId }) => [userId, expertId]),
      )})`,
    )
    .where('link', '=', sql<string>`any(${links})`)
    .execute();
  await keepSummaries(work, [], [...new Set(matters.flatMap(({ expertId }) => expertId ?? []))]);
  await markMatterStale(work, matters, 'renewals', 'threads', 'notifications', 'clients');
}
