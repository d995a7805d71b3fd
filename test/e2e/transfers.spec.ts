import { booksApi } from '@mohar/domain/orders/books-contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { expectAccessible } from './accessibility';
import { fillTrademarkIntake, reviewAndPay } from './fill-intake';
import { expect, test } from './fixtures';

test('a company pays by transfer less TDS, and part of it is refunded', async ({ server, openAs }) => {
  const page = await openAs(await server.applicant(), '/packages/trademark');
  await page.getByRole('radio').filter({ hasText: '₹5,799.00' }).click();
  await fillTrademarkIntake(page);
  await reviewAndPay(page);
  await page.getByRole('button', { name: 'Pay by bank transfer' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Send ₹5,799.00.*IFSC.*ReferenceMH\w{12}/);
  await expect(page.getByText('Awaiting your transfer').last()).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Enter the UTR' }).click();
  await page.getByRole('textbox', { name: 'UTR' }).fill('hdfc n520 2701 0812');
  await page.getByRole('textbox', { name: 'Tax deducted' }).fill('₹110.08');
  await page.getByRole('button', { name: 'Send for checking' }).click();
  await expect(sheet).toBeHidden();
  await page.reload();
  await expect(page.getByText('We will tell you once HDFCN52027010812')).toBeVisible();

  const admin = await server.admin();
  const [{ orderId, utr, tdsInr }] = (await admin.call(transfersApi.list)).items;
  await admin.call(transfersApi.confirm, {
    params: { orderId },
    body: { utr, tdsInr, receivedInr: 568_892 },
  });
  await expect(page).toHaveURL(/\/matters\/[\w-]+$/);

  await admin.call(booksApi.refund, { params: { orderId }, body: { reason: 'Agreed', amountInr: 50_000 } });
  await page.goto(`${server.url}/spending`);
  await expect(page.getByRole('group', { name: 'Total for the year' })).toContainText('₹5,299.00');
  await page.getByRole('button', { name: /₹500.00 refunded/ }).click();
  await expect(page.getByRole('button', { name: 'Open credit note' })).toBeVisible();
});
