import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, instant, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { type Translations, translationsOf } from '../contract/translations';
import { LANGUAGE_CODES } from '../wording/languages';

const headlineFields = { id: reply.id, title: reply.text, summary: reply.text, readingMinutes: reply.number };

const headline = shape({ ...headlineFields, publishedAt: reply.instant });
export type Headline = InferType<typeof headline>;

const textFields = {
  title: line('Enter the title', 150),
  summary: line('Enter the summary', 300),
  bodyHtml: paragraph('Enter the article', 100_000),
};
export type PostTranslations = Translations<Record<keyof typeof textFields, string>>;

const post = shape({
  ...headlineFields,
  bodyHtml: reply.text,
  translations: reply.json<PostTranslations>(),
  /** Null for a draft. */
  publishedAt: reply.instant.nullable(),
  isQuiet: reply.flag,
  announcedAt: reply.instant.nullable(),
  createdAt: reply.instant,
});

const postFields = {
  ...textFields,
  /** A text that is left out stays as it was. */
  translations: translationsOf(textFields),
  /** Left out, a new post goes out now and an edited one keeps its time. */
  publishedAt: optional(instant()),
  isDraft: optional(yesOrNo()),
  /** Publishes without a notification. */
  isQuiet: optional(yesOrNo()),
};
const postInput = shape(postFields);
export type PostInput = InferType<typeof postInput>;

export function postLink(postId: string): string {
  return `/news?postId=${postId}`;
}

const params = shape({ postId: id() });
const pageLanguage = shape({ language: optional(choice(LANGUAGE_CODES)) });

export const newsApi = {
  list: endpoint({
    method: 'GET',
    path: '/news',
    summary: 'Published posts, newest first',
    roles: 'public',
    query: shape(pageQuery),
    response: reply.page(headline),
  }),
  article: endpoint({
    method: 'GET',
    path: '/news/:postId/article',
    summary: 'A published post as a page, in the language named or else that of Accept-Language',
    roles: 'public',
    params,
    query: pageLanguage,
    response: 'text/html; charset=utf-8',
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/news',
    summary: 'Every post, with drafts and scheduled ones',
    roles: WHO_MAY.operate,
    query: shape(pageQuery),
    response: reply.page(post),
  }),
  write: endpoint({
    method: 'POST',
    path: '/admin/news',
    summary: 'Write a post: published now, scheduled by publishedAt, or kept back by isDraft',
    roles: WHO_MAY.operate,
    // With an `id`, sending it again saves the same post.
    body: shape({ ...postFields, id: optional(id()) }),
    response: post,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/admin/news/:postId',
    summary:
      'Edit a post. A field left out stays as it is, so a draft stays one until publishedAt is given or isDraft is false',
    roles: WHO_MAY.operate,
    params,
    body: postInput.partial(),
    response: post,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/admin/news/:postId',
    summary: 'Remove a post and its notifications',
    roles: WHO_MAY.operate,
    params,
    response: reply.nothing,
  }),
  previewLink: endpoint({
    method: 'GET',
    path: '/admin/news/:postId/preview-link',
    summary: 'A link to a post as readers will see it, published or not',
    roles: WHO_MAY.operate,
    params,
    query: pageLanguage,
    response: reply.signedLink,
  }),
  preview: endpoint({
    method: 'GET',
    path: '/news/:postId/preview',
    summary: 'Any post as a page',
    roles: 'signed_link',
    params,
    query: pageLanguage,
    response: 'text/html; charset=utf-8',
  }),
};
