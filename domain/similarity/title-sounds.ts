import { indianScriptOf, romanise } from './romanise';
import { soundOf } from './sound';

/** Fewer consonants than this fit too many words. */
const FEWEST_CONSONANTS = 3;
/** Marks the keys of a title that uses an Indian script. */
const INDIAN = '~';

/** The first key matches the start of a word. The second, with no vowels, matches only a whole word. */
function keysOf(word: string): string[] {
  // Hindi writes an "a" that is not said (कमला, Kamla), and its z often loses its dot.
  const said = soundOf(word.replace(/(?<=[aeiou][^aeiou]+)a+/g, '')).replaceAll('z', 'j');
  const consonants = soundOf(word)
    .replace(/[aeiou]/g, '')
    .replaceAll('z', 's');
  return consonants.length < FEWEST_CONSONANTS ? [`:${said}`] : [`:${said}`, `=${consonants};`];
}

function wordsOf(text: string): string[] {
  return (
    romanise(text)
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? []
  );
}

/** What is kept beside a title, for `soundPatterns` to find it by. */
export function titleSounds(title: string): string {
  const script = indianScriptOf(title) ? INDIAN : '';
  return wordsOf(title)
    .flatMap(keysOf)
    .map((key) => script + key)
    .join(' ');
}

/**
 * Regular expressions that a title's sounds must all match, alike in JavaScript and PostgreSQL. Latin letters find
 * only Indian scripts this way, since among Latin titles a search means just what it spells.
 */
export function soundPatterns(search: string): string[] {
  const script = indianScriptOf(search) ? '' : INDIAN;
  return wordsOf(search).map((word) => `${script}(${keysOf(word).join('|')})`);
}

export function soundsLike(title: string, search: string): boolean {
  if (!indianScriptOf(title + search)) return false;
  const [patterns, sounds] = [soundPatterns(search), titleSounds(title)];
  return patterns.length > 0 && patterns.every((pattern) => new RegExp(pattern).test(sounds));
}
