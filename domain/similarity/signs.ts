import type { PreparedMark } from './prepare-mark';
import type { Word } from './read-words';
import { meaningsOf, unspacedSoundOf } from './search-terms';
import { blur, skeletonOf } from './sound';

/** Weak words that make up less of a mark's weight than this do not raise an alert by themselves. */
const LIGHT_SHARE = 0.4;
/** Ends of four letters are signs already, wherever they stand. */
const SHORTEST_HINGE = 5;

/** The leading words, and the weak ones too where they are most of the mark, as in SJ REAL ESTATE DEVELOPERS. */
function tellingWordsOf({ words, leading, totalWeight }: PreparedMark): Word[] {
  const telling: Word[] = [];
  let rest = totalWeight;
  for (const word of [...words].sort((a, b) => b.weight - a.weight)) {
    if (leading.includes(word) || rest > LIGHT_SHARE * totalWeight) telling.push(word);
    rest -= word.weight;
  }
  return telling;
}

/** The lengths of the pieces that could end one word and begin another: LAXMI in DHANLAXMI and LAXMITA. */
function hingeLengthsOf(spelling: string): number[] {
  return Array.from({ length: spelling.length - SHORTEST_HINGE }, (_, more) => SHORTEST_HINGE + more);
}

/**
 * Two marks that share any one of these are worth scoring. A `whole` of one meets a `part` of the other, so three
 * letters count only where they open both marks or are a word of one.
 */
export function signsOf(mark: PreparedMark, side: 'indexed' | 'sought'): string[] {
  const [asWhole, asPart] = side === 'indexed' ? ['whole', 'part'] : ['part', 'whole'];
  return [
    ...mark.leading.flatMap(({ sound, spelling }) => [
      `spelt ${spelling.slice(0, 4)}`,
      `spelt ${spelling.slice(-4)}`,
      `piece ${sound.slice(0, 4)}`,
      `piece ${sound.slice(-4)}`,
      `${asPart} ${sound.slice(0, 3)}`,
      `${asPart} ${sound.slice(-3)}`,
      ...hingeLengthsOf(spelling).flatMap((letters) => [
        `${asWhole} hinge ${spelling.slice(0, letters)}`,
        `${asPart} hinge ${spelling.slice(-letters)}`,
      ]),
    ]),
    ...mark.leading.slice(0, 1).map(({ sound }) => `opening ${sound.slice(0, 3)}`),
    `blurred ${blur(mark.whole.sound.slice(0, 4))}`,
    ...tellingWordsOf(mark).map(({ sound }) => `${asWhole} ${sound}`),
    ...mark.words.flatMap(({ sound, spelling }) => [`${asPart} ${sound}`, `${asWhole} hinge ${spelling}`]),
    ...meaningsOf(mark).map(({ meaning }) => `meaning ${meaning}`),
    ...unspacedSoundOf(mark).map((sound) => `${asWhole} unspaced ${skeletonOf(sound)}`),
    `${asPart} unspaced ${skeletonOf(mark.whole.sound)}`,
  ];
}
