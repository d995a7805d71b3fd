import { TEST_ACCOUNTS } from '@mohar/dev/stand-ins/payment-form';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { DAY_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { paymentsApi } from '@mohar/domain/orders/payments-contract';
import { word } from '@mohar/domain/wording/phrase';
import type { Person } from '@mohar/test/support/client';
import {
  buy,
  MARK_PACKAGE,
  openPaymentPage,
  orderBody,
  pay,
  placeOrder,
  refund,
} from '@mohar/test/support/orders';
import { recordingGrant, moneyFeatures } from '@mohar/test/support/recording-grant';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, test, vi } from 'vitest';

const server = await serverForFile({ features: moneyFeatures, settings: { logLevel: 'silent' } });
const admin = await server.admin();
const provider = server.standIns.payments;
const purgedOrders = new Set<string>();

async function pendingOrder(intake: object = {}) {
  const asha = await server.applicant();
  const body = await orderBody(server, MARK_PACKAGE, { title: 'Kaveri', ...intake });
  const place = (changes = {}) => asha.call(ordersApi.place, { body: { ...body, ...changes } });
  const order = await place();
  const params = { orderId: order.id };
  const read = (orderId = order.id) => asha.call(ordersApi.get, { params: { orderId } });
  return { asha, body, order, params, place, read, page: await openPaymentPage(asha, order.id) };
}

async function notices({ id }: Person, topic: 'matters' | 'payments') {
  const rows = await server.db
    .selectFrom('notifications')
    .select(['title', 'body'])
    .where((where) => where.and({ userId: id, topic }))
    .orderBy('position')
    .execute();
  return rows.map(({ title, body }) => `${word(title)} ${word(body)}`);
}

const granted = (person: Person) => notices(person, 'matters');

/** Why each of the order's charges went back, once the provider's own ledger shows that it did. */
async function refundsOf(orderId: string | null) {
  await server.settle();
  const { items } = await admin.call(booksApi.listRefunds, { query: { limit: 100 } });
  const refunds = items.filter((item) => item.orderId === orderId);
  for (const { reference, amountInr } of refunds) expect(provider.refunds.get(reference)).toBe(amountInr);
  return refunds.map(({ cause }) => cause);
}

async function sweepAfter(milliseconds: number) {
  server.clock.advance(milliseconds);
  await server.sweep();
}

