import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, digits, id, line, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { paiseField } from '../orders/contract';
import { phrase } from '../wording/phrase';

/** `held` is money that arrived but could not pay for its order. */
const TRANSFER_STATES = ['awaited', 'reported', 'not_found', 'confirmed', 'held'] as const;

const bankAccount = shape({
  name: reply.text,
  number: reply.text,
  ifsc: reply.text,
  upiId: reply.text.nullable(),
});
export type BankAccount = InferType<typeof bankAccount>;

const transferFields = {
  /** The first of its basket. */
  orderId: reply.id,
  code: reply.text,
  state: reply.oneOf(TRANSFER_STATES),
  /** The whole basket's price, before any tax is deducted. */
  amountInr: reply.paise,
  utr: reply.text.nullable(),
  tdsInr: reply.paise,
  /** Earlier transfers that are held from this payer, with their TDS. 0 unless a further one could complete the price. */
  heldInr: reply.paise,
  createdAt: reply.instant,
};

const transfer = shape({
  ...transferFields,
  bank: bankAccount,
  /** A deadline that could pass before the transfer is confirmed. */
  nearDueOn: reply.day.nullable(),
});
export type Transfer = InferType<typeof transfer>;

const transferForStaff = shape({
  ...transferFields,
  payer: reply.text,
  /** Of all the money that paid for it, or is held for it. */
  utrs: reply.list(reply.text),
});
export type TransferForStaff = InferType<typeof transferForStaff>;

/** 12 digits for UPI and IMPS, 16 characters for NEFT and 22 for RTGS. */
export const utrField = digits(phrase('transfers.utr.invalid'), /^[A-Z\d]{12,22}$/).transform(
  (value: unknown) => (typeof value === 'string' ? value.toUpperCase() : value),
);

const params = shape({ orderId: id() });

export const transfersApi = {
  ways: endpoint({
    method: 'GET',
    path: '/payments/ways',
    summary: 'Whether this firm takes payment through a gateway, and by bank transfer',
    roles: WHO_MAY.buy,
    response: shape({ gateway: reply.flag, transfer: reply.flag }),
  }),
  open: endpoint({
    method: 'POST',
    path: '/orders/:orderId/transfer',
    summary: "Get the bank details and reference for paying an order's basket by transfer",
    roles: WHO_MAY.buy,
    params,
    response: transfer,
  }),
  get: endpoint({
    method: 'GET',
    path: '/orders/:orderId/transfer',
    summary: "How an order's transfer stands, if it has one",
    roles: WHO_MAY.buy,
    params,
    response: shape({ transfer: transfer.nullable() }),
  }),
  report: endpoint({
    method: 'PUT',
    path: '/orders/:orderId/transfer',
    summary: 'Say that a transfer has been sent. This pays nothing until the accounts staff confirm it',
    roles: WHO_MAY.buy,
    params,
    body: shape({ utr: utrField, tdsInr: optional(paiseField) }),
    response: reply.nothing,
  }),
  proformaLink: endpoint({
    method: 'GET',
    path: '/orders/:orderId/proforma',
    summary: "A 15-minute link to the proforma for an order's basket",
    roles: WHO_MAY.buy,
    params,
    response: reply.signedLink,
  }),
  proforma: endpoint({
    method: 'GET',
    path: '/orders/:orderId/proforma/pdf',
    summary: 'A proforma invoice',
    roles: 'signed_link',
    params,
    response: 'application/pdf',
  }),
  list: endpoint({
    method: 'GET',
    path: '/admin/transfers',
    summary:
      'Transfers. By default, those reported as sent, oldest first; `code` finds one from a bank statement',
    roles: WHO_MAY.keepBooks,
    query: shape({
      state: optional(choice(TRANSFER_STATES)),
      code: optional(line(phrase('orders.desk.reference')).uppercase()),
      /** A payer's name, or any text that holds a reference or a UTR, in any state. */
      search: optional(line(phrase('orders.desk.search'))),
      ...pageQuery,
    }),
    response: reply.page(transferForStaff),
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/admin/transfers/:orderId/confirmation',
    summary:
      'Record money that has reached the bank, once for each UTR. `hold` accepts an amount that does not add up. `excessInr` is a part of it to be returned',
    roles: WHO_MAY.keepBooks,
    params,
    body: shape({
      utr: utrField,
      receivedInr: paiseField.min(1),
      tdsInr: optional(paiseField),
      hold: optional(yesOrNo()),
      excessInr: optional(paiseField),
    }),
    response: transferForStaff,
  }),
  correctUtr: endpoint({
    method: 'POST',
    path: '/admin/transfers/corrections',
    summary: 'Correct a mistyped UTR. Papers already issued stay as they are',
    roles: WHO_MAY.keepBooks,
    body: shape({ mistypedUtr: utrField, utr: utrField }),
    response: reply.nothing,
  }),
  deny: endpoint({
    method: 'POST',
    path: '/admin/transfers/:orderId/denial',
    summary: 'Tell the client that nothing has arrived under the UTR that they gave',
    roles: WHO_MAY.keepBooks,
    params,
    body: shape({ utr: utrField }),
    response: transferForStaff,
  }),
};
