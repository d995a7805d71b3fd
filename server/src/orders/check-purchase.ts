import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { type FeeBreakdown, type Seller, splitPrice } from '@mohar/domain/invoices/gst';
import type { PurchaseRequest } from '@mohar/domain/orders/contract';
import { requireStaying } from '../accounts/users';
import type { PackageRow } from '../catalogue/find-packages';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { readBuyer } from './buyer';
import { findPaidClaim, findPaidDraft } from './find-orders';
import type { CheckedPurchase, Grants, OrderRow } from './grant';

/** What is sold, and by whom. */
export interface Shop {
  grants: Grants;
  seller: Seller;
}

interface PricedPurchase extends CheckedPurchase {
  offer: PackageRow;
  fees: FeeBreakdown;
  /** Earlier orders for this draft exactly as it now stands. */
  unchanged: OrderRow[];
  /** The one among them that is waiting for payment. Its price holds. */
  pending: OrderRow | undefined;
}

export async function checkPurchase(
  work: Work,
  { grants, seller }: Shop,
  userId: string,
  { draftId, packageId, intake, billing }: PurchaseRequest,
): Promise<PricedPurchase> {
  await requireStaying(work, userId);
  const paid = await findPaidDraft(work, userId, draftId);
  if (paid) throw conflict('draft_paid', 'You have already paid for this.', { orderId: paid.id });

  const offer = await work.db
    .selectFrom('packages')
    .selectAll()
    .where('id', '=', packageId)
    .executeTakeFirstOrThrow(() => notFound('package'));
  const grant = grants[offer.grants];
  if (!offer.active || !grant) throw conflict('off_sale', `“${offer.name}” is not on sale now.`);

  const checked = await grant.check(work, { userId, offer, intake });
  const claimed = await findPaidClaim(work, userId, checked.claim);
  if (claimed) throw conflict('already_paid', 'You have already paid for this.', claimed);

  const unchanged = await work.db
    .selectFrom('orders')
    .selectAll()
    .where((where) => where.and({ userId, draftId, packageId }))
    .where('intake', '=', toJson(checked.intake))
    .where('claim', 'is not distinct from', checked.claim ?? null)
    .where('billing', 'is not distinct from', billing ? toJson(billing) : null)
    .execute();
  const pending = unchanged.find(({ status }) => status === 'pending');
  const { placeOfSupply } = await readBuyer(work, userId, billing);
  const price = pending ?? { amountInr: offer.priceInr, govFeeInr: offer.govFeeInr };
  return { ...checked, offer, unchanged, pending, fees: splitPrice(price, seller, placeOfSupply) };
}
