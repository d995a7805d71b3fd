import { findStrips } from './find-strips';
import { type Box, type Pixels, pixelsOf, straightened } from './pixels';
import type { Reading } from './read-latin';
import { inRows, readEitherWayUp, readLatinStrip, readLines } from './read-lines';

// This loads the models and keeps a core busy for seconds, so only a `*.task.ts` file may import it.

export interface ReadPage {
  /** In degrees. */
  slant: number;
  /** Top to bottom, each from left to right. Boxes are in shares of the straightened page. */
  rows: (Reading & Box)[][];
}

/** The longest side at which a page is best read, in pixels. */
export const PAGE_SIDE = 2200;
const SEARCH_SIDE = 1536;
const GLANCE_SIDE = 768;
const SAMPLED_LINES = 3;
const LEAST_SLANT_DEGREES = 0.2;
const MOST_LINES = 300;
const LEAST_CONFIDENCE = 0.5;

/** As its longest lines say, however it lay in the scanner. */
async function slantOf(page: Pixels): Promise<number> {
  const longest = (await findStrips(page, GLANCE_SIDE)).sort(
    (a, b) => b.length / b.thickness - a.length / a.thickness,
  );
  let [sin, cos] = [0, 0];
  for (const strip of longest.slice(0, SAMPLED_LINES)) {
    const middle = { ...strip, length: Math.min(strip.length, 6 * strip.thickness) };
    const { angle, confidence } = await readEitherWayUp(page, middle);
    sin += Math.sin(angle) * strip.length * confidence;
    cos += Math.cos(angle) * strip.length * confidence;
  }
  const degrees = (Math.atan2(sin, cos) * 180) / Math.PI;
  return Math.abs(degrees) < LEAST_SLANT_DEGREES ? 0 : degrees;
}

/** The Latin text of a scan or photograph. Reading a bilingual line as Hindi would spoil its digits. */
export async function readPage(scan: Pixels): Promise<ReadPage> {
  const slant = await slantOf(scan);
  const page = await pixelsOf(straightened(scan, slant));
  const lines = await readLines(page, SEARCH_SIDE, MOST_LINES, readLatinStrip);
  // Hindi beside a number lowers its whole line's confidence.
  const legible = lines.filter(
    ({ text, confidence }) => confidence >= LEAST_CONFIDENCE || /\d{4}/.test(text),
  );
  const rows = inRows(legible).map((row) =>
    row.map(({ text, confidence, chances, x, y, length, thickness }) => ({
      text,
      confidence,
      chances,
      left: (x - length / 2) / page.width,
      top: (y - thickness / 2) / page.height,
      width: length / page.width,
      height: thickness / page.height,
    })),
  );
  return { slant, rows };
}
