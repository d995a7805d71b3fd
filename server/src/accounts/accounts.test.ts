import { accountsApi } from '@mohar/domain/accounts/contract';
import { SOCKET_SIGNED_OUT } from '@mohar/domain/contract/socket';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import { operationsApi } from '@mohar/domain/operations/contract';
import { Client } from '@mohar/test/support/client';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test, vi } from 'vitest';

const server = await serverForFile();
const { stranger, inbox, clock } = server;
const profile = { name: 'Asha Rao', state: 'Goa', acceptsTerms: true };
const password = 'correct horse';

async function codeBySms(phone) {
  await stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
  return inbox.codeFor(phone);
}

async function verifyPhone(phone, extra = {}) {
  return stranger.call(accountsApi.verifyPhoneCode, {
    body: { phone, code: await codeBySms(phone), ...extra },
  });
}

async function signUpByEmail() {
  const [email, phone] = [newEmail(), newPhone()];
  await stranger.call(accountsApi.sendSignUpEmailCode, { body: { email } });
  const { emailTicket } = await stranger.call(accountsApi.verifySignUpEmail, {
    body: { email, password, code: inbox.codeFor(email) },
  });
  const { ticket } = await verifyPhone(phone, { emailTicket });
  const { token } = await stranger.call(accountsApi.createAccount, { body: { ticket, ...profile } });
  return { email, phone, client: new Client(server.url, token) };
}

const other = (code) => (code === '000000' ? '000001' : '000000');

test('a new number gives a profile once, and is the same account however it is typed', async () => {
  const { next, ticket } = await verifyPhone('+919876543210');
  expect(next).toBe('profile');
  const refusal = await stranger.refusal(accountsApi.createAccount, {
    body: { ticket, name: ' ', state: 'Atlantis', acceptsTerms: false },
  });
  expect(Object.keys(refusal.fields).sort()).toEqual(['acceptsTerms', 'name', 'state']);
  const { user } = await stranger.call(accountsApi.createAccount, { body: { ticket, ...profile } });
  expect(user).toMatchObject({ role: 'applicant', phone: '+919876543210', hasPassword: false });
  expect((await stranger.refusal(accountsApi.createAccount, { body: { ticket, ...profile } })).code).toBe(
    'ticket_expired',
  );

  await stranger.call(accountsApi.sendPhoneCode, { body: { phone: '098765 43210' } });
  const again = await stranger.call(accountsApi.verifyPhoneCode, {
    body: { phone: '+91-98765-43210', code: inbox.codeFor(user.phone) },
  });
  expect(again.session.user.id).toBe(user.id);
});

test('a code works once, for five minutes, and dies after five wrong tries', async () => {
  const phone = newPhone();
  const tryCode = async (code) =>
    (await stranger.fetch(accountsApi.verifyPhoneCode, { body: { phone, code } })).status;

  let code = await codeBySms(phone);
  expect((await Promise.all([tryCode(code), tryCode(code)])).sort()).toEqual([200, 400]);

  code = await codeBySms(phone);
  clock.advance(5 * MINUTE_MS);
  expect(await tryCode(code)).toBe(400);

  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    code = await codeBySms(phone);
    await Promise.all(Array.from({ length: wrongTries }, () => tryCode(other(code))));
    expect(await tryCode(code)).toBe(status);
  }
});

test('sending is limited per number, across servers', async () => {
  const second = new Client((await server.addServer()).url);
  const body = { phone: newPhone() };
  for (const client of [stranger, second, stranger, second, stranger])
    await client.call(accountsApi.sendPhoneCode, { body });
  expect(await second.refusal(accountsApi.sendPhoneCode, { body })).toMatchObject({ status: 429 });
  clock.advance(HOUR_MS);
  expect(await second.call(accountsApi.sendPhoneCode, { body })).toEqual({});
});

test('a gateway failure is told plainly', async () => {
  vi.spyOn(inbox.sms, 'send').mockRejectedValue(new Error('down'));
  vi.spyOn(server.http.log, 'error').mockReturnValue();
  expect((await stranger.refusal(accountsApi.sendPhoneCode, { body: { phone: newPhone() } })).code).toBe(
    'not_sent',
  );
});

