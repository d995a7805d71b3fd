import { createHmac, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { Confirmation, PaymentResult, RefundReport } from '@mohar/server/src/ports/payments';
import fastify from 'fastify';
import type { PaymentsSandbox } from '../payments-sandbox';

/** The manners of PayU, Cashfree, PhonePe and Razorpay's links, in that order. Paths and field names are made up. */
export const SHAPES = ['posted form', 'script', 'fixed credential', 'link'] as const;
export type Shape = (typeof SHAPES)[number];

export interface Checkout {
  id: string;
  note: string;
  rupees: string;
  payer: string;
  back: string;
  expiresAt?: string;
  payment?: string;
  outcome?: PaymentResult['outcome'];
  refunds?: RefundReport[];
}

export const sign = (text: string | Buffer) => createHmac('sha256', 'test key').update(text).digest('hex');

function insist(condition: unknown, statusCode: number, message: string): asserts condition {
  if (!condition) throw Object.assign(new Error(message), { statusCode });
}

function confirmationOf(shape: Shape, checkout: Checkout): Confirmation {
  const event = JSON.stringify(checkout);
  if (shape === 'posted form')
    return { headers: {}, body: Buffer.from(String(new URLSearchParams({ event, hash: sign(event) }))) };
  const authorization = sign(shape === 'fixed credential' ? 'user:password' : event);
  return { headers: { authorization }, body: Buffer.from(event) };
}

/** A gateway on loopback. Its refunds stay pending until the sandbox is asked what has been refunded. */
export async function startGateway(shape: Shape) {
  const checkouts = new Map<string, Checkout>();
  const http = fastify({ forceCloseConnections: true });
  await http.register(formBody);

  function open(checkout: Checkout): string {
    insist(!checkouts.has(checkout.id), 409, 'This id has been used');
    insist(checkout.id.length <= (shape === 'posted form' ? 25 : 40), 400, 'The id is too long');
    const life = Date.parse(checkout.expiresAt ?? '') - Date.now();
    insist(shape !== 'link' || life > 15 * 60_000, 400, 'A link must last 15 minutes');
    checkouts.set(checkout.id, checkout);
    return `${url}/pages/${checkout.id}`;
  }

  function find(key: 'id' | 'payment', value: string): Checkout {
    const found = [...checkouts.values()].find((checkout) => checkout[key] === value);
    insist(found, 404, 'Not found');
    return found;
  }

  type Route<Body = unknown> = { Params: { id: string; refundId: string }; Body: Body };
  const refundsGoBy = shape === 'script' || shape === 'fixed credential' ? 'id' : 'payment';
  http.post<Route<Checkout & { hash?: string }>>('/checkouts', async ({ body }, reply) => {
    if (shape === 'script') return { session: btoa(open(body)) };
    if (shape !== 'posted form') return { address: open(body) };
    insist(body.hash === sign(`${body.id}|${body.rupees}|${body.payer}`), 400, 'The form was changed');
    return reply.redirect(open(body), 303);
  });
  http.get('/checkout.js', (_request, reply) =>
    reply
      .type('text/javascript')
      .send('window.Gateway = { open: (session) => location.assign(atob(session)) }'),
  );
  http.get<Route>('/pages/:id', (_request, reply) =>
    reply.type('text/html').send('<form method="post"><button>Pay now</button></form>'),
  );
  http.post<Route>('/pages/:id', async ({ params }, reply) => {
    await sandbox.finish({ pageUrl: params.id }, 'paid');
    return reply.redirect(find('id', params.id).back, shape === 'posted form' ? 307 : 303);
  });
  http.get<Route>('/checkouts/:id', async ({ params }) => find('id', params.id));
  http.post<Route<RefundReport>>('/refunds/:id', async ({ params, body }) => {
    const checkout = find(refundsGoBy, params.id);
    const refunds = (checkout.refunds ??= []);
    insist(body.refundId.length <= 23, 400, 'The id is too long');
    insist(
      refunds.every(({ refundId }) => refundId !== body.refundId),
      409,
      'This id has been used',
    );
    const total = [...refunds, body].reduce((sum, { amountPaise }) => sum + amountPaise, 0);
    insist(total <= Math.round(Number(checkout.rupees) * 100), 400, 'That is more than was paid');
    refunds.push({ ...body, state: 'pending' });
    return { state: 'pending' };
  });
  http.get<Route>('/refunds/:id/:refundId', async ({ params }) => {
    const refund = find(refundsGoBy, params.id).refunds?.find(({ refundId }) => refundId === params.refundId);
    insist(refund, 404, 'Not found');
    return { state: refund.state };
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  const sandbox: PaymentsSandbox = {
    async finish(page, outcome) {
      const address =
        'form' in page
          ? (await fetch(page.form.action, { method: 'POST', body: new URLSearchParams(page.form.fields) }))
              .url
          : 'script' in page
            ? atob(page.script.run.split('"')[1] ?? '')
            : page.pageUrl;
      const checkout = find('id', address.slice(address.lastIndexOf('/') + 1));
      return confirmationOf(shape, Object.assign(checkout, { outcome, payment: randomUUID() }));
    },
    async refunded(reference) {
      const { refunds = [] } = find('payment', reference);
      for (const refund of refunds) refund.state = 'done';
      return refunds.reduce((sum, { amountPaise }) => sum + amountPaise, 0);
    },
  };
  return { url, sandbox, close: () => http.close() };
}
