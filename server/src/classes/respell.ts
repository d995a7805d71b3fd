import { romanise } from '@mohar/domain/similarity/romanise';
import { isEnglish } from './english';
import type { Word } from './read-clauses';
import { spellingOf } from './spelling';
import type { TermIndex } from './term-index';

/** Guessing costs a search each time, so a page of gibberish gets only so many. */
const MOST_GUESSES = 40;
const GUESS_WEIGHT = 0.7;
const SHORTEST_PART = 3;

function withNeighboursSwapped(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );
}

function readAs(word: Word, spelling: string, trust: number): Word {
  return { ...word, ...spellingOf(spelling), weight: word.weight * trust };
}

/** "drycleaning" is "dry cleaning". */
function split(index: TermIndex, word: Word): Word[] | undefined {
  for (let at = word.base.length - SHORTEST_PART; at >= SHORTEST_PART; at--) {
    const first = readAs(word, word.base.slice(0, at), GUESS_WEIGHT / 2);
    const head = readAs(word, word.base.slice(at), GUESS_WEIGHT);
    if (index.usesOf(first.base) === 0 || index.usesOf(head.base) === 0) continue;
    // Many words end in a short one by chance.
    if (head.base.length > SHORTEST_PART || index.knowsTogether(first, head)) return [first, head];
  }
  return undefined;
}

function guess(index: TermIndex, word: Word): Word[] | undefined {
  // A real word that the vocabulary lacks is not a typo for one that it has.
  if (isEnglish(word.typed)) return split(index, word);
  const { base } = spellingOf(romanise(word.typed));
  if (base.length < 3 || base.length > 30 || /\d/.test(base)) return undefined;

  const likeliest = (spellings: string[], trust: number): Word[] | undefined => {
    // People seldom miss the first letter, and drop letters more often than they add them.
    const merit = (known: string): number =>
      Math.log1p(index.usesOf(known)) + (known[0] === base[0] ? 4 : 0) + (known.length > base.length ? 2 : 0);
    const [best] = spellings.filter((known) => index.usesOf(known) > 0).sort((a, b) => merit(b) - merit(a));
    return best === undefined ? undefined : [readAs(word, best, trust)];
  };
  const near = (shortest: number, find: () => string[]): string[] => (base.length >= shortest ? find() : []);
  const swapped = withNeighboursSwapped(word.typed).map((spelling) => spellingOf(spelling).base);
  return (
    likeliest([base, ...near(4, () => swapped)], GUESS_WEIGHT) ??
    likeliest(index.soundingLike(base), GUESS_WEIGHT) ??
    likeliest(
      near(4, () => index.spelledNear(base, 1)),
      GUESS_WEIGHT,
    ) ??
    split(index, word) ??
    likeliest(
      near(5, () => index.soundingLike(base, 1)),
      GUESS_WEIGHT / 2,
    ) ??
    likeliest(
      near(7, () => index.spelledNear(base, 2)),
      GUESS_WEIGHT / 2,
    )
  );
}

/** "lip stick" is "lipstick", unless the vocabulary also knows the two words apart. */
function joinCompounds(index: TermIndex, words: Word[]): Word[] {
  const joined: Word[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    const compound = last && !word.followsAnd && spellingOf(last.typed + word.typed);
    if (compound && index.usesOf(compound.base) > 0 && !index.knowsTogether(last, word)) {
      const weight = Math.max(last.weight, word.weight);
      joined.splice(-1, 1, { ...last, ...compound, typed: `${last.typed} ${word.typed}`, weight });
    } else {
      joined.push(word);
    }
  }
  return joined;
}

/** Puts typos, Hinglish spellings and words in Indian scripts as the vocabulary has them. */
export function respell(index: TermIndex, clauses: Word[][]): Word[][] {
  let guesses = 0;
  return clauses.map((words) =>
    joinCompounds(index, words).flatMap((word) => {
      const known =
        index.usesOf(word.base) > 0 || (isEnglish(word.typed) && index.termsWith(word).length > 0);
      return known || ++guesses > MOST_GUESSES ? word : (guess(index, word) ?? word);
    }),
  );
}
