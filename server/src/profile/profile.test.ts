import { accountsApi } from '@mohar/domain/accounts/contract';
import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function sentTo(address) {
  await server.settle();
  return server.inbox.sentTo(address).map(({ subject, text }) => subject ?? text);
}

async function proofOf(person, via = 'phone') {
  await person.call(profileApi.sendProofCode, { body: { via } });
  const body = { via, code: server.inbox.codeFor(person.user[via]) };
  return (await person.call(profileApi.proveByCode, { body })).proof;
}

test('the profile is tidied and saved, and takes nothing but its own fields', async () => {
  const asha = await server.applicant({ businessName: 'Rao Textiles' });
  const body = { name: '  Asha   R. Rao ', state: 'Goa', businessName: ' ' };
  expect(await asha.call(profileApi.update, { body })).toMatchObject({
    name: 'Asha R. Rao',
    state: 'Goa',
    businessName: null,
  });
  expect(await asha.refusal(profileApi.update, { body: { ...body, role: 'admin' } })).toMatchObject({
    fields: { role: 'Unknown field' },
  });
});

test('a new number needs the code sent to it, and the old number and the address are told', async () => {
  const asha = await server.applicant({ email: newEmail() });
  const phone = '+917012345678';
  await server.stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
  const proof = await proofOf(asha);
  const withLastCode = () => ({
    body: { proof, address: '070123 45678', code: server.inbox.codeFor(phone) },
  });
  expect((await asha.refusal(profileApi.changePhone, withLastCode())).fields).toHaveProperty('code');

  await asha.call(profileApi.sendPhoneCode, { body: { address: '70123-45678' } });
  expect(await asha.call(profileApi.changePhone, withLastCode())).toMatchObject({ phone });
  expect(await sentTo(asha.user.phone)).toEqual([
    expect.any(String),
    expect.stringContaining('number ending 5678'),
  ]);
  expect(await sentTo(asha.user.email)).toEqual(['Your Mohar mobile number was changed']);
});

test('a changed address is reported to the old one', async () => {
  const asha = await server.applicant({ email: newEmail() });
  const address = newEmail();
  await asha.call(profileApi.sendEmailCode, { body: { address: ` ${address.toUpperCase()}` } });
  const body = { address, code: server.inbox.codeFor(address), proof: await proofOf(asha) };
  expect(await asha.call(profileApi.changeEmail, { body })).toMatchObject({ email: address });
  expect(await sentTo(asha.user.email)).toEqual(['Your Mohar e-mail address was changed']);
});

test.each([
  ['phone', newPhone, profileApi.sendPhoneCode, profileApi.changePhone],
  ['email', newEmail, profileApi.sendEmailCode, profileApi.changeEmail],
])('only the holder of a %s learns that it has an account', async (kind, newAddress, sendCode, change) => {
  const [taken, free] = [newAddress(), newAddress()];
  await server.applicant({ [kind]: taken });
  const asha = await server.applicant();
  const proof = await proofOf(asha);
  const repliesFor = async (address) => [
    await asha.refusal(change, { body: { address, code: '000000', proof } }),
    await asha.call(sendCode, { body: { address } }),
  ];
  expect(await repliesFor(taken)).toEqual(await repliesFor(free));
  const body = { address: taken, code: server.inbox.codeFor(taken), proof };
  expect((await asha.refusal(change, { body })).message).toContain('already has an account');
});

test('a password is set by e-mailed code and changed with the current one, signing other devices out', async () => {
  const email = newEmail();
  const asha = await server.applicant({ email });
  const first = { code: '000000', password: 'first secret' };
  expect(await (await server.applicant()).refusal(profileApi.setPassword, { body: first })).toMatchObject({
    code: 'no_email',
  });
  expect((await asha.refusal(profileApi.setPassword, { body: first })).fields).toHaveProperty('code');
  await asha.call(accountsApi.sendResetCode, { body: { email } });
  await asha.call(profileApi.setPassword, { body: { ...first, code: server.inbox.codeFor(email) } });

  const tablet = await server.signIn(asha.id);
  const change = (currentPassword) =>
    asha.call(profileApi.changePassword, { body: { currentPassword, password: 'second secret' } });
  await expect(change('a guess')).rejects.toThrow('not your current password');
  await change('first secret');
  expect(await tablet.refusal(accountsApi.me)).toMatchObject({ status: 401 });
  expect(await asha.call(accountsApi.me)).toMatchObject({ hasPassword: true });
  const body = { email, password: 'second secret' };
  expect((await server.stranger.call(accountsApi.signInWithPassword, { body })).user.id).toBe(asha.id);
  expect(await sentTo(email)).toContain('Your Mohar password was changed');
});

