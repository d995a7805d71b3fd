import { dayInIndia } from '@mohar/domain/india/dates';
import { watchLink } from '@mohar/domain/watch/contract';
import { describeScope } from '@mohar/domain/watch/wording';
import { findExpert, leastLoadedExpert } from '../experts/find-experts';
import { notify } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';
import { assignThread } from '../threads/threads';
import { lockWatchFor, markWatchStale, type WatchRow } from './find-watches';

async function handOver(work: Work, watch: WatchRow, expertId: string): Promise<void> {
  if (watch.expertId === expertId) return;
  await assignThread(work, watch.threadId, expertId);
  await markWatchStale(work, watch);
  await markWatchStale(work, { ...watch, expertId });
  await notify(work, {
    userId: expertId,
    topic: 'alerts',
    title: `Watch assigned to you: ${watch.subject}`,
    body: `${describeScope(watch)}. Log an alert when you find a conflict.`,
    link: watchLink(watch.id),
  });
}

export function assignWatch(work: Work, watchId: string, expertId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const expert = await findExpert(work, expertId);
    await handOver(work, await lockWatchFor(work, null, watchId), expert.id);
  });
}

/** Prefers the expert who already knows the mark. With nobody free, the sweep tries again. */
export async function findWatchAnExpert(
  work: Work,
  watch: WatchRow,
  familiarId?: string | null,
): Promise<void> {
  const familiar = familiarId ? await findExpert(work, familiarId) : undefined;
  const expert =
    familiar?.takesNewWork && familiar.services.includes('watch')
      ? familiar
      : await leastLoadedExpert(work, 'watch');
  if (expert) await handOver(work, watch, expert.id);
}

export async function assignWaitingWatches(work: Work): Promise<void> {
  const waiting = await work.db
    .selectFrom('threads')
    .innerJoin('watches', 'watches.threadId', 'threads.id')
    .select('watches.id')
    .where('threads.kind', '=', 'watch')
    .where('expertId', 'is', null)
    .where('endsOn', '>=', dayInIndia(work.now))
    .execute();
  if (waiting.length === 0 || !(await leastLoadedExpert(work, 'watch'))) return;
  for (const { id } of waiting) {
    await inTransaction(work, async (work) => {
      const watch = await lockWatchFor(work, null, id);
      if (!watch.expertId) await findWatchAnExpert(work, watch);
    });
  }
}
