import { invalidFields } from '@mohar/domain/contract/refusal';
import type { PostInput } from '@mohar/domain/news/contract';
import { enqueue } from '../platform/jobs';
import { inTransaction, takeLock, type Work } from '../platform/work';
import { announceJob, withdrawAnnouncement } from './announce-posts';
import { cleanArticle } from './clean-article';
import { type PostRow, readPost } from './find-posts';

function publishingTime({ publishedAt, isDraft }: PostInput, now: Date, before?: PostRow): Date | null {
  if (isDraft && publishedAt) throw invalidFields({ publishedAt: 'A draft has no publishing time' });
  if (publishedAt) return new Date(publishedAt);
  return (isDraft ?? before?.publishedAt === null) ? null : (before?.publishedAt ?? now);
}

function columnsOf(
  input: PostInput,
  now: Date,
  before?: PostRow,
): Omit<PostRow, 'id' | 'announcedAt' | 'createdAt'> {
  return {
    title: input.title,
    summary: input.summary,
    ...cleanArticle(input.bodyHtml),
    publishedAt: publishingTime(input, now, before),
    isQuiet: input.isQuiet ?? before?.isQuiet ?? false,
  };
}

export function writePost(work: Work, input: PostInput): Promise<PostRow> {
  return inTransaction(work, async (work) => {
    await enqueue(work, announceJob, {});
    return work.db
      .insertInto('newsPosts')
      .values({ ...columnsOf(input, work.now), createdAt: work.now })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

async function lockPost(work: Work, postId: string): Promise<PostRow> {
  await takeLock(work, `post:${postId}`);
  return readPost(work, postId);
}

export function editPost(work: Work, postId: string, input: PostInput): Promise<PostRow> {
  return inTransaction(work, async (work) => {
    const before = await lockPost(work, postId);
    await enqueue(work, announceJob, {});
    return work.db
      .updateTable('newsPosts')
      .set(columnsOf(input, work.now, before))
      .where('id', '=', postId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function removePost(work: Work, postId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    await lockPost(work, postId);
    await work.db.deleteFrom('newsPosts').where('id', '=', postId).execute();
    await withdrawAnnouncement(work, postId);
  });
}
