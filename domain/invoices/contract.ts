import { endpoint } from '../contract/endpoint';
import { choice, day, id, shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { INVOICE_KINDS } from './invoice';

const params = shape({ orderId: id(), kind: choice(INVOICE_KINDS) });

export const invoicesApi = {
  link: endpoint({
    method: 'GET',
    path: '/invoices/:orderId/:kind',
    summary: "A 15-minute link to an order's invoice or credit note",
    roles: ['applicant', 'admin'],
    params,
    response: reply.signedLink,
  }),
  file: endpoint({
    method: 'GET',
    path: '/invoices/:orderId/:kind/pdf',
    summary: 'An invoice or credit note',
    roles: 'signed_link',
    params,
    response: 'application/pdf',
  }),
  export: endpoint({
    method: 'GET',
    path: '/admin/invoices.csv',
    summary: 'Invoices and credit notes issued in a period of up to a year, both days included',
    roles: ['admin'],
    query: shape({ from: day('Give the first day'), to: day('Give the last day') }),
    response: 'text/csv',
  }),
};
