import { endpoint } from '../contract/endpoint';
import { choice, id, shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { orderParams } from './contract';
import { PAYMENT_WINDOWS } from './return-link';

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
    params: orderParams,
    response: 'text/html',
  }),
  returnPage: endpoint({ method: 'GET', ...returnPage }),
  returnByPost: endpoint({ method: 'POST', ...returnPage }),
};
