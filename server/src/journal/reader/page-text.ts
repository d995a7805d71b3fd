/** In points, with `y` the baseline's distance from the top of the page. */
export interface Piece {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  /** Comparable within one page only. */
  font: string;
}

export interface Line extends Piece {
  page: number;
  pieces: Piece[];
}

export interface PageText {
  number: number;
  /** The Journal's own number for the page, which runs on from one part of an issue to the next. */
  printedNumber: number | null;
  width: number;
  height: number;
  /** Top to bottom, without the page number. */
  lines: Line[];
}

// Shares of the type size.
const SAME_LINE = 0.3;
const WORD_GAP = 0.15;
const OVERPRINT = 0.1;
const PARAGRAPH_GAP = 1.3;
// Shares of the page's height.
export const FOOTER_FROM = 0.92;
const FULL_FROM = 0.85;

/** What a glyph with no Unicode meaning extracts as. */
export const LOST_GLYPHS = /[\p{Cc}\p{Co}\p{Cs}\ufffd-\uffff]/gu;

export function lineOf(page: number, [first, ...rest]: [Piece, ...Piece[]]): Line {
  let { text } = first;
  let [last, widest] = [first, first];
  for (const piece of rest) {
    // Bold is sometimes made by printing the same text twice.
    if (piece.text === last.text && piece.x - last.x < OVERPRINT * piece.size) continue;
    text += (piece.x - last.x - last.width > WORD_GAP * piece.size ? ' ' : '') + piece.text;
    if (piece.width > widest.width) widest = piece;
    last = piece;
  }
  return {
    ...widest,
    page,
    pieces: [first, ...rest],
    text: text.replace(/\s+/g, ' ').trim(),
    x: first.x,
    width: last.x + last.width - first.x,
  };
}

export function linesOf(page: number, pieces: Piece[]): Line[] {
  const rows: [Piece, ...Piece[]][] = [];
  for (const piece of pieces.filter(({ text }) => text.trim()).sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && piece.y - row[0].y <= SAME_LINE * piece.size) row.push(piece);
    else rows.push([piece]);
  }
  for (const row of rows) row.sort((a, b) => a.x - b.x);
  return rows.map((row) => lineOf(page, row));
}

export function pageTextOf(page: Pick<PageText, 'number' | 'width' | 'height'>, pieces: Piece[]): PageText {
  const lines = linesOf(page.number, pieces);
  const last = lines.at(-1);
  const footer =
    last && last.y > FOOTER_FROM * page.height && /^(?:page )?(\d{1,6})(?: of \d+)?$/i.exec(last.text);
  return {
    ...page,
    printedNumber: footer ? Number(footer[1]) : null,
    lines: footer ? lines.slice(0, -1) : lines,
  };
}

export function isFull({ lines, height }: PageText): boolean {
  return (lines.at(-1)?.y ?? 0) > FULL_FROM * height;
}

export function haveSameSize(a: Line | undefined, b: Line | undefined): boolean {
  return a !== undefined && b !== undefined && Math.abs(a.size - b.size) < 0.25;
}

export function startsParagraph(line: Line, above: Line): boolean {
  return line.page === above.page && line.y - above.y > PARAGRAPH_GAP * line.size;
}

/** Wrapped lines as one text. */
export function textOf(lines: readonly Line[]): string {
  return lines
    .map(({ text }) => text)
    .join('\n')
    .replace(/(?<=\p{L}-)\n/gu, '')
    .replaceAll('\n', ' ');
}

export function findLine(lines: readonly Line[], pattern: RegExp): Line | undefined {
  return lines.find(({ text }) => pattern.test(text));
}

export function linesBefore(lines: readonly Line[], line: Line | undefined): Line[] {
  return lines.slice(0, line && lines.indexOf(line));
}

export function linesAfter(lines: readonly Line[], line: Line | undefined): Line[] {
  return line ? lines.slice(lines.indexOf(line) + 1) : [];
}
