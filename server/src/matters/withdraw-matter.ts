import { conflict } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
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
    if (matter.isTracked) throw conflict('move_not_allowed', phrase('tracking.notWithdrawn'));
    return moveMatter(work, matter, { to: 'abandoned', by: 'withdrawal', actorId: userId, note: reason });
  });
}
