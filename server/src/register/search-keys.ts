import { type PreparedMark, prepareMark } from '@mohar/domain/similarity/prepare-mark';
import { meaningsOf, searchTermsOf, unspacedSoundOf } from '@mohar/domain/similarity/search-terms';
import { skeletonOf } from '@mohar/domain/similarity/sound';
import { WEIGHT } from '@mohar/domain/similarity/vocabulary';

// A term is filed three ways, so that a change to its end, its beginning or its vowels leaves one key close by.
const MAX_KEY_LETTERS = 16;
const SHORTEST_PART = 3;
const ENDING_LETTERS = [2, 3];
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const KEY_ALPHABET = [...'abcdfghijklmnprstuvz'];

function lettersOf(sound: string): string[] {
  return [...sound.replaceAll('e', 'i').replaceAll('o', 'u')];
}

function keyOf(kind: string, letters: readonly string[]): string {
  return kind + letters.slice(0, MAX_KEY_LETTERS).join('');
}

function forwardKey(sound: string): string {
  return keyOf('>', lettersOf(sound));
}

function backwardKey(sound: string): string {
  return keyOf('<', lettersOf(sound).reverse());
}

function skeletonKey(sound: string): string {
  return keyOf('#', [...`${skeletonOf(sound)} ${sound}`]);
}

function meaningKey(meaning: string): string {
  return `=${meaning}`;
}

/** Files a name again behind its trade word, where ZORVA TEXTILES has far fewer neighbours than ZORVA has. */
function tradeKeysOf({ words, leading }: PreparedMark): string[] {
  const trade = words.find((word) => word.weight === WEIGHT.trade && !leading.includes(word));
  if (!trade) return [];
  const name = leading.map((word) => word.sound).join('');
  return [forwardKey(name), backwardKey(name)].map((key) => trade.sound.slice(0, 4) + key);
}

function soundKeysOf(mark: PreparedMark): { key: string; rest: number }[] {
  return [
    ...searchTermsOf(mark).flatMap(({ sound, rest }) =>
      [forwardKey(sound), backwardKey(sound), skeletonKey(sound)].map((key) => ({ key, rest })),
    ),
    ...[...unspacedSoundOf(mark).map(skeletonKey), ...tradeKeysOf(mark)].map((key) => ({ key, rest: 0 })),
  ];
}

/** The rows of `register_keys` for a mark. */
export function searchKeysOf(mark: PreparedMark): { key: string; rest: number }[] {
  const meanings = meaningsOf(mark).map(({ meaning, rest }) => ({ key: meaningKey(meaning), rest }));
  return [...soundKeysOf(mark), ...meanings]
    .filter(({ key }, at, all) => all.findIndex((other) => other.key === key) === at)
    .map(({ key, rest }) => ({ key, rest: Math.round(10 * rest) }));
}

interface Probes {
  /** Keys whose neighbours in sorted order are candidates. */
  near: string[];
  /** Keys that a candidate must have exactly: meanings, and shorter marks that begin or end one of these words. */
  exact: string[];
}

/** Up to so many letters, each is also looked up with every letter changed. */
export interface Respelling {
  name: number;
  firstWord: number;
}

export function probesFor(mark: PreparedMark, respeltUpTo: Respelling): Probes {
  const parts = mark.leading.flatMap(({ sound }) =>
    [forwardKey(sound), backwardKey(sound)].flatMap((key) =>
      [...key].map((_, length, letters) => letters.slice(0, length).join('')).slice(SHORTEST_PART + 1),
    ),
  );
  return {
    near: soundKeysOf(mark).map(({ key }) => key),
    exact: [
      ...new Set([
        ...meaningsOf(mark).map(({ meaning }) => meaningKey(meaning)),
        ...otherOrdersOf(mark).map(forwardKey),
        ...respeltKeysOf(mark, respeltUpTo.name),
        ...nearCopyKeysOf(mark, respeltUpTo.firstWord),
        ...mark.words.map((word) => forwardKey(word.sound)),
        ...parts,
      ]),
    ],
  };
}

/** The leading words backwards, and begun at each of them. */
function otherOrdersOf({ leading }: PreparedMark): string[] {
  const sounds = leading.map((word) => word.sound);
  const turned = sounds.map((_, at) => [...sounds.slice(at), ...sounds.slice(0, at)]);
  return [sounds.toReversed(), ...turned].map((order) => order.join(''));
}

function oneLetterFrom(letters: readonly string[], alphabet: readonly string[]): string[] {
  return [...letters, ''].flatMap((_, at) => {
    const [before, from, after] = [letters.slice(0, at), letters.slice(at), letters.slice(at + 1)].map(
      (part) => part.join(''),
    );
    const changed = alphabet.flatMap((letter) => [`${before}${letter}${from}`, `${before}${letter}${after}`]);
    return [`${before}${after}`, ...changed];
  });
}

/** Exact keys for every name one letter away, which in a full register can sort too far off to be a neighbour. */
function respeltKeysOf(mark: PreparedMark, longest: number): string[] {
  const letters = lettersOf(searchTermsOf(mark)[0]?.sound ?? '');
  return letters.length > longest ? [] : oneLetterFrom(letters, KEY_ALPHABET).map(forwardKey);
}

/** The same by spelling. Thousands of marks are a letter from a short word, so these keys hold its other words too. */
function nearCopyKeysOf({ words: [first, ...others] }: PreparedMark, longest: number): string[] {
  if (!first) return [];
  const respelt = first.spelling.length > longest ? [] : oneLetterFrom([...first.spelling], ALPHABET);
  const rest = others.map((word) => word.written).join(' ');
  const shortened = ENDING_LETTERS.map((letters) => [...first.spelling].slice(0, -letters).join('')).filter(
    (word) => word.length > SHORTEST_PART,
  );
  return [first.stem.spelling, ...shortened, ...respelt].flatMap((word) => {
    const copy = prepareMark({ text: `${word} ${rest}`, classes: [] });
    const name = tradeKeysOf(copy)[0] ?? forwardKey(searchTermsOf(copy)[0]?.sound ?? '');
    return [name, ...unspacedSoundOf(copy).map(skeletonKey)];
  });
}
