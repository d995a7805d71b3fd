import { isUnderWay, matterLink } from '@mohar/domain/matters/status';
import { sql } from 'kysely';
import type { DocumentUse } from '../documents/document-uses';
import type { Work } from '../platform/work';
import { markMatterStale } from './change-matter';
import type { Matter } from './find-matter';

/** Shows a document to the matter's expert. The caller checks that it is in the vault of the matter's owner. */
export async function attachDocument(
  work: Work,
  matter: Pick<Matter, 'id' | 'userId' | 'expertId'>,
  documentId: string,
  { inFiling }: { inFiling: boolean } = { inFiling: false },
): Promise<void> {
  await work.db
    .insertInto('matterDocuments')
    .values({ matterId: matter.id, documentId, inFiling, attachedAt: work.now })
    .onConflict((conflict) =>
      conflict
        .columns(['matterId', 'documentId'])
        .doUpdateSet({ inFiling: sql`matter_documents.in_filing or excluded.in_filing` }),
    )
    .execute();
  await markMatterStale(work, matter, 'documents');
}

export async function findUsesInMatters({ db }: Work, documentId: string): Promise<DocumentUse[]> {
  const matters = await db
    .selectFrom('matterDocuments')
    .innerJoin('matters', 'matters.id', 'matterId')
    .select(['id', 'title', 'expertId', 'status', 'isContinued', 'inFiling'])
    .where('documentId', '=', documentId)
    .execute();
  return matters.map(({ id, title, expertId, inFiling, ...matter }) => ({
    title,
    link: matterLink(id),
    expertId,
    keptBecause:
      inFiling && isUnderWay(matter)
        ? `It is part of your filing for “${title}”, which is still active.`
        : null,
  }));
}
