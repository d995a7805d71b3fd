import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { isActive, matterLink } from '@mohar/domain/matters/status';
import { type PatentFindings, summariseFindings } from '@mohar/domain/paperwork/patent-checklist';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { phrase } from '@mohar/domain/wording/phrase';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor } from '../matters/find-matter';
import { notify } from '../notifications/notify';
import { toJson } from '../platform/database';
import { inTransaction, type Work } from '../platform/work';

export function saveChecklist(
  work: Work,
  expertId: string,
  matterId: string,
  findings: PatentFindings,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expertId, matterId);
    if (matter.kind !== 'application' || !RIGHTS[matter.right].application.hasChecklist)
      throw notFound('patent application');
    if (!isActive(matter.status)) throw conflict('matter_closed', phrase('paperwork.checks.inactive'));

    const checklist = { findings: toJson(findings), checkedAt: work.now };
    const changed = await work.db
      .insertInto('patentChecklists')
      .values({ ...checklist, matterId })
      .onConflict((earlier) =>
        earlier
          .column('matterId')
          .doUpdateSet(checklist)
          .whereRef('patentChecklists.findings', '!=', 'excluded.findings'),
      )
      .returning('matterId')
      .executeTakeFirst();
    if (!changed) return;

    const title = phrase('paperwork.checklist');
    const summary = summariseFindings(findings);
    await addTimelineEntry(work, matter, { title, note: summary, actorId: expertId });
    await notify(work, {
      userId: matter.userId,
      topic: 'matters',
      title,
      body: phrase('paperwork.checklist.body', { matter: matter.title, summary }),
      link: matterLink(matterId),
    });
  });
}
