import { MAX_BASKET_ITEMS } from '@mohar/domain/orders/contract';
import type { RenewalGroup, renewalsApi } from '@mohar/domain/renewals/contract';
import { renewalsService } from '@/services/renewalsApi';
import { type ApiQuery, useApiQuery } from './useApi';

/** As many of a group as one payment can cover. */
export function useRenewalsIn(group: RenewalGroup): ApiQuery<typeof renewalsApi.list> {
  return useApiQuery(renewalsService.list, { query: { group, limit: MAX_BASKET_ITEMS } }, { persist: false });
}
