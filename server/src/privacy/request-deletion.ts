import type { User } from '@mohar/domain/accounts/fields';
import { DEFAULT_PAGE_SIZE } from '@mohar/domain/contract/paging';
import { conflict } from '@mohar/domain/contract/refusal';
import { purgeTimeOf, withdrawFirst } from '@mohar/domain/privacy/deletion';
import { phrase } from '@mohar/domain/wording/phrase';
import { mailAccountNotice } from '../accounts/account-notices';
import { endMembershipsAround } from '../accounts/memberships';
import { endSessions } from '../accounts/sessions';
import { changeProfile, changeUser, lockUser } from '../accounts/users';
import { lockCalendars } from '../consultations/calendars';
import { callOff } from '../consultations/end-consultation';
import { lockCalls } from '../consultations/find-consultations';
import { matterIsUnderWay } from '../matters/find-matter';
import { closeOrders } from '../orders/close-orders';
import { lockOrdersOf } from '../orders/find-orders';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { countHoldings } from './count-holdings';

async function requireNoActiveMatter(work: Work, userId: string): Promise<void> {
  const { activeMatters } = await countHoldings(work, userId);
  if (activeMatters === 0) return;
  const matters = await work.db
    .selectFrom('matters')
    .select(['id', 'title', 'status'])
    .where('userId', '=', userId)
    .where(matterIsUnderWay)
    .where('isTracked', '=', false)
    .orderBy('createdAt')
    .limit(DEFAULT_PAGE_SIZE)
    .execute();
  throw conflict('active_matters', withdrawFirst(activeMatters), { matters });
}

async function closeUnpaidOrders(work: Work, userId: string): Promise<void> {
  const drafts = await work.db
    .selectFrom('orders')
    .select(['userId', 'draftId'])
    .distinct()
    .where('userId', '=', userId)
    .where((where) => where.or({ status: 'pending', setback: 'timed_out' }))
    .execute();
  await closeOrders(work, drafts);
}

async function freeCalls(work: Work, userId: string): Promise<void> {
  await lockCalendars(work);
  const calls = await lockCalls(work)
    .where('userId', '=', userId)
    .where('status', 'in', ['booked', 'live'])
    .execute();
  for (const call of calls) await callOff(work, call, 'client_cancelled');
}

export function requestDeletion(work: Work, userId: string): Promise<{ purgeAt: Date }> {
  return inTransaction(work, async (work) => {
    // A payment takes this lock too, so it either opens its matter before the check or is refunded after it.
    await lockOrdersOf(work, userId);
    const user = await lockUser(work, userId);
    await requireNoActiveMatter(work, userId);

    const deletionRequestedAt = user.deletionRequestedAt ?? work.now;
    const purgeAt = purgeTimeOf(deletionRequestedAt);
    await changeUser(work, userId, { deletionRequestedAt });
    await closeUnpaidOrders(work, userId);
    await freeCalls(work, userId);
    await endMembershipsAround(work, userId);
    await endSessions(work, userId);
    await mailAccountNotice(
      work,
      user,
      phrase('mails.deletion.subject'),
      phrase('mails.deletion.text', { at: purgeAt.toISOString() }),
    );
    return { purgeAt };
  });
}

export function cancelDeletion(work: Work, userId: string): Promise<Sendable<User>> {
  return inTransaction(work, async (work) => {
    const user = await lockUser(work, userId);
    if (user.deletionRequestedAt)
      await mailAccountNotice(work, user, phrase('mails.kept.subject'), phrase('mails.kept.text'));
    return changeProfile(work, userId, { deletionRequestedAt: null });
  });
}
