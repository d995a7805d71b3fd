import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { dayInIndia } from '@mohar/domain/india/dates';
import { lastMorning } from '@mohar/domain/notifications/reminder-days';
import { sql } from 'kysely';
import { notifyAll } from '../notifications/notify';
import { inBatches, type Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';
import { remindersOf } from './notices';

const BATCH = 500;

/** After downtime each deadline gets one reminder, worded for today, however many were missed. */
export function sendDeadlineReminders(work: Work): Promise<void> {
  return inBatches(work, remindBatch);
}

async function remindBatch(work: Work): Promise<boolean> {
  const today = dayInIndia(work.now);
  const owed = await work.db
    .selectFrom('deadlines')
    .innerJoin('matters', 'matters.id', 'deadlines.matterId')
    .selectAll('deadlines')
    .select(['matters.title as matterTitle', 'userId', 'expertId'])
    .$narrowType<Pick<DeadlineRow, 'rule'>>()
    .where('remindOn', '<=', lastMorning(work.now))
    .limit(BATCH)
    .forNoKeyUpdate('deadlines')
    .skipLocked()
    .execute();
  if (owed.length === 0) return false;
  await notifyAll(
    work,
    owed.flatMap((row) => remindersOf({ ...row, id: row.matterId, title: row.matterTitle }, row, today)),
  );
  const [ids, days] = [owed.map(({ id }) => id), owed.map((row) => nextReminderDay(row, today))];
  await sql`
    update deadlines set remind_on = coming.day
    from unnest(${ids}::uuid[], ${days}::date[]) as coming (id, day) where deadlines.id = coming.id`.execute(
    work.db,
  );
  return owed.length === BATCH;
}
