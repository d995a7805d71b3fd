import { conflict } from '@mohar/domain/contract/refusal';
import type { Order } from '@mohar/domain/orders/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { ordersService } from '@/services/ordersApi';
import { transfersService } from '@/services/transfersApi';
import { type Draft, saveDraft } from '../drafts/drafts';
import { basketOf, purchaseOf, termsOf } from '../drafts/purchaseOf';
import type { PaymentWindow } from './paymentWindow';

async function place(drafts: Draft[]): Promise<{ orders: Order[]; amountInr: number }> {
  const [only, another] = drafts;
  if (!only || another) return ordersService.placeBasket({ body: basketOf(drafts) });
  const order = await ordersService.place({ body: purchaseOf(only) });
  return { orders: [order], amountInr: order.amountInr };
}

async function orderAsShown(drafts: Draft[], shownAmountInr: number): Promise<{ orderId: string }> {
  const { orders, amountInr } = await place(drafts);
  await Promise.all(
    drafts.map((draft, at) => saveDraft(draft.id, { orderId: orders[at]?.id, orderedTerms: termsOf(draft) })),
  );
  if (amountInr !== shownAmountInr)
    throw conflict('price_changed', phrase('checkout.priceChanged', { amount: amountInr }));

  return { orderId: String(orders[0]?.id) };
}

export async function askForTransfer(drafts: Draft[], shownAmountInr: number): Promise<void> {
  const params = await orderAsShown(drafts, shownAmountInr);
  // A card may just have paid. But a gateway that is down must not stop a transfer.
  await Promise.allSettled([ordersService.lookUp({ params })]);
  await transfersService.open({ params });
}

/** Orders the drafts as one basket, and shows the payment page until the payer is back. Only the server says whether it was paid. */
export async function payForDraft(
  drafts: Draft[],
  shownAmountInr: number,
  paymentWindow: PaymentWindow,
): Promise<void> {
  const params = await orderAsShown(drafts, shownAmountInr);
  const { pageUrl } = await ordersService.startPayment({ params, body: { window: paymentWindow.kind } });
  if (paymentWindow.isClosed?.()) return;
  await Promise.all(drafts.map(({ id }) => saveDraft(id, { triedOrderId: params.orderId })));
  await paymentWindow.show(pageUrl);
  // Only a short cut: the server keeps asking the provider by itself.
  await Promise.allSettled([ordersService.lookUp({ params })]);
}
