import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { typed } from '@mohar/domain/wording/compose';
import { LANGUAGE_CODES } from '@mohar/domain/wording/languages';
import { startSmsGateway, startSmtpServer } from '@mohar/test/support/gateways';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { afterAll, expect, test } from 'vitest';
import { notify } from '../src/notifications/notify';
import { registeredText, slotTime, slotValues, SMS_TEMPLATES } from '../src/ports/sms';
import { Unconfirmed } from '../src/ports/unconfirmed';
import { createGatewaySms, templateSetting } from './gateway-sms';
import { createSmtpMail } from './smtp-mail';

const [gateway, smtp] = [await startSmsGateway(), await startSmtpServer()];
afterAll(() => [gateway, smtp].forEach((server) => server.close()));

const described = {
  url: `${gateway.url}/send`,
  body: '{"to":"{to91}","template":"{templateId}","values":["{value1}","{value2}"]}',
  headers: { Authorization: 'key' },
  templateIds: { en: { code: '101', reminder: '102', call: '103', moved: '104' } },
  encodings: { plain: '0', unicode: '1' },
  successText: 'accepted',
  timeoutMs: 1000,
};
const sms = createGatewaySms(described);
const mail = createSmtpMail({ url: smtp.url, from: 'Mohar <no-reply@mohar.example>', timeoutMs: 1000 });
const server = await serverForFile({ ports: { sms, mail } });
const reminder = {
  to: '+919876543210',
  template: 'reminder',
  values: ['Renewal', 'A&B "x" {to} $& कमल', '1 Mar'],
};

test("a mark's name stays text in a JSON body, a form and an address", async () => {
  await sms.send(reminder);
  expect(gateway.requests.at(-1).headers).toMatchObject({
    authorization: 'key',
    'content-type': 'application/json',
  });
  expect(JSON.parse(gateway.requests.at(-1).body)).toEqual({
    to: '919876543210',
    template: '102',
    values: ['Renewal', 'AAndBXToAndKamal'],
  });

  await createGatewaySms({
    ...described,
    url: `${gateway.url}/?mark={value2}`,
    body: 'to={to}&text={text}',
  }).send(reminder);
  const { url, body } = gateway.requests.at(-1);
  expect(new URL(url, gateway.url).searchParams.get('mark')).toBe('AAndBXToAndKamal');
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    to: reminder.to,
    text: 'Mohar reminder: Renewal for AAndBXToAndKamal is due by 1Mar. Open the app to act in time.',
  });
});

test.each([
  [503, /HTTP 503/],
  ['rejected', /did not accept/],
  ['hang', /timeout/],
])('a gateway answering %s is a failure', async (answer, message) => {
  gateway.answers.push(answer);
  await expect(sms.send(reminder)).rejects.toThrow(message);
});

test.each([
  ['Haldiram’s, Nagpur: No. 1', 'HaldiramsNagpurNo1'],
  ['AMUL GOLD™', 'AmulGold'],
  ['कमल मसाला', 'KamalMasala'],
  ['Café Noir', 'CafeNoir'],
  ['A method of drying cardamom with waste heat from a kiln', 'AMethodOfDryingCardamomWithWasteHeatFrom'],
  ['茶', 'YourMatter'],
  ['007123', '007123'],
])('%s fits a typed slot as %s', (value, fitted) => {
  expect(slotValues({ template: 'portfolio', values: [value] })).toEqual([fitted]);
});

test('a time fits a slot', () => {
  const times = ['05:30', '06:00'].map((utc) => slotTime(new Date(`2027-03-04T${utc}Z`)));
  expect(times).toEqual(['11am', '1130am']);
});

