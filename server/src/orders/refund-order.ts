import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { announce } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { lockOrder } from './find-orders';
import type { Grants, OrderRow } from './grant';
import { orderRefunded } from './hooks';
import { tellOfRefund } from './notices';
import { oweRefund } from './refund-charges';

export function refundOrder(work: Work, grants: Grants, orderId: string, reason: string): Promise<OrderRow> {
  return inTransaction(work, async (work) => {
    const order = await lockOrder(work, orderId);
    if (!order) throw notFound('order');
    if (order.status === 'refunded') return order;
    if (!order.pspReference) throw conflict('not_paid', 'Only a paid order can be refunded.');

    const refunded = await work.db
      .updateTable('orders')
      .set({ status: 'refunded', refundedAt: work.now, refundReason: reason })
      .where('id', '=', orderId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await grants[order.grants]?.revoke(work, refunded);
    await oweRefund(work, order.pspReference, 'order_refunded');
    await tellOfRefund(work, refunded);
    await markStale(work, [order.userId], 'orders', 'spending');
    await announce(work, orderRefunded, refunded);
    return refunded;
  });
}