describe('ordering', () => {
  test('a quote breaks down the price, lists what is left out and orders nothing', async () => {
    const asha = await server.applicant();
    const body = await orderBody(server, MARK_PACKAGE, { title: ' Kaveri ' });
    expect(await asha.call(ordersApi.quote, { body })).toMatchObject({
      summary: [{ label: 'Title', value: 'Kaveri' }],
      exclusions: [expect.stringContaining('objects'), expect.anything(), 'Stamp paper and notary charges'],
      fees: {
        amountInr: 579900,
        govFeeInr: 450000,
        serviceFeeInr: 110084,
        taxes: [{ amountInr: 9908 }, { amountInr: 9908 }],
      },
    });
    expect((await admin.call(booksApi.listAll, { query: { userId: asha.id } })).items).toEqual([]);
  });

  test('bad input names its field, and a price cannot be sent', async () => {
    const { asha, body } = await pendingOrder();
    const fieldsFor = async (changes: object) =>
      Object.keys((await asha.refusal(ordersApi.place, { body: { ...body, ...changes } })).fields ?? {});
    expect(await fieldsFor({ intake: {} })).toEqual(['title']);
    for (const intake of [null, [], 'text']) expect(await fieldsFor({ intake })).toEqual(['intake']);
    expect(await fieldsFor({ amountInr: 100 })).toEqual(['amountInr']);
    expect(await fieldsFor({ billing: { gstin: '27AAAAA0000A1Z3', name: 'Rao', address: 'Pune' } })).toEqual([
      'billing.gstin',
    ]);
  });

  test('a package with the wrong fee is refused, naming its twin with the same cover', async () => {
    const asha = await server.applicant();
    const defend = { ...MARK_PACKAGE, covers: ['hearing'] };
    const body = await orderBody(server, defend, { title: 'Kaveri', due: { feeTier: 'other' } });
    const { code, details } = await asha.refusal(ordersApi.place, { body });
    expect(code).toBe('wrong_package');
    expect(await asha.call(ordersApi.place, { body: { ...body, ...details } })).toMatchObject({
      amountInr: 1449900,
    });
    const intake = { title: 'Kaveri', due: { variant: 'design_owner' } };
    expect((await asha.refusal(ordersApi.quote, { body: { ...body, intake } })).message).toContain(
      'Ask your expert',
    );
  });

  test('an unchanged draft gets its pending order back, however often and however typed', async () => {
    const { order, place } = await pendingOrder();
    const draftId = crypto.randomUUID();
    const racing = await Promise.all([1, 2, 3, 4].map(() => place({ draftId })));
    expect(new Set(racing.map(({ id }) => id)).size).toBe(1);
    expect((await place({ intake: { title: ' Kaveri  ' } })).id).toBe(order.id);
  });

  test('an edited draft supersedes its order, so a corrected typo is never filed', async () => {
    const { asha, order, page, place, read } = await pendingOrder({ title: 'Kavrei' });
    const corrected = await place({ intake: { title: 'Kaveri' } });
    await provider.confirm(provider.finish(page));
    expect(await read()).toMatchObject({ status: 'failed', supersededBy: corrected.id });
    expect(await refundsOf(order.id)).toEqual(['order_closed']);
    await pay(server, asha, corrected.id);
    expect(await granted(asha)).toEqual(['granted Kaveri']);
  });

  test('cancelling closes an unpaid order and leaves a paid one', async () => {
    const { asha, order, page, params, place } = await pendingOrder();
    expect(await asha.call(ordersApi.cancel, { params })).toMatchObject({
      status: 'failed',
      setback: 'cancelled',
    });
    await expect(openPaymentPage(asha, order.id)).rejects.toThrow('no longer waiting');
    await provider.confirm(provider.finish(page));
    expect(await refundsOf(order.id)).toEqual(['order_closed']);
    const paid = await pay(server, asha, (await place()).id);
    expect((await asha.call(ordersApi.cancel, { params: { orderId: paid.id } })).status).toBe('paid');
  });

  test('another applicant can neither see an order nor disturb it through its draft id', async () => {
    const { body, params, read } = await pendingOrder();
    const other = await server.applicant();
    for (const endpoint of [ordersApi.get, ordersApi.cancel, ordersApi.lookUp])
      expect((await other.refusal(endpoint, { params })).status).toBe(404);
    expect((await other.refusal(ordersApi.startPayment, { params, body: { window: 'app' } })).status).toBe(
      404,
    );
    await pay(server, other, (await other.call(ordersApi.place, { body })).id);
    expect((await read()).status).toBe('pending');
  });
});

