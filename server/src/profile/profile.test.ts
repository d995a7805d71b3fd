import { accountsApi } from '@mohar/domain/accounts/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function sentTo(address) {
  await server.settle();
  return server.inbox.messages.filter(({ to }) => to === address).map(({ subject, text }) => subject ?? text);
}

test('the profile is tidied and saved, and takes nothing but its own fields', async () => {
  const asha = await server.applicant({ businessName: 'Rao Textiles' });
  const body = { name: '  Asha   R. Rao ', state: 'Goa' };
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
  const withLastCode = () => ({ body: { address: '070123 45678', code: server.inbox.codeFor(phone) } });
  expect((await asha.refusal(profileApi.changePhone, withLastCode())).fields).toHaveProperty('code');

  await asha.call(profileApi.sendPhoneCode, { body: { address: '70123-45678' } });
  expect(await asha.call(profileApi.changePhone, withLastCode())).toMatchObject({ phone });
  expect(await sentTo(asha.user.phone)).toEqual([expect.stringContaining('number ending 5678')]);
  expect(await sentTo(asha.user.email)).toEqual(['Your Mohar mobile number was changed']);
});

test('a changed address is reported to the old one', async () => {
  const asha = await server.applicant({ email: newEmail() });
  const address = newEmail();
  await asha.call(profileApi.sendEmailCode, { body: { address: ` ${address.toUpperCase()}` } });
  const body = { address, code: server.inbox.codeFor(address) };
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
  const repliesFor = async (address) => [
    await asha.refusal(change, { body: { address, code: '000000' } }),
    await asha.call(sendCode, { body: { address } }),
  ];
  expect(await repliesFor(taken)).toEqual(await repliesFor(free));
  const body = { address: taken, code: server.inbox.codeFor(taken) };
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
