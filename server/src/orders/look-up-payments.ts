import { MINUTE_MS } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import { enqueueAll, type Job } from '../platform/jobs';
import { limitTries } from '../platform/rate-limits';
import { inTransaction, type Work } from '../platform/work';
import type { Payments } from '../ports/payments';
import { readOwnOrder } from './find-orders';
import type { Grants, OrderRow } from './grant';
import { settlePayments } from './settle-payment';

export const FIRST_LOOK_UP_MS = 2 * MINUTE_MS;
const LOOK_UPS_PER_MINUTE = 10;
const SWEEP_BATCH = 5000;

export const lookUpJob: Job<{ id: string }> = { name: 'orders.look-up' };

/**
 * Finds payments whose confirmation never came. Each wait is three times the last, for a week. Paid and closed
 * orders are asked about too, because a page left open can charge again.
 */
export function queueDueLookUps(work: Work): Promise<void> {
  return inTransaction(work, async (work) => {
    const { db, now } = work;
    const age = sql`(${now}::timestamptz - attempted_at)`;
    const due = db.selectFrom('orders').select('id').where('lookUpAt', '<=', now).limit(SWEEP_BATCH);
    const orders = await db
      .updateTable('orders')
      .set({ lookUpAt: sql`case when ${age} < interval '7 days' then attempted_at + ${age} * 3 end` })
      .where('id', 'in', due.forNoKeyUpdate().skipLocked())
      .returning('id')
      .execute();
    await enqueueAll(work, lookUpJob, orders, { priority: 5 });
  });
}

/** For a payer who is back from the payment page before its confirmation. */
export async function lookUpOwnOrder(
  work: Work,
  payments: Pick<Payments, 'lookUp'>,
  grants: Grants,
  order: OrderRow,
): Promise<OrderRow> {
  if (order.paidAt || !order.attemptedAt) return order;
  await limitTries(work, `look-up:${order.id}`, LOOK_UPS_PER_MINUTE, MINUTE_MS);
  await settlePayments(work, grants, await payments.lookUp(order.id));
  return readOwnOrder(work, order.userId, order.id);
}
