import { conflict } from '@mohar/domain/contract/refusal';
import { describeCredential, type Expert } from '@mohar/domain/experts/contract';
import { describeNature } from '@mohar/domain/matters/wording';
import { findExpert, leastLoadedExpert } from '../experts/find-experts';
import { notify } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';
import { assignThread, assignThreads } from '../threads/threads';
import { markMatterStale } from './change-matter';
import { lockMatter, lockMatterFor, type Matter } from './find-matter';
import { matterNotice, moveMatter } from './move-matter';

type Transferable = Pick<Matter, 'id' | 'threadId' | 'userId' | 'expertId'>;

function assignedTo(expert: Expert): string {
  return `Assigned to ${expert.name}, ${describeCredential(expert)}`;
}

function transferTitle({ expertId }: Transferable): string {
  return expertId ? 'Expert changed' : 'Expert assigned';
}

/** Gives locked matters and their threads to another expert, with their status as it is. It notifies nobody. */
export async function transferMatters(
  work: Work,
  matters: Transferable[],
  expert: Expert,
  actorId: string | null,
): Promise<void> {
  const { db, now } = work;
  const [ids, threadIds] = [matters.map(({ id }) => id), matters.map(({ threadId }) => threadId)];
  await db
    .updateTable('matters')
    .set({ expertId: expert.id, updatedAt: now })
    .where('id', 'in', ids)
    .execute();
  await assignThreads(work, threadIds, expert.id);
  const entry = { kind: 'entry', note: assignedTo(expert), actorId, at: now } as const;
  await db
    .insertInto('timelineEvents')
    .values(matters.map((matter) => ({ ...entry, matterId: matter.id, title: transferTitle(matter) })))
    .execute();
  await markMatterStale(
    work,
    matters.flatMap((matter) => [matter, { ...matter, expertId: expert.id }]),
  );
}

/** Gives a matter and its thread to an expert. A former expert loses sight of both. */
export function assignMatter(
  work: Work,
  matterId: string,
  expertId: string,
  actorId: string | null,
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const before = await lockMatter(work, matterId);
    if (before.expertId === expertId) return before;
    const expert = await findExpert(work, expertId);
    const note = assignedTo(expert);
    await notify(work, matterNotice(before, expertId, 'Assigned to you', describeNature(before)));
    if (before.status === 'submitted') {
      await assignThread(work, before.threadId, expertId);
      return moveMatter(work, before, {
        to: 'in_review',
        by: 'assignment',
        actorId,
        note,
        changes: { expertId },
      });
    }
    await transferMatters(work, [before], expert, actorId);
    await notify(work, matterNotice(before, before.userId, transferTitle(before), note));
    return lockMatter(work, matterId);
  });
}

/** A registration obtained elsewhere has no expert until its owner wants to talk to one. */
export function askForExpert(work: Work, userId: string, matterId: string): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, userId, matterId);
    if (matter.expertId) return matter;
    if (matter.status !== 'registered') {
      throw conflict('not_a_registration', 'You can ask for an expert only on a registration');
    }
    const expert = await leastLoadedExpert(work, matter.type);
    if (!expert) throw conflict('no_expert', 'No expert is free just now. Try again later.');
    return assignMatter(work, matterId, expert.id, null);
  });
}
