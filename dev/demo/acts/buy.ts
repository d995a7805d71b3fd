import type { WantedPackage } from '@mohar/domain/catalogue/pick-package';
import { findPackage } from '@mohar/server/src/catalogue/find-packages';
import { callGrant } from '@mohar/server/src/consultations/call-grant';
import { noticeGrant } from '@mohar/server/src/copies/notice-grant';
import { addOnGrant } from '@mohar/server/src/docket/add-on-grant';
import { filingGrant } from '@mohar/server/src/matters/filing-grant';
import type { Grants, OrderRow } from '@mohar/server/src/orders/grant';
import { placeBasket } from '@mohar/server/src/orders/place-order';
import { settlePayments } from '@mohar/server/src/orders/settle-payment';
import type { Actor } from '@mohar/server/src/platform/work';
import { renewalGrant } from '@mohar/server/src/renewals/renewal-grant';
import { watchGrant } from '@mohar/server/src/watch/watch-grant';
import type { Stage } from '../stage';

export const GRANTS: Grants = {
  filing: filingGrant,
  add_on: addOnGrant,
  call: callGrant,
  notice: noticeGrant,
  renewal: renewalGrant,
  watch: watchGrant,
};

export async function packageIdOf(stage: Stage, wanted: WantedPackage): Promise<string> {
  const offer = await findPackage(stage, wanted);
  if (!offer) throw new Error(`The catalogue has no ${wanted.grants} package for ${wanted.variant}`);
  return offer.id;
}

export async function order(
  stage: Stage,
  buyerId: string,
  wanted: WantedPackage,
  intake: Record<string, unknown> = {},
): Promise<OrderRow> {
  const shop = { grants: GRANTS, seller: stage.server.settings.seller };
  const purchase = { draftId: crypto.randomUUID(), packageId: await packageIdOf(stage, wanted), intake };
  return (await placeBasket(stage, shop, buyerId, { items: [purchase] }))[0];
}

export async function buy(
  stage: Stage,
  buyer: Actor,
  wanted: WantedPackage,
  intake?: Record<string, unknown>,
): Promise<OrderRow> {
  const { id, amountInr } = await order(stage, buyer.id, wanted, intake);
  await settlePayments(stage, GRANTS, [
    { orderId: id, reference: `demo_${id.slice(-12)}`, outcome: 'paid', amountPaise: amountInr },
  ]);
  return stage.db
    .selectFrom('orders')
    .selectAll()
    .where((where) => where.and({ id, status: 'paid' }))
    .executeTakeFirstOrThrow();
}
