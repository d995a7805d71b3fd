import type { FileContent, FileStore } from '../files/file-store';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';

interface InVault {
  userId: string;
  sha256: string;
}

/** The ids of the files that should hold this content for a vault, and no longer do. */
export async function findLostCopies(
  work: Work,
  files: FileStore,
  { userId, sha256 }: InVault,
): Promise<string[]> {
  const copies = await work.db
    .selectFrom('documents')
    .select('fileId')
    .where('sha256', '=', sha256)
    .where((where) => where.or({ userId, pickedFor: userId }))
    .execute();
  const lost: string[] = [];
  for (const { fileId } of copies) if (!(await files.isWhole(work, fileId))) lost.push(fileId);
  return lost;
}

/** Tells whether there were any to repair. */
export async function repairCopies(
  work: Work,
  files: FileStore,
  wanted: InVault,
  content: FileContent,
): Promise<boolean> {
  const lost = await findLostCopies(work, files, wanted);
  if (lost.length === 0) return false;
  for (const fileId of lost) await files.replace(work, fileId, content);
  await markStale(work, [wanted.userId], 'documents');
  return true;
}
