import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays, DAY_MS, dayInIndia } from '@mohar/domain/india/dates';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { sampleTrademark } from '@mohar/test/support/intakes';
import { interleave } from '@mohar/test/support/interleave';
import { buy, orderBody, pay, placeOrder, refund } from '@mohar/test/support/orders';
import { textOf } from '@mohar/test/support/pdf';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { accountsStaff } from '@mohar/test/support/teams';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { settleRefund } from '../orders/manage-refunds';

const server = await serverForFile();
const admin = await server.admin();
const MARK = { grants: 'filing', variant: 'mark', feeTier: 'small' } as const;
const pdfAt = async (url) => textOf(Buffer.from(await (await fetch(server.url + url)).arrayBuffer()));

async function awaited(marks = ['Kaveri']) {
  const asha = await server.applicant();
  const items = await Promise.all(
    marks.map((markText) => orderBody(server, MARK, sampleTrademark({ markText }))),
  );
  const { orders } = await asha.call(ordersApi.placeBasket, { body: { items } });
  const params = { orderId: orders[0].id };
  const transfer = await asha.call(transfersApi.open, { params });
  const utr = `HDFCN${randomInt(1e10, 1e11)}`;
  const confirm = (body = {}) =>
    admin.call(transfersApi.confirm, { params, body: { utr, receivedInr: transfer.amountInr, ...body } });
  return { asha, params, transfer, utr, confirm, read: () => asha.call(ordersApi.get, { params }) };
}

test('with no gateway, a transfer less TDS pays a basket days later, once, and its refund is paid by hand', async () => {
  vi.spyOn(server.ports, 'payments', 'get').mockReturnValue(undefined);
  const { asha, params, transfer, utr, confirm, read } = await awaited(['Kaveri', 'Tunga']);
  expect(await asha.call(transfersApi.ways)).toEqual({ gateway: false, transfer: true });
  const proforma = await pdfAt((await asha.call(transfersApi.proformaLink, { params })).url);
  for (const text of [transfer.code, 'Tunga', '₹11,598.00', transfer.bank.ifsc])
    expect(proforma).toContain(text);

  await asha.call(transfersApi.report, {
    params,
    body: { utr: ` ${utr.toLowerCase().replace('n', 'n ')}`, tdsInr: 22_000 },
  });
  server.clock.advance(2 * DAY_MS);
  await server.sweep();
  expect(await asha.call(ordersApi.lookUp, { params })).toMatchObject({
    status: 'failed',
    setback: 'timed_out',
  });
  expect((await admin.call(transfersApi.list)).items).toMatchObject([
    { utr, tdsInr: 22_000, amountInr: 1_159_800 },
  ]);

  await expect(confirm({ receivedInr: 1_137_800 })).rejects.toThrow('comes to ₹11,378.00');
  await expect(confirm({ receivedInr: 159_800, tdsInr: 1_000_000 })).rejects.toThrow('cannot be more');
  await Promise.all([1, 2].map(() => confirm({ receivedInr: 1_137_800, tdsInr: 22_000 })));
  const { items } = await admin.call(booksApi.listAll, { query: { pspReference: `UTR ${utr}` } });
  expect(items.map(({ status }) => status)).toEqual(['paid', 'paid']);
  expect(await pdfAt((await read()).invoiceUrl)).toMatch(/₹110.00.*₹5,689.00/s);

  for (const { id } of items) await refund(server, id);
  const owed = (await admin.call(booksApi.listRefunds, { query: { owed: true } })).items;
  expect(owed.map(({ state, amountInr }) => [state, amountInr]).sort()).toEqual([
    ['by_hand', 568_900],
    ['by_hand', 568_900],
  ]);
  await expect(admin.call(booksApi.settleRefund, { body: { refund: owed[0].id } })).rejects.toThrow(
    'only by hand',
  );
});

test('one UTR pays for one basket', async () => {
  const [first, second] = [await awaited(), await awaited()];
  await first.confirm();
  await expect(second.confirm({ utr: first.utr })).rejects.toThrow('already been recorded');
  expect((await second.read()).status).toBe('pending');
});

