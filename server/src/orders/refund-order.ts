import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import type { Price } from '@mohar/domain/invoices/gst';
import type { booksApi } from '@mohar/domain/orders/books-contract';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { logChange } from '../platform/admin-log';
import { announce } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { lockOrder } from './find-orders';
import type { Grants, OrderRow } from './grant';
import { orderCredited, orderRefunded } from './hooks';
import { tellOfRefund } from './notices';
import { orderForAdmin } from './order-views';
import { oweRefund } from './refund-charges';

type Asked = InputOf<typeof booksApi.refund>['body'];

/** Unless told otherwise, the service fee goes back before any of the government's. */
function shareOf(order: OrderRow, asked: Asked): Price {
  const left = order.amountInr - order.refundedInr;
  const govFeeLeft = order.govFeeInr - order.refundedGovFeeInr;
  const amountInr = asked.amountInr ?? left;
  if (asked.amountInr && (asked.refundedInr ?? 0) !== order.refundedInr)
    throw conflict('already_refunded', say('refunds.stale', { amount: order.refundedInr }));
  if (amountInr > left) throw invalidFields({ amountInr: say('refunds.tooMuch', { left }) });
  const [least, most] = [Math.max(0, amountInr - (left - govFeeLeft)), Math.min(amountInr, govFeeLeft)];
  const govFeeInr = asked.govFeeInr ?? least;
  if (govFeeInr < least || govFeeInr > most)
    throw invalidFields({ govFeeInr: say('refunds.govFee', { least, most }) });
  return { amountInr, govFeeInr };
}

export function refundOrder(work: Work, grants: Grants, orderId: string, asked: Asked): Promise<OrderRow> {
  return inTransaction(work, async (work) => {
    const order = await lockOrder(work, orderId);
    if (!order) throw notFound('order');
    if (order.status === 'refunded' && !asked.amountInr) return order;
    if (!order.pspReference) throw conflict('not_paid', phrase('refunds.desk.unpaid'));

    const share = shareOf(order, asked);
    const refundedInr = order.refundedInr + share.amountInr;
    const isWhole = refundedInr === order.amountInr;
    const refunded = await work.db
      .updateTable('orders')
      .set({
        refundedInr,
        refundedGovFeeInr: order.refundedGovFeeInr + share.govFeeInr,
        refundReason: asked.reason,
        ...(isWhole && { status: 'refunded', refundedAt: work.now }),
      })
      .where('id', '=', orderId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (isWhole) {
      await grants[order.grants]?.revoke(work, refunded);
      await announce(work, orderRefunded, refunded);
    }
    await oweRefund(work, order.pspReference, 'order_refunded', orderId);
    await tellOfRefund(work, refunded, share.amountInr, asked.reason);
    await markStale(work, [order.userId], 'orders', 'spending');
    await announce(work, orderCredited, { order: refunded, share });
    await logChange(work, orderForAdmin(order), orderForAdmin(refunded), { about: order.userId });
    return refunded;
  });
}
