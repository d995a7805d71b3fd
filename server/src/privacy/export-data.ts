import { WHO_MAY } from '@mohar/domain/access/permissions';
import { parse } from 'node:path';
import { Readable } from 'node:stream';
import { notFound } from '@mohar/domain/contract/refusal';
import { savedFileName } from '@mohar/domain/documents/names';
import { HOUR_MS } from '@mohar/domain/india/dates';
import type { FileStore } from '../files/file-store';
import { streamZip, type ZipEntry } from '../files/stream-zip';
import { invoiceFilesOf } from '../invoices/invoice-files-of';
import { presentRole, readAccess } from '../platform/access/members';
import { readAllPages } from '../platform/paging';
import { limitTries } from '../platform/rate-limits';
import type { Work } from '../platform/work';
import { recordEntries } from './export-records';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { chosenLanguage } from '../accounts/users';
import { say } from '@mohar/domain/wording/phrase';

const EXPORTS_AN_HOUR = 10;

/** Numbers a repeated name. Most file systems ignore case, so names that differ only by it are repeats. */
function claimPath(taken: Set<string>, folder: string, fileName: string): string {
  const { name, ext } = parse(savedFileName(fileName));
  let path = `documents/${folder}/${name}${ext}`;
  for (let copy = 2; taken.has(path.toLowerCase()); copy++)
    path = `documents/${folder}/${name} (${copy})${ext}`;
  taken.add(path.toLowerCase());
  return path;
}

async function* entriesOf(work: Work, files: FileStore, personId: string): AsyncGenerator<ZipEntry> {
  const userId = (await readAccess(work, personId))?.accountId ?? personId;
  const language = await chosenLanguage(work, personId);
  const readMe = inLanguage(language, () => say('myData.readMe', { at: work.now.toISOString() }));
  yield { path: 'README.txt', content: Readable.from(readMe), compress: true };
  yield* recordEntries(work, personId, userId, language);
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
        // An entry that has begun cannot be taken back.
        content: (await files.isWhole(work, fileId)) ? await files.open(work, fileId) : undefined,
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
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('sessions.id', '=', sessionId)
    .where(presentRole, 'in', WHO_MAY.exportAccount)
    .executeTakeFirstOrThrow(() => notFound('download'));
  await limitExports(work, 'downloads', userId);
  return streamZip(entriesOf(work, files, userId), await chosenLanguage(work, userId));
}
