import { HOUR_MS } from '@mohar/domain/india/dates';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { buy, orderBody, pay, refund } from '@mohar/test/support/orders';
import { moneyFeatures } from '@mohar/test/support/recording-grant';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test, vi } from 'vitest';
import { selectInvoices } from '../invoices/find-invoices';

const server = await serverForFile({ features: moneyFeatures, settings: { logLevel: 'silent' } });
const provider = server.standIns.payments;
const MARK = { grants: 'filing', variant: 'mark', feeTier: 'small' } as const;
const mailsTo = (address) =>
  server.inbox.messages.filter(({ to }) => to === address).map(({ subject }) => subject);

async function paidOrder(at = '2031-05-02T10:00:00+05:30') {
  server.clock.set(at);
  const email = newEmail();
  const [asha, admin] = [await server.applicant(), await server.admin({ email })];
  const { id: orderId, pspReference } = await buy(server, asha, MARK, { title: 'Kaveri' });
  const settled = (request) => request.finally(() => server.settle());
  return {
    asha,
    admin,
    orderId,
    email,
    giveBack: (body = {}) =>
      settled(admin.call(booksApi.refund, { params: { orderId }, body: { reason: 'Agreed', ...body } })),
    report: (...refunds) => settled(provider.confirm({ ...provider.finish(pspReference), refunds })),
    returned: () => provider.refunds.get(pspReference) ?? 0,
    owed: async () =>
      (await admin.call(booksApi.listRefunds, { query: { owed: true } })).items.filter(
        (item) => item.orderId === orderId,
      ),
  };
}

test('part refunds pay once each, and their credit notes reverse the invoice to the paisa', async () => {
  const { asha, admin, orderId, giveBack, returned } = await paidOrder();
  expect(await giveBack({ amountInr: 33_333 })).toMatchObject({ status: 'paid', refundedInr: 33_333 });
  expect((await admin.call(booksApi.listRefunds)).items).toMatchObject([
    { orderId, explanation: 'Part of the order was refunded.' },
  ]);
  await expect(giveBack({ amountInr: 33_333 })).rejects.toThrow('₹333.33 of this order');
  await expect(giveBack({ amountInr: 579_900, refundedInr: 33_333 })).rejects.toThrow('₹5,465.67');
  await expect(giveBack({ amountInr: 200_000, govFeeInr: 0, refundedInr: 33_333 })).rejects.toThrow(
    'from ₹1,034.33',
  );
  await giveBack({ amountInr: 100_001, govFeeInr: 90_000, refundedInr: 33_333 });
  expect(returned()).toBe(133_334);
  expect((await asha.call(spendingApi.list)).summary).toMatchObject({
    totalInr: 446_566,
    govFeesInr: 360_000,
    orderCount: 1,
  });

  expect((await giveBack()).status).toBe('refunded');
  expect(returned()).toBe(579_900);
  const papers = await selectInvoices(server.beginWork())
    .where('orderId', '=', orderId)
    .orderBy('kind')
    .execute();
  const [invoice, ...notes] = papers.map(({ particulars: { fees } }) => [
    fees.govFeeInr,
    fees.serviceFeeInr,
    ...fees.taxes.map((tax) => tax.amountInr),
  ]);
  expect(notes).toHaveLength(3);
  expect(invoice.map((_paise, at) => notes.reduce((sum, note) => sum + note[at], 0))).toEqual(invoice);
  const { url } = await asha.call(invoicesApi.link, {
    params: { orderId, kind: 'credit_note' },
    query: { part: 3 },
  });
  expect((await fetch(server.url + url)).headers.get('content-disposition')).toContain('CRN-31-32-000003');
});

test('part refunds in two financial years reconcile in both', async () => {
  const { asha, giveBack } = await paidOrder('2032-03-31T10:00:00+05:30');
  await giveBack({ amountInr: 10_000 });
  server.clock.set('2032-04-01T00:30:00+05:30');
  await giveBack({ amountInr: 20_000, refundedInr: 10_000 });
  const yearOf = (year) => asha.call(spendingApi.list, { query: { year } });
  const items = [{ creditNotes: [{ part: 1 }, { part: 2 }] }];
  expect(await yearOf(2031)).toMatchObject({
    items,
    summary: { totalInr: 549_900, refundedLaterInr: 20_000, papersTotalInr: 569_900 },
  });
  expect(await yearOf(2032)).toMatchObject({ items, summary: { totalInr: 0, papersTotalInr: -20_000 } });
});

test('a basket gets one mail, and one of its orders is refunded alone', async () => {
  const email = newEmail();
  const asha = await server.applicant({ email });
  const items = await Promise.all(['One', 'Two'].map((title) => orderBody(server, MARK, { title })));
  const { orders } = await asha.call(ordersApi.placeBasket, { body: { items } });
  const { pspReference } = await pay(server, asha, orders[0].id);
  await server.settle();
  expect(mailsTo(email)).toEqual(['Your 2 invoices from Mohar']);
  await refund(server, orders[1].id);
  await server.settle();
  expect(provider.refunds.get(pspReference)).toBe(579_900);
  expect((await asha.call(ordersApi.get, { params: { orderId: orders[0].id } })).status).toBe('paid');
});

test('a pending refund stays owed, is reported when it fails, and can be sent again once', async () => {
  const { admin, email, giveBack, owed, returned } = await paidOrder();
  vi.spyOn(provider.port, 'refund').mockResolvedValueOnce({ state: 'pending' });
  await giveBack();
  expect(await owed()).toMatchObject([{ state: 'pending', refundedAt: null }]);
  vi.spyOn(provider.port, 'lookUpRefund').mockResolvedValueOnce({ state: 'failed', reason: 'Card closed' });
  server.clock.advance(HOUR_MS);
  await server.sweep();
  const [failed] = await owed();
  expect(failed).toMatchObject({ state: 'failed', note: 'Card closed' });
  expect(mailsTo(email)).toContain('A refund has failed');

  const again = () => admin.call(booksApi.settleRefund, { body: { refund: failed.id } });
  await again();
  await expect(again()).rejects.toThrow('already been dealt with');
  await server.sweep();
  expect([await owed(), returned()]).toEqual([[], 579_900]);
});

test('a refund that is too old for the provider is paid by hand', async () => {
  const { admin, giveBack, owed, report, returned } = await paidOrder();
  vi.spyOn(provider.port, 'refund').mockResolvedValueOnce({ state: 'failed', reason: 'Too old' });
  await giveBack();
  const [{ id }] = await owed();
  await admin.call(booksApi.settleRefund, { body: { refund: id, bankReference: 'N0123456789' } });
  await report({ refundId: id, amountPaise: 579_900, state: 'failed' });
  await server.sweep();
  expect([await owed(), returned()]).toEqual([[], 0]);
});

test.each([
  [false, 'A refund was made outside Mohar'],
  [true, 'A payment has been charged back'],
])(
  'money taken back elsewhere (chargeback: %s) is reported once and not sent twice',
  async (isChargeback, subject) => {
    const { email, giveBack, report, returned } = await paidOrder();
    const outside = { refundId: crypto.randomUUID(), amountPaise: 79_900, state: 'done', isChargeback };
    await report(outside, outside);
    expect(mailsTo(email)).toEqual([subject]);
    await giveBack();
    expect(returned()).toBe(500_000);
    await report({ ...outside, state: 'failed' }, outside);
    expect(returned()).toBe(579_900);
  },
);
