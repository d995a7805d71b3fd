import { phrase } from '@mohar/domain/wording/phrase';
import { standsAlone } from '../docket/find-deadlines';
import { recountDocket } from '../docket/recount-docket';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { assignMatter } from '../matters/assign-matter';
import { changeMatter, markMatterStale } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import { namesStaff } from '../platform/access/visible-to';
import type { Work } from '../platform/work';

async function setTracked(work: Work, matter: Matter, isTracked: boolean): Promise<void> {
  await changeMatter(work, matter.id, { isTracked });
  await addTimelineEntry(work, matter, {
    title: phrase(`tracking.takeOver.${isTracked ? 'undone' : 'done'}`),
    actorId: null,
  });
  const [from, party] = isTracked ? (['expert', 'owner'] as const) : (['owner', 'expert'] as const);
  await work.db
    .updateTable('deadlines')
    .set({ party })
    .where((where) => where.and({ matterId: matter.id, party: from }))
    .where(standsAlone)
    .execute();
  await recountDocket(work, matter, { actorId: null });
}

/** The firm starts to handle a locked matter that its owner was tracking, and its deadlines pass to the expert. */
export async function takeOn(
  work: Work,
  matter: Matter,
  expertId: string,
  terms: Pick<Matter, 'isBilledOutside'>,
): Promise<void> {
  await changeMatter(work, matter.id, terms);
  await assignMatter(work, matter.id, expertId, null);
  await setTracked(work, matter, false);
}

/** Its owner tracks it again, and its expert loses sight of it. */
export async function handBack(work: Work, matter: Matter): Promise<void> {
  const { db } = work;
  await markMatterStale(work, matter, 'threads', 'clients');
  await db
    .updateTable('documentRequests')
    .set({ status: 'cancelled' })
    .where((where) => where.and({ matterId: matter.id, status: 'open' }))
    .execute();
  await db
    .deleteFrom('unreadThreads')
    .where('threadId', '=', matter.threadId)
    .where(namesStaff('unreadThreads.userId'))
    .execute();
  await db.updateTable('threads').set({ expertId: null }).where('id', '=', matter.threadId).execute();
  await changeMatter(work, matter.id, { expertId: null });
  await setTracked(work, matter, true);
}
