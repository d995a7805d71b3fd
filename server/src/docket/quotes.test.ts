import { abroadApi } from '@mohar/domain/abroad/contract';
import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { quotesApi } from '@mohar/domain/docket/quotes';
import { mattersApi } from '@mohar/domain/matters/contract';
import { DAY_MS, dayInIndia } from '@mohar/domain/india/dates';
import { goToDay, newsFor } from '@mohar/test/support/docket';
import { trackedApplication } from '@mohar/test/support/portfolio';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { assignedMatter, filedMatter, paidMatter, registeredMatter } from '@mohar/test/support/matters';
import { buy, pay, refund } from '@mohar/test/support/orders';
import { askForQuote, QUOTE_TERMS, quoteOn } from '@mohar/test/support/quotes';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

test('a quote on a registered mark is paid once, invoiced and refunded like any package', async () => {
  const matter = await registeredMatter(server);
  const { offer, order } = await quoteOn(matter, 'Filing in Nepal');
  expect(offer.quote).toMatchObject({ id: offer.packageId, serviceType: 'trademark', priceInr: 2_500_000 });
  const paid = await pay(server, matter.owner, (await order()).id);
  expect(paid).toMatchObject({ status: 'paid', amountInr: 2_500_000, matterId: matter.params.matterId });
  const { docket, orders } = await matter.read();
  expect(docket).toMatchObject({ offers: [], quoteRequests: [] });
  expect(orders.at(-1)).toMatchObject({ packageName: 'Filing in Nepal', fees: { serviceFeeInr: 1_000_000 } });
  await expect(order()).rejects.toThrow('already paid for');
  expect((await refund(server, paid.id)).status).toBe('refunded');
});

test('a quote is in no catalogue, and reaches no other client', async () => {
  const [matter, other] = [await assignedMatter(server), await assignedMatter(server)];
  const { offer, order } = await quoteOn(matter, 'Secret venture');
  expect(
    JSON.stringify(await other.owner.call(catalogueApi.list, { query: { service: 'trademark' } })),
  ).not.toContain('Secret');
  await expect(order(other.owner)).rejects.toMatchObject({ status: 404 });
  await expect(
    other.expert.call(docketApi.offerAddOn, { params: other.params, body: { packageId: offer.packageId } }),
  ).rejects.toThrow('Choose an add-on');
});

test('a quote that is withdrawn during payment is refunded', async () => {
  const matter = await assignedMatter(server);
  const { offer, order } = await quoteOn(matter, 'Appeal');
  const { id } = await order();
  await matter.expert.call(docketApi.dropOffer, { params: { ...matter.params, offerId: offer.id } });
  expect(await pay(server, matter.owner, id)).toMatchObject({ status: 'failed', setback: 'unfulfillable' });
});

test('requests are kept once, limited, and cannot be priced once closed', async () => {
  const matter = await assignedMatter(server);
  const price = (params, terms = {}) =>
    matter.expert.call(quotesApi.price, { params, body: { ...QUOTE_TERMS, name: 'Appeal', ...terms } });
  const asked = [];
  for (const subject of ['A', 'A', 'B', 'C', 'D', 'E']) asked.push(await askForQuote(matter, subject));
  await expect(askForQuote(matter, 'F')).rejects.toThrow('already has 5');
  await expect(price(asked[0], { priceInr: 100 })).rejects.toThrow('cannot be lower');
  await matter.owner.call(quotesApi.drop, { params: asked[0] });
  await expect(price(asked[0])).rejects.toMatchObject({ status: 404 });
  await matter.owner.call(mattersApi.withdraw, { params: matter.params, body: {} });
  await expect(price(asked[2])).rejects.toThrow('closed');
  await expect(askForQuote(await paidMatter(server), 'A')).rejects.toThrow('No expert');
});

/** Leaves one expert who takes new work. */
async function onlyFreeExpert() {
  await server.db.updateTable('experts').set({ takesNewWork: false }).execute();
  return server.expert();
}

