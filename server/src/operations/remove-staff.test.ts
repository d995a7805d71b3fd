import { accountsApi } from '@mohar/domain/accounts/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { typed } from '@mohar/domain/wording/compose';
import { interleave } from '@mohar/test/support/interleave';
import { filedMatter } from '@mohar/test/support/matters';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';
import { notify } from '../notifications/notify';
import { removeStaff } from './remove-staff';

const server = await serverForFile();
const about = ({ id }) => ({ params: { userId: id } });

test('a removed admin is signed out, stays named in the log, and their number starts a new account', async () => {
  const [admin, leaver] = [await server.admin(), await server.admin()];
  const { phone, name } = leaver.user;
  await leaver.call(operationsApi.removeStaff, about(await server.expert()));
  await admin.call(operationsApi.removeStaff, about(leaver));

  expect((await leaver.refusal(accountsApi.me)).status).toBe(401);
  await server.stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
  const body = { phone, code: server.inbox.codeFor(phone) };
  expect((await server.stranger.call(accountsApi.verifyPhoneCode, { body })).next).toBe('profile');
  expect((await admin.call(operationsApi.findUsers, { query: { role: 'admin' } })).items).toEqual([
    admin.user,
  ]);
  expect((await admin.call(operationsApi.actions, { query: {} })).items[1]).toMatchObject({
    adminId: leaver.id,
    adminName: name,
  });
  await admin.call(operationsApi.addAdmin, {
    body: { name, phone, state: 'Goa', email: 'back@firm.example' },
  });
});

test('no client is removed, and one admin always remains', async () => {
  const [one, other] = [await server.admin(), await server.admin()];
  expect((await one.refusal(operationsApi.removeStaff, about(await server.applicant()))).status).toBe(404);
  expect((await one.refusal(operationsApi.removeStaff, about(one))).code).toBe('own_account');
  const outcomes = await Promise.allSettled([
    one.call(operationsApi.removeStaff, about(other)),
    other.call(operationsApi.removeStaff, about(one)),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an expert is removed once their work is handed over, and can be given no more', async () => {
  const { admin, expert, params, read } = await filedMatter(server);
  expect((await admin.refusal(operationsApi.removeStaff, about(expert))).code).toBe('has_work');
  const toExpertId = (await server.expert()).id;
  await admin.call(consoleApi.handOver, { params: { expertId: expert.id }, body: { toExpertId } });
  await server.settle();
  await admin.call(operationsApi.removeStaff, about(expert));

  expect((await expert.refusal(accountsApi.me)).status).toBe(401);
  expect((await admin.refusal(mattersApi.assign, { params, body: { expertId: expert.id } })).status).toBe(
    404,
  );
  expect((await read()).timeline).toContainEqual(
    expect.objectContaining({ title: 'Filed', actorName: expert.user.name }),
  );
});

test('a notice still on its way does not reach a removed expert', async () => {
  const [admin, expert] = [await server.admin(), await server.expert()];
  await admin.call(operationsApi.removeStaff, about(expert));
  await server.settle();
  const sent = server.inbox.messages.length;
  await notify(server.beginWork(), {
    userId: expert.id,
    topic: 'reminders',
    title: typed('Reply is due'),
    body: typed('Chai Ghar'),
    link: '/console',
    mail: true,
    sms: { template: 'reminder', values: ['Reply', 'Chai Ghar', '5 May 2027'] },
  });
  await server.settle();
  expect(server.inbox.messages).toHaveLength(sent);
});

test('a matter is not given to an expert who is being removed', async () => {
  const { admin, params } = await filedMatter(server);
  const leaver = await server.expert();
  const refusal = await interleave(
    server,
    (work) => removeStaff(work, admin.id, leaver.id),
    () => admin.refusal(mattersApi.assign, { params, body: { expertId: leaver.id } }),
    async () => undefined,
  );
  expect(refusal.status).toBe(404);
});
