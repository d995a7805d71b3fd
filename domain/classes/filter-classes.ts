import { toLatinDigits } from '../india/digits';
import { inLanguage } from '../wording/current-language';
import { type Phrase, phrase, word } from '../wording/phrase';
import { foldSpelling } from '../wording/search';
import { classExamples, classSummary, classTitle, NICE_CLASSES } from './nice-classes';

/** Of English and Hindi nouns, so that जूता finds जूते and साड़ियाँ finds साड़ी. */
const ENDING = /(?<=...)e?s$|(?<=..)(?:िय)?\p{M}+$/u;

function wordsOf(text: string): string[] {
  return toLatinDigits(foldSpelling(text.replaceAll('-', ' '))).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** In English too, which many type whatever they read. */
function knownWords(...phrases: Phrase[]): string[] {
  const read = (): string[] => wordsOf(phrases.map(word).join(' '));
  return [...read(), ...inLanguage('en', read)];
}

function wantedWords(search: string): string[] {
  const label = knownWords(phrase('common.class'));
  return wordsOf(search)
    .filter((typed) => !label.includes(typed))
    .map((typed) => typed.replace(ENDING, ''));
}

export function namesClassNumber(search: string): boolean {
  return wantedWords(search).every(Number);
}

/** The classes whose number, title, summary or examples hold every word typed. It needs no server. */
export function filterClasses(search: string): number[] {
  const wanted = wantedWords(search);
  return NICE_CLASSES.filter((number) => {
    const known = knownWords(classTitle(number), classSummary(number), classExamples(number));
    return wanted.every((typed) => Number(typed) === number || known.some((each) => each.startsWith(typed)));
  });
}
