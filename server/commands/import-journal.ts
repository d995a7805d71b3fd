import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { type FileHandle, open } from 'node:fs/promises';
import { basename } from 'node:path';
import { emptyFile } from '@mohar/domain/files/refusals';
import { SECOND_MS } from '@mohar/domain/india/dates';
import type { Remark } from '@mohar/domain/journal/contract';
import {
  describeReading,
  POSITION_NAMES,
  tallyRemarks,
  whyNothingWasRead,
} from '@mohar/domain/journal/report';
import { Command } from 'commander';
import { systemClock } from '../adapters/system-clock';
import { findImport, readReport } from '../src/journal/find-imports';
import { unreadableFile } from '../src/journal/reader/batch';
import { ReaderProcess } from '../src/journal/reader/reader-process';
import { advanceImport } from '../src/journal/run-import';
import { HEAD_BYTES, sourceOf, startImport } from '../src/journal/start-import';
import type { RegisterSource } from '../src/platform/tables';
import type { Work } from '../src/platform/work';
import { openFileStore } from './open-file-store';
import { withDatabase } from './with-database';

interface LocalFile {
  path: string;
  handle: FileHandle;
  head: Buffer;
  sizeBytes: number;
}

const PROGRESS_EVERY_MS = 5 * SECOND_MS;

async function openFile(path: string): Promise<LocalFile> {
  try {
    const handle = await open(path);
    const { buffer: head } = await handle.read({ buffer: Buffer.alloc(HEAD_BYTES), position: 0 });
    return { path, handle, head, sizeBytes: (await handle.stat()).size };
  } catch (error) {
    throw unreadableFile(`Cannot read the file (${(error as Error).message}).`);
  }
}

/** Entries go to standard output, and the report to standard error. */
async function printEntries(file: LocalFile, source: RegisterSource, readLogos: boolean): Promise<void> {
  const reader = new ReaderProcess({ descriptor: file.handle.fd });
  const remarks: Remark[] = [];
  const counts = { total: 0, entries: 0, logos: 0 };
  for await (const batch of reader.batches(source, 0, systemClock.now())) {
    for (const {
      applicationNo,
      mark,
      classes,
      filedOn = null,
      proprietor,
      goods,
      picture,
    } of batch.entries) {
      const words = picture && readLogos && (await reader.readLogo(picture));
      const read = words ? { mark: words, readFromPicture: true } : {};
      console.log(JSON.stringify({ applicationNo, mark, classes, filedOn, proprietor, goods, ...read }));
      if (picture) counts.logos += 1;
    }
    for (const { position, kind, reason } of batch.remarks)
      if (kind === 'unread' || kind === 'doubtful')
        console.error(`On ${POSITION_NAMES[source]} ${position}: ${reason}`);
    remarks.push(...batch.remarks);
    counts.entries += batch.entries.length;
    counts.total = batch.total;
  }
  const reading = { ...counts, source, remarks: tallyRemarks(remarks) };
  console.error(describeReading(reading));
  if (counts.logos > 0 && !readLogos)
    console.error(`Logos: ${counts.logos} (--read-logos shows their words)`);
  const failure = whyNothingWasRead(reading);
  if (failure) throw unreadableFile(failure);
  if (reading.remarks.unread.count > 0) process.exitCode = 1;
}

async function printProgress(work: Work, importId: string): Promise<void> {
  const { source, readTo, total, logos, logosTried } = await findImport(work, importId);
  if (logos > 0) console.error(`Reading logo ${logosTried} of ${logos}`);
  else if (total) console.error(`Reading ${POSITION_NAMES[source]} ${readTo} of ${total}`);
}

async function importFile(work: Work, { path, head, sizeBytes }: LocalFile): Promise<void> {
  const files = openFileStore();
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  const file = { name: basename(path), head, sizeBytes, sha256: hash.digest('hex') };
  const importId = await startImport(work, files, { ...file, open: () => createReadStream(path) });
  console.error(`Import ${importId} has begun. If it is stopped, a server or this command resumes it.`);

  const progress = setInterval(() => printProgress(work, importId).catch(console.error), PROGRESS_EVERY_MS);
  try {
    while (await advanceImport(work, importId, { files, clock: systemClock }));
  } finally {
    clearInterval(progress);
  }
  const report = await readReport(work, importId);
  console.log(`${describeReading(report)}\nNew entries: ${report.entriesAdded}`);
  if (report.logos > 0) console.log(`New logos: ${report.logos} (words read in ${report.logosWithWords})`);
  if (report.failure) throw unreadableFile(report.failure);
  if (report.remarks.unread.count === 0) return;
  console.error('Run again with --dry-run to see why some were not read.');
  process.exitCode = 1;
}

export const importJournalCommand = new Command('import-journal')
  .description('import a Trade Marks Journal PDF, or a CSV or XLSX file of register entries')
  .argument('<file>')
  .option('--dry-run', 'print each entry as JSON and add nothing; needs no database')
  .option('--read-logos', 'in a dry run, also read the words in logos, as an import does')
  .action(async (path: string, { dryRun, readLogos = false }: { dryRun?: boolean; readLogos?: boolean }) => {
    const file = await openFile(path);
    try {
      if (file.sizeBytes === 0) throw emptyFile();
      const source = sourceOf(file);
      await (dryRun ? printEntries(file, source, readLogos) : withDatabase((work) => importFile(work, file)));
    } finally {
      await file.handle.close();
    }
  });
