import { packageLabel, packageTerms } from '@mohar/domain/catalogue/wording';
import { Refusal } from '@mohar/domain/contract/refusal';
import type {
  BasketQuote,
  BasketRequest,
  Billing,
  PurchaseRequest,
  Quote,
} from '@mohar/domain/orders/contract';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { totalOf } from './basket';
import { checkPurchase, type PricedPurchase, type Shop } from './check-purchase';
import { packageOf } from './order-views';

async function readLastBilling({ db }: Work, userId: string): Promise<Billing | null> {
  const lastBilled = await db
    .selectFrom('orders')
    .select('billing')
    .where('userId', '=', userId)
    .where('billing', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .$castTo<{ billing: Billing }>()
    .executeTakeFirst();
  return lastBilled?.billing ?? null;
}

function quoteOf(
  { title, subject, summary, fees, offer, pending, warning, companionId }: PricedPurchase,
  lastBilling: Billing | null,
): Sendable<Quote> {
  return {
    title: subject ?? title,
    packageName: pending ? packageOf(pending) : packageLabel(offer),
    summary,
    warning: warning ?? null,
    fees,
    exclusions: packageTerms(offer, 'exclusions'),
    companionId: companionId ?? null,
    lastBilling,
  };
}

export function quotePurchase(
  work: Work,
  shop: Shop,
  userId: string,
  request: PurchaseRequest,
): Promise<Sendable<Quote>> {
  return inTransaction(work, async (work) =>
    quoteOf(await checkPurchase(work, shop, userId, request), await readLastBilling(work, userId)),
  );
}

export async function quoteBasket(
  work: Work,
  shop: Shop,
  userId: string,
  request: BasketRequest,
): Promise<Sendable<BasketQuote>> {
  const lastBilling = await readLastBilling(work, userId);
  const priced: PricedPurchase[] = [];
  const items: Sendable<BasketQuote>['items'] = [];
  for (const item of request.items) {
    const { draftId } = item;
    try {
      const purchase = await inTransaction(work, (work) =>
        checkPurchase(work, shop, userId, { ...item, billing: request.billing }, priced),
      );
      priced.push(purchase);
      items.push({ draftId, quote: quoteOf(purchase, lastBilling), refusal: null });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      items.push({ draftId, quote: null, refusal: error.phrased });
    }
  }
  return { items, amountInr: totalOf(priced.map(({ fees }) => fees)) };
}
