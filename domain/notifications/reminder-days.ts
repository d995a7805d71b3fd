import { addDays, addMilliseconds, type Day, dayInIndia, HOUR_MS } from '../india/dates';

const MORNING_HOUR = 8;

/** The latest day whose morning has come in India, so that nobody is woken at midnight. */
export function lastMorning(now: Date): Day {
  return dayInIndia(addMilliseconds(now, -MORNING_HOUR * HOUR_MS));
}

/** `daysBefore` runs from the earliest reminder to the latest. A negative one falls after `lastDay`. */
export function reminderAfter(today: Day, lastDay: Day, daysBefore: readonly number[]): Day | null {
  return daysBefore.map((days) => addDays(lastDay, -days)).find((day) => day > today) ?? null;
}
