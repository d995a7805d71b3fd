import { MINUTE_MS } from '@mohar/domain/india/dates';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import type { Person } from '@mohar/test/support/client';
import { buy, MARK_PACKAGE, orderBody, pay, placeOrder, refund } from '@mohar/test/support/orders';
import { textOf } from '@mohar/test/support/pdf';
import { newEmail } from '@mohar/test/support/server';
import { moneyFeatures } from '@mohar/test/support/recording-grant';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { orderPaid } from '../orders/hooks';
import { invoiceFilesOf } from './invoice-files-of';

const server = await serverForFile({ features: moneyFeatures, settings: { logLevel: 'silent' } });
const admin = await server.admin();
const WORK = { grants: 'filing', variant: 'work' } as const;
const KAVERI = { title: 'Kaveri' };

async function pdfOf(person: Person, orderId: string, kind = 'invoice') {
  const { url } = await person.call(invoicesApi.link, { params: { orderId, kind } });
  return server.bytesAt(url);
}

async function expectToSay(pdf: Buffer, lines: string[]) {
  const text = (await textOf(pdf)).replace(/\s+/g, ' ');
  for (const line of lines) expect(text).toContain(line);
  return text;
}

describe('invoices', () => {
  test('an invoice carries what the law asks for, and is e-mailed unless that is turned off', async () => {
    const email = newEmail();
    const asha = await server.applicant({ email });
    const order = await buy(server, asha, MARK_PACKAGE, KAVERI);
    const pdf = await pdfOf(asha, order.id);
    await expectToSay(pdf, [
      'Tax invoice',
      'GSTIN 27AAAAA0000A1Z2',
      'Asha Rao',
      'Place of supply Maharashtra (27)',
      'Reverse charge No',
      'Trademark filing: Kaveri',
      '998213 ₹1,100.84',
      'CGST at 9% ₹99.08',
      'SGST at 9% ₹99.08',
      '(not taxed) ₹4,500.00',
      'Total paid ₹5,799.00',
    ]);
    await server.settle();
    await asha.call(notificationsApi.setPreference, {
      params: { topic: 'payments' },
      body: { push: true, mail: false },
    });
    await buy(server, asha, WORK, KAVERI);
    await server.settle();
    const mailed = server.inbox.sentTo(email);
    expect(mailed.map(({ attachments }) => attachments?.[0]?.content.equals(pdf))).toEqual([true]);
  });

  test("a buyer's GSTIN decides the place of supply, and is offered again next time", async () => {
    const asha = await server.applicant();
    const billing = { gstin: ' 29abcde 1234f1zw', name: 'Rao Foods LLP', address: '4 MG Road, Bengaluru' };
    const order = await asha.call(ordersApi.place, {
      body: { ...(await orderBody(server, MARK_PACKAGE, KAVERI)), billing },
    });
    await pay(server, asha, order.id);
    await expectToSay(await pdfOf(asha, order.id), [
      'Rao Foods LLP',
      '4 MG Road, Bengaluru',
      'GSTIN 29ABCDE1234F1ZW',
      'Place of supply Karnataka (29)',
      '₹1,100.85',
      'IGST at 18% ₹198.15',
    ]);
    const { lastBilling } = await asha.call(ordersApi.quote, { body: await orderBody(server, WORK, KAVERI) });
    expect(lastBilling).toEqual({ ...billing, gstin: '29ABCDE1234F1ZW' });
  });

  test('serials have no gap or repeat under concurrent and rolled-back payments, and restart on 1 April in India', async () => {
    server.clock.set('2031-03-31T23:50:00+05:30');
    server.hooks.on(orderPaid, async (_work, { title }) => {
      if (title === 'Rolled back') throw new Error('A fault after the serial was taken');
    });
    await Promise.allSettled(
      Array.from({ length: 16 }, async (_unused, index) =>
        buy(server, await server.applicant(), WORK, { title: index % 4 ? 'Kept' : 'Rolled back' }),
      ),
    );
    server.clock.advance(10 * MINUTE_MS);
    await buy(server, await server.applicant(), WORK, KAVERI);
    const issued = await server.db
      .selectFrom('invoices')
      .select('serial')
      .where('financialYear', 'in', [2030, 2031])
      .orderBy('serial')
      .execute();
    expect(issued.map(({ serial }) => serial)).toEqual([
      ...Array.from({ length: 12 }, (_unused, index) => `INV/30-31/${String(index + 1).padStart(6, '0')}`),
      'INV/31-32/000001',
    ]);
  });

  test('a credit note reverses the invoice as issued, and both outlast the account unchanged', async () => {
    server.clock.set('2033-05-02T10:00:00+05:30');
    const advocates = await server.addServer({
      settings: { seller: { ...server.settings.seller, chargesGst: false } },
    });
    const asha = await server.applicant();
    const order = await buy(server, asha.via(advocates), MARK_PACKAGE, KAVERI);
    await advocates.close();
    const invoice = await pdfOf(asha, order.id);
    expect(await expectToSay(invoice, ['Bill of supply', '₹1,299.00', 'reverse charge'])).not.toContain('9%');

    await refund(server, order.id, 'Filed elsewhere');
    await expectToSay(await pdfOf(asha, order.id, 'credit_note'), [
      'CRN/33-34/000001',
      'Against invoice INV/33-34/000001 of 2 May 2033',
      'Filed elsewhere',
      '₹1,299.00',
      'Total refunded ₹5,799.00',
    ]);
    const names = [];
    for await (const { name } of invoiceFilesOf(server.beginWork(), asha.id)) names.push(name);
    expect(names).toEqual(['INV-33-34-000001.pdf', 'CRN-33-34-000001.pdf']);

    await server.settle();
    await server.db.deleteFrom('users').where('id', '=', asha.id).execute();
    expect((await pdfOf(admin, order.id)).equals(invoice)).toBe(true);
    await expect(server.db.updateTable('invoices').set({ serial: 'X' }).execute()).rejects.toThrow(
      'never changes',
    );
  });

  test('only the buyer gets a link, only once paid, and it lapses', async () => {
    const [asha, other] = [await server.applicant(), await server.applicant()];
    const [paid, unpaid] = [
      await buy(server, asha, WORK, KAVERI),
      await placeOrder(server, asha, WORK, KAVERI),
    ];
    await expect(pdfOf(other, paid.id)).rejects.toThrow('could not find');
    await expect(pdfOf(asha, unpaid.id)).rejects.toThrow('could not find');
    expect((await fetch(server.url + paid.invoiceUrl)).headers.get('content-type')).toBe('application/pdf');
    server.clock.advance(15 * MINUTE_MS);
    expect((await fetch(server.url + paid.invoiceUrl)).status).toBe(403);
  });

  test("the export covers whole Indian days, nets credit notes off, and keeps a buyer's name as text", async () => {
    const buyer = await server.applicant({ name: '=1+1, "Sons"' });
    const orders = [];
    for (const time of ['05-31T23:59', '06-01T00:01', '06-30T23:58']) {
      server.clock.set(`2035-${time}:00+05:30`);
      orders.push(await buy(server, buyer, WORK, KAVERI));
    }
    await refund(server, orders[0]!.id);
    const csv = await admin.call(invoicesApi.export, { query: { from: '1/6/2035', to: '2035-06-30' } });
    expect(Papa.parse(String(csv), { header: true, skipEmptyLines: true }).data).toMatchObject([
      {
        Number: 'INV/35-36/000002',
        Date: '2035-06-01',
        Buyer: `'=1+1, "Sons"`,
        'Taxable value': '677.12',
        CGST: '60.94',
        Total: '1299',
      },
      { Number: 'INV/35-36/000003', Date: '2035-06-30' },
      {
        Number: 'CRN/35-36/000001',
        'Against invoice': 'INV/35-36/000001',
        SGST: '-60.94',
        IGST: '0',
        Total: '-1299',
      },
    ]);
    for (const to of ['2035-05-31', '2036-06-01'])
      expect(
        (await admin.refusal(invoicesApi.export, { query: { from: '2035-06-01', to } })).fields,
      ).toHaveProperty('to');
  });
});

