import type { Work } from '../platform/work';
import { selectInvoices } from './find-invoices';
import { readInBatches } from './read-in-batches';
import { type InvoiceFile, renderInvoice } from './render-invoice';

/** Each of a user's invoices and credit notes as a PDF, rendered only when it is asked for. */
export async function* invoiceFilesOf(work: Work, userId: string): AsyncGenerator<InvoiceFile> {
  for await (const invoices of readInBatches(selectInvoices(work).where('userId', '=', userId)))
    for (const invoice of invoices) yield await renderInvoice(invoice);
}
