import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import type { transfersApi } from '@mohar/domain/transfers/contract';
import { referenceOf } from '@mohar/domain/transfers/reference';
import { say } from '@mohar/domain/wording/phrase';
import { lockOrder } from '../orders/find-orders';
import { logChange } from '../platform/admin-log';
import { violates } from '../platform/database';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';

/** Renames the charge wherever it is named, so that the true UTR cannot pay again and the mistyped one is free. */
export function correctUtr(
  work: Work,
  { mistypedUtr, utr }: InputOf<typeof transfersApi.correctUtr>['body'],
): Promise<void> {
  const [mistyped, reference] = [referenceOf(mistypedUtr), referenceOf(utr)];
  return inTransaction(work, async (work) => {
    const { db } = work;
    const charges = db
      .selectFrom('paymentResults')
      .select(['orderId', 'namedOrder'])
      .where('isTransfer', '=', true);
    const charge = charges.where('reference', '=', mistyped);
    const found = await charge.executeTakeFirst();
    const orderId = found?.orderId ?? found?.namedOrder;
    const order = orderId ? await lockOrder(work, orderId) : undefined;
    // A colleague who is settling it holds it, and may be waiting for this order.
    if (!(await charge.forUpdate().skipLocked().executeTakeFirst())) {
      const known = await charges
        .select('reference')
        .where('reference', 'in', [mistyped, reference])
        .execute();
      const isRepeat = known.length === 1 && known[0]?.reference === reference;
      if (isRepeat) return;
      throw conflict('changed', say('transfers.changed'));
    }
    await db
      .updateTable('paymentResults')
      .set({ reference })
      .where('reference', '=', mistyped)
      .execute()
      .catch((error: unknown) => {
        throw violates(error, 'payment_results_pkey')
          ? invalidFields({ utr: say('transfers.utr.used') })
          : error;
      });
    // Marking a refund paid adds a row, which an update that had to wait for it would not see.
    await db.selectFrom('refunds').select('id').where('reference', '=', mistyped).forUpdate().execute();
    await db.updateTable('refunds').set({ reference }).where('reference', '=', mistyped).execute();
    await db
      .updateTable('orders')
      .set({ pspReference: reference })
      .where('pspReference', '=', mistyped)
      .execute();
    if (order) {
      await db
        .updateTable('transfers')
        .set({ utr })
        .where((where) => where.and({ orderId: order.basketId, utr: mistypedUtr }))
        .execute();
      await markStale(work, [order.userId], 'orders', 'spending');
    }
    await logChange(work, { utr: mistypedUtr }, { utr }, { about: order?.userId });
  });
}
