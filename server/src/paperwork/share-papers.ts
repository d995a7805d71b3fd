import { USE_PAPERS } from '@mohar/domain/paperwork/papers';
import { sql } from 'kysely';
import { attachDocument, isOnDocket } from '../matters/attach-document';
import { markMatterStale } from '../matters/change-matter';
import { matterIsUnderWay } from '../matters/find-matter';
import type { Work } from '../platform/work';
import type { Settlement } from '../requests/settle-request';
import type { Assignment } from '../threads/threads';

// A paper about the owners is asked for on one application. Once sent, it is attached to each that it serves.

/**
 * For rows of `matters` and `document_requests`: the paper was asked of the same owners, for the same office. One
 * about use serves only the marks in use that had been ordered with its own by then.
 */
const isOfSameOwners = sql<boolean>`(serves_owners = owners_key(matters.intake) and matters.kind = 'application' and exists (
  select from matters as holder
  where holder.id = document_requests.matter_id and (holder.user_id, holder."right") = (matters.user_id, matters."right")
    and (document_requests.status = 'fulfilled' or holder.expert_id = matters.expert_id)
    and (document_requests.paper not in (${sql.join(USE_PAPERS.map(sql.lit))}) or (matters.intake ->> 'use' = 'in_use'
      and matters.created_at <= document_requests.raised_at
      and coalesce(holder.lead_id, holder.id) = coalesce(matters.lead_id, matters.id)))))`;

/** For the same rows: the request counts as this matter's. A paper signed by owners since replaced does not. */
export const servesMatter = sql<boolean>`(document_requests.status <> 'cancelled' and (
  (document_requests.matter_id = matters.id and serves_owners is null)
  or (${isOfSameOwners} and (document_requests.status = 'open' or exists (
    select from matter_documents as attached
    where (attached.matter_id, attached.document_id) = (matters.id, document_requests.document_id))))))`;

/** For the same rows: the authorisation given for an application also covers its renewals, but binds no later owner. */
export const coversRegistration = sql<boolean>`(document_requests.paper = 'authorisation' and document_requests.status = 'fulfilled'
  and matters.kind in ('renewal', 'maintenance')
  and not exists (
    select from matters as sale
    where sale.parent_id = matters.parent_id and sale.intake ->> 'change' = 'owner' and sale.status <> 'abandoned')
  and document_requests.document_id in (select document_id from matter_documents where matter_id = matters.parent_id))`;

/** For a row of `matter_documents`. The wrong file may have been sent, such as the logo itself. */
const isUsedOtherwise = sql<boolean>`(${isOnDocket}
  or exists (select from matters where id = matter_documents.matter_id and strpos(intake::text, document_id::text) > 0)
  or exists (
    select from document_requests as own
    where own.matter_id = matter_documents.matter_id
      and matter_documents.document_id = any (own.document_id || own.further_page_ids)))`;

/**
 * Attaches the papers that an expert holds to those of these threads' matters that they serve. One about use goes only
 * as it is answered, since it cannot name a mark that came into use, or to this expert, afterwards.
 */
async function attachHeldPapers(
  work: Work,
  expertId: string,
  threadIds: string[],
  answeredId: string | null = null,
): Promise<void> {
  const served = await work.db
    .selectFrom('matters')
    .innerJoin('documentRequests', (join) => join.on(isOfSameOwners))
    .innerJoin('documents', (join) =>
      join.on(sql<boolean>`documents.id = any (document_id || further_page_ids)`),
    )
    .select(['matters.id', 'matters.userId', 'documents.id as pageId'])
    .where('matters.threadId', '=', sql<string>`any(${threadIds})`)
    .where(matterIsUnderWay)
    .where('documentRequests.status', '=', 'fulfilled')
    .where('answeredFor', '=', expertId)
    .where((where) => where('paper', 'not in', USE_PAPERS).or('documentRequests.id', '=', answeredId))
    // A paper that has lost a page since is asked for afresh.
    .where(
      sql<boolean>`document_id is not null and further_page_ids <@ array(select id from documents where id = any (further_page_ids))`,
    )
    .execute();
  for (const { pageId, ...matter } of served)
    await attachDocument(work, { ...matter, expertId }, pageId, { inFiling: true });
}

export function reusePapers(work: Work, { threads, expertId }: Assignment): Promise<void> {
  return attachHeldPapers(
    work,
    expertId,
    threads.map(({ id }) => id),
  );
}

/** An answer reaches the owners' other applications, and leaves them again when it is sent back. */
export async function followAnswer(work: Work, { matter, request, outcome }: Settlement): Promise<void> {
  const { userId, expertId } = matter;
  if (!request.servesOwners || !expertId) return;
  const others = work.db
    .selectFrom('matters')
    .where((where) => where.and({ userId, expertId, right: matter.right }))
    .where(sql`owners_key(intake)`, '=', request.servesOwners)
    .where('id', '!=', matter.id);
  if (outcome === 'answered') {
    const threads = await others.select('threadId').execute();
    return attachHeldPapers(
      work,
      expertId,
      threads.map(({ threadId }) => threadId),
      request.id,
    );
  }
  await work.db
    .deleteFrom('matterDocuments')
    .where('matterId', 'in', others.select('id'))
    .where('documentId', '=', sql<string>`any(${[request.documentId, ...request.furtherPageIds]})`)
    .where(sql<boolean>`not ${isUsedOtherwise}`)
    .execute();
  await markMatterStale(work, matter, 'documents');
}

/** An unsigned paper is printed afresh, so it follows an amendment of the owners. */
export async function followOwners({ db }: Work, matterId: string): Promise<void> {
  await db
    .updateTable('documentRequests')
    .set({ servesOwners: sql`(select owners_key(intake) from matters where id = ${matterId})` })
    .where((where) => where.and({ matterId, status: 'open' }))
    .where('servesOwners', 'is not', null)
    .execute();
}
