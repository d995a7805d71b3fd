import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { isOwed, reminderAfter } from '@mohar/domain/notifications/reminder-days';
import { watchLink } from '@mohar/domain/watch/contract';
import { lastDayToOppose, OPPOSITION_REMINDER_DAYS } from '@mohar/domain/watch/opposition';
import { TERM_REMINDER_DAYS } from '@mohar/domain/watch/term';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { type NotNull, sql } from 'kysely';
import { announceMovedDates } from '../notifications/moved-dates';
import { toJson } from '../platform/database';
import type { Derivation } from '../platform/derivations';
import { readPage } from '../platform/paging';
import type { Work } from '../platform/work';
import { joinAlertsToJournal } from './correct-alert';
import { markWatchStale, type WatchRow } from './find-watches';

const WATCHES_PER_BATCH = 20;

/** An opposition's particulars repeat its alert's last day. */
async function moveOppositions({ db }: Work, userId: string, alertId: string, opposeBy: Day): Promise<void> {
  await db
    .updateTable('matters')
    .set({ intake: sql`intake || ${toJson({ opposeBy })}` })
    .where('userId', '=', userId)
    .where(sql`intake ->> 'alertId'`, '=', alertId)
    .execute();
}

/** Returns the moves that the owner could still act on. */
async function deriveAlerts(
  work: Work,
  watch: Pick<WatchRow, 'id' | 'userId'>,
  today: Day,
): Promise<Phrase[]> {
  const alerts = await work.db
    .selectFrom('alerts')
    .select(['id', 'conflictingName', 'status', 'advertisedOn', 'opposeBy', 'remindOn'])
    .where('watchId', '=', watch.id)
    .where('advertisedOn', 'is not', null)
    .orderBy('opposeBy')
    .forNoKeyUpdate()
    .$narrowType<{ advertisedOn: NotNull; opposeBy: NotNull }>()
    .execute();
  const moves: Phrase[] = [];
  for (const { id, conflictingName: name, opposeBy: before, ...alert } of alerts) {
    const after = lastDayToOppose(alert.advertisedOn);
    const remindOn = isOwed(alert, today)
      ? alert.remindOn
      : reminderAfter(today, after, OPPOSITION_REMINDER_DAYS);
    if (after !== before || remindOn !== alert.remindOn)
      await work.db.updateTable('alerts').set({ opposeBy: after, remindOn }).where('id', '=', id).execute();
    if (after === before) continue;
    await moveOppositions(work, watch.userId, id, after);
    if (alert.status !== 'dismissed' && (before >= today || after >= today))
      moves.push(phrase('upgrade.oppositionMoved', { name, before, after }));
  }
  return moves;
}

/** Last days to oppose, and the days of reminders. A watch's own end is what was bought, and stays. */
export const deriveWatchDays: Derivation = async (work, cursor) => {
  const today = dayInIndia(work.now);
  const { items, next } = await readPage(
    work.db
      .selectFrom('watches')
      .innerJoin('threads', 'threads.id', 'threadId')
      .select(['watches.id', 'userId', 'expertId', 'subject', 'endsOn', 'remindOn'])
      .forNoKeyUpdate('watches'),
    { cursor, limit: WATCHES_PER_BATCH },
    { by: ['watches.id'], direction: 'asc' },
  );
  for (const watch of items) {
    const remindOn = reminderAfter(today, watch.endsOn, TERM_REMINDER_DAYS);
    if (remindOn !== watch.remindOn && !isOwed(watch, today))
      await work.db.updateTable('watches').set({ remindOn }).where('id', '=', watch.id).execute();

    await joinAlertsToJournal(work, watch.id);
    const moves = await deriveAlerts(work, watch, today);
    if (moves.length === 0) continue;
    await announceMovedDates(work, { ...watch, about: watch.subject, link: watchLink(watch.id) }, moves);
    await markWatchStale(work, watch);
  }
  return next;
};
