import { addMilliseconds, DAY_MS, HOUR_MS } from '@mohar/domain/india/dates';
import { type Expression, sql } from 'kysely';
import { inTransaction, type Work } from '../platform/work';
import { queueDeliveries } from './deliveries';
import type { Outgoing } from './outgoing';

/** Those that match `settled` are no longer owed, and go by SMS if they match `goes` too. */
function settleOwedSms(work: Work, settled: Expression<boolean>, goes: Expression<boolean>): Promise<void> {
  return inTransaction(work, async (work) => {
    const notices = await work.db
      .updateTable('notifications')
      .set({ smsOwed: false })
      .where('smsOwed', '=', sql.lit(true))
      .where(settled)
      .returning(['id', sql<boolean>`${goes}`.as('goes')])
      .execute();
    await queueDeliveries(
      work,
      'sms',
      notices.filter((notice) => notice.goes),
    );
  });
}

/** Takes along the notices that were recorded with it for the same need, so that one SMS covers them all. */
export function queueOwedSms(work: Work, { id, userId, createdAt, needs }: Outgoing): Promise<void> {
  const together = sql<boolean>`user_id = ${userId}
    and (id = ${id} or created_at = ${createdAt} and needs -> 0 ->> 'kind' = ${needs?.[0]?.kind ?? null})`;
  return settleOwedSms(work, together, sql`true`);
}

/** For a notice whose mail has failed for an hour, and a reminder that is unopened a day after its push. */
export async function fallBackToSms(work: Work): Promise<void> {
  const unmailed = work.db
    .selectFrom('deliveries')
    .select('notificationId')
    .where('channel', '=', 'mail')
    .where('failingSince', '<=', addMilliseconds(work.now, -HOUR_MS));
  await settleOwedSms(work, sql`id in ${unmailed}`, sql`read_at is null`);
  await settleOwedSms(
    work,
    sql`created_at <= ${addMilliseconds(work.now, -DAY_MS)}`,
    sql`read_at is null and topic = 'reminders'`,
  );
}
