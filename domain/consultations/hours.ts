import type { InferType, NumberSchema } from 'yup';
import { day, listOf, optional, shape, wholeNumber } from '../contract/fields';
import { dayInIndia, daysBetween } from '../india/dates';
import { CALL_MINUTES } from './timing';

export const DAY_MINUTES = 24 * 60;
export const MAX_SPANS_A_DAY = 4;
const MAX_LEAVE_DAYS = 366;

/** Monday first. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export const WORKING_WEEK = WEEKDAYS.slice(0, 5);

/** Minutes after midnight in India. */
function timeOfDay(): NumberSchema<number> {
  const message = 'Choose a time on the hour or half hour';
  return wholeNumber(message, 0, DAY_MINUTES).test('half-hour', message, (time) => time % CALL_MINUTES === 0);
}

const spanFields = {
  from: timeOfDay(),
  to: timeOfDay().test('order', 'End after the start', (to, { parent }) => !(to <= parent.from)),
};

export const daySpans = listOf(shape(spanFields), MAX_SPANS_A_DAY);
export type Span = InferType<typeof daySpans>[number];

export const weekdayField = wholeNumber('Give a weekday from 0 (Sunday) to 6', 0, 6);

export const scheduleFields = {
  hours: listOf(shape({ weekday: weekdayField, ...spanFields }), WEEKDAYS.length * MAX_SPANS_A_DAY),
  /** How long before a call it must be booked. */
  noticeMinutes: wholeNumber('Give a notice of up to 7 days, in minutes', 0, 7 * DAY_MINUTES),
};

export type WeeklyHours = InferType<typeof scheduleFields.hours>;

export interface Schedule {
  hours: WeeklyHours;
  noticeMinutes: number;
}

export const USUAL_SCHEDULE: Schedule = {
  hours: WORKING_WEEK.flatMap((weekday) => [
    { weekday, from: 10 * 60, to: 13 * 60 },
    { weekday, from: 14 * 60, to: 18 * 60 },
  ]),
  noticeMinutes: 60,
};

export const leaveFields = {
  firstDay: day('Enter the first day off').test(
    'ahead',
    'Choose today or a later day',
    (first, { options }) => !first || first >= dayInIndia(options.context?.now),
  ),
  lastDay: optional(day()).test('length', (last, { parent, createError }) => {
    if (!last || ![parent.firstDay, last].every((typed) => day().isValidSync(typed))) return true;
    const length = daysBetween(parent.firstDay, last);
    if (length < 0) return createError({ message: 'The last day cannot be before the first' });
    return length < MAX_LEAVE_DAYS || createError({ message: 'Take at most a year at a time' });
  }),
};

/** One weekday's hours in order, with those that touch or overlap joined. */
export function spansOn(hours: WeeklyHours, weekday: number): Span[] {
  const joined: Span[] = [];
  const spans = hours.filter((span) => span.weekday === weekday).sort((one, other) => one.from - other.from);
  for (const { from, to } of spans) {
    const last = joined.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

export function withSpans(hours: WeeklyHours, weekdays: readonly number[], spans: Span[]): WeeklyHours {
  return WEEKDAYS.flatMap((weekday) =>
    (weekdays.includes(weekday) ? spans : spansOn(hours, weekday)).map((span) => ({ weekday, ...span })),
  );
}

/** Hours to start from when adding some: a working day, or else two hours after a break. */
export function spanAfter(spans: Span[]): Span {
  const last = spans.at(-1);
  if (!last) return { from: 10 * 60, to: 18 * 60 };
  const to = Math.min(last.to + 3 * 60, DAY_MINUTES);
  return { from: to - 2 * 60, to };
}
