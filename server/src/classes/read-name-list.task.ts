import { MAX_NAME_LIST_BYTES } from '@mohar/domain/grounds/contract';
import { say } from '@mohar/domain/wording/phrase';
import { headerKey } from '../tables/find-header';
import { readTable } from '../tables/read-table';
import { unreadableTable } from '../tables/table-refusals';

const MAX_NAME_LENGTH = 200;
const HEADERS = [
  'Name',
  'Mark',
  'Trade mark',
  'Well-known mark',
  'Well-known trade mark',
  'INN',
  'Drug',
  'Drug name',
  'Geographical indication',
  'Geographical indications',
  'GI name',
] as const;
const LAYOUT = { columns: { name: { headers: HEADERS } }, maxRows: 30_000, maxBytes: MAX_NAME_LIST_BYTES };

/** A bare list has no header, and no separator on most of its lines. */
function isBareList(file: Uint8Array): boolean {
  const lines = new TextDecoder()
    .decode(file)
    .trim()
    .split(/[\r\n]+/, 50);
  const hasHeader = lines
    .flatMap((line) => line.split(/[,;|\t]/))
    .some((cell) => HEADERS.some((header) => headerKey(header) === headerKey(cell)));
  return (
    !file.includes(0) && !hasHeader && 2 * lines.filter((line) => /[,;|\t]/.test(line)).length < lines.length
  );
}

export default async function readNameList(file: Uint8Array): Promise<string[]> {
  const isBare = isBareList(file);
  // With a tab in the header, a comma stays part of its name.
  const rows = await readTable(isBare ? Buffer.concat([Buffer.from('Name\tNote\n'), file]) : file, LAYOUT);
  const long = rows.find(({ cells }) => cells.name.length > MAX_NAME_LENGTH);
  if (long)
    throw unreadableTable(
      say('names.list.tooLong', { line: long.line - Number(isBare), most: MAX_NAME_LENGTH }),
    );
  const names = rows
    .map(({ cells }) =>
      cells.name
        .replace(/\([^()]*\)/g, ' ')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
  if (names.length === 0) throw unreadableTable(say('names.list.empty'));
  return [...new Set(names)];
}
