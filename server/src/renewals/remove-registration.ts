import { threadPath } from '@mohar/domain/chat/conversation';
import { conflict } from '@mohar/domain/contract/refusal';
import { matterLink } from '@mohar/domain/matters/status';
import { renewLink } from '@mohar/domain/renewals/contract';
import { markMatterStale } from '../matters/change-matter';
import { inTransaction, type Work } from '../platform/work';
import { lockRegistrationFor } from './find-registrations';

export function removeRegistration(work: Work, userId: string, matterId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const { db } = work;
    const registration = await lockRegistrationFor(work, userId, matterId);
    const paidWork = await db
      .selectFrom('matters')
      .select('id')
      .where('parentId', '=', matterId)
      .unionAll(db.selectFrom('orders').select('id').where('matterId', '=', matterId))
      .unionAll(db.selectFrom('consultations').select('id').where('matterId', '=', matterId))
      .executeTakeFirst();
    if (paidWork) {
      throw conflict(
        'has_paid_work',
        'This holds the record of work that you paid for, so it stays. You can switch off its reminders instead.',
      );
    }
    // The matter and all that hangs on it go with its thread. Its documents stay in the vault.
    await db.deleteFrom('threads').where('id', '=', registration.threadId).execute();
    await db
      .deleteFrom('notifications')
      .where('userId', 'in', [userId, registration.expertId ?? userId])
      .where('link', 'in', [matterLink(matterId), renewLink(matterId), threadPath(registration.threadId)])
      .execute();
    await markMatterStale(work, registration, 'renewals', 'deadlines', 'threads', 'notifications');
  });
}
