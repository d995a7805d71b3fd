import { sql } from 'kysely';
import type { Work } from '../platform/work';
import { totalOf } from './basket';
import type { OrderRow } from './grant';

export type ChargedOrder = Pick<OrderRow, 'id' | 'amountInr' | 'refundedInr'> & { tdsInr: number };

/** The orders that a charge paid for. They share the tax deducted from it, and from any earlier instalment, by price, to the paisa. */
export async function readChargedOrders({ db }: Work, reference: string | null): Promise<ChargedOrder[]> {
  const orders = await db
    .selectFrom('orders')
    .innerJoin('paymentResults', 'reference', 'pspReference')
    .select(['id', 'orders.amountInr', 'refundedInr'])
    .select(
      sql<number>`tds_inr + (select coalesce(sum(part.tds_inr), 0) from payment_results as part
        where part.order_id = basket_id and part.hold = 'applied' and part.reference <> psp_reference)`.as(
        'tdsInr',
      ),
    )
    .where((where) => where.and({ reference: reference ?? '', outcome: 'paid' }))
    .orderBy('basketPosition')
    .execute();
  return orders.map((order, at) => {
    const upTo = (end: number): number =>
      order.tdsInr && Math.round((order.tdsInr * totalOf(orders.slice(0, end))) / totalOf(orders));
    return { ...order, tdsInr: upTo(at + 1) - upTo(at) };
  });
}

export async function tdsOn(work: Work, order: OrderRow): Promise<number> {
  return (await readChargedOrders(work, order.pspReference)).find(({ id }) => id === order.id)?.tdsInr ?? 0;
}

/** The tax never reached the firm, so refunds stop short of it. */
export function returnedInr({ amountInr, refundedInr, tdsInr }: ChargedOrder): number {
  return Math.min(refundedInr, amountInr - tdsInr);
}

/** How much of an order's latest refund is tax that cannot go back as money. */
export async function tdsInRefund(work: Work, order: OrderRow, refundInr: number): Promise<number> {
  const unreturned = order.refundedInr - returnedInr({ ...order, tdsInr: await tdsOn(work, order) });
  return Math.min(refundInr, unreturned);
}
