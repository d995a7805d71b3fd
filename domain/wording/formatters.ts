import type { Formatters } from 'intl-messageformat';
import { dayInIndia, formatDay, formatTime } from '../india/dates';
import { formatRupees } from '../india/money';

const formatCount = (count: number): string => count.toLocaleString('en-IN');
const formatDayOf = (dayOrInstant: string): string => formatDay(dayInIndia(dayOrInstant));

/** Mohar's own rupees and Indian dates, since a phone's Intl data and time zone vary. */
export const formatters: Formatters = {
  getNumberFormat: (_language, options) =>
    ({ format: options?.style === 'currency' ? formatRupees : formatCount }) as Intl.NumberFormat,
  getDateTimeFormat: (_language, options) =>
    ({ format: options?.hour ? formatTime : formatDayOf }) as unknown as Intl.DateTimeFormat,
  getPluralRules: (language, options) => new Intl.PluralRules(language, options),
};
