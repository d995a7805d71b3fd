import type { Order } from '@mohar/domain/orders/contract';
import { SETBACK_WORDING } from '@mohar/domain/orders/status';
import type { ReactNode } from 'react';
import { Notice, toast } from '@/components/common';
import { useLookUpOrder } from '@/hooks/useOrders';

/** How the last attempt ended, when it did not end in payment. */
export function PaymentNotice({ order: { id, status, setback } }: { order: Order }): ReactNode {
  const lookUp = useLookUpOrder();
  const wording = setback && SETBACK_WORDING[setback];
  if (wording) return <Notice tone={setback === 'timed_out' ? 'amber' : 'red'} {...wording} />;
  if (status !== 'pending') return null;

  const checkAgain = async (): Promise<void> => {
    const checked = await lookUp.mutateAsync({ params: { orderId: id } });
    if (checked.status === 'pending' && !checked.setback) toast.info('Nothing from your bank yet');
  };
  return (
    <Notice
      title="No payment received yet"
      message="If you have just paid, there is no need to pay again. We will tell you when your bank confirms it."
      action={{ label: 'Check again', onPress: checkAgain }}
    />
  );
}
