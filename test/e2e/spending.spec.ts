import { readFile } from 'node:fs/promises';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { sampleTrademark } from '../support/intakes';
import { buy, refund } from '../support/orders';
import { textOf } from '../support/pdf';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';

test('Spending totals each financial year, follows a refund live, and hands over the papers', async ({
  server,
  openAs,
}) => {
  const asha = await server.applicant();
  const file = (markText: string) =>
    buy(server, asha, { grants: 'filing', variant: 'mark' }, sampleTrademark({ markText }));
  server.clock.set('2025-02-10T10:00:00+05:30');
  await file('Old Mark');
  server.clock.set('2025-03-31T23:00:00+05:30');
  await file('Last Minute');
  server.clock.reset();
  await file('Kaveri');
  const regretted = await file('Tunga');

  const page = await openAs(asha, '/spending');
  const total = page.getByRole('group', { name: 'Total for the year' });
  await expect(total).toContainText('₹11,598.00');
  await expectAccessible(page);
  await refund(server, regretted.id);
  await expect(total).toContainText('₹5,799.00');
  await expect(page.getByRole('button', { name: /^Tunga/ })).toContainText('Refunded');

  const chart = page.getByRole('img', { name: 'Spending by month' });
  await expect(chart).toBeHidden();
  await page.getByRole('radio', { name: 'FY 2024–25' }).click();
  await expect(chart).toHaveAccessibleName(/February ₹5,799.00.*March ₹5,799.00/);
  await page.getByRole('button', { name: 'Old Mark' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download invoice' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('INV-24-25-000001.pdf');
  expect(await textOf(await readFile(await download.path()))).toContain('Old Mark');
});

test('a refund in the next financial year opens from its notice, and both years reconcile', async ({
  server,
  openAs,
}) => {
  const asha = await server.applicant();
  server.clock.set('2025-03-31T23:00:00+05:30');
  const order = await buy(server, asha, { grants: 'filing', variant: 'mark' }, sampleTrademark());
  server.clock.set('2025-04-02T10:00:00+05:30');
  await refund(server, order.id);
  server.clock.reset();
  const { items } = await asha.call(notificationsApi.list);

  const page = await openAs(asha, items.find(({ title }) => title.startsWith('We are refunding'))?.link);
  await expect(page.getByText('CRN/25-26/000001')).toBeVisible();
  await page.keyboard.press('Escape');
  const main = page.getByRole('main');
  await expect(main).toContainText('paid in an earlier year-₹5,799.00Invoices less credit notes-₹5,799.00');
  await expect(page.getByRole('button', { name: 'All invoices for your accountant' })).toBeVisible();
  await page.getByRole('radio', { name: 'FY 2024–25' }).click();
  await expect(main).toContainText('refunded in a later year₹5,799.00Invoices less credit notes₹5,799.00');
  await expect(page.getByRole('button', { name: /^Kaapi Katte/ })).toContainText('Refunded in FY 2025–26');
});
