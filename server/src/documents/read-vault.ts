import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import { type DocumentDetail, documentsApi, type VaultDocument } from '@mohar/domain/documents/contract';
import { FOLDERS } from '@mohar/domain/documents/folders';
import { FILE_KINDS, MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { type SelectQueryBuilder, sql } from 'kysely';
import { containing, type Database } from '../platform/database';
import { viewer } from '../platform/prepared';
import { prepareList } from '../platform/prepared-list';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { findUses, reasonToKeep } from './document-uses';
import {
  DOCUMENT_COLUMNS,
  type DocumentRow,
  requireReadableDocument,
  toVaultDocument,
} from './find-documents';

function selectListed(
  db: Database,
  query: InputOf<typeof documentsApi.list>['query'],
): SelectQueryBuilder<DB, 'documents', Sendable<VaultDocument>> {
  let found = db.selectFrom('documents').select(DOCUMENT_COLUMNS).where('userId', '=', viewer.id);
  if (query.folder) found = found.where('folder', '=', query.folder);
  if (query.sha256) found = found.where('sha256', '=', query.sha256);
  const mimes = FILE_KINDS.filter((kind) => query.kinds?.includes(kind)).map((kind) => MIME_TYPES[kind]);
  if (mimes.length > 0) found = found.where('mime', 'in', mimes);
  // Word by word, so that "rent agreement" finds "Rent_Agreement.pdf".
  for (const word of query.search?.split(' ') ?? []) found = found.where('name', 'ilike', containing(word));
  return found;
}

export const listDocuments = prepareList(documentsApi.list, ['folder'], selectListed, () => ({
  by: ['position'],
  direction: 'desc',
}));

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
  const isOwner = document.userId === actor.id;
  const uses = (await findUses(work, document)).filter(({ expertId }) => isOwner || expertId === actor.id);
  const expert = await work.db
    .selectFrom('users')
    .select('name')
    .where((where) => where.and({ id: document.uploadedBy, role: 'expert' }))
    .executeTakeFirst();
  return {
    ...toVaultDocument(document),
    sha256: document.sha256,
    addedBy: expert?.name ?? null,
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
