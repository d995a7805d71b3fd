import type { WantedPackage } from '@mohar/domain/catalogue/pick-package';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { addUser } from '@mohar/server/src/accounts/users';
import type { OrderRow } from '@mohar/server/src/orders/grant';
import { refundOrder } from '@mohar/server/src/orders/refund-order';
import { confirmTransfer } from '@mohar/server/src/transfers/confirm-transfer';
import { openTransfer, reportTransfer } from '@mohar/server/src/transfers/send-transfer';
import { GRANTS, order } from '../acts/buy';
import { demoNumber } from '../logins';
import { daysAgo, type Stage, type Story } from '../stage';

const CALL: WantedPackage = { grants: 'call', variant: 'half_hour' };

async function send(
  stage: Stage,
  [serial, name]: [number, string],
  wanted: WantedPackage,
  sent: { utr: string; tdsInr?: number },
): Promise<OrderRow> {
  const payer = await addUser(stage, {
    role: 'applicant',
    name,
    phone: demoNumber(serial),
    state: 'Gujarat',
  });
  const placed = await order(stage, payer.id, wanted);
  await openTransfer(stage, placed);
  await reportTransfer(stage, placed, sent);
  return placed;
}

/** Leaves the operations desk a refund to pay by hand, a held charge and a transfer to confirm. */
export async function* transfers(stage: Stage): Story {
  const [paid, short, waiting] = ['HDFCN52027000101', '402718450936', 'ICICN52027000377'];
  yield daysAgo(stage, 4);
  const { id, amountInr } = await send(stage, [41, 'Farah Contractor'], CALL, { utr: paid });
  await confirmTransfer(stage, GRANTS, id, { utr: paid, receivedInr: amountInr });
  await refundOrder(stage, GRANTS, id, { reason: 'A discount that we had promised', amountInr: 10_000 });

  yield daysAgo(stage, 2);
  const underpaid = await send(stage, [42, 'Manoj Trivedi'], WATCH_PACKAGE, { utr: short });
  await confirmTransfer(stage, GRANTS, underpaid.id, {
    utr: short,
    receivedInr: underpaid.amountInr - 50_000,
    hold: true,
  });

  yield daysAgo(stage, 1);
  await send(stage, [43, 'Ila Desai'], WATCH_PACKAGE, { utr: waiting, tdsInr: 20_000 });
}
