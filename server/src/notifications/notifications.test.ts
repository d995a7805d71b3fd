import { accountsApi } from '@mohar/domain/accounts/contract';
import { DAY_MS } from '@mohar/domain/india/dates';
import { notificationEvents, notificationsApi } from '@mohar/domain/notifications/contract';
import { typed } from '@mohar/domain/wording/compose';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { notify, notifyAll } from './notify';

const server = await serverForFile();
const reminder = {
  topic: 'reminders',
  title: typed('Renew KAVERI'),
  body: typed('It expires soon.'),
  link: '/renewals',
  mail: true,
  sms: { template: 'reminder', values: ['Renewal', 'KAVERI', '1 Mar 2027'] },
};

async function remind(person, extra = {}) {
  await notify(server.beginWork(), { userId: person.id, ...reminder, ...extra });
  await server.settle();
}

async function ownerWithPhoneApp() {
  const person = await server.applicant({ email: newEmail() });
  await person.call(notificationsApi.registerDevice, { body: { platform: 'android', token: person.id } });
  return person;
}

const channelsOf = ({ user }) =>
  server.inbox
    .sentTo(user.id, user.phone, user.email)
    .map(({ channel }) => channel)
    .sort();

test('a notice reaches a socket on another server, once for its key', async () => {
  const person = await server.applicant();
  const socket = await person.via(await server.addServer()).socket();
  await remind(person, { onceKey: 'once' });
  await remind(person, { onceKey: 'once' });
  expect((await socket.next(notificationEvents.created)).notification.title).toBe('Renew KAVERI');
  expect((await person.call(notificationsApi.unread)).total).toBe(1);
  expect(channelsOf(person)).toEqual(['sms']);
});

test('a pushed reminder goes by SMS too only if it is unopened after a day', async () => {
  const [reader, absent] = [await ownerWithPhoneApp(), await ownerWithPhoneApp()];
  await remind(reader);
  await remind(absent);
  expect(channelsOf(absent)).toEqual(['mail', 'push']);
  await reader.call(notificationsApi.markAllRead);
  server.clock.advance(DAY_MS);
  await server.sweep();
  await server.sweep();
  expect(channelsOf(reader)).toEqual(['mail', 'push']);
  expect(channelsOf(absent)).toEqual(['mail', 'push', 'sms']);
});

test('a muted topic, an ended session or a failing push service each fall back to SMS', async () => {
  const [muted, signedOut, unlucky] = [
    await ownerWithPhoneApp(),
    await ownerWithPhoneApp(),
    await ownerWithPhoneApp(),
  ];
  await muted.call(notificationsApi.setPreference, {
    params: { topic: 'reminders' },
    body: { push: false, mail: true },
  });
  await signedOut.call(accountsApi.signOut);
  await remind(muted);
  await remind(signedOut);
  vi.spyOn(server.inbox.push, 'send').mockRejectedValue(new Error('down'));
  await remind(unlucky);
  for (const person of [muted, signedOut, unlucky]) expect(channelsOf(person)).toEqual(['mail', 'sms']);
});

test('failed mail is retried', async () => {
  const person = await server.applicant({ email: newEmail() });
  vi.spyOn(server.inbox.mail, 'send').mockRejectedValueOnce(new Error('down'));
  await remind(person);
  await server.retryFailedJobs();
  expect(channelsOf(person)).toEqual(['mail', 'sms']);
});

test("the list is paged newest first, and is nobody else's to read", async () => {
  const [person, neighbour] = [await server.applicant(), await server.applicant()];
  await notifyAll(
    server.beginWork(),
    ['a', 'b', 'c'].map((title) => ({ ...reminder, userId: person.id, title: typed(title) })),
  );
  const first = await person.call(notificationsApi.list, { query: { limit: 2 } });
  const second = await person.call(notificationsApi.list, { query: { limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['c', 'b', 'a']);
  expect(second.next).toBeNull();
  expect((await person.refusal(notificationsApi.list, { query: { cursor: btoa('k=x') } })).fields).toEqual({
    cursor: 'Not a valid cursor',
  });
  expect(
    (await neighbour.refusal(notificationsApi.markRead, { params: { notificationId: first.items[0].id } }))
      .status,
  ).toBe(404);
});

test('when the listening connection is cut, sockets are told to come back and events flow again', async () => {
  const person = await server.applicant();
  const before = await person.socket();
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen mohar_realtime'`.execute(
    server.db,
  );
  expect(await before.closed).toBe(1012);
  const after = await person.socket();
  await remind(person);
  expect((await after.next(notificationEvents.created)).push).toBe(true);
});
