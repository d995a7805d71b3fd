import { warnOfThreats } from '@mohar/server/src/abroad/warn-of-threats';
import { unreadChase } from '@mohar/server/src/chat/chase-unread';
import { quoteChase } from '@mohar/server/src/docket/chase-quotes';
import { sendDeadlineReminders } from '@mohar/server/src/docket/send-reminders';
import { startLongClocks } from '@mohar/server/src/docket/start-long-clocks';
import { disclosureChase } from '@mohar/server/src/drafting/chase-disclosures';
import { orderReportJob } from '@mohar/server/src/name-check/order-reports';
import { chaseWaiting } from '@mohar/server/src/notifications/chase';
import { approvalChase } from '@mohar/server/src/paperwork/chase-approvals';
import type { Work } from '@mohar/server/src/platform/work';
import { sendDueReminders } from '@mohar/server/src/renewals/schedule-renewals';
import { requestChase } from '@mohar/server/src/requests/chase-requests';
import { sql } from 'kysely';
import { DEMO_NUMBER_PREFIX } from './logins';

const LEFT_UNREAD = 5;

/** Records the reminders that are due by now, and drops the mail, SMS and pushes that the past would send. */
export async function catchUpQuietly(work: Work): Promise<void> {
  const { db } = work;
  await startLongClocks(work);
  await warnOfThreats(work);
  await sendDeadlineReminders(work);
  await sendDueReminders(work);
  for (const chase of [requestChase, approvalChase, disclosureChase, quoteChase, unreadChase])
    await chaseWaiting(work, chase);

  const madeUp = db.selectFrom('users').select('id').where('phone', 'like', `${DEMO_NUMBER_PREFIX}%`);
  const notifications = db.updateTable('notifications').where('userId', 'in', madeUp);
  await notifications.set({ smsOwed: false }).where('smsOwed', '=', true).execute();
  await db
    .deleteFrom('deliveries')
    .using('notifications')
    .whereRef('id', '=', 'notificationId')
    .where('userId', 'in', madeUp)
    .execute();
  await notifications
    .set((row) => ({ readAt: row.ref('createdAt') }))
    .where('readAt', 'is', null)
    .where(
      sql<boolean>`id not in (
        select id from notifications as own where own.user_id = notifications.user_id
        order by created_at desc, position desc limit ${LEFT_UNREAD}
      )`,
    )
    .execute();

  // now() is the start of this transaction, so other jobs are left alone.
  const queued = sql`select id from graphile_worker.jobs where created_at = now()`;
  await sql`select from graphile_worker.complete_jobs(array(${queued} and task_identifier <> ${orderReportJob.name}))`.execute(
    db,
  );
  // Hundreds of name reports are left to make, and must not hold up a newcomer's first order.
  await sql`select from graphile_worker.reschedule_jobs(array(${queued}), priority => 10)`.execute(db);
}
