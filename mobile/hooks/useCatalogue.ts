import { catalogueApi, type Package } from '@mohar/domain/catalogue/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeyOf } from '@/lib/api/queries';
import { fetchCatalogue } from '@/services/catalogueApi';

export const catalogueQuery = queryOptions({
  queryKey: queryKeyOf(catalogueApi.list),
  queryFn: () => fetchCatalogue(),
  meta: { persist: true },
});

/** Every package on sale, kept on the device. */
export function useCatalogue(): UseQueryResult<Package[]> {
  return useQuery(catalogueQuery);
}
