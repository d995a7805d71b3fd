import {
  addDays,
  type Day,
  dayInIndia,
  type Instant,
  MINUTE_MS,
  startOfDayInIndia,
  weekdayOf,
} from '../india/dates';
import { type Schedule, spansOn, type WeeklyHours } from './hours';
import { CALL_MINUTES, CALL_MS } from './timing';

export const BOOKING_DAYS = 14;

export interface Calendar extends Schedule {
  daysOff: { firstDay: Day; lastDay: Day }[];
  /** When the calls that are in the way start, in milliseconds. */
  taken: number[];
}

function bookableDays(now: Date): Day[] {
  const today = dayInIndia(now);
  return Array.from({ length: BOOKING_DAYS }, (_, ahead) => addDays(today, ahead));
}

/** Worked out once for all the calendars, because date arithmetic costs more than the rest. */
interface DayFacts {
  day: Day;
  midnight: number;
  weekday: ReturnType<typeof weekdayOf>;
}

function factsOf(day: Day): DayFacts {
  return { day, midnight: startOfDayInIndia(day).getTime(), weekday: weekdayOf(day) };
}

function slotsOn(hours: WeeklyHours, { midnight, weekday }: DayFacts): number[] {
  const slots = [];
  for (const { from, to } of spansOn(hours, weekday))
    for (let minute = from; minute + CALL_MINUTES <= to; minute += CALL_MINUTES)
      slots.push(midnight + minute * MINUTE_MS);
  return slots;
}

export function isWithinHours(hours: WeeklyHours, startsAt: Instant): boolean {
  return slotsOn(hours, factsOf(dayInIndia(startsAt))).includes(new Date(startsAt).getTime());
}

function freeSlotsOn({ hours, noticeMinutes, daysOff, taken }: Calendar, on: DayFacts, now: Date): number[] {
  if (daysOff.some(({ firstDay, lastDay }) => firstDay <= on.day && on.day <= lastDay)) return [];
  const earliest = now.getTime() + noticeMinutes * MINUTE_MS;
  return slotsOn(hours, on).filter(
    (slot) => slot > earliest && taken.every((other) => Math.abs(other - slot) >= CALL_MS),
  );
}

export function calendarsFreeAt<Known extends Calendar>(
  calendars: Known[],
  startsAt: Date,
  now: Date,
): Known[] {
  const on = factsOf(dayInIndia(startsAt));
  if (!bookableDays(now).includes(on.day)) return [];
  return calendars.filter((calendar) => freeSlotsOn(calendar, on, now).includes(startsAt.getTime()));
}

/** Each bookable day, with the times at which any of these calendars is free. */
export function freeSlots(calendars: Calendar[], now: Date): { day: Day; slots: Date[] }[] {
  return bookableDays(now).map((day) => {
    const on = factsOf(day);
    const free = new Set<number>();
    for (const calendar of calendars) for (const slot of freeSlotsOn(calendar, on, now)) free.add(slot);
    return { day, slots: [...free].sort((one, other) => one - other).map((slot) => new Date(slot)) };
  });
}
