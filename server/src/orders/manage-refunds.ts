import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { conflict } from '@mohar/domain/contract/refusal';
import { type booksApi, type Refund } from '@mohar/domain/orders/books-contract';
import { OUTSIDE_CAUSES } from '@mohar/domain/orders/status';
import { say } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { logChange } from '../platform/admin-log';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { payerOf } from './find-orders';
import { newProviderId } from './provider';

export async function listRefunds(
  { db }: Work,
  query: InputOf<typeof booksApi.listRefunds>['query'],
): Promise<Page<Sendable<Refund>>> {
  const refunds = db
    .selectFrom('refunds')
    .innerJoin('paymentResults as charge', 'charge.reference', 'refunds.reference')
    .select(['id', 'charge.reference', 'refunds.orderId', 'refunds.amountInr', 'cause', 'state', 'note'])
    .select(['receivedAt', 'refundedAt', 'isTransfer', payerOf(sql.ref('refunds.orderId'))])
    .select(
      sql<boolean>`cause = 'order_refunded'
        and refunds.amount_inr < (select amount_inr from orders where orders.id = refunds.order_id)`.as(
        'isPart',
      ),
    )
    .where('outcome', '=', 'paid')
    // Its replacement is the same payment, marked as made.
    .where(sql<boolean>`not (is_transfer and state = 'replaced')`);
  const owed = refunds
    .where('state', 'not in', ['done', 'replaced'])
    .where('cause', 'not in', OUTSIDE_CAUSES);
  const { items, next } = await readPage(query.owed ? owed : refunds, query, {
    by: ['createdAt', 'id'],
    direction: 'desc',
  });
  return {
    items: items.map(({ isPart, isTransfer, ...refund }) => ({
      ...refund,
      explanation:
        isTransfer && refund.cause === 'wrong_amount'
          ? say('refunds.staff.excess')
          : say(isPart ? 'refunds.inPart' : `orders.cause.${refund.cause}`),
    })),
    next,
  };
}

/** A new refund takes the stuck one's place, since providers never reuse an id. The next sweep sends it. */
export function settleRefund(
  work: Work,
  { refund: id, bankReference }: InputOf<typeof booksApi.settleRefund>['body'],
): Promise<void> {
  return inTransaction(work, async (work) => {
    const { db, now } = work;
    const stuck = await db
      .updateTable('refunds')
      .set({ state: 'replaced' })
      .where('id', '=', id)
      .where('state', 'in', ['failed', 'by_hand'])
      .where('cause', 'not in', OUTSIDE_CAUSES)
      .returning(['reference', 'orderId', 'amountInr', 'cause'])
      .$if(!bankReference, (refund) => refund.where('state', '=', 'failed'))
      .executeTakeFirstOrThrow(() => conflict('not_stuck', say('refunds.notStuck')));
    const next = bankReference
      ? ({ state: 'done', note: bankReference, refundedAt: now } as const)
      : ({ state: 'owed', askAt: now } as const);
    await db
      .insertInto('refunds')
      .values({ ...stuck, ...next, id: newProviderId(), createdAt: now })
      .execute();
    await logChange(work, null, { refund: id, ...next });
  });
}
