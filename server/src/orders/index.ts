import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { GRANT_KINDS } from '@mohar/domain/catalogue/kinds';
import { ordersApi, paymentsApi } from '@mohar/domain/orders/contract';
import { listPackages } from '../catalogue/find-packages';
import type { FeatureHost } from '../platform/feature-host';
import type { Payments } from '../ports/payments';
import { cancelOrder, timeOutOverdueOrders } from './close-orders';
import { listOrders, readOwnOrder } from './find-orders';
import type { Grants } from './grant';
import { lookUpJob, lookUpOwnOrder, queueDueLookUps } from './look-up-payments';
import { orderForAdmin, orderForBuyer } from './order-views';
import { placeOrder } from './place-order';
import { facingUser, requirePayments } from './provider';
import { quotePurchase } from './quote-purchase';
import { receiveConfirmations } from './receive-confirmations';
import { listRefunds, refundJob, requeueOwedRefunds, sendRefund } from './refund-charges';
import { refundOrder } from './refund-order';
import { sendPayerBack } from './return-page';
import { settlePayments } from './settle-payment';
import { startPayment } from './start-payment';

export function registerOrders(host: FeatureHost, grants: Grants): void {
  const { routes, jobs, links, ports, settings } = host;
  const shop = { grants, seller: settings.seller };
  const sellable = GRANT_KINDS.filter((kind) => grants[kind]);
  const payments = (): Payments => requirePayments(ports.payments);

  routes.handle(catalogueApi.list, ({ work, query }) => listPackages(work, query, sellable));
  routes.handle(ordersApi.quote, ({ work, actor, body }) => {
    requirePayments(ports.payments);
    return quotePurchase(work, shop, actor.id, body);
  });
  routes.handle(ordersApi.place, async ({ work, actor, body }) => {
    requirePayments(ports.payments);
    return orderForBuyer(await placeOrder(work, shop, actor.id, body), links, work.now);
  });
  routes.handle(ordersApi.get, async ({ work, actor, params }) =>
    orderForBuyer(await readOwnOrder(work, actor.id, params.orderId), links, work.now),
  );
  routes.handle(ordersApi.cancel, async ({ work, actor, params }) =>
    orderForBuyer(await cancelOrder(work, actor.id, params.orderId), links, work.now),
  );
  routes.handle(ordersApi.startPayment, async ({ work, actor, params, body, request }) => {
    const order = await readOwnOrder(work, actor.id, params.orderId);
    return startPayment(work, facingUser(payments(), request.log), order, {
      publicUrl: settings.publicUrl,
      window: body.window,
    });
  });
  routes.handle(ordersApi.lookUp, async ({ work, actor, params, request }) => {
    const order = await readOwnOrder(work, actor.id, params.orderId);
    const settled = await lookUpOwnOrder(work, facingUser(payments(), request.log), grants, order);
    return orderForBuyer(settled, links, work.now);
  });

  receiveConfirmations(host, grants);
  routes.handle(paymentsApi.returnPage, async ({ reply, params }) =>
    sendPayerBack(reply, settings.webUrl, params),
  );

  routes.handle(ordersApi.listAll, ({ work, query }) => listOrders(work, query));
  routes.handle(ordersApi.refund, async ({ work, params, body }) =>
    orderForAdmin(await refundOrder(work, grants, params.orderId, body.reason)),
  );
  routes.handle(ordersApi.listRefunds, ({ work, query }) => listRefunds(work, query));

  jobs.handle(lookUpJob, async (work, { id }) => settlePayments(work, grants, await payments().lookUp(id)));
  jobs.handle(refundJob, (work, { reference }) => sendRefund(work, payments(), reference));
  jobs.sweep('orders.time-out', timeOutOverdueOrders);
  jobs.sweep('orders.queue-look-ups', queueDueLookUps);
  jobs.sweep('orders.requeue-refunds', requeueOwedRefunds);
}
