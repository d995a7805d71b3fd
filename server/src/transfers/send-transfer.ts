import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { acceptsPayment } from '@mohar/domain/orders/status';
import type { transfersApi } from '@mohar/domain/transfers/contract';
import { isShort } from '@mohar/domain/transfers/wording';
import { referenceOf } from '@mohar/domain/transfers/reference';
import { phrase } from '@mohar/domain/wording/phrase';
import { tellStaff } from '../notifications/tell-staff';
import { requireUnpaidDraft } from '../orders/check-purchase';
import { lockOrdersOf } from '../orders/find-orders';
import type { OrderRow } from '../orders/grant';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { readTransfer, type TransferRow } from './find-transfers';

// The usual rate is 10%, which doubles for a payer who has not been given the firm's PAN.
const HIGHEST_TDS_RATE = 0.2;

export function requireLawfulTds(tdsInr: number, { amountInr }: TransferRow): void {
  const most = Math.round(amountInr * HIGHEST_TDS_RATE);
  if (tdsInr > most) throw invalidFields({ tdsInr: phrase('transfers.tds.tooMuch', { most }) });
}

/** Letters and digits only, since banks drop anything else from remarks. */
function codeOf({ basketId }: OrderRow): string {
  return `MH${basketId.slice(-12).toUpperCase()}`;
}

export async function openTransfer(work: Work, order: OrderRow): Promise<TransferRow> {
  await requireUnpaidDraft(work, order.userId, order.draftId);
  if (!acceptsPayment(order)) throw conflict('order_closed', phrase('orders.closed'));
  await work.db
    .insertInto('transfers')
    .values({ orderId: order.basketId, code: codeOf(order), state: 'awaited', createdAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readTransfer(work, order.basketId);
}

async function requireUnspent({ db }: Work, userId: string, basketId: string, utr: string): Promise<void> {
  const known = await db
    .selectFrom('paymentResults')
    .select('reference')
    .where((where) => where.and({ reference: referenceOf(utr), namedOrder: basketId }))
    .executeTakeFirst();
  if (known) throw invalidFields({ utr: phrase('transfers.utr.known') });
  const paid = await db
    .selectFrom('orders')
    .select('id')
    .where((where) => where.and({ userId, pspReference: referenceOf(utr) }))
    .executeTakeFirst();
  if (paid) throw invalidFields({ utr: phrase('transfers.utr.spent') });
}

/** Taken even for an order that has closed since, because the money has left. */
export function reportTransfer(
  work: Work,
  { userId, basketId }: OrderRow,
  sent: InputOf<typeof transfersApi.report>['body'],
): Promise<void> {
  const [utr, tdsInr] = [sent.utr, sent.tdsInr ?? 0];
  return inTransaction(work, async (work) => {
    await lockOrdersOf(work, userId);
    const transfer = await readTransfer(work, basketId);
    if (transfer.state === 'confirmed' || (transfer.state === 'held' && !isShort(transfer)))
      throw conflict('changed', phrase('transfers.changed'));
    requireLawfulTds(tdsInr, transfer);
    await requireUnspent(work, userId, basketId, utr);
    await work.db
      .updateTable('transfers')
      .set({ state: 'reported', utr, tdsInr })
      .where('orderId', '=', basketId)
      .execute();
    await tellStaff(work, 'keepBooks', {
      topic: 'payments',
      title: phrase('transfers.staff.title'),
      body: phrase('transfers.staff.body', {
        amount: transfer.amountInr - (isShort(transfer) ? transfer.heldInr : 0) - tdsInr,
        code: transfer.code,
      }),
      // Once, and again after each denial or short transfer.
      onceKey: `transfer:${basketId}:${['not_found', 'held'].includes(transfer.state) ? transfer.utr : ''}`,
    });
    await markStale(work, [userId], 'orders');
  });
}
