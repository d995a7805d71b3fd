import { Refusal } from '@mohar/domain/contract/refusal';
import type { Words } from '@mohar/domain/wording/phrase';

/** `page` is a saved web page, `text` the body of an e-mail, and `table` a CSV or XLSX file. */
export type PaperFormat = 'pdf' | 'picture' | 'page' | 'text' | 'table';

export interface PaperFile {
  name: string;
  format: PaperFormat;
  bytes: Uint8Array;
}

export function isDrawable(format: PaperFormat): boolean {
  return format === 'pdf' || format === 'picture';
}

export function unreadablePaper(message: string): Refusal {
  return new Refusal(400, { code: 'unreadable_paper', message });
}

export function tooMuchPaper(message: Words): Refusal {
  return new Refusal(413, { code: 'too_much_paper', message });
}