test.each([outsideRegistration, trackedApplication])(
  'a matter begun elsewhere gets an expert, whose docket holds the paid work until a refund',
  async (begin) => {
    const matter = { ...(await begin(server)), expert: await onlyFreeExpert() };
    const { order } = await quoteOn(matter, 'Madrid application');
    const paid = await pay(server, matter.owner, (await order()).id);
    const docket = async () => (await matter.expert.call(docketApi.list)).items.map(({ title }) => title);
    expect(await matter.read()).toMatchObject({ isTracked: true, expert: { id: matter.expert.id } });
    expect(await docket()).toContain('Start the quoted work: Madrid application');
    await refund(server, paid.id);
    expect(await docket()).not.toContain('Start the quoted work: Madrid application');
    expect((await newsFor(matter.expert)()).at(-1)).toContain('Quote refunded');
    expect((await quoteOn(matter, 'Madrid application')).offer).toBeDefined();
  },
);

test('new countries replace a waiting request, and a refusal gives its reason', async () => {
  const { owner, expert, params, read } = await filedMatter(server);
  const ask = async (...countries) => {
    await owner.call(abroadApi.askForQuote, { params, body: { countries } });
    const [request, ...others] = (await read()).docket.quoteRequests;
    expect(others).toEqual([]);
    return { ...params, quoteRequestId: request.id };
  };
  const first = await ask('US');
  expect(await ask('usa')).toEqual(first);
  const second = await ask('US', 'Kenya');
  expect((await newsFor(expert)()).at(-1)).toContain('Filing abroad: United States, Kenya');
  await expect(
    expert.call(quotesApi.price, { params: first, body: { ...QUOTE_TERMS, name: 'US' } }),
  ).rejects.toMatchObject({ status: 404 });
  await expert.call(quotesApi.decline, { params: second, body: { reason: 'We have no agent in Kenya.' } });
  expect((await newsFor(owner)()).at(-1)).toContain('We have no agent in Kenya.');
});

test('an unanswered request is chased, with whoever has the matter, until it is answered', async () => {
  goToDay(server, '2027-06-01');
  const matter = await registeredMatter(server);
  const params = await askForQuote(matter, 'Licence');
  const successor = await server.expert();
  const news = [newsFor(matter.expert), newsFor(successor)];
  const chasedOn = async (day) => {
    goToDay(server, `2027-06-${day}`);
    await server.sweep();
    return Promise.all(
      news.map(
        async (read) => (await read()).filter((each) => each.includes('waiting for your price')).length,
      ),
    );
  };
  expect([await chasedOn('01'), await chasedOn('02'), await chasedOn('03')]).toEqual([
    [0, 0],
    [1, 0],
    [0, 0],
  ]);
  await matter.admin.call(mattersApi.assign, { params: matter.params, body: { expertId: successor.id } });
  expect(await chasedOn('04')).toEqual([0, 1]);
  await successor.call(quotesApi.price, { params, body: { ...QUOTE_TERMS, name: 'Licence' } });
  expect(await chasedOn('08')).toEqual([0, 0]);
});

test('a request whose expert has gone finds another', async () => {
  const matter = {
    ...(await trackedApplication(server, { details: { status: 'pending' } })),
    expert: await onlyFreeExpert(),
  };
  const wanted = { grants: 'add_on', variant: 'take_over', serviceType: 'trademark' };
  const takeOver = await buy(server, matter.owner, wanted, matter.params);
  await askForQuote(matter, 'Licence');
  await refund(server, takeOver.id);
  const next = await onlyFreeExpert();
  await server.sweep();
  expect((await matter.read(next)).docket.quoteRequests).toHaveLength(1);
});

test('a quote outlasts registration and holds for 30 days, or until an order made in time is paid', async () => {
  goToDay(server, '2027-07-01', '23:50');
  const matter = await filedMatter(server);
  const [ordered, ignored] = [await quoteOn(matter, 'Japan'), await quoteOn(matter, 'Nepal')];
  await matter.move('registered', {
    registrationNo: matter.registrationNo,
    registeredOn: dayInIndia(server.clock.now()),
  });
  server.clock.advance(30 * DAY_MS);
  expect((await matter.read()).docket.offers).toHaveLength(2);
  const { id } = await ordered.order();
  goToDay(server, '2027-08-01', '00:05');
  expect((await matter.read()).docket.offers).toEqual([]);
  await expect(ignored.order()).rejects.toThrow('This quote has expired');
  expect((await pay(server, matter.owner, id)).status).toBe('paid');
});
