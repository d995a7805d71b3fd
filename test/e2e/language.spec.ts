import { accountsApi } from '@mohar/domain/accounts/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { HINDI } from '@mohar/domain/wording/hi/index';
import type { Page } from '@playwright/test';
import type { Person } from '../support/client';
import { samplePdf, upload } from '../support/documents';
import { filedMatter } from '../support/matters';
import type { TestServer } from '../support/server';
import { chooseFile } from './choose-file';
import { button, enterCode, field, press } from './controls';
import { englishOn } from './english-on';
import { expect, test } from './fixtures';
import { hi, HINDI_PHONE } from './in-hindi';
import { askForCode, checkAsVisitor } from './steps';

const PHONE = '+919876543210';
/** What was typed into the sample matter. */
const TYPED = [/Kaapi Katte|Asha(?: Rao)?|Meera Iyer|Roasted coffee.*|14, 3rd Cross.*Bengaluru|\S+\.pdf/];

const switchTo = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const tab = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name });
const languageOf = async (person: Person) => (await person.call(accountsApi.me)).language;
const hearsOfHindi = (page: Page) =>
  expect.poll(() => page.evaluate("localStorage.getItem('mohar.session')")).toContain('"language":"hi"');

/** Restarts the app with the server out of reach, and gives a function that brings it back. */
async function restartCutOff(page: Page) {
  let isCutOff = true;
  await page.route('**/api/**', (route) => (isCutOff ? route.abort() : route.fallback()));
  await page.routeWebSocket('**/api/socket', (socket) =>
    isCutOff ? socket.close() : socket.connectToServer(),
  );
  await page.reload();
  return () => void (isCutOff = false);
}

async function signInInHindi(page: Page, server: TestServer, { user }: Person) {
  await field(page, hi('profile.phone')).fill(user.phone);
  await press(page, hi('signIn.code.send'));
  await field(page, hi('account.proof.code')).waitFor();
  await field(page, hi('account.proof.code')).fill(String(server.inbox.codeFor(user.phone)));
}

test.describe('on a device in Hindi', () => {
  test.use(HINDI_PHONE);

  test('the first screen is in Hindi, and a choice of English outlasts a restart', async ({ page }) => {
    await page.goto('/');
    await expect(button(page, hi('signIn.code.send'))).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
    await switchTo(page, 'English');
    await expect(page).toHaveTitle('Sign in · Mohar');
    await page.reload();
    await expect(button(page, 'Send code')).toBeVisible();
  });
});

test('a switch at each step of signing up loses nothing typed, nor the name that was checked', async ({
  page,
  server,
}) => {
  await checkAsVisitor(page, 'Lakshmi', 'mango pickles');
  await press(page, 'File this name');
  await switchTo(page, 'हिन्दी');
  await press(page, hi('door.back'));
  await expect(field(page, hi('names.form.name'))).toHaveValue('Lakshmi');
  await press(page, hi('door.file'));

  await field(page, hi('profile.phone')).fill('98765 43210');
  await switchTo(page, 'English');
  await press(page, 'Send code');
  await field(page, '6-digit code').fill('123');
  await switchTo(page, 'हिन्दी');
  await expect(field(page, hi('account.proof.code'))).toHaveValue('123');
  await field(page, hi('account.proof.code')).fill(String(server.inbox.codeFor(PHONE)));

  await field(page, hi('profile.name')).fill('Asha Rao');
  await page.getByRole('button', { name: `${hi('profile.state')}:` }).click();
  await page.getByRole('radio', { name: hi('states.08') }).click();
  await page.getByRole('checkbox').press('Space');
  await switchTo(page, 'English');
  await expect(button(page, 'State: Rajasthan')).toBeVisible();
  await press(page, 'Create account');
  await expect(field(page, 'Mark text')).toHaveValue('Lakshmi');
});

test('a Hindi reader who signs in on an English device reaches their form in Hindi', async ({
  page,
  server,
}) => {
  await server.applicant({ phone: PHONE, language: 'hi' });
  await checkAsVisitor(page, 'Lakshmi', 'mango pickles');
  await press(page, 'File this name');
  await askForCode(page);
  await enterCode(page, server, PHONE);
  await expect(field(page, hi('intake.markText'))).toHaveValue('Lakshmi');
});

