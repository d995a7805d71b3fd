import { formatInstant } from '@mohar/domain/india/dates';
import type { Mail, MailMessage } from '@mohar/server/src/ports/mail';
import type { Push } from '@mohar/server/src/ports/push';
import { type Sms, smsText } from '@mohar/server/src/ports/sms';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { standInPage } from './page';

export interface InboxMessage extends Omit<MailMessage, 'subject'> {
  channel: 'sms' | 'mail' | 'push';
  subject?: string;
  at: Date;
}

export const INBOX_PATH = '/dev/inbox';

const SHOWN = 100;

/** Stands in for the SMS gateway, the mail server and the push service, and shows what they were given. */
export class Inbox {
  readonly messages: InboxMessage[] = [];

  readonly sms: Sms = {
    send: async (message) =>
      this.keep({ channel: 'sms', to: message.to, text: smsText(message, message.language ?? 'en') }),
  };

  readonly mail: Mail = { send: async (message) => this.keep({ channel: 'mail', ...message }) };

  readonly push: Push = {
    send: async ({ token, title, body }) => {
      this.keep({ channel: 'push', to: token, subject: title, text: body });
      return 'accepted';
    },
  };

  sentTo(...addresses: string[]): InboxMessage[] {
    return this.messages.filter(({ to }) => addresses.includes(to));
  }

  /** The newest one-time code sent to a number (in E.164 form) or an address. */
  codeFor(address: string): string | undefined {
    return this.messages
      .findLast(({ to, subject, text }) => to === address && /Mohar code|मोहर कोड/.test(subject ?? text))
      ?.text.match(/\b\d{6}\b/)?.[0];
  }

  servePages(http: FastifyInstance): void {
    http.get(INBOX_PATH, (_request, reply) => {
      const cards = this.messages.map(renderMessage).slice(-SHOWN).reverse().join('');
      return reply
        .type('text/html')
        .header('refresh', '5')
        .send(standInPage('Development inbox', cards || '<section>Nothing has been sent yet.</section>'));
    });
    http.get<{ Params: { message: number; file: number } }>(
      `${INBOX_PATH}/:message/:file`,
      ({ params }, reply) => {
        const attachment = this.messages[params.message]?.attachments?.[params.file];
        return attachment
          ? reply.type(attachment.contentType).send(attachment.content)
          : reply.callNotFound();
      },
    );
  }

  private keep(message: Omit<InboxMessage, 'at'>): void {
    this.messages.push({ ...message, at: new Date() });
  }
}

function renderMessage(
  { channel, to, at, subject, text, attachments = [] }: InboxMessage,
  position: number,
): string {
  const files = attachments.map(
    ({ filename }, file) => `<a href="${INBOX_PATH}/${position}/${file}">${escapeHtml(filename)}</a>`,
  );
  return `<section><small>${channel.toUpperCase()} to ${escapeHtml(to)} · ${formatInstant(at)}</small>
    ${subject ? `<h2>${escapeHtml(subject)}</h2>` : ''}<p>${escapeHtml(text)}</p>${files.join(' ')}</section>`;
}
