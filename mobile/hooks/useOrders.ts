import type { ordersApi } from '@mohar/domain/orders/contract';
import type { Draft } from '@/lib/drafts/drafts';
import { purchaseOf } from '@/lib/drafts/purchaseOf';
import { ordersService } from '@/services/ordersApi';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';

const POLL_MS = 3000;

/** The socket says when an order changes. `poll` also keeps asking, for networks that block sockets. */
export function useOrder(
  orderId: string | null | undefined,
  poll: boolean = false,
): ApiQuery<typeof ordersApi.get> {
  return useApiQuery(
    ordersService.get,
    { params: { orderId: orderId ?? '' } },
    {
      enabled: Boolean(orderId),
      persist: false,
      refetchInterval: ({ state }) => poll && state.data?.status === 'pending' && POLL_MS,
    },
  );
}

export function useQuote(draft: Draft, enabled: boolean): ApiQuery<typeof ordersApi.quote> {
  return useApiQuery(
    ordersService.quote,
    { body: purchaseOf(draft) },
    { enabled, persist: false, staleTime: 0, keepPrevious: true },
  );
}

export function useLookUpOrder(): ApiMutation<typeof ordersApi.lookUp> {
  return useApiMutation(ordersService.lookUp);
}

export function useCancelOrder(): ApiMutation<typeof ordersApi.cancel> {
  return useApiMutation(ordersService.cancel);
}
