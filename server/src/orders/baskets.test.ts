import { addDays, addYears, dayInIndia, MINUTE_MS } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { sampleTrademark } from '@mohar/test/support/intakes';
import { buy, MARK_PACKAGE, openPaymentPage, orderBody, pay } from '@mohar/test/support/orders';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();
const markIn = (niceClass) => orderBody(server, MARK_PACKAGE, sampleTrademark({ niceClass }));

async function shopper() {
  const owner = await server.applicant();
  const items = [await markIn(30), await markIn(43), await orderBody(server, WATCH_PACKAGE)];
  const { payments } = server.standIns;
  return {
    owner,
    items,
    place: (chosen = items) => owner.call(ordersApi.placeBasket, { body: { items: chosen } }),
    reread: ({ orders }) =>
      Promise.all(orders.map(({ id }) => owner.call(ordersApi.get, { params: { orderId: id } }))),
    countMatters: async () => (await owner.call(mattersApi.list, { query: {} })).items.length,
    /** Gives what was refunded of the charge. */
    async payOn(page, ending?) {
      const charge = payments.finish(page, ending);
      await payments.confirm(charge);
      await server.settle();
      return payments.refunds.get(charge.reference) ?? 0;
    },
  };
}

const statuses = (orders) => orders.map(({ status, setback }) => setback ?? status);

test('one charge pays for every order, each with its invoice, and is told once', async () => {
  const { owner, place, reread, payOn } = await shopper();
  const basket = await place();
  expect(await place()).toEqual(basket);
  await pay(server, owner, basket.orders[0].id, { outcome: 'declined' });
  expect(statuses(await reread(basket))).toEqual(['declined', 'declined', 'declined']);

  const pages = [
    await openPaymentPage(owner, basket.orders[1].id),
    await openPaymentPage(owner, basket.orders[2].id),
  ];
  expect([await payOn(pages[0]), await payOn(pages[1])]).toEqual([0, basket.amountInr]);
  const paid = await reread(basket);
  expect(statuses(paid)).toEqual(['paid', 'paid', 'paid']);
  expect(paid[2].link).toContain(paid[0].matterId);
  const invoices = await server.db
    .selectFrom('invoices')
    .select('serial')
    .where('userId', '=', owner.id)
    .execute();
  expect(invoices).toHaveLength(3);
  const { items: notices } = await owner.call(notificationsApi.list, { query: {} });
  expect(notices.map(({ title }) => title).sort()).toEqual([
    'Payment received',
    expect.stringMatching(/^Submitted/),
    expect.stringMatching(/^We are refunding/),
  ]);
});

test('an item bought elsewhere meanwhile undoes the whole charge, and is then named while the rest is kept', async () => {
  const { owner, items, place, reread, payOn, countMatters } = await shopper();
  const basket = await place();
  const page = await openPaymentPage(owner, basket.orders[0].id);
  await buy(server, owner, MARK_PACKAGE, sampleTrademark({ niceClass: 43 }));
  expect(await payOn(page)).toBe(basket.amountInr);
  expect(new Set(statuses(await reread(basket)))).toEqual(new Set(['unfulfillable']));
  expect(await countMatters()).toBe(1);

  const quote = await owner.call(ordersApi.quoteBasket, { body: { items } });
  expect(quote.items.map(({ refusal }) => refusal?.code)).toEqual([undefined, 'already_paid', undefined]);
  await expect(place()).rejects.toMatchObject({ body: { details: { draftId: items[1].draftId } } });
  expect((await place([items[0], items[2]])).amountInr).toBe(quote.amountInr);
});

test('items that clash with each other are refused before any money is taken', async () => {
  const { items, place, countMatters } = await shopper();
  const twin = await markIn(30);
  await expect(place([...items, twin])).rejects.toMatchObject({
    body: { details: { draftId: twin.draftId } },
  });
  await expect(place([items[2], items[2]])).rejects.toMatchObject({ body: { code: 'repeated' } });
  await expect(place([])).rejects.toMatchObject({ status: 400 });
  expect(await countMatters()).toBe(0);
});

test.each(['cancelled', 'edited'])('a page left open buys nothing once one item is %s', async (change) => {
  const { owner, items, place, payOn, countMatters } = await shopper();
  const basket = await place();
  const page = await openPaymentPage(owner, basket.orders[0].id);
  if (change === 'edited')
    await place(items.with(1, { ...items[1], intake: sampleTrademark({ niceClass: 35 }) }));
  else await owner.call(ordersApi.cancel, { params: { orderId: basket.orders[2].id } });
  expect([await payOn(page), await countMatters()]).toEqual([basket.amountInr, 0]);
});

test('one item’s price pays for nothing, and a late payment pays for all', async () => {
  const { owner, place, reread, payOn } = await shopper();
  const basket = await place();
  const [{ id, amountInr }] = basket.orders;
  expect(await payOn(await openPaymentPage(owner, id), { amountPaise: amountInr })).toBe(amountInr);
  const page = await openPaymentPage(owner, id);
  server.clock.advance(31 * MINUTE_MS);
  const again = await place();
  expect(await payOn(page)).toBe(0);
  expect(statuses(await reread(basket))).toEqual(['paid', 'paid', 'paid']);
  expect((await reread(again)).map(({ supersededBy }) => supersededBy)).toEqual(
    basket.orders.map(({ id }) => id),
  );
});

test('a patent’s late charge is paid with its yearly fee', async () => {
  const paidUntil = addDays(dayInIndia(server.clock.now()), -10);
  const filedOn = addYears(paidUntil, -8);
  const details = { type: 'patent', filedOn, registeredOn: addYears(filedOn, 3), expiresOn: null, paidUntil };
  const { owner, id } = await outsideRegistration(server, { details });
  const intake = { registrationId: id, runsFrom: paidUntil, applicantType: 'individual' };
  const fee = await orderBody(
    server,
    { grants: 'renewal', variant: 'years_7_to_10', feeTier: 'small' },
    intake,
  );
  const { companionId } = await owner.call(ordersApi.quote, { body: fee });
  const charge = { draftId: crypto.randomUUID(), packageId: companionId, intake: {} };
  await expect(owner.call(ordersApi.place, { body: charge })).rejects.toMatchObject({ status: 400 });

  const { orders } = await owner.call(ordersApi.placeBasket, { body: { items: [fee, charge] } });
  const { matterId } = await pay(server, owner, orders[1].id);
  const matter = await owner.call(overviewApi.matter, { params: { matterId } });
  expect([matter.orders.length, matter.docket.offers]).toEqual([2, []]);
});
