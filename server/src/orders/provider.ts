import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FastifyBaseLogger } from 'fastify';
import { randomBytes } from 'node:crypto';
import type { Payments } from '../ports/payments';

export function requirePayments(payments: Payments | undefined): Payments {
  if (payments) return payments;
  throw new Refusal(503, {
    code: 'payments_not_set_up',
    message: phrase('orders.provider.missing'),
  });
}

/** The provider as a waiting user meets it: a failure is logged, and they get a message they can act on. */
export function facingUser(
  payments: Payments | undefined,
  log: FastifyBaseLogger,
): Pick<Payments, 'start' | 'lookUp'> {
  function refuse(error: unknown): never {
    log.warn({ err: error }, 'payment provider failed');
    throw new Refusal(503, {
      code: 'payments_unavailable',
      message: phrase('orders.provider.silent'),
    });
  }
  return {
    start: (request) => requirePayments(payments).start(request).catch(refuse),
    lookUp: async (order) => payments?.lookUp(order).catch(refuse) ?? [],
  };
}

/** Names an attempt or a refund, briefly enough for every provider. */
export function newProviderId(): string {
  return randomBytes(10).toString('hex');
}
