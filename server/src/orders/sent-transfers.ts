import { isDeepStrictEqual } from 'node:util';
import { conflict } from '@mohar/domain/contract/refusal';
import { isRepeatOf } from '@mohar/domain/intake/earlier-filings';
import type { Intake } from '@mohar/domain/intake/intake';
import { phrase } from '@mohar/domain/wording/phrase';
import type { PackageRow } from '../catalogue/find-packages';
import type { Work } from '../platform/work';
import { ACCEPTS_PAYMENT } from './find-orders';
import type { CheckedPurchase, OrderRow } from './grant';

type Wanted = CheckedPurchase & { draftId: string; offer: PackageRow };

function buysTheSame(order: OrderRow, { offer, claim, intake }: Wanted): boolean {
  if (claim) return order.claim === claim;
  if (order.grants !== offer.grants || order.serviceType !== offer.serviceType) return false;
  if (offer.grants === 'filing') return isRepeatOf(intake as Intake, order.intake as Intake);
  // What names nothing, as a call does, can be wanted twice.
  const asStored = JSON.parse(JSON.stringify(intake)) as object;
  return (
    order.packageId === offer.id &&
    Object.keys(asStored).length > 0 &&
    isDeepStrictEqual(order.intake, asStored)
  );
}

/** A draft stays on its own device, so a partner cannot know that its transfer has left the bank. */
export async function requireNoSentTransfer({ db }: Work, userId: string, wanted: Wanted): Promise<void> {
  const sent = await db
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', userId)
    .where(ACCEPTS_PAYMENT)
    .where('basketId', 'in', db.selectFrom('transfers').select('orderId').where('state', '=', 'reported'))
    .execute();
  // Whoever reported it can still pay another way, since only they know if it failed.
  if (sent.some(({ draftId }) => draftId === wanted.draftId)) return;
  if (sent.some((order) => buysTheSame(order, wanted)))
    throw conflict('transfer_sent', phrase('transfers.alreadySent', { title: wanted.title }));
}
