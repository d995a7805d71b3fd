import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { keepTranslation } from '@mohar/domain/contract/translations';
import { GRANT_KINDS } from '@mohar/domain/catalogue/kinds';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { type BasketRequest, ordersApi } from '@mohar/domain/orders/contract';
import { paymentsApi } from '@mohar/domain/orders/payments-contract';
import type { FastifyBaseLogger } from 'fastify';
import { listPackages } from '../catalogue/find-packages';
import type { FeatureHost } from '../platform/feature-host';
import type { Work } from '../platform/work';
import type { Payments } from '../ports/payments';
import { type Basket, totalOf } from './basket';
import { cancelOrder, timeOutOverdueOrders } from './close-orders';
import { listOrders, readOwnOrder } from './find-orders';
import type { Grants } from './grant';
import { listHeldPayments, settleHeldPayment } from './held-payments';
import { launchPayment } from './launch-page';
import {
  lookUpJob,
  lookUpOrder,
  lookUpOtherDrafts,
  lookUpOwnOrder,
  queueDueLookUps,
} from './look-up-payments';
import { listRefunds, settleRefund } from './manage-refunds';
import { orderForBuyer, orderForStaff } from './order-views';
import { placeBasket } from './place-order';
import { facingUser, requirePayments } from './provider';
import { quoteBasket, quotePurchase } from './quote-purchase';
import { receiveConfirmations } from './receive-confirmations';
import { refundJob, requeueOwedRefunds, sendRefund } from './refund-charges';
import { refundOrder } from './refund-order';
import { startPayment } from './start-payment';

export function registerOrders(host: FeatureHost, grants: Grants): void {
  const { routes, jobs, links, ports, settings } = host;
  const shop = { grants, seller: settings.seller };
  const sellable = GRANT_KINDS.filter((kind) => grants[kind]);
  const payments = (): Payments => requirePayments(ports.payments);
  function requireWayToPay(): void {
    if (!settings.bank) payments();
  }

  routes.handle(catalogueApi.list, async ({ work, query }) => {
    const page = await listPackages(work, query, sellable);
    return { ...page, items: page.items.map((offer) => keepTranslation(offer, query.language)) };
  });
  routes.handle(ordersApi.quote, ({ work, actor, body }) => {
    requireWayToPay();
    return quotePurchase(work, shop, actor.accountId, body);
  });
  routes.handle(ordersApi.quoteBasket, ({ work, actor, body }) => {
    requireWayToPay();
    return quoteBasket(work, shop, actor.accountId, body);
  });
  async function place(
    work: Work,
    userId: string,
    basket: BasketRequest,
    log: FastifyBaseLogger,
  ): Promise<Basket> {
    requireWayToPay();
    const first = { userId, draftId: String(basket.items[0]?.draftId) };
    await lookUpOtherDrafts(work, facingUser(ports.payments, log), grants, first);
    return placeBasket(work, shop, userId, basket);
  }
  routes.handle(ordersApi.place, async ({ work, actor, body: { billing, ...item }, request }) => {
    const [order] = await place(work, actor.accountId, { items: [item], billing }, request.log);
    return orderForBuyer(order, links, work);
  });
  routes.handle(ordersApi.placeBasket, async ({ work, actor, body, request }) => {
    const basket = await place(work, actor.accountId, body, request.log);
    return { orders: basket.map((order) => orderForBuyer(order, links, work)), amountInr: totalOf(basket) };
  });
  routes.handle(ordersApi.get, async ({ work, actor, params }) =>
    orderForBuyer(await readOwnOrder(work, actor.id, params.orderId), links, work),
  );
  routes.handle(ordersApi.cancel, async ({ work, actor, params }) =>
    orderForBuyer(await cancelOrder(work, actor.accountId, params.orderId), links, work),
  );
  routes.handle(ordersApi.startPayment, async ({ work, actor, params, body, request }) => {
    const order = await readOwnOrder(work, actor.id, params.orderId);
    return startPayment(work, facingUser(payments(), request.log), grants, order, {
      publicUrl: settings.publicUrl,
      links,
      window: body.window,
    });
  });
  routes.handle(ordersApi.lookUp, async ({ work, actor, params, request }) => {
    const order = await readOwnOrder(work, actor.id, params.orderId);
    const settled = await lookUpOwnOrder(work, facingUser(ports.payments, request.log), grants, order);
    return orderForBuyer(settled, links, work);
  });

  receiveConfirmations(host, grants);
  routes.handle(paymentsApi.launchPage, ({ work, reply, params }) =>
    launchPayment(work, reply, params.orderId),
  );

  routes.handle(booksApi.listAll, ({ work, actor, query }) => listOrders(work, actor, query));
  routes.handle(booksApi.refund, async ({ work, actor, params, body }) =>
    orderForStaff(await refundOrder(work, grants, params.orderId, body), actor),
  );
  routes.handle(booksApi.listRefunds, ({ work, query }) => listRefunds(work, query));
  routes.handle(booksApi.settleRefund, ({ work, body }) => settleRefund(work, body));
  routes.handle(booksApi.listHeld, ({ work, query }) => listHeldPayments(work, query));
  routes.handle(booksApi.settleHeld, ({ work, body }) => settleHeldPayment(work, grants, body));

  jobs.handle(lookUpJob, async (work, { id }) => lookUpOrder(work, payments(), grants, id));
  jobs.handle(refundJob, (work, { reference, id = reference }) => sendRefund(work, payments(), id));
  jobs.sweep('orders.time-out', timeOutOverdueOrders);
  jobs.sweep('orders.queue-look-ups', queueDueLookUps);
  jobs.sweep('orders.requeue-refunds', requeueOwedRefunds);
}
