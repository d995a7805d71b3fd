import Papa from 'papaparse';
import { inTurns } from '../platform/in-turns';

export type CsvCell = string | number | boolean | null | undefined;

// papaparse's own pattern misses a formula that runs over several lines or follows a space.
const FORMULA_START = /^(\s*[=+@-]|[\t\r])/;

type Rows = readonly (readonly CsvCell[])[];

function linesOf(rows: Rows): string {
  return `${Papa.unparse([...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}

/** CSV in which text stays text. It opens with a byte-order mark, without which Excel garbles ₹ and Hindi. */
export function writeCsv(headers: readonly string[], rows: Rows): string {
  return Papa.BYTE_ORDER_MARK + linesOf([headers, ...rows]);
}

/** The same for any number of records: it writes a few at a time, and lets other requests in between. */
export async function tabulate<Item>(
  columns: Record<string, (item: Item) => CsvCell>,
  pages: AsyncIterable<readonly Item[]>,
): Promise<Buffer> {
  const cells = Object.values(columns);
  const parts = [Buffer.from(writeCsv(Object.keys(columns), []))];
  for await (const page of pages) {
    for await (const items of inTurns(page)) {
      const rows = items.map((item) => cells.map((cellOf) => cellOf(item)));
      parts.push(Buffer.from(linesOf(rows)));
    }
  }
  return Buffer.concat(parts);
}
