import { may } from '@mohar/domain/access/permissions';
import { QUOTED } from '@mohar/domain/docket/quotes';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import type { OrderForAdmin } from '@mohar/domain/orders/books-contract';
import type { Order } from '@mohar/domain/orders/contract';
import { typed } from '@mohar/domain/wording/compose';
import { type Phrase, say, type Words } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { Sendable } from '../platform/sendable';
import type { SignedLinks } from '../platform/signed-links';
import type { Actor, Work } from '../platform/work';
import type { OrderRow } from './grant';

export function subjectOf({ subject, title }: Pick<OrderRow, 'subject' | 'title'>): Phrase {
  return subject ?? typed(title);
}

export function packageOf({
  packageLabel,
  packageName,
}: Pick<OrderRow, 'packageLabel' | 'packageName'>): Phrase {
  return packageLabel ?? typed(packageName);
}

/** The same, for a query that joins `orders`. */
export const packageOfOrder = sql<Words>`coalesce(package_label, to_jsonb(package_name))`.as('packageName');

/** For a query on `orders`: the references of all that paid for it, oldest first. */
export const referencesOfOrder = sql<string | null>`coalesce((
  select string_agg(part.reference || ', ', '' order by part.received_at, part.reference) from payment_results as part
  where part.order_id = basket_id and part.hold = 'applied' and part.reference <> psp_reference), '') || psp_reference`;

function sharedFields(order: OrderRow): Sendable<Omit<Order, 'invoiceUrl'>> {
  return {
    id: order.id,
    basketId: order.basketId,
    packageId: order.packageId,
    packageName: packageOf(order),
    title: subjectOf(order),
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
    refundedInr: order.refundedInr,
  };
}

export function orderForBuyer(order: OrderRow, links: SignedLinks, work: Work): Sendable<Order> {
  const params = { orderId: order.id, kind: 'invoice', part: 1 } as const;
  return {
    ...sharedFields(order),
    invoiceUrl: order.paidAt && links.make(invoicesApi.file, { params }, work).url,
  };
}

export function orderForAdmin(order: OrderRow): Sendable<OrderForAdmin> {
  return { ...sharedFields(order), userId: order.userId, refundReason: order.refundReason };
}

/** Accounts staff see money, and no matter's contents. */
export function orderForStaff(order: OrderRow, staff: Actor): Sendable<OrderForAdmin> {
  if (may(staff, 'operate')) return orderForAdmin(order);
  return { ...orderForAdmin(order), title: discreetName(order), packageName: discreetName(order) };
}

/** Not the order's title, nor a quote's name: an unfiled mark or invention is the client's secret. */
export function discreetName({ variant, packageName }: Pick<OrderRow, 'variant' | 'packageName'>): string {
  return variant === QUOTED ? say('quotes.description') : packageName;
}
