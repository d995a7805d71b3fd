import { decodeLogo, shapeOf } from './describe-logo.task';
import { onPaper, type Pixels } from './pixels';
import { inRows, readLines, type ReadStrip, SURE_READING } from './read-lines';

export interface LogoReading {
  /** Its largest words, or '' when none can be read. */
  mark: string;
  /** Every legible row, top to bottom. */
  lines: string[];
  isUnsure: boolean;
  shape: Buffer;
}

/** The second size finds what the first cannot: small words round a large drawing. */
const SEARCH_SIDES = [288, 512];
const MARGIN_SHARE = 0.08;
const MOST_LINES = 8;
const MOST_WORDS = 10;
const LEAST_CONFIDENCE = 0.6;
/** Lines under this share of the tallest one's height are a slogan or small print. */
const MAIN_HEIGHT = 0.6;
// Parts of a drawing are often taken for a single letter.
const TWO_LETTERS = /[\p{L}\p{N}].*[\p{L}\p{M}\p{N}]/u;

function tidied(line: ReadStrip): ReadStrip {
  const text = line.text
    .replace(/®|^[^\p{L}\p{N}]+|(\sTM)?[^\p{L}\p{M}\p{N}]*$/gu, '')
    // Among capitals, a bare upright stroke is an I.
    .replace(/\b(?:l*[A-Z]){2}[A-Zl]*\b/g, (word) => word.replaceAll('l', 'I'));
  return { ...line, text };
}

function rowsOf(lines: readonly ReadStrip[]): string[] {
  return inRows(lines).map((row) => row.map(({ text }) => text).join(' '));
}

/** Thickest first. */
async function linesIn(picture: Pixels): Promise<ReadStrip[]> {
  const stretch = Math.max(picture.width / picture.height, picture.height / picture.width);
  let doubtful: ReadStrip[] = [];
  for (const side of SEARCH_SIDES) {
    const lines = (await readLines(picture, side * Math.sqrt(stretch), MOST_LINES))
      .map(tidied)
      .filter(({ text }) => TWO_LETTERS.test(text) && text !== 'TM');
    if (lines.some(({ confidence }) => confidence >= SURE_READING)) return lines;
    if (doubtful.length === 0) doubtful = lines;
  }
  return doubtful;
}

function wordsOf(found: readonly ReadStrip[]): Omit<LogoReading, 'shape'> {
  const legible = found.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE);
  // Two large initials do not make the name beside them small print.
  const tallest = legible.find(({ text }) => text.length > 2) ?? legible[0];
  const isMain = ({ thickness }: ReadStrip): boolean => thickness >= MAIN_HEIGHT * (tallest?.thickness ?? 0);
  return {
    mark: rowsOf(legible.filter(isMain)).join(' ').split(' ').slice(0, MOST_WORDS).join(' '),
    lines: rowsOf(legible),
    isUnsure: !tallest || found.filter(isMain).some(({ confidence }) => confidence < SURE_READING),
  };
}

/** A logo's words, in Latin and Devanagari letters, and its shape. */
export async function readLogo(file: Uint8Array): Promise<LogoReading> {
  const logo = await decodeLogo(file);
  const longestSide = Math.max(logo.width, logo.height);
  const scale = Math.max(1, Math.max(...SEARCH_SIDES) / longestSide);
  const picture = await onPaper(logo, scale, Math.ceil(MARGIN_SHARE * longestSide * scale));
  return { ...wordsOf(await linesIn(picture)), shape: await shapeOf(logo) };
}
