import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { toLatinDigits } from '@mohar/domain/india/digits';
import { type booksApi, type OrderForAdmin } from '@mohar/domain/orders/books-contract';
import { referenceOf } from '@mohar/domain/transfers/reference';
import { type AliasedRawBuilder, type Expression, type RawBuilder, sql } from 'kysely';
import { clientIsNamed } from '../accounts/users';
import type { Person } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { type Actor, takeLock, type Work } from '../platform/work';
import type { OrderRow } from './grant';
import { orderForStaff, referencesOfOrder } from './order-views';

export const ACCEPTS_PAYMENT = sql<boolean>`(status = 'pending' or status = 'failed' and setback = 'timed_out')`;

/** One user's orders change one at a time, which settles every race between paying, editing and refunding. */
export function lockOrdersOf(work: Work, userId: string): Promise<void> {
  return takeLock(work, `orders:${userId}`);
}

export async function lockOrder(work: Work, id: string): Promise<OrderRow | undefined> {
  const order = work.db.selectFrom('orders').where('id', '=', id);
  const owner = await order.select('userId').executeTakeFirst();
  if (!owner) return undefined;
  await lockOrdersOf(work, owner.userId);
  return order.selectAll().forNoKeyUpdate().executeTakeFirst();
}

export function readOwnOrder({ db }: Work, person: Person, id: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .where(visibleTo(person, 'orders'))
    .executeTakeFirstOrThrow(() => notFound('order'));
}

export function findPaidDraft(
  { db }: Work,
  userId: string,
  draftId: string,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('orders')
    .select('id')
    .where((where) => where.and({ userId, draftId }))
    .where('paidAt', 'is not', null)
    .executeTakeFirst();
}

export async function findPaidClaim(
  { db }: Work,
  userId: string,
  claim: string | null | undefined,
): Promise<{ link: string | null } | undefined> {
  if (!claim) return undefined;
  return db
    .selectFrom('orders')
    .select('link')
    .where((where) => where.and({ userId, claim, status: 'paid' }))
    .executeTakeFirst();
}

export async function listOrders(
  { db }: Work,
  staff: Actor,
  query: InputOf<typeof booksApi.listAll>['query'],
): Promise<Page<Sendable<OrderForAdmin> & { clientName: string; paidBy: string | null }>> {
  const { search } = query;
  let orders = db
    .selectFrom('orders')
    .selectAll()
    .select(sql<string>`(select name from users where users.id = user_id)`.as('clientName'))
    .select(referencesOfOrder.as('paidBy'));
  if (search) {
    const transfer = referenceOf(
      toLatinDigits(search)
        .toUpperCase()
        .replace(/^UTR\W|\W/g, ''),
    );
    orders = orders.where(sql<boolean>`(${await clientIsNamed(db, search)}
      or psp_reference in (${search}, ${transfer})
      or basket_id = (select order_id from payment_results where reference = ${transfer} and outcome = 'paid'))`);
  }
  if (query.payableInr)
    orders = orders
      .where(
        sql`(select sum(amount_inr) from orders as item where item.basket_id = orders.id)`,
        '=',
        query.payableInr,
      )
      .where(ACCEPTS_PAYMENT);
  if (query.status) orders = orders.where('status', '=', query.status);
  if (query.userId) orders = orders.where('userId', '=', query.userId);
  if (query.pspReference) orders = orders.where('pspReference', '=', query.pspReference);
  const { items, next } = await readPage(orders, query, { by: ['createdAt', 'id'], direction: 'desc' });
  return {
    items: items.map((order) => ({
      ...orderForStaff(order, staff),
      clientName: order.clientName,
      paidBy: order.paidBy,
    })),
    next,
  };
}

/** For a query on `payment_results as charge`. A held transfer has no order, but names the one that it was sent for. */
export function payerIdOf(orderId: Expression<string | null>): RawBuilder<string | null> {
  return sql`(select user_id from orders where id = coalesce(${orderId},
    case when charge.is_transfer then charge.named_order::uuid end))`;
}

export function payerOf(orderId: Expression<string | null>): AliasedRawBuilder<string | null, 'clientName'> {
  return sql<string | null>`(select name from users where id = ${payerIdOf(orderId)})`.as('clientName');
}
