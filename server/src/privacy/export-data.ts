import { parse } from 'node:path';
import { Readable } from 'node:stream';
import { notFound } from '@mohar/domain/contract/refusal';
import { savedFileName } from '@mohar/domain/documents/names';
import { formatInstant, HOUR_MS } from '@mohar/domain/india/dates';
import type { FileStore } from '../files/file-store';
import { streamZip, type ZipEntry } from '../files/stream-zip';
import { invoiceFilesOf } from '../invoices/invoice-files-of';
import { readAllPages } from '../platform/paging';
import { limitTries } from '../platform/rate-limits';
import type { Work } from '../platform/work';
import { recordEntries } from './export-records';

const EXPORTS_AN_HOUR = 10;

function guide(now: Date): string {
  return `Your data in Mohar, as it stood on ${formatInstant(now)}, Indian time.

documents/  Every file in your vault, by folder.
invoices/   Your invoices and credit notes.
records/    Your profile, matters, orders, chats, calls and the rest, as JSON. Any text editor opens these.

In the records, amounts are in paise (100 to the rupee), and times that end in Z are UTC, 5 hours 30 minutes
behind India. Records point to each other by id: a matterId is the id of an entry in matters.json.

The privacy notice, under Help in the app, says why we hold this data and who receives it.
`;
}

/** Numbers a repeated name. Most file systems ignore case, so names that differ only by it are repeats. */
function claimPath(taken: Set<string>, folder: string, fileName: string): string {
  const { name, ext } = parse(savedFileName(fileName));
  let path = `documents/${folder}/${name}${ext}`;
  for (let copy = 2; taken.has(path.toLowerCase()); copy++)
    path = `documents/${folder}/${name} (${copy})${ext}`;
  taken.add(path.toLowerCase());
  return path;
}

async function* entriesOf(work: Work, files: FileStore, userId: string): AsyncGenerator<ZipEntry> {
  yield { path: 'README.txt', content: Readable.from(guide(work.now)), compress: true };
  yield* recordEntries(work, userId);
  for await (const { name, content } of invoiceFilesOf(work, userId))
    yield { path: `invoices/${name}`, content: Readable.from(content), compress: false };

  const taken = new Set<string>();
  const vault = work.db
    .selectFrom('documents')
    .select(['fileId', 'folder', 'name'])
    .where('userId', '=', userId);
  for await (const documents of readAllPages(vault, { by: ['position'], direction: 'asc' })) {
    for (const { fileId, folder, name } of documents)
      yield {
        path: claimPath(taken, folder, name),
        content: await files.open(work, fileId),
        compress: false,
      };
  }
}

export function limitExports(work: Work, counted: 'links' | 'downloads', userId: string): Promise<void> {
  return limitTries(work, `export ${counted} of ${userId}`, EXPORTS_AN_HOUR, HOUR_MS);
}

export async function exportData(work: Work, files: FileStore, sessionId: string): Promise<Readable> {
  const { userId } = await work.db
    .selectFrom('sessions')
    .select('userId')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => notFound('download'));
  await limitExports(work, 'downloads', userId);
  return streamZip(entriesOf(work, files, userId));
}
