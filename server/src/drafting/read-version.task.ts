import { findGaps } from '@mohar/domain/drafting/gaps';
import { extractText } from 'unpdf';
import { readWordFile, type Words } from './read-word-file';

export interface Reading {
  /** Empty for a PDF, which phones show as it is. */
  paragraphs: string[];
  gaps: string[];
  letters: number;
  hasMarkup: boolean;
}

async function readPdf(bytes: Uint8Array): Promise<Words> {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return { body: text, margins: '', hasMarkup: false };
}

/** Null for a file that is damaged or locked. */
export default async function readVersion(kind: 'docx' | 'pdf', bytes: Uint8Array): Promise<Reading | null> {
  const read = await (kind === 'docx' ? readWordFile : readPdf)(bytes).catch(() => null);
  if (read === null) return null;
  const [body = '', margins] = [read.body, read.margins].map((text) => text.replaceAll('\0', '').trim());
  return {
    paragraphs: kind === 'docx' ? body.split(/\n{2,}/) : [],
    gaps: findGaps(`${body}\n${margins}`),
    letters: body.length,
    hasMarkup: read.hasMarkup,
  };
}