test('a code that fails to send uses no try, and leaves the last one working', async () => {
  const phone = newPhone();
  const code = await codeBySms(phone);
  const outage = vi.spyOn(inbox.sms, 'send').mockRejectedValue(new Error('gateway down'));
  for (let attempt = 0; attempt < 5; attempt++)
    expect((await stranger.refusal(accountsApi.sendPhoneCode, { body: { phone } })).code).toBe('not_sent');
  outage.mockRestore();
  expect((await stranger.call(accountsApi.verifyPhoneCode, { body: { phone, code } })).next).toBe('profile');
  for (let attempt = 0; attempt < 4; attempt++) await codeBySms(phone);
  await expect(codeBySms(phone)).rejects.toThrow('Too many tries');
});

test('e-mail sign-in ignores case and spaces, and no reply tells who has an account', async () => {
  const { email } = await signUpByEmail();
  const { user } = await stranger.call(accountsApi.signInWithPassword, {
    body: { email: ` ${email.toUpperCase()} `, password },
  });
  expect(user.email).toBe(email);

  const repliesFor = async (address) => [
    await stranger.refusal(accountsApi.signInWithPassword, { body: { email: address, password: 'wrong' } }),
    await stranger.call(accountsApi.sendSignUpEmailCode, { body: { email: address } }),
    await stranger.call(accountsApi.sendResetCode, { body: { email: address } }),
    await stranger.refusal(accountsApi.resetPassword, {
      body: { email: address, password, code: other(inbox.codeFor(address)) },
    }),
  ];
  expect(await repliesFor(email)).toEqual(await repliesFor(newEmail()));
});

test('guessing a password locks it until it is reset, which signs other devices out', async () => {
  const { email, client } = await signUpByEmail();
  for (let tries = 0; tries < 10; tries++)
    await stranger.refusal(accountsApi.signInWithPassword, { body: { email, password: 'guess' } });
  expect((await stranger.refusal(accountsApi.signInWithPassword, { body: { email, password } })).status).toBe(
    429,
  );

  await stranger.call(accountsApi.sendResetCode, { body: { email } });
  await stranger.call(accountsApi.resetPassword, {
    body: { email, code: inbox.codeFor(email), password: 'battery staple' },
  });
  expect((await client.refusal(accountsApi.me)).status).toBe(401);
  expect(
    (await stranger.call(accountsApi.signInWithPassword, { body: { email, password: 'battery staple' } }))
      .user.email,
  ).toBe(email);
});

test('after 90 idle days the number alone is not enough', async () => {
  const { email, phone, client } = await signUpByEmail();
  clock.advance(90 * DAY_MS);
  expect((await client.refusal(accountsApi.me)).status).toBe(401);
  const step = await verifyPhone(phone);
  expect(step).toMatchObject({ next: 'email_code', session: null, emailHint: 'p•••@example.com' });
  const { user } = await stranger.call(accountsApi.confirmReturn, {
    body: { ticket: step.ticket, code: inbox.codeFor(email) },
  });
  expect(user.phone).toBe(phone);
});

test('signing out closes that session and its socket, and no other', async () => {
  const phone = await server.applicant();
  const tablet = await server.signIn(phone.id);
  const socket = await phone.socket();
  await phone.call(accountsApi.signOut);
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  expect(await phone.openSocket().closed).toBe(SOCKET_SIGNED_OUT);
  expect((await tablet.call(accountsApi.me)).id).toBe(phone.id);
});

test('the admin replaces a lost number, which signs the old phone out and tells it', async () => {
  const [admin, owner, phone] = [await server.admin(), await server.applicant(), newPhone()];
  const { items } = await admin.call(operationsApi.findUsers, {
    query: { search: `0${owner.user.phone.slice(3)}` },
  });
  await admin.call(operationsApi.replaceNumber, { params: { userId: items[0].id }, body: { phone } });
  expect((await owner.refusal(accountsApi.me)).status).toBe(401);
  await server.settle();
  expect(server.inbox.messages.find(({ to }) => to === owner.user.phone).text).toContain(phone.slice(-4));
  expect((await verifyPhone(phone)).session.user.id).toBe(owner.id);
  expect((await verifyPhone(owner.user.phone)).next).toBe('profile');
});
