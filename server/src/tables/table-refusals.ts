import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase, type Words } from '@mohar/domain/wording/phrase';

export function unreadableTable(message: Words, details?: { headers: string[] }): Refusal {
  return new Refusal(400, { code: 'unreadable_table', message, details });
}

/** Has a refusal name the sheet that it is about, where there are several. */
export function inSheet<Result>(sheet: string | null, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (!sheet || !(error instanceof Refusal)) throw error;
    const message = phrase('portfolio.inSheet', { sheet, problem: error.phrased.message });
    throw new Refusal(error.status, { ...error.phrased, message });
  }
}

export function tableTooLarge(message: Words): Refusal {
  return new Refusal(413, { code: 'table_too_large', message });
}

export function tooManyBytes(maxBytes: number): Refusal {
  return tableTooLarge(phrase('tables.tooManyBytes', { megabytes: Number((maxBytes / 2 ** 20).toFixed(1)) }));
}

export function tooManyRows(maxRows: number): Refusal {
  return tableTooLarge(phrase('tables.tooManyRows', { rows: maxRows }));
}

export function monthFirstDates(
  proof: 'header' | 'line' | 'example',
  text: string,
  line: number = 0,
): Refusal {
  return unreadableTable(phrase('tables.monthFirst', { proof, text, line }));
}
