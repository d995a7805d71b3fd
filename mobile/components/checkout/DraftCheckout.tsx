import type { Order } from '@mohar/domain/orders/contract';
import { say } from '@mohar/domain/wording/phrase';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { LoadingState, QueryState, Screen } from '@/components/common';
import { useDrafts } from '@/hooks/useDrafts';
import { useBasketQuote, useQuote } from '@/hooks/useOrders';
import type { PaymentControl } from '@/hooks/usePayment';
import { useIsTransferSent } from '@/hooks/useTransfers';
import { isRefusal } from '@/lib/api/errors';
import { discardParts } from '@/lib/drafts/brandDrafts';
import { discardDraft, type Draft, saveDraft } from '@/lib/drafts/drafts';
import { BasketCard } from './BasketCard';
import { BasketOffers } from './BasketOffers';
import { PayBar } from './PayBar';
import { QuoteCards } from './QuoteCards';
import { QuoteRefusal } from './QuoteRefusal';

const byName = (a: Draft, b: Draft): number =>
  `${a.title} ${a.id}`.localeCompare(`${b.title} ${b.id}`, 'en', { numeric: true });

interface Props {
  draft: Draft;
  order: Order | undefined;
  /** The order may just have been paid, and a paid draft is refused a quote. */
  isCheckingOrder: boolean;
  payment: PaymentControl;
}

export function DraftCheckout({ draft, order, isCheckingOrder, payment }: Props): ReactNode {
  const navigation = useNavigation();
  const isQuoting = useIsFocused() && !payment.openWindow && !isCheckingOrder && !order?.paidAt;
  const quote = useQuote(draft, isQuoting);
  const companions =
    useDrafts()
      ?.filter(({ partOf }) => partOf === draft.id)
      .sort(byName) ?? [];
  const isShared = companions.length > 0;
  const basket = useBasketQuote([draft, ...companions], isQuoting && isShared);
  const payable = companions.filter(({ id }) =>
    basket.data?.items.some((item) => item.draftId === id && item.quote),
  );
  const locked = useIsTransferSent(draft) || payment.openWindow !== null;
  const refusal = isRefusal(quote.error) ? quote.error : null;
  const paidOrderId = refusal?.body.code === 'draft_paid' ? String(refusal.body.details?.orderId) : null;
  const isFiling = draft.grants === 'filing';
  const mayAwaitOffice = refusal
    ? refusal.body.code === 'review_waiting'
    : (draft.grants === 'opposition' || draft.grants === 'notice') && !quote.data;
  const isOnlyALook = !isFiling && !draft.orderId && !mayAwaitOffice;

  useEffect(() => {
    if (paidOrderId) void saveDraft(draft.id, { orderId: paidOrderId });
  }, [draft.id, paidOrderId]);
  // Someone who looks at the price of a call or a renewal and leaves has begun nothing worth keeping.
  useEffect(
    () =>
      isOnlyALook
        ? navigation.addListener(
            'beforeRemove',
            () => void discardParts(draft.id).then(() => discardDraft(draft.id)),
          )
        : undefined,
    [navigation, draft.id, isOnlyALook],
  );

  return (
    <Screen
      narrow
      title={say('screens.Checkout')}
      subtitle={say('checkout.subtitle')}
      step={isFiling ? { current: 3, total: 3 } : undefined}
      footer={
        quote.data &&
        !refusal && (
          <PayBar
            draft={draft}
            others={payable}
            order={order}
            payment={payment}
            amountInr={((isShared && basket.data) || quote.data.fees).amountInr}
            repricing={quote.isPlaceholderData || (isShared && (!basket.data || basket.isPlaceholderData))}
          />
        )
      }
    >
      {paidOrderId ? (
        <LoadingState label={say('checkout.confirming')} />
      ) : refusal ? (
        <QuoteRefusal draft={draft} refusal={refusal} onRetry={() => quote.refetch()} />
      ) : (
        <QueryState query={quote}>
          {(data) => (
            <>
              {isShared && (
                <QueryState query={basket}>
                  {(priced) => <BasketCard drafts={[draft, ...companions]} quote={priced} locked={locked} />}
                </QueryState>
              )}
              <QuoteCards draft={draft} quote={data} locked={locked} />
              {!locked && <BasketOffers draft={draft} companions={companions} dueId={data.companionId} />}
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
