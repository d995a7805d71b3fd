import { pathOf } from '@mohar/domain/contract/endpoint';
import { newsApi } from '@mohar/domain/news/contract';
import { currentLanguage } from '@mohar/domain/wording/current-language';
import { requireOnline } from './api/connectivity';
import { openLink } from './openLink';

export async function openArticle(postId: string): Promise<void> {
  requireOnline();
  await openLink(pathOf(newsApi.article, { params: { postId }, query: { language: currentLanguage() } }));
}
