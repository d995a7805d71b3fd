import { utrIn } from '@mohar/domain/transfers/reference';
import type { SettledPayment } from '../orders/hooks';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';

/** Held money that has been settled leaves no transfer waiting under its UTR. */
export async function followHeldPayment(
  work: Work,
  { reference, orderId, tdsInr }: SettledPayment,
): Promise<void> {
  const { db } = work;
  const utr = utrIn(reference);
  if (!utr) return;
  const released = await db
    .updateTable('transfers')
    .from('orders')
    .set({ state: 'awaited', utr: null, tdsInr: 0 })
    .whereRef('orders.id', '=', 'orderId')
    .where((where) => where.and({ utr, state: 'held' }))
    .returning('userId')
    .execute();
  await markStale(
    work,
    released.map(({ userId }) => userId),
    'orders',
  );
  if (orderId)
    await db
      .updateTable('transfers')
      .set({ state: 'confirmed', utr, tdsInr })
      .where('orderId', '=', db.selectFrom('orders').select('basketId').where('id', '=', orderId))
      // Another UTR that the client has reported is further money, which must still be looked for.
      .where((where) => where('state', '<>', 'reported').or('utr', '=', utr))
      .execute();
}
