import type { GrantKind } from '../catalogue/kinds';
import { GST_STATE_CODES, type IndianState } from '../india/states';
import type { FeeBreakdown, Seller } from './gst';

export const INVOICE_KINDS = ['invoice', 'credit_note'] as const;
export type InvoiceKind = (typeof INVOICE_KINDS)[number];

export const INVOICE_LABELS: Record<InvoiceKind, string> = { invoice: 'Invoice', credit_note: 'Credit note' };

/** Everything that an invoice or credit note says, as it stood on the day of issue. */
export interface Particulars {
  seller: Seller;
  buyer: { name: string; address: string | null; gstin: string | null };
  placeOfSupply: IndianState;
  packageName: string;
  /** The mark, work or invention. */
  subject: string;
  /** What the accounts staff's copy says in place of those two. */
  discreetName?: string;
  sac: string;
  fees: FeeBreakdown;
  /** Several, with commas between, where it was paid in parts. */
  pspReference: string | null;
  /** Tax deducted at source: the part of this paper's total that passes through no bank. */
  tdsInr?: number;
  /** On a credit note: the invoice that it reverses. */
  reverses?: { serial: string; issuedAt: string; reason: string | null };
}

const SERIES: Record<InvoiceKind, string> = { invoice: 'INV', credit_note: 'CRN' };
const MAX_SERIAL_LENGTH = 16;

/** Such as `INV/26-27/000001`. The law allows 16 characters, so a seventh digit takes the first slash's place. */
export function serialOf(kind: InvoiceKind, financialYear: number, number: number): string {
  const years = [financialYear, financialYear + 1].map((year) => String(year).slice(-2)).join('-');
  const serial = `${SERIES[kind]}/${years}/${String(number).padStart(6, '0')}`;
  return serial.length > MAX_SERIAL_LENGTH ? serial.replace('/', '') : serial;
}

export function invoiceFileName(serial: string): string {
  return `${serial.replaceAll('/', '-')}.pdf`;
}

const IP_DOCUMENTATION = '998213';
const ADVICE_AND_REPRESENTATION = '998212';

export const SERVICE_ACCOUNTING_CODES: Record<GrantKind, string> = {
  filing: IP_DOCUMENTATION,
  renewal: IP_DOCUMENTATION,
  maintenance: IP_DOCUMENTATION,
  watch: IP_DOCUMENTATION,
  add_on: ADVICE_AND_REPRESENTATION,
  notice: ADVICE_AND_REPRESENTATION,
  opposition: ADVICE_AND_REPRESENTATION,
  call: ADVICE_AND_REPRESENTATION,
};

export function invoiceHeading(kind: InvoiceKind, { gstin, chargesGst }: Seller): string {
  if (kind === 'credit_note' || !gstin) return INVOICE_LABELS[kind];
  return chargesGst ? 'Tax invoice' : 'Bill of supply';
}

export function stateWithCode(state: IndianState): string {
  return `${state} (${GST_STATE_CODES[state]})`;
}

export function invoiceNotes({ fees }: Particulars): string[] {
  const notes: string[] = [];
  if (fees.govFeeInr > 0)
    notes.push(
      'The government fee is paid on your authority and recovered at cost, so it is outside the taxable value (rule 33 of the CGST Rules, 2017).',
    );
  if (fees.serviceFeeInr > 0 && fees.taxes.length === 0)
    notes.push(
      'No GST has been charged. Where an advocate or a firm of advocates serves a business above the registration threshold, that business pays the tax under reverse charge.',
    );
  return notes;
}