describe('paying', () => {
  test.each(['card', 'upi'] as const)(
    'a decline by %s leaves the order pending, and a retry pays it',
    async (method) => {
      const { asha, order, page, read, body } = await pendingOrder();
      const socket = await asha.socket();
      const submit = (url: string, account: string) =>
        fetch(url, { method: 'POST', body: new URLSearchParams({ method, account }) });
      await submit(page, TEST_ACCOUNTS[method].declined);
      await socket.next(connectionEvents.stale, ({ resources }) => resources.includes('orders'));
      expect(await read()).toMatchObject({ status: 'pending', setback: 'declined', link: null });
      expect(await granted(asha)).toEqual([]);

      const retry = await openPaymentPage(asha, order.id);
      expect((await read()).setback).toBeNull();
      await submit(retry, TEST_ACCOUNTS[method].paid);
      expect(await read()).toMatchObject({ status: 'paid', link: `/things/${order.id}`, amountInr: 579900 });
      expect(await granted(asha)).toEqual(['granted Kaveri']);
      expect(await asha.refusal(ordersApi.place, { body })).toMatchObject({
        code: 'draft_paid',
        details: { orderId: order.id },
      });
      await socket.close();
    },
  );

  test('a confirmation repeated at once, on two servers, counts once', async () => {
    const second = await server.addServer();
    const { asha, order, page } = await pendingOrder();
    const result = provider.finish(page);
    const replies = await Promise.all(
      [server, second, server, second, server, second].map(({ url }) =>
        provider.confirm(result, `${url}/api${paymentsApi.confirm.path}`),
      ),
    );
    expect(replies.every(({ ok }) => ok)).toBe(true);
    expect(await granted(asha)).toHaveLength(1);
    expect(await refundsOf(order.id)).toEqual([]);
    await second.close();
  });

  test('of three charges at once, one pays and two go back', async () => {
    const { asha, order, page, read } = await pendingOrder();
    const pages = [page, await openPaymentPage(asha, order.id), await openPaymentPage(asha, order.id)];
    const refunding = vi.spyOn(provider.port, 'refund');
    await Promise.all([...pages, ...pages].map((each) => provider.confirm(provider.finish(each))));
    expect(await granted(asha)).toHaveLength(1);
    expect(await refundsOf(order.id)).toEqual(['paid_twice', 'paid_twice']);
    expect(refunding).toHaveBeenCalledTimes(2);
    expect(provider.refunds.has((await read()).pspReference ?? '')).toBe(false);
    expect(await notices(asha, 'payments')).toContainEqual(
      expect.stringContaining('We are refunding ₹5,799.00'),
    );
  });

  test('a success outranks a decline under the same reference, whichever comes first', async () => {
    for (const outcomes of [
      ['declined', 'paid'],
      ['paid', 'declined'],
    ] as const) {
      const { page, read } = await pendingOrder();
      for (const outcome of outcomes) await provider.confirm({ ...provider.finish(page), outcome });
      expect(await read()).toMatchObject({ status: 'paid', setback: null });
    }
  });

  test('a forged confirmation, or a visit to the return page, pays nothing', async () => {
    const { body, page, params, read } = await pendingOrder();
    const declined = provider.finish(page, { outcome: 'declined' });
    const claim = JSON.stringify({ ...declined, outcome: 'paid' });
    for (const forgery of [
      {},
      { body: claim },
      { body: claim, headers: provider.confirmationOf(declined).headers },
    ])
      expect(
        (await fetch(`${server.url}/api${paymentsApi.confirm.path}`, { method: 'POST', ...forgery })).status,
      ).toBe(400);
    await server.stranger.call(paymentsApi.returnPage, {
      params: { ...params, draftId: body.draftId, window: 'app' },
    });
    expect((await read()).status).toBe('pending');
  });

  test('the return page leads only to our own Checkout', async () => {
    const [draftId, orderId] = [crypto.randomUUID(), crypto.randomUUID()];
    const visit = (path: string) =>
      fetch(`${server.url}/api/payments/return/${path}`, { redirect: 'manual' });
    const checkout = `checkout/${draftId}?orderId=${orderId}`;
    expect((await visit(`tab/${draftId}/${orderId}`)).headers.get('location')).toBe(
      `${server.url}/${checkout}`,
    );
    expect((await visit(`app/${draftId}/${orderId}`)).headers.get('refresh')).toBe(
      `0; url=mohar://${checkout}`,
    );
    expect((await visit(`tab/..%2Felsewhere/${orderId}`)).status).toBe(400);
  });

  test.each([579899, 579901])(
    'a charge of %i paise goes back, and the order can still be paid',
    async (amountPaise) => {
      const { asha, order } = await pendingOrder();
      expect(await pay(server, asha, order.id, { amountPaise })).toMatchObject({
        status: 'pending',
        setback: 'wrong_amount',
      });
      expect(await refundsOf(order.id)).toEqual(['wrong_amount']);
      expect((await pay(server, asha, order.id)).status).toBe('paid');
    },
  );

  test('one claim is paid for once across drafts, until it is refunded', async () => {
    const intake = { title: 'Kaveri', claim: 'term to 2037' };
    const { asha, order } = await pendingOrder(intake);
    const rival = await placeOrder(server, asha, MARK_PACKAGE, intake);
    const ended = await Promise.all([order, rival].map(({ id }) => pay(server, asha, id)));
    const [lost, won] = ended.sort((a, b) => a.status.localeCompare(b.status));
    expect([lost!.status, won!.status]).toEqual(['failed', 'paid']);
    expect(await refundsOf(lost!.id)).toEqual(['paid_twice']);
    await expect(placeOrder(server, asha, MARK_PACKAGE, intake)).rejects.toThrow('already paid');
    await refund(server, won!.id);
    expect((await buy(server, asha, MARK_PACKAGE, intake)).status).toBe('paid');
  });

  test('what cannot be handed over is undone and refunded', async () => {
    const { asha, order } = await pendingOrder({ refuse: true });
    expect(await pay(server, asha, order.id)).toMatchObject({
      status: 'failed',
      paidAt: null,
      pspReference: null,
    });
    expect(await granted(asha)).toEqual([]);
    expect(await refundsOf(order.id)).toEqual(['unfulfillable']);
  });

  test('a payment that arrives after the buyer has asked for deletion goes back', async () => {
    const { asha, order, page } = await pendingOrder();
    await server.db
      .updateTable('users')
      .set({ deletionRequestedAt: new Date() })
      .where('id', '=', asha.id)
      .execute();
    await provider.confirm(provider.finish(page));
    expect(await refundsOf(order.id)).toEqual(['unfulfillable']);
  });

  test('a fault while handing over leaves the payment for the next confirmation', async () => {
    const { asha, page, read } = await pendingOrder();
    vi.spyOn(recordingGrant, 'fulfil').mockRejectedValueOnce(new Error('A fault that this test expects'));
    expect((await provider.confirm(provider.finish(page))).status).toBe(500);
    expect((await read()).status).toBe('pending');
    await provider.confirm(provider.finish(page));
    expect(await granted(asha)).toHaveLength(1);
  });

  test('after an account is purged, a repeat is still a repeat and a new charge is held', async () => {
    const { asha, order, page } = await pendingOrder();
    const leftOpen = await openPaymentPage(asha, order.id);
    await provider.confirm(provider.finish(page));
    await server.settle();
    await server.db.deleteFrom('users').where('id', '=', asha.id).execute();
    purgedOrders.add(order.id);
    for (const each of [page, leftOpen]) await provider.confirm(provider.finish(each));
    expect(await refundsOf(null)).toEqual([]);
    const { reference } = provider.finish(leftOpen);
    expect((await admin.call(booksApi.listHeld)).items).toMatchObject([{ reference }]);
    await admin.call(booksApi.settleHeld, { body: { reference, hold: 'refunded' } });
    expect(await refundsOf(null)).toEqual(['unknown_order']);
    expect(provider.refunds.has(provider.finish(page).reference)).toBe(false);
  });

  test('a provider that is down or missing gets a plain message', async () => {
    const { asha, body, order } = await pendingOrder();
    vi.spyOn(provider.port, 'start').mockRejectedValueOnce(new Error('timed out'));
    await expect(openPaymentPage(asha, order.id)).rejects.toThrow('The payment service is not answering');
    vi.spyOn(server.ports, 'payments', 'get').mockReturnValue(undefined);
    vi.spyOn(server.settings, 'bank', 'get').mockReturnValue(null);
    for (const endpoint of [ordersApi.quote, ordersApi.place])
      expect((await asha.refusal(endpoint, { body })).message).toContain('Payments are not set up');
  });
});