test('devices are listed with this one first, and only their owner can sign them out', async () => {
  const asha = await server.applicant();
  const [tablet, laptop] = [await server.signIn(asha.id), await server.signIn(asha.id)];
  const socket = await laptop.socket();
  const first = await asha.call(profileApi.devices, { query: { limit: 1 } });
  const rest = await asha.call(profileApi.devices, { query: { cursor: first.next } });
  expect([...first.items, ...rest.items].map(({ isCurrent }) => isCurrent)).toEqual([true, false, false]);

  const params = { sessionId: (await laptop.call(profileApi.devices)).items[0].id };
  expect(await (await server.applicant()).refusal(profileApi.signOutDevice, { params })).toMatchObject({
    status: 404,
  });
  await asha.call(profileApi.signOutDevice, { params });
  await socket.closed;
  expect((await tablet.call(profileApi.devices)).items).toHaveLength(2);
  await asha.call(profileApi.signOutOthers);
  expect((await asha.call(profileApi.devices)).items).toMatchObject([{ isCurrent: true }]);
});

test.each([
  ['number', newPhone, profileApi.sendPhoneCode, profileApi.changePhone],
  ['address', newEmail, profileApi.sendEmailCode, profileApi.changeEmail],
])('a signed-in device alone cannot change the %s', async (_kind, newAddress, sendCode, change) => {
  const asha = await server.applicant({ email: newEmail() });
  async function changeWith(proof) {
    const address = newAddress();
    await asha.call(sendCode, { body: { address } });
    return asha.call(change, { body: { address, code: server.inbox.codeFor(address), proof } });
  }
  const unproved = { body: { code: 'proof_needed' } };
  await expect(changeWith(undefined)).rejects.toMatchObject(unproved);
  await expect(changeWith(await proofOf(await server.applicant()))).rejects.toMatchObject(unproved);
  await expect(changeWith(await proofOf(await server.signIn(asha.id)))).rejects.toMatchObject(unproved);
  const guess = { body: { currentPassword: 'a guess' } };
  expect((await asha.refusal(profileApi.proveByPassword, guess)).fields).toHaveProperty('currentPassword');

  const proof = await proofOf(asha, 'email');
  await changeWith(proof);
  await expect(changeWith(proof)).rejects.toMatchObject(unproved);
});

async function resetPassword(email, password) {
  await server.stranger.call(accountsApi.sendResetCode, { body: { email } });
  const body = { email, code: server.inbox.codeFor(email), password };
  return server.stranger.call(accountsApi.resetPassword, { body });
}

test.each(['        ', '\t\u00a0      ', '   abc    ', 'aaaaaaaa', 'a      a'])(
  '%j is no password',
  async (password) => {
    const { user } = await server.applicant({ email: newEmail() });
    await expect(resetPassword(user.email, password)).rejects.toThrow('not all the same');
  },
);

test('a password that is reset is reported by e-mail', async () => {
  const { user } = await server.applicant({ email: newEmail() });
  await resetPassword(user.email, ' chai at four ');
  expect(await sentTo(user.email)).toContain('Your Mohar password was changed');
});

const sessionOf = async (device) => (await device.call(profileApi.devices)).items[0].id;

test.each([
  ['another device signs all others out', 404, (_maker, other) => other.call(profileApi.signOutOthers)],
  [
    'another device signs its maker out',
    404,
    async (maker, other) =>
      other.call(profileApi.signOutDevice, { params: { sessionId: await sessionOf(maker) } }),
  ],
  ['the password is reset', 404, (maker) => resetPassword(maker.user.email, 'a new secret')],
  ['its maker signs all others out', 200, (maker) => maker.call(profileApi.signOutOthers)],
  ['its maker signs out', 200, (maker) => maker.call(accountsApi.signOut)],
])('after %s, a calendar link answers %i', async (_what, status, act) => {
  const maker = await server.applicant({ email: newEmail() });
  const { url } = await maker.call(calendarApi.create);
  await act(maker, await server.signIn(maker.id));
  expect((await fetch(url)).status).toBe(status);
  const { items } = await (await server.signIn(maker.id)).call(notificationsApi.list);
  expect(items.map(({ title }) => title)).toEqual(
    status === 404 ? ['Your calendar link has stopped working'] : [],
  );
});

test('someone who accepted older terms is asked again, and accepts only those in force', async () => {
  const asha = await server.applicant({ termsVersion: '2026-01-01' });
  expect(await asha.call(accountsApi.me)).toMatchObject({ termsToAccept: TERMS_VERSION });
  const accept = (version) => asha.call(profileApi.acceptTerms, { body: { version } });
  await expect(accept('2026-01-01')).rejects.toThrow('Update the app');
  expect(await accept(TERMS_VERSION)).toMatchObject({ termsToAccept: null });
});
