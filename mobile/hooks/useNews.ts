import type { newsApi } from '@mohar/domain/news/contract';
import { newsService } from '@/services/newsApi';
import { type PagedQuery, usePagedQuery } from './useApi';

export const useNews = (): PagedQuery<typeof newsApi.list> => usePagedQuery(newsService.list, { query: {} });
