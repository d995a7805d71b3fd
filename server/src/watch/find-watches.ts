import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import type { Watch } from '@mohar/domain/watch/contract';
import { type Expression, type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { expertCardOf } from '../experts/find-experts';
import type { Person } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import { containing } from '../platform/database';
import { readPage } from '../platform/paging';
import { markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import type { DB, Watches } from '../platform/tables';
import type { Work } from '../platform/work';
import { alertColumns, isUnreadBy } from './alert-columns';
import { soundsMatch } from '../platform/sound-search';

export type WatchRow = Selectable<Watches> & { expertId: string | null };

interface WatchFilters extends PageQuery {
  clientId?: string;
  expertId?: string | null;
  search?: string | null;
  unreadOnly?: boolean | null;
  unassigned?: boolean | null;
}

const ALERTS_SHOWN = 3;

/** True where the `watches` row is on the mark or work of the `matters` row. */
export const watchesMatter = sql<boolean>`(
  matters.user_id = watches.user_id and matters.kind = 'application'
  and (matters.id = watches.matter_id
    or matters.type::text = watches.kind::text and lower(matters.title) = lower(watches.subject)))`;

/** A watch is open to its owner, its expert, and the expert of a matter on the same mark or work. */
export function watchIsOpenTo(person: Person): RawBuilder<boolean> {
  return sql`(
    ${visibleTo(person, 'threads')}
    or exists (select from matters where ${visibleTo(person, 'matters', { side: 'firm' })} and ${watchesMatter}))`;
}

/** Naming the kind keeps PostgreSQL from reading all of the expert's other threads. */
export function isWatchThreadOf(expert: string | Expression<string>): RawBuilder<boolean> {
  return sql`(threads.kind = 'watch' and ${visibleTo(expert, 'threads', { side: 'firm' })})`;
}

const alertCounts = (isUnread: RawBuilder<boolean>): RawBuilder<Watch['counts']> => sql`(
  select json_build_object(
    'new', count(*) filter (where status = 'new'), 'escalated', count(*) filter (where status = 'escalated'),
    'dismissed', count(*) filter (where status = 'dismissed'), 'unread', count(*) filter (where ${isUnread}))
  from alerts where watch_id = watches.id)`;

function selectWatches({ db }: Work): SelectQueryBuilder<DB, 'watches' | 'threads', object> {
  return db.selectFrom('watches').innerJoin('threads', 'threads.id', 'watches.threadId');
}

function selectShown(work: Work): SelectQueryBuilder<DB, 'watches' | 'threads' | 'users', Sendable<Watch>> {
  const today = dayInIndia(work.now);
  const isUnread = isUnreadBy(work.caller?.id);
  return selectWatches(work)
    .innerJoin('users', 'users.id', 'watches.userId')
    .select([
      'watches.id',
      'watches.kind',
      'subject',
      'classes',
      'threadId',
      'ownerName',
      'logoDocumentId',
      'endsOn',
      'watches.createdAt',
    ])
    .select((watch) => [
      'users.name as clientName',
      sql<boolean>`ends_on >= ${today}`.as('active'),
      sql<Day>`${today}::date`.as('today'),
      expertCardOf(watch.ref('threads.expertId')).as('expert'),
      alertCounts(isUnread).as('counts'),
      jsonArrayFrom(
        watch
          .selectFrom('alerts')
          .select(alertColumns(work))
          .whereRef('alerts.watchId', '=', 'watches.id')
          .where('alerts.status', '<>', 'dismissed')
          .orderBy(isUnread, 'desc')
          .orderBy('foundAt', 'desc')
          .orderBy('similarity', 'desc')
          .limit(ALERTS_SHOWN),
      ).as('latestAlerts'),
    ]);
}

export function listWatches(
  work: Work,
  { clientId, expertId, search, unreadOnly, unassigned, ...page }: WatchFilters,
): Promise<Page<Sendable<Watch>>> {
  let query = selectShown(work);
  if (clientId) query = query.where(visibleTo(clientId, 'watches'));
  if (expertId) query = query.where(isWatchThreadOf(expertId));
  if (unassigned)
    query = query
      .where(sql<boolean>`threads.kind = 'watch' and threads.expert_id is null`)
      .where('endsOn', '>=', dayInIndia(work.now));
  if (unreadOnly)
    query = query.where(
      sql<boolean>`exists (select from alerts where watch_id = watches.id and ${isUnreadBy(work.caller?.id)})`,
    );
  if (search) {
    const text = clientId ? sql`subject` : sql`subject || ' ' || users.name`;
    query = query.where(
      sql<boolean>`(${text} ilike ${containing(search)} or ${soundsMatch('watches.subjectSounds', search)})`,
    );
  }
  return readPage(query, page, { by: ['watches.activeAt', 'watches.id'], direction: 'desc' });
}

export function readWatch(work: Work, userId: string, watchId: string): Promise<Sendable<Watch>> {
  return selectShown(work)
    .where('watches.id', '=', watchId)
    .where(watchIsOpenTo(userId))
    .executeTakeFirstOrThrow(() => notFound('watch'));
}

function selectRow(
  work: Work,
  person: Person | null,
  watchId: string,
): SelectQueryBuilder<DB, 'watches' | 'threads', WatchRow> {
  const row = selectWatches(work)
    .selectAll('watches')
    .select('threads.expertId')
    .where('watches.id', '=', watchId);
  return person ? row.where(watchIsOpenTo(person)) : row;
}

export function findWatchFor(work: Work, userId: string, watchId: string): Promise<WatchRow> {
  return selectRow(work, userId, watchId).executeTakeFirstOrThrow(() => notFound('watch'));
}

/** A null `person` skips the access check: for the admin and refunds. Lock a watch before its thread. */
export function lockWatchFor(work: Work, person: Person | null, watchId: string): Promise<WatchRow> {
  return selectRow(work, person, watchId)
    .forNoKeyUpdate('watches')
    .executeTakeFirstOrThrow(() => notFound('watch'));
}

export function markWatchStale(
  work: Work,
  { userId, expertId }: Pick<WatchRow, 'userId' | 'expertId'>,
): Promise<void> {
  return markStale(work, [userId, expertId], 'watches', 'alerts', 'overview', 'logos');
}
