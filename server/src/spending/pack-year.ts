import { Readable } from 'node:stream';
import { addDays } from '@mohar/domain/india/dates';
import { firstDayOf } from '@mohar/domain/spending/financial-year';
import type { ZipEntry } from '../files/stream-zip';
import { selectIssuedIn, tabulateInvoices } from '../invoices/export-invoices';
import { readInBatches } from '../invoices/read-in-batches';
import { renderInvoice } from '../invoices/render-invoice';
import type { Work } from '../platform/work';

/** What an accountant needs for one financial year: a table of its invoices and credit notes, and each as a PDF. */
export async function* packYear(work: Work, userId: string, year: number): AsyncGenerator<ZipEntry> {
  const period = { from: firstDayOf(year), to: addDays(firstDayOf(year + 1), -1) };
  const issued = selectIssuedIn(work, period).where('userId', '=', userId);
  yield {
    path: 'Summary.csv',
    content: Readable.from(Buffer.from(await tabulateInvoices(issued))),
    compress: true,
  };
  for await (const invoices of readInBatches(issued)) {
    for (const invoice of invoices) {
      const { name, content } = await renderInvoice(invoice);
      yield { path: name, content: Readable.from(content), compress: false };
    }
  }
}
