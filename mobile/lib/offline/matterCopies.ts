import type { MatterSummary } from '@mohar/domain/matters/contract';
import { type MatterDetail, overviewApi } from '@mohar/domain/overview/contract';
import type { QueryClient } from '@tanstack/react-query';
import { overviewService } from '@/services/overviewApi';
import { queryKeyOf, resourceOf } from '../api/queries';

/** Fetches, one at a time, those of these matters that the device lacks or is behind on. */
export async function storeMatters(
  client: QueryClient,
  matters: MatterSummary[],
  signal: AbortSignal,
): Promise<void> {
  for (const { id, updatedAt } of matters) {
    if (signal.aborted) return;
    const input = { params: { matterId: id } };
    const queryKey = queryKeyOf(overviewApi.matter, input);
    if (client.getQueryData<MatterDetail>(queryKey)?.updatedAt === updatedAt) continue;
    await client.prefetchQuery({
      queryKey,
      queryFn: () => overviewService.matter(input),
      staleTime: 0,
      meta: { persist: true },
    });
    // It may have changed while it was being read, so opening it must ask again.
    await client.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

export function forgetMattersBut(client: QueryClient, matters: MatterSummary[]): void {
  const listed = new Set(matters.map(({ id }) => id));
  client.removeQueries({
    queryKey: [resourceOf(overviewApi.matter), overviewApi.matter.path],
    type: 'inactive',
    predicate: ({ state }) => Boolean(state.data) && !listed.has((state.data as MatterDetail).id),
  });
}
