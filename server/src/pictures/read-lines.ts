import { findStrips } from './find-strips';
import type { Pixels } from './pixels';
import { readDevanagari } from './read-devanagari';
import { type Reading, readLatin } from './read-latin';
import { cutStrip, type Strip } from './strip';

export type ReadStrip = Reading & Strip;

/** Below this, a line is also tried as Devanagari. */
export const SURE_READING = 0.9;
const LEAST_DEVANAGARI_CONFIDENCE = 0.65;
/** Vowel signs stand above and below the line. */
const DEVANAGARI_ROOM = 1.25;

/** A strip's shape cannot tell which way up its text stands. */
export async function readEitherWayUp(picture: Pixels, strip: Strip): Promise<ReadStrip> {
  const turned = { ...strip, angle: strip.angle + Math.PI };
  const one = { ...strip, ...(await readLatin(cutStrip(picture, strip))) };
  const other = { ...turned, ...(await readLatin(cutStrip(picture, turned))) };
  const worth = ({ text, confidence }: Reading): number => text.length * confidence ** 4;
  return worth(other) > worth(one) ? other : one;
}

export async function readLatinStrip(picture: Pixels, strip: Strip): Promise<ReadStrip> {
  return Math.abs(strip.angle) > Math.PI / 3
    ? readEitherWayUp(picture, strip)
    : { ...strip, ...(await readLatin(cutStrip(picture, strip))) };
}

async function readStrip(picture: Pixels, strip: Strip): Promise<ReadStrip> {
  const latin = await readLatinStrip(picture, strip);
  if (latin.confidence >= SURE_READING) return latin;
  const devanagari = await readDevanagari(
    cutStrip(picture, { ...strip, thickness: DEVANAGARI_ROOM * strip.thickness }),
  );
  return devanagari.confidence > Math.max(LEAST_DEVANAGARI_CONFIDENCE, latin.confidence - 0.1)
    ? { ...strip, ...devanagari }
    : latin;
}

/** The picture's thickest `most` lines of text, in no order. */
export async function readLines(
  picture: Pixels,
  searchSide: number,
  most: number,
  read: typeof readStrip = readStrip,
): Promise<ReadStrip[]> {
  const strips = (await findStrips(picture, searchSide)).sort((a, b) => b.thickness - a.thickness);
  const lines: ReadStrip[] = [];
  for (const strip of strips.slice(0, most)) lines.push(await read(picture, strip));
  return lines.filter(({ text }) => text);
}

/** Top to bottom, and left to right within a row. */
export function inRows<Line extends Strip>(lines: readonly Line[]): Line[][] {
  const rows: [Line, ...Line[]][] = [];
  for (const line of lines.toSorted((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && line.y - row[0].y < Math.min(line.thickness, row[0].thickness) / 2) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}
