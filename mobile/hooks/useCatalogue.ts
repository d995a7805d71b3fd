import { catalogueApi, type Package } from '@mohar/domain/catalogue/contract';
import { wordPackage } from '@mohar/domain/catalogue/wording';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeyOf } from '@/lib/api/queries';
import type { Draft } from '@/lib/drafts/drafts';
import { fetchCatalogue } from '@/services/catalogueApi';

export const catalogueQuery = queryOptions({
  queryKey: queryKeyOf(catalogueApi.list),
  queryFn: () => fetchCatalogue(),
  meta: { persist: true },
});

const wordAll = (offers: Package[]): Package[] => offers.map(wordPackage);

/** Every package on sale, kept on the device and given in the reader's language. */
export function useCatalogue(): UseQueryResult<Package[]> {
  return useQuery({ ...catalogueQuery, select: wordAll });
}

/** Names a draft's package in the reader's language, or as it was chosen if it has gone off sale. */
export function usePackageNames(): (draft: Draft) => string {
  const offers = useCatalogue().data;
  return ({ packageId, packageName }) => offers?.find(({ id }) => id === packageId)?.name ?? packageName;
}
