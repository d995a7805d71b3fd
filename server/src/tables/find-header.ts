import type { Refusal } from '@mohar/domain/contract/refusal';
import { monthFirstDates, unreadableTable } from './table-refusals';

export interface TableColumn {
  /** Accepted spellings, whatever their case and punctuation. An earlier one wins; messages use the first. */
  headers: readonly [string, ...string[]];
  /** The file may lack this column, whose cells then read as ''. */
  optional?: boolean;
}

export type TableColumns<Key extends string> = Record<Key, TableColumn>;

export interface Header<Key extends string> {
  rowIndex: number;
  cells: readonly string[];
  positions: Map<Key, number>;
  /** Names of the required columns that the row lacks. */
  missing: string[];
}

/** How far down a header is looked for. */
export const HEADER_SEARCH_ROWS = 50;

// As in "Class(es)" and "Filed on (DD/MM/YYYY)".
const HINT = /\((e?s|optional|required|[dmy ./-]+)\)/g;
const MONTH_FIRST_HINT = /\(mm?\W?d/i;

export function headerKey(cell: string): string {
  return cell
    .toLowerCase()
    .replace(HINT, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function readAsHeader<Key extends string>(
  cells: readonly string[],
  rowIndex: number,
  columns: TableColumns<Key>,
): Header<Key> {
  const names = cells.map(headerKey);
  const header: Header<Key> = { rowIndex, cells, positions: new Map(), missing: [] };
  for (const [key, { headers, optional }] of Object.entries(columns) as [Key, TableColumn][]) {
    const position = headers.map((spelling) => names.indexOf(headerKey(spelling))).find((at) => at >= 0);
    if (position !== undefined) header.positions.set(key, position);
    else if (!optional) header.missing.push(headers[0]);
  }
  return header;
}

/** Orders headers from the most complete to the least. */
export function byCompleteness(a: Header<string>, b: Header<string>): number {
  return a.missing.length - b.missing.length || b.positions.size - a.positions.size;
}

/** The row that comes closest to being the header. It is one only if nothing is `missing`. */
export function findHeader<Key extends string>(
  rows: readonly (readonly string[])[],
  columns: TableColumns<Key>,
): Header<Key> {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, at) => readAsHeader(cells, at, columns));
  return candidates.sort(byCompleteness)[0] ?? readAsHeader([], 0, columns);
}

export function headerFault({ cells, positions, missing }: Header<string>): Refusal | undefined {
  const names = missing.map((name) => `“${name}”`).join(', ');
  if (positions.size === 0) return unreadableTable(`No header row was found. Add one that names ${names}.`);
  if (missing.length > 0) return unreadableTable(`The header row lacks ${names}.`);

  const monthFirst = [...positions.values()].find((at) => MONTH_FIRST_HINT.test(cells[at] ?? ''));
  if (monthFirst !== undefined) return monthFirstDates(`as “${cells[monthFirst]}” says`);

  const keys = cells.map(headerKey);
  const doubled = [...positions.values()].find((at) => keys.lastIndexOf(keys[at] ?? '') !== at);
  return doubled === undefined
    ? undefined
    : unreadableTable(`Two columns are named “${cells[doubled]}”. Rename or remove one.`);
}
