import formBody from '@fastify/formbody';
import { formatRupees } from '@mohar/domain/india/money';
import type { PaymentResult } from '@mohar/server/src/ports/payments';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { standInPage } from './page';
import { type Entry, paymentForm, TEST_ACCOUNTS } from './payment-form';
import { PAYMENT_PAGE_PATH, type PaymentProvider } from './payment-provider';

const LEDGER_PATH = '/dev/payments';

const SHOWN = 100;
const EXPIRED = '<section>This payment page has expired. Go back to Mohar and try again.</section>';

function outcomeFor({ method, account }: Entry): PaymentResult['outcome'] | undefined {
  const bare = (text: string): string => text.replace(/[\s-]/g, '').toLowerCase();
  return (['paid', 'declined'] as const).find(
    (outcome) => bare(TEST_ACCOUNTS[method][outcome]) === bare(account),
  );
}

function show(reply: FastifyReply, content: string, title: string = 'Test payment'): FastifyReply {
  return reply.type('text/html').send(standInPage(title, content));
}

function ledger({ charges, refunds }: PaymentProvider): string {
  const cards = charges.slice(-SHOWN).map(
    ({ reference, orderId, amountPaise }) =>
      `<section><h2>${formatRupees(amountPaise)} ${refunds.has(reference) ? 'refunded' : 'charged'}</h2>
      <small>${reference} for order ${orderId}</small></section>`,
  );
  return cards.reverse().join('') || '<section>Nothing has been charged yet.</section>';
}

export function servePaymentPages(http: FastifyInstance, provider: PaymentProvider): void {
  void http.register(async (scope) => {
    await scope.register(formBody);
    scope.get(LEDGER_PATH, (_request, reply) => show(reply, ledger(provider), 'Test payments'));
    scope.route<{ Params: { reference: string }; Body?: Record<string, unknown> }>({
      method: ['GET', 'POST'],
      url: `${PAYMENT_PAGE_PATH}/:reference`,
      handler: async ({ params, body }, reply) => {
        const attempt = provider.attemptAt(params.reference);
        if (!attempt) return show(reply.status(404), EXPIRED);
        if (attempt.result) return reply.redirect(attempt.returnUrl, 303);
        if (!body) return show(reply, paymentForm(attempt));

        const entry: Entry = {
          method: body.method === 'upi' ? 'upi' : 'card',
          account: String(body.account ?? ''),
        };
        const outcome = outcomeFor(entry);
        if (!outcome) return show(reply.status(400), paymentForm(attempt, entry));
        await provider.confirm(provider.finish(attempt.reference, { outcome }));
        return reply.redirect(attempt.returnUrl, 303);
      },
    });
  });
}
