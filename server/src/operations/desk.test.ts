import { expertsApi } from '@mohar/domain/experts/contract';
import { addDays, dayInIndia, HOUR_MS } from '@mohar/domain/india/dates';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { journalApi } from '@mohar/domain/journal/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { deskApi } from '@mohar/domain/operations/desk-contract';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { registerApi } from '@mohar/domain/register/contract';
import { describeCoverage } from '@mohar/domain/register/describe-coverage';
import { staffApi } from '@mohar/domain/teams/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { madeUpJournal } from '@mohar/test/support/journal';
import { assignedMatter, paidMatter } from '@mohar/test/support/matters';
import { pay, placeOrder, refund } from '@mohar/test/support/orders';
import { quoteOn } from '@mohar/test/support/quotes';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { accountsStaff } from '@mohar/test/support/teams';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

const server = await serverForFile();
const admin = await server.admin({ email: 'ops@example.com' });
const today = () => dayInIndia(server.clock.now());
const figures = (days: number) => admin.call(deskApi.figures, { query: { from: addDays(today(), -days) } });

test('the checklist names what is missing, and counts only a test that the gateway took', async () => {
  await server.expert({ name: 'Nisha Verma', credential: 'patent_agent', services: ['patent'] });
  vi.spyOn(server.standIns.ports.sms, 'send').mockRejectedValueOnce(new Error('No credit'));
  expect((await admin.refusal(deskApi.sendTest, { body: { channel: 'sms' } })).message).toContain(
    'No credit',
  );
  await admin.call(deskApi.sendTest, { body: { channel: 'mail' } });
  expect(server.inbox.messages.at(-1)).toMatchObject({ to: 'ops@example.com' });

  const { testedAt, servicesWithoutExpert } = await admin.call(deskApi.setUp);
  expect(testedAt).toEqual({ sms: null, mail: expect.any(String) });
  expect(servicesWithoutExpert).toContain('trademark');
  expect(servicesWithoutExpert).not.toContain('patent');
});

test('the charts count fees less refunds, loads, and hours from payment to filing', async () => {
  const expert = await server.expert({ name: 'Meera Iyer' });
  for (const hours of [2, 23, 30]) {
    const { move } = await assignedMatter(server, { expert });
    server.clock.advance(hours * HOUR_MS);
    await move('filed', { applicationNo: String(5_000_000 + hours) });
  }
  const [order] = (await admin.call(booksApi.listAll)).items;
  await admin.call(booksApi.refund, {
    params: { orderId: order.id },
    body: { reason: 'Late', amountInr: 10_000 },
  });

  const { revenue, loads, filing } = await figures(30);
  const feesInr = 3 * (order.amountInr - order.govFeeInr) - 10_000;
  expect(revenue).toEqual([{ service: 'trademark', orders: 3, feesInr }]);
  expect(loads[0]).toMatchObject({ name: 'Meera Iyer', activeMatters: 3 });
  expect(filing).toEqual({ bands: [1, 0, 1, 1, 0, 0], medianHours: expect.closeTo(23, 1) });
  expect(await figures(-1)).toMatchObject({ revenue: [], filing: { medianHours: null } });
});

test('what waits is counted until it is settled, and accounts staff see only money', async () => {
  const payer = await server.applicant({ name: 'Imran Khan', businessName: 'Blue Kite Foods' });
  const { id: orderId, amountInr } = await placeOrder(server, payer, WATCH_PACKAGE);
  const [params, utr] = [{ orderId }, '412345678901'];
  await payer.call(transfersApi.open, { params });
  await payer.call(transfersApi.report, { params, body: { utr } });
  await paidMatter(server);
  expect(await admin.call(deskApi.attention)).toMatchObject({
    unassigned: { count: 1 },
    transfers: { count: 1, amountInr, since: today() },
  });

  await admin.call(transfersApi.confirm, { params, body: { utr, receivedInr: 500, hold: true } });
  const body = { role: 'accounts', name: 'Lata', state: 'Goa', phone: newPhone(), email: newEmail() };
  const clerk = await server.signIn((await admin.call(staffApi.add, { body })).id);
  const seen = Object.entries(await clerk.call(deskApi.attention)).filter(([, pile]) => pile);
  expect(seen.map(([kind, { count }]) => `${kind} ${count}`).sort()).toEqual([
    'held 1',
    'refunds 0',
    'transfers 0',
  ]);
  expect(await clerk.call(deskApi.figures, { query: { from: today() } })).toMatchObject({
    loads: null,
    filing: null,
  });
  expect((await clerk.call(booksApi.listHeld)).items).toMatchObject([{ clientName: 'Imran Khan' }]);
  const found = await clerk.call(booksApi.listAll, {
    query: { search: 'blue kite', payableInr: amountInr },
  });
  expect(found.items).toMatchObject([{ id: orderId }]);
});

