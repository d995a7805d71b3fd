import { isSameTitle } from '@mohar/domain/india/names';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import type { Work } from '../platform/work';
import type { PricedPurchase } from './check-purchase';
import { ACCEPTS_PAYMENT } from './find-orders';
import type { OrderRow } from './grant';

export type SentOrder = Pick<OrderRow, 'draftId' | 'variant' | 'title' | 'intake'>;

/** The account's orders whose transfer has left the bank and is not yet confirmed. */
export function findSentOrders({ db }: Work, userId: string): Promise<SentOrder[]> {
  return db
    .selectFrom('orders')
    .select(['draftId', 'variant', 'title', 'intake'])
    .where('userId', '=', userId)
    .where(ACCEPTS_PAYMENT)
    .where('basketId', 'in', db.selectFrom('transfers').select('orderId').where('state', '=', 'reported'))
    .execute();
}

const classIn = (intake: unknown): unknown => (intake as { niceClass?: number }).niceClass;

/** A draft stays on its own device, so a partner could not otherwise know that it is as good as paid. */
export function querySentTransfer(
  { draftId, offer, title, subject, intake }: PricedPurchase,
  sent: SentOrder[],
): Phrase | null {
  const isSent = sent.some(
    (order) =>
      order.variant === offer.variant &&
      isSameTitle(order.title, title) &&
      classIn(order.intake) === classIn(intake),
  );
  const isOwn = sent.some((order) => order.draftId === draftId);
  return isSent && !isOwn ? phrase('transfers.alreadySent', { title: subject ?? title }) : null;
}
