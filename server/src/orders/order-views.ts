import { invoicesApi } from '@mohar/domain/invoices/contract';
import type { Order, OrderForAdmin } from '@mohar/domain/orders/contract';
import type { Sendable } from '../platform/sendable';
import type { SignedLinks } from '../platform/signed-links';
import type { OrderRow } from './grant';

function sharedFields(order: OrderRow): Sendable<Omit<Order, 'invoiceUrl'>> {
  return {
    id: order.id,
    packageId: order.packageId,
    packageName: order.packageName,
    title: order.title,
    amountInr: order.amountInr,
    govFeeInr: order.govFeeInr,
    status: order.status,
    setback: order.setback,
    supersededBy: order.supersededBy,
    matterId: order.matterId,
    link: order.link,
    pspReference: order.pspReference,
    createdAt: order.createdAt,
    paidAt: order.paidAt,
    refundedAt: order.refundedAt,
  };
}

export function orderForBuyer(order: OrderRow, links: SignedLinks, now: Date): Sendable<Order> {
  const params = { orderId: order.id, kind: 'invoice' } as const;
  return {
    ...sharedFields(order),
    invoiceUrl: order.paidAt && links.make(invoicesApi.file, { params }, now).url,
  };
}

export function orderForAdmin(order: OrderRow): Sendable<OrderForAdmin> {
  return { ...sharedFields(order), userId: order.userId, refundReason: order.refundReason };
}
