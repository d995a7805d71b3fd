import { invalidFields } from '@mohar/domain/contract/refusal';
import type { PostInput, PostTranslations } from '@mohar/domain/news/contract';
import { logChange } from '../platform/admin-log';
import { isolated } from '../platform/isolated';
import { enqueue } from '../platform/jobs';
import { inTransaction, takeLock, type Work } from '../platform/work';
import { announceJob, rewordAnnouncement, withdrawAnnouncement } from './announce-posts';
import type cleanArticleTask from './clean-article.task';
import { type PostRow, readPost } from './find-posts';
import { mergeTranslations } from '@mohar/domain/contract/translations';

const cleanArticle = isolated<typeof cleanArticleTask>(import.meta.url, 'clean-article');

function publishingTime({ publishedAt, isDraft }: PostInput, now: Date, before?: PostRow): Date | null {
  if (isDraft && publishedAt) throw invalidFields({ publishedAt: 'A draft has no publishing time' });
  if (publishedAt) return new Date(publishedAt);
  return (isDraft ?? before?.publishedAt === null) ? null : (before?.publishedAt ?? now);
}

/** An article with no words, which is what an emptied editor sends, is no translation. */
async function cleanTranslations(translations: PostTranslations): Promise<PostTranslations> {
  const cleaned = Object.entries(translations).map(async ([language, texts]) => {
    const article = await cleanArticle(texts.bodyHtml ?? '');
    return [language, { ...texts, bodyHtml: article.readingMinutes > 0 ? article.bodyHtml : null }];
  });
  return Object.fromEntries(await Promise.all(cleaned));
}

async function columnsOf(
  input: PostInput,
  now: Date,
  before?: PostRow,
): Promise<Omit<PostRow, 'id' | 'announcedAt' | 'createdAt'>> {
  const article = await cleanArticle(input.bodyHtml);
  if (article.readingMinutes === 0)
    throw invalidFields({ bodyHtml: 'The article has no text once unsafe markup is removed' });
  return {
    title: input.title,
    summary: input.summary,
    ...article,
    translations: await cleanTranslations(mergeTranslations(before?.translations, input.translations)),
    publishedAt: publishingTime(input, now, before),
    isQuiet: input.isQuiet ?? before?.isQuiet ?? false,
  };
}

export function writePost(work: Work, input: PostInput & { id?: string | null }): Promise<PostRow> {
  const id = input.id ?? crypto.randomUUID();
  return inTransaction(work, async (work) => {
    await enqueue(work, announceJob, {});
    const post = await work.db
      .insertInto('newsPosts')
      .values({ ...(await columnsOf(input, work.now)), id, createdAt: work.now })
      .onConflict((known) => known.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!post) return editPost(work, id, input);
    await logChange(work, null, post);
    return post;
  });
}

async function lockPost(work: Work, postId: string): Promise<PostRow> {
  await takeLock(work, `post:${postId}`);
  return readPost(work, postId);
}

export function editPost(work: Work, postId: string, edited: Partial<PostInput>): Promise<PostRow> {
  return inTransaction(work, async (work) => {
    const before = await lockPost(work, postId);
    await enqueue(work, announceJob, {});
    const { title, summary, bodyHtml } = before;
    const columns = await columnsOf({ title, summary, bodyHtml, ...edited }, work.now, before);
    const isPublished = columns.publishedAt !== null && columns.publishedAt <= work.now;
    const post = await work.db
      .updateTable('newsPosts')
      .set(isPublished ? columns : { ...columns, announcedAt: null })
      .where('id', '=', postId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!isPublished) await withdrawAnnouncement(work, postId);
    else if (post.title !== before.title || post.summary !== before.summary)
      await rewordAnnouncement(work, post);
    await logChange(work, before, post);
    return post;
  });
}

export function removePost(work: Work, postId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    await logChange(work, await lockPost(work, postId), null);
    await work.db.deleteFrom('newsPosts').where('id', '=', postId).execute();
    await withdrawAnnouncement(work, postId);
  });
}
