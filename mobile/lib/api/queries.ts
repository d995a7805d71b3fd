import type { Resource } from '@mohar/domain/contract/resources';
import type { Endpoint } from '@mohar/domain/contract/endpoint';
import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Nothing pauses offline: a request fails at once, and the socket's `ready` refetches on return.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 15_000, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The first path segment, which is what the server names when data goes stale. */
export function resourceOf({ path }: Endpoint): Resource {
  return path.split('/')[1] as Resource;
}

export function queryKeyOf(endpoint: Endpoint, input: unknown = {}): QueryKey {
  return [resourceOf(endpoint), endpoint.path, input];
}

export function pagedKeyOf(endpoint: Endpoint, input: unknown = {}): QueryKey {
  return [...queryKeyOf(endpoint, input), 'paged'];
}

/** Refetches what is on screen and marks the rest stale. With no `resources`, everything. */
export async function refreshResources(client: QueryClient, resources?: readonly Resource[]): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ queryKey }) => resources?.includes(queryKey[0] as Resource) ?? true,
  };
  // A first load still under way may have been read before the change, and invalidating would keep it.
  await client.cancelQueries({ ...filters, type: 'active' });
  await client.invalidateQueries(filters);
}

export function retryFailedQueries(client: QueryClient): Promise<void> {
  return client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}
