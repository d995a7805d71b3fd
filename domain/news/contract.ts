import type { InferType } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { id, instant, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';

const headlineFields = { id: reply.id, title: reply.text, summary: reply.text, readingMinutes: reply.number };

const headline = shape({ ...headlineFields, publishedAt: reply.instant });
export type Headline = InferType<typeof headline>;

const post = shape({
  ...headlineFields,
  bodyHtml: reply.text,
  /** Null for a draft. */
  publishedAt: reply.instant.nullable(),
  isQuiet: reply.flag,
  announcedAt: reply.instant.nullable(),
  createdAt: reply.instant,
});

const postInput = shape({
  title: line('Enter the title', 150),
  summary: line('Enter the summary', 300),
  bodyHtml: paragraph('Enter the article', 100_000),
  /** Left out, a new post goes out now and an edited one keeps its time. */
  publishedAt: optional(instant()),
  isDraft: optional(yesOrNo()),
  /** Publishes without a notification. */
  isQuiet: optional(yesOrNo()),
});
export type PostInput = InferType<typeof postInput>;

const params = shape({ postId: id() });

export const newsApi = {
  list: endpoint({
    method: 'GET',
    path: '/news',
    summary: 'Published posts, newest first',
    roles: APPLICANT_OR_EXPERT,
    query: shape(pageQuery),
    response: reply.page(headline),
  }),
  article: endpoint({
    method: 'GET',
    path: '/news/:postId/article',
    summary: 'A published post as a page',
    roles: 'public',
    params,
    response: 'text/html; charset=utf-8',
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/news',
    summary: 'Every post, with drafts and scheduled ones',
    roles: ['admin'],
    query: shape(pageQuery),
    response: reply.page(post),
  }),
  write: endpoint({
    method: 'POST',
    path: '/admin/news',
    summary: 'Write a post: published now, scheduled by publishedAt, or kept back by isDraft',
    roles: ['admin'],
    body: postInput,
    response: post,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/admin/news/:postId',
    summary: 'Edit a post. A draft stays one until publishedAt is given or isDraft is false',
    roles: ['admin'],
    params,
    body: postInput,
    response: post,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/admin/news/:postId',
    summary: 'Remove a post and its notifications',
    roles: ['admin'],
    params,
    response: reply.nothing,
  }),
  previewLink: endpoint({
    method: 'GET',
    path: '/admin/news/:postId/preview-link',
    summary: 'A link to a post as readers will see it, published or not',
    roles: ['admin'],
    params,
    response: reply.signedLink,
  }),
  preview: endpoint({
    method: 'GET',
    path: '/news/:postId/preview',
    summary: 'Any post as a page',
    roles: 'signed_link',
    params,
    response: 'text/html; charset=utf-8',
  }),
};
