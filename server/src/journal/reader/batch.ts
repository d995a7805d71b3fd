import { Refusal } from '@mohar/domain/contract/refusal';
import type { Remark } from '@mohar/domain/journal/contract';
import type { NewRegisterEntry } from '../../register/add-register-entries';
import type { Corrigendum } from '../../register/corrigenda';

export interface ReadEntry extends NewRegisterEntry {
  /** A JPEG. */
  picture?: Buffer;
  isInternational?: boolean;
}

/** A number that the back pages list as registered, or as renewed. */
export interface Listed {
  kind: 'certificate' | 'renewal';
  applicationNo: string;
  journalNo: number | null;
}

/** A stretch of a file. Positions count from 1: the pages of a PDF, or the lines of a table. */
export interface Batch {
  /** Everything up to this position is accounted for, so reading can resume after it. */
  readTo: number;
  total: number;
  entries: ReadEntry[];
  corrigenda?: Corrigendum[];
  listed?: Listed[];
  remarks: Remark[];
}

export function unreadableFile(message: string): Refusal {
  return new Refusal(400, { code: 'unreadable_file', message });
}
