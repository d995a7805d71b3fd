import type { Cell } from './paper-text';

const TELLING_WORDS =
  `application examination report certificate registration hearing notice opposition dispatch sealed
  direction conflicting section scheduled adjourned objection counter statement receipt january february august
  september october november december`.split(/\s+/);

/** Each of those words with one inner letter lost, which is a scan's commonest slip. */
const SLIPS = new Map(
  TELLING_WORDS.flatMap((word) =>
    [...word.slice(2)].map((_letter, at) => [word.slice(0, at + 1) + word.slice(at + 2), word]),
  ),
);

/** Restores the letters that a scan lost from the words that the reader goes by. */
export function mendWords(cell: Cell): Cell {
  let text = cell.text.replace(/(?<=[a-z]{2})1(?=[a-z]{2})(?!st)/g, 'l');
  let { chances } = cell;
  for (const { 0: scanned, index } of [...text.matchAll(/[a-z]+/gi)].reverse()) {
    const rest = SLIPS.get(scanned.toLowerCase())?.slice(1);
    if (!rest) continue;
    text = text.slice(0, index + 1) + rest + text.slice(index + scanned.length);
    chances = chances?.toSpliced(index, 0, 1);
  }
  return { ...cell, text, chances };
}
