import { documentsApi } from '@mohar/domain/documents/contract';
import type { Page } from '@playwright/test';
import { samplePng, upload } from '../support/documents';
import { paidMatter } from '../support/matters';
import type { TestServer } from '../support/server';
import { field, press } from './controls';
import { fillTrademarkIntake, reviewAndPay } from './fill-intake';
import { expect, test } from './fixtures';
import { openPaymentWindow, payAtCheckout, payButton } from './pay';

const [INDIVIDUAL, COMPANY] = ['₹5,799.00', '₹10,299.00'];
const choose = (page: Page, price: string) => page.getByRole('radio').filter({ hasText: price }).click();
const orders = ({ db }: TestServer) => db.selectFrom('orders').select(['status', 'setback']).execute();

async function addLogoFromVault(page: Page) {
  await press(page, 'Upload Logo');
  await press(page, /^Your vault/);
  await press(page, /^logo\.png/);
  await expect(page.getByText(/^Uploaded/)).toBeVisible();
}

test('tapping a package again offers its draft, which says when its logo has been deleted', async ({
  server,
  openAs,
}) => {
  const asha = await server.applicant();
  const logo = await upload(asha, samplePng({ name: 'logo.png' }));
  const page = await openAs(asha, '/packages/trademark');
  await choose(page, INDIVIDUAL);
  await field(page, 'Mark text').fill('Kaveri');
  await addLogoFromVault(page);
  await page.goBack();
  await asha.call(documentsApi.remove, { params: { documentId: logo.id } });

  await choose(page, INDIVIDUAL);
  await press(page, /^Kaveri/);
  await expect(field(page, 'Mark text')).toHaveValue('Kaveri');
  await expect(page.getByText('“logo.png” is no longer in the vault.')).toBeVisible();
  await press(page, 'Choose another');
  await expect(page.getByRole('button', { name: 'Upload Logo' })).toBeVisible();

  await page.goBack();
  await choose(page, INDIVIDUAL);
  await press(page, 'Start a new application');
  await expect(field(page, 'Mark text')).toHaveValue('');
});

test('the business owns a company package, after a filing as an individual or a change of package', async ({
  server,
  openAs,
}) => {
  const owner = await server.applicant({ businessName: 'Rao Foods LLP' });
  await paidMatter(server, { owner });
  const page = await openAs(owner, '/packages/trademark');
  await choose(page, 'Other company');
  await choose(page, COMPANY);
  await expect(field(page, 'City or town')).toHaveValue('Bengaluru');
  await expect(field(page, 'Legal name')).toHaveValue('Rao Foods LLP');
  await field(page, 'Mark text').fill('Kaveri');
  for (const [kind, price, name] of [
    ['One person', INDIVIDUAL, 'Asha Rao'],
    ['Other company', COMPANY, 'Rao Foods LLP'],
  ] as const) {
    await press(page, 'Change package');
    await choose(page, kind);
    await choose(page, price);
    await expect(field(page, 'Legal name')).toHaveValue(name);
    await expect(field(page, 'Mark text')).toHaveValue('Kaveri');
  }
});

test('a mark that is already paid for leads to its matter', async ({ server, openAs }) => {
  const first = await paidMatter(server);
  const page = await openAs(first.owner, '/packages/trademark');
  await choose(page, INDIVIDUAL);
  await fillTrademarkIntake(page);
  await press(page, 'Review and pay');
  await expect(page.getByText('There is no need to pay again')).toBeVisible();
  await expect(payButton(page)).toBeHidden();
  await press(page, 'Open it');
  await expect(page).toHaveURL(new RegExp(`/matters/${first.id}$`));
});

test('Checkout lists what is left out, and paying again finds a payment that is not yet confirmed', async ({
  server,
  openAs,
}) => {
  const { payments } = server.standIns;
  const page = await openAs(await server.applicant(), '/packages/trademark');
  await choose(page, INDIVIDUAL);
  await fillTrademarkIntake(page);
  await reviewAndPay(page);
  await expect(page.getByRole('main')).toContainText(/Total.*Not included.*examiner objects.*notary charges/);
  const paymentPage = await openPaymentWindow(page);
  const pageUrl = paymentPage.url();
  await paymentPage.close();
  await expect(page.getByText('No payment received yet')).toBeVisible();

  payments.finish(pageUrl);
  await page.reload();
  await payButton(page).click();
  await expect(page).toHaveURL(/\/matters\/[\w-]+$/);
  expect(payments.charges).toHaveLength(1);
  expect(page.context().pages()).toHaveLength(1);
});

test('discarding a declined draft offline cancels its order on return, and frees its logo', async ({
  server,
  openAs,
}) => {
  const asha = await server.applicant();
  const logo = await upload(asha, samplePng({ name: 'logo.png' }));
  const deleteLogo = () => asha.call(documentsApi.remove, { params: { documentId: logo.id } });
  const page = await openAs(asha, '/packages/trademark');
  await choose(page, INDIVIDUAL);
  await fillTrademarkIntake(page);
  await addLogoFromVault(page);
  await reviewAndPay(page);
  await payAtCheckout(page, 'declined');
  await expect(page.getByText('Payment declined')).toBeVisible();
  await press(page, 'Edit details');

  const context = page.context();
  await context.setOffline(true);
  await press(page, 'Discard draft');
  await press(page, 'Discard');
  await expect(page).not.toHaveURL(/intake/);
  await page.close();
  await expect(deleteLogo()).rejects.toThrow('waiting for payment');

  await context.setOffline(false);
  await (await context.newPage()).goto('/');
  await expect.poll(() => orders(server)).toEqual([{ status: 'failed', setback: 'cancelled' }]);
  await deleteLogo();
});
