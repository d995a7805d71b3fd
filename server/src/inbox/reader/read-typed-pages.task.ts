import { invalidFields } from '@mohar/domain/contract/refusal';
import { fileTooLarge } from '@mohar/domain/files/refusals';
import {
  MAX_CAUSE_LIST_ROWS,
  MAX_PAPER_PAGES,
  MAX_SCANNED_PAGES,
  MAX_TEXT_BYTES,
} from '@mohar/domain/inbox/limits';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { type Line, lineOf, type PageText, type Piece } from '../../journal/reader/page-text';
import { PdfFile, pdfjs } from '../../journal/reader/pdf-file';
import { describeFaults, numberIn } from '../../tables/cells';
import { readTables } from '../../tables/read-table';
import { type PaperFile, tooMuchPaper, unreadablePaper } from './paper-file';
import type { Cell, PaperPage } from './paper-text';
import { pageOfText, textOfHtml } from './plain-text';

/** As a share of the type size. */
const COLUMN_GAP = 0.9;
/** A scanner or a signature stamps a few typed words on a page that is otherwise a picture. */
const LEAST_TYPED_LETTERS = 80;
const INVISIBLE_TEXT = 3;
const DAY_SERIAL = /^\d{5}(\.\d+)?$/;

const CAUSE_LIST = {
  number: {
    headers: [
      'Application No',
      'Application Number',
      'Appl No',
      'Appln No',
      'App No',
      'TM Application No',
      'TM No',
      'Trade Mark No',
      'Application',
    ],
  },
  day: {
    headers: [
      'Hearing Date',
      'Date of Hearing',
      'Next Hearing Date',
      'Hearing On',
      'Hearing Date and Time',
      'Date',
    ],
  },
  time: { headers: ['Slot', 'Time', 'Hearing Time', 'Time Slot', 'Hearing Slot'], optional: true },
  place: { headers: ['Office', 'Location', 'Venue', 'Place'], optional: true },
  link: { headers: ['Link', 'Hearing Link', 'VC Link', 'Meeting Link'], optional: true },
} as const;

function cellsOf({ page, pieces }: Line, sheet: PageText): Cell[] {
  const runs: [Piece, ...Piece[]][] = [];
  for (const [at, piece] of pieces.entries()) {
    const last = pieces[at - 1];
    if (last && piece.x - last.x - last.width < COLUMN_GAP * piece.size) runs.at(-1)?.push(piece);
    else runs.push([piece]);
  }
  return runs
    .map((run) => lineOf(page, run))
    .map(({ text, x, y, width, size }) => ({
      text,
      left: x / sheet.width,
      top: (y - size) / sheet.height,
      width: width / sheet.width,
      height: (1.3 * size) / sheet.height,
    }));
}

/** A scanner's own reading lies unseen over the picture, and does not say where it was unsure. */
async function hasScannersText(file: PdfFile, number: number): Promise<boolean> {
  const { fnArray, argsArray } = await (await file.page(number)).getOperatorList();
  return fnArray.some(
    (operator, at) => operator === pdfjs.OPS.setTextRenderingMode && argsArray[at][0] === INVISIBLE_TEXT,
  );
}

async function pagesOfPdf(bytes: Uint8Array): Promise<PaperPage[]> {
  const file = await PdfFile.open(bytes);
  try {
    if (file.pageCount > MAX_PAPER_PAGES)
      throw tooMuchPaper(phrase('inbox.tooManyPages', { most: MAX_PAPER_PAGES }));
    const pages: PaperPage[] = [];
    for (let number = 1; number <= file.pageCount; number++) {
      const sheet = await file.text(number).catch(() => undefined);
      const letters = sheet?.lines.flatMap(({ text }) => text.match(/[a-z\d]/gi) ?? []).length ?? 0;
      const isTyped =
        letters >= LEAST_TYPED_LETTERS &&
        (file.pageCount > MAX_SCANNED_PAGES || !(await hasScannersText(file, number)));
      pages.push({ number, rows: sheet && isTyped ? sheet.lines.map((line) => cellsOf(line, sheet)) : [] });
    }
    return pages;
  } finally {
    await file.close();
  }
}

async function pageOfTable(bytes: Uint8Array): Promise<PaperPage> {
  const tables = await readTables(bytes, {
    columns: CAUSE_LIST,
    maxRows: MAX_CAUSE_LIST_ROWS,
    maxBytes: MAX_TEXT_BYTES,
  });
  if (tables.length === 0) throw unreadablePaper(say('inbox.noRows'));
  const rows = tables
    .flatMap((table) => table.rows)
    .map(({ line, cells }) => {
      try {
        if (DAY_SERIAL.test(cells.day)) throw invalidFields({ day: say('inbox.dayAsNumber') });
        return [numberIn(cells.number, 'number'), cells.day, cells.time, cells.place, cells.link];
      } catch (error) {
        throw unreadablePaper(
          say('inbox.faultyLine', { line, fault: describeFaults(error, cells, CAUSE_LIST) }),
        );
      }
    });
  return {
    number: 1,
    rows: [Object.values(CAUSE_LIST).map(({ headers }) => headers[0]), ...rows].map((row, top) =>
      row.map((text, left) => ({ text: text || '-', left, top, width: 1, height: 1 })),
    ),
  };
}

/** The text that a file holds as text. A page with no rows is a picture, still to be read. */
export default async function readTypedPages({ format, bytes }: PaperFile): Promise<PaperPage[]> {
  if (format === 'pdf') return pagesOfPdf(bytes);
  if (format === 'picture') return [{ number: 1, rows: [] }];
  if (format === 'table') return [await pageOfTable(bytes)];
  if (bytes.length > MAX_TEXT_BYTES) throw fileTooLarge(MAX_TEXT_BYTES);
  const text = new TextDecoder().decode(bytes);
  return [pageOfText(format === 'page' ? textOfHtml(text) : text)];
}
