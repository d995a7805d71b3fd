import type { MatterFilters, mattersApi } from '@mohar/domain/matters/contract';
import type { overviewApi } from '@mohar/domain/overview/contract';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '@/hooks/useApi';
import { mattersService } from '@/services/mattersApi';
import { overviewService } from '@/services/overviewApi';

const invalidates = ['overview', 'console'];

export const useHome = (): ApiQuery<typeof overviewApi.home> => useApiQuery(overviewService.home);

export const useMatter = (matterId: string): ApiQuery<typeof overviewApi.matter> =>
  useApiQuery(overviewService.matter, { params: { matterId } });

export const useMatters = (query: MatterFilters): PagedQuery<typeof mattersApi.list> =>
  usePagedQuery(mattersService.list, { query }, { persist: !query.search });

export const useMatterCounts = (search: string | undefined): ApiQuery<typeof mattersApi.counts> =>
  useApiQuery(mattersService.counts, { query: { search } }, { keepPrevious: true, persist: !search });

export const useWholeTimeline = (
  matterId: string,
  enabled: boolean,
): PagedQuery<typeof mattersApi.timeline> =>
  usePagedQuery(mattersService.timeline, { params: { matterId }, query: { limit: 100 } }, { enabled });

export const useMoveMatter = (): ApiMutation<typeof mattersApi.move> =>
  useApiMutation(mattersService.move, { invalidates, success: 'Status updated' });

export const useTakeBackMove = (): ApiMutation<typeof mattersApi.takeBack> =>
  useApiMutation(mattersService.takeBack, { invalidates, success: 'Move taken back' });

export const useCorrectMatter = (): ApiMutation<typeof mattersApi.correct> =>
  useApiMutation(mattersService.correct, { invalidates, success: 'Correction saved' });

export const useWithdrawMatter = (): ApiMutation<typeof mattersApi.withdraw> =>
  useApiMutation(mattersService.withdraw, { invalidates });

export const useAskForExpert = (): ApiMutation<typeof mattersApi.askForExpert> =>
  useApiMutation(mattersService.askForExpert, { invalidates: ['threads'] });
