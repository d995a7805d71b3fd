import { accountsApi } from '@mohar/domain/accounts/contract';
import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { DAY_MS } from '@mohar/domain/india/dates';
import { operationsApi } from '@mohar/domain/operations/contract';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { assignedMatter } from '@mohar/test/support/matters';
import { buy, refund } from '@mohar/test/support/orders';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const server = await serverForFile();
const admin = await server.admin({ email: newEmail() });
const log = async () => (await admin.call(operationsApi.actions)).items;
const lastChange = async () => (await log()).map(({ before, after }) => [before, after])[0];
const firstPackage = async () => (await admin.call(catalogueApi.listAll)).items[0];

test('an entry holds the fields that changed, as they were and as they are', async () => {
  const { id: packageId, priceInr } = await firstPackage();
  await admin.call(catalogueApi.edit, { params: { packageId }, body: { priceInr: priceInr + 100 } });
  expect(await lastChange()).toEqual([{ priceInr }, { priceInr: priceInr + 100 }]);
  const { expert } = await assignedMatter(server);
  expect(await lastChange()).toEqual([{ expertId: null }, { expertId: expert.id }]);
});

test('a change that cannot be logged is not made', async () => {
  const { id: packageId, priceInr } = await firstPackage();
  await sql`alter table admin_actions add constraint broken check (false) not valid`.execute(server.db);
  await admin.refusal(catalogueApi.edit, { params: { packageId }, body: { priceInr: priceInr + 100 } });
  await sql`alter table admin_actions drop constraint broken`.execute(server.db);
  expect(await firstPackage()).toMatchObject({ priceInr });
});

test('a password is logged as set, and no more', async () => {
  const { email } = admin.user;
  await admin.call(accountsApi.sendResetCode, { body: { email } });
  await admin.call(profileApi.setPassword, {
    body: { code: server.inbox.codeFor(email), password: 'a long secret' },
  });
  expect(await lastChange()).toEqual([{ hasPassword: false }, { hasPassword: true }]);
});

test('a colleague’s name and address are corrected, and the old address keeps no way in', async () => {
  const meera = await server.expert();
  const correct = (body, userId = meera.id) =>
    admin.call(operationsApi.correctStaff, { params: { userId }, body });
  const [mistyped, email] = [newEmail(), newEmail()];
  await correct({ email: mistyped });
  const stranger = await server.signIn(meera.id);
  await stranger.call(accountsApi.sendResetCode, { body: { email: mistyped } });
  await stranger.call(profileApi.setPassword, {
    body: { code: server.inbox.codeFor(mistyped), password: 'a long secret' },
  });

  await correct({ name: 'Meera Iyengar', email: mistyped });
  expect(await stranger.call(accountsApi.me)).toMatchObject({ name: 'Meera Iyengar', hasPassword: true });
  expect(await correct({ email })).toMatchObject({ name: 'Meera Iyengar', email, hasPassword: false });
  expect(await lastChange()).toMatchObject([{ email: mistyped }, { email }]);
  expect((await stranger.refusal(accountsApi.me)).status).toBe(401);

  await expect(correct({ email: admin.user.email })).rejects.toMatchObject({
    body: { fields: { email: expect.anything() } },
  });
  await expect(correct({ name: ' ' })).rejects.toMatchObject({
    body: { fields: { name: expect.anything() } },
  });
  await expect(correct({ name: 'Asha' }, (await server.applicant()).id)).rejects.toMatchObject({
    status: 404,
  });
});

test("a purge takes a client's details out of the log, and leaves the entries", async () => {
  const asha = await server.applicant();
  const phone = newPhone();
  await refund(server, (await buy(server, asha, WATCH_PACKAGE)).id, 'Asha has closed her shop');
  await admin.call(operationsApi.replaceNumber, { params: { userId: asha.id }, body: { phone } });
  expect(await lastChange()).toEqual([{ phone: asha.user.phone }, { phone }]);
  const entries = await log();
  expect(JSON.stringify(entries)).toContain('closed her shop');

  await (await server.signIn(asha.id)).call(privacyApi.requestDeletion, { body: { understands: true } });
  server.clock.advance(15 * DAY_MS);
  await server.sweep();
  expect(await log()).toHaveLength(entries.length);
  for (const detail of [asha.id, asha.user.phone, phone, 'closed her shop'])
    expect(JSON.stringify(await log())).not.toContain(detail);
});
