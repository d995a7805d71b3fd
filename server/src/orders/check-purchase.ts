import { packageLabel } from '@mohar/domain/catalogue/wording';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { type FeeBreakdown, type Seller, splitPrice } from '@mohar/domain/invoices/gst';
import type { PurchaseRequest } from '@mohar/domain/orders/contract';
import { phrase, type Phrase, word } from '@mohar/domain/wording/phrase';
import { requireStaying } from '../accounts/users';
import type { PackageRow } from '../catalogue/find-packages';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { readBuyer } from './buyer';
import { findPaidClaim, findPaidDraft } from './find-orders';
import type { CheckedPurchase, Grants, OrderRow } from './grant';
import { requireNoSentTransfer } from './sent-transfers';

/** What is sold, and by whom. */
export interface Shop {
  grants: Grants;
  seller: Seller;
}

export interface PricedPurchase extends CheckedPurchase {
  draftId: string;
  title: string;
  subject: Phrase | null;
  offer: PackageRow;
  fees: FeeBreakdown;
  /** Earlier orders for this draft exactly as it now stands. */
  unchanged: OrderRow[];
  /** The one among them that is waiting for payment. Its price holds. */
  pending: OrderRow | undefined;
}

export async function requireUnpaidDraft(work: Work, userId: string, draftId: string): Promise<void> {
  const paid = await findPaidDraft(work, userId, draftId);
  if (paid) throw conflict('draft_paid', phrase('orders.alreadyPaid'), { orderId: paid.id });
}

export async function checkPurchase(
  work: Work,
  { grants, seller }: Shop,
  userId: string,
  { draftId, packageId, intake, billing }: PurchaseRequest,
  earlier: readonly PricedPurchase[] = [],
): Promise<PricedPurchase> {
  await requireStaying(work, userId);
  await requireUnpaidDraft(work, userId, draftId);

  const offer = await work.db
    .selectFrom('packages')
    .selectAll()
    .where('id', '=', packageId)
    .where((where) => where('clientId', 'is', null).or('clientId', '=', userId))
    .executeTakeFirstOrThrow(() => notFound('package'));
  const grant = grants[offer.grants];
  if (!offer.active || !grant)
    throw conflict('off_sale', phrase('orders.offSale', { name: packageLabel(offer) }));

  const checked = await grant.check(work, { userId, offer, intake, first: earlier[0] });
  const repeats = (other: PricedPurchase): boolean =>
    other.draftId === draftId || (checked.claim !== undefined && other.claim === checked.claim);
  if (earlier.some(repeats)) throw conflict('repeated', phrase('basket.repeated'));
  const claimed = await findPaidClaim(work, userId, checked.claim);
  if (claimed) throw conflict('already_paid', phrase('orders.alreadyPaid'), claimed);
  await requireNoSentTransfer(work, userId, { ...checked, draftId, offer });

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
  const { title } = checked;
  const named = typeof title === 'string' ? { title, subject: null } : { title: word(title), subject: title };
  return {
    ...checked,
    ...named,
    draftId,
    offer,
    unchanged,
    pending,
    fees: splitPrice(price, seller, placeOfSupply),
  };
}
