import { Refusal } from '@mohar/domain/contract/refusal';
import { paymentsApi } from '@mohar/domain/orders/contract';
import type { FeatureHost } from '../platform/feature-host';
import type { Grants } from './grant';
import { requirePayments } from './provider';
import { settlePayments } from './settle-payment';

export function receiveConfirmations({ http, routes, ports }: FeatureHost, grants: Grants): void {
  void http.register(async (scope) => {
    // The provider signs the very bytes that it sends, so nothing may parse them first.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    routes.handle(
      paymentsApi.confirm,
      async ({ work, request: { headers, body } }) => {
        const results = await requirePayments(ports.payments).readConfirmation({
          headers,
          body: Buffer.isBuffer(body) ? body : Buffer.alloc(0),
        });
        if (!results)
          throw new Refusal(400, { code: 'bad_signature', message: 'This is not from the payment provider' });
        await settlePayments(work, grants, results);
      },
      scope,
    );
  });
}
