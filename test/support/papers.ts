import { photographed, scannedPaper, typedPaper } from '@mohar/dev/papers/draw-paper';
import { type Facts, LETTERS } from '@mohar/dev/papers/letters';
import { byDocketingOrder } from '@mohar/domain/inbox/actions';
import { inboxApi } from '@mohar/domain/inbox/contract';
import { setTimeout as pause } from 'node:timers/promises';
import type { Person } from './client';
import { bytesOf } from './documents';

export const fileOf = (name: string, content: Uint8Array | string) =>
  new File([typeof content === 'string' ? content : new Uint8Array(content)], name);

/** Such as `registryPaper('examination_report', { applicationNo, datedOn, cited: ['2345678'] })`. */
export async function registryPaper(
  kind: keyof typeof LETTERS,
  facts: Facts,
  as: 'typed' | 'scan' | 'photo' = 'typed',
) {
  const sheets = LETTERS[kind](facts);
  const name = `letter-${crypto.randomUUID().slice(0, 8)}`;
  if (as === 'photo') return fileOf(`${name}.jpg`, await photographed(await typedPaper(sheets)));
  return fileOf(`${name}.pdf`, await (as === 'scan' ? scannedPaper(sheets) : typedPaper(sheets)));
}

export async function savedMail({
  from = 'noreply@ipindia.gov.in',
  sentAt = '',
  text = 'Please see the attachment.',
  attached = [] as File[],
}) {
  const parts = [`Content-Type: text/plain; charset=utf-8\r\n\r\n${text}`];
  for (const file of attached)
    parts.push(
      `Content-Type: application/octet-stream; name="${file.name}"\r\nContent-Transfer-Encoding: base64\r\n\r\n${(await bytesOf(file)).toString('base64')}`,
    );
  const head = `From: ${from}\r\nDate: ${sentAt}\r\nSubject: Your application\r\nContent-Type: multipart/mixed; boundary=part\r\n`;
  return fileOf('mail.eml', `${[head, ...parts].join('\r\n--part\r\n')}\r\n--part--\r\n`);
}

/** What waits in this person's inbox, once everything has been read. */
export async function waitingFor(person: Person) {
  for (;;) {
    const { items, beingRead } = await person.call(inboxApi.list, { query: { limit: 100 } });
    if (beingRead === 0) return items.toReversed().sort(byDocketingOrder);
    await pause(200);
  }
}

export async function dropIn(person: Person, ...files: File[]) {
  for (const file of files) await person.call(inboxApi.add, { file, query: { name: file.name } });
  return waitingFor(person);
}

export async function docketAll(person: Person, seen?: { id: string; revision: number }[]) {
  const proposals = (seen ?? (await waitingFor(person))).map(({ id, revision }) => ({ id, revision }));
  return person.call(inboxApi.docket, { body: { proposals } });
}
