import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { startOfDayInIndia } from '@mohar/domain/india/dates';
import type { FeeBreakdown } from '@mohar/domain/invoices/gst';
import type { Payment } from '@mohar/domain/spending/contract';
import { firstDayOf } from '@mohar/domain/spending/financial-year';
import { type NotNull, sql } from 'kysely';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

export function listPayments(
  { db }: Work,
  userId: string,
  year: number,
  page: PageQuery,
): Promise<Page<Sendable<Payment>>> {
  const payments = db
    .selectFrom('orders')
    .innerJoin('invoices as invoice', (join) =>
      join.onRef('invoice.orderId', '=', 'orders.id').on('invoice.kind', '=', 'invoice'),
    )
    .leftJoin('invoices as note', (join) =>
      join.onRef('note.orderId', '=', 'orders.id').on('note.kind', '=', 'credit_note'),
    )
    .select(['id', 'serviceType', 'title', 'packageName', 'link', 'paidAt', 'pspReference', 'refundedAt'])
    .select(['invoice.serial as invoiceSerial', 'note.serial as creditNoteSerial'])
    .select(sql<FeeBreakdown>`invoice.particulars -> 'fees'`.as('fees'))
    .where('orders.userId', '=', userId)
    .where('paidAt', '>=', startOfDayInIndia(firstDayOf(year)))
    .where('paidAt', '<', startOfDayInIndia(firstDayOf(year + 1)))
    .$narrowType<{ paidAt: NotNull }>();
  return readPage(payments, page, { by: ['paidAt', 'id'], direction: 'desc' });
}
