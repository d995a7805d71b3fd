import { addMilliseconds, SECOND_MS } from '@mohar/domain/india/dates';
import { MATTER_TYPES, type MatterType } from '@mohar/domain/matters/status';
import { leastLoadedExpert } from '../experts/find-experts';
import type { Job } from '../platform/jobs';
import { inBatches, takeLock, type Work } from '../platform/work';
import { assignMatter } from './assign-matter';

/** Runs the sweep as a matter's wait ends, since the wait can be shorter than the minute between sweeps. */
export const waitEndedJob: Job<object> = { name: 'matters.wait-ended' };

/** Gives each matter that the admin has left unassigned for `waitSeconds` to the least loaded expert. */
export async function assignWaitingMatters(work: Work, waitSeconds: number): Promise<void> {
  const paidBy = addMilliseconds(work.now, -waitSeconds * SECOND_MS);
  for (const type of MATTER_TYPES) await inBatches(work, (work) => assignOldest(work, type, paidBy));
}

async function assignOldest(work: Work, type: MatterType, paidBy: Date): Promise<boolean> {
  // One at a time, or two servers would find the same expert the least loaded.
  await takeLock(work, waitEndedJob.name);
  const waiting = await work.db
    .selectFrom('matters')
    .select('id')
    .where((where) => where.and({ type, status: 'submitted' }))
    .where('createdAt', '<=', paidBy)
    .orderBy('createdAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  const expert = waiting && (await leastLoadedExpert(work, type));
  if (!waiting || !expert) return false;
  await assignMatter(work, waiting.id, expert.id, null);
  return true;
}
