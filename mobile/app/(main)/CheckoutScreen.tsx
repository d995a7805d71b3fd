import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect } from 'react';
import { DraftCheckout } from '@/components/checkout/DraftCheckout';
import { EmptyState, LoadingState, Screen } from '@/components/common';
import { useDraft } from '@/hooks/useDrafts';
import { useOrder } from '@/hooks/useOrders';
import { usePayment } from '@/hooks/usePayment';
import { replace, resetTo } from '@/lib/navigation/navigate';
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

  // The way back from the payment page names a basket's first draft, which a brand must not pay for alone.
  const whole = useDraft(draft?.partOf);
  const brandId = whole?.isBrand ? whole.id : undefined;
  useEffect(() => {
    if (brandId) replace('BrandCheckout', { draftId: brandId });
  }, [brandId]);

  if (draft && !brandId)
    return (
      <DraftCheckout draft={draft} order={order} isCheckingOrder={isFetching && isStale} payment={payment} />
    );
  return (
    <Screen narrow title={say('screens.Checkout')}>
      {draft !== null || isLoading || order?.paidAt ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={say('checkout.gone')}
          message={say('checkout.gone.message')}
          action={{ label: say('checkout.gone.action'), onPress: () => resetTo('Spending') }}
        />
      )}
    </Screen>
  );
}
