import { id } from '@mohar/domain/contract/fields';
import { acceptsPayment, type RefundCause, type Setback } from '@mohar/domain/orders/status';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import type { PaymentResult } from '../ports/payments';
import { readBasket, totalOf } from './basket';
import { findPaidDraft, lockOrder } from './find-orders';
import { fulfilBasket } from './fulfil-basket';
import type { Grants, OrderRow } from './grant';
import { tellOfHeldPayment, tellOfStrayCharge } from './notices';
import { oweRefund, recordRefund } from './refund-charges';

/** The one way in for the provider's word, by confirmation or by look-up. Each result counts once. */
export async function settlePayments(work: Work, grants: Grants, results: PaymentResult[]): Promise<void> {
  for (const result of results) {
    await inTransaction(work, (work) => settle(work, grants, result));
    if (result.outcome !== 'paid') continue;
    for (const refund of result.refunds ?? [])
      await inTransaction(work, (work) => recordRefund(work, result.reference, refund));
  }
}

async function settle(work: Work, grants: Grants, result: PaymentResult): Promise<void> {
  const { orderId, attemptId, reference, outcome, amountPaise } = result;
  const order = id().isValidSync(orderId) ? await lockOrder(work, orderId) : undefined;
  // After a restore, work may have been done for an order that is no longer here.
  const held = !order && outcome === 'paid' && ({ hold: 'held', namedOrder: orderId } as const);
  const isNew = await work.db
    .insertInto('paymentResults')
    .values({
      reference,
      outcome,
      attemptId,
      orderId: order?.id,
      amountInr: amountPaise,
      receivedAt: work.now,
      ...held,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reference')
    .executeTakeFirst();
  if (!isNew) return;
  if (held) await tellOfHeldPayment(work, amountPaise);
  if (!order) return;

  await markStale(work, [order.userId], 'orders');
  if (outcome === 'declined') return noteFailedAttempt(work, order, 'declined');
  const cause = await applyCharge(work, grants, order, result);
  if (!cause) return;
  await oweRefund(work, reference, cause);
  await tellOfStrayCharge(work, order, amountPaise, cause);
}

/** Pays the order's basket with this charge, or says why the charge must go back. */
export async function applyCharge(
  work: Work,
  grants: Grants,
  order: OrderRow,
  { reference, amountPaise }: Pick<PaymentResult, 'reference' | 'amountPaise'>,
): Promise<RefundCause | undefined> {
  const basket = await readBasket(work, order);
  for (const { userId, draftId } of basket)
    if (await findPaidDraft(work, userId, draftId)) return 'paid_twice';
  if (!basket.every(acceptsPayment)) return 'order_closed';
  if (amountPaise !== totalOf(basket)) {
    await noteFailedAttempt(work, order, 'wrong_amount');
    return 'wrong_amount';
  }
  const cause = await fulfilBasket(work, grants, basket, reference);
  if (!cause) return undefined;
  await work.db
    .updateTable('orders')
    .set({ status: 'failed', setback: 'unfulfillable' })
    .where('basketId', '=', order.basketId)
    .execute();
  return cause;
}

async function noteFailedAttempt({ db }: Work, order: OrderRow, setback: Setback): Promise<void> {
  await db
    .updateTable('orders')
    .set({ setback })
    .where('status', '=', 'pending')
    .where('basketId', '=', order.basketId)
    .execute();
}
