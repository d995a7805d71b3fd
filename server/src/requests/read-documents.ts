import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import type { MatterDocument } from '@mohar/domain/requests/contract';
import type { IssuedPaper } from '@mohar/domain/requests/rules';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Phrased } from '@mohar/domain/wording/worded';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { DOCUMENT_COLUMNS } from '../documents/find-documents';
import { findMatterFor } from '../matters/find-matter';
import { isOnDocket } from '../matters/attach-document';
import { namesStaff } from '../platform/access/visible-to';
import { toJson } from '../platform/database';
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
      sql<boolean>`in_filing or ${isOnDocket}`.as('inFiling'),
      sql<Phrased<MatterDocument['pageOf']>>`(
        select json_build_object('label', label, 'page', array_position(pages, documents.id), 'pages', cardinality(pages))
        from document_requests as request, array_prepend(request.document_id, further_page_ids) as pages
        where request.matter_id = matter_documents.matter_id and cardinality(pages) > 1 and documents.id = any(pages)
        limit 1
      )`.as('pageOf'),
      namesStaff('documents.uploadedBy').as('fromExpert'),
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

/** For timeline entries named `event`: the record that the expert passed such a paper on. */
export function recordsDelivery(issued: IssuedPaper): RawBuilder<boolean> {
  return sql`event.title = ${toJson(phrase(`requests.added.${issued}`))}`;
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
    by: ['attachedAt', 'precedence', 'documents.position'],
    direction: 'desc',
  });
}
