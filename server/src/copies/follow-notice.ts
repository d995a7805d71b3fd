import { conflict } from '@mohar/domain/contract/refusal';
import { noticeOrdered } from '@mohar/domain/matters/intake-of';
import { isActive } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { attachDocument } from '../matters/attach-document';
import type { Matter } from '../matters/find-matter';
import type { MatterMove } from '../matters/move-matter';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';

/** No notice is live without all its evidence, including what came while it was closed. */
export async function attachEvidence(work: Work, matter: Matter, reportId: string): Promise<void> {
  await work.db
    .selectFrom('copyReports')
    .select('id')
    .where('id', '=', reportId)
    .forShare()
    .executeTakeFirstOrThrow(() => conflict('report_removed', phrase('copies.removed')));
  const evidence = await work.db
    .selectFrom('copyEvidence')
    .select('documentId')
    .where('reportId', '=', reportId)
    .orderBy('position')
    .execute();
  for (const [page, { documentId }] of evidence.entries())
    await attachDocument(work, matter, documentId, { inFiling: true, page });
}

export async function followNotice(work: Work, { before, matter }: MatterMove): Promise<void> {
  const notice = noticeOrdered(matter);
  if (!notice) return;
  if (isActive(matter.status) && !isActive(before.status))
    await attachEvidence(work, matter, notice.reportId);
  await markStale(work, [matter.userId], 'copies');
}
