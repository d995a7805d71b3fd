import dayjs, { type Dayjs } from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import { toLatinDigits } from './digits';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

/** A calendar date in India as `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;
/** A moment, as a Date or in ISO 8601. */
export type Instant = Date | string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has one zone and no daylight saving, so a fixed offset is exact.
const INDIA_OFFSET_MS = 330 * MINUTE_MS;
const DAY_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'h:mm a';

type CalendarWords = 'months' | 'monthsShort' | 'weekdays' | 'weekdaysShort' | 'dayParts' | 'time';

let locale = 'en';

/** Sets the language of every date that is written from here on. */
export function writeDatesIn(language: string): void {
  locale = language;
}

export function learnCalendarWords(language: string, wordsFor: (name: CalendarWords) => string): void {
  const listOf = (name: CalendarWords): string[] => wordsFor(name).split(',');
  const dayParts = listOf('dayParts');
  const names = {
    months: listOf('months'),
    monthsShort: listOf('monthsShort'),
    weekdays: listOf('weekdays'),
    weekdaysShort: listOf('weekdaysShort'),
    meridiem: (hour: number) => dayParts[Math.floor(hour / 4)],
    formats: { LT: wordsFor('time') },
  };
  dayjs.locale(language, names, true);
}

function write(date: Dayjs, format: string): string {
  return date
    .locale(locale)
    .format(format.replace(TIME_FORMAT, dayjs.Ls[locale]?.formats?.LT ?? TIME_FORMAT));
}

/** A month named in another script, as its number. */
function numberMonth(name: string): string {
  const withoutNukta = (text: string): string => text.normalize('NFD').replace(/\u093c/g, '');
  const index = Object.values(dayjs.Ls)
    .flatMap(({ months = [] }) => months.map(withoutNukta))
    .indexOf(withoutNukta(name));
  return index < 0 ? name : String((index % 12) + 1);
}

function indianWallClock(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(INDIA_OFFSET_MS, 'millisecond');
}

// An import counts hundreds of thousands of days, for which dayjs is several times slower than Date.
function dayAt(utcMs: number): Day {
  return String(new Date(utcMs).toJSON()).slice(0, 10);
}

export function dayInIndia(instant: Instant): Day {
  return dayAt(new Date(instant).getTime() + INDIA_OFFSET_MS);
}

export function startOfDayInIndia(day: Day): Date {
  return dayjs.utc(day).subtract(INDIA_OFFSET_MS, 'millisecond').toDate();
}

export function addMilliseconds(instant: Instant, milliseconds: number): Date {
  return new Date(new Date(instant).getTime() + milliseconds);
}

export function addDays(day: Day, days: number): Day {
  return dayAt(Date.parse(day) + days * DAY_MS);
}

/** Calendar months: the same day number, or the month's last day when it has none. */
export function addMonths(day: Day, months: number): Day {
  const start = new Date(day);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + months];
  return dayAt(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export function addYears(day: Day, years: number): Day {
  return addMonths(day, years * 12);
}

/** Negative when `to` is earlier. */
export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return dayjs.utc(day).day();
}

/** The calendar year in which the day's April-to-March financial year starts. */
export function financialYearOf(day: Day): number {
  return dayjs.utc(day).subtract(3, 'month').year();
}

/** Reads `05/03/2021`, `5-Mar-2021`, `5th March 2021` or `2021-03-05`. Days come before months. */
export function parseDay(typed: string): Day | null {
  const words = toLatinDigits(typed)
    .toLowerCase()
    .replace(/[^\s -~]+/, numberMonth)
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./-]+/g, ' ')
    .replace(/[a-z]/, (initial) => initial.toUpperCase())
    .replace(/\b\d\b/g, '0$&')
    .trim();
  // The words' lengths name the format. Trying each format in turn is too slow for a file of thousands.
  const [first = '', month = ''] = words.split(' ');
  const monthFormat = 'M'.repeat(Math.min(month.length, 4));
  const parsed = dayjs.utc(
    words,
    first.length === 4 ? `YYYY ${monthFormat} DD` : `DD ${monthFormat} YYYY`,
    true,
  );
  return parsed.isValid() ? parsed.format(DAY_FORMAT) : null;
}

export function formatDay(day: Day, format: string = 'D MMM YYYY'): string {
  return write(dayjs.utc(day), format);
}

/** Always in Indian time, whatever the device's zone. */
export function formatInstant(instant: Instant, format: string = 'D MMM YYYY, h:mm a'): string {
  return write(indianWallClock(instant), format);
}

export function formatTime(instant: Instant): string {
  return formatInstant(instant, TIME_FORMAT);
}
