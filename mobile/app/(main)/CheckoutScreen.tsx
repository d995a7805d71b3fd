import { type ReactNode, useEffect } from 'react';
import { DraftCheckout } from '@/components/checkout/DraftCheckout';
import { EmptyState, LoadingState, Screen } from '@/components/common';
import { useDraft } from '@/hooks/useDrafts';
import { useOrder } from '@/hooks/useOrders';
import { usePayment } from '@/hooks/usePayment';
import { resetTo } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function CheckoutScreen({
  route: { params },
  navigation,
}: ScreenProps<'Checkout'>): ReactNode {
  const draft = useDraft(params.draftId);
  const orderId = draft?.orderId ?? params.orderId;
  const { data: order, isLoading, isFetching, isStale } = useOrder(orderId, true);
  const payment = usePayment(order);

  // The draft goes the moment that it is paid for, so the link remembers which order to follow.
  const latestOrderId = order?.supersededBy ?? orderId;
  useEffect(() => {
    if (latestOrderId !== params.orderId) navigation.setParams({ orderId: latestOrderId });
  }, [navigation, latestOrderId, params.orderId]);

  if (draft)
    return (
      <DraftCheckout draft={draft} order={order} isCheckingOrder={isFetching && isStale} payment={payment} />
    );
  return (
    <Screen narrow title="Checkout">
      {draft === undefined || isLoading || order?.paidAt ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title="Nothing to pay here"
          message="This draft was paid for or discarded, or it was started on another device."
          action={{ label: 'See your payments', onPress: () => resetTo('Spending') }}
        />
      )}
    </Screen>
  );
}
