import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, line, optional, shape, wholeNumber } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { phrase } from '../wording/phrase';
import { INVOICE_KINDS } from './invoice';

export const creditNote = shape({
  part: reply.number,
  serial: reply.text,
  issuedAt: reply.instant,
  amountInr: reply.paise,
});
export type CreditNote = InferType<typeof creditNote>;

const paper = { orderId: id(), kind: choice(INVOICE_KINDS) };
const part = wholeNumber(phrase('spending.part.invalid'), 1, 1_000_000);

export const invoicesApi = {
  link: endpoint({
    method: 'GET',
    path: '/invoices/:orderId/:kind',
    summary: "A 15-minute link to an order's invoice or credit note",
    roles: WHO_MAY.readInvoices,
    params: shape(paper),
    query: shape({ part: optional(part) }),
    response: reply.signedLink,
  }),
  file: endpoint({
    method: 'GET',
    path: '/invoices/:orderId/:kind/:part/pdf',
    summary: 'An invoice or credit note',
    roles: 'signed_link',
    params: shape({ ...paper, part }),
    response: 'application/pdf',
  }),
  list: endpoint({
    method: 'GET',
    path: '/admin/invoices',
    summary: 'Invoices and credit notes, newest first. `search` takes a serial or a client’s name',
    roles: WHO_MAY.keepBooks,
    query: shape({
      orderId: optional(id()),
      search: optional(line(phrase('orders.desk.search'))),
      ...pageQuery,
    }),
    response: reply.page(
      shape({
        serial: reply.text,
        kind: reply.oneOf(INVOICE_KINDS),
        part: reply.number,
        orderId: reply.id,
        issuedAt: reply.instant,
        buyer: reply.text,
        subject: reply.text,
        amountInr: reply.paise,
        tdsInr: reply.paise,
      }),
    ),
  }),
  accountsCopy: endpoint({
    method: 'GET',
    path: '/invoices/:orderId/:kind/:part/accounts-copy',
    summary: "The accounts staff's copy of an invoice or credit note, which names no mark, work or invention",
    roles: 'signed_link',
    params: shape({ ...paper, part }),
    response: 'application/pdf',
  }),
  export: endpoint({
    method: 'GET',
    path: '/admin/invoices.csv',
    summary: 'Invoices and credit notes issued in a period of up to a year, both days included',
    roles: WHO_MAY.keepBooks,
    query: shape({ from: day(phrase('orders.desk.from')), to: day(phrase('orders.desk.to')) }),
    response: 'text/csv',
  }),
};
