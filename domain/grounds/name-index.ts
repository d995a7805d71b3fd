import { distance } from 'fastest-levenshtein';
import { spellingsIn } from '../similarity/read-words';
import { remembering } from '../similarity/remembering';
import { indianScriptOf, romanise } from '../similarity/romanise';
import { soundOf } from '../similarity/sound';
import { type MarkWord, wordsOfMark } from './mark-words';

export interface FoundName<Entry> {
  entry: Entry;
  words: MarkWord[];
  /** In another script counts as `written`. */
  how: 'written' | 'heard' | 'misspelt';
  /** Of the listed name. */
  letters: number;
}

interface Listed<Entry> {
  key: string;
  entry: Entry;
}

const LONGEST_NAME_WORDS = 8;
const LONGEST_MISSPELT_WORDS = 3;
const SHORTEST_MISSPELT = 5;
const SHORTEST_TWICE_MISSPELT = 10;

const soundOfKey = remembering(soundOf);

function keyOf(words: readonly MarkWord[]): string {
  return words
    .map(({ plain }, at) => (plain === 'and' && at > 0 && at < words.length - 1 ? '' : plain))
    .join('');
}

/** Scripts differ on vowels, the short "a" above all, so a name in an Indian script is matched loosely. */
function spokenKey(sound: string): string {
  const key = sound.replace(/(?<=.)a|(?<=[^aeiou]l)e$/g, '').replaceAll('z', 'j');
  const consonants = key.replace(/(?<=.)[eiou]/g, '');
  return consonants.length >= SHORTEST_MISSPELT ? consonants : key;
}

function inLatin(text: string): string {
  return indianScriptOf(text) ? spellingsIn(text).join('') : text;
}

function isSlipOf(typed: string, key: string): boolean {
  if (key.length === SHORTEST_MISSPELT && typed[0] !== key[0]) return false;
  const edits = distance(typed, key);
  if (edits !== 2 || key.length >= SHORTEST_TWICE_MISSPELT) return edits <= 2;
  const at = [...key].findIndex((letter, index) => letter !== typed[index]);
  return typed === key.slice(0, at) + key.charAt(at + 1) + key.charAt(at) + key.slice(at + 2);
}

/** Finds listed names among a mark's words, however they are spaced and in any Indian script. */
export class NameIndex<Entry> {
  private readonly filed = new Map<string, Listed<Entry>[]>();

  constructor(names: readonly (readonly [string, Entry])[] = []) {
    for (const [name, entry] of names) this.add(name, entry);
  }

  add(name: string, entry: Entry): void {
    const key = romanise(keyOf(wordsOfMark(name)));
    const sound = soundOf(key);
    const spoken = spokenKey(key.includes('aya') ? soundOf(key.replaceAll('aya', 'ai')) : sound);
    for (const place of [`written ${key}`, `heard ${sound}`, `spoken ${spoken}`, `length ${key.length}`]) {
      const listed = this.under(place);
      listed.push({ key, entry });
      this.filed.set(place, listed);
    }
  }

  written(text: string): Listed<Entry>[] {
    if (!indianScriptOf(text))
      return this.under(`written ${text}`, `written ${text.replace(/(?<=...)s$/, '')}`);
    const latin = romanise(text);
    const spoken = spokenKey(soundOfKey(latin.replaceAll('aya', 'ai')));
    return this.under(`written ${latin.replaceAll('aa', 'a')}`, spoken.length > 3 ? `spoken ${spoken}` : '');
  }

  find(words: MarkWord[]): FoundName<Entry>[] {
    return this.inRuns(words, LONGEST_NAME_WORDS, 'written', (key) => this.written(key));
  }

  /** Those that are written, and then those that are misspelt. */
  findAlike(words: MarkWord[]): FoundName<Entry>[] {
    return [
      ...this.find(words),
      ...this.inRuns(words, LONGEST_MISSPELT_WORDS, 'heard', (key) => this.soundingLike(key)),
      ...this.inRuns(words, LONGEST_MISSPELT_WORDS, 'misspelt', (key) => this.slipsFrom(key)),
    ];
  }

  soundingLike(text: string): Listed<Entry>[] {
    const typed = inLatin(text).replace(/(.)\1{2,}/g, '$1$1');
    const isSpeltNear = ({ key }: Listed<Entry>): boolean =>
      distance(typed, key) <= Math.max(2, key.length / 2);
    return this.under(`heard ${soundOfKey(typed)}`).filter(isSpeltNear);
  }

  private slipsFrom(text: string): Listed<Entry>[] {
    const typed = inLatin(text);
    return [-1, 0, 1]
      .filter((more) => Math.min(typed.length, typed.length + more) >= SHORTEST_MISSPELT)
      .flatMap((more) =>
        this.under(`length ${typed.length + more}`).filter(({ key }) => isSlipOf(typed, key)),
      );
  }

  private under(place: string, otherwise: string = ''): Listed<Entry>[] {
    return this.filed.get(place) ?? this.filed.get(otherwise) ?? [];
  }

  /** The longest run of words first. */
  private inRuns(
    words: MarkWord[],
    longest: number,
    how: FoundName<Entry>['how'],
    lookUp: (key: string) => Listed<Entry>[],
  ): FoundName<Entry>[] {
    const found: FoundName<Entry>[] = [];
    for (let length = Math.min(longest, words.length); length > 0; length--) {
      for (let start = 0; start + length <= words.length; start++) {
        const run = words.slice(start, start + length);
        for (const { key, entry } of lookUp(keyOf(run)))
          found.push({ entry, words: run, how, letters: key.length });
      }
    }
    return found;
  }
}
