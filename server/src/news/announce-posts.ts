import { notifyAll } from '../notifications/notify';
import type { Job } from '../platform/jobs';
import { readAllPages } from '../platform/paging';
import { inTransaction, type Work } from '../platform/work';
import type { PostRow } from './find-posts';

/** A sweep, which saving a post also queues so that readers need not wait for its next turn. */
export const announceJob: Job<object> = { name: 'news.announce' };

function onceKeyOf(postId: string): string {
  return `news:${postId}`;
}

async function tellReaders(work: Work, { id, title, summary }: PostRow): Promise<void> {
  const notice = { topic: 'news', title, body: summary, link: '/news', onceKey: onceKeyOf(id) } as const;
  const everyone = work.db
    .selectFrom('users')
    .select('id')
    .where('role', '<>', 'admin')
    .where('deletionRequestedAt', 'is', null);
  for await (const readers of readAllPages(everyone, { by: ['id'], direction: 'asc' }))
    await notifyAll(
      work,
      readers.map((reader) => ({ ...notice, userId: reader.id })),
    );
}

/** Announces each post whose time has come. Editing or rescheduling it later never does so again. */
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

export async function withdrawAnnouncement({ db }: Work, postId: string): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('topic', '=', 'news')
    .where('onceKey', '=', onceKeyOf(postId))
    .execute();
}
