import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

// papaparse's own pattern misses a formula that runs over several lines or follows a space.
const FORMULA_START = /^(\s*[=+@-]|[\t\r])/;

/** CSV in which text stays text. It opens with a byte-order mark, without which Excel garbles ₹ and Hindi. */
export function writeCsv(headers: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}
