import { invalidFields } from '@mohar/domain/contract/refusal';
import { addDays, addYears, type Day, dayInIndia, startOfDayInIndia } from '@mohar/domain/india/dates';
import { TAX_HEADS } from '@mohar/domain/invoices/gst';
import { INVOICE_LABELS, stateWithCode } from '@mohar/domain/invoices/invoice';
import { sql } from 'kysely';
import { referencesOfOrder } from '../orders/order-views';
import type { Work } from '../platform/work';
import { type CsvCell, tabulate } from '../tables/write-csv';
import { type InvoiceRow, selectInvoices } from './find-invoices';
import { readInBatches } from './read-in-batches';

/** `paidBy` follows a corrected UTR, for as long as the order is kept. */
type Facts = InvoiceRow & InvoiceRow['particulars'] & { paidBy?: string | null };
export type Column = (invoice: Facts) => CsvCell;

/** Rupees, negative on a credit note, so that a column's sum is the period's net figure. */
export function amount(paiseOf: (fees: InvoiceRow['particulars']['fees']) => number | undefined): Column {
  return ({ kind, fees }) => (paiseOf(fees) ?? 0) / (kind === 'credit_note' ? -100 : 100);
}

const COLUMNS: Record<string, Column> = {
  Type: ({ kind }) => INVOICE_LABELS[kind],
  Number: ({ serial }) => serial,
  Date: ({ issuedAt }) => dayInIndia(issuedAt),
  Seller: ({ seller }) => seller.name,
  'Seller GSTIN': ({ seller }) => seller.gstin,
  Buyer: ({ buyer }) => buyer.name,
  'Buyer GSTIN': ({ buyer }) => buyer.gstin,
  'Place of supply': ({ placeOfSupply }) => stateWithCode(placeOfSupply),
  Description: ({ packageName }) => packageName,
  SAC: ({ sac }) => sac,
  'GST rate': ({ fees }) => fees.taxes.reduce((rate, { percent }) => rate + percent, 0),
  'Taxable value': amount((fees) => fees.serviceFeeInr),
  ...Object.fromEntries(
    TAX_HEADS.map((head) => [head, amount(({ taxes }) => taxes.find((tax) => tax.head === head)?.amountInr)]),
  ),
  'Government fee': amount((fees) => fees.govFeeInr),
  Total: amount((fees) => fees.amountInr),
  'Against invoice': ({ reverses }) => reverses?.serial,
  'Payment reference': ({ paidBy, pspReference }) => paidBy ?? pspReference,
  Order: ({ orderId }) => orderId,
};

const tds: Column = (invoice) => amount(() => invoice.tdsInr)(invoice);

interface Period {
  from: Day;
  to: Day;
}

type InvoiceQuery = ReturnType<typeof selectInvoices>;

export function selectIssuedIn(work: Work, { from, to }: Period): InvoiceQuery {
  return selectInvoices(work)
    .select(sql`(select ${referencesOfOrder} from orders where orders.id = invoices.order_id)`.as('paidBy'))
    .where('issuedAt', '>=', startOfDayInIndia(from))
    .where('issuedAt', '<', startOfDayInIndia(addDays(to, 1)));
}

export async function exportInvoices(work: Work, { from, to }: Period): Promise<Buffer> {
  if (to < from) throw invalidFields({ to: 'The last day cannot come before the first' });
  if (to >= addYears(from, 1)) throw invalidFields({ to: 'Export at most one year at a time' });
  return tabulateInvoices(selectIssuedIn(work, { from, to }), {
    Description: ({ discreetName, packageName }) => discreetName ?? packageName,
  });
}

async function* factsOf(chosen: InvoiceQuery): AsyncGenerator<Facts[]> {
  for await (const invoices of readInBatches(chosen))
    yield invoices.map((invoice) => ({ ...invoice, ...invoice.particulars }));
}

export function tabulateInvoices(chosen: InvoiceQuery, more?: Record<string, Column>): Promise<Buffer> {
  return tabulate({ ...COLUMNS, ...more, TDS: tds }, factsOf(chosen));
}
