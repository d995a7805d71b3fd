import { notFound } from '@mohar/domain/contract/refusal';
import { MAX_EVIDENCE_BYTES } from '@mohar/domain/drafting/evidence';
import { noticeOrdered } from '@mohar/domain/matters/intake-of';
import type { FileStore } from '../files/file-store';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';
import type { Bundle } from './bind-exhibits.task';

interface Annexure {
  name: string;
  sha256: string;
  receivedAt: Date;
  mime: string;
  fileId: string;
  sizeBytes: number;
}

/** What was added to the report after a notice had ended is no part of it. */
export function findAnnexures({ db }: Work, matter: Matter): Promise<Annexure[]> {
  return db
    .selectFrom('copyEvidence as kept')
    .innerJoin('documents', 'documents.id', 'kept.documentId')
    .innerJoin('matterDocuments as shown', 'shown.documentId', 'kept.documentId')
    .select(['kept.name', 'kept.sha256', 'kept.receivedAt', 'mime', 'fileId', 'sizeBytes'])
    .where('kept.reportId', '=', noticeOrdered(matter)?.reportId ?? null)
    .where('shown.matterId', '=', matter.id)
    .orderBy('kept.position')
    .execute();
}

export async function requireAnnexures(work: Work, matter: Matter): Promise<Annexure[]> {
  const annexures = await findAnnexures(work, matter);
  if (annexures.length === 0) throw notFound('report');
  return annexures;
}

/** Evidence of a copy cannot be sent back, so a file that will not bind keeps its number and goes separately. */
export async function gatherAnnexures(work: Work, store: FileStore, matter: Matter): Promise<Bundle> {
  const exhibits = [];
  let room = MAX_EVIDENCE_BYTES;
  for (const { name, mime, fileId, sizeBytes } of await requireAnnexures(work, matter)) {
    const fits = sizeBytes <= room;
    if (fits) room -= sizeBytes;
    exhibits.push({
      title: name,
      files: fits ? [{ name, mime, bytes: await store.read(work, fileId) }] : [],
    });
  }
  return { noun: 'Annexure', subtitle: matter.title, createdAt: work.now, exhibits, skipsUnreadable: true };
}
