import { createTransport } from 'nodemailer';
import type { Mail } from '../src/ports/mail';

export function createSmtpMail({
  url,
  from,
  timeoutMs,
}: {
  url: string;
  from: string;
  timeoutMs: number;
}): Mail {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ to, ...message }) {
      await transport.sendMail({ ...message, from, to: { name: '', address: to } });
    },
  };
}
