import type { Availability, availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { type Schedule, USUAL_SCHEDULE, WEEKDAYS } from '@mohar/domain/consultations/hours';
import { isWithinHours } from '@mohar/domain/consultations/slots';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { addDays, dayInIndia, startOfDayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { toJson } from '../platform/database';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { lockCalendars } from './calendars';
import { callOff } from './end-consultation';
import { lockCalls } from './find-consultations';

const MAX_LEAVES_AHEAD = 60;

export async function readAvailability({ db, now }: Work, expertId: string): Promise<Availability> {
  const own = await db
    .selectFrom('expertHours')
    .select(['hours', 'noticeMinutes'])
    .where('expertId', '=', expertId)
    .$castTo<Schedule>()
    .executeTakeFirst();
  const daysOff = await db
    .selectFrom('daysOff')
    .select(['id', 'firstDay', 'lastDay'])
    .where('expertId', '=', expertId)
    .where('lastDay', '>=', dayInIndia(now))
    .orderBy('firstDay')
    .execute();
  const booked = await db
    .selectFrom('consultations')
    .select('startsAt')
    .where((where) => where.and({ expertId, status: 'booked' }))
    .where('startsAt', '>', now)
    .execute();
  const schedule = own ?? USUAL_SCHEDULE;
  const outside = booked.filter(({ startsAt }) => !isWithinHours(schedule.hours, startsAt));
  return { ...schedule, isOwn: Boolean(own), daysOff, callsOutsideHours: outside.length };
}

function changeCalendar(
  work: Work,
  expertId: string,
  change: (work: Work) => Promise<unknown>,
): Promise<Availability> {
  return inTransaction(work, async (work) => {
    await lockCalendars(work);
    await change(work);
    await markStale(work, [expertId], 'availability');
    return readAvailability(work, expertId);
  });
}

/** Calls already booked stand. */
export function setHours(
  work: Work,
  expertId: string,
  { hours, weekdays, noticeMinutes }: Partial<Schedule> & { weekdays?: number[] },
): Promise<Availability> {
  return changeCalendar(work, expertId, async (work) => {
    const before = await readAvailability(work, expertId);
    const merged = WEEKDAYS.flatMap((day) =>
      (hours && (weekdays?.includes(day) ?? true) ? hours : before.hours).filter(
        ({ weekday }) => weekday === day,
      ),
    );
    const schedule = { hours: toJson(merged), noticeMinutes: noticeMinutes ?? before.noticeMinutes };
    await work.db
      .insertInto('expertHours')
      .values({ expertId, ...schedule })
      .onConflict((existing) => existing.column('expertId').doUpdateSet(schedule))
      .execute();
  });
}

export function addDaysOff(
  work: Work,
  expertId: string,
  leave: InputOf<typeof availabilityApi.addDaysOff>['body'],
): Promise<Availability> {
  const { firstDay } = leave;
  const lastDay = leave.lastDay ?? firstDay;
  return changeCalendar(work, expertId, async (work) => {
    const { daysOff } = await readAvailability(work, expertId);
    if (daysOff.length >= MAX_LEAVES_AHEAD) {
      throw conflict(
        'too_many_days_off',
        `You can plan at most ${MAX_LEAVES_AHEAD} breaks ahead. Remove one first.`,
      );
    }
    const calls = await lockCalls(work)
      .where((where) => where.and({ expertId, status: 'booked' }))
      .where('startsAt', '>=', startOfDayInIndia(firstDay))
      .where('startsAt', '<', startOfDayInIndia(addDays(lastDay, 1)))
      .execute();
    if (calls.length > 0 && !leave.cancelCalls) {
      throw conflict('calls_booked', phrase('calls.refused.bookedThen', { count: calls.length }));
    }
    for (const call of calls) await callOff(work, call, 'expert_cancelled');
    await work.db
      .insertInto('daysOff')
      .values({ expertId, firstDay, lastDay })
      .onConflict((existing) => existing.doNothing())
      .execute();
  });
}

export function removeDaysOff(work: Work, expertId: string, id: string): Promise<Availability> {
  return changeCalendar(work, expertId, ({ db }) =>
    db
      .deleteFrom('daysOff')
      .where((where) => where.and({ id, expertId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('time off')),
  );
}
