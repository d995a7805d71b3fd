import { READER_EDITION } from '../pictures/shape';
import type { Derivation } from '../platform/derivations';
import { enqueue, type Job } from '../platform/jobs';
import type { Work } from '../platform/work';

export interface Rereading {
  cursor?: string;
  /** The watches have caught up already. */
  isMatched?: boolean;
}

/** `edition` is here so that a new one changes this file's fingerprint. */
export const rereadJob: Job<Rereading & { edition: number }> = { name: 'journal.reread-logos' };

/** In the imports' queue and behind them, so that only one reader runs at a time. */
export function queueRereading(work: Work, from: Rereading = {}): Promise<void> {
  return enqueue(
    work,
    rereadJob,
    { ...from, edition: READER_EDITION },
    { queue: 'journal.import', priority: 2 },
  );
}

/** Reading takes too long for a transaction, so a job does it. */
export const deriveLogoReadings: Derivation = async (work) => {
  const logos = work.db.selectFrom('registerEntries').select('id').where('pictureId', 'is not', null);
  if (await logos.limit(1).executeTakeFirst()) await queueRereading(work);
  return null;
};
