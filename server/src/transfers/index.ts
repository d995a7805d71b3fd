import { conflict } from '@mohar/domain/contract/refusal';
import { acceptsPayment } from '@mohar/domain/orders/status';
import { type BankAccount, type Transfer, transfersApi } from '@mohar/domain/transfers/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { readOwnOrder } from '../orders/find-orders';
import type { Grants } from '../orders/grant';
import { heldPaymentSettled } from '../orders/hooks';
import type { FeatureHost } from '../platform/feature-host';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';
import { confirmTransfer, denyTransfer } from './confirm-transfer';
import { correctUtr } from './correct-utr';
import { findNearDeadline, findTransfer, listTransfers, type TransferRow } from './find-transfers';
import { followHeldPayment } from './follow-held';
import { renderProforma } from './render-proforma';
import { openTransfer, reportTransfer } from './send-transfer';

export function registerTransfers(
  { routes, hooks, links, ports, settings }: FeatureHost,
  grants: Grants,
): void {
  function requireBank(): BankAccount {
    if (!settings.bank) throw conflict('no_transfers', phrase('transfers.notTaken'));
    return settings.bank;
  }
  async function forBuyer(
    work: Work,
    { payer, utrs, ...transfer }: TransferRow,
  ): Promise<Sendable<Transfer>> {
    return { ...transfer, bank: requireBank(), nearDueOn: await findNearDeadline(work, transfer.orderId) };
  }

  routes.handle(transfersApi.ways, async () => ({
    gateway: Boolean(ports.payments),
    transfer: Boolean(settings.bank),
  }));
  routes.handle(transfersApi.open, async ({ work, actor, params }) => {
    requireBank();
    return forBuyer(work, await openTransfer(work, await readOwnOrder(work, actor.id, params.orderId)));
  });
  routes.handle(transfersApi.get, async ({ work, actor, params }) => {
    const order = await readOwnOrder(work, actor.id, params.orderId);
    const transfer = await findTransfer(work, order.basketId);
    // Nobody should be asked to send money that could only be held.
    const isVoid = transfer?.state === 'awaited' && !acceptsPayment(order);
    return { transfer: transfer && !isVoid ? await forBuyer(work, transfer) : null };
  });
  routes.handle(transfersApi.report, async ({ work, actor, params, body }) =>
    reportTransfer(work, await readOwnOrder(work, actor.id, params.orderId), body),
  );
  routes.handle(transfersApi.proformaLink, async ({ work, actor, params }) => {
    const { basketId } = await readOwnOrder(work, actor.id, params.orderId);
    return links.make(transfersApi.proforma, { params: { orderId: basketId } }, work);
  });
  routes.handle(transfersApi.proforma, ({ work, params }) =>
    renderProforma(work, settings.seller, requireBank(), params.orderId),
  );

  routes.handle(transfersApi.list, ({ work, query }) => listTransfers(work, query));
  routes.handle(transfersApi.confirm, ({ work, params, body }) =>
    confirmTransfer(work, grants, params.orderId, body),
  );
  routes.handle(transfersApi.correctUtr, ({ work, body }) => correctUtr(work, body));
  routes.handle(transfersApi.deny, ({ work, params, body }) => denyTransfer(work, params.orderId, body.utr));
  hooks.on(heldPaymentSettled, followHeldPayment);
}
