import { notFound } from '@mohar/domain/contract/refusal';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { announce, type Hook } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import type { DB, Threads } from '../platform/tables';
import type { Work } from '../platform/work';

/** Ties a client to an expert over one matter, watch or consultation. */
export type Thread = Selectable<Threads>;

export const threadAssigned: Hook<{ thread: Thread; formerExpertId: string | null }> = {
  name: 'thread.assigned',
};

export async function openThread(
  work: Work,
  thread: Pick<Thread, 'kind' | 'clientId' | 'expertId' | 'title' | 'link'>,
): Promise<Thread> {
  await markStale(work, [thread.clientId, thread.expertId], 'threads');
  return work.db
    .insertInto('threads')
    .values({ ...thread, activeAt: work.now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function assignThread(work: Work, threadId: string, expertId: string): Promise<void> {
  const former = await work.db
    .selectFrom('threads')
    .select('expertId')
    .where('id', '=', threadId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (former.expertId === expertId) return;
  const thread = await work.db
    .updateTable('threads')
    .set({ expertId })
    .where('id', '=', threadId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await markStale(work, [thread.clientId, expertId, former.expertId], 'threads');
  await announce(work, threadAssigned, { thread, formerExpertId: former.expertId });
}

function selectThreadFor(
  { db }: Work,
  userId: string,
  threadId: string,
): SelectQueryBuilder<DB, 'threads', Thread> {
  return db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .where((where) => where.or({ clientId: userId, expertId: userId }));
}

/** The thread, for its client or its present expert. */
export function findThreadFor(work: Work, userId: string, threadId: string): Promise<Thread> {
  return selectThreadFor(work, userId, threadId).executeTakeFirstOrThrow(() => notFound('conversation'));
}

/** As `findThreadFor`, and nobody can change or reassign the thread until the transaction ends. */
export function lockThreadFor(work: Work, userId: string, threadId: string): Promise<Thread> {
  return selectThreadFor(work, userId, threadId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('conversation'));
}
