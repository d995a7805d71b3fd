import { createHash } from 'node:crypto';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { paymentsApi } from '@mohar/domain/orders/contract';
import { APP_CHECKOUT_LINK } from '@mohar/domain/orders/return-link';
import type { FastifyReply } from 'fastify';

const CLOSE_SCRIPT = 'window.close()';
const CLOSE_SCRIPT_HASH = createHash('sha256').update(CLOSE_SCRIPT).digest('base64');
const POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${CLOSE_SCRIPT_HASH}'`;

function page(wayBack: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Back to Mohar</title>
<style>
  body { margin: 0; padding: 25vh 24px 0; background: #151d4f; color: #fff; font: 16px/1.5 system-ui, sans-serif; text-align: center }
  a { display: inline-block; padding: 14px 28px; border-radius: 14px; background: #fff; color: #151d4f; font-weight: 600; text-decoration: none }
</style>
<h1>Back to Mohar</h1>
<p>Mohar will show you how your payment went.</p>
${wayBack}
</html>`;
}

/** Every destination is ours, and the ids are checked UUIDs, so this cannot be made to lead elsewhere. */
export function sendPayerBack(
  reply: FastifyReply,
  webUrl: string,
  { window, draftId, orderId }: InputOf<typeof paymentsApi.returnPage>['params'],
): FastifyReply {
  const checkout = `${draftId}?orderId=${orderId}`;
  if (window === 'tab') return reply.redirect(`${webUrl}/checkout/${checkout}`, 303);
  reply.header('content-security-policy', POLICY);
  if (window === 'popup')
    return reply.send(page(`<p>You can close this window.</p><script>${CLOSE_SCRIPT}</script>`));
  // Some browsers open an app only on a tap, so the button backs up the refresh.
  const link = `${APP_CHECKOUT_LINK}/${checkout}`;
  return reply.header('refresh', `0; url=${link}`).send(page(`<a href="${link}">Open Mohar</a>`));
}
