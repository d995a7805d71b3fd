import type { Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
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

// As in "Class(es)", "Filed on (DD/MM/YYYY)" and "Status as on 31.03.2026".
const HINT = /\((e?s|optional|required|if any|[dmy ./-]+)\)|(?<=^status\W+)as (on|of|at) .*\d.*/g;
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
  const found = {
    headers: cells
      .filter(headerKey)
      .slice(0, 100)
      .map((cell) => cell.slice(0, 100)),
  };
  if (positions.size === 0) return unreadableTable(phrase('tables.noHeader', { names }), found);
  if (missing.length > 0) return unreadableTable(phrase('tables.headerLacks', { names }), found);

  const monthFirst = [...positions.values()].find((at) => MONTH_FIRST_HINT.test(cells[at] ?? ''));
  if (monthFirst !== undefined) return monthFirstDates('header', cells[monthFirst] ?? '');

  const keys = cells.map(headerKey);
  const doubled = [...positions.values()].find((at) => keys.lastIndexOf(keys[at] ?? '') !== at);
  return doubled === undefined
    ? undefined
    : unreadableTable(phrase('tables.doubledColumn', { name: cells[doubled] ?? '' }));
}
