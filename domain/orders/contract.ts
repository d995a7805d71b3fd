import { type InferType, mixed } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import type { RefusalBody } from '../contract/refusal';
import { reply } from '../contract/reply';
import { askedWhen } from '../intake/fields';
import { feeBreakdown } from '../invoices/gst';
import { gstinField } from '../invoices/gstin';
import { phrase } from '../wording/phrase';
import { PAYMENT_WINDOWS } from './return-link';
import { HOLDS, ORDER_STATUSES, REFUND_CAUSES, REFUND_STATES, SETBACKS, SETTLEMENTS } from './status';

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

const orderFields = {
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

const adminFields = { ...orderFields, userId: reply.id, refundReason: reply.text.nullable() };
const orderForAdmin = shape(adminFields);
export type OrderForAdmin = InferType<typeof orderForAdmin>;

const refund = shape({
  id: reply.text,
  state: reply.oneOf(REFUND_STATES),
  /** Why it failed, or the bank's reference for one paid by hand. */
  note: reply.text.nullable(),
  reference: reply.text,
  orderId: reply.id.nullable(),
  clientName: reply.text.nullable(),
  amountInr: reply.paise,
  cause: reply.oneOf(REFUND_CAUSES),
  explanation: reply.text,
  receivedAt: reply.instant,
  /** Null until the provider has completed the refund. */
  refundedAt: reply.instant.nullable(),
});
export type Refund = InferType<typeof refund>;

const heldPayment = shape({
  reference: reply.text,
  /** The order's id as the provider gave it. */
  namedOrder: reply.text,
  /** Whose order that is, if it is known. */
  clientName: reply.text.nullable(),
  amountInr: reply.paise,
  /** Deducted at source from a transfer. It counts towards an order's price. */
  tdsInr: reply.paise,
  /** What all the transfers held from this client come to, with their TDS. */
  heldInr: reply.paise,
  receivedAt: reply.instant,
  hold: reply.oneOf(HOLDS),
  /** The order that it was applied to. */
  orderId: reply.id.nullable(),
});
export type HeldPayment = InferType<typeof heldPayment>;

const params = shape({ orderId: id() });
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
    params,
    response: order,
  }),
  startPayment: endpoint({
    method: 'POST',
    path: '/orders/:orderId/payments',
    summary: 'Open a payment page for a pending order',
    roles: WHO_MAY.buy,
    params,
    body: shape({ window: choice(PAYMENT_WINDOWS) }),
    response: shape({ pageUrl: reply.text }),
  }),
  lookUp: endpoint({
    method: 'POST',
    path: '/orders/:orderId/look-up',
    summary: 'Ask the payment provider about an order now',
    roles: WHO_MAY.buy,
    params,
    response: order,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/orders/:orderId/cancel',
    summary: 'Close an unpaid order whose draft was changed or discarded. A paid one stays as it is',
    roles: WHO_MAY.buy,
    params,
    response: order,
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/orders',
    summary: 'Orders, newest first',
    roles: WHO_MAY.keepBooks,
    query: shape({
      status: optional(choice(ORDER_STATUSES)),
      userId: optional(id()),
      pspReference: optional(line(phrase('orders.desk.reference'))),
      /** A client's name, a payment reference or a UTR. */
      search: optional(line(phrase('orders.desk.search'))),
      /** Keeps the first order of each basket that would still take a payment of this amount. */
      payableInr: optional(paiseField),
      ...pageQuery,
    }),
    response: reply.page(
      shape({
        ...adminFields,
        clientName: reply.text,
        /** The references of all its instalments. */
        paidBy: reply.text.nullable(),
      }),
    ),
  }),
  refund: endpoint({
    method: 'POST',
    path: '/admin/orders/:orderId/refund',
    summary: 'Refund an order, or `amountInr` of it, with a credit note. A whole refund ends what it bought',
    roles: WHO_MAY.keepBooks,
    params,
    body: shape({
      reason: line(phrase('refunds.desk.reason'), 300),
      amountInr: optional(paiseField.min(100, phrase('refunds.desk.least'))),
      /** How much of the amount is government fee. */
      govFeeInr: optional(paiseField),
      /** What had been refunded before, so that a repeated request for a part pays nothing. */
      refundedInr: optional(paiseField),
    }),
    response: orderForAdmin,
  }),
  listRefunds: endpoint({
    method: 'GET',
    path: '/admin/refunds',
    summary: 'Stray charges and refunded orders, newest first. `owed` keeps those not yet returned',
    roles: WHO_MAY.keepBooks,
    query: shape({ owed: optional(yesOrNo()), ...pageQuery }),
    response: reply.page(refund),
  }),
  settleRefund: endpoint({
    method: 'POST',
    path: '/admin/refunds/settlements',
    summary:
      'Settle a refund: send a failed one again or, with `bankReference`, record that it was paid by hand',
    roles: WHO_MAY.keepBooks,
    body: shape({
      refund: line(phrase('refunds.desk.id')),
      bankReference: optional(line(phrase('refunds.desk.bankReference'))),
    }),
    response: reply.nothing,
  }),
  listHeld: endpoint({
    method: 'GET',
    path: '/admin/held-payments',
    summary: 'Charges that could pay for no order. By default, those not yet settled, oldest first',
    roles: WHO_MAY.keepBooks,
    query: shape({ hold: optional(choice(HOLDS)), ...pageQuery }),
    response: reply.page(heldPayment),
  }),
  settleHeld: endpoint({
    method: 'POST',
    path: '/admin/held-payments/settlements',
    summary:
      'Settle a held charge: refund it, keep it, or pay an order with it and, if short, the client’s other held transfers',
    roles: WHO_MAY.keepBooks,
    body: shape({
      reference: line(phrase('orders.desk.reference')),
      hold: choice(SETTLEMENTS),
      orderId: askedWhen('hold', (hold) => hold === 'applied', id(phrase('orders.desk.order'))),
    }),
    response: heldPayment,
  }),
};

const returnPage = {
  path: '/payments/return/:window/:draftId/:orderId',
  summary: 'Leads the payer back to Checkout. It neither shows nor changes the order',
  roles: 'public',
  params: shape({ window: choice(PAYMENT_WINDOWS), draftId: id(), orderId: id() }),
  response: 'text/html',
} as const;

export const paymentsApi = {
  confirm: endpoint({
    method: 'POST',
    path: '/payments/confirmations',
    summary: "The payment provider's signed confirmation, in its own format",
    roles: 'public',
    response: reply.nothing,
  }),
  launchPage: endpoint({
    method: 'GET',
    path: '/payments/launch/:orderId',
    summary: "Posts the provider's form, or runs its script, for an order's latest attempt",
    roles: 'signed_link',
    params,
    response: 'text/html',
  }),
  returnPage: endpoint({ method: 'GET', ...returnPage }),
  returnByPost: endpoint({ method: 'POST', ...returnPage }),
};
