import { phrase } from '@mohar/domain/wording/phrase';
import { csvGrid } from './csv-grid';
import { byCompleteness, headerFault, headerKey, type TableColumns } from './find-header';
import type { Grid, TableLimits } from './grid';
import { inSheet, tooManyBytes, tooManyRows, unreadableTable } from './table-refusals';
import { xlsxGrids } from './xlsx-grid';

export interface TableLayout<Key extends string> extends TableLimits {
  columns: TableColumns<Key>;
}

export interface TableRow<Key extends string> {
  /** Where the user finds the row in their own file. */
  line: number;
  /** Trimmed text, with '' for an empty cell and `YYYY-MM-DD` for a date cell. */
  cells: Record<Key, string>;
}

export interface Table<Key extends string> {
  /** The sheet's name, or '' for a text file. */
  name: string;
  rows: TableRow<Key>[];
  /** Each named column that holds anything, with its first value and the keys that it was read under. */
  filled: { header: string; sample: string; keys: Key[] }[];
}

/** A sheet with this many of the columns was meant to be read, so its faults are not passed over. */
const TELLING_COLUMNS = 3;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

function tidy(cell: string = ''): string {
  // The apostrophe is how a CSV writer, ours included, keeps a spreadsheet from running the text.
  return cell
    .replace(/[\u0000\u200b\ufeff]/g, '')
    .replace(/\u00a0/g, ' ')
    .trim()
    .replace(/^'(?=[=+@-])/, '')
    .normalize();
}

function contentOf<Key extends string>(
  { header, body }: Grid<Key>,
  { columns, maxRows }: TableLayout<Key>,
): Omit<Table<Key>, 'name'> {
  const fault = headerFault(header);
  if (fault) throw fault;

  const keys = Object.keys(columns) as Key[];
  const blank = Object.fromEntries(keys.map((key) => [key, ''])) as Record<Key, string>;
  const headerCells = [...header.positions.values()].map((at) => ({
    at,
    name: headerKey(header.cells[at] ?? ''),
  }));
  const rows: TableRow<Key>[] = [];
  const samples: string[] = [];
  for (const { line, cells } of body) {
    // A row of dashes or other ruling counts as empty.
    const width = cells.findLastIndex((cell) => headerKey(cell) !== '') + 1;
    if (width === 0) continue;
    const repeatsHeader = headerCells.every(({ at, name }) => headerKey(cells[at] ?? '') === name);
    if (repeatsHeader) continue;
    if (width > header.cells.length) {
      throw unreadableTable(phrase('tables.tooManyCells', { line }));
    }
    if (rows.length === maxRows) throw tooManyRows(maxRows);
    const named = { ...blank };
    for (const [key, at] of header.positions) named[key] = tidy(cells[at]);
    rows.push({ line, cells: named });
    cells.forEach((cell, at) => (samples[at] ||= cell.trim()));
  }
  const sampled = header.cells.map((name, at) => ({
    header: tidy(name),
    sample: tidy(samples[at]),
    keys: keys.filter((key) => header.positions.get(key) === at),
  }));
  return { rows, filled: sampled.filter(({ header, sample }) => headerKey(header) && sample) };
}

/** The sheets that hold the table. Failing any, the closest, whose header then says what is wrong. */
function meantToBeRead<Key extends string>(grids: Grid<Key>[]): Grid<Key>[] {
  const meant = grids.filter(
    ({ header }) => header.missing.length === 0 || new Set(header.positions.values()).size >= TELLING_COLUMNS,
  );
  return meant.length > 0 ? meant : grids.sort((a, b) => byCompleteness(a.header, b.header)).slice(0, 1);
}

/** Each sheet of a CSV, TSV or XLSX file that has rows, or a Refusal that says what is wrong. For use in a task. */
export async function readTables<Key extends string>(
  file: Uint8Array,
  layout: TableLayout<Key>,
): Promise<Table<Key>[]> {
  const { columns, maxRows, maxBytes } = layout;
  if (file.length === 0) throw unreadableTable(phrase('tables.empty'));
  if (file.length > maxBytes) throw tooManyBytes(maxBytes);
  const grids = ZIP_SIGNATURE.equals(file.subarray(0, ZIP_SIGNATURE.length))
    ? meantToBeRead(await xlsxGrids(file, columns, layout))
    : [csvGrid(file, columns)];
  const tables = grids.map((grid) => ({
    name: grid.name,
    ...inSheet(grids.length > 1 ? grid.name : null, () => contentOf(grid, layout)),
  }));
  if (tables.reduce((sum, { rows }) => sum + rows.length, 0) > maxRows) throw tooManyRows(maxRows);
  return tables.filter(({ rows }) => rows.length > 0);
}

/** For a file that should hold a single table. */
export async function readTable<Key extends string>(
  file: Uint8Array,
  layout: TableLayout<Key>,
): Promise<TableRow<Key>[]> {
  const [table, second] = await readTables(file, layout);
  if (table && second)
    throw unreadableTable(phrase('tables.twoSheets', { first: table.name, second: second.name }));
  return table?.rows ?? [];
}
