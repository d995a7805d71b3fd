import { conflict } from '@mohar/domain/contract/refusal';
import { matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { notify } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';
import { lockUnfiledMatter } from './amend-particulars';

export function answerAmendment(
  work: Work,
  userId: string,
  { matterId, amendmentId }: { matterId: string; amendmentId: string },
  { approves, askedChange }: { approves: boolean; askedChange?: string | null },
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockUnfiledMatter(work, userId, matterId);
    await work.db
      .updateTable('amendments')
      .set({ status: approves ? 'approved' : 'change_asked', askedChange })
      .where((where) => where.and({ matterId, id: amendmentId, status: 'pending' }))
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('amendment_closed', phrase('paperwork.amendment.closed')));

    const title = phrase(approves ? 'paperwork.approved' : 'paperwork.changeAsked');
    await addTimelineEntry(work, matter, { title, note: askedChange, actorId: userId });
    if (!matter.expertId) return;
    await notify(work, {
      userId: matter.expertId,
      topic: 'matters',
      title,
      body: phrase('paperwork.answered', { matter: matter.title }),
      link: matterLink(matterId),
    });
  });
}
