import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import type { transfersApi } from '@mohar/domain/transfers/contract';
import { nextStepOf } from '@mohar/domain/transfers/wording';
import { referenceOf } from '@mohar/domain/transfers/reference';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { notify } from '../notifications/notify';
import { lockOrder } from '../orders/find-orders';
import type { Grants, OrderRow } from '../orders/grant';
import { applyInstalments, findInstalments, tdsIn } from '../orders/instalments';
import { tellOfExcess } from '../orders/notices';
import { oweByHand } from '../orders/refund-charges';
import { logChange } from '../platform/admin-log';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { readDueUnder, readTransfer, type TransferRow } from './find-transfers';
import { requireLawfulTds } from './send-transfer';

type Charge = { reference: string; namedOrder: string; amountInr: number; tdsInr: number };
type Verdict = { state: 'confirmed' | 'held' | 'not_found'; utr: string; tdsInr?: number };
type Judge = (work: Work, transfer: TransferRow, order: OrderRow) => Promise<Verdict | null>;

/** Records what the accounts staff found. A repeat gives no verdict, and changes nothing. */
function decide(work: Work, orderId: string, entered: object, judge: Judge): Promise<TransferRow> {
  return inTransaction(work, async (work) => {
    const order = await lockOrder(work, orderId);
    if (!order) throw notFound('order');
    const transfer = await readTransfer(work, orderId);
    const verdict = await judge(work, transfer, order);
    if (!verdict) return transfer;
    const { state } = verdict;
    await work.db.updateTable('transfers').set(verdict).where('orderId', '=', orderId).execute();
    const decided = await readTransfer(work, orderId);
    if (state !== 'confirmed') {
      await notify(work, {
        userId: order.userId,
        topic: 'payments',
        title: phrase('transfers.state', { state }),
        body: nextStepOf(decided),
        link: order.link ?? `/checkout/${order.draftId}?orderId=${order.id}`,
        mail: true,
      });
    }
    await markStale(work, [order.userId], 'orders');
    await logChange(work, transfer, { ...decided, ...entered }, { about: order.userId });
    return decided;
  });
}

/** While money is only held, entering its UTR again for the same order corrects its figures. */
async function recordCharge(
  { db, now }: Work,
  charge: Charge,
): Promise<'recorded' | 'already_held' | 'already_spent'> {
  const { reference, namedOrder, amountInr, tdsInr } = charge;
  const isNew = await db
    .insertInto('paymentResults')
    .values({ ...charge, outcome: 'paid', hold: 'held', isTransfer: true, receivedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reference')
    .executeTakeFirst();
  if (isNew) return 'recorded';
  const known = await db
    .selectFrom('paymentResults')
    .selectAll()
    .where('reference', '=', reference)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  const isOwn = known?.namedOrder === namedOrder && known.hold !== 'refunded' && known.hold !== 'kept';
  if (isOwn && known.amountInr === amountInr && known.tdsInr === tdsInr)
    return known.hold === 'held' ? 'already_held' : 'already_spent';
  if (known?.hold !== 'held' && known?.hold !== 'kept') throw conflict('utr_used', say('transfers.utr.used'));
  if (!isOwn) throw conflict('utr_used', say('transfers.utr.held'));
  await db.updateTable('paymentResults').set(charge).where('reference', '=', reference).execute();
  return 'recorded';
}

/** Money that cannot pay for its order joins the held payments, since only the firm's bank could send it back. */
export function confirmTransfer(
  work: Work,
  grants: Grants,
  orderId: string,
  { utr, receivedInr, ...found }: InputOf<typeof transfersApi.confirm>['body'],
): Promise<TransferRow> {
  const [reference, tdsInr, excessInr] = [referenceOf(utr), found.tdsInr ?? 0, found.excessInr ?? 0];
  if (excessInr >= receivedInr) throw invalidFields({ excessInr: say('transfers.excess.tooMuch') });
  const charge = { reference, namedOrder: orderId, amountInr: receivedInr, tdsInr };
  return decide(work, orderId, { reference, receivedInr }, async (work, transfer, order) => {
    const isPaid = transfer.state === 'confirmed';
    const paidUnder = { state: 'confirmed', utr: transfer.utr ?? '' } as const;
    if (isPaid && transfer.utr !== utr && !found.hold)
      throw conflict('changed', say('transfers.confirmedAs', paidUnder));
    const entry = await recordCharge(work, charge);
    if (entry === 'already_spent') return null;
    const instalments = await findInstalments(work, order, { ...charge, amountInr: receivedInr - excessInr });
    const allTds = tdsIn(instalments ?? [charge]);
    requireLawfulTds(allTds, transfer);
    if (!instalments && !found.hold) {
      const given = receivedInr + tdsInr;
      // Money that covers the price alone needs none of the held parts.
      const amount =
        given > transfer.amountInr ? transfer.amountInr : await readDueUnder(work, orderId, reference);
      throw invalidFields({ receivedInr: say('transfers.mismatch', { given, amount }) }, { dueInr: amount });
    }
    if (!instalments || (await applyInstalments(work, grants, order, instalments))) {
      if (entry === 'already_held') return null;
      return isPaid ? paidUnder : { state: 'held', utr, tdsInr };
    }
    await work.db
      .updateTable('paymentResults')
      .set({ hold: null, orderId })
      .where('reference', '=', reference)
      .execute();
    if (excessInr) {
      await oweByHand(work, { reference, orderId, amountInr: excessInr, cause: 'wrong_amount' });
      await tellOfExcess(work, order, excessInr);
    }
    return { state: 'confirmed', utr, tdsInr: allTds };
  });
}

export function denyTransfer(work: Work, orderId: string, utr: string): Promise<TransferRow> {
  return decide(work, orderId, {}, async (_work, transfer) => {
    if (transfer.utr === utr && transfer.state === 'not_found') return null;
    if (transfer.utr !== utr || transfer.state !== 'reported')
      throw conflict('changed', say('transfers.changed'));
    return { state: 'not_found', utr };
  });
}
