import { chatApi } from '@mohar/domain/chat/contract';
import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { expertsApi } from '@mohar/domain/experts/contract';
import { HOUR_MS } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { OPPOSITION_PACKAGE, watchesApi } from '@mohar/domain/watch/contract';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { assignedMatter, filedMatter, paidMatter } from '@mohar/test/support/matters';
import { buy, openPaymentPage, orderBody, placeOrder } from '@mohar/test/support/orders';
import { dropIn, savedMail, waitingFor } from '@mohar/test/support/papers';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise, watching } from '@mohar/test/support/watch';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { clientsBehind, disputesOf } from './disputes';

const server = await serverForFile();
const admin = await server.admin({ email: newEmail() });

beforeEach(async () => {
  await server.db.deleteFrom('users').where('role', '=', 'applicant').execute();
  await server.db.updateTable('experts').set({ takesNewWork: false }).execute();
});

const refusedAs = (code) => ({ body: { code } });
const assign = (matterId, { id }) =>
  admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: id } });
const handOver = (from, to) =>
  admin.call(consoleApi.handOver, { params: { expertId: from.id }, body: { toExpertId: to.id } });
const toldTo = async (person) => JSON.stringify(await person.call(notificationsApi.list));

async function mailsToAdmin() {
  await server.settle();
  return server.inbox.sentTo(admin.user.email).map(({ subject }) => subject);
}

function assignWaiting() {
  server.clock.advance(HOUR_MS);
  return server.sweep();
}

/** Meera files Asha's application, and it raises an alert on Bela's watch. */
async function dispute({ watcher, entry, jointOwners } = {}) {
  const meera = await server.expert();
  const application = await filedMatter(server, {
    expert: meera,
    intake: { ownerName: 'Rao Foods Pvt. Ltd.', jointOwners },
  });
  const bela = await server.applicant({ name: 'Bela Shah' });
  const vikram = await server.expert({ name: 'Vikram Sen', takesNewWork: watcher !== 'meera' });
  const watch = await watching(server, bela, 'Nimbara');
  const { applicationNo } = { ...application, ...entry };
  await advertise(server, [{ mark: 'NYMBARA', applicationNo, ...entry }]);
  const { id: alertId } = await server.db
    .selectFrom('alerts')
    .select('id')
    .where('applicationNo', '=', applicationNo)
    .executeTakeFirstOrThrow();
  const intake = {
    alertId,
    niceClass: 30,
    ...SAMPLE_OWNER,
    ownerName: 'Bela Shah',
    grounds: 'We used it first',
  };

  async function decide(decision) {
    await bela.call(conflictsApi.ask, { params: { alertId } });
    const [{ id: reviewId }] = (await admin.call(conflictsApi.list)).items;
    await admin.call(conflictsApi.decide, { params: { reviewId }, body: { decision } });
  }
  const order = () => placeOrder(server, bela, OPPOSITION_PACKAGE, intake);
  const oppose = async () => (await buy(server, bela, OPPOSITION_PACKAGE, intake)).matterId;
  return { meera, vikram, asha: application.owner, bela, application, watch, alertId, decide, order, oppose };
}

test('an opposition against a client waits for the admin, and neither client learns of the other', async () => {
  const { asha, bela, alertId, order, decide, oppose } = await dispute();
  await expect(order()).rejects.toMatchObject(refusedAs('review_needed'));
  for (let times = 0; times < 2; times++) await bela.call(conflictsApi.ask, { params: { alertId } });
  const waiting = await order().catch(({ body }) => body);
  expect(waiting.code).toBe('review_waiting');
  expect(await mailsToAdmin()).toEqual(['An opposition is waiting for your decision']);
  expect((await admin.call(conflictsApi.list, { query: { waitingOnly: true } })).items).toMatchObject([
    { opponent: { id: bela.id }, otherSide: [{ id: asha.id }], mark: 'NYMBARA' },
  ]);

  const toAsha = await toldTo(asha);
  await decide('declined');
  await expect(order()).rejects.toThrow('Another lawyer can still file it');
  await decide('accepted');
  await oppose();
  expect(await toldTo(bela)).toContain('We can take on your opposition to NYMBARA');
  expect(JSON.stringify(waiting) + (await toldTo(bela))).not.toMatch(/Asha|Rao|client|conflict of/);
  expect(await toldTo(asha)).toBe(toAsha);
});

