import { addMonths, type Day } from '../india/dates';

export function firstDayOf(financialYear: number): Day {
  return `${financialYear}-04-01`;
}

export function monthsOf(financialYear: number): Day[] {
  return Array.from({ length: 12 }, (_unused, month) => addMonths(firstDayOf(financialYear), month));
}

export function financialYearLabel(financialYear: number): string {
  return `FY ${financialYear}–${String(financialYear + 1).slice(-2)}`;
}

export function yearPackName(financialYear: number): string {
  return `mohar-invoices-${financialYear}-${financialYear + 1}.zip`;
}