test('a UTR that is not found can be corrected, and a stale denial is refused', async () => {
  const { asha, params, utr, confirm } = await awaited();
  const mistaken = { params, body: { utr: '123456789012' } };
  await asha.call(transfersApi.report, mistaken);
  await admin.call(transfersApi.deny, mistaken);
  expect((await asha.call(transfersApi.get, { params })).transfer.state).toBe('not_found');
  await asha.call(transfersApi.report, { params, body: { utr } });
  await expect(admin.call(transfersApi.deny, mistaken)).rejects.toThrow('has changed');
  await confirm();
  await expect(asha.call(transfersApi.report, mistaken)).rejects.toThrow('has changed');
});

test('money for a cancelled order is held, and pays for the corrected one with its TDS', async () => {
  const { asha, params, utr, confirm } = await awaited(['Kavrei']);
  await asha.call(ordersApi.cancel, { params });
  expect((await confirm({ receivedInr: 568_900, tdsInr: 11_000 })).state).toBe('held');
  const { id: orderId } = await placeOrder(server, asha, MARK, sampleTrademark());
  const corrected = { params: { orderId } };
  await asha.call(transfersApi.open, corrected);
  await asha.call(transfersApi.report, { ...corrected, body: { utr } });
  await expect(
    admin.call(transfersApi.confirm, { ...corrected, body: { utr, receivedInr: 568_900, tdsInr: 11_000 } }),
  ).rejects.toThrow('among the held payments');
  await admin.call(booksApi.settleHeld, { body: { reference: `UTR ${utr}`, hold: 'applied', orderId } });
  expect((await asha.call(ordersApi.get, corrected)).status).toBe('paid');
  expect((await asha.call(transfersApi.get, corrected)).transfer).toMatchObject({
    state: 'confirmed',
    tdsInr: 11_000,
  });
  expect((await asha.call(transfersApi.get, { params })).transfer).toBeNull();
});

test.each(['refunded', 'kept'])(
  'once a short transfer is %s, the client can send the right one',
  async (hold) => {
    const { asha, params, utr, confirm, read } = await awaited();
    await confirm({ receivedInr: 100_000, hold: true });
    await admin.call(booksApi.settleHeld, { body: { reference: `UTR ${utr}`, hold } });
    await expect(confirm({ receivedInr: 100_000, hold: true })).rejects.toThrow(
      /already been recorded|among the held/,
    );
    await asha.call(transfersApi.report, { params, body: { utr: `${utr}2` } });
    await confirm({ utr: `${utr}2` });
    expect((await read()).status).toBe('paid');
  },
);

const heldFor = async ({ orderId }) =>
  (await admin.call(booksApi.listHeld)).items.filter(({ namedOrder }) => namedOrder === orderId);

test('two short transfers pay one order, with the TDS of both, and both come back in a refund', async () => {
  const { asha, params, utr, confirm, read } = await awaited();
  await confirm({ receivedInr: 490_000, tdsInr: 10_000, hold: true });
  const [notice] = (await asha.call(notificationsApi.list)).items;
  expect(notice.body).toContain('₹799.00 short');
  await expect(asha.call(transfersApi.report, { params, body: { utr } })).rejects.toThrow('already have');
  const rest = { utr: `${randomInt(1e11, 1e12)}`, receivedInr: 78_900, tdsInr: 1000 };
  await asha.call(transfersApi.report, { params, body: { utr: rest.utr } });
  await expect(confirm({ ...rest, tdsInr: 0 })).rejects.toThrow('₹799.00 is due');
  await Promise.all([confirm(rest), confirm(rest)]);

  const paidBy = `UTR ${utr}, UTR ${rest.utr}`;
  expect(await pdfAt((await read()).invoiceUrl)).toMatch(new RegExp(`${paidBy}.*₹110.00.*₹5,689.00`, 's'));
  expect(await heldFor(params)).toEqual([]);
  const found = await admin.call(booksApi.listAll, { query: { search: `utr: ${utr}` } });
  expect(found.items).toMatchObject([{ id: params.orderId, status: 'paid', paidBy }]);
  await refund(server, params.orderId);
  expect((await admin.call(booksApi.listRefunds)).items[0].amountInr).toBe(568_900);
  const stalePart = { params, body: { reason: 'Agreed', amountInr: 100 } };
  await expect(admin.call(booksApi.refund, stalePart)).rejects.toThrow('has been refunded so far');
});

