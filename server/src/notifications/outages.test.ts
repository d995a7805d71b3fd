import { DAY_MS, HOUR_MS } from '@mohar/domain/india/dates';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { typed } from '@mohar/domain/wording/compose';
import { goToDay } from '@mohar/test/support/docket';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { notify, notifyAll } from './notify';

const server = await serverForFile();
const admin = await server.admin();
const plain = { topic: 'matters', title: typed('Filed'), body: typed('It is filed.'), link: '/' };

beforeEach(() => goToDay(server, '2027-01-07'));

const sentTo = ({ user }) => server.inbox.sentTo(user.phone, user.email);
const takeDown = (channel) => vi.spyOn(server.inbox[channel], 'send').mockRejectedValue(new Error('Down'));

async function undeliveredTo({ id }) {
  const { items } = await admin.call(notificationsApi.undelivered);
  return items.flatMap(({ userId, channel, state }) => (userId === id ? `${channel} ${state}` : [])).sort();
}

test('after 28 hours down, what still matters is sent, and the operator had an alarm and a list', async () => {
  const alarm = vi.spyOn(server.http.log, 'error').mockImplementation(() => undefined);
  const outages = ['mail', 'sms'].map(takeDown);
  const [owner, caller] = [await server.applicant({ email: newEmail() }), await server.applicant()];
  await outsideRegistration(server, { owner, expiresInDays: 7 });
  const sms = { template: 'call', values: ['Meera', '11am'] };
  await notify(server.beginWork(), { ...plain, topic: 'calls', userId: caller.id, sms });
  await server.settle();
  for (let tries = 0; tries < 14; tries++) await server.retryFailedJobs();
  server.clock.advance(28 * HOUR_MS);
  await server.sweep();
  expect(alarm).toHaveBeenCalledWith(
    { job: 'notifications.mail', count: 1 },
    'messages are not being delivered',
  );
  expect(await undeliveredTo(owner)).toEqual(['mail owed', 'sms owed']);

  for (const outage of outages) outage.mockRestore();
  await server.retryFailedJobs();
  expect(
    sentTo(owner)
      .map(({ text }) => text)
      .sort(),
  ).toEqual([
    expect.stringContaining('Renewal for NilgiriMist is due by 14Jan2027'),
    expect.stringContaining('This was written on 7 Jan 2027.'),
  ]);
  expect(await undeliveredTo(owner)).toEqual([]);
  expect([sentTo(caller), await undeliveredTo(caller)]).toEqual([[], ['sms expired']]);
}, 90_000);

test('the admin retries every failed message with one call', async () => {
  const outage = takeDown('mail');
  const owner = await server.applicant({ email: newEmail() });
  await notifyAll(server.beginWork(), Array(3).fill({ ...plain, userId: owner.id, mail: true }));
  await server.settle();
  await sql`select graphile_worker.permanently_fail_jobs(array_agg(id)) from graphile_worker.jobs`.execute(
    server.db,
  );
  outage.mockRestore();
  await admin.call(notificationsApi.retryUndelivered, { body: {} });
  await server.settle();
  expect(sentTo(owner)).toHaveLength(3);
});

test('what cannot be mailed for an hour goes by SMS, and what was mailed never does', async () => {
  const [mailed, cutOff] = [
    await server.applicant({ email: newEmail() }),
    await server.applicant({ email: newEmail() }),
  ];
  const needs = [{ kind: 'objection', key: 'mark', about: 'Kaveri' }];
  await notify(server.beginWork(), { ...plain, userId: mailed.id, needs });
  await server.settle();
  const outage = takeDown('mail');
  await notify(server.beginWork(), { ...plain, userId: cutOff.id, needs });
  await server.settle();
  for (const wait of [HOUR_MS, DAY_MS]) {
    server.clock.advance(wait);
    await server.sweep();
    expect([sentTo(mailed), sentTo(cutOff)]).toMatchObject([[{ channel: 'mail' }], [{ channel: 'sms' }]]);
  }
  outage.mockRestore();
  await server.retryFailedJobs();
});

test('a mail server that hangs holds up neither SMS nor sweeps', async () => {
  let answer;
  const hanging = new Promise((resolve) => (answer = resolve));
  vi.spyOn(server.inbox.mail, 'send').mockReturnValue(hanging);
  const owner = await server.applicant({ email: newEmail() });
  const sweeps = sql`select from graphile_worker.jobs where task_identifier = 'notifications.unopened'`;
  try {
    await notifyAll(server.beginWork(), Array(20).fill({ ...plain, userId: owner.id, mail: true }));
    await notify(server.beginWork(), {
      ...plain,
      userId: owner.id,
      sms: { template: 'moved', values: ['1'] },
    });
    await sql`select graphile_worker.add_job('notifications.unopened')`.execute(server.db);
    await expect.poll(() => sentTo(owner), { timeout: 15_000 }).toMatchObject([{ channel: 'sms' }]);
    await expect.poll(async () => (await sweeps.execute(server.db)).rows, { timeout: 15_000 }).toEqual([]);
  } finally {
    answer();
  }
});
