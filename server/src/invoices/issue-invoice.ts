import { dayInIndia, financialYearOf } from '@mohar/domain/india/dates';
import { type Seller, splitPrice } from '@mohar/domain/invoices/gst';
import {
  type InvoiceKind,
  type Particulars,
  serialOf,
  SERVICE_ACCOUNTING_CODES,
} from '@mohar/domain/invoices/invoice';
import type { Billing } from '@mohar/domain/orders/contract';
import { readBuyer } from '../orders/buyer';
import type { OrderRow } from '../orders/grant';
import { toJson } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { takeLock, type Work } from '../platform/work';
import { readInvoice } from './find-invoices';
import { mailInvoiceJob } from './mail-invoice';

export async function issueInvoice(work: Work, seller: Seller, order: OrderRow): Promise<void> {
  const { buyer, placeOfSupply } = await readBuyer(work, order.userId, order.billing as Billing | null);
  await issue(work, 'invoice', order, {
    seller,
    buyer,
    placeOfSupply,
    packageName: order.packageName,
    subject: order.title,
    sac: SERVICE_ACCOUNTING_CODES[order.grants],
    fees: splitPrice(order, seller, placeOfSupply),
    pspReference: order.pspReference,
  });
}

/** Reverses the invoice exactly as it was issued, whatever the settings say now. */
export async function issueCreditNote(work: Work, order: OrderRow): Promise<void> {
  const { particulars, serial, issuedAt } = await readInvoice(work, { orderId: order.id, kind: 'invoice' });
  const reverses = { serial, issuedAt: issuedAt.toISOString(), reason: order.refundReason };
  await issue(work, 'credit_note', order, { ...particulars, reverses });
}

async function issue(
  work: Work,
  kind: InvoiceKind,
  { id: orderId, userId }: OrderRow,
  particulars: Particulars,
): Promise<void> {
  const { db, now } = work;
  const series = { kind, financialYear: financialYearOf(dayInIndia(now)) };
  await enqueue(work, mailInvoiceJob, { orderId, kind });
  // A sequence would leave a gap whenever a transaction rolled back.
  await takeLock(work, `serial:${kind}`);
  const last = await db
    .selectFrom('invoices')
    .select('number')
    .where((where) => where.and(series))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const number = (last?.number ?? 0) + 1;
  await db
    .insertInto('invoices')
    .values({
      ...series,
      orderId,
      userId,
      number,
      serial: serialOf(kind, series.financialYear, number),
      issuedAt: now,
      particulars: toJson(particulars),
    })
    .execute();
}
