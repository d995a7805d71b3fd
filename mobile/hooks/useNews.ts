import type { newsApi } from '@mohar/domain/news/contract';
import { newsService } from '@/services/newsApi';
import type { PagedQuery } from './useApi';
import { useListOrCopy } from './useWholeList';

export const useNews = (): PagedQuery<typeof newsApi.list> => useListOrCopy(newsService.list, {}, () => true);
