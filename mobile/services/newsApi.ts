import { newsApi } from '@mohar/domain/news/contract';
import { serviceFor } from '@/lib/api/service';

export const newsService = serviceFor(newsApi);
