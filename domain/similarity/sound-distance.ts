/** A sound in which each letter counts as much as the word that it comes from. */
export interface WeightedSound {
  sound: string;
  letterWeights: readonly number[];
  /** The weights added up, with vowels counting for less than consonants. */
  mass: number;
}

/** What it costs to drop a letter, and to hear one for another. */
export interface EditCosts {
  drop: Float32Array;
  swap: Float32Array;
}

const VOWELS = 'aeiou';
const VOWEL_MASS = 0.6;
const TRANSPOSITION_COST = 0.5;
const ASCII = 128;

/** Keys are letters, or pairs of them, separated by spaces. Anything not listed costs 1. */
function editCosts(listed: Record<string, number>): EditCosts {
  const drop = new Float32Array(ASCII).fill(1);
  const swap = new Float32Array(ASCII * ASCII).fill(1);
  for (const [edits, cost] of Object.entries(listed)) {
    for (const edit of edits.split(' ')) {
      const [first, second] = [edit.charCodeAt(0), edit.charCodeAt(1)];
      if (edit.length === 1) drop[first] = cost;
      else swap[first * ASCII + second] = swap[second * ASCII + first] = cost;
    }
  }
  return { drop, swap };
}

export const WITHIN_A_SCRIPT = editCosts({
  'a e i o u h y': 0.55,
  'ei ou iy': 0.3,
  'ae ao au': 0.45,
  'ai eo eu io iu': 0.6,
  'sz jz': 0.25,
  'bv gj cs ck': 0.45,
  'kg td pb pf fv mn cj': 0.55,
  lr: 0.7,
});

// Scripts disagree on which vowels are written, Tamil has one letter for k and g, and Bengali one for b and v.
export const ACROSS_SCRIPTS = editCosts({
  a: 0.15,
  'e i o u h y': 0.3,
  'n v': 0.7,
  'ei ou iy ao ae au': 0.2,
  'ai eo eu io iu': 0.35,
  'sz jz bv cs pf': 0.2,
  'kg td pb cj gj': 0.3,
  'mn ck dr dl jy ij sj uv ov hk': 0.5,
});

export function massOf(sound: string, letterWeights: readonly number[]): number {
  return letterWeights.reduce(
    (sum, weight, index) => sum + weight * (VOWELS.includes(sound.charAt(index)) ? VOWEL_MASS : 1),
    0,
  );
}

/** Marks that differ over a longer stretch are compared only word by word, which bounds the work. */
const MAX_LETTERS = 63;
const ROW = MAX_LETTERS + 1;
const table = new Float64Array(ROW * ROW);
const lettersB = new Uint16Array(ROW);
const weightsB = new Float64Array(ROW);
const dropsB = new Float64Array(ROW);

export function commonStart(a: string, b: string): number {
  const most = Math.min(a.length, b.length);
  let length = 0;
  while (length < most && a.charCodeAt(length) === b.charCodeAt(length)) length++;
  return length;
}

export function commonEnd(a: string, b: string): number {
  const most = Math.min(a.length, b.length);
  let length = 0;
  while (length < most && a.charCodeAt(a.length - 1 - length) === b.charCodeAt(b.length - 1 - length))
    length++;
  return length;
}

/** Edit distance in which near sounds, and the letters of weak words, cost less to change. */
export function soundDistance(a: WeightedSound, b: WeightedSound, { drop, swap }: EditCosts): number {
  const start = commonStart(a.sound, b.sound);
  const agreed = Math.min(start + commonEnd(a.sound, b.sound), a.sound.length, b.sound.length);
  const rows = a.sound.length - agreed;
  const columns = b.sound.length - agreed;
  if (rows > MAX_LETTERS || columns > MAX_LETTERS) return Infinity;
  for (let j = 0; j < columns; j++) {
    const letter = (lettersB[j] = b.sound.charCodeAt(start + j));
    const weight = (weightsB[j] = b.letterWeights[start + j] ?? 1);
    const cost = (dropsB[j] = (drop[letter] ?? 1) * weight);
    table[j + 1] = (table[j] ?? 0) + cost;
  }
  for (let i = 0, previousA = -1; i < rows; i++) {
    const letterA = a.sound.charCodeAt(start + i);
    const weightA = a.letterWeights[start + i] ?? 1;
    const dropA = (drop[letterA] ?? 1) * weightA;
    let best = (table[i * ROW] ?? 0) + dropA;
    table[(i + 1) * ROW] = best;
    for (let j = 0, previousB = -1; j < columns; j++) {
      const letterB = lettersB[j] ?? 0;
      const weightB = weightsB[j] ?? 1;
      const weight = weightA > weightB ? weightA : weightB;
      const diagonal = i * ROW + j;
      const swapCost =
        letterA === letterB ? 0 : (letterA | letterB) < ASCII ? (swap[letterA * ASCII + letterB] ?? 1) : 1;
      const swapped = (table[diagonal] ?? 0) + swapCost * weight;
      const dropped = (table[diagonal + 1] ?? 0) + dropA;
      best += dropsB[j] ?? 1;
      if (swapped < best) best = swapped;
      if (dropped < best) best = dropped;
      if (letterA === previousB && letterB === previousA) {
        best = Math.min(best, (table[diagonal - ROW - 1] ?? 0) + TRANSPOSITION_COST * weight);
      }
      table[diagonal + ROW + 1] = best;
      previousB = letterB;
    }
    previousA = letterA;
  }
  return table[rows * ROW + columns] ?? 0;
}
