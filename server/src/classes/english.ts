import { readFileSync } from 'node:fs';
import englishWordsPath from 'word-list';

let sortedWords: string | undefined;

/** Searched as one text, because making a set of 275,000 words would stall the server. */
export function isEnglish(typed: string): boolean {
  const words = (sortedWords ??= `\n${readFileSync(englishWordsPath, 'latin1')}\n`);
  const wanted = typed.toLowerCase();
  for (let low = 1, high = words.length - 1; low < high;) {
    const start = words.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const word = words.slice(start, words.indexOf('\n', start));
    if (word === wanted) return true;
    if (word < wanted) low = start + word.length + 1;
    else high = start;
  }
  return false;
}
