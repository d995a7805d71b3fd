import { isWait, nextReminderDay } from '@mohar/domain/docket/reminders';
import { explainDeadline, isPastHearing, type Reader } from '@mohar/domain/docket/wording';
import { type Day, dayInIndia, daysBetween } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { datedKey, type Need } from '@mohar/domain/notifications/needs';
import { lastMorning } from '@mohar/domain/notifications/reminder-days';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { type Notice, notifyAll } from '../notifications/notify';
import { inBatches, takeLock, type Work } from '../platform/work';
import { concernsFirm, type DeadlineRow } from './find-deadlines';

const OWNERS_PER_BATCH = 200;

type Owed = DeadlineRow & {
  matterTitle: string;
  userId: string;
  expertId: string | null;
  brandKey: string | null;
  concernsFirm: boolean;
};

function titleOf(deadline: Owed, today: Day): Phrase {
  const [matter, days] = [deadline.matterTitle, daysBetween(today, deadline.dueOn)];
  if (deadline.isOption) return phrase('abroad.option.reminder', { matter });
  if (isWait(deadline)) return phrase('reminders.deadline.waitOver', { matter });
  return days < 0
    ? phrase('reminders.deadline.missed', { matter, days: -days })
    : phrase('reminders.deadline.title', { matter, days });
}

function needOf(deadline: Owed, today: Day): Need {
  const { id, dueOn, title, matterTitle } = deadline;
  const need = { key: datedKey(id, dueOn), about: matterTitle };
  if (deadline.isOption) return { ...need, kind: 'option' };
  if (isWait(deadline)) return { ...need, kind: 'period_over' };
  return { ...need, kind: dueOn < today ? 'missed' : 'deadline', task: title, lastDay: dueOn };
}

function remindersOf(deadline: Owed, today: Day): Notice[] {
  const { id, matterId, dueOn, isMinor, userId, expertId } = deadline;
  // A choice that ran out while the server was down is not overdue.
  if (deadline.lapses && !isWait(deadline) && dueOn < today) return [];
  // The marks of a brand that were filed together share one option.
  const subject = (deadline.isOption && deadline.brandKey) || id;
  const remind = (reader: Reader, readerId: string): Notice => ({
    userId: readerId,
    topic: 'reminders',
    title: titleOf(deadline, today),
    body: explainDeadline(deadline, reader),
    link: matterLink(matterId),
    onceKey: `deadline:${reader === 'owner' ? subject : id}:${dueOn}:${today}`,
  });
  return [
    ...(isMinor || isPastHearing(deadline, today)
      ? []
      : [{ ...remind('owner', userId), needs: [needOf(deadline, today)] }]),
    // Experts have the daily digest in place of a mail.
    ...(expertId && deadline.concernsFirm ? [remind('expert', expertId)] : []),
  ];
}

/** After downtime each deadline gets one reminder, worded for today, however many were missed. */
export function sendDeadlineReminders(work: Work): Promise<void> {
  return inBatches(work, remindBatch);
}

async function remindBatch(work: Work): Promise<boolean> {
  const today = dayInIndia(work.now);
  // All of an owner's deadlines go in one transaction, so that one message covers them.
  await takeLock(work, 'deadline-reminders');
  const due = work.db.selectFrom('deadlines').where('remindOn', '<=', lastMorning(work.now));
  const owed = await due
    .innerJoin('matters', 'matters.id', 'deadlines.matterId')
    .selectAll('deadlines')
    .select([
      'matters.title as matterTitle',
      'userId',
      'expertId',
      'brandKey',
      concernsFirm.as('concernsFirm'),
    ])
    .$narrowType<Pick<DeadlineRow, 'rule'>>()
    .where('ownerId', 'in', due.select('ownerId').distinct().limit(OWNERS_PER_BATCH))
    .orderBy('dueOn')
    .forNoKeyUpdate('deadlines')
    .skipLocked()
    .execute();
  if (owed.length === 0) return false;
  await notifyAll(
    work,
    owed.flatMap((row) => remindersOf(row, today)),
  );
  const [ids, days] = [owed.map(({ id }) => id), owed.map((row) => nextReminderDay(row, today))];
  await sql`
    update deadlines set remind_on = coming.day
    from unnest(${ids}::uuid[], ${days}::date[]) as coming (id, day) where deadlines.id = coming.id`.execute(
    work.db,
  );
  return true;
}
