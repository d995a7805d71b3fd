import {
  addMilliseconds,
  daysBetween,
  formatDay,
  formatTime,
  MINUTE_MS,
  startOfDayInIndia,
} from '../india/dates';
import { say } from '../wording/phrase';
import type { Leave } from './availability-contract';
import { DAY_MINUTES, type Span } from './hours';

export const NOTICE_CHOICES = [
  { value: 0, label: 'None' },
  { value: 60, label: '1 hour' },
  { value: 4 * 60, label: '4 hours' },
  { value: DAY_MINUTES, label: '1 day' },
];

/** 0 is Sunday. */
export function weekdayName(weekday: number): string {
  return say('calendar.weekdays').split(',')[weekday] ?? '';
}

export function formatTimeOfDay(minutes: number): string {
  if (minutes === DAY_MINUTES) return 'Midnight';
  return formatTime(addMilliseconds(startOfDayInIndia('2000-01-01'), minutes * MINUTE_MS));
}

export function formatSpan({ from, to }: Span): string {
  return to - from === DAY_MINUTES ? 'All day' : `${formatTimeOfDay(from)} – ${formatTimeOfDay(to)}`;
}

export function describeLeave({ firstDay, lastDay }: Leave): { dates: string; length: string } {
  const last = formatDay(lastDay, 'ddd D MMM YYYY');
  return firstDay === lastDay
    ? { dates: last, length: '1 day' }
    : {
        dates: `${formatDay(firstDay, 'D MMM')} – ${formatDay(lastDay)}`,
        length: `${daysBetween(firstDay, lastDay) + 1} days`,
      };
}
