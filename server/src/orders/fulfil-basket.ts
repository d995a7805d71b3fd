import { conflict, Refusal } from '@mohar/domain/contract/refusal';
import type { RefundCause } from '@mohar/domain/orders/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { asOneEvent } from '../notifications/as-one-event';
import { announce } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';
import type { Basket } from './basket';
import { supersedeBy } from './close-orders';
import { findPaidClaim } from './find-orders';
import type { Grants, OrderRow } from './grant';
import { orderPaid } from './hooks';
import { tellOfPayment } from './notices';

/** Marks a basket paid and hands over what it bought. When any part cannot be, it changes nothing and says why. */
export async function fulfilBasket(
  work: Work,
  grants: Grants,
  basket: Basket,
  pspReference: string,
): Promise<RefundCause | undefined> {
  const [{ userId }] = basket;
  const buyer = await work.db
    .selectFrom('users')
    .select('deletionRequestedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (buyer.deletionRequestedAt) return 'unfulfillable';

  const paid = await payAll(work, grants, basket, pspReference);
  if (paid instanceof Refusal) return paid.body.code === 'already_paid' ? 'paid_twice' : 'unfulfillable';
  await supersedeBy(work, paid);
  await tellOfPayment(work, paid);
  await markStale(work, [userId], 'spending');
  // Last, because every payment queues here for the next invoice serial until this one commits.
  for (const order of paid) await announce(work, orderPaid, order);
  return undefined;
}

/** Finds what would stop a basket's fulfilment, and keeps nothing. */
export async function rehearse(work: Work, grants: Grants, basket: Basket): Promise<Refusal | undefined> {
  const paid = await payAll(work, grants, basket, null);
  if (paid instanceof Refusal) return paid;
  await undoFulfilment.execute(work.db);
  return undefined;
}

export function naming({ draftId }: { draftId: string }, { status, phrased }: Refusal): Refusal {
  return new Refusal(status, { ...phrased, details: { ...phrased.details, draftId } });
}

const undoFulfilment = sql`rollback to savepoint fulfilment`;

async function payAll(
  work: Work,
  grants: Grants,
  basket: Basket,
  pspReference: string | null,
): Promise<Basket | Refusal> {
  const paid: OrderRow[] = [];
  await sql`savepoint fulfilment`.execute(work.db);
  try {
    await asOneEvent(work, async (work) => {
      for (const order of basket)
        paid.push(await payAndGrant(work, grants, { ...order, pspReference }, paid[0]));
    });
    return paid as Basket;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await undoFulfilment.execute(work.db);
    return naming(basket[paid.length] ?? basket[0], error);
  }
}

async function payAndGrant(work: Work, grants: Grants, order: OrderRow, first?: OrderRow): Promise<OrderRow> {
  const grant = grants[order.grants];
  if (!grant) throw conflict('off_sale', phrase('orders.cause.unfulfillable'));
  if (await findPaidClaim(work, order.userId, order.claim))
    throw conflict('already_paid', phrase('orders.alreadyPaid'));
  const row = work.db.updateTable('orders').where('id', '=', order.id).returningAll();
  const paid = await row
    .set({ status: 'paid', setback: null, pspReference: order.pspReference, paidAt: work.now })
    .executeTakeFirstOrThrow();
  const { link, matterId } = await grant.fulfil(work, paid, first);
  return row.set({ link, matterId }).executeTakeFirstOrThrow();
}
