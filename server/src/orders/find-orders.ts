import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { OrderForAdmin, ordersApi } from '@mohar/domain/orders/contract';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { takeLock, type Work } from '../platform/work';
import type { OrderRow } from './grant';
import { orderForAdmin } from './order-views';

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

export function readOwnOrder({ db }: Work, userId: string, id: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((where) => where.and({ id, userId }))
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
  query: InputOf<typeof ordersApi.listAll>['query'],
): Promise<Page<Sendable<OrderForAdmin>>> {
  let orders = db.selectFrom('orders').selectAll();
  if (query.status) orders = orders.where('status', '=', query.status);
  if (query.userId) orders = orders.where('userId', '=', query.userId);
  if (query.pspReference) orders = orders.where('pspReference', '=', query.pspReference);
  const { items, next } = await readPage(orders, query, { by: ['createdAt', 'id'], direction: 'desc' });
  return { items: items.map(orderForAdmin), next };
}