test('instalments for a cancelled order stay held, and together pay for its replacement only', async () => {
  const { asha, params, utr, confirm } = await awaited();
  await confirm({ receivedInr: 500_000, hold: true });
  await asha.call(ordersApi.cancel, { params });
  expect(await confirm({ utr: `${utr}2`, receivedInr: 79_900 })).toMatchObject({ state: 'held', heldInr: 0 });
  expect(await heldFor(params)).toMatchObject([{ heldInr: 579_900 }, { heldInr: 579_900 }]);
  const apply = (orderId) =>
    admin.call(booksApi.settleHeld, { body: { reference: `UTR ${utr}`, hold: 'applied', orderId } });
  await expect(apply((await awaited()).params.orderId)).rejects.toThrow('not the price');
  await apply((await placeOrder(server, asha, MARK, sampleTrademark())).id);
  expect(await heldFor(params)).toEqual([]);
});

test('a held transfer’s figures can be corrected, until it is settled', async () => {
  const [forgotten, returned] = [await awaited(), await awaited()];
  const short = { receivedInr: 568_900, hold: true };
  for (const { confirm } of [forgotten, returned]) await confirm(short);
  expect((await forgotten.confirm({ ...short, tdsInr: 11_000 })).state).toBe('confirmed');
  await admin.call(booksApi.settleHeld, { body: { reference: `UTR ${returned.utr}`, hold: 'refunded' } });
  for (const { confirm } of [forgotten, returned])
    await expect(confirm(short)).rejects.toThrow('already been recorded');
});

test.each([
  ['second', '2', 279_900],
  ['first', '', 479_900],
])('correcting the %s of two held parts counts the other once', async (_, suffix, dueInr) => {
  const { asha, params, utr, confirm } = await awaited();
  await confirm({ receivedInr: 300_000, hold: true });
  await confirm({ utr: `${utr}2`, receivedInr: 100_000, hold: true });
  const over = { utr: utr + suffix, receivedInr: dueInr + 100 };
  await expect(confirm(over)).rejects.toMatchObject({ body: { details: { dueInr } } });
  expect((await asha.call(transfersApi.open, { params })).heldInr).toBe(400_000);
  expect((await confirm({ ...over, excessInr: 100 })).state).toBe('confirmed');
  expect([await heldFor(params), await payByHand(params)]).toEqual([[], [100]]);
});

test('unrelated money that is held from the client does not stop two parts from paying', async () => {
  const { asha, params, utr, confirm } = await awaited();
  const other = { orderId: (await placeOrder(server, asha, WATCH_PACKAGE)).id };
  await asha.call(transfersApi.open, { params: other });
  await admin.call(transfersApi.confirm, {
    params: other,
    body: { utr: `${utr}9`, receivedInr: 900_000, hold: true },
  });
  expect((await confirm({ receivedInr: 500_000, hold: true })).heldInr).toBe(500_000);
  expect((await confirm({ utr: `${utr}2`, receivedInr: 79_900 })).state).toBe('confirmed');
  expect([await heldFor(params), await heldFor(other)]).toMatchObject([[], [{ amountInr: 900_000 }]]);
});

/** Marks an order's refunds as paid, and gives their amounts. */
async function payByHand({ orderId }) {
  const { items } = await admin.call(booksApi.listRefunds, { query: { owed: true } });
  const owed = items.filter((refund) => refund.orderId === orderId);
  for (const { id } of owed)
    await admin.call(booksApi.settleRefund, { body: { refund: id, bankReference: 'N1' } });
  return owed.map(({ amountInr }) => amountInr);
}

test('too much money pays the order, and the excess goes back once, apart from any refund', async () => {
  const { asha, params, confirm } = await awaited();
  await confirm({ receivedInr: 580_000, hold: true });
  await expect(confirm({ receivedInr: 580_000 })).rejects.toThrow('₹5,799.00 is due');
  await expect(confirm({ receivedInr: 580_000, excessInr: 200 })).rejects.toThrow('is due');
  await Promise.all([1, 2].map(() => confirm({ receivedInr: 580_000, excessInr: 100 })));
  expect(await payByHand(params)).toEqual([100]);
  const { items } = await asha.call(notificationsApi.list);
  expect(items.filter(({ body }) => body.includes('send the extra back'))).toMatchObject([
    { title: expect.stringContaining('₹1.00') },
  ]);
  await refund(server, params.orderId);
  expect(await payByHand(params)).toEqual([579_900]);
});

