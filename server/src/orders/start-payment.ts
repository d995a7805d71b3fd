import { pathOf } from '@mohar/domain/contract/endpoint';
import { conflict } from '@mohar/domain/contract/refusal';
import { addMilliseconds, HOUR_MS } from '@mohar/domain/india/dates';
import { paymentsApi } from '@mohar/domain/orders/contract';
import type { PaymentWindowKind } from '@mohar/domain/orders/return-link';
import { limitTries } from '../platform/rate-limits';
import type { Work } from '../platform/work';
import type { Payments } from '../ports/payments';
import type { OrderRow } from './grant';
import { FIRST_LOOK_UP_MS } from './look-up-payments';

const ATTEMPTS_PER_ORDER = 20;

export async function startPayment(
  work: Work,
  payments: Pick<Payments, 'start'>,
  { id: orderId, draftId, userId, amountInr, packageName }: OrderRow,
  { publicUrl, window }: { publicUrl: string; window: PaymentWindowKind },
): Promise<{ pageUrl: string }> {
  const { db, now } = work;
  await limitTries(work, `payment:${orderId}`, ATTEMPTS_PER_ORDER, HOUR_MS);
  // Written first, so that no page can take money for an order that nobody will ask about.
  await db
    .updateTable('orders')
    .set({ setback: null, attemptedAt: now, lookUpAt: addMilliseconds(now, FIRST_LOOK_UP_MS) })
    .where((where) => where.and({ id: orderId, status: 'pending' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('order_closed', 'This order is no longer waiting for payment.'));
  const payer = await db
    .selectFrom('users')
    .select(['name', 'phone', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { pageUrl } = await payments.start({
    orderId,
    amountPaise: amountInr,
    // Not the order's title: an unfiled mark or invention is the client's secret.
    description: packageName,
    payer,
    returnUrl: publicUrl + pathOf(paymentsApi.returnPage, { params: { window, draftId, orderId } }),
    confirmationUrl: publicUrl + pathOf(paymentsApi.confirm),
  });
  return { pageUrl };
}
