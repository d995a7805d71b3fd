import { notFound } from '@mohar/domain/contract/refusal';
import { INVOICE_LABELS, type InvoiceKind, type Particulars } from '@mohar/domain/invoices/invoice';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { DB, Invoices } from '../platform/tables';
import type { Work } from '../platform/work';

export type InvoiceRow = Omit<Selectable<Invoices>, 'particulars'> & { particulars: Particulars };

export interface InvoiceKey {
  orderId: string;
  kind: InvoiceKind;
}

export function selectInvoices({ db }: Work): SelectQueryBuilder<DB, 'invoices', InvoiceRow> {
  return db.selectFrom('invoices').selectAll().$castTo<InvoiceRow>();
}

/** With `userId`, someone else's is not found. */
export function readInvoice(work: Work, key: InvoiceKey & { userId?: string }): Promise<InvoiceRow> {
  return selectInvoices(work)
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow(() => notFound(INVOICE_LABELS[key.kind].toLowerCase()));
}
