import { type Price, type Seller, splitPrice, splitRefund } from '@mohar/domain/invoices/gst';
import {
  type InvoiceKind,
  type Particulars,
  serialOf,
  SERVICE_ACCOUNTING_CODES,
} from '@mohar/domain/invoices/invoice';
import type { Billing } from '@mohar/domain/orders/contract';
import { financialYearAt } from '@mohar/domain/spending/financial-year';
import { word } from '@mohar/domain/wording/phrase';
import { readBuyer } from '../orders/buyer';
import type { OrderRow } from '../orders/grant';
import { discreetName, referencesOfOrder, subjectOf } from '../orders/order-views';
import { tdsInRefund, tdsOn } from '../orders/tds';
import { toJson } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { takeLock, type Work } from '../platform/work';
import { readInvoice, selectInvoices } from './find-invoices';
import { mailInvoiceJob } from './mail-invoice';

function readPayment({ db }: Work, { id }: OrderRow): Promise<Pick<Particulars, 'pspReference'>> {
  return db
    .selectFrom('orders')
    .select(referencesOfOrder.as('pspReference'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function issueInvoice(work: Work, seller: Seller, order: OrderRow): Promise<void> {
  const { buyer, placeOfSupply } = await readBuyer(work, order.userId, order.billing as Billing | null);
  await issue(work, 'invoice', order, {
    seller,
    buyer,
    placeOfSupply,
    packageName: order.packageName,
    subject: word(subjectOf(order)),
    discreetName: discreetName(order),
    sac: SERVICE_ACCOUNTING_CODES[order.grants],
    fees: splitPrice(order, seller, placeOfSupply),
    ...(await readPayment(work, order)),
    tdsInr: await tdsOn(work, order),
  });
}

/** Reverses the invoice exactly as it was issued, whatever the settings say now. */
export async function issueCreditNote(work: Work, order: OrderRow, share: Price): Promise<void> {
  const { particulars, serial, issuedAt } = await readInvoice(work, { orderId: order.id, kind: 'invoice' });
  const reverses = { serial, issuedAt: issuedAt.toISOString(), reason: order.refundReason };
  const earlier = await selectInvoices(work)
    .where((where) => where.and({ orderId: order.id, kind: 'credit_note' }))
    .execute();
  const credited = earlier.map((note) => note.particulars.fees);
  const fees = splitRefund(share, particulars.fees, credited);
  const tdsInr = await tdsInRefund(work, order, share.amountInr);
  // Its UTR may have been corrected since.
  const payment = await readPayment(work, order);
  await issue(
    work,
    'credit_note',
    order,
    { ...particulars, ...payment, fees, tdsInr, reverses },
    earlier.length + 1,
  );
}

async function issue(
  work: Work,
  kind: InvoiceKind,
  { id: orderId, userId, basketPosition }: OrderRow,
  particulars: Particulars,
  part: number = 1,
): Promise<void> {
  const { db, now } = work;
  const series = { kind, financialYear: financialYearAt(now) };
  // The first invoice's mail carries the whole basket's.
  if (kind === 'credit_note' || basketPosition === 0)
    await enqueue(work, mailInvoiceJob, { orderId, kind, part });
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
      part,
      number,
      serial: serialOf(kind, series.financialYear, number),
      issuedAt: now,
      particulars: toJson(particulars),
    })
    .execute();
}