test('a refund that is marked paid takes nothing from the next, and an old shortfall is made up', async () => {
  const { params, confirm } = await awaited();
  await confirm({ receivedInr: 568_900, tdsInr: 11_000 });
  await admin.call(booksApi.refund, { params, body: { reason: 'Agreed', amountInr: 10_000 } });
  expect(await payByHand(params)).toEqual([10_000]);
  await refund(server, params.orderId);
  expect(await payByHand(params)).toEqual([558_900]);

  await server.db
    .updateTable('refunds')
    .set({ amountInr: 548_900 })
    .where('amountInr', '=', 558_900)
    .execute();
  const repair = await readFile(new URL('../../migrations/0640-short-refunds.sql', import.meta.url), 'utf8');
  expect((await sql.raw(repair).execute(server.db)).numAffectedRows).toBe(1n);
  expect(await payByHand(params)).toEqual([10_000]);
});

test('a mistyped UTR is corrected, held or spent, after which only the mistyped one can pay', async () => {
  const [{ asha, params, utr, confirm, read }, other] = [await awaited(), await awaited()];
  const correct = (from, to) =>
    admin.call(transfersApi.correctUtr, { body: { mistypedUtr: utr + from, utr: utr + to } });
  await confirm({ utr: `${utr}X`, receivedInr: 500_000, hold: true });
  await correct('X', '1');
  expect((await confirm({ utr: `${utr}Y`, receivedInr: 79_900 })).utrs).toEqual([`${utr}1`, `${utr}Y`]);
  await admin.call(booksApi.refund, { params, body: { reason: 'Agreed', amountInr: 10_000 } });

  await expect(correct('Y', '1')).rejects.toThrow('already been recorded');
  await Promise.all([correct('Y', '2'), correct('Y', '2')]);
  await expect(correct('Y', '3')).rejects.toThrow('has changed');
  expect((await read()).pspReference).toBe(`UTR ${utr}2`);
  expect((await asha.call(transfersApi.get, { params })).transfer.utr).toBe(`${utr}2`);
  await refund(server, params.orderId);
  expect(await payByHand(params)).toEqual([569_900, 10_000]);
  const note = await admin.call(invoicesApi.link, {
    params: { ...params, kind: 'credit_note' },
    query: { part: 2 },
  });
  expect(await pdfAt(note.url)).toContain(`${utr}2`);
  const today = dayInIndia(server.clock.now());
  const sheet = await admin.fetch(invoicesApi.export, { query: { from: today, to: today } });
  expect(await sheet.text()).not.toContain(`${utr}Y`);
  await expect(other.confirm({ utr: `${utr}2` })).rejects.toThrow('already been recorded');
  expect((await other.confirm({ utr: `${utr}Y` })).state).toBe('confirmed');
});

test('a refund that is marked paid while its UTR is corrected is not paid again', async () => {
  const { params, utr, confirm } = await awaited();
  await confirm();
  await admin.call(booksApi.refund, { params, body: { reason: 'Agreed', amountInr: 10_000 } });
  const { items } = await admin.call(booksApi.listRefunds, { query: { owed: true } });
  const { id } = items.find(({ orderId }) => orderId === params.orderId);
  await interleave(
    server,
    (work) => settleRefund(work, { refund: id, bankReference: 'N1' }),
    () => admin.call(transfersApi.correctUtr, { body: { mistypedUtr: utr, utr: `${utr}1` } }),
    async () => undefined,
  );
  await refund(server, params.orderId);
  expect(await payByHand(params)).toEqual([569_900]);
});

test('a line pasted from a bank statement finds its transfer', async () => {
  const { code } = (await awaited()).transfer;
  const search = `NEFT CR-SBIN0001234-KAVERI FOODS-${code.toLowerCase()}/TM FEES`;
  expect((await admin.call(transfersApi.list, { query: { search } })).items).toMatchObject([{ code }]);
});

test('a stale screen cannot confirm a paid transfer under another UTR, and a true second one is held', async () => {
  const { utr, confirm } = await awaited();
  const held = async () => (await admin.call(booksApi.listHeld)).items.map(({ reference }) => reference);
  await confirm();
  await expect(confirm({ utr: `${utr}2` })).rejects.toThrow(`paid under the UTR ${utr}`);
  expect(await held()).not.toContain(`UTR ${utr}2`);
  expect(await confirm({ utr: `${utr}2`, hold: true })).toMatchObject({ state: 'confirmed', utr });
  expect(await held()).toContain(`UTR ${utr}2`);
});

