import { accountsApi } from '@mohar/domain/accounts/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { startSmsGateway, startSmtpServer } from '@mohar/test/support/gateways';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { afterAll, expect, test } from 'vitest';
import { notify } from '../src/notifications/notify';
import { createGatewaySms } from './gateway-sms';
import { createSmtpMail } from './smtp-mail';

const [gateway, smtp] = [await startSmsGateway(), await startSmtpServer()];
afterAll(() => [gateway, smtp].forEach((server) => server.close()));

const described = {
  url: `${gateway.url}/send`,
  body: '{"to":"{to91}","template":"{templateId}","values":["{value1}","{value2}"]}',
  headers: { Authorization: 'key' },
  templateIds: { code: '101', reminder: '102', call: '103', moved: '104' },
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
    values: reminder.values.slice(0, 2),
  });

  await createGatewaySms({
    ...described,
    url: `${gateway.url}/?mark={value2}`,
    body: 'to={to}&text={text}',
  }).send(reminder);
  const { url, body } = gateway.requests.at(-1);
  expect(new URL(url, gateway.url).searchParams.get('mark')).toBe(reminder.values[1]);
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    to: reminder.to,
    text: 'Mohar reminder: Renewal for A&B "x" {to} $& कमल is due by 1 Mar. Open the app to act in time.',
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

test('refused mail shows among failed jobs until the admin retries it, which is logged', async () => {
  const [admin, { user }] = [await server.admin(), await server.applicant({ email: newEmail() })];
  smtp.answers.push(451);
  await notify(server.beginWork(), {
    userId: user.id,
    topic: 'reminders',
    title: 'Renew',
    body: 'Soon',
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
