import { MINUTE_MS } from '@mohar/domain/india/dates';
import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';
import { asAccount } from '../platform/access/members';
import { enqueueAll, type Job } from '../platform/jobs';
import { limitTries } from '../platform/rate-limits';
import type { DB } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import type { Payments } from '../ports/payments';
import { readOwnOrder } from './find-orders';
import type { Grants, OrderRow } from './grant';
import { settlePayments } from './settle-payment';

export const FIRST_LOOK_UP_MS = 2 * MINUTE_MS;
const LOOK_UPS_PER_MINUTE = 10;
const LOOK_UPS_AT_ONCE = 5;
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

export async function lookUpOrder(
  work: Work,
  payments: Payments,
  grants: Grants,
  orderId: string,
): Promise<void> {
  const order = await work.db
    .selectFrom('orders')
    .select('attemptIds')
    .where('id', '=', orderId)
    .executeTakeFirst();
  await settlePayments(work, grants, await payments.lookUp({ orderId, attemptIds: order?.attemptIds ?? [] }));
}

/** Settles the latest of these orders that have opened a payment page and could still turn paid. */
async function lookUpAttempts(
  work: Work,
  payments: Pick<Payments, 'lookUp'>,
  grants: Grants,
  chosen: ExpressionOrFactory<DB, 'orders', SqlBool>,
): Promise<void> {
  const attempted = await work.db
    .selectFrom('orders')
    .select(['id as orderId', 'attemptIds'])
    .where(chosen)
    .where('lookUpAt', 'is not', null)
    .where((where) => where.or({ status: 'pending', setback: 'timed_out' }))
    .orderBy('attemptedAt', 'desc')
    .limit(LOOK_UPS_AT_ONCE)
    .execute();
  const results = await Promise.all(attempted.map((order) => payments.lookUp(order)));
  await settlePayments(work, grants, results.flat());
}

/** Asks about every basket that holds one of this basket's drafts, such as an earlier one that ran out of time. */
export function lookUpDraft(
  work: Work,
  payments: Pick<Payments, 'lookUp'>,
  grants: Grants,
  { userId, basketId }: OrderRow,
): Promise<void> {
  const own = work.db.selectFrom('orders').where('userId', '=', userId);
  const baskets = own
    .select('basketId')
    .where('draftId', 'in', own.select('draftId').where('basketId', '=', basketId));
  return lookUpAttempts(work, payments, grants, (where) => where('id', 'in', baskets));
}

/** The same thing may have been paid for from another draft or device, with its confirmation still to come. */
export function lookUpOtherDrafts(
  work: Work,
  payments: Pick<Payments, 'lookUp'>,
  grants: Grants,
  { userId, draftId }: Pick<OrderRow, 'userId' | 'draftId'>,
): Promise<void> {
  return lookUpAttempts(work, payments, grants, (where) =>
    where('userId', '=', userId).and('draftId', '!=', draftId),
  );
}

/** For a payer who is back from the payment page before its confirmation. */
export async function lookUpOwnOrder(
  work: Work,
  payments: Pick<Payments, 'lookUp'>,
  grants: Grants,
  order: OrderRow,
): Promise<OrderRow> {
  if (order.paidAt) return order;
  await limitTries(work, `look-up:${order.id}`, LOOK_UPS_PER_MINUTE, MINUTE_MS);
  await lookUpDraft(work, payments, grants, order);
  return readOwnOrder(work, asAccount(order.userId), order.id);
}
