import { conflict } from '@mohar/domain/contract/refusal';
import { formatRupees } from '@mohar/domain/india/money';
import { ordersService } from '@/services/ordersApi';
import { type Draft, saveDraft } from '../drafts/drafts';
import { purchaseOf, termsOf } from '../drafts/purchaseOf';
import type { PaymentWindow } from './paymentWindow';

/** Orders the draft and shows the payment page until the payer is back. Only the server says whether it was paid. */
export async function payForDraft(
  draft: Draft,
  shownAmountInr: number,
  paymentWindow: PaymentWindow,
): Promise<void> {
  const { id: orderId, amountInr } = await ordersService.place({ body: purchaseOf(draft) });
  await saveDraft(draft.id, { orderId, orderedTerms: termsOf(draft) });
  if (amountInr !== shownAmountInr)
    throw conflict(
      'price_changed',
      `The price has just changed to ${formatRupees(amountInr)}. Check it before you pay.`,
    );

  const params = { orderId };
  const { pageUrl } = await ordersService.startPayment({ params, body: { window: paymentWindow.kind } });
  await paymentWindow.show(pageUrl);
  // Only a short cut: the server keeps asking the provider by itself.
  await Promise.allSettled([ordersService.lookUp({ params })]);
}