test.each(LANGUAGE_CODES)(
  'each %s template has up to three typed tags, and is documented',
  async (language) => {
    const guide = await readFile(new URL('../../docs/integrations.md', import.meta.url), 'utf8');
    for (const name of SMS_TEMPLATES) {
      const text = registeredText(name, language);
      expect(text).toMatch(/^[^{]*(\{#(alpha)?numeric#\}[^{]+){1,3}$/);
      expect(guide).toContain(`| \`${templateSetting(name, language)}\` | \`${text}\` |`);
    }
  },
);

test('a template that is not registered yet is named, and nothing goes in its place', async () => {
  const sent = gateway.requests.length;
  expect(sms.setupFaults).toHaveLength(6);
  await expect(sms.send({ ...reminder, template: 'missed' })).rejects.toThrow(
    /SMS_TEMPLATE_MISSED is not set.*was missed/,
  );
  expect(gateway.requests).toHaveLength(sent);
});

test('a request or an official notice goes as a call for attention until its own template is registered', async () => {
  const upgraded = createGatewaySms({
    ...described,
    templateIds: { en: { attention: '107', request: '111' } },
  });
  for (const template of ['objection', 'request'])
    await upgraded.send({ ...reminder, template, values: ['Kaapi'] });
  expect(gateway.requests.slice(-2).map(({ body }) => JSON.parse(body))).toMatchObject([
    { template: '107', values: ['Kaapi', 'notice'] },
    { template: '111', values: ['Kaapi', ''] },
  ]);
  expect(upgraded.setupFaults.join()).not.toContain('OBJECTION');
});

test('a time-out is unconfirmed only once the whole message was handed over', async () => {
  const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const host = `127.0.0.1:${silent.address().port}`;
  const letter = { to: 'asha@example.com', subject: 'Hello', text: 'Hi' };
  gateway.answers.push('hang');
  smtp.answers.push('hang');
  const outcomes = await Promise.allSettled([
    sms.send(reminder),
    mail.send(letter),
    createGatewaySms({ ...described, url: `https://${host}` }).send(reminder),
    createSmtpMail({ url: `smtp://${host}`, from: 'a@mohar.example', timeoutMs: 1000 }).send(letter),
  ]);
  silent.close();
  expect(outcomes.map(({ reason }) => reason && reason instanceof Unconfirmed)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('an SMS that the gateway accepts too slowly goes twice at most', async () => {
  const [admin, { user }] = [await server.admin(), await server.applicant()];
  gateway.answers.push('hang', 'hang');
  const notice = { topic: 'reminders', title: typed('Renew'), body: typed('Soon'), link: '/' };
  await notify(server.beginWork(), { ...notice, userId: user.id, sms: { template: 'moved', values: ['1'] } });
  await server.settle();
  await server.retryFailedJobs();
  expect(gateway.requests.filter(({ body }) => body.includes(user.phone.slice(1)))).toHaveLength(2);
  expect((await admin.call(notificationsApi.undelivered)).items).toMatchObject([
    { userId: user.id, channel: 'sms', state: 'unconfirmed' },
  ]);
});

test('a sign-in code survives passing gateway errors', async () => {
  const phone = newPhone();
  gateway.answers.push(502, 503);
  await server.stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
  expect(gateway.requests.filter(({ body }) => body.includes(phone.slice(1)))).toHaveLength(3);
});

test('a subject cannot add a header, and a silent mail server times out', async () => {
  await mail.send({ to: 'asha@example.com', subject: 'Hello\r\nBcc: other@example.com', text: 'Hi' });
  expect(smtp.received.at(-1).to).toEqual(['asha@example.com']);
  expect(smtp.received.at(-1).source).not.toMatch(/^Bcc:/m);
  smtp.answers.push('hang');
  await expect(mail.send({ to: 'asha@example.com', subject: 'Hello', text: 'Hi' })).rejects.toThrow(
    /timeout/i,
  );
});

test('a mail password is sent only over TLS, unless the address says otherwise', async () => {
  const url = smtp.url.replace('//', '//firm:secret@');
  const send = (url) =>
    createSmtpMail({ url, from: 'a@mohar.example', timeoutMs: 5000 }).send({
      to: 'b@example.com',
      subject: 'Hello',
      text: 'Hi',
    });
  await expect(send(url)).rejects.toThrow(/STARTTLS/);
  await expect(send(`${url}?requireTLS=false`)).resolves.toBeUndefined();
});

test('refused mail shows among failed jobs until the admin retries it, which is logged', async () => {
  const [admin, { user }] = [await server.admin(), await server.applicant({ email: newEmail() })];
  smtp.answers.push(451);
  await notify(server.beginWork(), {
    userId: user.id,
    topic: 'reminders',
    title: typed('Renew'),
    body: typed('Soon'),
    link: '/',
    mail: true,
  });
  await server.settle();
  const [job] = (await admin.call(operationsApi.failedJobs)).items;
  expect(job).toMatchObject({
    name: 'notifications.mail',
    attempts: 1,
    error: expect.stringContaining('451'),
  });

  await admin.call(operationsApi.retryJob, { params: { jobId: job.id } });
  await server.settle();
  expect(smtp.received.filter(({ to }) => to.includes(user.email))).toHaveLength(1);
  expect((await admin.call(operationsApi.actions)).items).toMatchObject([
    { adminId: admin.id, path: `/api/admin/failed-jobs/${job.id}/retry` },
  ]);
});
