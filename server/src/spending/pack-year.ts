import { Readable } from 'node:stream';
import { addDays } from '@mohar/domain/india/dates';
import { financialYearAt, firstDayOf } from '@mohar/domain/spending/financial-year';
import { say } from '@mohar/domain/wording/phrase';
import type { ZipEntry } from '../files/stream-zip';
import { amount, type Column, selectIssuedIn, tabulateInvoices } from '../invoices/export-invoices';
import { type InvoiceRow, selectInvoices } from '../invoices/find-invoices';
import { readInBatches } from '../invoices/read-in-batches';
import { renderInvoice } from '../invoices/render-invoice';
import { totalOf } from '../orders/basket';
import type { Work } from '../platform/work';

/** Shares each paper's total among the lines that Spending shows, so that table and screen agree. */
async function reconcilingColumns(work: Work, userId: string, year: number): Promise<Record<string, Column>> {
  const notes = selectInvoices(work)
    .where((where) => where.and({ userId, kind: 'credit_note' }))
    .orderBy('part');
  const notesOn = new Map<string, InvoiceRow[]>();
  for (const note of await notes.execute())
    notesOn.set(note.orderId, [...(notesOn.get(note.orderId) ?? []), note]);

  type Paper = Parameters<Column>[0];
  const against = ({ orderId, reverses }: Paper): InvoiceRow[] =>
    reverses ? [] : (notesOn.get(orderId) ?? []);
  const refundedLater = (paper: Paper): number =>
    totalOf(
      against(paper)
        .filter((note) => note.financialYear > year)
        .map((note) => note.particulars.fees),
    );
  const ofEarlier = ({ reverses, fees }: Paper): number =>
    reverses && financialYearAt(reverses.issuedAt) < year ? fees.amountInr : 0;
  const spent = (paper: Paper): number => paper.fees.amountInr - refundedLater(paper) - ofEarlier(paper);
  const column =
    (paiseOf: (paper: Paper) => number): Column =>
    (paper) =>
      amount(() => paiseOf(paper))(paper) || 0;

  return {
    [say('spending.refundedBy')]: (paper) =>
      against(paper)
        .map(({ serial }) => serial)
        .join(' '),
    [say('spending.spent')]: column(spent),
    [say('spending.refundedLater')]: column(refundedLater),
    [say('spending.refundsOfEarlier')]: column(ofEarlier),
  };
}

/** What an accountant needs for one financial year: a table of its invoices and credit notes, and each as a PDF. */
export async function* packYear(work: Work, userId: string, year: number): AsyncGenerator<ZipEntry> {
  const period = { from: firstDayOf(year), to: addDays(firstDayOf(year + 1), -1) };
  const issued = selectIssuedIn(work, period).where('userId', '=', userId);
  yield {
    path: 'Summary.csv',
    content: Readable.from(await tabulateInvoices(issued, await reconcilingColumns(work, userId, year))),
    compress: true,
  };
  for await (const invoices of readInBatches(issued)) {
    for (const invoice of invoices) {
      const { name, content } = await renderInvoice(invoice);
      yield { path: name, content: Readable.from(content), compress: false };
    }
  }
}
