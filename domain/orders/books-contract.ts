import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { askedWhen } from '../intake/fields';
import { phrase } from '../wording/phrase';
import { orderFields, orderParams, paiseField } from './contract';
import { HOLDS, ORDER_STATUSES, REFUND_CAUSES, REFUND_STATES, SETTLEMENTS } from './status';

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

export const booksApi = {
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
    params: orderParams,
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
