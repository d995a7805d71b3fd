import { STAFF_ROLES } from '@mohar/domain/accounts/roles';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import type { DocumentDetail, documentsApi } from '@mohar/domain/documents/contract';
import { FOLDERS } from '@mohar/domain/documents/folders';
import { FILE_KINDS, MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { sql } from 'kysely';
import { readHolders } from '../platform/access/members';
import { holds, type Database } from '../platform/database';
import { prepareList } from '../platform/paging';
import { viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { Actor, Work } from '../platform/work';
import { findUses, reasonToKeep } from './document-uses';
import {
  DOCUMENT_COLUMNS,
  type DocumentRow,
  requireReadableDocument,
  toVaultDocument,
} from './find-documents';

export const listDocuments = prepareList(
  (db: Database, query: InputOf<typeof documentsApi.list>['query']) => {
    let found = db.selectFrom('documents').select(DOCUMENT_COLUMNS).where('userId', '=', viewer.id);
    if (query.folder) found = found.where('folder', '=', query.folder);
    if (query.sha256) found = found.where('sha256', '=', query.sha256);
    const mimes = FILE_KINDS.filter((kind) => query.kinds?.includes(kind)).map((kind) => MIME_TYPES[kind]);
    if (mimes.length > 0) found = found.where('mime', 'in', mimes);
    // Word by word, so that "rent agreement" finds "Rent_Agreement.pdf".
    if (query.search) found = found.where(holds(sql`name`, ...query.search.split(' ')));
    return found;
  },
  { by: ['position'], direction: 'desc' },
);

export async function readUsage({ db }: Work, userId: string): Promise<ReplyOf<typeof documentsApi.usage>> {
  const filled = await db
    .selectFrom('documents')
    .select([
      'folder',
      db.fn.countAll<number>().as('count'),
      sql<number>`sum(size_bytes)::bigint`.as('bytes'),
    ])
    .where('userId', '=', userId)
    .groupBy('folder')
    .execute();
  return {
    usedBytes: filled.reduce((total, { bytes }) => total + bytes, 0),
    folders: FOLDERS.map((folder) => ({
      folder,
      count: filled.find((row) => row.folder === folder)?.count ?? 0,
    })),
  };
}

export async function readDocument(
  work: Work,
  actor: Actor,
  documentId: string,
): Promise<Sendable<DocumentDetail>> {
  const document = await requireReadableDocument(work, actor, documentId);
  const holders = await readHolders(work, actor.id);
  const isOwner = holders.has(document.userId);
  const uses = (await findUses(work, document)).filter(({ expertId }) => isOwner || holders.has(expertId));
  const adder = await work.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', document.uploadedBy)
    .where((where) => where('role', 'in', STAFF_ROLES).or('id', '<>', isOwner ? actor.id : document.userId))
    .executeTakeFirst();
  return {
    ...toVaultDocument(document),
    sha256: document.sha256,
    addedBy: adder?.name ?? null,
    uses: [...new Map(uses.map(({ title, link }) => [link, { title, link }])).values()],
    keptBecause: isOwner ? reasonToKeep(uses) : null,
  };
}

export function findContent(
  { db }: Work,
  documentId: string,
): Promise<Pick<DocumentRow, 'fileId' | 'name' | 'mime'>> {
  return db
    .selectFrom('documents')
    .select(['fileId', 'name', 'mime'])
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow(() => notFound('document'));
}
