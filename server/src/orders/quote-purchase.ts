import type { Billing, PurchaseRequest, Quote } from '@mohar/domain/orders/contract';
import { inTransaction, type Work } from '../platform/work';
import { checkPurchase, type Shop } from './check-purchase';

export function quotePurchase(
  work: Work,
  shop: Shop,
  userId: string,
  request: PurchaseRequest,
): Promise<Quote> {
  return inTransaction(work, async (work) => {
    const { title, summary, warning, fees, offer, pending } = await checkPurchase(
      work,
      shop,
      userId,
      request,
    );
    const lastBilled = await work.db
      .selectFrom('orders')
      .select('billing')
      .where('userId', '=', userId)
      .where('billing', 'is not', null)
      .orderBy('createdAt', 'desc')
      .limit(1)
      .$castTo<{ billing: Billing }>()
      .executeTakeFirst();
    return {
      title,
      packageName: pending?.packageName ?? offer.name,
      summary,
      warning: warning ?? null,
      fees,
      lastBilling: lastBilled?.billing ?? null,
    };
  });
}
