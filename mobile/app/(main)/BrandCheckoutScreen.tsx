import { brandLink } from '@mohar/domain/brands/group-by-brand';
import { say } from '@mohar/domain/wording/phrase';
import { useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { BrandOrder } from '@/components/brands/BrandOrder';
import { PayBar } from '@/components/checkout/PayBar';
import { EmptyState, LoadingState, QueryState, Screen } from '@/components/common';
import { useDraft, useDrafts } from '@/hooks/useDrafts';
import { useBasketQuote, useOrder } from '@/hooks/useOrders';
import { usePayment } from '@/hooks/usePayment';
import { useIsTransferSent } from '@/hooks/useTransfers';
import { partsOf } from '@/lib/drafts/brandDrafts';
import { returnToDraft } from '@/lib/drafts/draftActions';
import { saveDraft } from '@/lib/drafts/drafts';
import { resetTo } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function BrandCheckoutScreen({ route: { params } }: ScreenProps<'BrandCheckout'>): ReactNode {
  const brand = useDraft(params.draftId);
  const drafts = useDrafts();
  const parts = brand && drafts ? partsOf(brand, drafts) : [];

  // The parts go the moment that they are paid for, so their order is remembered here.
  const [followedId, follow] = useState<string | null>(null);
  const order = useOrder(followedId, true).data;
  const payment = usePayment(order, order?.matterId && brandLink(order.matterId));
  const isPaying = payment.openWindow !== null;
  const locked = useIsTransferSent(brand) || isPaying;
  const basket = useBasketQuote(parts, useIsFocused() && !isPaying && !order?.paidAt && parts.length > 0);
  const [first, ...others] = parts.filter(({ id }) =>
    basket.data?.items.some(({ draftId, quote }) => draftId === id && quote),
  );
  const orderedId = (first ?? parts.find(({ orderId }) => orderId))?.orderId;
  if (orderedId && orderedId !== followedId && !order?.paidAt) follow(orderedId);

  const unbilled = parts.find(({ billing }) => hashKey([billing]) !== hashKey([brand?.billing]))?.id;
  const billing = brand?.billing;
  useEffect(() => {
    if (unbilled) void saveDraft(unbilled, { billing });
  }, [unbilled, billing]);

  return (
    <Screen
      narrow
      title={say('screens.Checkout')}
      subtitle={say('checkout.subtitle')}
      step={{ current: 3, total: 3 }}
      footer={
        first &&
        basket.data &&
        !order?.paidAt && (
          <PayBar
            draft={first}
            others={others}
            order={order}
            payment={payment}
            amountInr={basket.data.amountInr}
            repricing={basket.isPlaceholderData || unbilled !== undefined}
          />
        )
      }
    >
      {brand === undefined || order?.paidAt ? (
        <LoadingState />
      ) : brand && parts.length > 0 ? (
        <QueryState query={basket}>
          {(quote) => <BrandOrder brand={brand} parts={parts} basket={quote} locked={locked} />}
        </QueryState>
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={say('checkout.gone')}
          message={say('brands.checkout.gone.message')}
          action={
            brand
              ? { label: say('checkout.editDetails'), onPress: () => returnToDraft(brand) }
              : { label: say('brands.checkout.gone.action'), onPress: () => resetTo('Matters') }
          }
        />
      )}
    </Screen>
  );
}
