import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { addDays, type Day, dayInIndia } from '@mohar/domain/india/dates';
import { toLatinDigits } from '@mohar/domain/india/digits';
import type { TransferForStaff, transfersApi } from '@mohar/domain/transfers/contract';
import { referenceOf } from '@mohar/domain/transfers/reference';
import { type SelectQueryBuilder, sql } from 'kysely';
import { ACCEPTS_PAYMENT } from '../orders/find-orders';
import { heldFrom } from '../orders/instalments';
import { readPage } from '../platform/paging';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { isNamed } from '../accounts/users';
import { containing } from '../platform/database';

export type TransferRow = Omit<TransferForStaff, 'createdAt'> & { createdAt: Date };

function selectTransfers(
  { db }: Work,
  apartFrom?: string,
): SelectQueryBuilder<DB, 'transfers' | 'orders' | 'users', TransferRow> {
  const price = sql<number>`(select sum(amount_inr) from orders where basket_id = transfers.order_id)`;
  const payerId = sql.ref<string>('orders.userId');
  const basketId = sql.ref<string>('orders.id');
  return db
    .selectFrom('transfers')
    .innerJoin('orders', 'orders.id', 'transfers.orderId')
    .innerJoin('users', 'users.id', 'orders.userId')
    .selectAll('transfers')
    .select(sql<string>`coalesce(orders.billing ->> 'name', users.name)`.as('payer'))
    .select(price.as('amountInr'))
    .select(
      sql<number>`(select coalesce(max(held), 0)
        from (values (${heldFrom(payerId, { apartFrom })}), (${heldFrom(payerId, { basketId, apartFrom })})) as earlier (held)
        where ${ACCEPTS_PAYMENT} and held < ${price})`.as('heldInr'),
    )
    .select(
      sql<string[]>`array(select replace(reference, ${referenceOf('')}, '') from payment_results as part
        where is_transfer and (part.order_id = orders.id or hold = 'held' and named_order = orders.id::text)
        order by received_at, reference)`.as('utrs'),
    );
}

export function findTransfer(work: Work, basketId: string): Promise<TransferRow | undefined> {
  return selectTransfers(work).where('orderId', '=', basketId).executeTakeFirst();
}

export async function readTransfer(work: Work, basketId: string): Promise<TransferRow> {
  const transfer = await findTransfer(work, basketId);
  if (!transfer) throw notFound('transfer');
  return transfer;
}

/** What the money under this reference must come to, given the other parts that are held. */
export async function readDueUnder(work: Work, basketId: string, reference: string): Promise<number> {
  const { amountInr, heldInr } = await selectTransfers(work, reference)
    .where('orderId', '=', basketId)
    .executeTakeFirstOrThrow();
  return amountInr - heldInr;
}

export function listTransfers(
  work: Work,
  query: InputOf<typeof transfersApi.list>['query'],
): Promise<Page<TransferRow>> {
  const search = query.search ?? query.code;
  const state = query.state ?? 'reported';
  const line = toLatinDigits(search ?? '')
    .replace(/\W/g, '')
    .toUpperCase();
  const transfers = selectTransfers(work).where((where) =>
    search
      ? sql<boolean>`(strpos(${line}, code) > 0 or strpos(${line}, utr) > 0 or ${isNamed(search)}
          or orders.billing ->> 'name' ilike ${containing(search)})`
      : where('transfers.state', '=', state),
  );
  const direction = state === 'reported' && !search ? 'asc' : 'desc';
  return readPage(transfers, query, { by: ['transfers.createdAt', 'transfers.orderId'], direction });
}

const NEAR_DAYS = 7;

/** The first date in the coming week on any matter that the basket is bought for. */
export async function findNearDeadline({ db, now }: Work, basketId: string): Promise<Day | null> {
  const today = dayInIndia(now);
  const matterIds = db
    .selectFrom('orders')
    .select(
      sql<string>`coalesce(intake ->> 'matterId', intake ->> 'registrationId', intake ->> 'provisionalMatterId')::uuid`.as(
        'id',
      ),
    )
    .where('basketId', '=', basketId);
  const dates = await db
    .selectFrom('renewalSchedules')
    .select('dueOn')
    .where('matterId', 'in', matterIds)
    .union(
      db
        .selectFrom('deadlines')
        .select('dueOn')
        .where('matterId', 'in', matterIds)
        .where('closedAt', 'is', null),
    )
    .orderBy('dueOn')
    .execute();
  return (
    dates.find(({ dueOn }) => dueOn && dueOn >= today && dueOn <= addDays(today, NEAR_DAYS))?.dueOn ?? null
  );
}
