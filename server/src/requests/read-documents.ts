import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import type { MatterDocument } from '@mohar/domain/requests/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { DOCUMENT_COLUMNS } from '../documents/find-documents';
import { findMatterFor } from '../matters/find-matter';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';

type Attachments = SelectQueryBuilder<DB, 'matterDocuments', object>;

export function asMatterDocuments(
  attachments: Attachments,
): SelectQueryBuilder<DB, 'matterDocuments' | 'documents', Sendable<MatterDocument>> {
  return attachments
    .innerJoin('documents', 'documents.id', 'matterDocuments.documentId')
    .select([
      ...DOCUMENT_COLUMNS,
      'inFiling',
      sql<boolean>`documents.uploaded_by != documents.user_id`.as('fromExpert'),
    ])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('documentRequests as request')
          .select(['request.id', 'request.label'])
          .whereRef('request.documentId', '=', 'documents.id')
          .whereRef('request.matterId', '=', 'matterDocuments.matterId')
          .orderBy('request.position'),
      ).as('answers'),
    );
}

export function attachmentsOf({ db }: Work, matterId: string): Attachments {
  return db.selectFrom('matterDocuments').where('matterDocuments.matterId', '=', matterId);
}

export async function listMatterDocuments(
  work: Work,
  userId: string,
  matterId: string,
  query: PageQuery,
): Promise<Page<Sendable<MatterDocument>>> {
  await findMatterFor(work, userId, matterId);
  return readPage(asMatterDocuments(attachmentsOf(work, matterId)), query, {
    by: ['attachedAt', 'documents.position'],
    direction: 'desc',
  });
}
