import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { findExpert } from '../experts/find-experts';
import { findBar, lockDisputes } from '../experts/may-act';
import type { Person } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import { whoIsTold } from '../platform/access/who-is-told';
import { announce, type Hook } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import type { DB, Threads } from '../platform/tables';
import type { Work } from '../platform/work';
import { titleSounds } from '@mohar/domain/similarity/title-sounds';

/** Ties a client to an expert over one matter, watch or consultation. */
export type Thread = Selectable<Threads>;

/** Threads that have just passed from one expert, or from none, to another. */
export interface Assignment {
  threads: Thread[];
  expertId: string;
  formerExpertId: string | null;
}

export const threadAssigned: Hook<Assignment> = { name: 'thread.assigned' };

/** Every way of giving an expert work ends here, after the write that names them, which waits out their removal. */
export async function engage(
  work: Work,
  expertId: string,
  threads: Pick<Thread, 'id' | 'clientId'>[],
): Promise<void> {
  const { name } = await findExpert(work, expertId);
  const clientIds = [...new Set(threads.map(({ clientId }) => clientId))].sort();
  await lockDisputes(work, clientIds);
  const people = await whoIsTold(work, [expertId]);
  await work.db
    .insertInto('engagements')
    .columns(['clientId', 'expertId'])
    .expression(
      sql`select * from unnest(${clientIds}::uuid[]) as client, unnest(${people}::uuid[]) as person order by 1, 2`,
    )
    .onConflict((known) => known.doNothing())
    .execute();
  const bar = await findBar(
    work,
    expertId,
    threads.map(({ id }) => id),
  );
  if (bar) throw conflict(`barred_by_${bar}`, phrase(`assignment.barred.${bar}`, { name }));
}

export async function openThread(
  work: Work,
  thread: Pick<Thread, 'kind' | 'clientId' | 'expertId' | 'title' | 'link'>,
): Promise<Thread> {
  await markStale(work, [thread.clientId, thread.expertId], 'threads');
  const opened = await work.db
    .insertInto('threads')
    .values({ ...thread, titleSounds: titleSounds(thread.title), activeAt: work.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (opened.expertId) await engage(work, opened.expertId, [opened]);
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
    await markStale(work, [...threads.map(({ clientId }) => clientId), expertId, formerExpertId], 'threads');
    await announce(work, threadAssigned, { threads, expertId, formerExpertId });
    await engage(work, expertId, threads);
  }
}

function selectThreadFor(
  { db }: Work,
  person: Person,
  threadId: string,
): SelectQueryBuilder<DB, 'threads', Thread> {
  return db.selectFrom('threads').selectAll().where('id', '=', threadId).where(visibleTo(person, 'threads'));
}

/** The thread, for someone who can see it. */
export function findThreadFor(work: Work, person: Person, threadId: string): Promise<Thread> {
  return selectThreadFor(work, person, threadId).executeTakeFirstOrThrow(() => notFound('conversation'));
}

/** As `findThreadFor`, and nobody can change or reassign the thread until the transaction ends. */
export function lockThreadFor(work: Work, person: Person, threadId: string): Promise<Thread> {
  return selectThreadFor(work, person, threadId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('conversation'));
}

export async function renameThread(
  { db }: Work,
  threadId: string,
  subject: { title: string; link?: string },
): Promise<void> {
  await db
    .updateTable('threads')
    .set({ ...subject, titleSounds: titleSounds(subject.title) })
    .where('id', '=', threadId)
    .execute();
}
