import { skeletonOf, soundOf } from './sound';
import { EVERYDAY_WORDS, PRAISE_WORDS } from './words/common-words';
import { MEANING_GROUPS } from './words/meanings';
import { FILLER_WORDS, MEDICINE_STEMS, TRADE_WORDS } from './words/trade-words';

/** How much a word helps to tell one mark from another. */
export const WEIGHT = { filler: 0.04, trade: 0.15, praise: 0.3, everyday: 0.6, coined: 1 } as const;

function wordsOf(list: string): string[] {
  return list.trim().split(/\s+/);
}

function pluralOf(word: string): string {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(s|x|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
}

function weighAll(list: string, weight: number): [string, number][] {
  return wordsOf(list)
    .flatMap((word) => (word.length > 2 ? [word, pluralOf(word)] : [word]))
    .map((word) => [word, weight]);
}

const WEIGHT_BY_SPELLING = new Map([
  ...weighAll(EVERYDAY_WORDS, WEIGHT.everyday),
  ...weighAll(PRAISE_WORDS + MEDICINE_STEMS, WEIGHT.praise),
  ...weighAll(TRADE_WORDS, WEIGHT.trade),
  ...weighAll(FILLER_WORDS, WEIGHT.filler),
]);

/** Scripts spell an English word's vowels in many ways, so a long word is known by its consonants. */
function outlineOf(sound: string): string {
  const skeleton = skeletonOf(sound);
  if (skeleton.length >= 6) return skeleton;
  const consonants = sound.replace(/(?<=.)[aeiou]/g, '').replace(/[jz]/g, 's');
  return consonants.length >= 5 ? consonants : sound;
}

const WEIGHT_BY_OUTLINE = new Map(
  [...WEIGHT_BY_SPELLING].map(([word, weight]) => [outlineOf(soundOf(word)), weight]),
);

const MEANINGS = MEANING_GROUPS.split(';')
  .map(wordsOf)
  .flatMap((group) => group.map((word) => ({ word, meaning: group[0] ?? word })));
const MEANING_BY_SPELLING = new Map([
  ...MEANINGS.map(({ meaning }) => [pluralOf(meaning), meaning] as const),
  ...MEANINGS.map(({ word, meaning }) => [word, meaning] as const),
]);
const MEANING_BY_SOUND = new Map(MEANINGS.map(({ word, meaning }) => [soundOf(word), meaning]));

/** Undefined for a word that is not listed as weak. */
export function listedWeightOf(spelling: string): number | undefined {
  return WEIGHT_BY_SPELLING.get(spelling);
}

/** The same for a word from an Indian script, whose Latin spelling is only a guess. */
export function listedWeightBySound(sound: string): number | undefined {
  return WEIGHT_BY_OUTLINE.get(outlineOf(sound));
}

export function hasMeaning(spelling: string): boolean {
  return MEANING_BY_SPELLING.has(spelling);
}

export function meaningOf(spelling: string, sound: string, romanised: boolean): string | undefined {
  // Short Latin words must be spelt as listed, or MORE would be a peacock.
  const knownBySound = romanised || sound.length >= 4;
  return MEANING_BY_SPELLING.get(spelling) ?? (knownBySound ? MEANING_BY_SOUND.get(sound) : undefined);
}
