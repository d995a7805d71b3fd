import { buffer } from 'node:stream/consumers';
import escapeXml from 'escape-html';
import { ZipFile } from 'yazl';

type Cell = string | number | Date | null;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const DAYS_FROM_1900_TO_1970 = 25569;

function columnName(index: number): string {
  return (index >= 26 ? columnName(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${escapeXml(cell)}</t></is></c>`;
  return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + DAYS_FROM_1900_TO_1970}</v></c>`;
}

/** As Excel writes them. */
function hiddenRowsAfter(lastShown: number): string {
  const hidden = (_: unknown, at: number): string =>
    `<row r="${lastShown + at + 1}" hidden="1" x14ac:dyDescent="0.25"/>`;
  return Array.from({ length: 2 ** 20 - lastShown }, hidden).join('');
}

function sheetXml(rows: Cell[][], hideTheRest: boolean): string {
  const body = rows.map((cells, index) => {
    const row = index + 1;
    return `<row r="${row}">${cells.map((cell, at) => cellXml(cell, columnName(at) + row)).join('')}</row>`;
  });
  return `<worksheet><sheetData>${body.join('')}${hideTheRest ? hiddenRowsAfter(rows.length) : ''}</sheetData></worksheet>`;
}

/** An XLSX file with these sheets. A Date, taken in UTC, becomes a date cell. */
export function workbook(sheets: Record<string, Cell[][]>, { hideTheRest = false } = {}): Promise<Buffer> {
  const names = Object.keys(sheets);
  const zip = new ZipFile();
  const add = (path: string, xml: string): void => zip.addBuffer(Buffer.from(xml), `xl/${path}`);
  const tabs = names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`);
  const links = names.map(
    (_, at) => `<Relationship Id="s${at}" Type="${RELATION}/worksheet" Target="s${at}.xml"/>`,
  );
  links.push(`<Relationship Id="styles" Type="${RELATION}/styles" Target="styles.xml"/>`);

  add('workbook.xml', `<workbook xmlns:r="${RELATION}"><sheets>${tabs.join('')}</sheets></workbook>`);
  add('_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`);
  add('styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>');
  Object.values(sheets).forEach((rows, at) => add(`s${at}.xml`, sheetXml(rows, hideTheRest)));
  zip.end();
  return buffer(zip.outputStream);
}
