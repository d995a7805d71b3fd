import { newsApi } from '@mohar/domain/news/contract';
import type { Page } from '@playwright/test';
import { advertise } from '../support/watch';
import { expectAccessible } from './accessibility';
import { button, enterCode, field, press } from './controls';
import { expect, test } from './fixtures';
import { askForCode, checkAsVisitor, giveProfile } from './steps';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

test('a visitor reads classes, news, the firm’s details and prices, then signs in to buy', async ({
  page,
  server,
}) => {
  const post = { title: 'New fees from April', summary: 'What changes', bodyHtml: '<p>Little.</p>' };
  await (await server.admin()).call(newsApi.write, { body: post });
  await page.goto('/');
  await expect(button(page, 'Send code')).toBeInViewport();
  await expectAccessible(page);

  await press(page, 'Find a class');
  await page.getByLabel('Search classes').fill('ghar ka achaar');
  await expect(shown(page, /^Class 1\b/)).toBeHidden();
  await expect(shown(page, /^Class 29/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'News');
  await expect(shown(page, post.title)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Contact and refunds');
  await expect(shown(page, server.settings.seller.address)).toBeVisible();
  await expect(shown(page, /If you are charged twice/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');

  await press(page, 'Prices');
  await expect(shown(page, '₹4,500.00 government fees included')).toBeVisible();
  await expect(shown(page, 'Not included')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Patent' }).click();
  await page.getByRole('radio', { name: 'Any other company' }).click();
  await press(page, 'What you may need later');
  await button(page, /^One more month to reply.*₹4,000/).click();
  await expect(page.getByRole('dialog')).toContainText('The reply itself');
  await page.keyboard.press('Escape');
  await press(page, 'Get started');
  await askForCode(page);
  await enterCode(page, server, '+919876543210');
  await giveProfile(page);
  await expect(page.getByRole('heading', { name: 'Patent packages' })).toBeVisible();
  await expect(page.getByRole('radio', { name: '₹' })).toHaveText([/for companies/, /for companies/]);
});

test('what a visitor typed outlasts going back, and a restart while the code is read', async ({
  page,
  server,
}) => {
  await advertise(server, [{ mark: 'LAXMI', classes: [29], goods: 'Pickles' }]);
  await checkAsVisitor(page, 'Lakshmi', 'mango pickles');
  await expect(page.getByRole('group', { name: 'LAXMI' })).toBeVisible();
  await press(page, 'File this name');
  await press(page, 'Go back');
  await expect(field(page, 'Brand name')).toHaveValue('Lakshmi');

  await press(page, 'File this name');
  await askForCode(page);
  await page.goto('/');
  await enterCode(page, server, '+919876543210');
  await giveProfile(page);
  await expect(field(page, 'Mark text')).toHaveValue('Lakshmi');
  await expect(field(page, 'Class')).toHaveValue('29');
  await expect(field(page, 'Goods or services')).toHaveValue('mango pickles');
  expect(await page.evaluate("localStorage.getItem('mohar.waitingFiling')")).toBeNull();
});

test('a name that a visitor backs out of is not left for the next person', async ({ page }) => {
  await checkAsVisitor(page, 'Lakshmi', 'mango pickles');
  await press(page, 'File this name');
  await expect(page).toHaveURL(/sign-in/);
  await page.goBack();
  await expect(field(page, 'Brand name')).toHaveValue('Lakshmi');
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain('Lakshmi');
});

test('prices need none of the app’s script, and do not flash before a client', async ({
  page,
  server,
  openAs,
}) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('from ₹5,799.00')).toBeInViewport();
  await page.getByRole('link', { name: 'See every price' }).click();
  const prices = page.locator('#trademark b:visible');
  await expect(prices).toHaveText(['₹5,799.00', '₹9,999.00']);
  await page.getByLabel('Other company or joint owners').check();
  await expect(prices).toHaveText(['₹10,299.00', '₹14,499.00']);

  const clients = await openAs(await server.applicant(), '/prices');
  await clients.route('**/*.js', (route) => route.abort());
  await clients.goto('/');
  await expect(clients.locator('#root')).toBeEmpty();
});
