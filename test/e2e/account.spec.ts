import { readFile } from 'node:fs/promises';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { unzipSync } from 'fflate';
import { paidMatter } from '../support/matters';
import { SAMPLE_POST, writePost } from '../support/news';
import { expectAccessible } from './accessibility';
import { enterCode, field, press } from './controls';
import { expect, test } from './fixtures';

test('a news notification opens its article', async ({ server, openAs }) => {
  const page = await openAs(await server.applicant(), '/notifications');
  await writePost(await server.admin());
  const opened = page.context().waitForEvent('page');
  await page.getByText(SAMPLE_POST.title).first().click();
  await expect((await opened).getByRole('heading', { name: SAMPLE_POST.title })).toBeVisible();
  await expect(page).toHaveURL(/\/news$/);
});

test('news is fetched ahead for use offline, and an article opens as a page', async ({ server, openAs }) => {
  await writePost(await server.admin(), { isQuiet: true });
  const page = await openAs(await server.applicant(), 'about:blank');
  await Promise.all([page.waitForResponse('**/api/news'), page.goto('/more')]);
  await page.waitForLoadState('networkidle');
  await page.route('**/api/news', (route) => route.abort());
  await page.getByRole('button', { name: /^News/ }).click();
  await expect(page.getByText(SAMPLE_POST.summary)).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await page.reload();
  const [article] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByText(SAMPLE_POST.title).click(),
  ]);
  await expect(article.getByRole('heading', { name: 'Say it aloud' })).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await article.emulateMedia({ colorScheme });
    await expectAccessible(article);
  }
});

test('a client adds an address from Home, edits the profile, signs a device out and sets a password', async ({
  server,
  openAs,
}) => {
  const { owner } = await paidMatter(server);
  const tablet = await server.signIn(owner.id);
  const page = await openAs(owner);
  async function proveByPhone() {
    await page.getByRole('button', { name: /^Send a code to \+91/ }).click();
    await enterCode(page, server, owner.user.phone);
    await press(page, 'Continue');
  }
  await page.getByRole('button', { name: /^Add your e-mail address/ }).click();
  await proveByPhone();
  await field(page, 'E-mail address').fill('Asha@Example.com');
  await press(page, 'Send code');
  await enterCode(page, server, 'asha@example.com');
  await press(page, 'Confirm');
  await expect(page.getByText('Add your e-mail address')).toHaveCount(0);

  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Profile/ }).click();
  await field(page, 'Your name').fill('Asha Menon');
  await press(page, 'Save');
  await press(page, 'Change mobile number');
  await proveByPhone();
  await field(page, 'New mobile number').fill('70123 45678');
  await press(page, 'Send code');
  await enterCode(page, server, '+917012345678');
  await press(page, 'Confirm');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('+91 70123 45678').last()).toBeVisible();

  await page.goto('/more/devices');
  await press(page, 'Sign out Unnamed device');
  await press(page, 'Sign out');
  await expect(page.getByText('Unnamed device')).toHaveCount(1);
  expect((await tablet.refusal(accountsApi.me)).status).toBe(401);

  await page.goto('/more/password');
  await press(page, 'E-mail me a code');
  await enterCode(page, server, 'asha@example.com');
  await page.getByLabel('New password', { exact: true }).fill('a long secret');
  await expectAccessible(page);
  await press(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();
  expect(await owner.call(accountsApi.me)).toMatchObject({ name: 'Asha Menon', hasPassword: true });
});

test('a client downloads their data, withdraws, deletes the account, and signs in to keep it', async ({
  server,
  openAs,
}) => {
  const { owner } = await paidMatter(server, { intake: { markText: 'Kaveri' } });
  const page = await openAs(owner, '/more/my-data');
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download my data')]);
  expect(download.suggestedFilename()).toMatch(/^mohar-data-.+\.zip$/);
  expect(Object.keys(unzipSync(await readFile(await download.path())))).toContain('records/matters.json');

  await press(page, 'Delete my account');
  await expect(page.getByText('Withdraw your active matter first')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toHaveCount(0);
  await press(page, 'Withdraw Kaveri');
  await press(page, 'Withdraw');
  await press(page, 'Delete my account');
  await page.getByRole('checkbox').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account will be deleted')).toBeVisible();

  await page.goto('/legal/privacy');
  await expect(page.getByText(/grievance@mohar\.example/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Terms of use' }).click();
  await expect(page.getByRole('heading', { name: 'Cancelling and refunds' })).toBeVisible();
  await press(page, 'Back');

  await field(page, 'Mobile number').fill(owner.user.phone);
  await field(page, 'Mobile number').press('Enter');
  await enterCode(page, server, owner.user.phone);
  await press(page, 'Keep my account');
  await expect(page.getByRole('link', { name: 'Matters' })).toBeVisible();
  expect((await server.signIn(owner.id)).user.deletionRequestedAt).toBeNull();
});
