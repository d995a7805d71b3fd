import { readAllPages } from '../platform/paging';
import type { InvoiceRow, selectInvoices } from './find-invoices';

/** Oldest first, without holding them all in memory. */
export function readInBatches(invoices: ReturnType<typeof selectInvoices>): AsyncGenerator<InvoiceRow[]> {
  return readAllPages(invoices, { by: ['issuedAt', 'serial'], direction: 'asc' });
}
