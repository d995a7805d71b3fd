import { chatApi, type ThreadSummary } from '@mohar/domain/chat/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { expertCardOf } from '../experts/find-experts';
import { containing, type Database } from '../platform/database';
import type { JsonText } from '../platform/json-text';
import { viewer } from '../platform/prepared';
import { prepareList } from '../platform/prepared-list';
import type { DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { type Side, sideOf } from './sides';

function clientCardOf(clientId: Expression<string>): RawBuilder<ThreadSummary['client']> {
  return sql`(select json_build_object('id', id, 'name', name) from users where id = ${clientId})`;
}

const lastMessage = sql<ThreadSummary['lastMessage']>`case when last_position > 0 then json_build_object(
  'position', last_position, 'senderId', last_sender_id, 'preview', last_preview, 'sentAt', active_at
) end`;

/** An imported portfolio has a thread for each registration, and these would bury the real chats. */
const isInUse = sql<boolean>`(last_position > 0 or expert_id is not null
  or (select order_id is null from matters where thread_id = threads.id) is not true)`;

type ThreadsQuery = SelectQueryBuilder<DB, 'threads', ThreadSummary>;
type ListQuery = InputOf<typeof chatApi.threads>['query'];

/** The reader's own card is named by their id and not the row's, so that it is looked up once. */
function selectThreads(db: Database, side: Side, personId: Expression<string>): ThreadsQuery {
  return db
    .selectFrom('threads')
    .select(['id', 'kind', 'title', 'link', 'clientReadTo', 'expertReadTo'])
    .select(({ ref }) => [
      ref(side.unread).as('unread'),
      clientCardOf(side.person === 'clientId' ? personId : ref('threads.clientId')).as('client'),
      expertCardOf(side.person === 'expertId' ? personId : ref('threads.expertId')).as('expert'),
      lastMessage.as('lastMessage'),
    ])
    .where(side.person, '=', personId);
}

function selectListed(db: Database, query: ListQuery & Pick<Actor, 'role'>): ThreadsQuery {
  let threads = selectThreads(db, sideOf(query), viewer.id);
  if (query.unreadOnly) threads = threads.where(sideOf(query).unread, '>', sql.lit(0));
  if (query.search) {
    const otherId = sql.ref(query.role === 'expert' ? 'threads.clientId' : 'threads.expertId');
    const otherNames = sql`(select concat_ws(' ', name, business_name) from users where id = ${otherId})`;
    const words = query.search.split(' ').map(containing);
    threads = threads.where(sql<boolean>`concat_ws(' ', title, ${otherNames}) ilike all(${words}::text[])`);
  }
  return query.search ? threads : threads.where(isInUse);
}

const readThreadsPage = prepareList(chatApi.threads, ['role', 'unreadOnly'], selectListed, () => ({
  by: ['activeAt', 'id'],
  direction: 'desc',
}));

export function listThreads(
  work: Work,
  { id, role }: Actor,
  query: ListQuery,
): Promise<JsonText<Page<ThreadSummary>>> {
  return readThreadsPage(work, id, { ...query, role });
}

export function summariseThread(work: Work, actor: Actor, threadId: string): Promise<ThreadSummary> {
  return selectThreads(work.db, sideOf(actor), sql.val(actor.id))
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow(() => notFound('conversation'));
}

export function countUnreadMessages({ db }: Work, actor: Actor): Promise<ReplyOf<typeof chatApi.unread>> {
  const side = sideOf(actor);
  return db
    .selectFrom('threads')
    .select([
      sql<number>`coalesce(sum(${sql.ref(side.unread)}), 0)`.as('messages'),
      db.fn.countAll<number>().as('threads'),
    ])
    .where(side.person, '=', actor.id)
    .where(side.unread, '>', sql.lit(0))
    .executeTakeFirstOrThrow();
}
