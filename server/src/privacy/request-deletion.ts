import type { User } from '@mohar/domain/accounts/fields';
import { DEFAULT_PAGE_SIZE } from '@mohar/domain/contract/paging';
import { conflict } from '@mohar/domain/contract/refusal';
import { formatInstant } from '@mohar/domain/india/dates';
import { purgeTimeOf, withdrawFirst } from '@mohar/domain/privacy/deletion';
import { endSessions } from '../accounts/sessions';
import { changeUser } from '../accounts/users';
import { lockCalendars } from '../consultations/calendars';
import { callOff } from '../consultations/end-consultation';
import { lockCalls } from '../consultations/find-consultations';
import { matterIsActive } from '../matters/find-matter';
import { closeOrders } from '../orders/close-orders';
import { lockOrdersOf } from '../orders/find-orders';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { mailAccountNotice } from '../profile/account-notices';
import { lockUser, updateProfile } from '../profile/update-profile';
import { countHoldings } from './count-holdings';

async function requireNoActiveMatter(work: Work, userId: string): Promise<void> {
  const { activeMatters } = await countHoldings(work, userId);
  if (activeMatters === 0) return;
  const matters = await work.db
    .selectFrom('matters')
    .select(['id', 'title', 'status'])
    .where('userId', '=', userId)
    .where(matterIsActive)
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
  for (const draft of drafts) await closeOrders(work, draft);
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
    await endSessions(work, userId);
    await mailAccountNotice(
      work,
      user,
      'Your Mohar account will be deleted',
      `As you asked, we will erase your account and everything in it on ${formatInstant(purgeAt)}, Indian time. Only invoices and credit notes are kept.\n\nTo keep your account, sign in before then and choose “Keep my account”.`,
    );
    return { purgeAt };
  });
}

export function cancelDeletion(work: Work, userId: string): Promise<Sendable<User>> {
  return inTransaction(work, async (work) => {
    const user = await lockUser(work, userId);
    if (user.deletionRequestedAt)
      await mailAccountNotice(
        work,
        user,
        'Your Mohar account will be kept',
        'You cancelled the deletion. Your matters and documents are as you left them, and reminders will reach you again. Any call that was cancelled needs booking again.',
      );
    return updateProfile(work, userId, { deletionRequestedAt: null });
  });
}
