import { may } from '@mohar/domain/access/permissions';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { invoicesApi } from '@mohar/domain/invoices/contract';
import { sql } from 'kysely';
import { clientIsNamed } from '../accounts/users';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Actor, Work } from '../platform/work';

export async function listInvoices(
  { db }: Work,
  staff: Actor,
  { orderId, search, ...page }: InputOf<typeof invoicesApi.list>['query'],
): Promise<Sendable<ReplyOf<typeof invoicesApi.list>>> {
  const subject = may(staff, 'operate')
    ? sql<string>`particulars ->> 'subject'`
    : sql<string>`coalesce(particulars ->> 'discreetName', particulars ->> 'packageName')`;
  let invoices = db
    .selectFrom('invoices')
    .select(['serial', 'kind', 'part', 'orderId', 'issuedAt'])
    .select([
      sql<string>`particulars #>> '{buyer,name}'`.as('buyer'),
      subject.as('subject'),
      sql<number>`(particulars #>> '{fees,amountInr}')::integer`.as('amountInr'),
      sql<number>`coalesce((particulars ->> 'tdsInr')::integer, 0)`.as('tdsInr'),
    ]);
  if (orderId) invoices = invoices.where('orderId', '=', orderId);
  if (search)
    invoices = invoices.where(
      sql<boolean>`(serial = ${search.toUpperCase()} or ${await clientIsNamed(db, search)})`,
    );
  return readPage(invoices, page, { by: ['issuedAt', 'serial'], direction: 'desc' });
}
