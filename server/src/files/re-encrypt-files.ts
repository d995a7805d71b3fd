import { readAllPages } from '../platform/paging';
import { inTransaction, type Work } from '../platform/work';
import type { FileStore } from './file-store';

export interface ReEncryption {
  rewritten: number;
  /** While there are any, the older keys must stay in the settings. */
  failures: { fileId: string; reason: string }[];
}

// Some S3 servers lose an object when a put over it fails. So the file is copied, the two rows trade
// objects, and the sweep removes the old one.
async function reEncrypt(work: Work, files: FileStore, fileId: string): Promise<void> {
  const copyId = await files.save(work, await files.find(work, fileId));
  await inTransaction(work, async ({ db }) => {
    const pair = await db
      .selectFrom('files')
      .select(['id', 'storageKey', 'keyId'])
      .where('id', 'in', [fileId, copyId])
      .forNoKeyUpdate()
      .execute();
    if (pair.length < 2) throw new Error('It was deleted while it was being copied');
    for (const { id, ...object } of pair) {
      await db
        .updateTable('files')
        .set(object)
        .where('id', '=', id === fileId ? copyId : fileId)
        .execute();
    }
    await db.updateTable('files').set({ reservedUntil: null }).where('id', '=', copyId).execute();
  });
}

/** Brings every file under the first key. Safe beside running servers, and resumes where it stopped. */
export async function reEncryptFiles(work: Work, files: FileStore): Promise<ReEncryption> {
  const result: ReEncryption = { rewritten: 0, failures: [] };
  const outdated = work.db
    .selectFrom('files')
    .select('id')
    .where('keyId', '!=', files.currentKeyId)
    .where((where) => where('holders', '>', 0).or('reservedUntil', '>', work.now));
  for await (const page of readAllPages(outdated, { by: ['id'], direction: 'asc' })) {
    for (const { id } of page) {
      try {
        await reEncrypt(work, files, id);
        result.rewritten += 1;
      } catch (error) {
        result.failures.push({ fileId: id, reason: (error as Error).message });
      }
    }
  }
  return result;
}
