import type { PreparedMark } from './prepare-mark';
import type { Word } from './read-words';

/** A sound by which a mark can be looked up. */
export interface SearchTerm {
  sound: string;
  /** The weight of the mark's other words: 0 when the term is the whole mark. */
  rest: number;
}

const MAX_LEADING_WORDS = 5;
/** Longer marks are not written as one word. */
const MAX_WORDS_RUN_TOGETHER = 3;

function termOf(mark: PreparedMark, words: readonly Word[]): SearchTerm {
  return {
    sound: words.map((word) => word.sound).join(''),
    rest: words.reduce((rest, word) => rest - word.weight, mark.totalWeight),
  };
}

/** The leading words run together, then each by itself, then their stems. A similar mark has a term close to one of these. */
export function searchTermsOf(mark: PreparedMark): SearchTerm[] {
  const leading = mark.leading.slice(0, MAX_LEADING_WORDS);
  const terms = [
    termOf(mark, leading),
    ...leading.map((word) => termOf(mark, [word])),
    ...leading.map((word) => ({ sound: word.stem.sound, rest: mark.totalWeight - 0.7 * word.weight })),
  ];
  return terms.filter(
    ({ sound }, at) => sound !== '' && terms.findIndex((term) => term.sound === sound) === at,
  );
}

/** The sound of a short mark with its weak words kept, as it would be if written without spaces. */
export function unspacedSoundOf(mark: PreparedMark): string[] {
  const differs = mark.words.length > mark.leading.length && mark.words.length <= MAX_WORDS_RUN_TOGETHER;
  return differs ? [mark.whole.sound] : [];
}

export function meaningsOf(mark: PreparedMark): { meaning: string; rest: number }[] {
  return mark.words.flatMap(({ meaning, weight }) =>
    meaning ? [{ meaning, rest: mark.totalWeight - weight }] : [],
  );
}
