import { usersWhoMay } from '@mohar/domain/access/permissions';
import { postLink } from '@mohar/domain/news/contract';
import type { Phrase } from '@mohar/domain/wording/phrase';
import { notifyAll } from '../notifications/notify';
import type { Job } from '../platform/jobs';
import { readAllPages } from '../platform/paging';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { type PostRow, textOf } from './find-posts';

/** A sweep, which saving a post also queues so that readers need not wait for its next turn. */
export const announceJob: Job<object> = { name: 'news.announce' };

function onceKeyOf(postId: string): string {
  return `news:${postId}`;
}

function wordsOf(post: PostRow): { title: Phrase; body: Phrase } {
  return { title: textOf(post, 'title'), body: textOf(post, 'summary') };
}

async function tellReaders(work: Work, post: PostRow): Promise<void> {
  const notice = {
    ...wordsOf(post),
    topic: 'news',
    link: postLink(post.id),
    onceKey: onceKeyOf(post.id),
    isPersonal: true,
  } as const;
  const everyone = work.db
    .selectFrom('users')
    .select('id')
    .where('role', 'in', usersWhoMay('useApp'))
    .where('deletionRequestedAt', 'is', null);
  for await (const readers of readAllPages(everyone, { by: ['id'], direction: 'asc' }))
    await notifyAll(
      work,
      readers.map((reader) => ({ ...notice, userId: reader.id, isPersonal: true })),
    );
}

/** Announces each post whose time has come. Editing it later does not do so again. */
export function announcePosts(work: Work): Promise<void> {
  return inTransaction(work, async (work) => {
    const due = await work.db
      .updateTable('newsPosts')
      .set({ announcedAt: work.now })
      .where('announcedAt', 'is', null)
      .where('publishedAt', '<=', work.now)
      .returningAll()
      .execute();
    for (const post of due) if (!post.isQuiet) await tellReaders(work, post);
  });
}

function refreshReaders(work: Work, told: { userId: string }[]): Promise<void> {
  return markStale(
    work,
    told.map(({ userId }) => ({ personId: userId })),
    'notifications',
    'news',
  );
}

export async function rewordAnnouncement(work: Work, post: PostRow): Promise<void> {
  const told = await work.db
    .updateTable('notifications')
    .set(wordsOf(post))
    .where((where) => where.and({ topic: 'news', onceKey: onceKeyOf(post.id) }))
    .returning('userId')
    .execute();
  await refreshReaders(work, told);
}

export async function withdrawAnnouncement(work: Work, postId: string): Promise<void> {
  const told = await work.db
    .deleteFrom('notifications')
    .where((where) => where.and({ topic: 'news', onceKey: onceKeyOf(postId) }))
    .returning('userId')
    .execute();
  await refreshReaders(work, told);
}
