import { formatRupees } from '@mohar/domain/india/money';
import type { Order } from '@mohar/domain/orders/contract';
import { acceptsPayment } from '@mohar/domain/orders/status';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/common';
import { useOnline } from '@/hooks/useOnline';
import type { PaymentControl } from '@/hooks/usePayment';
import { OFFLINE_MESSAGE } from '@/lib/api/errors';
import type { Draft } from '@/lib/drafts/drafts';
import { changedSinceOrder } from '@/lib/drafts/purchaseOf';
import { PaymentNotice } from './PaymentNotice';

interface Props {
  draft: Draft;
  order: Order | undefined;
  amountInr: number;
  /** The price on screen is for the draft as it was a moment ago. */
  repricing: boolean;
  payment: PaymentControl;
}

export function PayBar({
  draft,
  order,
  amountInr,
  repricing,
  payment: { openWindow, pay },
}: Props): ReactNode {
  const isOnline = useOnline();
  if (openWindow) {
    return (
      <Notice
        icon="hourglass-outline"
        title="Waiting for your payment"
        message="Finish paying by card or UPI on the payment page."
        action={
          openWindow.kind === 'popup'
            ? { label: 'Close the payment page', onPress: openWindow.close }
            : undefined
        }
      />
    );
  }
  const attempted = changedSinceOrder(draft) ? undefined : order;
  const isRetry = attempted?.setback && acceptsPayment(attempted);
  return (
    <>
      {isOnline ? (
        attempted && <PaymentNotice order={attempted} />
      ) : (
        <Notice
          tone="amber"
          icon="cloud-offline-outline"
          title={OFFLINE_MESSAGE}
          message={
            attempted
              ? 'If you have just paid, do not pay again. We will confirm it when you are back online.'
              : 'Your draft is saved on this device.'
          }
        />
      )}
      <Button
        label={`${isRetry ? 'Retry paying' : 'Pay'} ${formatRupees(amountInr)}`}
        icon={isRetry ? 'refresh' : 'lock-closed'}
        disabled={!isOnline}
        loading={repricing}
        onPress={() => pay(draft, amountInr)}
      />
    </>
  );
}
