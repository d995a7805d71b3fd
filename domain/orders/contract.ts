import { type InferType, mixed } from 'yup';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { feeBreakdown } from '../invoices/gst';
import { gstinField } from '../invoices/gstin';
import { PAYMENT_WINDOWS } from './return-link';
import { ORDER_STATUSES, REFUND_CAUSES, SETBACKS } from './status';

/** Whom the invoice is made out to, when that is not simply the account's holder. */
export const billingDetails = shape({
  gstin: optional(gstinField()),
  name: line('Enter the name for the invoice', 150),
  address: line('Enter the billing address', 300),
});
export type Billing = InferType<typeof billingDetails>;

const purchase = shape({
  /** Made by the app. A draft is paid for once. */
  draftId: id(),
  packageId: id('Choose a package'),
  /** Checked by the feature that the package belongs to. */
  intake: mixed(
    (value): value is Record<string, unknown> => typeof value === 'object' && !Array.isArray(value),
  )
    .typeError('Must be an object')
    .required('Must be an object'),
  billing: billingDetails.nullable().optional().default(undefined),
});
export type PurchaseRequest = InferType<typeof purchase>;

const quote = shape({
  title: reply.text,
  packageName: reply.text,
  summary: reply.list(shape({ label: reply.text, value: reply.text, wide: reply.flag.optional() })),
  warning: reply.text.nullable(),
  fees: feeBreakdown,
  /** From the last order that had any, to save typing them again. */
  lastBilling: reply.json<Billing>().nullable(),
});
export type Quote = InferType<typeof quote>;

const orderFields = {
  id: reply.id,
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
  refundedAt: reply.instant.nullable(),
};

const order = shape({ ...orderFields, invoiceUrl: reply.text.nullable() });
export type Order = InferType<typeof order>;

const orderForAdmin = shape({ ...orderFields, userId: reply.id, refundReason: reply.text.nullable() });
export type OrderForAdmin = InferType<typeof orderForAdmin>;

const refund = shape({
  reference: reply.text,
  orderId: reply.id.nullable(),
  amountInr: reply.paise,
  cause: reply.oneOf(REFUND_CAUSES),
  explanation: reply.text,
  receivedAt: reply.instant,
  /** Null until the provider has accepted the refund. */
  refundedAt: reply.instant.nullable(),
});
export type Refund = InferType<typeof refund>;

const params = shape({ orderId: id() });

export const ordersApi = {
  quote: endpoint({
    method: 'POST',
    path: '/quotes',
    summary: 'Check a purchase and break down its price, without ordering',
    roles: ['applicant'],
    body: purchase,
    response: quote,
  }),
  place: endpoint({
    method: 'POST',
    path: '/orders',
    summary: 'Order a package. An unchanged draft gets its pending order back',
    roles: ['applicant'],
    body: purchase,
    response: order,
  }),
  get: endpoint({
    method: 'GET',
    path: '/orders/:orderId',
    summary: 'An order and how its payment stands',
    roles: ['applicant'],
    params,
    response: order,
  }),
  startPayment: endpoint({
    method: 'POST',
    path: '/orders/:orderId/payments',
    summary: 'Open a payment page for a pending order',
    roles: ['applicant'],
    params,
    body: shape({ window: choice(PAYMENT_WINDOWS) }),
    response: shape({ pageUrl: reply.text }),
  }),
  lookUp: endpoint({
    method: 'POST',
    path: '/orders/:orderId/look-up',
    summary: 'Ask the payment provider about an order now',
    roles: ['applicant'],
    params,
    response: order,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/orders/:orderId/cancel',
    summary: 'Close an unpaid order whose draft has changed. A paid one stays as it is',
    roles: ['applicant'],
    params,
    response: order,
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/orders',
    summary: 'Orders, newest first',
    roles: ['admin'],
    query: shape({
      status: optional(choice(ORDER_STATUSES)),
      userId: optional(id()),
      pspReference: optional(line('Give the payment reference')),
      ...pageQuery,
    }),
    response: reply.page(orderForAdmin),
  }),
  refund: endpoint({
    method: 'POST',
    path: '/admin/orders/:orderId/refund',
    summary: 'Refund a whole order, issue its credit note and end what it bought',
    roles: ['admin'],
    params,
    body: shape({ reason: line('Give the reason, which the client will see', 300) }),
    response: orderForAdmin,
  }),
  listRefunds: endpoint({
    method: 'GET',
    path: '/admin/refunds',
    summary: 'Stray charges and refunded orders, newest first. `owed` keeps those not yet returned',
    roles: ['admin'],
    query: shape({ owed: optional(yesOrNo()), ...pageQuery }),
    response: reply.page(refund),
  }),
};

export const paymentsApi = {
  confirm: endpoint({
    method: 'POST',
    path: '/payments/confirmations',
    summary: "The payment provider's signed confirmation, in its own format",
    roles: 'public',
    response: reply.nothing,
  }),
  returnPage: endpoint({
    method: 'GET',
    path: '/payments/return/:window/:draftId/:orderId',
    summary: 'Leads the payer back to Checkout. It neither reads nor changes the order',
    roles: 'public',
    params: shape({ window: choice(PAYMENT_WINDOWS), draftId: id(), orderId: id() }),
    response: 'text/html',
  }),
};
