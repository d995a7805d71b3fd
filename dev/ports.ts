import { systemClock } from '@mohar/server/adapters/system-clock';
import {
  connectMail,
  connectSms,
  connectStorage,
  loadPayments,
  loadPush,
} from '@mohar/server/environment/providers';
import type { Environment } from '@mohar/server/environment/variables';
import type { Ports } from '@mohar/server/src/ports/index';
import { DEMO_MAIL_DOMAIN, DEMO_NUMBER_PREFIX } from './demo/logins';
import type { StandIns } from './stand-ins';

/** The real provider wherever the environment names one, and a stand-in for the rest. */
export async function developmentPorts(environment: Environment, { ports }: StandIns): Promise<Ports> {
  const mail = environment.SMTP_URL ? connectMail(environment) : ports.mail;
  const sms = environment.SMS_URL ? connectSms(environment) : ports.sms;
  return {
    clock: systemClock,
    storage: connectStorage(environment),
    // The demo's numbers may be somebody's, so its messages never reach a real provider.
    mail: { send: (message) => (message.to.endsWith(DEMO_MAIL_DOMAIN) ? ports.mail : mail).send(message) },
    sms: { send: (message) => (message.to.startsWith(DEMO_NUMBER_PREFIX) ? ports.sms : sms).send(message) },
    payments: (await loadPayments(environment)) ?? ports.payments,
    push: (await loadPush(environment)) ?? ports.push,
  };
}
