import { newsApi } from '@mohar/domain/news/contract';
import type { FeatureHost } from '../platform/feature-host';
import { announceJob, announcePosts } from './announce-posts';
import { sendArticle } from './article-page';
import { findPost, findPublishedPost, listHeadlines, listPosts, readPost } from './find-posts';
import { editPost, removePost, writePost } from './save-post';

export function registerNews({ routes, jobs, links }: FeatureHost): void {
  routes.handle(newsApi.list, ({ work, query }) => listHeadlines(work, query));
  routes.handle(newsApi.article, async ({ work, params, query, reply }) =>
    sendArticle(reply, await findPublishedPost(work, params.postId), query.language),
  );
  routes.handle(newsApi.listAll, ({ work, query }) => listPosts(work, query));
  routes.handle(newsApi.write, ({ work, body }) => writePost(work, body));
  routes.handle(newsApi.edit, ({ work, params, body }) => editPost(work, params.postId, body));
  routes.handle(newsApi.remove, ({ work, params }) => removePost(work, params.postId));
  routes.handle(newsApi.previewLink, async ({ work, params, query }) => {
    await readPost(work, params.postId);
    return links.make(newsApi.preview, { params, query }, work);
  });
  routes.handle(newsApi.preview, async ({ work, params, query, reply }) =>
    sendArticle(reply, await findPost(work, params.postId), query.language),
  );

  jobs.sweep(announceJob.name, announcePosts);
}
