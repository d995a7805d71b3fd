import {
  addDays,
  addMilliseconds,
  type Day,
  dayInIndia,
  daysBetween,
  HOUR_MS,
  startOfDayInIndia,
} from '../india/dates';

const MORNING_HOUR = 8;
const NIGHT_HOUR = 21;
const FIRST_CHASE_DAYS = [1, 3];
const WEEK_DAYS = 7;

/** The latest day whose morning has come in India, so that nobody is woken at midnight. */
export function lastMorning(now: Date): Day {
  return dayInIndia(addMilliseconds(now, -MORNING_HOUR * HOUR_MS));
}

/** From 8 am to 9 pm in India. */
export function isDaytime(now: Date): boolean {
  return now < addMilliseconds(startOfDayInIndia(lastMorning(now)), NIGHT_HOUR * HOUR_MS);
}

/** `daysBefore` runs from the earliest reminder to the latest. A negative one falls after `lastDay`. */
export function reminderAfter(today: Day, lastDay: Day, daysBefore: readonly number[]): Day | null {
  return daysBefore.map((days) => addDays(lastDay, -days)).find((day) => day > today) ?? null;
}

/** What waits for someone is chased on days 1, 3 and 7, then weekly. */
export function chaseAfter(today: Day, askedOn: Day): Day {
  const waited = daysBetween(askedOn, today);
  const weekly = (Math.floor(waited / WEEK_DAYS) + 1) * WEEK_DAYS;
  return addDays(askedOn, FIRST_CHASE_DAYS.find((days) => days > waited) ?? weekly);
}

/** A reminder whose day has come stays owed until it is sent, whatever else changes. */
export function isOwed({ remindOn }: { remindOn: Day | null }, today: Day): boolean {
  return remindOn !== null && remindOn <= today;
}
