import { dayInIndia } from '@mohar/domain/india/dates';
import { watchLink } from '@mohar/domain/watch/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { anyoneOffers, chooseExpert, findExpert } from '../experts/find-experts';
import { findBar } from '../experts/may-act';
import { movedAwayNotice, requireUnassigned } from '../matters/assign-matter';
import { notify } from '../notifications/notify';
import { logChange } from '../platform/admin-log';
import { markStale } from '../platform/realtime';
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
    title: phrase('notices.watchAssigned.title', { subject: watch.subject }),
    body: phrase('notices.watchAssigned.body'),
    link: watchLink(watch.id),
  });
}

export function assignWatch(
  work: Work,
  watchId: string,
  expertId: string,
  ifUnassigned?: boolean | null,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const expert = await findExpert(work, expertId);
    const watch = await lockWatchFor(work, null, watchId);
    if (ifUnassigned) await requireUnassigned(work, watch.expertId, expertId);
    await handOver(work, watch, expertId);
    await logChange(work, { expertId: watch.expertId }, { expertId });
    if (watch.expertId && watch.expertId !== expertId)
      await notify(work, movedAwayNotice({ id: watchId, title: watch.subject }, watch.expertId, expert));
  });
}

/** Prefers the expert who already knows the mark. With nobody free, the sweep tries again. */
export async function findWatchAnExpert(
  work: Work,
  watch: WatchRow,
  familiarId?: string | null,
): Promise<void> {
  const expert = await chooseExpert(work, 'watch', watch.threadId, familiarId);
  if (expert) await handOver(work, watch, expert.id);
}

/** Takes a watch from an expert who has acted for the other side of an alert. They are not told, since that would say why. */
export async function moveWatchIfBarred(work: Work, watchId: string): Promise<void> {
  const watch = await lockWatchFor(work, null, watchId);
  if (!watch.expertId || !(await findBar(work, watch.expertId, [watch.threadId]))) return;
  await work.db.updateTable('threads').set({ expertId: null }).where('id', '=', watch.threadId).execute();
  await markStale(work, [watch.userId, watch.expertId], 'threads');
  await findWatchAnExpert(work, { ...watch, expertId: null });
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
  if (waiting.length === 0 || !(await anyoneOffers(work, 'watch'))) return;
  for (const { id } of waiting) {
    await inTransaction(work, async (work) => {
      const watch = await lockWatchFor(work, null, id);
      if (!watch.expertId) await findWatchAnExpert(work, watch);
    });
  }
}
