import { readAllPages } from '../platform/paging';
import type { Work } from '../platform/work';
import type { FileStore } from './file-store';

export interface ReEncryption {
  rewritten: number;
  /** While there are any, the older keys must stay in the settings. */
  failures: { fileId: string; reason: string }[];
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
        await files.replace(work, id, await files.find(work, id));
        result.rewritten += 1;
      } catch (error) {
        result.failures.push({ fileId: id, reason: (error as Error).message });
      }
    }
  }
  return result;
}
