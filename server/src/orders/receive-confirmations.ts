import { Refusal } from '@mohar/domain/contract/refusal';
import { paymentsApi } from '@mohar/domain/orders/payments-contract';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FeatureHost } from '../platform/feature-host';
import type { Grants } from './grant';
import { payersLanguage } from './payers-language';
import { requirePayments } from './provider';
import { sendPayerBack } from './return-page';
import { settlePayments } from './settle-payment';

export function receiveConfirmations({ http, routes, ports, settings }: FeatureHost, grants: Grants): void {
  void http.register(async (scope) => {
    // The provider signs the very bytes that it sends, so nothing may parse them first.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    for (const returning of [paymentsApi.returnPage, paymentsApi.returnByPost])
      routes.handle(
        returning,
        async ({ work, request, reply, params }) =>
          sendPayerBack(reply, settings.webUrl, await payersLanguage(work, request, params.orderId), params),
        scope,
      );
    routes.handle(
      paymentsApi.confirm,
      async ({ work, request: { headers, body } }) => {
        const results = await requirePayments(ports.payments).readConfirmation({
          headers,
          body: Buffer.isBuffer(body) ? body : Buffer.alloc(0),
        });
        if (!results)
          throw new Refusal(400, { code: 'bad_signature', message: phrase('orders.provider.unknown') });
        await settlePayments(work, grants, results);
      },
      scope,
    );
  });
}
