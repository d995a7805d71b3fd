import { Refusal } from '@mohar/domain/contract/refusal';
import type { FastifyBaseLogger } from 'fastify';
import type { Payments } from '../ports/payments';

export function requirePayments(payments: Payments | undefined): Payments {
  if (payments) return payments;
  throw new Refusal(503, {
    code: 'payments_not_set_up',
    message: 'Payments are not set up yet. Your draft is saved.',
  });
}

/** The provider as a waiting user meets it: a failure is logged, and they get a message they can act on. */
export function facingUser(payments: Payments, log: FastifyBaseLogger): Pick<Payments, 'start' | 'lookUp'> {
  function refuse(error: unknown): never {
    log.warn({ err: error }, 'payment provider failed');
    throw new Refusal(503, {
      code: 'payments_unavailable',
      message: 'The payment service is not answering. Try again in a few minutes.',
    });
  }
  return {
    start: (request) => payments.start(request).catch(refuse),
    lookUp: (orderId) => payments.lookUp(orderId).catch(refuse),
  };
}