test('spending sums paid orders by Indian month and financial year, and lists a refund without counting it', async () => {
  const asha = await server.applicant();
  expect(await asha.call(spendingApi.list)).toMatchObject({
    items: [],
    summary: { totalInr: 0, orderCount: 0 },
  });

  server.clock.set('2038-03-31T23:59:00+05:30');
  await buy(server, asha, MARK_PACKAGE, { title: 'March' });
  server.clock.set('2038-04-01T00:01:00+05:30');
  await buy(server, asha, WORK, { title: 'April' });
  server.clock.set('2039-01-15T12:00:00+05:30');
  await buy(server, asha, MARK_PACKAGE, { title: 'January' });
  await refund(server, (await buy(server, asha, MARK_PACKAGE, { title: 'Refunded' })).id);
  await placeOrder(server, asha, MARK_PACKAGE, { title: 'Unpaid' });
  await buy(server, await server.applicant(), MARK_PACKAGE, { title: "Someone else's" });

  const first = await asha.call(spendingApi.list, { query: { limit: 2 } });
  expect(first.summary).toMatchObject({
    year: 2038,
    years: [2038, 2037],
    totalInr: 709800,
    govFeesInr: 500000,
    serviceFeesInr: 209800,
    orderCount: 2,
  });
  expect(first.summary.months.map(({ totalInr }) => totalInr)).toEqual([
    129900, 0, 0, 0, 0, 0, 0, 0, 0, 579900, 0, 0,
  ]);
  const second = await asha.call(spendingApi.list, { query: { cursor: first.next } });
  expect([...first.items, ...second.items]).toMatchObject([
    { title: 'Refunded', creditNoteSerial: 'CRN/38-39/000001' },
    { title: 'January', creditNoteSerial: null },
    { title: 'April', invoiceSerial: 'INV/38-39/000001' },
  ]);
  expect(await asha.call(spendingApi.list, { query: { year: 2037 } })).toMatchObject({
    items: [{ title: 'March' }],
    summary: { totalInr: 579900 },
  });
});

test("a year's pack holds the buyer's own papers of that year, and its table adds up to what was spent", async () => {
  const asha = await server.applicant();
  server.clock.set('2041-03-31T23:59:00+05:30');
  await buy(server, asha, MARK_PACKAGE, KAVERI);
  server.clock.set('2041-04-01T00:01:00+05:30');
  await buy(server, asha, WORK, KAVERI);
  await refund(server, (await buy(server, asha, MARK_PACKAGE, KAVERI)).id);
  await buy(server, await server.applicant(), MARK_PACKAGE, KAVERI);

  const { url } = await asha.call(spendingApi.packLink, { body: { year: 2041 } });
  const { 'Summary.csv': table, ...papers } = unzipSync(await server.bytesAt(url));
  expect(Object.keys(papers).sort()).toEqual([
    'CRN-41-42-000001.pdf',
    'INV-41-42-000001.pdf',
    'INV-41-42-000002.pdf',
  ]);
  const rows = Papa.parse(strFromU8(table), { header: true, skipEmptyLines: true }).data;
  expect(rows.reduce((sum, { Total }) => sum + Number(Total), 0)).toBe(1299);
  expect(rows[0]['Seller GSTIN']).toHaveLength(15);
  expect((await fetch(server.url + url.replace('/2041?', '/2040?'))).ok).toBe(false);
});
