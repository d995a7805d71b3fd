import { type Group, groupByBrand } from '@mohar/domain/brands/group-by-brand';
import type { MatterFilters, mattersApi, MatterSummary } from '@mohar/domain/matters/contract';
import { matterFits } from '@mohar/domain/matters/filters';
import type { overviewApi } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '@/hooks/useApi';
import { useListOrCopy, useOfflineMatches, useWholeList } from '@/hooks/useWholeList';
import { mattersService } from '@/services/mattersApi';
import { overviewService } from '@/services/overviewApi';

const invalidates = ['overview', 'console'] as const;

export const useHome = (): ApiQuery<typeof overviewApi.home> => useApiQuery(overviewService.home);

export const useMatter = (matterId: string): ApiQuery<typeof overviewApi.matter> =>
  useApiQuery(overviewService.matter, { params: { matterId } });

export const useMatters = (query: MatterFilters): PagedQuery<typeof mattersApi.list> =>
  useListOrCopy(mattersService.list, query, matterFits);

/** The list by brand. Marks on pages that are not loaded yet come from the device's copy. */
export function useMattersByBrand(
  query: MatterFilters,
): Omit<PagedQuery<typeof mattersApi.list>, 'items'> & { items: Group<MatterSummary>[] } {
  const matters = useMatters(query);
  const whole = useWholeList(mattersService.list);
  const fitting = matters.hasMore ? whole?.filter((matter) => matterFits(matter, query)) : undefined;
  return { ...matters, items: groupByBrand(matters.items, fitting) };
}

export function useMatterCounts(
  search: string | undefined,
): Pick<ApiQuery<typeof mattersApi.counts>, 'data'> {
  const asked = useApiQuery(
    mattersService.counts,
    { query: { search } },
    { keepPrevious: true, persist: !search },
  );
  const matches = useOfflineMatches(mattersService.list, { search }, matterFits);
  return matches ? { data: { counts: matches.map((matter) => ({ ...matter, count: 1 })) } } : asked;
}

export const useWholeTimeline = (
  matterId: string,
  enabled: boolean,
): PagedQuery<typeof mattersApi.timeline> =>
  usePagedQuery(mattersService.timeline, { params: { matterId }, query: { limit: 100 } }, { enabled });

export const useMoveMatter = (): ApiMutation<typeof mattersApi.move> =>
  useApiMutation(mattersService.move, { invalidates, success: say('docket.done.moved') });

export const useTakeBackMove = (): ApiMutation<typeof mattersApi.takeBack> =>
  useApiMutation(mattersService.takeBack, { invalidates, success: say('docket.done.moveTakenBack') });

export const useCorrectMatter = (): ApiMutation<typeof mattersApi.correct> =>
  useApiMutation(mattersService.correct, { invalidates, success: say('docket.done.corrected') });

export const useWithdrawMatter = (): ApiMutation<typeof mattersApi.withdraw> =>
  useApiMutation(mattersService.withdraw, { invalidates });

export const useAskForExpert = (): ApiMutation<typeof mattersApi.askForExpert> =>
  useApiMutation(mattersService.askForExpert, { invalidates: ['threads'] });
