import type { Transfer, transfersApi } from '@mohar/domain/transfers/contract';
import type { Draft } from '@/lib/drafts/drafts';
import { changedSinceOrder } from '@/lib/drafts/purchaseOf';
import { transfersService } from '@/services/transfersApi';
import { type ApiMutation, useApiMutation, useApiQuery } from './useApi';
import { useDrafts } from './useDrafts';

export function useWaysToPay(enabled: boolean = true): { gateway: boolean; transfer: boolean } {
  return (
    useApiQuery(transfersService.ways, undefined, { enabled }).data ?? { gateway: true, transfer: false }
  );
}

/** A brand form has no order of its own, so its applications' transfer is its. */
export function useTransfer(draft: Draft | null | undefined): Transfer | null {
  const drafts = useDrafts() ?? [];
  const ordered = draft?.isBrand
    ? drafts.find(({ partOf, orderId }) => partOf === draft.id && orderId)
    : draft;
  const orderId = ordered && !changedSinceOrder(ordered) ? ordered.orderId : null;
  const enabled = useWaysToPay(orderId !== null).transfer && orderId !== null;
  const { data } = useApiQuery(transfersService.get, { params: { orderId: orderId ?? '' } }, { enabled });
  return (enabled && data?.transfer) || null;
}

/** The money has left, so a change would cancel an order that is as good as paid. */
export function useIsTransferSent(draft: Draft | null | undefined): boolean {
  return useTransfer(draft)?.state === 'reported';
}

export function useReportTransfer(): ApiMutation<typeof transfersApi.report> {
  return useApiMutation(transfersService.report);
}
