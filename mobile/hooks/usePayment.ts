import type { Order } from '@mohar/domain/orders/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refreshResources } from '@/lib/api/queries';
import type { Draft } from '@/lib/drafts/drafts';
import { resetToPath } from '@/lib/navigation/navigate';
import { payForDraft } from '@/lib/payment/payForDraft';
import type { PaymentWindow } from '@/lib/payment/paymentWindow';
import { reserveWindow } from '@/lib/payment/reserveWindow';

export interface PaymentControl {
  /** From the tap on Pay until the payer is back. */
  openWindow: PaymentWindow | null;
  pay: (draft: Draft, shownAmountInr: number) => Promise<void>;
}

/** Runs a payment, and leaves for what was bought once the server has the order as paid. */
export function usePayment(order: Order | undefined): PaymentControl {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const [openWindow, setOpenWindow] = useState<PaymentWindow | null>(null);
  const bought = order?.link;

  useEffect(() => {
    if (!bought) return;
    // The window goes first, or on Android its return link would open Checkout again.
    if (openWindow) openWindow.close();
    else if (isFocused) resetToPath(bought);
  }, [bought, openWindow, isFocused]);

  function pay(draft: Draft, shownAmountInr: number): Promise<void> {
    const paymentWindow = reserveWindow();
    setOpenWindow(paymentWindow);
    return payForDraft(draft, shownAmountInr, paymentWindow)
      .catch((error: unknown) => {
        paymentWindow.close();
        throw error;
      })
      .finally(() => refreshResources(queryClient, ['orders']))
      .finally(() => setOpenWindow(null));
  }

  return { openWindow, pay };
}
