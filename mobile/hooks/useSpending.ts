import type { spendingApi } from '@mohar/domain/spending/contract';
import { spendingService } from '@/services/spendingApi';
import { type PagedQuery, usePagedQuery } from './useApi';

export function useSpending(year: number | undefined): PagedQuery<typeof spendingApi.list> {
  return usePagedQuery(spendingService.list, { query: { year } });
}
