import { invalidFields } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia, parseDay } from '@mohar/domain/india/dates';
import { toLatinDigits } from '@mohar/domain/india/digits';
import type { DateField } from '@mohar/domain/renewals/registration';
import { phrase } from '@mohar/domain/wording/phrase';
import { monthFirstDates } from '../tables/table-refusals';

// The e-register writes "Certificate No. 123456 Dated : 05/03/2021", at times with more after it.
const IN_CERTIFICATE_DETAIL = /dated\W*(\d+\W\w+\W\d+)/i;
const TIME_OF_DAY = /[T ]\s*\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?$/i;
const ZONED_TIME = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:\d\d)$/;
const LONGEST_DATE_CELL = 200;
const MONTH_NAME_FIRST = /^([a-z]{3,9}) (\d{1,2}) (\d\d|\d{4})$/i;
const SHORT_YEAR = /^(\d{1,2} \w+ )(\d\d)$/;
const ALL_FIGURES = /^(\d{1,2})\W+(\d{1,2})\W+\d{2,4}\b/;
const DAY_SERIAL = /^\d{5}(\.\d+)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const ORDINAL = /(?<=\d)(st|nd|rd|th)\b/i;
const BETWEEN_PARTS = /[\s,./'’–-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/gi;
// How far ahead a date can lie. It settles the century of a two-digit year.
const YEARS_AHEAD = {
  ...({ filedOn: 1, registeredOn: 1, expiresOn: 61, paidUntil: 20 } satisfies Record<DateField, number>),
  ...{
    noticeOn: 1,
    examinedOn: 1,
    repliedOn: 1,
    advertisedOn: 1,
    opposedOn: 1,
    counteredOn: 1,
    orderedOn: 1,
  },
  ...{ hearingOn: 5, dueOn: 20 },
};
export type DateColumn = keyof typeof YEARS_AHEAD;
const DATE_COLUMNS = Object.keys(YEARS_AHEAD) as DateColumn[];

function dateIn(cell: string): string {
  const text = toLatinDigits(cell.slice(0, LONGEST_DATE_CELL));
  if (ZONED_TIME.test(text) && parseDay(text.slice(0, 10))) return dayInIndia(text);
  return (
    IN_CERTIFICATE_DETAIL.exec(text)?.[1] ??
    text.replace(TIME_OF_DAY, '').replace(WEEKDAY, '').replace(/^\W+/, '')
  );
}

/** The day in a cell, or the cell itself when it holds none. */
export function readDate(cell: string, field: DateColumn, today: Day): string {
  if (!cell) return cell;
  if (DAY_SERIAL.test(cell)) throw invalidFields({ [field]: phrase('tables.cell.daySerial') });
  const latestYear = parseInt(today, 10) + YEARS_AHEAD[field];
  const dayFirst = dateIn(cell)
    .replace(ORDINAL, '')
    .replace(BETWEEN_PARTS, ' ')
    .trim()
    .replace(MONTH_NAME_FIRST, '$2 $1 $3')
    .replace(
      SHORT_YEAR,
      (_date, start: string, year: string) => start + (latestYear - ((latestYear - Number(year)) % 100)),
    );
  return (dayFirst && parseDay(dayFirst)) || cell;
}

/** In a month-first file, every date up to the 12th would be misread without a sign. */
export function refuseMonthFirst(rows: { line: number; cells: Partial<Record<DateColumn, string>> }[]): void {
  const dates = rows.flatMap(({ line, cells }) =>
    DATE_COLUMNS.filter((field) => cells[field]).map((field) => {
      const [text, first, second] = ALL_FIGURES.exec(dateIn(cells[field] ?? '')) ?? [];
      return { line, field, text, first: Number(first), second: Number(second) };
    }),
  );
  const monthFirst = dates.filter(({ first, second }) => first <= 12 && second > 12 && second <= 31);
  const dayFirst = dates.filter(({ first, second }) => first > 12 && second <= 12);
  // Among plainly day-first dates, an odd one out is a slip in its own row. A whole column is not, whatever the others are.
  const [evidence] =
    monthFirst.length >= dayFirst.length
      ? monthFirst
      : DATE_COLUMNS.flatMap((column) => {
          const odd = monthFirst.filter(({ field }) => field === column);
          const usual = dayFirst.filter(({ field }) => field === column);
          return odd.length > 1 && odd.length >= usual.length ? odd : [];
        });
  if (evidence) throw monthFirstDates('line', evidence.text ?? '', evidence.line);
}
