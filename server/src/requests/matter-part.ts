import { RECENT_DOCUMENTS, type RequestsOnMatter } from '@mohar/domain/requests/matter-part';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import type { DB } from '../platform/tables';
import { REQUEST_COLUMNS } from './find-requests';
import { asMatterDocuments, recordsDelivery } from './read-documents';

const certificateId = sql<string | null>`case when matters.status = 'registered' then (
  select document_id from timeline_events as event join matter_documents using (matter_id, document_id)
  where matter_id = matters.id and ${recordsDelivery('certificate')}
  order by event.position desc limit 1
) end`;

export const selectRequestsOnMatter: MatterPart<RequestsOnMatter> = (matter) => {
  const attachments = expressionBuilder<DB>()
    .selectFrom('matterDocuments')
    .where('matterDocuments.matterId', '=', matter.ref('matters.id'));
  return jsonBuildObject({
    open: jsonArrayFrom(
      matter
        .selectFrom('documentRequests')
        .select(REQUEST_COLUMNS)
        .whereRef('matterId', '=', 'matters.id')
        .where('documentRequests.status', '=', 'open')
        .orderBy('position'),
    ),
    documents: jsonArrayFrom(
      asMatterDocuments(attachments)
        .orderBy('attachedAt', 'desc')
        .orderBy('precedence', 'desc')
        .orderBy('documents.position', 'desc')
        .limit(RECENT_DOCUMENTS),
    ),
    documentCount: attachments.select(sql<number>`count(*)`.as('count')).$asScalar(),
    certificateId,
  });
};
