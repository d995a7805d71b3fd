import { dayInIndia } from '@mohar/domain/india/dates';
import type { RefundCause } from '@mohar/domain/orders/status';
import { financialYearAt } from '@mohar/domain/spending/financial-year';
import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { notify } from '../notifications/notify';
import { tellStaff } from '../notifications/tell-staff';
import type { Work } from '../platform/work';
import { type Basket, totalOf } from './basket';
import type { OrderRow } from './grant';
import { subjectOf } from './order-views';
import { tdsInRefund } from './tds';

function spendingLink({ now }: Work, orderId: string): string {
  return `/spending?year=${financialYearAt(now)}&orderId=${orderId}`;
}

export function tellOfPayment(work: Work, basket: Basket): Promise<void> {
  const [{ id, userId }] = basket;
  const [amount, count] = [totalOf(basket), basket.length];
  return notify(work, {
    userId,
    topic: 'payments',
    title: phrase('orders.paid.title'),
    body:
      count > 1
        ? phrase('basket.paid', { amount, count })
        : phrase('orders.paid.body', { amount, title: subjectOf(basket[0]) }),
    link: spendingLink(work, id),
  });
}

export function tellOfStrayCharge(
  work: Work,
  order: OrderRow,
  amount: number,
  cause: RefundCause,
): Promise<void> {
  return notify(work, {
    userId: order.userId,
    topic: 'payments',
    title: phrase('orders.refunding.title', { amount }),
    body: phrase('orders.refunding.charge', {
      title: subjectOf(order),
      cause: phrase(`orders.cause.${cause}`),
    }),
    link: order.link ?? `/checkout/${order.draftId}?orderId=${order.id}`,
    mail: true,
  });
}

export function tellOfExcess(work: Work, { id, userId }: OrderRow, amount: number): Promise<void> {
  return notify(work, {
    userId,
    topic: 'payments',
    title: phrase('orders.refunding.title', { amount }),
    body: phrase('refunds.excess'),
    link: spendingLink(work, id),
    mail: true,
  });
}

export async function tellOfRefund(
  work: Work,
  order: OrderRow,
  amount: number,
  reason: string,
): Promise<void> {
  const { id, userId, refundedAt } = order;
  const body = phrase(refundedAt ? 'orders.refunding.order' : 'refunds.part', {
    title: subjectOf(order),
    reason,
  });
  const tdsInr = await tdsInRefund(work, order, amount);
  return notify(work, {
    userId,
    topic: 'payments',
    title: phrase('orders.refunding.title', { amount: amount - tdsInr }),
    body: tdsInr ? lines(body, phrase('transfers.tds.notRefunded', { tdsInr })) : body,
    link: spendingLink(work, id),
  });
}

/** Once a day, since a restore can bring hundreds. */
export async function tellOfHeldPayment(work: Work, amount: number): Promise<void> {
  await tellStaff(work, 'keepBooks', {
    topic: 'payments',
    title: phrase('orders.held.title'),
    body: phrase('orders.held.body', { amount }),
    onceKey: `held-payments:${dayInIndia(work.now)}`,
  });
}

export function tellStaffOfRefund(
  work: Work,
  event: 'failed' | 'by_hand' | 'dashboard' | 'chargeback',
  { reference, amountInr: amount }: { reference: string; amountInr: number },
): Promise<void> {
  const isOwed = event === 'failed' || event === 'by_hand';
  return tellStaff(work, 'keepBooks', {
    topic: 'payments',
    title: phrase('refunds.staff.title', { event }),
    body: phrase(isOwed ? 'refunds.staff.owed' : 'refunds.staff.outside', { amount, reference }),
  });
}
