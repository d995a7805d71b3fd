import { spendingApi } from '@mohar/domain/spending/contract';
import { buy, refund } from '@mohar/test/support/orders';
import { moneyFeatures } from '@mohar/test/support/recording-grant';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

const server = await serverForFile({ features: moneyFeatures });

/** A year's screen and ZIP, once their four figures are seen to agree. */
async function readYear(person, year) {
  const { summary, items } = await person.call(spendingApi.list, { query: { year } });
  const { url } = await person.call(spendingApi.packLink, { body: { year } });
  const zip = await server.bytesAt(url);
  const { 'Summary.csv': table, ...papers } = unzipSync(new Uint8Array(zip));
  const rows = Papa.parse(strFromU8(table), { header: true, skipEmptyLines: true }).data;
  const paise = (column) => rows.reduce((sum, row) => sum + Math.round(Number(row[column]) * 100), 0);
  expect(summary).toMatchObject({
    totalInr: paise('Spent in this year'),
    refundedLaterInr: paise('Paid this year, refunded in a later year'),
    refundsOfEarlierInr: 0 - paise('Refunded this year, paid in an earlier year'),
    papersTotalInr: paise('Total'),
  });
  return { ...summary, rows, titles: items.map(({ title }) => title), papers: Object.keys(papers) };
}

test('a payment on 31 March that is refunded on 2 April shows in both years, and each reconciles', async () => {
  server.clock.set('2038-03-31T23:59:00+05:30');
  const asha = await server.applicant();
  const file = (variant, title) => buy(server, asha, { grants: 'filing', variant }, { title });
  await file('work', 'Kept');
  const regretted = await file('mark', 'Regretted');
  server.clock.set('2038-04-02T10:00:00+05:30');
  await refund(server, regretted.id);
  server.clock.set('2039-06-01T10:00:00+05:30');

  expect(await readYear(asha, 2037)).toMatchObject({
    years: [2039, 2038, 2037],
    totalInr: 129900,
    papersTotalInr: 709800,
    titles: ['Regretted', 'Kept'],
    rows: [{ 'Refunded by credit note': '' }, { 'Refunded by credit note': 'CRN/38-39/000001' }],
  });
  expect(await readYear(asha, 2038)).toMatchObject({
    totalInr: 0,
    papersTotalInr: -579900,
    titles: ['Regretted'],
    papers: ['CRN-38-39-000001.pdf'],
  });

  await refund(server, (await file('film', 'Same year')).id);
  expect(await readYear(asha, 2039)).toMatchObject({ papersTotalInr: 0, titles: ['Same year'] });
});
