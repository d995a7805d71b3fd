import { notFound } from '@mohar/domain/contract/refusal';
import type { CreditNote } from '@mohar/domain/invoices/contract';
import { INVOICE_LABELS, type InvoiceKind, type Particulars } from '@mohar/domain/invoices/invoice';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { DB, Invoices } from '../platform/tables';
import type { Work } from '../platform/work';

export type InvoiceRow = Omit<Selectable<Invoices>, 'particulars'> & { particulars: Particulars };

export interface InvoiceKey {
  orderId: string;
  kind: InvoiceKind;
  /** Which of an order's credit notes. By default, the first. */
  part?: number;
}

export function selectInvoices({ db }: Work): SelectQueryBuilder<DB, 'invoices', InvoiceRow> {
  return db.selectFrom('invoices').selectAll().$castTo<InvoiceRow>();
}

/** With `userId`, someone else's is not found. */
export function readInvoice(work: Work, key: InvoiceKey & { userId?: string }): Promise<InvoiceRow> {
  return selectInvoices(work)
    .where((where) => where.and({ ...key, part: key.part ?? 1 }))
    .executeTakeFirstOrThrow(() => notFound(INVOICE_LABELS[key.kind].toLowerCase()));
}

/** For a query on `orders`. Oldest first. */
export const creditNotesOfOrder: RawBuilder<CreditNote[]> = sql`(
  select coalesce(json_agg(json_build_object('part', note.part, 'serial', note.serial, 'issuedAt', note.issued_at,
    'amountInr', note.particulars #> '{fees,amountInr}') order by note.part), '[]')
  from invoices as note where note.order_id = orders.id and note.kind = 'credit_note')`;
