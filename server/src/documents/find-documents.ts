import { notFound } from '@mohar/domain/contract/refusal';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { Selectable } from 'kysely';
import { readHolders } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import type { Sendable } from '../platform/sendable';
import type { Documents } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { findUses } from './document-uses';
import { handToClient } from './picked-files';

export type DocumentRow = Selectable<Documents>;

/** The columns of a `VaultDocument`. */
export const DOCUMENT_COLUMNS = [
  'documents.id',
  'documents.name',
  'documents.mime',
  'documents.sizeBytes',
  'documents.folder',
  'documents.uploadedAt',
] as const;

export function toVaultDocument(row: DocumentRow): Sendable<VaultDocument> {
  const { id, name, mime, sizeBytes, folder, uploadedAt } = row;
  return { id, name, mime, sizeBytes, folder, uploadedAt };
}

/** Those of these documents that are in this user's vault. None can be deleted until the transaction ends. */
export async function findOwnDocuments({ db }: Work, userId: string, ids: string[]): Promise<DocumentRow[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('documents')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .forKeyShare()
    .execute();
}

async function servesClient({ db }: Work, personId: string, clientId: string): Promise<boolean> {
  const thread = await db
    .selectFrom('threads')
    .select('id')
    .where('clientId', '=', clientId)
    .where(visibleTo(personId, 'threads', { side: 'firm' }))
    .limit(1)
    .executeTakeFirst();
  return thread !== undefined;
}

export async function mayRead(work: Work, actor: Pick<Actor, 'id'>, document: DocumentRow): Promise<boolean> {
  const holders = await readHolders(work, actor.id);
  if (holders.has(document.userId) && !document.pickedFor) return true;
  if (document.uploadedBy === actor.id)
    return servesClient(work, actor.id, document.pickedFor ?? document.userId);
  return (await findUses(work, document)).some(({ expertId }) => holders.has(expertId));
}

/** For its owner, or an expert who was given it or added it. It cannot be deleted until the transaction ends. */
export async function requireReadableDocument(
  work: Work,
  actor: Pick<Actor, 'id'>,
  documentId: string,
): Promise<DocumentRow> {
  const found = work.db.selectFrom('documents').selectAll().where('id', '=', documentId);
  const document = await (work.db.isTransaction ? found.forKeyShare() : found).executeTakeFirst();
  if (!document || !(await mayRead(work, actor, document))) throw notFound('document');
  return document;
}

/** A document that the caller may put on this client's matter or thread. One that an expert picked now enters the vault. */
export async function requireAttachableDocument(
  work: Work,
  actor: Pick<Actor, 'id'>,
  clientId: string,
  documentId: string,
): Promise<DocumentRow> {
  const document = await requireReadableDocument(work, actor, documentId);
  if ((document.pickedFor ?? document.userId) !== clientId) throw notFound('document');
  if (document.pickedFor) await handToClient(work, documentId, clientId);
  return { ...document, userId: clientId, pickedFor: null };
}
