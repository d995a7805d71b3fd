import { watchLink } from '@mohar/domain/watch/contract';
import { sql } from 'kysely';
import type { DocumentUse } from '../documents/document-uses';
import type { Work } from '../platform/work';

/** The document that is the logo of the matter from which this `watches` row was started. */
export const watchedLogo = sql<string | null>`(
  select document_id from matter_documents join matters on matters.id = matter_documents.matter_id
  where matters.id = watches.matter_id and document_id::text = matters.intake ->> 'logoDocumentId')`;

/** A watch's expert may see the logo that they look out for. */
export async function addLogoUses(
  { db }: Work,
  { documentId, uses }: { documentId: string; uses: DocumentUse[] },
): Promise<void> {
  const watches = await db
    .selectFrom('matterDocuments as attached')
    .innerJoin('watches', 'watches.matterId', 'attached.matterId')
    .innerJoin('threads', 'threads.id', 'watches.threadId')
    .select(['watches.id', 'title', 'expertId'])
    .where('attached.documentId', '=', documentId)
    .where(watchedLogo, '=', documentId)
    .execute();
  uses.push(...watches.map(({ id, ...thread }) => ({ ...thread, link: watchLink(id), keptBecause: null })));
}
