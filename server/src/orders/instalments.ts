import type { RefundCause } from '@mohar/domain/orders/status';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { announce } from '../platform/hooks';
import type { Work } from '../platform/work';
import { readBasket, totalOf } from './basket';
import type { Grants, OrderRow } from './grant';
import { heldPaymentSettled } from './hooks';
import { applyCharge } from './settle-payment';

interface Instalment {
  reference: string;
  amountInr: number;
  tdsInr: number;
}
type Instalments = [Instalment, ...Instalment[]];

/** A condition on `payment_results as part`. */
function isHeldFrom(userId: Expression<string | null> | string): RawBuilder<boolean> {
  return sql`part.hold = 'held' and ${userId} = (select user_id from orders as named
    where named.id = case when part.is_transfer then part.named_order::uuid end)`;
}

/** What a client's held transfers come to, with the tax deducted from them: all, or those sent for one basket. */
export function heldFrom(
  userId: Expression<string | null>,
  { basketId, apartFrom }: { basketId?: Expression<string>; apartFrom?: Instalment['reference'] } = {},
): RawBuilder<number> {
  return sql`(select coalesce(sum(part.amount_inr + part.tds_inr), 0)::bigint from payment_results as part
    where ${isHeldFrom(userId)} ${basketId ? sql`and part.named_order = ${basketId}::text` : sql``}
      ${apartFrom ? sql`and part.reference <> ${apartFrom}` : sql``})`;
}

export function tdsIn(instalments: Instalment[]): number {
  return instalments.reduce((sum, { tdsInr }) => sum + tdsInr, 0);
}

/** What makes up the price: this charge alone, with the transfers held for its basket, or with all held from the buyer. */
export async function findInstalments(
  work: Work,
  order: OrderRow,
  charge: Instalment,
): Promise<Instalments | null> {
  const price = totalOf(await readBasket(work, order));
  if (charge.amountInr + charge.tdsInr === price) return [charge];
  const others = await work.db
    .selectFrom('paymentResults as part')
    .select(['reference', 'amountInr', 'tdsInr', 'namedOrder'])
    .where(isHeldFrom(order.userId))
    .where('reference', '<>', charge.reference)
    .forNoKeyUpdate()
    // A colleague who is settling one holds it, and may be waiting for this order.
    .skipLocked()
    .execute();
  const candidates: Instalments[] = [
    [charge, ...others.filter(({ namedOrder }) => namedOrder === order.basketId)],
    [charge, ...others],
  ];
  return candidates.find((parts) => totalOf(parts) + tdsIn(parts) === price) ?? null;
}

/** Pays the basket under the first one's reference, and marks the others as spent on it. */
export async function applyInstalments(
  work: Work,
  grants: Grants,
  order: OrderRow,
  instalments: Instalments,
): Promise<RefundCause | undefined> {
  const [first, ...others] = instalments;
  const rows = work.db
    .updateTable('paymentResults')
    .where(sql<boolean>`reference = any (${others.map(({ reference }) => reference)})`);
  const spent = { hold: 'applied', orderId: order.basketId } as const;
  // Beforehand, because the invoice shows their TDS.
  await rows.set(spent).execute();
  const amountPaise = totalOf(instalments) + tdsIn(instalments);
  const cause = await applyCharge(work, grants, order, { reference: first.reference, amountPaise });
  if (cause) await rows.set({ hold: 'held', orderId: null }).execute();
  else for (const other of others) await announce(work, heldPaymentSettled, { ...other, ...spent });
  return cause;
}
