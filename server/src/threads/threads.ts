import { notFound } from '@mohar/domain/contract/refusal';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { findExpert } from '../experts/find-experts';
import { announce, type Hook } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import type { DB, Threads } from '../platform/tables';
import type { Work } from '../platform/work';

/** Ties a client to an expert over one matter, watch or consultation. */
export type Thread = Selectable<Threads>;

/** Threads that have just passed from one expert, or from none, to another. */
export interface Assignment {
  threads: Thread[];
  expertId: string;
  formerExpertId: string | null;
}

export const threadAssigned: Hook<Assignment> = { name: 'thread.assigned' };

/** Call this after the write that names them, which waits for a removal that is under way. */
async function requireNotRemoved(work: Work, expertId: string | null): Promise<void> {
  if (expertId) await findExpert(work, expertId);
}

export async function openThread(
  work: Work,
  thread: Pick<Thread, 'kind' | 'clientId' | 'expertId' | 'title' | 'link'>,
): Promise<Thread> {
  await markStale(work, [thread.clientId, thread.expertId], 'threads');
  const opened = await work.db
    .insertInto('threads')
    .values({ ...thread, activeAt: work.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await requireNotRemoved(work, thread.expertId);
  return opened;
}

export function assignThread(work: Work, threadId: string, expertId: string): Promise<void> {
  return assignThreads(work, [threadId], expertId);
}

export async function assignThreads(work: Work, threadIds: string[], expertId: string): Promise<void> {
  const before = await work.db
    .selectFrom('threads')
    .select(['id', 'expertId'])
    .where('id', 'in', threadIds)
    .forNoKeyUpdate()
    .execute();
  for (const formerExpertId of new Set(before.map((thread) => thread.expertId))) {
    if (formerExpertId === expertId) continue;
    const theirs = before.filter((thread) => thread.expertId === formerExpertId).map(({ id }) => id);
    const threads = await work.db
      .updateTable('threads')
      .set({ expertId })
      .where('id', 'in', theirs)
      .returningAll()
      .execute();
    await requireNotRemoved(work, expertId);
    await markStale(work, [...threads.map(({ clientId }) => clientId), expertId, formerExpertId], 'threads');
    await announce(work, threadAssigned, { threads, expertId, formerExpertId });
  }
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
