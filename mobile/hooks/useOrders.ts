import type { conflictsApi } from '@mohar/domain/conflicts/contract';
import type { ordersApi } from '@mohar/domain/orders/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshResources } from '@/lib/api/queries';
import { cancellationStore, sendCancellation } from '@/lib/drafts/cancellations';
import type { Draft } from '@/lib/drafts/drafts';
import { basketOf, purchaseOf } from '@/lib/drafts/purchaseOf';
import { conflictsService } from '@/services/conflictsApi';
import { ordersService } from '@/services/ordersApi';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';
import { useOnline } from './useOnline';
import { useRecords } from './useRecords';

const POLL_MS = 3000;
const QUOTING = { persist: false, staleTime: 0, keepPrevious: true };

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
  return useApiQuery(ordersService.quote, { body: purchaseOf(draft) }, { ...QUOTING, enabled });
}

export function useBasketQuote(drafts: Draft[], enabled: boolean): ApiQuery<typeof ordersApi.quoteBasket> {
  return useApiQuery(ordersService.quoteBasket, { body: basketOf(drafts) }, { ...QUOTING, enabled });
}

export function useLookUpOrder(): ApiMutation<typeof ordersApi.lookUp> {
  return useApiMutation(ordersService.lookUp);
}

export function useAskForReview(): ApiMutation<typeof conflictsApi.ask> {
  return useApiMutation(conflictsService.ask, { invalidates: ['quotes'] });
}

export function useAskForReviewByNumber(): ApiMutation<typeof conflictsApi.askByNumber> {
  return useApiMutation(conflictsService.askByNumber);
}

export function useCancelOrder(): ApiMutation<typeof ordersApi.cancel> {
  return useApiMutation(ordersService.cancel);
}

/** Cancels discarded drafts' orders. One that fails is tried again on reconnecting, and at the next start. */
export function useCancellations(): void {
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const orderIds = useRecords(cancellationStore);
  useEffect(() => {
    if (!isOnline || !orderIds?.length) return;
    void Promise.allSettled(orderIds.map(sendCancellation)).then(() =>
      refreshResources(queryClient, ['documents']),
    );
  }, [queryClient, isOnline, orderIds]);
}
