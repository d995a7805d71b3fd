import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { FileStore } from '../files/file-store';
import type { RegisterSource } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { addRegisterEntries, type NewRegisterEntry } from '../register/add-register-entries';
import { addCorrigenda } from '../register/corrigenda';
import type { Batch } from './reader/batch';
import { ReaderProcess } from './reader/reader-process';

interface Reading {
  id: string;
  source: RegisterSource;
  fileId: string;
  readTo: number;
}

async function storeBatch(
  work: Work,
  files: FileStore,
  { id, source }: Reading,
  batch: Batch,
): Promise<void> {
  const entries: NewRegisterEntry[] = [];
  for (const { picture, ...entry } of batch.entries)
    entries.push({ ...entry, pictureId: picture && (await files.save(work, picture)) });

  await inTransaction(work, async ({ db }) => {
    await db
      .updateTable('journalImports')
      .set((row) => ({
        readTo: batch.readTo,
        total: batch.total,
        entries: row('entries', '+', entries.length),
        crashes: 0,
      }))
      .where('id', '=', id)
      .where('readTo', '<', batch.readTo)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error('Another process has taken over this import'));
    const [first] = entries;
    if (first && source === 'journal') {
      await db
        .updateTable('registerImports')
        .set({ journalNo: first.journalNo, publishedOn: first.publishedOn })
        .where('id', '=', id)
        .where('journalNo', 'is', null)
        .execute();
    }
    await addRegisterEntries(db, id, entries);
    await addCorrigenda(db, id, batch.corrigenda ?? []);
    if (batch.remarks.length === 0) return;
    await db
      .insertInto('journalRemarks')
      .values(batch.remarks.map((remark) => ({ ...remark, importId: id })))
      .execute();
  });
}

/** Reads the stored file onwards from where it was left. */
export async function importEntries(
  work: Work,
  files: FileStore,
  reading: Reading,
  stopping?: AbortSignal,
): Promise<void> {
  const path = join(tmpdir(), `mohar-journal-${crypto.randomUUID()}`);
  // A PDF is read out of order, which the encrypted store cannot serve.
  const copy = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(copy, await files.open(work, reading.fileId), { signal: stopping });
    const reader = new ReaderProcess({ descriptor: copy.fd, stopping });
    // As a stream, the next batch is read while this one is stored.
    const batches = Readable.from(reader.batches(reading.source, reading.readTo, work.now), {
      highWaterMark: 1,
    });
    for await (const batch of batches) await storeBatch(work, files, reading, batch);
  } finally {
    await copy.close();
  }
}