test('missing Journal issues are the gaps and the weeks since the latest', async () => {
  const missing = async () => (await admin.call(deskApi.attention)).journals.count;
  expect(await missing()).toBe(1);
  const issue = (journalNo: number, age: number) =>
    ({
      journalNo,
      publishedOn: addDays(today(), -age),
      source: 'journal',
      state: 'done',
      startedAt: new Date(),
      finishedAt: new Date(),
    }) as const;
  await server.db
    .insertInto('registerImports')
    .values([issue(2290, 36), issue(2293, 15)])
    .execute();
  expect(await missing()).toBe(4);
});

test('an issue is missing until each class part is in, whatever its multi-class part holds', async () => {
  const missing = async () => (await admin.call(deskApi.attention)).journals.count;
  let serial = 7_100_000;
  async function addPart(...entries: number[][]) {
    const pages = entries.map((classes) => ({
      applicationNo: String(++serial),
      mark: 'LAXMI',
      goods: Object.fromEntries(classes.map((niceClass) => [niceClass, 'Goods'])),
    }));
    await admin.call(journalApi.import, { file: await madeUpJournal(pages, { journalNo: 2291 }) });
    await server.settle();
    return admin.call(registerApi.coverage);
  }
  const classes = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => [from + at]);
  const before = await missing();
  const coverage = await addPart(...classes(1, 4), ...classes(6, 14), ...classes(16, 40), [5, 41]);
  expect(coverage.partJournals).toEqual([
    {
      journalNo: 2291,
      missingClasses: [
        { from: 5, to: 5 },
        { from: 41, to: 45 },
      ],
    },
  ]);
  expect(describeCoverage(coverage, today()).message).toContain('only in part: 2291');
  expect(await missing()).toBe(before);
  await addPart([5], ...classes(41, 44));
  expect(await missing()).toBe(before - 1);
});

test('Assign, from a stale screen, leaves alone a matter that has been taken or refunded', async () => {
  const [taken, refunded] = [await paidMatter(server), await paidMatter(server)];
  const [first, second] = [await server.expert({ name: 'Vikram Sen' }), await server.expert()];
  const assign = (matter, { id }) =>
    admin.call(mattersApi.assign, {
      params: { matterId: matter.id },
      body: { expertId: id, ifUnassigned: true },
    });
  await Promise.all([assign(taken, first), assign(taken, first)]);
  await expect(assign(taken, second)).rejects.toThrow('meanwhile gone to Vikram Sen');
  const { items: orders } = await admin.call(booksApi.listAll);
  await refund(server, orders.find(({ matterId }) => matterId === refunded.id).id);
  await expect(assign(refunded, first)).rejects.toThrow('needs no expert');
});

test('records are found and logged by name, and only experts who may act are offered', async () => {
  const owner = await server.applicant({ name: 'Zoya Merchant' });
  const { id: matterId } = await paidMatter(server, { owner });
  const query = { search: 'zoya' };
  const { items: matters } = await admin.call(mattersApi.listAll, { query });
  expect(matters).toMatchObject([{ id: matterId, expertName: null }]);
  expect((await admin.call(invoicesApi.list, { query })).items).toMatchObject([{ buyer: 'Zoya Merchant' }]);
  expect((await admin.call(booksApi.listAll, { query: { search: '%' } })).items).toEqual([]);

  const { items: offered } = await admin.call(expertsApi.list, { query: { threadId: matters[0].threadId } });
  expect(offered.map(({ name }) => name)).not.toContain('Nisha Verma');
  await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: offered[0].id } });
  const [{ names }] = (await admin.call(operationsApi.actions)).items;
  expect(Object.values(names)).toEqual(expect.arrayContaining([matters[0].title, 'Meera Iyer']));
});

test('a name that hundreds share finds the records of the last of them, and no one else’s', async () => {
  await sql`insert into users (role, name, phone, state, created_at, last_active_at)
    select 'applicant', 'Kumbhar ' || n, '+91600000' || 1000 + n, 'Goa', now(), now() from generate_series(1, 400) as n`.execute(
    server.db,
  );
  const { id, orderId } = await paidMatter(server, {
    owner: await server.applicant({ name: 'Zoya Kumbhar' }),
  });
  await paidMatter(server);
  const query = { search: 'kumbhar' };
  expect((await admin.call(mattersApi.listAll, { query })).items).toMatchObject([{ id }]);
  expect((await admin.call(booksApi.listAll, { query })).items).toMatchObject([{ id: orderId }]);
  expect((await admin.call(invoicesApi.list, { query })).items).toMatchObject([{ orderId }]);
});

test('accounts staff see a quote’s name in no list or export', async () => {
  const [matter, clerk] = [await assignedMatter(server), await accountsStaff(server)];
  const { order } = await quoteOn(matter, 'Secret venture');
  await pay(server, matter.owner, (await order()).id);
  const seen = [
    JSON.stringify(await clerk.call(booksApi.listAll)),
    JSON.stringify(await clerk.call(invoicesApi.list)),
    String(await clerk.call(invoicesApi.export, { query: { from: today(), to: today() } })),
  ];
  for (const text of seen) expect(text).toContain('Quoted work');
  expect(seen.join()).not.toContain('Secret');
});
