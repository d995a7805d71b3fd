import type { Order } from '@mohar/domain/orders/contract';
import { say } from '@mohar/domain/wording/phrase';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isRefusal } from '@/lib/api/errors';
import { refreshResources } from '@/lib/api/queries';
import { type Draft, saveDraft } from '@/lib/drafts/drafts';
import { resetToPath } from '@/lib/navigation/navigate';
import { askForTransfer, payForDraft } from '@/lib/payment/payForDraft';
import type { PaymentWindow } from '@/lib/payment/paymentWindow';
import { reserveWindow } from '@/lib/payment/reserveWindow';
import { toast } from '@/lib/toast';

export interface PaymentControl {
  /** From the tap on Pay until the payer is back. */
  openWindow: PaymentWindow | null;
  pay: (drafts: Draft[], shownAmountInr: number) => Promise<void>;
  payByTransfer: PaymentControl['pay'];
}

/** Runs a payment, and leaves for what was bought once the server has the order as paid. `then` is another path to leave for. */
export function usePayment(
  order: Order | undefined,
  then: string | null | undefined = order?.link,
): PaymentControl {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const [openWindow, setOpenWindow] = useState<PaymentWindow | null>(null);
  const bought = order?.link;

  useEffect(() => {
    if (!bought) return;
    // The window goes first, or on Android its return link would open Checkout again.
    if (openWindow) openWindow.close();
    else if (isFocused && then) resetToPath(then);
  }, [bought, then, openWindow, isFocused]);

  function follow(drafts: Draft[], paying: Promise<void>): Promise<void> {
    return paying
      .catch((error: unknown) => {
        if (!isRefusal(error, 'draft_paid')) throw error;
        toast.info(say('checkout.alreadyPaid'), say('checkout.paymentFound'));
        const { draftId = drafts[0]?.id, orderId } = error.body.details ?? {};
        return saveDraft(String(draftId), { orderId: String(orderId) });
      })
      .finally(() => refreshResources(queryClient, ['orders', 'quotes']));
  }

  function pay(drafts: Draft[], shownAmountInr: number): Promise<void> {
    const paymentWindow = reserveWindow();
    setOpenWindow(paymentWindow);
    const paying = payForDraft(drafts, shownAmountInr, paymentWindow).catch((error: unknown) => {
      paymentWindow.close();
      throw error;
    });
    return follow(drafts, paying).finally(() => setOpenWindow(null));
  }

  return { openWindow, pay, payByTransfer: (drafts, shown) => follow(drafts, askForTransfer(drafts, shown)) };
}
