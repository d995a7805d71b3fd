import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { translatedText } from '@mohar/domain/contract/translations';
import type { Headline } from '@mohar/domain/news/contract';
import type { Phrase } from '@mohar/domain/wording/phrase';
import type { NotNull, Selectable } from 'kysely';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { NewsPosts } from '../platform/tables';
import type { Work } from '../platform/work';

export type PostRow = Selectable<NewsPosts>;

/** One of a post's texts, in its reader's language where the admin gave one. */
export function textOf<Name extends 'title' | 'summary' | 'bodyHtml'>(
  post: Pick<PostRow, NoInfer<Name> | 'translations'>,
  name: Name,
): Phrase {
  return translatedText(post[name], post.translations, (texts) => texts[name]);
}

export async function listHeadlines({ db, now }: Work, page: PageQuery): Promise<Page<Sendable<Headline>>> {
  const published = db
    .selectFrom('newsPosts')
    .select(['id', 'title', 'summary', 'translations', 'readingMinutes', 'publishedAt'])
    .where('publishedAt', '<=', now)
    .$narrowType<{ publishedAt: NotNull }>();
  const { items, next } = await readPage(published, page, { by: ['publishedAt', 'id'], direction: 'desc' });
  const headlines = items.map((post) => ({
    id: post.id,
    title: textOf(post, 'title'),
    summary: textOf(post, 'summary'),
    readingMinutes: post.readingMinutes,
    publishedAt: post.publishedAt,
  }));
  return { items: headlines, next };
}

export function listPosts({ db }: Work, page: PageQuery): Promise<Page<PostRow>> {
  return readPage(db.selectFrom('newsPosts').selectAll(), page, {
    by: ['createdAt', 'id'],
    direction: 'desc',
  });
}

export function findPost({ db }: Work, postId: string): Promise<PostRow | undefined> {
  return db.selectFrom('newsPosts').selectAll().where('id', '=', postId).executeTakeFirst();
}

export async function readPost(work: Work, postId: string): Promise<PostRow> {
  const post = await findPost(work, postId);
  if (!post) throw notFound('post');
  return post;
}

export async function findPublishedPost(work: Work, postId: string): Promise<PostRow | undefined> {
  const post = await findPost(work, postId);
  return post?.publishedAt && post.publishedAt <= work.now ? post : undefined;
}
