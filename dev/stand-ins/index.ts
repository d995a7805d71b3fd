import type { Ports } from '@mohar/server/src/ports/index';
import type { FastifyInstance } from 'fastify';
import { Inbox } from './inbox';
import { servePaymentPages } from './payment-pages';
import { PaymentProvider } from './payment-provider';

export interface StandIns {
  inbox: Inbox;
  payments: PaymentProvider;
  ports: Omit<Ports, 'clock' | 'storage'>;
  servePages(http: FastifyInstance): void;
}

export function createStandIns(): StandIns {
  const inbox = new Inbox();
  const payments = new PaymentProvider();
  return {
    inbox,
    payments,
    ports: { sms: inbox.sms, mail: inbox.mail, push: inbox.push, payments: payments.port },
    servePages(http) {
      inbox.servePages(http);
      servePaymentPages(http, payments);
    },
  };
}
