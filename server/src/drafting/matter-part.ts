import type { Manuscript, VersionStatus } from '@mohar/domain/drafting/manuscripts';
import type { Version } from '@mohar/domain/drafting/matter-part';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { DOCUMENT_COLUMNS } from '../documents/find-documents';
import type { MatterPart } from '../matters/screen-parts';
import { approvalIsLive } from '../paperwork/chase-approvals';
import { visibleTo } from '../platform/access/visible-to';

const status = sql<VersionStatus>`case
  when approval.status = 'pending' and not ${approvalIsLive} then 'overtaken'
  else coalesce(approval.status::text, 'unsent') end`;

export const selectVersionsOnMatter: MatterPart<Version[]> = (matter, viewer) =>
  jsonArrayFrom(
    matter
      .selectFrom('manuscriptVersions as version')
      .leftJoin('manuscriptApprovals as approval', 'approval.versionId', 'version.id')
      .select([
        'version.id',
        'number',
        'version.oppositionId',
        'gaps',
        'summary',
        'approval.sha256',
        'sentAt',
        'answeredBy',
        'answeredAt',
        'askedChange',
      ])
      .select((version) => [
        version.ref('manuscript').$castTo<Manuscript>().as('manuscript'),
        status.as('status'),
        sql<
          string | null
        >`(select details ->> 'opponent' from docket_steps where id = version.opposition_id)`.as('opponent'),
        sql<boolean>`coalesce(${approvalIsLive}, false)`.as('isLive'),
        jsonObjectFrom(
          version
            .selectFrom('documents')
            .select(DOCUMENT_COLUMNS)
            .whereRef('documents.id', '=', 'version.documentId'),
        ).as('document'),
      ])
      .whereRef('version.matterId', '=', 'matters.id')
      .where(
        sql<boolean>`(approval.status is not null or ${visibleTo(viewer.id, 'matters', { side: 'firm' })})`,
      )
      .orderBy('version.position', 'desc'),
  );
