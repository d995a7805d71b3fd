import { createTransport } from 'nodemailer';
import type { Mail } from '../src/ports/mail';
import { Unconfirmed } from '../src/ports/unconfirmed';

export function createSmtpMail({
  url,
  from,
  timeoutMs,
}: {
  url: string;
  from: string;
  timeoutMs: number;
}): Mail {
  const timeouts = { connectionTimeout: timeoutMs, greetingTimeout: timeoutMs, socketTimeout: timeoutMs };
  const { password, searchParams } = new URL(url);
  // Otherwise the password would go in the clear to any server that does not offer STARTTLS.
  const tls = password && !searchParams.has('requireTLS') ? { requireTLS: true } : {};
  return {
    async send({ to, ...message }) {
      let isHandedOver = false;
      const transport = createTransport({ url, ...tls, ...timeouts }).use('stream', (mail, done) => {
        mail.message.processFunc((source) => source.once('end', () => (isHandedOver = true)));
        done();
      });
      await transport.sendMail({ ...message, from, to: { name: '', address: to } }).catch((error: Error) => {
        throw isHandedOver && !('responseCode' in error) ? new Unconfirmed(error.message) : error;
      });
    },
  };
}
