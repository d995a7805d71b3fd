import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import type { TimelineEvent } from '@mohar/domain/matters/contract';
import { type Expression, type QueryCreator, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { DB, TimelineEvents } from '../platform/tables';
import type { Work } from '../platform/work';
import { findMatterFor } from './find-matter';

type MatterId = string | Expression<string>;
type EventQuery<Row> = SelectQueryBuilder<DB, 'timelineEvents', Row>;

const isTakenBack = sql<boolean>`exists (
  select from timeline_events as later where later.matter_id = timeline_events.matter_id and later.undoes_id = timeline_events.id
)`;

// Once a document is taken off the matter, the expert can no longer open it or see its name.
const attachment = sql<TimelineEvent['document']>`(
  select json_build_object('id', id, 'name', name)
  from matter_documents as attached join documents on documents.id = attached.document_id
  where attached.matter_id = timeline_events.matter_id and attached.document_id = timeline_events.document_id
)`;

// The operator's staff stay unnamed.
const actorName = sql<string | null>`(
  select name from users where users.id = timeline_events.actor_id and role <> 'admin'
)`;

export function selectTimeline(
  db: QueryCreator<DB>,
  matterId: MatterId,
): EventQuery<Sendable<TimelineEvent>> {
  return db
    .selectFrom('timelineEvents')
    .select(['id', 'kind', 'fromStatus', 'toStatus', 'title', 'note', 'happenedOn', 'at'])
    .select([attachment.as('document'), actorName.as('actorName'), isTakenBack.as('isTakenBack')])
    .where('matterId', '=', matterId);
}

/** The move that led to the matter's present status: its latest that has not been taken back. */
export function selectStandingMove(
  db: QueryCreator<DB>,
  matterId: MatterId,
): EventQuery<Pick<Selectable<TimelineEvents>, 'id' | 'cause' | 'fromStatus'>> {
  return db
    .selectFrom('timelineEvents')
    .select(['id', 'cause', 'fromStatus'])
    .where('matterId', '=', matterId)
    .where('kind', '=', 'move')
    .where(({ not }) => not(isTakenBack))
    .orderBy('position', 'desc')
    .limit(1);
}

export async function readTimeline(
  work: Work,
  userId: string,
  matterId: string,
  page: PageQuery,
): Promise<Page<Sendable<TimelineEvent>>> {
  await findMatterFor(work, userId, matterId);
  return readPage(selectTimeline(work.db, matterId), page, { by: ['position'], direction: 'desc' });
}
