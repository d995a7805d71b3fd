import { may } from '@mohar/domain/access/permissions';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { requestsApi } from '@mohar/domain/requests/contract';
import { ISSUED, type IssuedPaper, mayDetach, takesIssuedPapers } from '@mohar/domain/requests/rules';
import { typed } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { findUses } from '../documents/document-uses';
import { type DocumentRow, requireAttachableDocument, toVaultDocument } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { attachDocument } from '../matters/attach-document';
import { markMatterStale } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import type { Sendable } from '../platform/sendable';
import type { Actor, Work } from '../platform/work';
import { onLiveMatter } from './find-requests';
import { tellOtherSide } from './follow-requests';
import { asMatterDocuments, attachmentsOf, recordsDelivery } from './read-documents';

async function deliver(
  work: Work,
  expert: Actor,
  matter: Matter,
  document: DocumentRow,
  issued: IssuedPaper,
): Promise<DocumentRow> {
  if (!may(expert, 'prepare')) throw invalidFields({ issued: phrase('requests.refused.notExpert') });
  if (!takesIssuedPapers(matter)) throw conflict('not_filed', phrase('requests.refused.notFiled'));
  const { folder } = ISSUED[issued];
  const entry = { title: phrase(`requests.added.${issued}`), documentId: document.id };
  const delivered = await attachmentsOf(work, matter.id)
    .innerJoin('timelineEvents as event', 'event.documentId', 'matterDocuments.documentId')
    .select('event.id')
    .where(recordsDelivery(issued))
    .where((where) => where.and({ 'event.matterId': matter.id, 'event.documentId': document.id }))
    .executeTakeFirst();
  if (delivered) return document;
  await work.db.updateTable('documents').set({ folder }).where('id', '=', document.id).execute();
  await attachDocument(work, matter, document.id, { inFiling: true });
  await addTimelineEntry(work, matter, { ...entry, actorId: expert.id });
  await tellOtherSide(work, matter, expert.id, {
    headline: entry.title,
    detail: phrase(`requests.kept.${issued}`),
    mail: true,
  });
  return { ...document, folder };
}

export function attachToMatter(
  work: Work,
  actor: Actor,
  matterId: string,
  { documentId, issued }: InputOf<typeof requestsApi.attach>['body'],
): Promise<Sendable<VaultDocument>> {
  return onLiveMatter(work, actor.id, matterId, async (work, matter) => {
    const document = await requireAttachableDocument(work, actor, matter.userId, documentId);
    if (issued) return toVaultDocument(await deliver(work, actor, matter, document, issued));
    const attached = await attachmentsOf(work, matterId)
      .select('documentId')
      .where('documentId', '=', documentId)
      .executeTakeFirst();
    if (!attached) {
      await attachDocument(work, matter, documentId);
      await tellOtherSide(work, matter, actor.id, {
        headline: phrase('requests.documentAdded'),
        detail: typed(document.name),
      });
    }
    return toVaultDocument(document);
  });
}

export function detachFromMatter(
  work: Work,
  actor: Actor,
  matterId: string,
  documentId: string,
): Promise<void> {
  return onLiveMatter(work, actor.id, matterId, async (work, matter) => {
    const document = await asMatterDocuments(attachmentsOf(work, matterId))
      .where('documents.id', '=', documentId)
      .forUpdate('documents')
      .executeTakeFirstOrThrow(() => notFound('document'));
    if (!mayDetach(actor.role, matter, { ...document, id: documentId }))
      throw conflict('not_detachable', phrase('requests.refused.stays'));
    await work.db
      .deleteFrom('matterDocuments')
      .where((where) => where.and({ matterId, documentId }))
      .execute();
    await markMatterStale(work, matter, 'documents');
    if (!document.fromExpert) return;
    // It may be another client's paper, so it must not stay behind in this vault.
    if ((await findUses(work, { id: documentId, userId: matter.userId })).length === 0) {
      await work.db.deleteFrom('documents').where('id', '=', documentId).execute();
    }
    await addTimelineEntry(work, matter, {
      kind: 'correction',
      title: phrase('requests.documentRemoved'),
      note: phrase('requests.addedByMistake'),
      actorId: actor.id,
    });
  });
}
