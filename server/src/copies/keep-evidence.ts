import { invalidFields } from '@mohar/domain/contract/refusal';
import { copyLink, MAX_EVIDENCE } from '@mohar/domain/copies/contract';
import { isActive } from '@mohar/domain/matters/status';
import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { DocumentUse } from '../documents/document-uses';
import { type DocumentRow, findOwnDocuments } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { attachDocument } from '../matters/attach-document';
import { type Matter, statusIs } from '../matters/find-matter';
import { matterNotice } from '../matters/matter-notice';
import { notify } from '../notifications/notify';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { lockReport, type ReportRow } from './find-reports';

export function findNoticesUnderWay({ db }: Work, reportId: string): Promise<Matter[]> {
  return db
    .selectFrom('matters')
    .selectAll()
    .where(sql`intake ->> 'reportId'`, '=', reportId)
    .where(statusIs(isActive))
    .execute();
}

async function showToExpert(
  work: Work,
  matter: Matter,
  actorId: string,
  files: DocumentRow[],
): Promise<void> {
  for (const [page, { id }] of files.entries())
    await attachDocument(work, matter, id, { inFiling: true, page });
  const title = phrase('copies.evidence.added', { count: files.length });
  const note = lines(...files.map(({ name }) => name));
  await addTimelineEntry(work, matter, { title, note, actorId });
  if (matter.expertId) await notify(work, matterNotice(matter, matter.expertId, title, note));
}

/** On a locked report. A file that it holds already keeps its first record. */
export async function keepEvidence(
  work: Work,
  { id: reportId, userId }: ReportRow,
  actorId: string,
  documentIds: string[],
): Promise<void> {
  const wanted = [...new Set(documentIds)];
  const files = await findOwnDocuments(work, userId, wanted);
  if (files.length < wanted.length) throw invalidFields({ documentIds: phrase('copies.evidence.gone') });
  const kept = await work.db
    .selectFrom('copyEvidence')
    .select('documentId')
    .where('reportId', '=', reportId)
    .execute();
  const fresh = files
    .filter(({ id }) => !kept.some(({ documentId }) => documentId === id))
    .sort((a, b) => wanted.indexOf(a.id) - wanted.indexOf(b.id));
  if (kept.length + fresh.length > MAX_EVIDENCE)
    throw invalidFields({ documentIds: phrase('copies.evidence.tooMany', { most: MAX_EVIDENCE }) });
  if (fresh.length === 0) return;
  await work.db
    .insertInto('copyEvidence')
    .values(
      fresh.map(({ id, name, sha256, uploadedAt }) => ({
        reportId,
        documentId: id,
        name,
        sha256,
        receivedAt: uploadedAt,
      })),
    )
    .execute();
  for (const matter of await findNoticesUnderWay(work, reportId))
    await showToExpert(work, matter, actorId, fresh);
  await markStale(work, [userId], 'copies', 'documents');
}

export function addEvidence(
  work: Work,
  actorId: string,
  reportId: string,
  documentIds: string[],
): Promise<void> {
  return inTransaction(work, async (work) =>
    keepEvidence(work, await lockReport(work, actorId, reportId), actorId, documentIds),
  );
}

export async function findUsesAsEvidence({ db }: Work, documentId: string): Promise<DocumentUse[]> {
  const reports = await db
    .selectFrom('copyEvidence')
    .innerJoin('copyReports', 'copyReports.id', 'reportId')
    .select(['id', 'subject', 'seller'])
    .where('documentId', '=', documentId)
    .execute();
  return reports.map(({ id, subject, seller }) => ({
    title: phrase('copies.of', { subject }),
    link: copyLink(id),
    expertId: null,
    keptBecause: phrase('copies.evidence.kept', { seller }),
  }));
}
