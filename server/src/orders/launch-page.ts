import { inLanguage } from '@mohar/domain/wording/current-language';
import { say } from '@mohar/domain/wording/phrase';
import type { FastifyReply } from 'fastify';
import { randomBytes } from 'node:crypto';
import type { Work } from '../platform/work';
import type { Launch } from '../ports/payments';
import { LAUNCHER, payerPage } from './payer-page';
import { payersLanguage } from './payers-language';

function literal(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

/** Takes the payer to a provider that gives a form or a script in place of an address. */
export async function launchPayment(work: Work, reply: FastifyReply, orderId: string): Promise<string> {
  const order = await work.db
    .selectFrom('orders')
    .select('paymentPage')
    .where((where) => where.and({ id: orderId, status: 'pending' }))
    .$castTo<{ paymentPage: Launch | null }>()
    .executeTakeFirst();
  const language = await payersLanguage(work, reply.request, orderId);
  return inLanguage(language, () => launchPage(reply, order?.paymentPage));
}

function launchPage(reply: FastifyReply, launch: Launch | null | undefined): string {
  if (!launch) return payerPage(say('orders.closed'), '');
  const nonce = randomBytes(16).toString('base64');
  reply.header(
    'content-security-policy',
    `script-src 'nonce-${nonce}' 'strict-dynamic'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'`,
  );
  // Providers check which site the payer came from.
  reply.header('referrer-policy', 'strict-origin');
  return payerPage(
    say('orders.opening'),
    `<script nonce="${nonce}">(${LAUNCHER})(${literal(launch)}, '${nonce}', ${literal(say('orders.notOpened'))})</script>`,
  );
}
