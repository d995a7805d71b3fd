import { mattersApi } from '@mohar/domain/matters/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import type { Page } from '@playwright/test';
import { samplePdf, samplePng } from '../support/documents';
import { paidMatter } from '../support/matters';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { enterCode, field, press } from './controls';
import { chip, fillFields, fillTrademarkIntake, reviewAndPay } from './fill-intake';
import { expect, test } from './fixtures';
import { payAtCheckout, payButton } from './pay';
import { askForCode, checkAsVisitor, giveProfile } from './steps';

const NAME = 'Kaapi Katte';
const BUSINESS = 'roasted coffee beans, a café and an online store';

const wholeBrand = (page: Page) => page.getByRole('button', { name: /^A name and a logo/ });
const box = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const total = (page: Page) => page.getByRole('status').filter({ hasText: /application/ });

async function describeBrand(page: Page) {
  await wholeBrand(page).click();
  await fillFields(page, { 'Mark text': NAME, 'What you sell or do': BUSINESS });
  await expect(box(page, 'Name in class 43')).toBeChecked();
}

test('journey 16: two founders protect a name and a logo in three classes, and sign once', async ({
  page,
  server,
  openAs,
}) => {
  test.slow();
  await checkAsVisitor(page, NAME, BUSINESS);
  await wholeBrand(page).click();
  await askForCode(page);
  await enterCode(page, server, '+919876543210');
  await giveProfile(page);

  await expect(field(page, 'Mark text')).toHaveValue(NAME);
  await expect(box(page, 'Name in class 43')).toBeChecked();
  await expect(field(page, 'Goods or services in class 30')).toHaveValue(/roasted coffee beans/i);
  await chooseFile(page, page.getByRole('button', { name: /Logo/ }), samplePng());
  for (const niceClass of [30, 35, 43]) await box(page, `Logo in class ${niceClass}`).press('Space');
  await expect(total(page)).toContainText(/6 applications.*₹34,794.00/);
  await chip(page, 'Use of the mark', 'Proposed to be used').press('Space');
  await fillFields(page, {
    'Postal address': '4 Beach Road',
    'City or town': 'Chennai',
    'PIN code': '600001',
  });
  await press(page, 'Add another owner');
  await field(page, 'Owner 2: Legal name').fill('Vikram Shah');
  await press(page, 'Use the first owner’s address');
  await expect(total(page)).toContainText('₹61,794.00');
  await expectAccessible(page);

  await press(page, 'Review and pay');
  await expect(page.getByRole('heading', { name: '6 applications' })).toBeVisible();
  await expect(payButton(page)).toHaveAccessibleName('Pay ₹61,794.00');
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/brand$/);
  await expect(page.getByText('6 marks in 3 classes').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  const matters = await server.db
    .selectFrom('matters')
    .selectAll()
    .orderBy('niceClass')
    .orderBy('isLogo')
    .execute();
  const owners = { ownerName: 'Asha Rao', jointOwners: [{ ownerName: 'Vikram Shah', city: 'Chennai' }] };
  expect(matters).toMatchObject(
    [30, 35, 43].flatMap((niceClass) =>
      [false, true].map((isLogo) => ({ status: 'submitted', niceClass, isLogo, intake: owners })),
    ),
  );

  const [expert, admin] = [await server.expert(), await server.admin()];
  const matterId = matters[0]?.id;
  await admin.call(paperworkApi.setStampValue, { body: { state: 'Tamil Nadu', valueInr: 10_000 } });
  await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: expert.id } });
  const desk = await openAs(expert, `/matters/${matterId}`);
  await press(desk, 'Request papers for all 6');
  await chooseFile(desk, desk.getByRole('button', { name: /E-stamp/ }), samplePdf({ name: 'Stamp.pdf' }));

  await page.goto(`/matters/${matterId}`);
  await expect(
    page.getByText(/In Tamil Nadu it needs a stamp of ₹100.00.*for all 6 applications/),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open the e-stamp' })).toBeVisible();
  await chooseFile(page, page.getByRole('button', { name: /Signed authorisation/ }).last(), samplePdf());
  await page.getByRole('button', { name: /^Send/ }).click();

  await press(desk, 'Mark 6 as filed');
  await field(desk, 'Name in class 30').fill('6300001');
  await press(desk, 'Number the rest in order');
  await press(desk, 'Save and tell the client');
  await expect(desk.getByRole('dialog')).toBeHidden();
  await page.goto('/matters');
  await expect(page.getByRole('button', { name: /in class \d+ Filed/ })).toHaveCount(6);
  await page.goto('/');
  await expect(page.getByText('6 marks in 3 classes')).toBeVisible();
  await expect(page.getByText('Pick up where you left off')).toHaveCount(0);
});

