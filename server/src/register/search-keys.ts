import type { PreparedMark } from '@mohar/domain/similarity/prepare-mark';
import { meaningsOf, searchTermsOf, unspacedSoundOf } from '@mohar/domain/similarity/search-terms';
import { skeletonOf } from '@mohar/domain/similarity/sound';
import { WEIGHT } from '@mohar/domain/similarity/vocabulary';

/** Where an entry that names no class is filed. */
export const NO_CLASS = 0;

// A term is filed three ways, so that a change to its end, its beginning or its vowels leaves one key close by.
const MAX_KEY_LETTERS = 16;
const SHORTEST_PART = 3;
const MAX_SPELT_LETTERS = 24;
const LONGEST_BLANKED = 6;
const PIECE_LETTERS = 4;
const LONGEST_PIECE = 7;
const ANY_LETTER = '?';
const KEY_ALPHABET = [...'abcdfghijklmnprstuvz'];

function lettersOf(sound: string): string {
  return sound.replaceAll('e', 'i').replaceAll('o', 'u');
}

function cut(text: string, letters: number): string {
  return text.length > letters ? [...text].slice(0, letters).join('') : text;
}

function forwardKey(sound: string): string {
  return `>${cut(lettersOf(sound), MAX_KEY_LETTERS)}`;
}

function backwardKey(sound: string): string {
  let reversed = '';
  for (const letter of lettersOf(sound)) reversed = letter + reversed;
  return `<${cut(reversed, MAX_KEY_LETTERS)}`;
}

function skeletonKey(sound: string): string {
  return `#${cut(`${skeletonOf(sound)} ${sound}`, MAX_KEY_LETTERS)}`;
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
  const keys = [];
  for (const [at, { sound, rest }] of searchTermsOf(mark).entries()) {
    keys.push({ key: forwardKey(sound), rest }, { key: backwardKey(sound), rest });
    if (at === 0 || mark.script) keys.push({ key: skeletonKey(sound), rest });
  }
  for (const key of [...unspacedSoundOf(mark).map(skeletonKey), ...tradeKeysOf(mark)])
    keys.push({ key, rest: 0 });
  return keys;
}

function spellingKey(spelling: string): string {
  return `~${cut(spelling, MAX_SPELT_LETTERS)}`;
}

function spellingKeyWith({ words, leading }: PreparedMark, name: string): string {
  const nameAt = words.findIndex((word) => word === leading[0]);
  return spellingKey(words.map((word, at) => (at === nameAt ? name : word.spelling)).join(''));
}

/**
 * The whole mark as it is spelt. One letter can move a short name far from all its sound keys, so that is filed again
 * with each letter blanked.
 */
function spellingKeysOf(mark: PreparedMark): string[] {
  const name = mark.leading[0]?.spelling;
  if (!name) return [];
  const letters = name.length > LONGEST_BLANKED ? [] : [...name];
  const blanked = letters.map((_, at) => letters.with(at, ANY_LETTER).join(''));
  return [name, ...blanked].map((spelling) => spellingKeyWith(mark, spelling));
}

/** The rows of `register_keys` for a mark. */
export function searchKeysOf(mark: PreparedMark): { key: string; rest: number }[] {
  const meanings = meaningsOf(mark).map(({ meaning, rest }) => ({ key: meaningKey(meaning), rest }));
  return [...soundKeysOf(mark), ...meanings, ...spellingKeysOf(mark).map((key) => ({ key, rest: 0 }))]
    .filter(({ key }, at, all) => all.findIndex((other) => other.key === key) === at)
    .map(({ key, rest }) => ({ key, rest: Math.round(10 * rest) }));
}

interface Probes {
  /** Keys whose neighbours in sorted order are candidates. */
  near: string[];
  /** Keys that a candidate must have exactly: meanings, near copies, and shorter marks that begin or end one of these words. */
  exact: string[];
  /** Beginnings of the keys of words that end as one of these begins, or begin as it ends. */
  pieces: string[];
}

/** The keys of the same name, which is all that matters in another trade. */
export function copyKeysOf(mark: PreparedMark): string[] {
  return [
    forwardKey(searchTermsOf(mark)[0]?.sound ?? ''),
    ...(mark.words.length > 1 ? [spellingKey(mark.whole.spelling)] : []),
  ];
}

function movedPiecesOf(sound: string): string[] {
  const longest = Math.min(LONGEST_PIECE, sound.length - 2);
  if (longest < PIECE_LETTERS) return [];
  const endings = Array.from({ length: longest - PIECE_LETTERS + 1 }, (_, more) =>
    sound.slice(-PIECE_LETTERS - more),
  );
  return [backwardKey(sound.slice(0, PIECE_LETTERS)), ...endings.map(forwardKey)];
}

/** A name of up to `respeltUpTo` letters is also looked up with every letter changed. */
export function probesFor(mark: PreparedMark, respeltUpTo: number): Probes {
  const parts = mark.leading.flatMap(({ sound }) =>
    [forwardKey(sound), backwardKey(sound)].flatMap((key) =>
      [...key].map((_, length, letters) => letters.slice(0, length).join('')).slice(SHORTEST_PART + 1),
    ),
  );
  return {
    near: soundKeysOf(mark).map(({ key }) => key),
    pieces: mark.leading.flatMap(({ sound }) => movedPiecesOf(sound)),
    exact: [
      ...new Set([
        ...meaningsOf(mark).map(({ meaning }) => meaningKey(meaning)),
        ...otherOrdersOf(mark.leading.map((word) => word.sound)).map(forwardKey),
        ...respeltKeysOf(mark, respeltUpTo),
        ...nearCopyKeysOf(mark),
        ...mark.words.map((word) => forwardKey(word.sound)),
        ...parts,
      ]),
    ],
  };
}

/** The words backwards, and begun at each of them. */
function otherOrdersOf(words: readonly string[]): string[] {
  const turned = words.map((_, at) => [...words.slice(at), ...words.slice(0, at)]);
  return [words.toReversed(), ...turned].map((order) => order.join(''));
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
  const letters = [...lettersOf(searchTermsOf(mark)[0]?.sound ?? '')];
  return letters.length > longest ? [] : oneLetterFrom(letters, KEY_ALPHABET).map(forwardKey);
}

/** The mark with a letter more, fewer or changed, with an ending or its first word dropped, or begun at another word. */
function nearCopyKeysOf(mark: PreparedMark): string[] {
  const letters = [...(mark.leading[0]?.spelling ?? '')].slice(0, MAX_KEY_LETTERS);
  const shortened = letters.map((_, length) => letters.slice(0, length).join('')).slice(SHORTEST_PART - 1);
  const respelt = letters.length > LONGEST_BLANKED + 1 ? [] : oneLetterFrom(letters, [ANY_LETTER]);
  const spellings = mark.words.map((word) => word.spelling);
  return [
    ...[...shortened, ...respelt].map((name) => spellingKeyWith(mark, name)),
    ...[...otherOrdersOf(spellings), spellings.slice(1).join('')].map(spellingKey),
  ];
}
