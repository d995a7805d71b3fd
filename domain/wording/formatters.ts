import type { Formatters } from 'intl-messageformat';
import { dayInIndia, formatDay, formatTime } from '../india/dates';
import { formatCount, formatRupees } from '../india/money';

const pluralRules: Record<string, Intl.PluralRules> = {};
const formatDayOf = (dayOrInstant: string): string => formatDay(dayInIndia(dayOrInstant));

/** Mohar's own rupees and Indian dates, since a phone's Intl data and time zone vary. */
export const formatters: Formatters = {
  getNumberFormat: (_language, options) =>
    ({ format: options?.style === 'currency' ? formatRupees : formatCount }) as Intl.NumberFormat,
  getDateTimeFormat: (_language, options) =>
    ({ format: options?.hour ? formatTime : formatDayOf }) as unknown as Intl.DateTimeFormat,
  getPluralRules: (language, options) =>
    (pluralRules[`${language} ${options?.type}`] ??= new Intl.PluralRules(language, options)),
};
