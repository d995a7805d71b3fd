import { isEngaged, matterLink } from '@mohar/domain/matters/status';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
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
  { inFiling, page = 0 }: { inFiling: boolean; page?: number } = { inFiling: false },
): Promise<void> {
  await work.db
    .insertInto('matterDocuments')
    .values({ matterId: matter.id, documentId, inFiling, attachedAt: work.now, precedence: -page })
    .onConflict((conflict) =>
      conflict
        .columns(['matterId', 'documentId'])
        .doUpdateSet({ inFiling: sql`matter_documents.in_filing or excluded.in_filing` }),
    )
    .execute();
  await markMatterStale(work, matter, 'documents');
}

/** For a row of `matterDocuments`: it came with a timeline entry that has not been struck out. */
export const isOnDocket = sql<boolean>`exists (
  select from timeline_events entry
  where entry.document_id = matter_documents.document_id and entry.matter_id = matter_documents.matter_id
    and not exists (select from timeline_events undoing where undoing.undoes_id = entry.id)
)`;

function whyKept(
  title: string,
  { inFiling, onDocket }: { inFiling: boolean; onDocket: boolean },
): Phrase | null {
  if (inFiling) return phrase('matters.keptInFiling', { title });
  return onDocket ? phrase('files.keptOnDocket', { title }) : null;
}

export async function findUsesInMatters({ db }: Work, documentId: string): Promise<DocumentUse[]> {
  const matters = await db
    .selectFrom('matterDocuments')
    .innerJoin('matters', 'matters.id', 'matterId')
    .select(['id', 'title', 'expertId', 'status', 'isContinued', 'isClosed', 'inFiling'])
    .select(isOnDocket.as('onDocket'))
    .where('documentId', '=', documentId)
    .execute();
  return matters.map(({ id, title, expertId, inFiling, onDocket, ...matter }) => ({
    title,
    link: matterLink(id),
    expertId,
    keptBecause: isEngaged(matter) ? whyKept(title, { inFiling, onDocket }) : null,
  }));
}