test('a brand form outlasts a restart, trims to a small budget, and names what is already paid for', async ({
  server,
  openAs,
}) => {
  const { owner } = await paidMatter(server);
  const page = await openAs(owner, '/packages/trademark');
  await describeBrand(page);
  await press(page, 'On a small budget?');
  await press(page, 'Keep only the name in class 30');
  await expect(total(page)).toContainText(/1 application.*₹5,799.00/);

  await page.context().setOffline(true);
  await box(page, 'Name in class 43').press('Space');
  await field(page, 'Goods or services in class 43').fill('Tea rooms and cafés');
  await chip(page, 'Use of the mark', 'Proposed to be used').press('Space');
  await expect(total(page)).toContainText('Connect to see the total');
  await expect(page.getByText('Draft saved on this device')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Goods or services in class 43')).toHaveValue('Tea rooms and cafés');

  await press(page, 'Review and pay');
  await expect(page.getByText('Name in class 30 is left out')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay ₹5,799.00' })).toBeVisible();
});

test('a single filing is asked nothing about joint owners or priority', async ({ server, openAs }) => {
  const page = await openAs(await server.applicant());
  await page.getByRole('button', { name: /^Trademark/ }).click();
  await page.getByRole('radio').filter({ hasText: '₹5,799.00' }).click();
  await fillTrademarkIntake(page);
  await expect(page.getByRole('checkbox', { name: /outside India|filed abroad/ })).toHaveCount(0);
  await reviewAndPay(page);
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/matters\/[\w-]+$/);
});

test('a brand’s transfer outlasts a second look at its form, shows on Home, and pays for every application', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/packages/trademark');
  await describeBrand(page);
  await chip(page, 'Use of the mark', 'Proposed to be used').press('Space');
  await fillFields(page, {
    'Postal address': '4 Beach Road',
    'City or town': 'Chennai',
    'PIN code': '600001',
  });
  await press(page, 'Review and pay');
  await press(page, 'Pay by bank transfer');
  const code = await page.getByText(/^MH\w{12}$/).innerText();
  await page.keyboard.press('Escape');
  await page.goBack();
  await press(page, 'Review and pay');
  await expect(page.getByText(code)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Enter the UTR' }).click();
  await page.getByRole('textbox', { name: 'UTR' }).fill('HDFCN52027010812');
  await press(page, 'Send for checking');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/');
  await expect(page.getByText('We are checking your transfer')).toBeVisible();
  await press(page, `Continue ${NAME}`);
  await expect(page.getByText('We will tell you once HDFCN52027010812')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Remove)/ })).toHaveCount(0);

  const admin = await server.admin();
  const [{ orderId, utr, amountInr }] = (await admin.call(transfersApi.list)).items;
  await admin.call(transfersApi.confirm, { params: { orderId }, body: { utr, receivedInr: amountInr } });
  await expect(page).toHaveURL(/\/brand$/);
  await expect(page.getByText('3 marks in 3 classes').filter({ visible: true })).toBeVisible();
  await page.goto('/spending');
  await expect(page.getByText(`${NAME} (name in class 43)`)).toBeVisible();
});
