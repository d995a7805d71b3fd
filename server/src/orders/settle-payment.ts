import { id } from '@mohar/domain/contract/fields';
import { acceptsPayment, type RefundCause, type Setback } from '@mohar/domain/orders/status';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import type { PaymentResult } from '../ports/payments';
import { findPaidClaim, findPaidDraft, lockOrder } from './find-orders';
import { fulfilOrder } from './fulfil-order';
import type { Grants, OrderRow } from './grant';
import { tellOfStrayCharge } from './notices';
import { oweRefund } from './refund-charges';

/** The one way in for the provider's word, by confirmation or by look-up. Each result counts once. */
export async function settlePayments(work: Work, grants: Grants, results: PaymentResult[]): Promise<void> {
  for (const result of results) await inTransaction(work, (work) => settle(work, grants, result));
}

async function settle(work: Work, grants: Grants, result: PaymentResult): Promise<void> {
  const { orderId, reference, outcome, amountPaise } = result;
  const order = id().isValidSync(orderId) ? await lockOrder(work, orderId) : undefined;
  const isNew = await work.db
    .insertInto('paymentResults')
    .values({ reference, outcome, orderId: order?.id, amountInr: amountPaise, receivedAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reference')
    .executeTakeFirst();
  if (!isNew) return;
  if (!order) {
    if (outcome === 'paid') await oweRefund(work, reference, 'unknown_order');
    return;
  }

  await markStale(work, [order.userId], 'orders');
  if (outcome === 'declined') return noteFailedAttempt(work, order, 'declined');
  const cause = await applyCharge(work, grants, order, result);
  if (!cause) return;
  await oweRefund(work, reference, cause);
  await tellOfStrayCharge(work, order, amountPaise, cause);
}

/** Pays the order with this charge, or says why the charge must go back. */
async function applyCharge(
  work: Work,
  grants: Grants,
  order: OrderRow,
  { reference, amountPaise }: PaymentResult,
): Promise<RefundCause | undefined> {
  if (await findPaidDraft(work, order.userId, order.draftId)) return 'paid_twice';
  if (!acceptsPayment(order)) return 'order_closed';
  if (amountPaise !== order.amountInr) {
    await noteFailedAttempt(work, order, 'wrong_amount');
    return 'wrong_amount';
  }
  const claimed = await findPaidClaim(work, order.userId, order.claim);
  if (!claimed && (await fulfilOrder(work, grants, order, reference))) return undefined;
  await work.db
    .updateTable('orders')
    .set({ status: 'failed', setback: 'unfulfillable' })
    .where('id', '=', order.id)
    .execute();
  return claimed ? 'paid_twice' : 'unfulfillable';
}

async function noteFailedAttempt({ db }: Work, order: OrderRow, setback: Setback): Promise<void> {
  if (order.status === 'pending')
    await db.updateTable('orders').set({ setback }).where('id', '=', order.id).execute();
}
