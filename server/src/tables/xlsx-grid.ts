import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/universal';
import { findHeader, HEADER_SEARCH_ROWS, type TableColumns } from './find-header';
import type { Grid, GridRow, TableLimits } from './grid';
import { tableTooLarge, tooManyRows, unreadableTable } from './table-refusals';

const UNPACKED_BYTES_PER_BYTE = 8;
/** Hiding or colouring the rest of a sheet makes Excel write out all of its million rows. */
const ROOM_FOR_EMPTY_ROWS = 100 * 2 ** 20;
const MOST_CELLS = 20_000_000;
const EMPTY_CELL = /<(?:\w+:)?c(?:\s[^<>]*)?\/>/g;
const EMPTY_ROW = /<(?:\w+:)?row(?:\s[^<>]*)?(?:\/>|>\s*<\/(?:\w+:)?row>)/g;
const FILLED_CELL = /[^>]<\/[vt]>/;
const CELL_ADDRESS = /(?<!xmlns)[\s:]r\s*=\s*["']([A-Z]*)([^"']*)/g;

/** The rectangle from A1 to the sheet's furthest row and column, counted in cells. */
function extentOf(sheetXml: string): number {
  let rows = 1;
  let columns = 1;
  for (const [, letters = '', digits] of sheetXml.matchAll(CELL_ADDRESS)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, column);
  }
  return rows * columns;
}

function holdsTooMuch(): Refusal {
  return tableTooLarge(phrase('tables.holdsTooMuch'));
}

function withoutEmptyRows(sheet: Buffer, maxRows: number): Buffer {
  // Latin-1 carries any bytes through unchanged.
  const xml = sheet.toString('latin1').replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
  // A rough count, with room for titles and ruling, spares parsing a sheet that is plainly too long.
  const filledRows = xml.split('</row>').filter((row) => FILLED_CELL.test(row)).length;
  if (filledRows > 2 * maxRows + HEADER_SEARCH_ROWS) throw tooManyRows(maxRows);
  if (!(extentOf(xml) <= MOST_CELLS)) throw tableTooLarge(phrase('tables.strayCells'));
  return Buffer.from(xml, 'latin1');
}

/** The library unpacks everything and fills in every empty cell, so it is given only what holds something. */
function slimmed(file: Uint8Array, { maxRows, maxBytes }: TableLimits): Uint8Array<ArrayBuffer> {
  let room = maxBytes * UNPACKED_BYTES_PER_BYTE;
  let unpacked = 0;
  const parts = unzipSync(file, {
    filter: ({ size, originalSize }) => {
      unpacked += Math.max(size, originalSize);
      if (unpacked > room + ROOM_FOR_EMPTY_ROWS) throw holdsTooMuch();
      return true;
    },
  });
  const kept = Object.entries(parts).map(([path, { buffer, byteOffset, length }]) => {
    const part = Buffer.from(buffer, byteOffset, length);
    const slim = part.includes('sheetData') ? withoutEmptyRows(part, maxRows) : part;
    room -= slim.length;
    if (room < 0) throw holdsTooMuch();
    return [path, slim];
  });
  return zipSync(Object.fromEntries(kept), { level: 0 });
}

async function sheetsOf(file: Uint8Array, limits: TableLimits): Promise<Sheet[]> {
  try {
    return await readWorkbook(slimmed(file, limits).buffer);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableTable(phrase('tables.damaged'));
  }
}

function cellText(cell: unknown): string {
  // A date cell has no zone, and the library hands it over as UTC.
  return cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');
}

function* rowsAfter(rows: Sheet['data'], headerIndex: number): Generator<GridRow> {
  for (const [index, row] of rows.entries())
    if (index > headerIndex && row.some((cell) => cell !== null))
      yield { line: index + 1, cells: row.map(cellText) };
}

export async function xlsxGrids<Key extends string>(
  file: Uint8Array,
  columns: TableColumns<Key>,
  limits: TableLimits,
): Promise<Grid<Key>[]> {
  return (await sheetsOf(file, limits)).map(({ sheet, data }) => {
    const top = data.slice(0, HEADER_SEARCH_ROWS).map((row) => row.map(cellText));
    const header = findHeader(top, columns);
    return { name: sheet, header, body: rowsAfter(data, header.rowIndex) };
  });
}
