import type { Intake } from '@mohar/domain/intake/intake';
import type { PaperworkOnMatter } from '@mohar/domain/paperwork/matter-part';
import type { PaperRequest } from '@mohar/domain/paperwork/papers';
import type { PatentFindings } from '@mohar/domain/paperwork/patent-checklist';
import { type ExpressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import type { DB } from '../platform/tables';
import { coversRegistration, servesMatter } from './share-papers';

export const namesFormerExpert = sql<boolean>`(
  paper = 'authorisation' and document_requests.status = 'fulfilled' and answered_for is distinct from matters.expert_id)`;

export function paperRequestsOf(matter: ExpressionBuilder<DB, 'matters'>): RawBuilder<PaperRequest[]> {
  const requests = matter
    .selectFrom('documentRequests')
    .select(['paper', sql<boolean>`document_requests.status = 'fulfilled'`.as('isAnswered')])
    .select(namesFormerExpert.as('namesFormerExpert'))
    .where('paper', 'is not', null)
    .$narrowType<{ paper: string }>();
  return jsonArrayFrom(requests.where(servesMatter).unionAll(requests.where(coversRegistration)));
}

export const selectPaperworkOnMatter: MatterPart<PaperworkOnMatter> = (matter) =>
  jsonBuildObject({
    paperRequests: paperRequestsOf(matter),
    awaitedOn: sql<string | null>`(
      select matter_id from document_requests
      where status = 'open' and matter_id <> matters.id and ${servesMatter} order by position limit 1)`,
    eStampId: sql<string | null>`(
      select e_stamp_id from document_requests as request
      join matter_documents as attached on (attached.matter_id, attached.document_id) = (request.matter_id, e_stamp_id)
      where request.matter_id = matters.id and request.status = 'open')`,
    amendment: jsonObjectFrom(
      matter
        .selectFrom('amendments')
        .select(['amendments.id', 'amendments.status', 'note', 'askedChange', 'sentAt'])
        .select(sql<Intake>`agreed_intake`.as('agreedIntake'))
        .whereRef('matterId', '=', 'matters.id'),
    ),
    checklist: jsonObjectFrom(
      matter
        .selectFrom('patentChecklists')
        .select([sql<PatentFindings>`findings`.as('findings'), 'checkedAt'])
        .whereRef('matterId', '=', 'matters.id'),
    ),
  });
