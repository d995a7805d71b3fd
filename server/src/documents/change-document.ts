import { conflict, notFound } from '@mohar/domain/contract/refusal';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { Folder } from '@mohar/domain/documents/folders';
import { documentName } from '@mohar/domain/documents/names';
import { type FileKind, kindOfMime } from '@mohar/domain/files/file-kinds';
import { phrase } from '@mohar/domain/wording/phrase';
import { markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { type DocumentUse, findUses, reasonToKeep } from './document-uses';
import { DOCUMENT_COLUMNS, type DocumentRow } from './find-documents';

/** Locks the owner's document, so that nothing can start to use it meanwhile, and refreshes whoever sees it. */
function changing<Result>(
  work: Work,
  userId: string,
  id: string,
  change: (work: Work, document: DocumentRow, uses: DocumentUse[]) => Promise<Result>,
): Promise<Result> {
  return inTransaction(work, async (work) => {
    const document = await work.db
      .selectFrom('documents')
      .selectAll()
      .where((where) => where.and({ id, userId }))
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('document'));
    const uses = await findUses(work, document);
    await markStale(
      work,
      [userId, ...uses.map(({ expertId }) => expertId)],
      'documents',
      'matters',
      'threads',
    );
    return change(work, document, uses);
  });
}

function update(
  { db }: Work,
  id: string,
  changes: { name: string } | { folder: Folder },
): Promise<Sendable<VaultDocument>> {
  return db
    .updateTable('documents')
    .set(changes)
    .where('id', '=', id)
    .returning(DOCUMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function renameDocument(
  work: Work,
  userId: string,
  id: string,
  name: string,
): Promise<Sendable<VaultDocument>> {
  return changing(work, userId, id, (work, { mime }) =>
    update(work, id, { name: documentName(name, kindOfMime(mime) as FileKind) }),
  );
}

export function moveDocument(
  work: Work,
  userId: string,
  id: string,
  folder: Folder,
): Promise<Sendable<VaultDocument>> {
  return changing(work, userId, id, (work) => update(work, id, { folder }));
}

/** The next sweep removes its bytes. */
export function removeDocument(work: Work, userId: string, id: string): Promise<void> {
  return changing(work, userId, id, async ({ db }, _document, uses) => {
    const reason = reasonToKeep(uses);
    if (reason) throw conflict('document_in_use', phrase('vault.inUse', { reason }));
    await db.deleteFrom('documents').where('id', '=', id).execute();
  });
}
