import { LOST_GLYPHS } from './page-text';

// A PDF holds glyphs in the order in which they are drawn, and Devanagari draws a short i before its consonant.
const EARLY_SHORT_I = /(?<![\p{L}\u093c])\u093f((?:\p{L}\u093c?\u094d)*\p{L}\u093c?)/gu;
const DOUBLED_SIGN = /(\p{M})\1+/gu;
const STRAY_SIGN = /(?:^|\s)\p{M}/u;

export function tidyText(extracted: string): string {
  return extracted
    .replace(LOST_GLYPHS, '')
    .replace(DOUBLED_SIGN, '$1')
    .replace(EARLY_SHORT_I, '$1\u093f')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

export function isGarbled(extracted: string): boolean {
  return [LOST_GLYPHS, DOUBLED_SIGN, STRAY_SIGN].some((fault) => extracted.search(fault) >= 0);
}
