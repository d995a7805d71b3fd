import { packageLabel } from '@mohar/domain/catalogue/wording';
import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { ADDRESS_NEEDED_FROM } from '@mohar/domain/invoices/gst';
import type { BasketRequest } from '@mohar/domain/orders/contract';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { toJson } from '../platform/database';
import { inTransaction, type Work } from '../platform/work';
import { type Basket, readBasket } from './basket';
import { checkPurchase, type PricedPurchase, type Shop } from './check-purchase';
import { isOverdue, supersedeBy, timeOutBasket } from './close-orders';
import { lockOrdersOf } from './find-orders';
import { naming, rehearse } from './fulfil-basket';

/** Orders every item or none. A refusal names its item by `details.draftId`. */
export function placeBasket(
  work: Work,
  shop: Shop,
  userId: string,
  { items, billing }: BasketRequest,
): Promise<Basket> {
  return inTransaction(work, async (work) => {
    await lockOrdersOf(work, userId);
    const priced: PricedPurchase[] = [];
    for (const item of items) {
      const purchase = await checkPurchase(work, shop, userId, { ...item, billing }, priced).catch(
        (error: unknown) => {
          throw error instanceof Refusal && items.length > 1 ? naming(item, error) : error;
        },
      );
      if (!billing && purchase.fees.serviceFeeInr >= ADDRESS_NEEDED_FROM)
        throw invalidFields({ billing: phrase('checkout.billing.needed') });
      priced.push(purchase);
    }

    const standing = await findStandingBasket(work, priced);
    if (standing) return standing;
    for (const { pending } of priced) if (pending) await timeOutBasket(work, pending);
    const basket = await insertBasket(work, userId, priced, billing);
    // Items that each pass alone can still clash, as two filings of one mark do.
    const refusal = basket.length > 1 && (await rehearse(work, shop.grants, basket));
    if (refusal) throw refusal;
    return basket;
  });
}

async function findStandingBasket(work: Work, priced: PricedPurchase[]): Promise<Basket | undefined> {
  const first = priced[0]?.pending;
  if (!first || isOverdue(first, work.now)) return undefined;
  const basket = await readBasket(work, first);
  const isSame =
    basket.length === priced.length && basket.every(({ id }, at) => id === priced[at]?.pending?.id);
  return isSame ? basket : undefined;
}

/** A brand's applications share a title, so their papers add the form and the class. */
function tellApart(
  { title, intake }: Pick<PricedPurchase, 'title' | 'intake'>,
  all: PricedPurchase[],
): Phrase | null {
  const { niceClass, logoDocumentId } = intake as { niceClass?: number; logoDocumentId?: string };
  if (!niceClass || all.filter((other) => other.title === title).length < 2) return null;
  return phrase('basket.application', { title, niceClass, form: logoDocumentId ? 'logo' : 'name' });
}

async function insertBasket(
  work: Work,
  userId: string,
  priced: PricedPurchase[],
  billing: BasketRequest['billing'],
): Promise<Basket> {
  const basketId = crypto.randomUUID();
  const rows = priced.map(({ draftId, offer, title, subject, intake, claim }, basketPosition) => ({
    id: basketPosition === 0 ? basketId : crypto.randomUUID(),
    basketId,
    basketPosition,
    userId,
    draftId,
    packageId: offer.id,
    serviceType: offer.serviceType,
    grants: offer.grants,
    variant: offer.variant,
    feeBand: offer.feeBand,
    covers: offer.covers,
    packageName: offer.name,
    packageLabel: packageLabel(offer),
    amountInr: offer.priceInr,
    govFeeInr: offer.govFeeInr,
    title,
    subject: subject ?? tellApart({ title, intake }, priced),
    intake: toJson(intake),
    claim,
    billing: billing ? toJson(billing) : null,
    status: 'pending' as const,
    placedBy: work.caller?.id,
    createdAt: work.now,
  }));
  const spared = priced.flatMap(({ unchanged }) => unchanged.map(({ id }) => id));
  await supersedeBy(work, rows, spared);
  return (await work.db.insertInto('orders').values(rows).returningAll().execute()) as Basket;
}
