import { REMINDER_LEAD_MS } from '@mohar/domain/consultations/timing';
import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { inBatches, inTransaction, type Work } from '../platform/work';
import { conclude } from './end-consultation';
import { callIsUpcoming, lockCalls } from './find-consultations';
import { remindOfCalls } from './notices';

export function sendCallReminders(work: Work): Promise<void> {
  return inTransaction(work, async (work) => {
    const due = await work.db
      .updateTable('consultations')
      .set({ remindedAt: work.now })
      .where('status', '=', 'booked')
      .where('remindedAt', 'is', null)
      .where('startsAt', '<=', addMilliseconds(work.now, REMINDER_LEAD_MS))
      // With no lower end, PostgreSQL expects years of calls here and reads every coming one instead.
      .where('startsAt', '>', addMilliseconds(work.now, -DAY_MS))
      .where('roomClosesAt', '>', work.now)
      .returningAll()
      .execute();
    await remindOfCalls(work, due);
  });
}

/** Makes every call whose room has closed done or missed, each in a transaction of its own. */
export function concludeClosedCalls(work: Work): Promise<void> {
  return inBatches(work, async (work) => {
    const call = await lockCalls(work)
      .skipLocked()
      .where(callIsUpcoming)
      .where('roomClosesAt', '<=', work.now)
      .clearOrderBy()
      .orderBy('roomClosesAt')
      .limit(1)
      .executeTakeFirst();
    if (call) await conclude(work, call);
    return call !== undefined;
  });
}
