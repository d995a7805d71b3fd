import { type InferType, mixed } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, shape, wholeNumber } from '../contract/fields';
import type { RefusalBody } from '../contract/refusal';
import { reply } from '../contract/reply';
import { feeBreakdown } from '../invoices/gst';
import { gstinField } from '../invoices/gstin';
import { phrase } from '../wording/phrase';
import { PAYMENT_WINDOWS } from './return-link';
import { ORDER_STATUSES, SETBACKS } from './status';

/** Whom the invoice is made out to, when that is not simply the account's holder. */
export const billingDetails = shape({
  gstin: optional(gstinField()),
  name: line(phrase('checkout.billing.name.missing'), 150),
  address: line(phrase('checkout.billing.address.missing'), 300),
});
export type Billing = InferType<typeof billingDetails>;

const itemFields = {
  /** Made by the app. A draft is paid for once. */
  draftId: id(),
  packageId: id(phrase('checkout.choosePackage')),
  /** Checked by the feature that the package belongs to. */
  intake: mixed(
    (value): value is Record<string, unknown> => typeof value === 'object' && !Array.isArray(value),
  )
    .typeError(phrase('input.notObject'))
    .required(phrase('input.notObject')),
};
const billing = billingDetails.nullable().optional().default(undefined);

const purchase = shape({ ...itemFields, billing });
export type PurchaseRequest = InferType<typeof purchase>;

export const MAX_BASKET_ITEMS = 100;

const basketRequest = shape({
  items: listOf(shape(itemFields), MAX_BASKET_ITEMS).min(1, phrase('basket.empty')),
  billing,
});
export type BasketRequest = InferType<typeof basketRequest>;

const quote = shape({
  title: reply.text,
  packageName: reply.text,
  summary: reply.list(shape({ label: reply.text, value: reply.text, wide: reply.flag.optional() })),
  warning: reply.text.nullable(),
  fees: feeBreakdown,
  /** What the package leaves out. */
  exclusions: reply.list(reply.text),
  /** A package that is due with this one, to follow it in a basket with an empty intake. */
  companionId: reply.id.nullable(),
  /** From the last order that had any, to save typing them again. */
  lastBilling: reply.json<Billing>().nullable(),
});
export type Quote = InferType<typeof quote>;

const basketQuote = shape({
  /** Each has a quote, or the reason why it cannot be bought. */
  items: reply.list(
    shape({ draftId: reply.id, quote: quote.nullable(), refusal: reply.json<RefusalBody>().nullable() }),
  ),
  /** For those that can. */
  amountInr: reply.paise,
});
export type BasketQuote = InferType<typeof basketQuote>;

export const orderFields = {
  id: reply.id,
  /** The same for all the orders that one charge pays for. */
  basketId: reply.id,
  packageId: reply.id,
  packageName: reply.text,
  title: reply.text,
  amountInr: reply.paise,
  govFeeInr: reply.paise,
  status: reply.oneOf(ORDER_STATUSES),
  setback: reply.oneOf(SETBACKS).nullable(),
  /** The order for the same draft that took this one's place. */
  supersededBy: reply.id.nullable(),
  matterId: reply.id.nullable(),
  /** The app path that shows what was bought. */
  link: reply.text.nullable(),
  pspReference: reply.text.nullable(),
  createdAt: reply.instant,
  paidAt: reply.instant.nullable(),
  /** In all. The order stays paid until this is its whole amount. */
  refundedInr: reply.paise,
  refundedAt: reply.instant.nullable(),
};

const order = shape({ ...orderFields, invoiceUrl: reply.text.nullable() });
export type Order = InferType<typeof order>;

export const orderParams = shape({ orderId: id() });
export const paiseField = wholeNumber(phrase('orders.wholePaise'), 0, 2_000_000_000);

export const ordersApi = {
  quote: endpoint({
    method: 'POST',
    path: '/quotes',
    summary: 'Check a purchase and break down its price, without ordering',
    roles: WHO_MAY.buy,
    body: purchase,
    response: quote,
  }),
  place: endpoint({
    method: 'POST',
    path: '/orders',
    summary: 'Order a package. An unchanged draft gets its pending order back',
    roles: WHO_MAY.buy,
    body: purchase,
    response: order,
  }),
  quoteBasket: endpoint({
    method: 'POST',
    path: '/quotes/baskets',
    summary: 'Check several purchases and total them. One that is refused does not stop the rest',
    roles: WHO_MAY.buy,
    body: basketRequest,
    response: basketQuote,
  }),
  placeBasket: endpoint({
    method: 'POST',
    path: '/orders/baskets',
    summary: 'Order several packages, all or none. Paying any of its orders pays for them all',
    roles: WHO_MAY.buy,
    body: basketRequest,
    response: shape({ orders: reply.list(order), amountInr: reply.paise }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orders/:orderId',
    summary: 'An order and how its payment stands',
    roles: WHO_MAY.buy,
    params: orderParams,
    response: order,
  }),
  startPayment: endpoint({
    method: 'POST',
    path: '/orders/:orderId/payments',
    summary: 'Open a payment page for a pending order',
    roles: WHO_MAY.buy,
    params: orderParams,
    body: shape({ window: choice(PAYMENT_WINDOWS) }),
    response: shape({ pageUrl: reply.text }),
  }),
  lookUp: endpoint({
    method: 'POST',
    path: '/orders/:orderId/look-up',
    summary: 'Ask the payment provider about an order now',
    roles: WHO_MAY.buy,
    params: orderParams,
    response: order,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/orders/:orderId/cancel',
    summary: 'Close an unpaid order whose draft was changed or discarded. A paid one stays as it is',
    roles: WHO_MAY.buy,
    params: orderParams,
    response: order,
  }),
};
