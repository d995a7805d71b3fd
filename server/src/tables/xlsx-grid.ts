import { Refusal } from '@mohar/domain/contract/refusal';
import { strFromU8, unzipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/universal';
import { byCompleteness, findHeader, HEADER_SEARCH_ROWS, type TableColumns } from './find-header';
import type { Grid, TableLimits } from './grid';
import { tableTooLarge, tooManyRows, unreadableTable } from './table-refusals';

const UNPACKED_BYTES_PER_BYTE = 8;
const MOST_CELLS = 20_000_000;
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

/** The library unpacks everything and fills in every empty cell, so a tiny file could exhaust memory. */
function refuseOversized(file: Uint8Array, { maxRows, maxBytes }: TableLimits): void {
  let room = maxBytes * UNPACKED_BYTES_PER_BYTE;
  const parts = unzipSync(file, {
    filter: ({ size, originalSize }) => {
      room -= Math.max(size, originalSize);
      if (room < 0)
        throw tableTooLarge('This workbook holds too much. Copy only the rows needed to a new one.');
      return true;
    },
  });
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    if (!xml.includes('sheetData')) continue;
    // A rough count, with room for titles and ruling, spares parsing a sheet that is plainly too long.
    const filledRows = xml.split('</row>').filter((row) => FILLED_CELL.test(row)).length;
    if (filledRows > 2 * maxRows + HEADER_SEARCH_ROWS) throw tooManyRows(maxRows);
    if (!(extentOf(xml) <= MOST_CELLS)) {
      throw tableTooLarge('A sheet has cells far outside the table. Copy only the table to a new workbook.');
    }
  }
}

async function sheetsOf(file: Uint8Array, limits: TableLimits): Promise<Sheet[]> {
  try {
    refuseOversized(file, limits);
    return await readWorkbook(new Uint8Array(file).buffer);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableTable('This file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV.');
  }
}

function cellText(cell: unknown): string {
  // A date cell has no zone, and the library hands it over as UTC.
  return cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');
}

export async function xlsxGrid<Key extends string>(
  file: Uint8Array,
  columns: TableColumns<Key>,
  limits: TableLimits,
): Promise<Grid<Key>> {
  const grids = (await sheetsOf(file, limits))
    .map(({ sheet, data }) => {
      const rows = data.map((row) => row.map(cellText));
      const header = findHeader(rows, columns);
      const body = rows.map((cells, index) => ({ line: index + 1, cells })).slice(header.rowIndex + 1);
      return { sheet, header, body };
    })
    .sort((a, b) => byCompleteness(a.header, b.header));

  const [table, second] = grids.filter(({ header, body }) => header.missing.length === 0 && body.length > 0);
  if (table && second) {
    throw unreadableTable(`The sheets “${table.sheet}” and “${second.sheet}” both hold rows. Keep one.`);
  }
  return table ?? grids[0] ?? { header: findHeader([], columns), body: [] };
}
