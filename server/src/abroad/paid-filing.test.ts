import { abroadApi } from '@mohar/domain/abroad/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { quotesApi } from '@mohar/domain/docket/quotes';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter, filedMatter } from '@mohar/test/support/matters';
import { buy, pay, refund } from '@mohar/test/support/orders';
import { trackedApplication } from '@mohar/test/support/portfolio';
import { QUOTE_TERMS, quoteOn } from '@mohar/test/support/quotes';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
beforeEach(() => goToDay(server, '2027-03-01'));

const DEADLINE = 'File abroad with the Indian date: Madrid';
const OPTION = 'Option to file abroad with your Indian date';

async function quoteAbroad({ owner, expert, params, read }) {
  await owner.call(abroadApi.askForQuote, { params, body: { countries: ['US'] } });
  const quoteRequestId = (await read()).docket.quoteRequests[0].id;
  await expert.call(quotesApi.price, {
    params: { ...params, quoteRequestId },
    body: { ...QUOTE_TERMS, name: 'Madrid' },
  });
  const { packageId } = (await read()).docket.offers.find(({ quote }) => quote);
  const body = { draftId: crypto.randomUUID(), packageId, intake: params };
  return {
    warning: async () => (await owner.call(ordersApi.quote, { body })).warning,
    pay: async () => pay(server, owner, (await owner.call(ordersApi.place, { body })).id),
  };
}

async function datesOf(person) {
  const { items } = await person.call(docketApi.list);
  return items.filter(({ title }) => title.includes('abroad')).map(({ dueOn, title }) => `${dueOn} ${title}`);
}

test('paying turns the option into the expert’s deadline, and a refund turns it back', async () => {
  const matter = await filedMatter(server);
  const { owner, expert } = matter;
  await pay(server, owner, (await (await quoteOn(matter, 'Licence')).order()).id);
  const quote = await quoteAbroad(matter);
  expect([await quote.warning(), await datesOf(owner)]).toEqual([null, [`2027-09-01 ${OPTION}`]]);

  const order = await quote.pay();
  for (const person of [owner, expert]) {
    expect(await datesOf(person)).toEqual([`2027-09-01 ${DEADLINE}`]);
    expect((await newsFor(person)()).join()).toContain(`${DEADLINE}: 1 Sep 2027`);
  }
  await refund(server, order.id);
  expect(await datesOf(owner)).toEqual([`2027-09-01 ${OPTION}`]);
});

test('it outlives the Indian application, and is overdue until the expert closes it', async () => {
  const matter = await filedMatter(server, { type: 'design' });
  const { owner, expert, admin, params } = matter;
  await (await quoteAbroad(matter)).pay();
  await owner.call(mattersApi.withdraw, { params, body: {} });
  goToDay(server, '2027-09-02');
  const { items } = await admin.call(docketApi.listOverdue, { query: { expertId: expert.id } });
  const deadlineId = items.find(({ title }) => title === DEADLINE).id;
  await expert.call(docketApi.closeDeadline, {
    params: { ...params, deadlineId },
    body: { reason: 'Filed' },
  });
  expect(await datesOf(expert)).toEqual([]);
});

test('it follows the filing date as that is corrected, taken back and recorded again', async () => {
  const matter = await assignedMatter(server);
  const { expert, params } = matter;
  goToDay(server, '2027-03-10');
  await matter.move('filed', { applicationNo: '7123457' });
  await (await quoteAbroad(matter)).pay();
  await expert.call(mattersApi.correct, { params, body: { filedOn: '2027-03-03', reason: 'Typed wrongly' } });
  expect(await datesOf(expert)).toEqual([`2027-09-03 ${DEADLINE}`]);
  await expert.call(mattersApi.takeBack, { params, body: { status: 'filed', reason: 'Wrong matter' } });
  expect(await datesOf(expert)).toEqual([]);
  await matter.move('filed', { applicationNo: '7123458' });
  expect(await datesOf(expert)).toEqual([`2027-09-10 ${DEADLINE}`]);
});

test('checkout says when the date is near or gone, and a late payment makes nothing overdue', async () => {
  const matter = await filedMatter(server);
  goToDay(server, '2027-08-25');
  const quote = await quoteAbroad(matter);
  expect(await quote.warning()).toContain('only until 1 Sep 2027');
  goToDay(server, '2027-09-02');
  expect(await quote.warning()).toContain('ended on 1 Sep 2027');
  await quote.pay();
  expect(await datesOf(matter.expert)).toEqual([]);
});

test('paid work stays with the firm when the application is handed back', async () => {
  await server.db.updateTable('experts').set({ takesNewWork: false }).execute();
  const details = { status: 'pending', filedOn: '2027-02-01' };
  const matter = { ...(await trackedApplication(server, { details })), expert: await server.expert() };
  const wanted = { grants: 'add_on', variant: 'take_over', serviceType: 'trademark' };
  const takeOver = await buy(server, matter.owner, wanted, matter.params);
  await (await quoteAbroad(matter)).pay();
  await refund(server, takeOver.id);
  await server.sweep();
  const { isTracked, docket } = await matter.read(matter.expert);
  expect([isTracked, ...docket.running.map(({ party }) => party)]).toEqual([true, 'expert', 'expert']);
});
