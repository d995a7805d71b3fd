import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { paymentsApi } from '@mohar/domain/orders/payments-contract';
import { APP_CHECKOUT_LINK } from '@mohar/domain/orders/return-link';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';
import { say } from '@mohar/domain/wording/phrase';
import type { FastifyReply } from 'fastify';
import { createHash } from 'node:crypto';
import { payerPage } from './payer-page';

const CLOSE_SCRIPT = 'window.close()';
const CLOSE_SCRIPT_HASH = createHash('sha256').update(CLOSE_SCRIPT).digest('base64');
const POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${CLOSE_SCRIPT_HASH}'`;

function page(language: Language, wayBack: () => string): string {
  return inLanguage(language, () =>
    payerPage(say('orders.back'), `<p>${say('orders.back.message')}</p>${wayBack()}`),
  );
}

/** Every destination is ours, and the ids are checked UUIDs, so this cannot be made to lead elsewhere. */
export function sendPayerBack(
  reply: FastifyReply,
  webUrl: string,
  language: Language,
  { window, draftId, orderId }: InputOf<typeof paymentsApi.returnPage>['params'],
): FastifyReply {
  const checkout = `${draftId}?orderId=${orderId}`;
  if (window === 'tab') return reply.redirect(`${webUrl}/checkout/${checkout}`, 303);
  reply.header('content-security-policy', POLICY);
  if (window === 'popup')
    return reply.send(
      page(language, () => `<p>${say('orders.back.close')}</p><script>${CLOSE_SCRIPT}</script>`),
    );
  // Some browsers open an app only on a tap, so the button backs up the refresh.
  const link = `${APP_CHECKOUT_LINK}/${checkout}`;
  return reply
    .header('refresh', `0; url=${link}`)
    .send(page(language, () => `<a href="${link}">${say('orders.back.open')}</a>`));
}
