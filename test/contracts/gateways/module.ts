import type { PaymentResult, Payments, RefundRequest } from '@mohar/server/src/ports/payments';
import { type Checkout, type Shape, sign } from './gateway';

function resultsOf(checkout: Checkout | null): PaymentResult[] {
  if (!checkout?.payment || !checkout.outcome) return [];
  const { id: attemptId, note: orderId, payment: reference, rupees, outcome, refunds } = checkout;
  return [{ orderId, attemptId, reference, outcome, refunds, amountPaise: Math.round(Number(rupees) * 100) }];
}

/** What an operator would write for each shape. It stores nothing, which shows that Mohar hands it all that it needs. */
export function moduleFor(shape: Shape, url: string): Payments {
  const post = (path: string, body: object) =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  async function read(response: Response) {
    if (!response.ok) throw new Error(await response.text());
    return JSON.parse(await response.text());
  }

  const get = (path: string) =>
    fetch(url + path).then((response) => (response.status === 404 ? null : read(response)));
  const refundsOf = ({ attemptId, reference }: RefundRequest) =>
    `/refunds/${shape === 'script' || shape === 'fixed credential' ? attemptId : reference}`;
  const lookUpRefund = (request: RefundRequest) => get(`${refundsOf(request)}/${request.refundId}`);

  return {
    async start({
      attemptId: id,
      orderId: note,
      amountPaise,
      payer: { name: payer },
      returnUrl: back,
      expiresAt,
    }) {
      const rupees = (amountPaise / 100).toFixed(2);
      const fields = { id, note, rupees, payer, back, expiresAt };
      if (shape === 'posted form')
        return {
          form: { action: `${url}/checkouts`, fields: { ...fields, hash: sign(`${id}|${rupees}|${payer}`) } },
        };
      const { session, address } = await read(await post('/checkouts', fields));
      if (shape !== 'script') return { pageUrl: address };
      return { script: { src: `${url}/checkout.js`, run: `Gateway.open(${JSON.stringify(session)})` } };
    },
    async readConfirmation({ headers, body }) {
      if (shape === 'posted form') {
        const { event = '', hash } = Object.fromEntries(new URLSearchParams(String(body)));
        return hash === sign(event) ? resultsOf(JSON.parse(event)) : null;
      }
      if (shape !== 'fixed credential')
        return headers.authorization === sign(body) ? resultsOf(JSON.parse(String(body))) : null;
      // The credential says nothing of the body, which is trusted only to say what to ask about.
      const id = /"id":"(\w+)"/.exec(String(body))?.[1];
      return id && headers.authorization === sign('user:password')
        ? resultsOf(await get(`/checkouts/${id}`))
        : null;
    },
    lookUp: async ({ attemptIds }) =>
      (await Promise.all(attemptIds.map((id) => get(`/checkouts/${id}`)))).flatMap(resultsOf),
    async refund(request) {
      const { refundId, amountPaise } = request;
      const response = await post(refundsOf(request), { refundId, amountPaise });
      if (response.status === 400) return { state: 'failed', reason: await response.text() };
      return response.status === 409 ? lookUpRefund(request) : read(response);
    },
    lookUpRefund,
  };
}
