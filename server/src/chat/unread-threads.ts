import { sql } from 'kysely';
import type { Membership } from '../accounts/memberships';
import { namesStaff } from '../platform/access/visible-to';
import { whoIsTold } from '../platform/access/who-is-told';
import type { Work } from '../platform/work';
import type { Assignment, Thread } from '../threads/threads';
import { SIDE_COLUMNS } from './sides';

// Each person's own unread count. It changes only under the thread's lock.

export interface Reader {
  threadId: string;
  userId: string;
}

/** Counts a new message for everyone in the thread but its sender, and gives their counts. */
export async function addUnread(
  work: Work,
  thread: Thread,
  senderId: string,
): Promise<(Reader & { unread: number })[]> {
  const places = [];
  for (const { holder, readTo } of Object.values(SIDE_COLUMNS))
    for (const userId of await whoIsTold(work, [thread[holder]], 'talk'))
      if (userId !== senderId)
        places.push({ userId, threadId: thread.id, readTo: thread[readTo], unread: 1 });
  if (places.length === 0) return [];
  return work.db
    .insertInto('unreadThreads')
    .values(places)
    .onConflict((behind) =>
      behind.columns(['userId', 'threadId']).doUpdateSet({ unread: sql`unread_threads.unread + 1` }),
    )
    .returning(['threadId', 'userId', 'unread'])
    .execute();
}

/** Gives how many messages the reader has left, or undefined if they had already read this far. */
export async function readUpTo({ db }: Work, reader: Reader, readTo: number): Promise<number | undefined> {
  const isBehind = sql<boolean>`(user_id, thread_id) = (${reader.userId}, ${reader.threadId}) and read_to < ${readTo}`;
  const left = sql<number>`least(unread, (
    select count(*) from messages where thread_id = ${reader.threadId} and position > ${readTo} and sender_id <> user_id))`;
  const place = await db
    .selectFrom('unreadThreads')
    .select(left.as('unread'))
    .where(isBehind)
    .executeTakeFirst();
  if (place?.unread)
    await db
      .updateTable('unreadThreads')
      .set({ ...place, readTo })
      .where(isBehind)
      .execute();
  else if (place) await db.deleteFrom('unreadThreads').where(isBehind).execute();
  return place?.unread;
}

/** The new desk's people start from what nobody at the former one had read. */
export async function handOverUnread(work: Work, { threads, expertId }: Assignment): Promise<Reader[]> {
  const threadIds = threads.map(({ id }) => id);
  await work.db
    .deleteFrom('unreadThreads')
    .where('threadId', 'in', threadIds)
    .where(namesStaff('userId'))
    .execute();
  const people = await whoIsTold(work, [expertId], 'talk');
  const places = threads
    .filter(({ expertUnread }) => expertUnread > 0)
    .flatMap(({ id: threadId, expertReadTo: readTo, expertUnread: unread }) =>
      people.map((userId) => ({ userId, threadId, readTo, unread })),
    );
  if (places.length === 0) return [];
  return work.db.insertInto('unreadThreads').values(places).returning(['threadId', 'userId']).execute();
}

/** Someone who joins starts from what nobody on their side has read. */
export async function startUnread(work: Work, { holderId, personId }: Membership): Promise<void> {
  if (!(await whoIsTold(work, [holderId], 'talk')).includes(personId)) return;
  for (const { holder, readTo, unread } of Object.values(SIDE_COLUMNS)) {
    const waiting = work.db
      .selectFrom('threads')
      .select([sql`${personId}::uuid`.as('userId'), 'id', readTo, unread])
      .where(holder, '=', holderId)
      .where(unread, '>', 0);
    await work.db
      .insertInto('unreadThreads')
      .columns(['userId', 'threadId', 'readTo', 'unread'])
      .expression(waiting)
      .onConflict((behind) => behind.doNothing())
      .execute();
  }
}

export async function dropUnread({ db }: Work, { holderId, personId }: Membership): Promise<void> {
  await db
    .deleteFrom('unreadThreads')
    .using('threads')
    .whereRef('threads.id', '=', 'threadId')
    .where('userId', '=', personId)
    .where((where) => where.or({ clientId: holderId, expertId: holderId }))
    .execute();
}
