import { addDays, type Day, daysBetween } from '../india/dates';
import type { Term } from './standing';

export interface Reminder {
  sendOn: Day;
  /** The last day of the period that it warns of. */
  dueOn: Day;
  offsetDays: number;
}

export const DAYS_BEFORE_EXPIRY = [180, 90, 30, 7];
const DAYS_BEFORE_GRACE_ENDS = [90, 30, 7];

function remindersBefore(dueOn: Day, offsets: number[]): Reminder[] {
  return offsets.map((offsetDays) => ({ sendOn: addDays(dueOn, -offsetDays), dueOn, offsetDays }));
}

function graceReminders(missedOn: Day, lastDay: Day): Reminder[] {
  if (lastDay === missedOn) return [];
  const onFirstDay = daysBetween(missedOn, lastDay) - 1;
  return remindersBefore(lastDay, [onFirstDay, ...DAYS_BEFORE_GRACE_ENDS]);
}

/** The latest reminder whose day has come, and the day of the one after it. Earlier ones are never sent. */
export function remindersAround(term: Term | null, today: Day): { current?: Reminder; nextOn?: Day } {
  if (!term || today > term.restorableUntil) return {};
  const reminders = [
    ...remindersBefore(term.dueOn, DAYS_BEFORE_EXPIRY),
    ...graceReminders(term.dueOn, term.lateUntil),
    ...graceReminders(term.lateUntil, term.restorableUntil),
  ];
  const passed = reminders.filter(({ sendOn }) => sendOn <= today).length;
  return { current: reminders[passed - 1], nextOn: reminders[passed]?.sendOn };
}
