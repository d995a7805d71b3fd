import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { acceptsPayment, MINUTES_TO_PAY } from '@mohar/domain/orders/status';
import { asAccount } from '../platform/access/members';
import { inTransaction, type Work } from '../platform/work';
import { lockOrdersOf, readOwnOrder } from './find-orders';
import type { OrderRow } from './grant';

type Closing = Pick<OrderRow, 'userId' | 'draftId'> & { successorId?: string };

function cutOff(now: Date): Date {
  return addMilliseconds(now, -MINUTES_TO_PAY * MINUTE_MS);
}

export function isOverdue(order: OrderRow, now: Date): boolean {
  return order.createdAt < cutOff(now);
}

async function setBack(db: Work['db'], basketId: string, setback: 'cancelled' | 'timed_out'): Promise<void> {
  await db
    .updateTable('orders')
    .set({ status: 'failed', setback })
    .where('basketId', '=', basketId)
    .where((where) => where.or({ status: 'pending', setback: 'timed_out' }))
    .execute();
}

/**
 * Closes these drafts' orders for good, bar those spared, and their baskets with them. A charge that comes for one
 * later is refunded.
 */
export async function closeOrders({ db }: Work, drafts: Closing[], spared: string[] = []): Promise<void> {
  const basketIds = new Set<string>();
  for (const { userId, draftId, successorId } of drafts) {
    const closed = await db
      .updateTable('orders')
      .set({ status: 'failed', setback: successorId ? 'superseded' : 'cancelled', supersededBy: successorId })
      .where((where) => where.and({ userId, draftId }))
      .where((where) => where.or({ status: 'pending', setback: 'timed_out' }))
      .$if(spared.length > 0, (open) => open.where('id', 'not in', spared))
      .returning('basketId')
      .execute();
    for (const { basketId } of closed) basketIds.add(basketId);
  }
  for (const basketId of basketIds) await setBack(db, basketId, 'cancelled');
}

/** Each of these orders takes the place of its draft's others. */
export function supersedeBy(
  work: Work,
  orders: Pick<OrderRow, 'id' | 'userId' | 'draftId'>[],
  spared?: string[],
): Promise<void> {
  return closeOrders(
    work,
    orders.map((order) => ({ ...order, successorId: order.id })),
    spared,
  );
}

export function cancelOrder(work: Work, userId: string, orderId: string): Promise<OrderRow> {
  return inTransaction(work, async (work) => {
    await lockOrdersOf(work, userId);
    const order = await readOwnOrder(work, asAccount(userId), orderId);
    if (!acceptsPayment(order)) return order;
    await closeOrders(work, [order]);
    return readOwnOrder(work, asAccount(userId), orderId);
  });
}

export function timeOutBasket({ db }: Work, { basketId }: OrderRow): Promise<void> {
  return setBack(db, basketId, 'timed_out');
}

export async function timeOutOverdueOrders({ db, now }: Work): Promise<void> {
  const overdue = db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'pending')
    .where('createdAt', '<', cutOff(now))
    .forNoKeyUpdate()
    .skipLocked();
  await db
    .updateTable('orders')
    .set({ status: 'failed', setback: 'timed_out' })
    .where('id', 'in', overdue)
    .execute();
}
