import type { Intake } from '@mohar/domain/intake/intake';
import type { PaperworkOnMatter } from '@mohar/domain/paperwork/matter-part';
import type { PaperRequest } from '@mohar/domain/paperwork/papers';
import type { PatentFindings } from '@mohar/domain/paperwork/patent-checklist';
import { type ExpressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import type { DB } from '../platform/tables';

export function paperRequestsOf(matter: ExpressionBuilder<DB, 'matters'>): RawBuilder<PaperRequest[]> {
  return jsonArrayFrom(
    matter
      .selectFrom('documentRequests')
      .select(['paper', sql<boolean>`document_requests.status = 'fulfilled'`.as('isAnswered')])
      .whereRef('matterId', '=', 'matters.id')
      .where('documentRequests.status', '!=', 'cancelled')
      .where('paper', 'is not', null)
      .$narrowType<{ paper: string }>(),
  );
}

export const selectPaperworkOnMatter: MatterPart<PaperworkOnMatter> = (matter) =>
  jsonBuildObject({
    paperRequests: paperRequestsOf(matter),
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
