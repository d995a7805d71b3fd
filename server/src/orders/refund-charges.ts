import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import type { ordersApi, Refund } from '@mohar/domain/orders/contract';
import { REFUND_EXPLANATIONS, type RefundCause } from '@mohar/domain/orders/status';
import type { NotNull } from 'kysely';
import { enqueue, enqueueAll, type Job } from '../platform/jobs';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import type { Payments } from '../ports/payments';

export const refundJob: Job<{ reference: string }> = { name: 'orders.refund' };

export async function oweRefund(work: Work, reference: string, refundCause: RefundCause): Promise<void> {
  await work.db
    .updateTable('paymentResults')
    .set({ refundCause, refundQueuedAt: work.now })
    .where((where) => where.and({ reference, outcome: 'paid' }))
    .execute();
  await enqueue(work, refundJob, { reference });
}

/** A job gives up after about a day, and money that is owed must not be given up on. */
export function requeueOwedRefunds(work: Work): Promise<void> {
  return inTransaction(work, async (work) => {
    const owed = await work.db
      .updateTable('paymentResults')
      .set({ refundQueuedAt: work.now })
      .where('refundedAt', 'is', null)
      .where('refundQueuedAt', '<', addMilliseconds(work.now, -DAY_MS))
      .returning('reference')
      .execute();
    await enqueueAll(work, refundJob, owed);
  });
}

export async function sendRefund({ db, now }: Work, payments: Payments, reference: string): Promise<void> {
  const charge = { reference, outcome: 'paid' } as const;
  const owed = await db
    .selectFrom('paymentResults')
    .select('amountInr')
    .where((where) => where.and(charge))
    .where('refundedAt', 'is', null)
    .executeTakeFirst();
  if (!owed) return;
  await payments.refund({ reference, amountPaise: owed.amountInr });
  await db
    .updateTable('paymentResults')
    .set({ refundedAt: now })
    .where((where) => where.and(charge))
    .execute();
}

export async function listRefunds(
  { db }: Work,
  query: InputOf<typeof ordersApi.listRefunds>['query'],
): Promise<Page<Sendable<Refund>>> {
  const refunds = db
    .selectFrom('paymentResults')
    .select(['reference', 'orderId', 'amountInr', 'refundCause as cause', 'receivedAt', 'refundedAt'])
    .where('refundCause', 'is not', null)
    .$narrowType<{ cause: NotNull }>();
  const { items, next } = await readPage(
    query.owed ? refunds.where('refundedAt', 'is', null) : refunds,
    query,
    {
      by: ['receivedAt', 'reference'],
      direction: 'desc',
    },
  );
  return {
    items: items.map((refund) => ({ ...refund, explanation: REFUND_EXPLANATIONS[refund.cause] })),
    next,
  };
}
