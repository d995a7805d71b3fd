import { ordersApi } from '@mohar/domain/orders/contract';
import type { Page } from '@playwright/test';
import type { TestServer } from '../support/server';
import { expectAccessible } from './accessibility';
import { field } from './controls';
import { fillFields, fillTrademarkIntake, reviewAndPay } from './fill-intake';
import { expect, test } from './fixtures';
import { enterCard, openPaymentWindow, payAtCheckout, payButton } from './pay';

const MATTER = /\/matters\/[\w-]+$/;

async function reachCheckout(page: Page) {
  await page.getByRole('radio').filter({ hasText: '₹5,799.00' }).click();
  await fillTrademarkIntake(page);
  await reviewAndPay(page);
}

function orders({ db }: TestServer) {
  return db.selectFrom('orders').selectAll().orderBy('createdAt').execute();
}

function matters({ db }: TestServer) {
  return db.selectFrom('matters').select(['title', 'status']).execute();
}

test('check 4: paying by test card makes a submitted matter, and Spending shows the amount', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/packages/trademark');
  await expect(page.getByRole('radio', { name: '₹' })).toHaveText([
    /₹5,799.00₹4,500.00 government fees included/,
    /₹9,999.00/,
  ]);
  await expectAccessible(page);
  await reachCheckout(page);
  await expect(page.getByRole('main')).toContainText(
    /Government fee₹4,500.00Service fee₹1,100.84CGST at 9%₹99.08/,
  );

  await page.getByRole('button', { name: 'Add GSTIN' }).click();
  await page.getByRole('textbox', { name: 'GSTIN' }).fill('29ABCDE1234F1ZX');
  await fillFields(page, { 'Billing address': '4 MG Road\nBengaluru' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This GSTIN has a typing mistake')).toBeVisible();
  await page.getByRole('textbox', { name: 'GSTIN' }).fill('29abcde1234f1zw');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('IGST at 18%')).toBeVisible();
  await expectAccessible(page);

  await payAtCheckout(page);
  await expect(page).toHaveURL(MATTER);
  await expect(page.getByRole('main')).toContainText('Submitted');
  expect(await orders(server)).toMatchObject([{ status: 'paid', billing: { gstin: '29ABCDE1234F1ZW' } }]);
  expect(await matters(server)).toEqual([{ title: 'Kaapi Katte', status: 'submitted' }]);
  expect(page.context().pages()).toHaveLength(1);

  await page.goto('/spending');
  await expect(page.getByRole('group', { name: 'Total for the year' })).toContainText('₹5,799.00');
});

test('check 5: a declined card leaves the order pending with Retry, and makes no matter', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/packages/trademark');
  await reachCheckout(page);
  await payAtCheckout(page, 'declined');
  await expect(page.getByText('Payment declined')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(await orders(server)).toMatchObject([{ status: 'pending' }]);
  expect(await matters(server)).toEqual([]);

  await page.context().setOffline(true);
  await expect(page.getByText('Connect to continue')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  await page.context().setOffline(false);

  // As a popup blocker does.
  await page.evaluate('window.open = () => null; 0');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('radio', { name: 'UPI' }).check();
  await page.getByRole('button', { name: 'Succeeds' }).click();
  await expect(page).toHaveURL(MATTER);
  expect(await orders(server)).toMatchObject([{ status: 'paid' }]);
});

test('a correction cancels the open payment, and a payment made while the app is closed is found', async ({
  server,
  openAs,
}) => {
  const asha = await server.applicant();
  const page = await openAs(asha, '/packages/trademark');
  await reachCheckout(page);
  await (await openPaymentWindow(page)).close();
  await expect(page.getByText('No payment received yet')).toBeVisible();

  await page.getByRole('button', { name: 'Edit details' }).click();
  await field(page, 'Mark text').fill('Kaapi Kattey');
  const params = { orderId: (await orders(server))[0]!.id };
  await expect.poll(() => asha.call(ordersApi.get, { params })).toMatchObject({ setback: 'cancelled' });

  await reviewAndPay(page);
  const paymentPage = await openPaymentWindow(page);
  const intakePath = new URL(page.url()).pathname.replace('checkout', 'intake');
  await page.close();
  await enterCard(paymentPage);
  await expect.poll(() => matters(server)).toEqual([{ title: 'Kaapi Kattey', status: 'submitted' }]);

  const reopened = await page.context().newPage();
  await reopened.goto(intakePath);
  await expect(reopened.getByText('This draft is not here')).toBeVisible();
});
