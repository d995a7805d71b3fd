import { conflict } from '@mohar/domain/contract/refusal';
import { describeCredential } from '@mohar/domain/experts/contract';
import { describeNature } from '@mohar/domain/matters/wording';
import { findExpert, leastLoadedExpert } from '../experts/find-experts';
import { notify } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';
import { assignThread } from '../threads/threads';
import { addTimelineEntry } from './add-timeline-entry';
import { changeMatter, markMatterStale } from './change-matter';
import { lockMatter, lockMatterFor, type Matter } from './find-matter';
import { matterNotice, moveMatter } from './move-matter';

/** Gives a matter and its thread to an expert. A former expert loses sight of both. With `isQuiet`, the caller tells them. */
export function assignMatter(
  work: Work,
  matterId: string,
  expertId: string,
  actorId: string | null,
  { isQuiet = false }: { isQuiet?: boolean } = {},
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const before = await lockMatter(work, matterId);
    if (before.expertId === expertId) return before;
    const expert = await findExpert(work, expertId);
    const note = `Assigned to ${expert.name}, ${describeCredential(expert)}`;
    await assignThread(work, before.threadId, expertId);
    if (!isQuiet)
      await notify(work, matterNotice(before, expertId, 'Assigned to you', describeNature(before)));
    if (before.status === 'submitted') {
      return moveMatter(work, before, {
        to: 'in_review',
        by: 'assignment',
        actorId,
        note,
        changes: { expertId },
      });
    }
    const title = before.expertId ? 'Expert changed' : 'Expert assigned';
    await markMatterStale(work, before);
    const matter = await changeMatter(work, matterId, { expertId });
    await addTimelineEntry(work, matter, { title, note, actorId });
    if (!isQuiet) await notify(work, matterNotice(matter, matter.userId, title, note));
    return matter;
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
