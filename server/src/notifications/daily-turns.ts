import { dayInIndia } from '@mohar/domain/india/dates';
import type { NeedKind } from '@mohar/domain/notifications/needs';
import { isDaytime } from '@mohar/domain/notifications/reminder-days';
import { type RawBuilder, sql } from 'kysely';
import type { MessageChannel } from '../platform/tables';
import type { Work } from '../platform/work';

/** A person's one message of the day, on one channel, for one kind of need. */
export interface Turn {
  userId: string;
  channel: MessageChannel;
  kind: NeedKind;
}

function isAnothers(now: Date, noticeId: string): RawBuilder<boolean> {
  return sql`(daily_turns.taken_on = ${dayInIndia(now)} and daily_turns.taken_by is distinct from ${noticeId})`;
}

export async function isTurnFree({ db, now }: Work, turn: Turn, noticeId: string): Promise<boolean> {
  const taken = db
    .selectFrom('dailyTurns')
    .select('kind')
    .where((where) => where.and(turn))
    .where(isAnothers(now, noticeId));
  return isDaytime(now) && !(await taken.executeTakeFirst());
}

/** False when another notice's job was quicker. A job keeps its turn through its retries. */
export async function takeTurn({ db, now }: Work, turn: Turn, noticeId: string): Promise<boolean> {
  const taken = { takenOn: dayInIndia(now), takenBy: noticeId };
  const rows = await db
    .insertInto('dailyTurns')
    .values({ ...turn, ...taken })
    .onConflict((earlier) =>
      earlier
        .columns(['userId', 'channel', 'kind'])
        .doUpdateSet(taken)
        .where(({ not }) => not(isAnothers(now, noticeId))),
    )
    .returning('kind')
    .execute();
  return rows.length > 0;
}

export async function endTurn({ db }: Work, turn: Turn): Promise<void> {
  await db
    .updateTable('dailyTurns')
    .set({ takenBy: null })
    .where((where) => where.and(turn))
    .execute();
}
