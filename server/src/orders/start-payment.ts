import { pathOf } from '@mohar/domain/contract/endpoint';
import { conflict } from '@mohar/domain/contract/refusal';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import { paymentsApi } from '@mohar/domain/orders/payments-contract';
import type { PaymentWindowKind } from '@mohar/domain/orders/return-link';
import { MINUTES_TO_PAY } from '@mohar/domain/orders/status';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { toJson } from '../platform/database';
import { limitTries } from '../platform/rate-limits';
import type { SignedLinks } from '../platform/signed-links';
import type { Work } from '../platform/work';
import type { Payments } from '../ports/payments';
import { readBasket, totalOf } from './basket';
import { requireUnpaidDraft } from './check-purchase';
import type { Grants, OrderRow } from './grant';
import { FIRST_LOOK_UP_MS, lookUpDraft } from './look-up-payments';
import { discreetName } from './order-views';
import { newProviderId } from './provider';

const ATTEMPTS_PER_ORDER = 20;

export async function startPayment(
  work: Work,
  payments: Pick<Payments, 'start' | 'lookUp'>,
  grants: Grants,
  order: OrderRow,
  { publicUrl, links, window }: { publicUrl: string; links: SignedLinks; window: PaymentWindowKind },
): Promise<{ pageUrl: string }> {
  const { db, now } = work;
  const basket = await readBasket(work, order);
  const [{ id: orderId, draftId, userId, ...first }, ...others] = basket;
  const packageName = discreetName(first);
  await limitTries(work, `payment:${orderId}`, ATTEMPTS_PER_ORDER, HOUR_MS);
  await lookUpDraft(work, payments, grants, order);
  await requireUnpaidDraft(work, userId, draftId);
  const attemptId = newProviderId();
  // Written first, so that no page can take money for an order that nobody will ask about.
  await db
    .updateTable('orders')
    .set({ setback: null, attemptedAt: now, lookUpAt: addMilliseconds(now, FIRST_LOOK_UP_MS) })
    .set({ attemptIds: sql`array_append(attempt_ids, ${attemptId})` })
    .where((where) => where.and({ id: orderId, status: 'pending' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('order_closed', phrase('orders.closed')));
  const payer = await db
    .selectFrom('users')
    .select(['name', 'phone', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const page = await payments.start({
    orderId,
    attemptId,
    expiresAt: addMilliseconds(now, MINUTES_TO_PAY * MINUTE_MS).toISOString(),
    amountPaise: totalOf(basket),
    description:
      others.length > 0
        ? say('basket.description', { first: packageName, others: others.length })
        : packageName,
    payer,
    returnUrl: publicUrl + pathOf(paymentsApi.returnPage, { params: { window, draftId, orderId } }),
    confirmationUrl: publicUrl + pathOf(paymentsApi.confirm),
  });
  if ('pageUrl' in page) return { pageUrl: page.pageUrl };
  await db
    .updateTable('orders')
    .set({ paymentPage: toJson(page) })
    .where('id', '=', orderId)
    .execute();
  return { pageUrl: publicUrl + links.make(paymentsApi.launchPage, { params: { orderId } }, work).url };
}
