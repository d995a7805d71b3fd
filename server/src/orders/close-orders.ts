import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { acceptsPayment, MINUTES_TO_PAY } from '@mohar/domain/orders/status';
import { inTransaction, type Work } from '../platform/work';
import { lockOrdersOf, readOwnOrder } from './find-orders';
import type { OrderRow } from './grant';

type DraftKey = Pick<OrderRow, 'userId' | 'draftId'>;

function cutOff(now: Date): Date {
  return addMilliseconds(now, -MINUTES_TO_PAY * MINUTE_MS);
}

export function isOverdue(order: OrderRow, now: Date): boolean {
  return order.createdAt < cutOff(now);
}

/** Closes the draft's orders for good, bar those spared. A charge that comes for one later is refunded. */
export async function closeOrders(
  { db }: Work,
  { userId, draftId }: DraftKey,
  { supersededBy, spared = [] }: { supersededBy?: string; spared?: string[] } = {},
): Promise<void> {
  await db
    .updateTable('orders')
    .set({ status: 'failed', setback: supersededBy ? 'superseded' : 'cancelled', supersededBy })
    .where((where) => where.and({ userId, draftId }))
    .where((where) => where.or({ status: 'pending', setback: 'timed_out' }))
    .$if(spared.length > 0, (open) => open.where('id', 'not in', spared))
    .execute();
}

export function cancelOrder(work: Work, userId: string, orderId: string): Promise<OrderRow> {
  return inTransaction(work, async (work) => {
    await lockOrdersOf(work, userId);
    const order = await readOwnOrder(work, userId, orderId);
    if (!acceptsPayment(order)) return order;
    await closeOrders(work, order);
    return readOwnOrder(work, userId, orderId);
  });
}

export async function timeOutOrder({ db }: Work, id: string): Promise<void> {
  await db
    .updateTable('orders')
    .set({ status: 'failed', setback: 'timed_out' })
    .where('id', '=', id)
    .execute();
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
