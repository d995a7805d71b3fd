import type { Evidence } from '@mohar/domain/copies/contract';
import { type Expression, expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';

export function evidenceOf(
  reportId: Expression<string>,
  isShown: Expression<boolean> = sql`true`,
): RawBuilder<Sendable<Evidence>[]> {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('copyEvidence as kept')
      .innerJoin('documents', 'documents.id', 'kept.documentId')
      .select(['kept.documentId', 'kept.name', 'documents.mime', 'kept.sha256', 'kept.receivedAt'])
      .where('kept.reportId', '=', reportId)
      .where(isShown)
      .orderBy('kept.position'),
  );
}

/** The expert of a notice that has ended does not learn what was added afterwards. */
export const evidenceOnMatter = evidenceOf(
  sql`(matters.intake ->> 'reportId')::uuid`,
  sql`exists (select from matter_documents as shown where shown.matter_id = matters.id and shown.document_id = kept.document_id)`,
);
