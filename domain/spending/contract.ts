import type { InferType } from 'yup';
import { SERVICE_TYPES } from '../catalogue/kinds';
import { endpoint } from '../contract/endpoint';
import { id, optional, shape, wholeNumber } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { feeBreakdown } from '../invoices/gst';

const payment = shape({
  /** The order's. */
  id: reply.id,
  serviceType: reply.oneOf(SERVICE_TYPES),
  title: reply.text,
  packageName: reply.text,
  link: reply.text.nullable(),
  fees: feeBreakdown,
  paidAt: reply.instant,
  pspReference: reply.text.nullable(),
  invoiceSerial: reply.text,
  /** A refunded order stays in the list for its papers, and counts in no total. */
  refundedAt: reply.instant.nullable(),
  creditNoteSerial: reply.text.nullable(),
});
export type Payment = InferType<typeof payment>;

const summary = shape({
  /** The calendar year in which this April-to-March year starts. */
  year: reply.number,
  /** The current year and every year with a payment, newest first. */
  years: reply.list(reply.number),
  totalInr: reply.paise,
  govFeesInr: reply.paise,
  /** With their GST. */
  serviceFeesInr: reply.paise,
  orderCount: reply.number,
  /** All twelve, each named by its first day. */
  months: reply.list(shape({ month: reply.day, totalInr: reply.paise })),
});
export type SpendingSummary = InferType<typeof summary>;

const year = wholeNumber('Give the year in which the financial year starts', 2000, 2199);

export const spendingApi = {
  list: endpoint({
    method: 'GET',
    path: '/spending',
    summary: "A financial year's payments and totals. By default, the latest year with a payment",
    roles: ['applicant'],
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
    roles: ['applicant'],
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
