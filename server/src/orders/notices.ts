import { formatRupees } from '@mohar/domain/india/money';
import { REFUND_EXPLANATIONS, type RefundCause } from '@mohar/domain/orders/status';
import { notify } from '../notifications/notify';
import type { Work } from '../platform/work';
import type { OrderRow } from './grant';

const SPENDING_PATH = '/spending';
const HOW_IT_RETURNS = 'The money goes back to the card or account that paid.';

export function tellOfPayment(work: Work, { userId, amountInr, title }: OrderRow): Promise<void> {
  return notify(work, {
    userId,
    topic: 'payments',
    title: 'Payment received',
    body: `${formatRupees(amountInr)} for ${title}. Your invoice is in Spending.`,
    link: SPENDING_PATH,
  });
}

export function tellOfStrayCharge(
  work: Work,
  order: OrderRow,
  amountInr: number,
  cause: RefundCause,
): Promise<void> {
  return notify(work, {
    userId: order.userId,
    topic: 'payments',
    title: `We are refunding ${formatRupees(amountInr)}`,
    body: `${order.title}: ${REFUND_EXPLANATIONS[cause]} ${HOW_IT_RETURNS}`,
    link: order.link ?? `/checkout/${order.draftId}?orderId=${order.id}`,
    mail: true,
  });
}

export function tellOfRefund(
  work: Work,
  { userId, amountInr, title, refundReason }: OrderRow,
): Promise<void> {
  return notify(work, {
    userId,
    topic: 'payments',
    title: `We are refunding ${formatRupees(amountInr)}`,
    body: `Your order for ${title} is refunded. ${HOW_IT_RETURNS} Reason: ${refundReason}`,
    link: SPENDING_PATH,
  });
}
