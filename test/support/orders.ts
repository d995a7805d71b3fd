import type { Ending } from '@mohar/dev/stand-ins/payment-provider';
import type { WantedPackage } from '@mohar/domain/catalogue/pick-package';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { type Order, ordersApi } from '@mohar/domain/orders/contract';
import { findPackage } from '@mohar/server/src/catalogue/find-packages';
import type { Person } from './client';
import type { TestServer } from './server';

export const MARK_PACKAGE = { grants: 'filing', variant: 'mark', feeTier: 'small' } as const;

/** The body of a quote or an order, for a new draft. */
export async function orderBody(server: TestServer, wanted: WantedPackage, intake: object = {}) {
  const offer = await findPackage(server.beginWork(), wanted);
  if (!offer) throw new Error(`No package fits ${JSON.stringify(wanted)}`);
  return { draftId: crypto.randomUUID(), packageId: offer.id, intake };
}

export async function placeOrder(
  server: TestServer,
  person: Person,
  wanted: WantedPackage,
  intake: object = {},
) {
  return person.call(ordersApi.place, { body: await orderBody(server, wanted, intake) });
}

export async function openPaymentPage(person: Person, orderId: string) {
  return (await person.call(ordersApi.startPayment, { params: { orderId }, body: { window: 'popup' } }))
    .pageUrl;
}

/** Opens a payment page, pays or declines there, and gives the order as it then stands. */
export async function pay(server: TestServer, person: Person, orderId: string, ending?: Ending) {
  const { payments } = server.standIns;
  const response = await payments.confirm(payments.finish(await openPaymentPage(person, orderId), ending));
  if (!response.ok) throw new Error(`The confirmation was answered with ${response.status}`);
  return person.call(ordersApi.get, { params: { orderId } });
}

/** `matterId` is null for a purchase that has no matter. */
export async function buy(server: TestServer, person: Person, wanted: WantedPackage, intake: object = {}) {
  const order = await pay(server, person, (await placeOrder(server, person, wanted, intake)).id);
  if (order.status !== 'paid') throw new Error(`The order is ${order.status}: ${order.setback}`);
  return order as Order & { link: string; matterId: string; pspReference: string };
}

export async function refund(server: TestServer, orderId: string, reason = 'The client asked for it') {
  return (await server.admin()).call(booksApi.refund, { params: { orderId }, body: { reason } });
}
