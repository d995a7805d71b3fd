import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { type booksApi, type HeldPayment } from '@mohar/domain/orders/books-contract';
import { say } from '@mohar/domain/wording/phrase';
import { type SelectQueryBuilder, sql } from 'kysely';
import { logChange } from '../platform/admin-log';
import { announce } from '../platform/hooks';
import { readPage } from '../platform/paging';
import { markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import type { DB, PaymentResults } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { lockOrder, payerIdOf, payerOf } from './find-orders';
import type { Grants } from './grant';
import { heldPaymentSettled } from './hooks';
import { applyInstalments, findInstalments, heldFrom, tdsIn } from './instalments';
import { oweRefund } from './refund-charges';

function selectHeld({
  db,
}: Work): SelectQueryBuilder<DB & { charge: PaymentResults }, 'charge', Sendable<HeldPayment>> {
  const orderId = sql.ref<string | null>('charge.orderId');
  return db
    .selectFrom('paymentResults as charge')
    .select(['reference', 'namedOrder', 'amountInr', 'tdsInr', 'receivedAt', 'hold', 'orderId'])
    .select([payerOf(orderId), heldFrom(payerIdOf(orderId)).as('heldInr')])
    .where('hold', 'is not', null)
    .$castTo();
}

export function listHeldPayments(
  work: Work,
  query: InputOf<typeof booksApi.listHeld>['query'],
): Promise<Page<Sendable<HeldPayment>>> {
  const hold = query.hold ?? 'held';
  return readPage(selectHeld(work).where('hold', '=', hold), query, {
    by: ['receivedAt', 'reference'],
    direction: hold === 'held' ? 'asc' : 'desc',
  });
}

export function settleHeldPayment(
  work: Work,
  grants: Grants,
  { reference, hold, orderId = null }: InputOf<typeof booksApi.settleHeld>['body'],
): Promise<Sendable<HeldPayment>> {
  return inTransaction(work, async (work) => {
    const payment = await selectHeld(work)
      .where('reference', '=', reference)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('held payment'));
    if (payment.hold === hold && payment.orderId === orderId) return payment;
    if (payment.hold === 'applied' || payment.hold === 'refunded')
      throw conflict('settled', say('orders.held.settled', { hold: payment.hold }));

    let { tdsInr } = payment;
    if (orderId) {
      const order = await lockOrder(work, orderId);
      if (!order) throw notFound('order');
      const charge = { ...payment, reference };
      // A gateway's charge has no known payer, and stands alone, since only its own amount can go back that way.
      const instalments = payment.heldInr ? await findInstalments(work, order, charge) : null;
      const cause = await applyInstalments(work, grants, order, instalments ?? [charge]);
      if (instalments) tdsInr = tdsIn(instalments);
      if (cause) throw conflict(cause, say(`orders.cause.${cause}`));
      await markStale(work, [order.userId], 'orders');
    }
    if (hold === 'refunded') await oweRefund(work, reference, 'unknown_order');
    await work.db
      .updateTable('paymentResults')
      .set({ hold, orderId })
      .where((where) => where.and({ reference, outcome: 'paid' }))
      .execute();
    await announce(work, heldPaymentSettled, { reference, hold, orderId, tdsInr });

    await logChange(work, { hold: payment.hold, orderId: payment.orderId }, { reference, hold, orderId });
    return { ...payment, hold, orderId };
  });
}
