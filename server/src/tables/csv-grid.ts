import { isUtf8 } from 'node:buffer';
import { phrase } from '@mohar/domain/wording/phrase';
import Papa from 'papaparse';
import { byCompleteness, findHeader, HEADER_SEARCH_ROWS, type TableColumns } from './find-header';
import type { Grid, GridRow } from './grid';
import { unreadableTable } from './table-refusals';

const SEPARATORS = [',', '\t', ';', '|'];
const BATCH_ROWS = 5000;
const QUOTED_CELL = /(?<=^|[\t\n])(?:"[^"]*")+(?=[\t\n]|$)/g;

interface Dialect {
  delimiter: string;
  quoteChar: string;
}

/** Excel quotes tab-separated cells. Most other programs never do, which a loose quotation mark gives away. */
function dialectOf(text: string, delimiter: string): Dialect {
  const isUnquoted = delimiter === '\t' && text.replace(QUOTED_CELL, '').includes('"');
  // A file that holds a NUL has been refused already.
  return { delimiter, quoteChar: isUnquoted ? '\0' : '"' };
}

function parseStart(text: string, dialect: Dialect, rows: number): Papa.ParseResult<string[]> {
  // Fast mode would split the whole text into lines, however few are wanted.
  return Papa.parse<string[]>(text, { ...dialect, newline: '\n', preview: rows, fastMode: false });
}

function* rowsAfter(text: string, dialect: Dialect, headerIndex: number): Generator<GridRow> {
  let line = 1;
  let rowIndex = 0;
  for (let rest = text; rest !== '';) {
    const { data, errors, meta } = parseStart(rest, dialect, BATCH_ROWS);
    for (const [index, cells] of data.entries()) {
      if (errors[0]?.row === index) {
        throw unreadableTable(phrase('tables.openQuote', { line }));
      }
      if (rowIndex++ > headerIndex) yield { line, cells };
      line += cells.join('').split('\n').length;
    }
    rest = meta.truncated ? rest.slice(meta.cursor) : '';
  }
}

export function csvGrid<Key extends string>(file: Uint8Array, columns: TableColumns<Key>): Grid<Key> {
  if (!isUtf8(file) || file.includes(0)) {
    throw unreadableTable(phrase('tables.notText'));
  }
  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n');
  // Title rows mislead papaparse's own guess, so the separator is the one that reveals the header.
  const { dialect, header } = SEPARATORS.map((separator) => dialectOf(text, separator))
    .map((candidate) => ({
      dialect: candidate,
      header: findHeader(parseStart(text, candidate, HEADER_SEARCH_ROWS).data, columns),
    }))
    .reduce((best, other) => (byCompleteness(other.header, best.header) < 0 ? other : best));
  return { name: '', header, body: rowsAfter(text, dialect, header.rowIndex) };
}
