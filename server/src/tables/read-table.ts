import { setImmediate as nextTurn } from 'node:timers/promises';
import { csvGrid } from './csv-grid';
import { headerFault, headerKey, type TableColumns } from './find-header';
import type { TableLimits } from './grid';
import { tooManyBytes, tooManyRows, unreadableTable } from './table-refusals';
import { xlsxGrid } from './xlsx-grid';

export interface TableLayout<Key extends string> extends TableLimits {
  columns: TableColumns<Key>;
}

export interface TableRow<Key extends string> {
  /** Where the user finds the row in their own file. */
  line: number;
  /** Trimmed text, with '' for an empty cell and `YYYY-MM-DD` for a date cell. */
  cells: Record<Key, string>;
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const ROWS_PER_TURN = 2000;

function tidy(cell: string = ''): string {
  // The apostrophe is how a CSV writer, ours included, keeps a spreadsheet from running the text.
  return cell
    .replace(/[\u0000\u200b\ufeff]/g, '')
    .replace(/\u00a0/g, ' ')
    .trim()
    .replace(/^'(?=[=+@-])/, '')
    .normalize();
}

/** The rows of a CSV, TSV or XLSX file, or a Refusal that says why there are none to give. */
export async function readTable<Key extends string>(
  file: Uint8Array,
  { columns, maxRows, maxBytes }: TableLayout<Key>,
): Promise<TableRow<Key>[]> {
  if (file.length === 0) throw unreadableTable('This file is empty.');
  if (file.length > maxBytes) throw tooManyBytes(maxBytes);
  const { header, body } = ZIP_SIGNATURE.equals(file.subarray(0, ZIP_SIGNATURE.length))
    ? await xlsxGrid(file, columns, { maxRows, maxBytes })
    : csvGrid(file, columns);
  const fault = headerFault(header);
  if (fault) throw fault;

  const keys = Object.keys(columns) as Key[];
  const headerCells = [...header.positions.values()].map((at) => ({
    at,
    name: headerKey(header.cells[at] ?? ''),
  }));
  const rows: TableRow<Key>[] = [];
  let seen = 0;
  for (const { line, cells } of body) {
    if (++seen % ROWS_PER_TURN === 0) await nextTurn();
    // A row of dashes or other ruling counts as empty.
    const width = cells.findLastIndex((cell) => headerKey(cell) !== '') + 1;
    if (width === 0) continue;
    const repeatsHeader = headerCells.every(({ at, name }) => headerKey(cells[at] ?? '') === name);
    if (repeatsHeader) continue;
    if (width > header.cells.length) {
      throw unreadableTable(
        `Line ${line} has more cells than the header. Put quotation marks around text that holds the separator.`,
      );
    }
    if (rows.length === maxRows) throw tooManyRows(maxRows);
    const named = keys.map((key) => [key, tidy(cells[header.positions.get(key) ?? -1])]);
    rows.push({ line, cells: Object.fromEntries(named) as Record<Key, string> });
  }
  return rows;
}
