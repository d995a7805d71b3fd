import type { Order } from '@mohar/domain/orders/contract';
import { MINUTES_TO_PAY } from '@mohar/domain/orders/status';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice, toast } from '@/components/common';
import { useLookUpOrder } from '@/hooks/useOrders';

/** How the last attempt ended, when it did not end in payment. */
export function PaymentNotice({ order: { id, status, setback } }: { order: Order }): ReactNode {
  const lookUp = useLookUpOrder();
  if (setback && setback !== 'superseded' && setback !== 'cancelled')
    return (
      <Notice
        tone={setback === 'timed_out' ? 'amber' : 'red'}
        title={say(`checkout.setback.${setback}`)}
        message={
          setback === 'timed_out'
            ? say('checkout.setback.timed_out.message', { minutes: MINUTES_TO_PAY })
            : say(`checkout.setback.${setback}.message`)
        }
      />
    );
  if (status !== 'pending') return null;

  const checkAgain = async (): Promise<void> => {
    const checked = await lookUp.mutateAsync({ params: { orderId: id } });
    if (checked.status === 'pending' && !checked.setback) toast.info(say('checkout.unpaid.still'));
  };
  return (
    <Notice
      title={say('checkout.unpaid')}
      message={say('checkout.unpaid.message')}
      action={{ label: say('checkout.unpaid.check'), onPress: checkAgain }}
    />
  );
}
