import type { FeeBasis } from '@mohar/domain/catalogue/pick-package';
import { line, shape } from '@mohar/domain/contract/fields';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict } from '@mohar/domain/contract/refusal';
import { lines } from '@mohar/domain/wording/compose';
import { registerCatalogue } from '@mohar/server/src/catalogue/index';
import { requireFittingPackage } from '@mohar/server/src/catalogue/require-fitting-package';
import { registerInvoices } from '@mohar/server/src/invoices/index';
import { registerNotifications } from '@mohar/server/src/notifications/index';
import { notify } from '@mohar/server/src/notifications/notify';
import type { Grant, OrderRow } from '@mohar/server/src/orders/grant';
import { registerOrders } from '@mohar/server/src/orders/index';
import type { FeatureHost } from '@mohar/server/src/platform/feature-host';
import type { Work } from '@mohar/server/src/platform/work';
import { registerSpending } from '@mohar/server/src/spending/index';

// Written in the order's transaction, so a test sees only what was committed.
function record(work: Work, title: string, order: OrderRow) {
  return notify(work, {
    userId: order.userId,
    topic: 'matters',
    title: lines(title),
    body: lines(order.title),
    link: '/',
  });
}

/** A grant that does as its intake says: `{ title, claim?, due?, refuse? }`. */
export const recordingGrant: Grant = {
  async check(work, { offer, intake }) {
    const { title: typed, ...rest } = intake as { title: unknown; claim?: string; due?: FeeBasis };
    const { title } = parseInput(shape({ title: line('Enter the title') }), { title: typed }, work);
    await requireFittingPackage(work, offer, rest.due ?? {}, 'Another fee is due.');
    return {
      intake: { title, ...rest },
      title,
      summary: [{ label: 'Title', value: title }],
      claim: rest.claim,
    };
  },
  async fulfil(work, order) {
    await record(work, 'granted', order);
    if ((order.intake as { refuse?: boolean }).refuse) throw conflict('gone', 'It has gone');
    return { link: `/things/${order.id}` };
  },
  revoke: (work, order) => record(work, 'revoked', order),
};

/** Takes the place of the server's own list of features, to test money apart from what it buys. */
export function moneyFeatures(host: FeatureHost) {
  registerNotifications(host);
  registerCatalogue(host);
  registerOrders(host, { filing: recordingGrant, add_on: recordingGrant, call: recordingGrant });
  registerInvoices(host);
  registerSpending(host);
}
