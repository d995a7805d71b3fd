import { inTransaction, type Work } from '../platform/work';
import { lockMatterFor, type Matter } from './find-matter';
import { moveMatter } from './move-matter';

export function withdrawMatter(
  work: Work,
  userId: string,
  matterId: string,
  reason?: string | null,
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, userId, matterId);
    return moveMatter(work, matter, { to: 'abandoned', by: 'withdrawal', actorId: userId, note: reason });
  });
}
