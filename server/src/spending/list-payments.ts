import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { startOfDayInIndia } from '@mohar/domain/india/dates';
import type { FeeBreakdown } from '@mohar/domain/invoices/gst';
import type { Payment } from '@mohar/domain/spending/contract';
import { firstDayOf } from '@mohar/domain/spending/financial-year';
import { type NotNull, sql } from 'kysely';
import { creditNotesOfOrder } from '../invoices/find-invoices';
import { packageOfOrder, referencesOfOrder, subjectOf } from '../orders/order-views';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

/** Each order with a paper in this year, once, placed by the first such paper. */
export async function listPayments(
  { db }: Work,
  userId: string,
  year: number,
  page: PageQuery,
): Promise<Page<Sendable<Payment>>> {
  const start = startOfDayInIndia(firstDayOf(year));
  const payments = db
    .selectFrom('invoices as paper')
    .innerJoin('orders', 'orders.id', 'paper.orderId')
    .innerJoin('invoices as invoice', (join) =>
      join.onRef('invoice.orderId', '=', 'orders.id').on('invoice.kind', '=', 'invoice'),
    )
    .select(['id', 'serviceType', 'title', packageOfOrder, 'link', 'paidAt', 'refundedAt'])
    .select(['subject', 'invoice.serial as invoiceSerial', 'refundedInr'])
    .select([creditNotesOfOrder.as('creditNotes'), referencesOfOrder.as('pspReference')])
    .select(sql<number>`coalesce((invoice.particulars -> 'tdsInr')::int, 0)`.as('tdsInr'))
    .select(sql<FeeBreakdown>`invoice.particulars -> 'fees'`.as('fees'))
    .where('paper.userId', '=', userId)
    .where('paper.issuedAt', '>=', start)
    .where('paper.issuedAt', '<', startOfDayInIndia(firstDayOf(year + 1)))
    .where((where) => where('paper.kind', '=', 'invoice').or('invoice.issuedAt', '<', start))
    .$narrowType<{ paidAt: NotNull }>();
  const { items, next } = await readPage(payments, page, {
    by: ['paper.issuedAt', 'paper.serial'],
    direction: 'desc',
  });
  return {
    items: items.map(({ subject, title, ...payment }) => ({
      ...payment,
      creditNoteSerial: payment.creditNotes.at(-1)?.serial ?? null,
      title: subjectOf({ subject, title }),
    })),
    next,
  };
}
