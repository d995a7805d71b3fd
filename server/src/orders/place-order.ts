import { invalidFields } from '@mohar/domain/contract/refusal';
import { ADDRESS_NEEDED_FROM } from '@mohar/domain/invoices/gst';
import type { PurchaseRequest } from '@mohar/domain/orders/contract';
import { toJson } from '../platform/database';
import { inTransaction, type Work } from '../platform/work';
import { checkPurchase, type Shop } from './check-purchase';
import { closeOrders, isOverdue, timeOutOrder } from './close-orders';
import { lockOrdersOf } from './find-orders';
import type { OrderRow } from './grant';

export function placeOrder(
  work: Work,
  shop: Shop,
  userId: string,
  request: PurchaseRequest,
): Promise<OrderRow> {
  const { draftId, billing } = request;
  return inTransaction(work, async (work) => {
    await lockOrdersOf(work, userId);
    const { offer, title, intake, claim, fees, unchanged, pending } = await checkPurchase(
      work,
      shop,
      userId,
      request,
    );
    if (!billing && fees.serviceFeeInr >= ADDRESS_NEEDED_FROM)
      throw invalidFields({ billing: 'An invoice of this size needs your address. Add billing details.' });

    if (pending && !isOverdue(pending, work.now)) return pending;
    if (pending) await timeOutOrder(work, pending.id);

    const id = crypto.randomUUID();
    await closeOrders(
      work,
      { userId, draftId },
      { supersededBy: id, spared: unchanged.map((order) => order.id) },
    );
    return work.db
      .insertInto('orders')
      .values({
        id,
        userId,
        draftId,
        packageId: offer.id,
        serviceType: offer.serviceType,
        grants: offer.grants,
        variant: offer.variant,
        covers: offer.covers,
        packageName: offer.name,
        amountInr: offer.priceInr,
        govFeeInr: offer.govFeeInr,
        title,
        intake: toJson(intake),
        claim,
        billing: billing ? toJson(billing) : null,
        status: 'pending',
        createdAt: work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