describe('as time passes', () => {
  test('an order fails after 30 minutes, and a late success still pays it, once', async () => {
    const { asha, order, page, place, read } = await pendingOrder();
    await sweepAfter(29 * MINUTE_MS);
    expect((await read()).status).toBe('pending');
    await sweepAfter(MINUTE_MS);
    expect(await read()).toMatchObject({ status: 'failed', setback: 'timed_out' });

    const again = await place();
    const secondPage = await openPaymentPage(asha, again.id);
    for (const each of [page, page, secondPage]) await provider.confirm(provider.finish(each));
    expect((await read()).status).toBe('paid');
    expect(await read(again.id)).toMatchObject({ status: 'failed', supersededBy: order.id });
    expect(await refundsOf(again.id)).toEqual(['paid_twice']);
    expect(await granted(asha)).toHaveLength(1);
  });

  test('an overdue order is not handed out again, even before the sweep', async () => {
    const { order, place, read } = await pendingOrder();
    server.clock.advance(31 * MINUTE_MS);
    expect((await place()).id).not.toBe(order.id);
    expect((await read()).setback).toBe('timed_out');
  });

  test('a timed-out order takes no late payment once its draft is edited', async () => {
    const { order, page, place } = await pendingOrder({ title: 'Kavrei' });
    await sweepAfter(31 * MINUTE_MS);
    await place({ intake: { title: 'Kaveri' } });
    await provider.confirm(provider.finish(page));
    expect(await refundsOf(order.id)).toEqual(['order_closed']);
  });

  test('the sweep finds charges that were never confirmed, and in the end stops asking', async () => {
    const { asha, order, page, read } = await pendingOrder();
    const leftOpen = await openPaymentPage(asha, order.id);
    provider.finish(page);
    await sweepAfter(3 * MINUTE_MS);
    expect((await read()).status).toBe('paid');
    provider.finish(leftOpen);
    await sweepAfter(8 * DAY_MS);
    expect(await refundsOf(order.id)).toEqual(['paid_twice']);
    const asking = vi.spyOn(provider.port, 'lookUp');
    await sweepAfter(100 * DAY_MS);
    expect(asking).not.toHaveBeenCalled();
  });

  test.each([1, 31])(
    'paying again %i minutes after a payment whose confirmation is late charges nothing more',
    async (minutes) => {
      const { asha, order, page, place, read } = await pendingOrder();
      provider.finish(page);
      server.clock.advance(minutes * MINUTE_MS);
      await expect(openPaymentPage(asha, (await place()).id)).rejects.toMatchObject({
        body: { code: 'draft_paid', details: { orderId: order.id } },
      });
      expect((await read()).status).toBe('paid');
      expect(await granted(asha)).toHaveLength(1);
    },
  );

  test('a late confirmation also stops another draft of the same thing', async () => {
    const { page, place, read } = await pendingOrder({ claim: 'term to 2037' });
    provider.finish(page);
    await expect(place({ draftId: crypto.randomUUID() })).rejects.toThrow('already paid');
    expect((await read()).status).toBe('paid');
  });

  test('no second page opens while the provider cannot say what came of the first', async () => {
    const { asha, order } = await pendingOrder();
    vi.spyOn(provider.port, 'lookUp').mockRejectedValueOnce(new Error('timed out'));
    await expect(openPaymentPage(asha, order.id)).rejects.toThrow('not answering');
  });

  test('a payer who is back before the confirmation can have it looked up', async () => {
    const { asha, page, params } = await pendingOrder();
    expect((await asha.call(ordersApi.lookUp, { params })).status).toBe('pending');
    provider.finish(page);
    expect((await asha.call(ordersApi.lookUp, { params })).status).toBe('paid');
  });
});

