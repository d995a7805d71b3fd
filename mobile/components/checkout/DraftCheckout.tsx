import type { Order } from '@mohar/domain/orders/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { LoadingState, QueryState, Screen } from '@/components/common';
import { useQuote } from '@/hooks/useOrders';
import type { PaymentControl } from '@/hooks/usePayment';
import { isRefusal } from '@/lib/api/errors';
import { discardDraft, type Draft, saveDraft } from '@/lib/drafts/drafts';
import { PayBar } from './PayBar';
import { QuoteCards } from './QuoteCards';
import { QuoteRefusal } from './QuoteRefusal';

interface Props {
  draft: Draft;
  order: Order | undefined;
  /** The order may just have been paid, and a paid draft is refused a quote. */
  isCheckingOrder: boolean;
  payment: PaymentControl;
}

export function DraftCheckout({ draft, order, isCheckingOrder, payment }: Props): ReactNode {
  const navigation = useNavigation();
  const quote = useQuote(draft, useIsFocused() && !payment.openWindow && !isCheckingOrder && !order?.paidAt);
  const refusal = isRefusal(quote.error) ? quote.error : null;
  const paidOrderId = refusal?.body.code === 'draft_paid' ? String(refusal.body.details?.orderId) : null;
  const isFiling = draft.grants === 'filing';
  const isOnlyALook = !isFiling && !draft.orderId;

  useEffect(() => {
    if (paidOrderId) void saveDraft(draft.id, { orderId: paidOrderId });
  }, [draft.id, paidOrderId]);
  // Someone who looks at the price of a call or a renewal and leaves has begun nothing worth keeping.
  useEffect(
    () =>
      isOnlyALook ? navigation.addListener('beforeRemove', () => void discardDraft(draft.id)) : undefined,
    [navigation, draft.id, isOnlyALook],
  );

  return (
    <Screen
      narrow
      title="Checkout"
      subtitle="Pay by card or UPI"
      step={isFiling ? { current: 3, total: 3 } : undefined}
      footer={
        quote.data &&
        !refusal && (
          <PayBar
            draft={draft}
            order={order}
            payment={payment}
            amountInr={quote.data.fees.amountInr}
            repricing={quote.isPlaceholderData}
          />
        )
      }
    >
      {paidOrderId ? (
        <LoadingState label="Confirming your payment…" />
      ) : refusal ? (
        <QuoteRefusal draft={draft} refusal={refusal} onRetry={() => quote.refetch()} />
      ) : (
        <QueryState query={quote}>
          {(data) => <QuoteCards draft={draft} quote={data} locked={payment.openWindow !== null} />}
        </QueryState>
      )}
    </Screen>
  );
}