test('a payment page left open while the admin declined opens no opposition, and is refunded', async () => {
  const { bela, order, decide } = await dispute();
  await decide('accepted');
  const page = await openPaymentPage(bela, (await order()).id);
  await decide('declined');
  const { payments } = server.standIns;
  await payments.confirm(payments.finish(page));
  await server.settle();
  expect(await server.db.selectFrom('matters').select('id').where('userId', '=', bela.id).execute()).toEqual(
    [],
  );
  expect(await toldTo(bela)).toMatch(/refund/i);
});

test('no assignment, by hand, by sweep or by handover, puts an expert on both sides', async () => {
  const { meera, vikram, asha, bela, application, watch, decide, oppose } = await dispute();
  await decide('accepted');
  const matterId = await oppose();
  for (let times = 0; times < 2; times++) await assignedMatter(server, { expert: vikram });
  const barred = refusedAs('barred_by_conflict');
  await expect(assign(matterId, meera)).rejects.toMatchObject(barred);
  await assignWaiting();
  expect((await bela.call(overviewApi.matter, { params: { matterId } })).expert.id).toBe(vikram.id);

  await expect(assign(application.id, vikram)).rejects.toMatchObject(barred);
  const later = await paidMatter(server, { owner: asha, type: 'copyright' });
  await expect(assign(later.id, vikram)).rejects.toMatchObject(barred);
  await expect(
    admin.call(watchesApi.assign, { params: watch.params, body: { expertId: meera.id } }),
  ).rejects.toMatchObject(barred);
  expect(await handOver(vikram, meera)).toEqual({ matters: 2, otherThreads: 0, left: 2 });

  await assign(application.id, await server.expert());
  await expect(assign(matterId, meera)).rejects.toMatchObject(barred);
});

test('of two sides given to one expert at once, one is refused', async () => {
  const { application, decide, oppose } = await dispute();
  await decide('accepted');
  const [matterId, third] = [await oppose(), await server.expert()];
  const results = await Promise.allSettled([assign(matterId, third), assign(application.id, third)]);
  expect(results.map(({ reason }) => reason?.body.code).sort()).toEqual(['barred_by_conflict', undefined]);
});

test('a client is offered no call with the expert who opposes them', async () => {
  const { meera, vikram, asha, decide, oppose } = await dispute();
  await admin.call(expertsApi.change, { params: { expertId: meera.id }, body: { takesNewWork: false } });
  const slots = async () => (await asha.call(consultationsApi.slots)).days.flatMap((day) => day.slots);
  expect(await slots()).not.toEqual([]);
  await decide('accepted');
  await assign(await oppose(), vikram);
  expect(await slots()).toEqual([]);
});

test("asking about an alert takes the watch from the other side's expert, whose application must move too", async () => {
  const { meera, vikram, bela, application, watch, alertId, decide } = await dispute({ watcher: 'meera' });
  const params = await bela.call(alertsApi.escalate, { params: { alertId } });
  expect((await meera.refusal(chatApi.conversation, { params })).status).toBe(404);
  expect((await admin.call(conflictsApi.misassigned)).items).toMatchObject([
    { link: `/matters/${application.id}`, expertId: meera.id, reason: 'conflict' },
  ]);
  await expect(decide('accepted')).rejects.toThrow('Reassign that application first');
  await assign(application.id, await server.expert());
  await expect(decide('accepted')).rejects.toMatchObject(refusedAs('no_expert'));

  await admin.call(expertsApi.change, { params: { expertId: vikram.id }, body: { takesNewWork: true } });
  await decide('accepted');
  await assignWaiting();
  expect((await watch.read()).expert.id).toBe(vikram.id);
});

