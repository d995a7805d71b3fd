import { KB } from '@mohar/domain/files/sizes';
import { MAX_TEXT_BYTES } from '@mohar/domain/inbox/limits';
import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import PostalMime from 'postal-mime';
import { PaperText } from './paper-text';
import { pageOfText, textOfHtml } from './plain-text';
import { readLetter } from './read-letter';

const OFFICE_ADDRESS = /[@.](gov|nic)\.in\b(?!\.)/i;
const FORWARDED_DATE = /^([> ]*From:.*@.*\r?\n)[> ]*(?:Date|Sent):.*$/gim;
/** A smaller picture is a logo in someone's signature. */
const LEAST_PICTURE_BYTES = 20 * KB;

interface Mail {
  /** Left out where it only covers its attachments. */
  body?: string;
  attachments: { name: string; bytes: Uint8Array }[];
}

export async function openMail(file: Uint8Array): Promise<Mail> {
  const mail = await PostalMime.parse(file, { forceRfc822Attachments: true });
  const attachments = mail.attachments
    .map((part) => ({
      ...part,
      name: part.filename ?? part.mimeType,
      bytes: new Uint8Array(part.content as ArrayBuffer),
    }))
    .filter(({ mimeType, filename }) => filename || /pdf|rfc822/.test(mimeType))
    .filter(({ mimeType, bytes }) => !mimeType.startsWith('image/') || bytes.length >= LEAST_PICTURE_BYTES);
  const words = (mail.html ? textOfHtml(mail.html.slice(0, MAX_TEXT_BYTES)) : (mail.text ?? '')).slice(
    0,
    MAX_TEXT_BYTES / 4,
  );
  const body = `Subject: ${mail.subject ?? ''}\n${words.replace(FORWARDED_DATE, '$1')}`;
  const { kind, datedOn } = readLetter(new PaperText([pageOfText(body)]));
  // Time to answer the other side's paper runs from the e-mail that serves it.
  if (attachments.length > 0 && kind !== 'opposition' && kind !== 'counter_statement') return { attachments };

  // Anyone else's e-mail is dated when it was forwarded, and a certificate is sealed before it is sent.
  const sentAt = new Date(mail.date ?? '');
  const isDatedBySending =
    !datedOn &&
    kind !== 'certificate' &&
    OFFICE_ADDRESS.test(mail.from?.address ?? '') &&
    sentAt.getTime() > 0;
  return {
    attachments,
    body: isDatedBySending ? `Date of e-mail: ${formatDay(dayInIndia(sentAt))}\n${body}` : body,
  };
}