test('a refund ends what was bought, once, and is owed until the provider takes it', async () => {
  const { asha, order, read } = await pendingOrder();
  await expect(refund(server, order.id)).rejects.toThrow('Only a paid order');
  await pay(server, asha, order.id);
  vi.spyOn(provider.port, 'refund').mockRejectedValueOnce(new Error('timed out'));
  await Promise.all([refund(server, order.id), refund(server, order.id)]);
  await server.settle();
  const owed = async () => (await admin.call(booksApi.listRefunds, { query: { owed: true } })).items;
  expect(await owed()).toMatchObject([{ orderId: order.id }]);
  await sweepAfter(DAY_MS);
  expect(await owed()).toEqual([]);
  expect(await refundsOf(order.id)).toEqual(['order_refunded']);
  expect((await read()).status).toBe('refunded');
  expect(await granted(asha)).toEqual(['granted Kaveri', 'revoked Kaveri']);
});

test('after all of this, the money that the provider holds is exactly the paid orders', async () => {
  await buy(server, await server.applicant(), MARK_PACKAGE, { title: 'Kaveri' });
  const held = provider.charges.filter(
    ({ reference, orderId }) => !provider.refunds.has(reference) && !purgedOrders.has(orderId),
  );
  const { items } = await admin.call(booksApi.listAll, { query: { status: 'paid', limit: 100 } });
  const paid = new Map(items.map((order) => [order.pspReference, order.amountInr]));
  expect(new Map(held.map((charge) => [charge.reference, charge.amountPaise]))).toEqual(paid);
});
