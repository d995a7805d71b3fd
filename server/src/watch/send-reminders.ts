import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { lastMorning, reminderAfter } from '@mohar/domain/notifications/reminder-days';
import { isOpenToOpposition, OPPOSITION_REMINDER_DAYS } from '@mohar/domain/watch/opposition';
import { TERM_REMINDER_DAYS } from '@mohar/domain/watch/term';
import { type NotNull, sql } from 'kysely';
import { notifyAll } from '../notifications/notify';
import { toJson } from '../platform/database';
import { inBatches, takeLock, type Work } from '../platform/work';
import { alertColumns } from './alert-columns';
import { selectAlerts } from './find-alerts';
import { oppositionReminders, termReminders } from './notices';

const OWNERS_PER_BATCH = 200;

async function reschedule(
  { db }: Work,
  table: 'alerts' | 'watches',
  rows: { id: string; day: Day | null }[],
): Promise<void> {
  await sql`
    update ${sql.table(table)} as reminded set remind_on = next.day
    from jsonb_to_recordset(${toJson(rows)}) as next (id uuid, day date) where next.id = reminded.id`.execute(
    db,
  );
}

async function remindToOppose(work: Work, userIds: string[], today: Day): Promise<void> {
  const due = await selectAlerts(work)
    .select([...alertColumns(work), 'userId', 'subject'])
    .where('alerts.remindOn', '<=', lastMorning(work.now))
    .where('userId', 'in', userIds)
    .orderBy('opposeBy')
    .orderBy('similarity', 'desc')
    .$narrowType<{ opposeBy: NotNull }>()
    .execute();
  const undecided = due.filter(
    (alert) => alert.status !== 'dismissed' && !alert.isOpposed && isOpenToOpposition(alert, today),
  );
  await notifyAll(work, oppositionReminders(undecided, today));
  await reschedule(
    work,
    'alerts',
    due.map(({ id, opposeBy }) => ({ id, day: reminderAfter(today, opposeBy, OPPOSITION_REMINDER_DAYS) })),
  );
}

async function remindToRenew(work: Work, userIds: string[], today: Day): Promise<void> {
  const due = await work.db
    .selectFrom('watches')
    .select(['id', 'userId', 'subject', 'endsOn'])
    .where('remindOn', '<=', lastMorning(work.now))
    .where('userId', 'in', userIds)
    .orderBy('endsOn')
    .forNoKeyUpdate()
    .execute();
  await notifyAll(work, termReminders(due, today));
  await reschedule(
    work,
    'watches',
    due.map(({ id, endsOn }) => ({ id, day: reminderAfter(today, endsOn, TERM_REMINDER_DAYS) })),
  );
}

async function remindSomeOwners(work: Work): Promise<boolean> {
  await takeLock(work, 'watch.remind');
  const today = dayInIndia(work.now);
  const owners = await selectAlerts(work)
    .select('userId')
    .where('alerts.remindOn', '<=', lastMorning(work.now))
    .union(work.db.selectFrom('watches').select('userId').where('remindOn', '<=', lastMorning(work.now)))
    .limit(OWNERS_PER_BATCH)
    .execute();
  if (owners.length === 0) return false;
  const userIds = owners.map(({ userId }) => userId);
  await remindToRenew(work, userIds, today);
  await remindToOppose(work, userIds, today);
  return true;
}

/** Reminders that were missed while the server was down go out as one. */
export function sendWatchReminders(work: Work): Promise<void> {
  return inBatches(work, remindSomeOwners);
}
