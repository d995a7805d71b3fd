import type { Work } from '../platform/work';
import type { FileStore } from './file-store';

const BATCH = 25;

/** Removes the bytes of deleted documents, purged accounts and uploads that never finished. */
export async function sweepFiles(work: Work, files: FileStore): Promise<void> {
  const unheld = work.db
    .selectFrom('files')
    .select('id')
    .where('holders', '=', 0)
    .where((where) => where('reservedUntil', 'is', null).or('reservedUntil', '<=', work.now))
    .limit(BATCH);
  for (let batch = await unheld.execute(); batch.length > 0; batch = await unheld.execute()) {
    await files.discard(
      work,
      batch.map(({ id }) => id),
    );
  }
}
