import { toLatinDigits } from '../india/digits';
import { NICE_CLASSES, type NiceClass } from './nice-classes';

function wordsOf(text: string): string[] {
  return toLatinDigits(text.toLowerCase()).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** The classes whose number, title, summary or examples hold every word typed. It needs no server. */
export function filterClasses(search: string): NiceClass[] {
  const wanted = wordsOf(search)
    .filter((word) => word !== 'class')
    .map((word) => (word.length > 3 ? word.replace(/e?s$/, '') : word));
  return NICE_CLASSES.filter(({ number, title, summary, examples }) => {
    const known = wordsOf([title, summary, ...examples].join(' '));
    return wanted.every((word) => Number(word) === number || known.some((each) => each.startsWith(word)));
  });
}
