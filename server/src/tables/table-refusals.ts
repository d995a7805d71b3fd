import { Refusal } from '@mohar/domain/contract/refusal';

export function unreadableTable(message: string): Refusal {
  return new Refusal(400, { code: 'unreadable_table', message });
}

export function tableTooLarge(message: string): Refusal {
  return new Refusal(413, { code: 'table_too_large', message });
}

export function tooManyBytes(maxBytes: number): Refusal {
  return tableTooLarge(`Max ${Number((maxBytes / 2 ** 20).toFixed(1))} MB. This file is larger.`);
}

export function tooManyRows(maxRows: number): Refusal {
  return tableTooLarge(`Max ${maxRows.toLocaleString('en-IN')} rows. This file has more.`);
}

export function monthFirstDates(evidence: string): Refusal {
  return unreadableTable(
    `The dates in this file are month first, ${evidence}. Save them day first (DD/MM/YYYY) or as YYYY-MM-DD.`,
  );
}
