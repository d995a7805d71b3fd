import { addMilliseconds, DAY_MS, HOUR_MS } from '@mohar/domain/india/dates';
import { isOutside, type RefundCause } from '@mohar/domain/orders/status';
import type { Selectable } from 'kysely';
import { enqueue, enqueueAll, type Job } from '../platform/jobs';
import type { PaymentResults } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import type { Payments, RefundReport } from '../ports/payments';
import { tellStaffOfRefund } from './notices';
import { newProviderId } from './provider';
import { readChargedOrders, returnedInr } from './tds';

/** A job with no id was queued when a charge had one refund, which bears the charge's reference. */
export const refundJob: Job<{ reference: string; id?: string }> = { name: 'orders.refund' };

/** One charge's refunds change one at a time. */
function lockCharge({ db }: Work, reference: string): Promise<Selectable<PaymentResults>> {
  return db
    .selectFrom('paymentResults')
    .selectAll()
    .where((where) => where.and({ reference, outcome: 'paid' }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

async function sumCredited(work: Work, reference: string): Promise<number> {
  return (await readChargedOrders(work, reference)).reduce((sum, order) => sum + returnedInr(order), 0);
}

/**
 * Sends back what is due of a charge: all of a stray one, or what its orders' credit notes add up to. Money that has
 * gone back already, even from the provider's dashboard, is not sent again.
 */
export async function oweRefund(
  work: Work,
  reference: string,
  cause: RefundCause,
  orderId?: string,
): Promise<void> {
  const { db, now } = work;
  const charge = await lockCharge(work, reference);
  const due = cause === 'order_refunded' ? await sumCredited(work, reference) : charge.amountInr;
  // A transfer may be only the last instalment of what was received.
  const most = charge.isTransfer ? due : Math.min(due, charge.amountInr);
  const earlier = await db.selectFrom('refunds').selectAll().where('reference', '=', reference).execute();
  const amountInr = earlier
    .filter(({ state, cause }) => state !== 'replaced' && !(isOutside(cause) && state === 'failed'))
    // An excess was never part of the price.
    .filter((refund) => !(cause === 'order_refunded' && refund.cause === 'wrong_amount'))
    .reduce((left, refund) => left - refund.amountInr, most);
  if (amountInr <= 0) return;
  const refund = { reference, orderId: orderId ?? charge.orderId, amountInr, cause };
  if (charge.isTransfer) return oweByHand(work, refund);
  const id = newProviderId();
  await db
    .insertInto('refunds')
    .values({ ...refund, id, state: 'owed', createdAt: now, askAt: addMilliseconds(now, DAY_MS) })
    .execute();
  await enqueue(work, refundJob, { reference, id });
}

/** Only the firm's bank can send a transfer back. */
export async function oweByHand(
  work: Work,
  refund: { reference: string; orderId: string | null; amountInr: number; cause: RefundCause },
): Promise<void> {
  await work.db
    .insertInto('refunds')
    .values({ ...refund, id: newProviderId(), state: 'by_hand', createdAt: work.now })
    .execute();
  await tellStaffOfRefund(work, 'by_hand', refund);
}

/** Follows pending refunds. And a job gives up after about a day, but money that is owed must not be given up on. */
export function requeueOwedRefunds(work: Work): Promise<void> {
  return inTransaction(work, async (work) => {
    const owed = await work.db
      .updateTable('refunds')
      .set({ askAt: addMilliseconds(work.now, DAY_MS) })
      .where('askAt', '<=', work.now)
      .returning(['reference', 'id'])
      .execute();
    await enqueueAll(work, refundJob, owed);
  });
}

export async function sendRefund(work: Work, payments: Payments, refundId: string): Promise<void> {
  const request = await work.db
    .selectFrom('refunds')
    .innerJoin('paymentResults as charge', 'charge.reference', 'refunds.reference')
    .select(['id as refundId', 'charge.reference', 'attemptId', 'refunds.amountInr as amountPaise'])
    .where((where) => where.and({ id: refundId, outcome: 'paid' }))
    .where('askAt', 'is not', null)
    .executeTakeFirst();
  if (!request) return;
  // An earlier try may have reached the provider and lost only its answer.
  const { state, reason } = (await payments.lookUpRefund(request)) ?? (await payments.refund(request));
  await inTransaction(work, (work) => recordRefund(work, request.reference, { ...request, state, reason }));
}

/** The provider's word on a refund, in any order and any number of times. Even one that was done can fail. */
export async function recordRefund(
  work: Work,
  reference: string,
  { refundId: id, state, reason, amountPaise: amountInr, isChargeback }: RefundReport,
): Promise<void> {
  const { db, now } = work;
  const { orderId } = await lockCharge(work, reference);
  const known = await db.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirst();
  const progress = { state, note: reason, refundedAt: state === 'done' ? now : null };
  if (!known) {
    const refund = {
      id,
      reference,
      orderId,
      amountInr,
      cause: isChargeback ? 'chargeback' : 'dashboard',
    } as const;
    await db
      .insertInto('refunds')
      .values({ ...refund, ...progress, createdAt: now })
      .execute();
    if (state !== 'failed') await tellStaffOfRefund(work, refund.cause, refund);
    return;
  }
  const isOpen = known.state === 'owed' || known.state === 'pending';
  if (!isOpen && !(known.state === 'done' && state === 'failed')) return;
  const askAt = state === 'pending' && !isOutside(known.cause) ? addMilliseconds(now, HOUR_MS) : null;
  await db
    .updateTable('refunds')
    .set({ ...progress, askAt })
    .where('id', '=', id)
    .execute();
  if (state !== 'failed') return;
  // A credit note may have counted on it.
  if (isOutside(known.cause)) await oweRefund(work, reference, 'order_refunded');
  else await tellStaffOfRefund(work, 'failed', known);
}
