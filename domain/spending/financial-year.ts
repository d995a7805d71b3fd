import { addMonths, type Day, dayInIndia, financialYearOf } from '../india/dates';
import { phrase, type Phrase, word } from '../wording/phrase';

export function firstDayOf(financialYear: number): Day {
  return `${financialYear}-04-01`;
}

export function financialYearAt(instant: Date | string): number {
  return financialYearOf(dayInIndia(instant));
}

export function monthsOf(financialYear: number): Day[] {
  return Array.from({ length: 12 }, (_unused, month) => addMonths(firstDayOf(financialYear), month));
}

export function financialYearName(financialYear: number): Phrase {
  return phrase('spending.year', { from: financialYear, to: String(financialYear + 1).slice(-2) });
}

export function financialYearLabel(financialYear: number): string {
  return word(financialYearName(financialYear));
}

export function yearPackName(financialYear: number): string {
  return `mohar-invoices-${financialYear}-${financialYear + 1}.zip`;
}
