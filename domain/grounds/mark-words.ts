import { TRADE_SPELLINGS } from './words/praise';

export interface MarkWord {
  typed: string;
  /** Lower case, in the dictionary's spelling. */
  plain: string;
}

/** Stock phrases with figures come first, so that each stays one word. */
const WORD =
  /\b(?:no|number|a)[\s.-]*1\b|\b100\s?%|\b24\s?(?:[x/*]\s?7|hours?|hrs)\b|[\p{L}\p{M}\p{N}]+(?:['’]s\b)?/giu;

export function plainOf(typed: string): string {
  const plain = typed
    .toLowerCase()
    .normalize('NFD')
    .replace(/['’]s$|[\u0300-\u036f]|[\s.-]/g, '')
    .normalize();
  if (plain === '100%') return 'total';
  if (/^24[x/*h]/.test(plain)) return '24x7';
  return TRADE_SPELLINGS.get(plain) ?? plain;
}

export function wordsOfMark(mark: string): MarkWord[] {
  const text = mark.replace(/[™®©]/g, ' ').normalize('NFKC');
  return (text.match(WORD) ?? []).map((typed) => ({ typed, plain: plainOf(typed) }));
}