test('a browser fetches Hindi only when it is chosen, and says so if it cannot', async ({ page, server }) => {
  const bodies: Promise<string>[] = [];
  page.on('response', (response) => bodies.push(response.text().catch(() => '')));
  // The bundler writes other scripts as escapes.
  const unescape = (code: string) =>
    code.replace(/\\u(09\w\w)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  const translated = JSON.stringify([
    HINDI,
    await server.db.selectFrom('packages').select('translations').execute(),
  ]);
  async function hindiSentences() {
    const found = unescape((await Promise.all(bodies)).join()).match(
      /[\u0900-\u0963]+( [\u0900-\u0963]+){3,}/g,
    );
    return (found ?? []).filter((words) => translated.includes(words));
  }
  await filedMatter(server, { owner: await server.applicant({ phone: PHONE }) });
  await page.goto('/');
  await askForCode(page);
  await enterCode(page, server, PHONE);
  await tab(page, 'More').click();
  await page.waitForLoadState('networkidle');
  expect(await hindiSentences()).toEqual([]);

  await page.context().setOffline(true);
  await switchTo(page, 'हिन्दी');
  await expect(page.getByText('Connect to continue')).toBeVisible();
  await page.context().setOffline(false);
  await switchTo(page, 'हिन्दी');
  await expect(tab(page, hi('screens.Home'))).toBeVisible();
  expect((await hindiSentences()).length).toBeGreaterThan(1000);
  await page.goBack();
  await expect(page.getByRole('heading', { name: hi('screens.Home'), exact: true })).toBeVisible();
});

test('offline, a switch rewords what the server had sent, keeps searches and uploads, and is sent later', async ({
  server,
  openAs,
}) => {
  const { owner } = await filedMatter(server);
  await upload(owner, samplePdf({ name: 'Deed.pdf' }));
  const page = await openAs(owner, '/more', HINDI_PHONE);
  await switchTo(page, 'English');
  await expect.poll(() => languageOf(owner)).toBe('en');
  await tab(page, 'Matters').click();
  await button(page, /Kaapi Katte/).click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Filed');
  await press(page, 'Back');
  await tab(page, 'Vault').click();
  await Promise.all([page.waitForResponse(/search=deed/), field(page, 'Search your vault').fill('deed')]);
  await page.route(/\/api\/documents\?name=/, (route) => route.abort());
  await chooseFile(page, button(page, 'Upload'), samplePdf({ name: 'Lease.pdf' }));
  await button(page, 'Retry Lease.pdf').waitFor();

  await page.context().setOffline(true);
  await tab(page, 'More').click();
  await switchTo(page, 'हिन्दी');
  await tab(page, hi('screens.Vault')).click();
  await expect(button(page, hi('uploads.retry', { name: 'Lease.pdf' }))).toBeVisible();
  await expect(field(page, hi('vault.search'))).toHaveValue('deed');
  expect.soft(await englishOn(page, TYPED)).toEqual([]);
  await tab(page, hi('screens.Home')).click();
  await button(page, /Kaapi Katte/)
    .first()
    .waitFor();
  expect.soft(await englishOn(page, TYPED)).toEqual([]);
  await tab(page, hi('screens.Matters')).click();
  await button(page, /Kaapi Katte/).click();
  await page.getByRole('list', { name: hi('matters.timeline') }).waitFor();
  expect.soft(await englishOn(page, TYPED)).toEqual([]);

  expect(await languageOf(owner)).toBe('en');
  await page.context().setOffline(false);
  await expect.poll(() => languageOf(owner)).toBe('hi');
});

test('a second device follows once its form is closed', async ({ server, openAs }) => {
  const owner = await server.applicant();
  await upload(owner, samplePdf({ name: 'Lease.pdf' }));
  const [phone, tablet] = [
    await openAs(owner, '/more'),
    await openAs(await server.signIn(owner.id), '/vault'),
  ];
  await button(tablet, 'Options for Lease.pdf').click();
  await press(tablet, 'Rename');
  const name = tablet.getByRole('dialog').getByRole('textbox');
  await name.fill('Shop lease');

  await switchTo(phone, 'हिन्दी');
  await hearsOfHindi(tablet);
  await expect(name).toHaveValue('Shop lease');
  await name.press('Enter');
  await expect(name).toBeHidden();
  await tab(tablet, 'Home').click();
  await expect(tab(tablet, hi('screens.Home'))).toBeVisible();
});

test('a device that restarts offline before it has followed still rewords what it kept', async ({
  server,
  openAs,
}) => {
  const { id, owner } = await filedMatter(server);
  const page = await openAs(owner, `/matters/${id}`);
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
  await owner.call(profileApi.chooseLanguage, { body: { language: 'hi' } });
  await hearsOfHindi(page);
  // The cache is saved a moment after it changes.
  await page.waitForTimeout(1500);
  await restartCutOff(page);
  await press(page, 'Back');
  await tab(page, hi('screens.Matters')).click();
  await button(page, /Kaapi Katte/).click();
  await page.getByRole('list', { name: hi('matters.timeline') }).waitFor();
  expect(await englishOn(page, TYPED)).toEqual([]);
});

test('a device that was away does not undo a later choice', async ({ server, openAs }) => {
  const owner = await server.applicant({ language: 'en' });
  const tablet = await openAs(owner, '/more');
  await tablet.clock.setFixedTime(Date.now() - 3_600_000);
  const reconnect = await restartCutOff(tablet);
  await switchTo(tablet, 'हिन्दी');
  await tab(tablet, hi('screens.Home')).waitFor();

  await owner.call(profileApi.chooseLanguage, { body: { language: 'en' } });
  await tablet.clock.setFixedTime(Date.now());
  reconnect();
  await tablet.reload();
  await expect(tab(tablet, 'Home')).toBeVisible();
  expect(await languageOf(owner)).toBe('en');
});

test('nor does a device in Hindi that has not heard of the choice', async ({ server, openAs }) => {
  const owner = await server.applicant();
  await owner.call(profileApi.chooseLanguage, { body: { language: 'en' } });
  const tablet = await openAs(owner, '/', HINDI_PHONE);
  await tablet.waitForLoadState('networkidle');
  await expect(tab(tablet, 'Home')).toBeVisible();
  expect(await languageOf(owner)).toBe('en');
});

for (const language of ['en', null]) {
  test(`an unsent choice does not pass to the next person, whose language is ${language}`, async ({
    server,
    openAs,
  }) => {
    const [first, next] = [await server.applicant(), await server.applicant({ language })];
    const page = await openAs(first, '/more');
    const reconnect = await restartCutOff(page);
    await switchTo(page, 'हिन्दी');
    await press(page, hi('devices.signOut'));
    await button(page.getByRole('dialog'), hi('devices.signOut')).click();
    await field(page, hi('profile.phone')).waitFor();

    reconnect();
    await signInInHindi(page, server, next);
    await expect(tab(page, 'Home')).toBeVisible();
    await page.reload();
    await expect(tab(page, 'Home')).toBeVisible();
    expect(await languageOf(next)).toBe(language);
  });
}
