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
import type { Block } from '../pdf/blocks';
import { renderPdf } from '../pdf/render-pdf';
import type { InvoiceRow } from './find-invoices';

export interface InvoiceFile {
  name: string;
  content: Buffer;
}

function parties({ seller, buyer, placeOfSupply }: Particulars): Block {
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

function charges({ fees, packageName, subject, sac, reverses }: Particulars): Block {
  const { serviceFeeInr, govFeeInr, taxes, amountInr } = fees;
  const service = [
    `${packageName}: ${subject}\nService fee${taxes.length > 0 ? ' (taxable value)' : ''}`,
    sac,
    formatRupees(serviceFeeInr),
  ];
  const government = ['Government fee, paid as your pure agent (not taxed)', '', formatRupees(govFeeInr)];
  return {
    kind: 'table',
    columns: [
      { title: 'Description', share: 5 },
      { title: 'SAC' },
      { title: 'Amount', share: 1.6, align: 'right' },
    ],
    rows: [
      service,
      ...taxes.map((tax) => [taxLabel(tax), '', formatRupees(tax.amountInr)]),
      ...(govFeeInr > 0 ? [government] : []),
    ],
    total: [reverses ? 'Total refunded' : 'Total paid', '', formatRupees(amountInr)],
  };
}

export async function renderInvoice({
  kind,
  serial,
  issuedAt,
  particulars,
}: InvoiceRow): Promise<InvoiceFile> {
  const { seller, placeOfSupply, pspReference, reverses, fees } = particulars;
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
  ];
  const content = await renderPdf({
    title: invoiceHeading(kind, seller),
    subtitle: 'Original for recipient',
    footer: `${serial} · ${seller.name}`,
    createdAt: issuedAt,
    blocks: [
      parties(particulars),
      { kind: 'facts', facts },
      charges(particulars),
      ...invoiceNotes(particulars).map((text): Block => ({ kind: 'paragraph', style: 'note', text })),
      { kind: 'signatures', panels: [{ title: 'Authorised signatory', lines: [`For ${seller.name}`] }] },
    ],
  });
  return { name: invoiceFileName(serial), content };
}
