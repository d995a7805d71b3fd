import type { spendingApi } from '@mohar/domain/spending/contract';
import { yearPackName } from '@mohar/domain/spending/financial-year';
import { shareFile } from '@/lib/files/linkedFiles';
import { spendingService } from '@/services/spendingApi';
import { type Mutation, type PagedQuery, useApiMutation, usePagedQuery } from './useApi';

export function useSpending(year: number | undefined): PagedQuery<typeof spendingApi.list> {
  return usePagedQuery(spendingService.list, { query: { year } });
}

export function useShareYearPack(): Mutation<void, number> {
  return useApiMutation((year: number) =>
    shareFile({
      name: yearPackName(year),
      mime: 'application/zip',
      getLink: () => spendingService.packLink({ body: { year } }),
    }),
  );
}
