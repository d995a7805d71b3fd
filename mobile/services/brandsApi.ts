import { brandsApi, togetherApi } from '@mohar/domain/brands/contract';
import { serviceFor } from '@/lib/api/service';

export const brandsService = serviceFor(brandsApi);
export const togetherService = serviceFor(togetherApi);