test('a client is told at once that a UTR has paid for another of their orders', async () => {
  const { asha, utr, confirm } = await awaited();
  await confirm();
  const params = {
    orderId: (await placeOrder(server, asha, MARK, sampleTrademark({ markText: 'Tunga' }))).id,
  };
  await asha.call(transfersApi.open, { params });
  expect((await asha.refusal(transfersApi.report, { params, body: { utr } })).fields.utr).toContain(
    'another of your orders',
  );
});

test('after each refund, a basket’s papers less their TDS come to what is in the bank, to the paisa', async () => {
  const { asha, utr, confirm } = await awaited(['Kaveri', 'Tunga', 'Bhadra']);
  const [reference, receivedInr] = [`UTR ${utr}`, 1_739_700 - 33_025];
  await confirm({ receivedInr, tdsInr: 33_025 });
  const { items } = await admin.call(booksApi.listAll, { query: { pspReference: reference } });
  async function balance() {
    const papers = await server.db
      .selectFrom('invoices')
      .select('particulars')
      .where('userId', '=', asha.id)
      .execute();
    const refunds = await server.db
      .selectFrom('refunds')
      .select('amountInr')
      .where('reference', '=', reference)
      .execute();
    const inBank = refunds.reduce((left, { amountInr }) => left - amountInr, receivedInr);
    expect(
      papers.reduce(
        (sum, { particulars: { fees, tdsInr, reverses } }) =>
          sum + (reverses ? -1 : 1) * (fees.amountInr - tdsInr),
        0,
      ),
    ).toBe(inBank);
    return inBank;
  }
  for (const { id: orderId } of items)
    for (const part of [{ amountInr: 33_333 }, { amountInr: 540_000, refundedInr: 33_333 }, {}]) {
      await balance();
      await admin.call(booksApi.refund, { params: { orderId }, body: { reason: 'Agreed', ...part } });
    }
  expect(await balance()).toBe(0);
});

test('a part refund shows on the matter, and accounts staff see the mark nowhere', async () => {
  const { asha, params, confirm, read } = await awaited(['Secretmark']);
  const clerk = await accountsStaff(server);
  await confirm();
  const seen = [
    await clerk.call(booksApi.refund, { params, body: { reason: 'Agreed', amountInr: 50_000 } }),
    await clerk.call(booksApi.listAll),
    await clerk.call(invoicesApi.list),
  ];
  for (const kind of ['invoice', 'credit_note'])
    seen.push(await pdfAt((await clerk.call(invoicesApi.link, { params: { ...params, kind } })).url));
  expect(seen.at(-1)).toContain('₹500.00');
  expect(JSON.stringify(seen)).not.toContain('Secretmark');
  expect(JSON.stringify(await admin.call(booksApi.listAll))).toContain('Secretmark');
  const { orders } = await asha.call(overviewApi.matter, { params: { matterId: (await read()).matterId } });
  expect(orders).toMatchObject([{ isRefunded: false, creditNotes: [{ part: 1, amountInr: 50_000 }] }]);
});

test('a short transfer, and one for an order since paid by card, are held', async () => {
  const [short, twice] = [await awaited(), await awaited()];
  await pay(server, twice.asha, twice.params.orderId);
  expect([await short.confirm({ receivedInr: 100_000, hold: true }), await twice.confirm()]).toMatchObject([
    { state: 'held' },
    { state: 'held' },
  ]);
  expect((await short.read()).status).toBe('pending');
});

test.each([
  [7, true],
  [8, false],
])('a deadline in %i days is warned of: %s', async (days, isNear) => {
  const asha = await server.applicant();
  const { matterId } = await buy(server, asha, MARK, sampleTrademark());
  const dueOn = addDays(dayInIndia(server.beginWork().now), days);
  await server.db
    .insertInto('renewalSchedules')
    .values({ matterId, userId: asha.id, dueOn, isOrdered: false })
    .execute();
  const { id: orderId } = await placeOrder(server, asha, WATCH_PACKAGE, { matterId });
  expect((await asha.call(transfersApi.open, { params: { orderId } })).nearDueOn).toBe(isNear ? dueOn : null);
});
