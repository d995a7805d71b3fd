import type { Pixels } from './pixels';
import { ALPHABET, recogniser } from './text-models';

export interface Reading {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** The same for each character of Latin text. */
  chances?: number[];
}

interface Letter {
  text: string;
  chance: number;
  /** The chance of it or a lookalike. */
  shapeChance: number;
  column: number;
  /** The chance that a space comes before it. */
  space: number;
}

const SPACE = ALPHABET.length - 1;
// The model also knows Chinese, for which it would take many a drawing.
const LATIN = ALPHABET.flatMap((letter, index) =>
  /^[\p{Script=Latin}!-~‘’“”–—®£€]?$/u.test(letter.normalize('NFKC')) ? index : [],
);
// The model splits its chance between letters that many typefaces draw alike.
const LOOKALIKES = ['1lI', '0Oo'].map((letters) => [...letters].map((letter) => ALPHABET.indexOf(letter)));
const SURE_SPACE = 0.3;
const POSSIBLE_SPACE = 0.002;
/** In columns, beyond the line's usual gap between letters. */
const WORD_GAP = 4;
const WIDE_GAP = 11;

async function lettersIn(cut: Pixels): Promise<Letter[]> {
  const chances = (await recogniser(cut)).data as Float32Array;
  const steps = chances.length / ALPHABET.length;
  const letters: Letter[] = [];
  let [previous, space] = [0, 0];
  for (let step = 0; step < steps; step++) {
    const chanceOf = (index: number): number => chances[step * ALPHABET.length + index] ?? 0;
    const best = LATIN.reduce((a, b) => (chanceOf(b) > chanceOf(a) ? b : a), SPACE);
    const alike = LOOKALIKES.find((family) => family.includes(best)) ?? [best];
    const shapeChance = alike.reduce((sum, index) => sum + chanceOf(index), 0);
    const last = letters.at(-1);
    if (best === 0 || best === SPACE) space = Math.max(space, chanceOf(SPACE));
    else if (best === previous && last) {
      last.chance = Math.max(last.chance, chanceOf(best));
      last.shapeChance = Math.max(last.shapeChance, shapeChance);
    } else {
      const text = (ALPHABET[best] ?? '').normalize('NFKC');
      letters.push({
        text,
        chance: chanceOf(best),
        shapeChance,
        column: Math.round(((step + 0.5) * cut.width) / steps),
        space,
      });
      space = 0;
    }
    previous = best;
  }
  return letters;
}

/** A character for each column: a space where it crosses no ink. */
function inkedColumns({ data, width, height }: Pixels): string {
  const topRow = Uint8Array.from({ length: width }, (_none, x) => data[3 * x + 1] ?? 0);
  const ground = topRow.sort()[width >> 1] ?? 0;
  const contrasts = Array.from({ length: width }, (_none, x) => {
    let [darkest, lightest] = [ground, ground];
    for (let y = height / 6; y < (5 * height) / 6; y++) {
      const green = data[3 * (y * width + x) + 1] ?? 0;
      darkest = Math.min(darkest, green);
      lightest = Math.max(lightest, green);
    }
    return lightest - darkest;
  });
  const faintest = Math.max(...contrasts) / 3;
  return contrasts.map((contrast) => (contrast < faintest ? ' ' : '#')).join('');
}

/** One level line. The model often drops spaces, so the gaps in the ink have a say too. */
export async function readLatin(cut: Pixels): Promise<Reading> {
  const letters = await lettersIn(cut);
  const columns = inkedColumns(cut);
  const gaps = letters.map(({ column }, at) =>
    Math.max(
      ...columns
        .slice(letters[at - 1]?.column ?? column, column)
        .split('#')
        .map(({ length }) => length),
    ),
  );
  const usualGap = gaps.toSorted((a, b) => a - b)[gaps.length >> 1] ?? 0;
  const spaced = letters.map(({ text, space }, at) => {
    // A 1 stands well apart from its neighbours, so a gap beside it proves nothing.
    if (space <= SURE_SPACE && /1\P{L}|\P{L}1/u.test(letters[at - 1]?.text + text)) return text;
    const leastGap =
      space > SURE_SPACE
        ? usualGap * 1.25 - 1
        : usualGap * 1.5 + (space > POSSIBLE_SPACE ? WORD_GAP : WIDE_GAP);
    return (gaps[at] ?? 0) >= leastGap ? ` ${text}` : text;
  });
  const text = spaced.join('').trim();
  return {
    text,
    chances: letters
      .flatMap(({ shapeChance }, at) => Array<number>(spaced[at]?.length ?? 0).fill(shapeChance))
      .slice(-text.length),
    confidence: letters.reduce((sum, { chance }) => sum + chance / letters.length, 0),
  };
}
