import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { sendDeadlineReminders } from '@mohar/server/src/docket/send-reminders';
import { orderReportJob } from '@mohar/server/src/name-check/order-reports';
import type { Work } from '@mohar/server/src/platform/work';
import { sendDueReminders } from '@mohar/server/src/renewals/schedule-renewals';
import { sql } from 'kysely';
import { DEMO_NUMBER_PREFIX } from './logins';

const UNREAD_FOR_MS = 3 * DAY_MS;

/** Records the reminders that are due by now, and drops the mail, SMS and pushes that the past would send. */
export async function catchUpQuietly(work: Work): Promise<void> {
  const { db, now } = work;
  await sendDeadlineReminders(work);
  await sendDueReminders(work);

  const madeUp = db.selectFrom('users').select('id').where('phone', 'like', `${DEMO_NUMBER_PREFIX}%`);
  const notifications = db.updateTable('notifications').where('userId', 'in', madeUp);
  await notifications.set({ smsOwed: false }).where('smsOwed', '=', true).execute();
  await notifications
    .set((row) => ({ readAt: row.ref('createdAt') }))
    .where('readAt', 'is', null)
    .where('createdAt', '<', addMilliseconds(now, -UNREAD_FOR_MS))
    .execute();

  // now() is the start of this transaction, so other jobs are left alone.
  const queued = sql`select id from graphile_worker.jobs where created_at = now()`;
  await sql`select from graphile_worker.complete_jobs(array(${queued} and task_identifier <> ${orderReportJob.name}))`.execute(
    db,
  );
  // Hundreds of name reports are left to make, and must not hold up a newcomer's first order.
  await sql`select from graphile_worker.reschedule_jobs(array(${queued}), priority => 10)`.execute(db);
}
