import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { FileStore } from '../files/file-store';
import { announce, type Hook } from '../platform/hooks';
import type { RegisterSource } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { addRegisterEntries, type NewRegisterEntry } from '../register/add-register-entries';
import { addCorrigenda } from '../register/corrigenda';
import type { Batch } from './reader/batch';
import { ReaderProcess } from './reader/reader-process';
import { repairLogos } from './reread-logos';

interface Reading {
  id: string;
  source: RegisterSource;
  fileId: string;
  readTo: number;
}

export const journalBatchStored: Hook<Batch> = { name: 'journal.batch-stored' };

/** Multi-class and international applications have parts of their own, so they prove no class part present. */
function classesPrintedIn({ entries }: Batch): number[] {
  return entries.flatMap(({ classes, isInternational }) =>
    isInternational || classes.length > 1 ? [] : classes,
  );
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
  await repairLogos(work, files, entries);

  await inTransaction(work, async (work) => {
    const { db } = work;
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
        .set({
          journalNo: sql`coalesce(journal_no, ${first.journalNo})`,
          publishedOn: sql`coalesce(published_on, ${first.publishedOn})`,
          printedClasses: sql`array(select distinct unnest(printed_classes || ${classesPrintedIn(batch)}::smallint[]))`,
        })
        .where('id', '=', id)
        .execute();
    }
    await addRegisterEntries(db, id, entries);
    await addCorrigenda(db, id, batch.corrigenda ?? []);
    if (source === 'journal') await announce(work, journalBatchStored, batch);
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
