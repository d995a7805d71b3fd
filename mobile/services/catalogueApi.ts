import { catalogueApi, type Package } from '@mohar/domain/catalogue/contract';
import { currentLanguage } from '@mohar/domain/wording/current-language';
import { Platform } from 'react-native';
import { serviceFor } from '@/lib/api/service';

const catalogueService = serviceFor(catalogueApi);

export async function fetchCatalogue(cursor?: string): Promise<Package[]> {
  // A phone can change its language offline, so it keeps them all.
  const language = Platform.OS === 'web' ? currentLanguage() : undefined;
  const { items, next } = await catalogueService.list({ query: { language, cursor, limit: 100 } });
  return next ? [...items, ...(await fetchCatalogue(next))] : items;
}
