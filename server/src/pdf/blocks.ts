import type { Language } from '@mohar/domain/wording/languages';

export interface TableColumn {
  title: string;
  /** Its width against the other columns'. The default is 1. */
  share?: number;
  align?: 'left' | 'right';
}

/** Empty lines are left out. */
export interface Panel {
  title: string;
  lines: (string | null | undefined)[];
}

export type Block =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string; style?: 'strong' | 'note' }
  /** A JPEG or PNG under its title, on one page. */
  | { kind: 'picture'; title: string; picture: Buffer }
  /** A page of its own, on which a picture takes all the room that the words leave. */
  | {
      kind: 'plate';
      corners: [left: string, right: string];
      picture: Buffer;
      caption: string;
      notes: string[];
      signature: Panel;
    }
  /** Numbered from 1. */
  | { kind: 'clauses'; items: string[] }
  /** Facts with no value are left out. */
  | { kind: 'facts'; facts: { label: string; value: string | null | undefined }[] }
  /** Side by side, such as seller and buyer. */
  | { kind: 'panels'; panels: Panel[] }
  | { kind: 'table'; columns: TableColumn[]; rows: string[][]; total?: string[] }
  /** Side by side, each under a line with room to sign. */
  | { kind: 'signatures'; panels: Panel[] }
  /** What is signed for, the place and date, and the signatures, always on one page. */
  | { kind: 'attestation'; title: string; statement: string; panels: Panel[] };

/** Filled in by hand. */
export const BLANK = '_'.repeat(28);

export interface PdfContent {
  title: string;
  subtitle?: string;
  /** What tops the first page: Mohar's seal (the default), nothing, or room for a stamp paper's printed head. */
  head?: 'seal' | 'plain' | 'stamp';
  /** Prints the blocks alone, with no head, title or footer. */
  isBare?: boolean;
  /** Printed beside the number of every page. */
  footer?: string;
  /** English, unless the paper is only for its owner to read. */
  language?: Language;
  /** Printed above the footer of every page, in the margin, so that nothing on the page moves for it. */
  marginNote?: string;
  /** The same content and time give the same bytes. */
  createdAt: Date;
  blocks: Block[];
}
