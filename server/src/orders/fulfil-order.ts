import { Refusal } from '@mohar/domain/contract/refusal';
import { sql } from 'kysely';
import { announce } from '../platform/hooks';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';
import { closeOrders } from './close-orders';
import type { Grant, Grants, OrderRow } from './grant';
import { orderPaid } from './hooks';
import { tellOfPayment } from './notices';

/** Marks a locked order paid and hands over what it bought. False, with nothing changed, when that is refused. */
export async function fulfilOrder(
  work: Work,
  grants: Grants,
  order: OrderRow,
  pspReference: string,
): Promise<boolean> {
  const grant = grants[order.grants];
  const buyer = await work.db
    .selectFrom('users')
    .select('deletionRequestedAt')
    .where('id', '=', order.userId)
    .executeTakeFirstOrThrow();
  if (!grant || buyer.deletionRequestedAt) return false;

  const paid = await payAndGrant(work, grant, order.id, pspReference);
  if (!paid) return false;
  await closeOrders(work, paid, { supersededBy: paid.id });
  await tellOfPayment(work, paid);
  await markStale(work, [paid.userId], 'spending');
  // Last, because every payment queues here for the next invoice serial until this one commits.
  await announce(work, orderPaid, paid);
  return true;
}

async function payAndGrant(
  work: Work,
  grant: Grant,
  id: string,
  pspReference: string,
): Promise<OrderRow | undefined> {
  const order = work.db.updateTable('orders').where('id', '=', id).returningAll();
  await sql`savepoint fulfilment`.execute(work.db);
  try {
    const paid = await order
      .set({ status: 'paid', setback: null, pspReference, paidAt: work.now })
      .executeTakeFirstOrThrow();
    const { link, matterId } = await grant.fulfil(work, paid);
    return await order.set({ link, matterId }).executeTakeFirstOrThrow();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await sql`rollback to savepoint fulfilment`.execute(work.db);
    return undefined;
  }
}