test("an application filed elsewhere in a client's name waits too, unless the admin finds a namesake", async () => {
  const entry = { applicationNo: '6999001', proprietor: 'M/S RAO FOODS PRIVATE LIMITED, trading as Nym' };
  const { meera, order, decide, oppose } = await dispute({ entry });
  await expect(order()).rejects.toMatchObject(refusedAs('review_needed'));
  await decide('accepted');
  const matterId = await oppose();
  await expect(assign(matterId, meera)).rejects.toMatchObject(refusedAs('barred_by_conflict'));
  await decide('namesake');
  expect(await assign(matterId, meera)).toMatchObject({ status: 'in_review' });
});

test('an expert who has filed for a joint owner does not act against them', async () => {
  const { meera, application, order, decide, oppose } = await dispute({
    entry: { applicationNo: '6999004', proprietor: 'MR. KIRAN DESAI' },
    jointOwners: [{ ...SAMPLE_OWNER, applicantType: 'individual', ownerName: 'Kiran Desai' }],
  });
  await expect(order()).rejects.toMatchObject(refusedAs('review_needed'));
  await decide('accepted');
  const matterId = await oppose();
  await expect(assign(matterId, meera)).rejects.toMatchObject(refusedAs('barred_by_conflict'));
  const opposing = await server.expert();
  await assign(matterId, opposing);
  await expect(assign(application.id, opposing)).rejects.toMatchObject(refusedAs('barred_by_conflict'));
});

test.each(['a question', 'an opposition'])(
  '%s against a name is found from that client’s side',
  async (how) => {
    const entry = {
      applicationNo: how === 'a question' ? '6999002' : '6999003',
      proprietor: 'Nym t/a RAO FOODS LTD',
    };
    const { asha, bela, alertId, decide, oppose } = await dispute({ entry });
    const against = ({ id }) =>
      server.db
        .selectFrom(disputesOf([id]).as('side'))
        .selectAll()
        .where('againstId', '=', asha.id)
        .execute();
    expect(await against(asha)).toEqual([]);
    if (how === 'a question') await bela.call(alertsApi.escalate, { params: { alertId } });
    else {
      await decide('accepted').then(oppose);
      await server.db.updateTable('alerts').set({ wasEscalated: false }).execute();
    }
    expect(await against(asha)).toHaveLength(1);
    expect(await against(await server.applicant({ name: 'Uma Nair' }))).toEqual([]);
  },
);

test.each([
  ['Rao Foods Pvt. Ltd.', 'RAO FOODS (P) LTD', true],
  ['Rao Foods (P.) Ltd.', 'RAO FOODS PRIVATE LIMITED', true],
  ['Rao Foods P. Ltd.', 'Rao Foods (P) Limited', true],
  ['Rao Foods', 'RAO FOODS (OPC) PRIVATE LIMITED', true],
  ['Rao Foods Pvt. Ltd.', 'RAO FOODS PRIV ATE LIMI TED', true],
  ['Asha Rao', 'MISS ASHA RAO SOLE PROPRIETOR OF NYM', true],
  ['Kiran Desai', 'UMA NAIR AND KIRAN DESAI', true],
  ['Kiran Desai', '(1) KIRAN DESAI (2) UMA NAIR', true],
  ['Desai & Sons', 'DESAI AND SONS', true],
  ['Desai & Sons', 'NAIR AND SONS', false],
  ['Rao Foods Pvt. Ltd.', 'P RAO FOODS LTD', false],
])('the conflict check takes %s for %s: %s', async (ownerName, printed, isClient) => {
  const { owner } = await paidMatter(server, { intake: { ownerName } });
  const behind = clientsBehind(sql.lit(null), sql.val(printed)).as('behind');
  expect(await server.db.selectFrom(behind).select('clientId').execute()).toEqual(
    isClient ? [{ clientId: owner.id }] : [],
  );
});

