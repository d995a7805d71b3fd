import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import { taxLabel } from '@mohar/domain/invoices/gst';
import {
  INVOICE_LABELS,
  invoiceFileName,
  invoiceHeading,
  invoiceNotes,
  type Particulars,
  stateWithCode,
} from '@mohar/domain/invoices/invoice';
import { tdsFacts } from '@mohar/domain/transfers/wording';
import { say } from '@mohar/domain/wording/phrase';
import { totalOf } from '../orders/basket';
import type { Block } from '../pdf/blocks';
import { renderPdf } from '../pdf/render-pdf';
import type { InvoiceRow } from './find-invoices';

export interface InvoiceFile {
  name: string;
  content: Buffer;
}

export function parties({
  seller,
  buyer,
  placeOfSupply,
}: Pick<Particulars, 'seller' | 'buyer' | 'placeOfSupply'>): Block {
  return {
    kind: 'panels',
    panels: [
      { title: 'Supplier', ...seller },
      { title: 'Billed to', ...buyer, state: placeOfSupply },
    ].map(({ title, name, address, state, gstin }) => ({
      title,
      lines: [name, address, stateWithCode(state), gstin && `GSTIN ${gstin}`],
    })),
  };
}

type Item = Pick<Particulars, 'fees' | 'packageName' | 'subject' | 'sac'>;

function rowsOf({ fees, packageName, subject, sac }: Item): string[][] {
  const { serviceFeeInr, govFeeInr, taxes } = fees;
  const service = [
    `${subject ? `${packageName}: ${subject}` : packageName}\nService fee${taxes.length > 0 ? ' (taxable value)' : ''}`,
    sac,
    formatRupees(serviceFeeInr),
  ];
  const government = ['Government fee, paid as your pure agent (not taxed)', '', formatRupees(govFeeInr)];
  return [
    service,
    ...taxes.map((tax) => [taxLabel(tax), '', formatRupees(tax.amountInr)]),
    ...(govFeeInr > 0 ? [government] : []),
  ];
}

export function charges(items: Item[], totalLabel: string): Block {
  return {
    kind: 'table',
    columns: [
      { title: 'Description', share: 5 },
      { title: 'SAC' },
      { title: 'Amount', share: 1.6, align: 'right' },
    ],
    rows: items.flatMap(rowsOf),
    total: [totalLabel, '', formatRupees(totalOf(items.map(({ fees }) => fees)))],
  };
}

/** For accounts staff, who may not know the mark, work or invention. */
export function renderAccountsCopy({ particulars, ...invoice }: InvoiceRow): Promise<InvoiceFile> {
  const packageName = particulars.discreetName ?? particulars.packageName;
  return renderInvoice(
    { ...invoice, particulars: { ...particulars, packageName, subject: '' } },
    say('refunds.staff.accountsCopy'),
  );
}

export async function renderInvoice(
  { kind, serial, issuedAt, particulars }: InvoiceRow,
  subtitle: string = 'Original for recipient',
): Promise<InvoiceFile> {
  const { seller, placeOfSupply, pspReference, reverses, fees, tdsInr } = particulars;
  const facts = [
    { label: `${INVOICE_LABELS[kind]} number`, value: serial },
    { label: 'Date of issue', value: formatDay(dayInIndia(issuedAt)) },
    {
      label: 'Against invoice',
      value: reverses && `${reverses.serial} of ${formatDay(dayInIndia(reverses.issuedAt))}`,
    },
    { label: 'Reason', value: reverses?.reason },
    { label: 'Place of supply', value: stateWithCode(placeOfSupply) },
    {
      label: 'Reverse charge',
      value: fees.taxes.length > 0 || fees.serviceFeeInr === 0 ? 'No' : 'See the note below',
    },
    { label: 'Payment reference', value: pspReference },
    ...tdsFacts(kind, fees.amountInr, tdsInr),
  ];
  const content = await renderPdf({
    title: invoiceHeading(kind, seller),
    subtitle,
    footer: `${serial} · ${seller.name}`,
    createdAt: issuedAt,
    blocks: [
      parties(particulars),
      { kind: 'facts', facts },
      charges([particulars], reverses ? 'Total refunded' : 'Total paid'),
      ...invoiceNotes(particulars).map((text): Block => ({ kind: 'paragraph', style: 'note', text })),
      { kind: 'signatures', panels: [{ title: 'Authorised signatory', lines: [`For ${seller.name}`] }] },
    ],
  });
  return { name: invoiceFileName(serial), content };
}
