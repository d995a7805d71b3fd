import { catalogueApi, type Package } from '@mohar/domain/catalogue/contract';
import { serviceFor } from '@/lib/api/service';

const catalogueService = serviceFor(catalogueApi);

export async function fetchCatalogue(cursor?: string): Promise<Package[]> {
  const { items, next } = await catalogueService.list({ query: { cursor, limit: 100 } });
  return next ? [...items, ...(await fetchCatalogue(next))] : items;
}