test.each([
  ['patent', 'trademark_agent'],
  ['trademark', 'patent_agent'],
])('a %s never reaches a %s, and holds up no other matter', async (type, credential) => {
  const agent = await server.expert({ credential });
  const matter = await paidMatter(server, { type });
  const song = await paidMatter(server, { type: 'copyright' });
  await expect(assign(matter.id, agent)).rejects.toMatchObject(refusedAs('barred_by_credential'));
  await assignWaiting();
  expect([(await matter.read()).expert, (await song.read()).expert.id]).toEqual([null, agent.id]);
  expect(await mailsToAdmin()).toContain('A paid matter has no expert who may take it');

  const advocate = await server.expert();
  await assignWaiting();
  expect(await handOver(advocate, agent)).toEqual({ matters: 0, otherThreads: 0, left: 1 });
  const demotion = { params: { expertId: advocate.id }, body: { credential } };
  expect((await admin.refusal(expertsApi.change, demotion)).message).toContain('Reassign those first');
});

test('with the firm on both sides, neither side’s post reaches the other', { timeout: 90_000 }, async () => {
  const { meera, vikram, application, decide, oppose } = await dispute();
  await decide('accepted');
  const matterId = await oppose();
  await assign(matterId, vikram);
  const text = `Hearing Notice\nOpposition No. 1312345 to Application No. ${application.applicationNo}`;
  expect(await dropIn(vikram, await savedMail({ text }))).toMatchObject([{ state: 'unmatched' }]);
  await server.sweep();
  expect(await waitingFor(meera)).toEqual([]);

  await vikram.call(mattersApi.move, {
    params: { matterId },
    body: { to: 'filed', applicationNo: '1312345' },
  });
  await server.sweep();
  expect(await dropIn(meera, await savedMail({ text }))).toMatchObject([{ matter: { id: application.id } }]);
  expect(await waitingFor(vikram)).toMatchObject([{ matter: { id: matterId } }]);
});

test('the fee to oppose a patent is offered only against a named rival who is no client', async () => {
  const theirs = await filedMatter(server, { type: 'patent', intake: { ownerName: 'Volt Works Pvt Ltd' } });
  const { expert, params, read } = await filedMatter(server, { type: 'patent' });
  const wanted = { grants: 'add_on', variant: 'pre_grant_opposition', feeTier: 'small' } as const;
  const { packageId } = await orderBody(server, wanted);
  const offer = (rivalNo?: string, rivalName?: string) =>
    expert.call(docketApi.offerAddOn, { params, body: { packageId, rivalNo, rivalName } });
  await expect(offer()).rejects.toMatchObject({ body: { fields: { rivalNo: expect.any(String) } } });
  await expect(offer(theirs.applicationNo, 'Orbit Labs')).rejects.toMatchObject(refusedAs('rival_is_client'));
  await expect(offer('202011000001', 'Volt Works Private Limited')).rejects.toMatchObject(
    refusedAs('rival_is_client'),
  );
  await offer('202011000001', 'Orbit Labs');
  expect((await read()).docket.offers).toMatchObject([{ note: expect.stringContaining('Orbit Labs') }]);
});

test('a sheet cannot give an expert the marks of someone whom they oppose', { timeout: 90_000 }, async () => {
  const { vikram, asha, decide, oppose } = await dispute();
  await decide('accepted');
  await assign(await oppose(), vikram);
  const row = `${asha.user.name},${asha.user.phone},Rao Tea,5100001,30,Accepted`;
  const file = new File([`Client,Contact,Trademark,Application No,Class,Status\n${row}`], 'firm.csv');
  expect((await vikram.call(portfolioApi.import, { file, query: {} })).rows).toMatchObject([
    { outcome: 'faulty', message: expect.stringContaining('Vikram Sen cannot take this') },
  ]);
});
