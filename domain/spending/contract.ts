import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { SERVICE_TYPES } from '../catalogue/kinds';
import { endpoint } from '../contract/endpoint';
import { id, optional, shape, wholeNumber } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { creditNote } from '../invoices/contract';
import { feeBreakdown } from '../invoices/gst';
import { phrase } from '../wording/phrase';

const payment = shape({
  /** The order's. */
  id: reply.id,
  serviceType: reply.oneOf(SERVICE_TYPES),
  title: reply.text,
  packageName: reply.text,
  link: reply.text.nullable(),
  fees: feeBreakdown,
  /** Deducted at source from that total. */
  tdsInr: reply.paise,
  paidAt: reply.instant,
  pspReference: reply.text.nullable(),
  invoiceSerial: reply.text,
  /** A refunded order is listed in the year of each of its papers, and is not counted as spent. */
  refundedAt: reply.instant.nullable(),
  refundedInr: reply.paise,
  /** Oldest first. */
  creditNotes: reply.list(creditNote),
  /** The latest one's. */
  creditNoteSerial: reply.text.nullable(),
});
export type Payment = InferType<typeof payment>;

const summary = shape({
  /** The calendar year in which this April-to-March year starts. */
  year: reply.number,
  /** The current year and every year with an invoice or credit note, newest first. */
  years: reply.list(reply.number),
  /** This year's orders that are still paid. */
  totalInr: reply.paise,
  /** Invoiced in this year, with the credit note in a later one. */
  refundedLaterInr: reply.paise,
  /** This year's credit notes against earlier years' invoices. */
  refundsOfEarlierInr: reply.paise,
  /** This year's invoices less its credit notes, which is what its ZIP adds up to. */
  papersTotalInr: reply.paise,
  govFeesInr: reply.paise,
  /** With their GST. */
  serviceFeesInr: reply.paise,
  orderCount: reply.number,
  /** All twelve, each named by its first day. */
  months: reply.list(shape({ month: reply.day, totalInr: reply.paise })),
});
export type SpendingSummary = InferType<typeof summary>;

const year = wholeNumber(phrase('spending.year.invalid'), 2000, 2199);

export const spendingApi = {
  list: endpoint({
    method: 'GET',
    path: '/spending',
    summary: "A financial year's payments and totals. By default, the latest year with a payment",
    roles: WHO_MAY.seeSpending,
    query: shape({
      year: optional(year),
      ...pageQuery,
    }),
    response: reply.page(payment, { summary }),
  }),
  packLink: endpoint({
    method: 'POST',
    path: '/spending/exports',
    summary: "A link to all of a financial year's invoices",
    roles: WHO_MAY.seeSpending,
    body: shape({ year }),
    response: reply.signedLink,
  }),
  pack: endpoint({
    method: 'GET',
    path: '/spending/exports/:userId/:year',
    summary: "A financial year's invoices and credit notes as PDFs, with a CSV of their amounts and taxes",
    roles: 'signed_link',
    params: shape({ userId: id(), year }),
    response: 'application/zip',
  }),
};
