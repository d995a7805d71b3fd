import type { Order } from '@mohar/domain/orders/contract';
import { acceptsPayment } from '@mohar/domain/orders/status';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, Notice } from '@/components/common';
import { useOnline } from '@/hooks/useOnline';
import type { PaymentControl } from '@/hooks/usePayment';
import { useTransfer, useWaysToPay } from '@/hooks/useTransfers';
import type { Draft } from '@/lib/drafts/drafts';
import { changedSinceOrder } from '@/lib/drafts/purchaseOf';
import { PaymentNotice } from './PaymentNotice';
import { TransferBar } from './TransferBar';

interface Props {
  draft: Draft;
  /** Paid for by the same charge. */
  others?: Draft[];
  order: Order | undefined;
  amountInr: number;
  /** The price on screen is for the draft as it was a moment ago. */
  repricing: boolean;
  payment: PaymentControl;
}

export function PayBar({
  draft,
  others = [],
  order,
  amountInr,
  repricing,
  payment: { openWindow, pay, payByTransfer },
}: Props): ReactNode {
  const isOnline = useOnline();
  const ways = useWaysToPay();
  const opened = useTransfer(draft);
  // Something added since needs a new order, with a new total.
  const transfer = opened?.state === 'awaited' && others.some(({ orderId }) => !orderId) ? null : opened;
  const [isChoosing, setChoosing] = useState(false);
  const isPayable = order !== undefined && acceptsPayment(order);
  const hasOtherWay = ways.gateway || !isPayable;

  // Ordering again after 30 minutes would change the reference, which may be on a proforma already.
  async function chooseTransfer(): Promise<void> {
    if (!transfer || !isPayable) await payByTransfer([draft, ...others], amountInr);
    setChoosing(false);
  }

  if (openWindow) {
    return (
      <Notice
        icon="hourglass-outline"
        title={say('checkout.waiting')}
        message={say('checkout.waiting.message')}
        action={
          openWindow.kind === 'popup'
            ? { label: say('checkout.waiting.close'), onPress: openWindow.close }
            : undefined
        }
      />
    );
  }
  if (transfer && !isChoosing)
    return <TransferBar transfer={transfer} onOtherWay={hasOtherWay ? () => setChoosing(true) : undefined} />;
  const wasTried = draft.triedOrderId === draft.orderId || order?.setback === 'unfulfillable';
  const attempted = wasTried && !changedSinceOrder(draft) ? order : undefined;
  const isRetry = attempted?.setback && acceptsPayment(attempted);
  return (
    <>
      {isOnline ? (
        ways.gateway && attempted && <PaymentNotice order={attempted} />
      ) : (
        <Notice
          tone="amber"
          icon="cloud-offline-outline"
          title={say('offline.connect')}
          message={attempted ? say('checkout.offline.paid') : say('checkout.offline.saved')}
        />
      )}
      {ways.gateway && (
        <Button
          label={say(isRetry ? 'checkout.pay.again' : 'checkout.pay', { amount: amountInr })}
          icon={isRetry ? 'refresh' : 'lock-closed'}
          disabled={!isOnline}
          loading={repricing}
          onPress={() => pay([draft, ...others], amountInr)}
        />
      )}
      {ways.transfer && (
        <Button
          label={say('transfers.choose')}
          icon="business-outline"
          variant={ways.gateway ? 'text' : undefined}
          disabled={!isOnline || repricing}
          onPress={chooseTransfer}
        />
      )}
    </>
  );
}
