import { type Side, sideOf } from '@mohar/domain/access/permissions';
import type { chatApi, ThreadSummary } from '@mohar/domain/chat/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { expertCardOf } from '../experts/find-experts';
import { sharedThreadId } from '../matters/bought-together';
import type { Person } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import { containing, type Database } from '../platform/database';
import { type Ordering, prepareList } from '../platform/paging';
import { viewer, viewerAtOneDesk } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { senderName, SIDE_COLUMNS } from './sides';
import { soundsMatch } from '../platform/sound-search';
import { threadTitle } from './thread-title';

type StoredThread = Omit<ThreadSummary, 'title' | 'lastMessage'> &
  Sendable<Pick<ThreadSummary, 'title' | 'lastMessage'>>;

function clientCardOf(clientId: Expression<string>): RawBuilder<ThreadSummary['client']> {
  return sql`(select json_build_object('id', id, 'name', name) from users where id = ${clientId})`;
}

const lastMessage = (): RawBuilder<
  StoredThread['lastMessage']
> => sql`case when last_position > 0 then json_build_object(
  'position', last_position, 'senderId', last_sender_id, 'senderName', ${senderName('lastSenderId')}, 'preview', last_preview, 'sentAt', active_at
) end`;

/** Marks of one brand that were ordered together share a chat, and keep their own for when it is written in. */
const isFolded = sql<boolean>`(last_position = 0 and (select ${sharedThreadId} from matters where thread_id = threads.id) is not null)`;

/** An imported portfolio has a thread for each registration, and these would bury the real chats. */
const isInUse = sql<boolean>`(last_position > 0 or expert_id is not null
  or (select order_id is null from matters where thread_id = threads.id) is not true)`;

type ListQuery = InputOf<typeof chatApi.threads>['query'];

/** The mark given for the reader's side is their own. */
function selectThreads(
  db: Database,
  reader: string | Expression<string>,
  side: Side,
  actingAs: Person = reader,
): SelectQueryBuilder<DB, 'threads', StoredThread> {
  const ownPlace = db
    .selectFrom('unreadThreads')
    .where(sql<boolean>`(user_id, thread_id) = (${reader}, threads.id)`);
  const markOf = (whose: Side): RawBuilder<number> => {
    const mark = sql.ref<number>(SIDE_COLUMNS[whose].readTo);
    return whose === side ? sql`coalesce(${ownPlace.select('readTo')}, ${mark})` : mark;
  };
  return db
    .selectFrom('threads')
    .select(({ ref }) => [
      'id',
      'kind',
      threadTitle().as('title'),
      'link',
      markOf('client').as('clientReadTo'),
      markOf('firm').as('expertReadTo'),
      sql<number>`coalesce(${ownPlace.select('unread')}, 0)`.as('unread'),
      clientCardOf(ref('threads.clientId')).as('client'),
      expertCardOf(ref('threads.expertId')).as('expert'),
      lastMessage().as('lastMessage'),
    ])
    .where(visibleTo(actingAs, 'threads', { side }));
}

function selectListed(
  db: Database,
  side: Side,
  query: ListQuery,
  actingAs?: Person,
): SelectQueryBuilder<DB, 'threads', StoredThread> {
  let threads = selectThreads(db, viewer.id, side, actingAs);
  if (query.unreadOnly)
    threads = threads.where(
      'id',
      'in',
      db.selectFrom('unreadThreads').select('threadId').where('userId', '=', viewer.id),
    );
  if (query.search) {
    const otherId = sql.ref(side === 'firm' ? 'threads.clientId' : 'threads.expertId');
    const otherNames = sql`(select concat_ws(' ', name, business_name) from users where id = ${otherId})`;
    const words = query.search.split(' ').map(containing);
    threads = threads.where(sql<boolean>`(
      concat_ws(' ', title, ${otherNames}) ilike all(${words}::text[])
      or ${soundsMatch('threads.titleSounds', query.search)})`);
  } else threads = threads.where(isInUse).where(sql<boolean>`not ${isFolded}`);
  return threads;
}

const LATEST_FIRST: Ordering<DB, 'threads'> = { by: ['activeAt', 'id'], direction: 'desc' };
const readPageFor = {
  client: prepareList((db: Database, query: ListQuery) => selectListed(db, 'client', query), LATEST_FIRST),
  firm: prepareList((db: Database, query: ListQuery) => selectListed(db, 'firm', query), LATEST_FIRST),
  oneDesk: prepareList(
    (db: Database, query: ListQuery) => selectListed(db, 'firm', query, viewerAtOneDesk),
    LATEST_FIRST,
  ),
};

export function listThreads(work: Work, actor: Actor, query: ListQuery): Promise<Page<StoredThread>> {
  return readPageFor[actor.deskIds.length === 1 ? 'oneDesk' : sideOf(actor)](work, actor.id, query);
}

export function summariseThread(work: Work, actor: Actor, threadId: string): Promise<StoredThread> {
  return selectThreads(work.db, actor.id, sideOf(actor))
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow(() => notFound('conversation'));
}

export function countUnreadMessages({ db }: Work, actor: Actor): Promise<ReplyOf<typeof chatApi.unread>> {
  return db
    .selectFrom('unreadThreads')
    .innerJoin('threads', 'threads.id', 'threadId')
    .select([sql<number>`coalesce(sum(unread), 0)`.as('messages'), db.fn.countAll<number>().as('threads')])
    .where('userId', '=', actor.id)
    .where(visibleTo(actor.id, 'threads'))
    .executeTakeFirstOrThrow();
}
