import { dayInIndia } from '@mohar/domain/india/dates';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { say, word } from '@mohar/domain/wording/phrase';
import type { Mail, MailMessage } from '../ports/mail';
import type { Batch, Carrier } from './deliver';
import { type Outgoing, mailAddressOf } from './outgoing';

const MOST_LISTED = 50;

/** A record opens only in its own account, to which its notification switches. */
function linkTo({ id, link, hasSeveralAccounts }: Outgoing): string {
  return hasSeveralAccounts ? `/notifications?open=${id}` : link;
}

function describe(notice: Outgoing, now: Date, webUrl: string): string {
  const { topic, body, createdAt } = notice;
  return [
    // What a client and their lawyer write to each other stays in the app.
    topic === 'messages' ? say('notices.mail.message') : word(body),
    // A title such as "Due tomorrow" counts from the day when it was written.
    dayInIndia(createdAt) < dayInIndia(now) && say('notices.mail.written', { day: dayInIndia(createdAt) }),
    webUrl + linkTo(notice),
  ]
    .filter(Boolean)
    .join('\n\n');
}

function writeMail(notices: Batch, now: Date, webUrl: string): Pick<MailMessage, 'subject' | 'text'> {
  const [first, ...others] = notices;
  if (others.length === 0) return { subject: word(first.title), text: describe(first, now, webUrl) };
  const parts = notices
    .slice(0, MOST_LISTED)
    .map((notice) => `${word(notice.title)}\n${describe(notice, now, webUrl)}`);
  const unlisted = notices.length - parts.length;
  if (unlisted > 0) parts.push(say('notices.mail.unlisted', { count: unlisted }));
  return {
    subject: say('notices.mail.several', { first: first.title, others: others.length }),
    text: parts.join('\n\n\n'),
  };
}

export function byMail(mail: Mail, webUrl: string): Carrier {
  return {
    channel: 'mail',
    addressOf: mailAddressOf,
    send: (to, notices, now) =>
      mail.send({ to, ...inLanguage(notices[0].language, () => writeMail(notices, now, webUrl)) }),
  };
}
