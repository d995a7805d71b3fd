import { mattersApi } from '@mohar/domain/matters/contract';
import type { Page } from '@playwright/test';
import { filedMatter, paidMatter, registeredMatter } from '../support/matters';
import { expectAccessible } from './accessibility';
import { button, pressFolded } from './controls';
import { DESKTOP, expect, test } from './fixtures';

const TM_BANNER = 'You may now use ™ with this mark';

const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
const timeline = (page: Page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
const openTab = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();

test('check 1: a new account sees "Start your first filing", no matters and an empty vault', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await page.getByLabel('Mobile number').fill('98765 43210');
  await button(page, 'Send code').click();
  await expect.poll(() => server.inbox.codeFor('+919876543210')).toBeDefined();
  await page.getByLabel('6-digit code').fill(String(server.inbox.codeFor('+919876543210')));
  await page.getByLabel('Your name').fill('Nikhil Borah');
  await button(page, /^State/).click();
  await page.getByRole('radio', { name: 'Assam' }).click();
  await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();

  await expect(page.getByRole('heading', { name: 'Start your first filing' })).toBeVisible();
  await expect(button(page, /^(Trademark|Copyright|Patent|Watch|Renewal|Consult) /)).toHaveCount(6);
  await openTab(page, 'Matters');
  await expect(shown(page, 'No matters yet')).toBeVisible();
  await openTab(page, 'Vault');
  await expect(shown(page, 'Your vault is empty')).toBeVisible();
});

test('check 6: filing brings a push, the timeline and the ™ banner to the open screen', async ({
  server,
  openAs,
}) => {
  const { id, owner, params } = await paidMatter(server);
  const [expert, admin] = [await server.expert(), await server.admin()];
  const [phone, desk] = await Promise.all([openAs(owner, `/matters/${id}`), openAs(expert, '/', DESKTOP)]);
  let reloads = 0;
  phone.on('load', () => reloads++);
  await expect(timeline(phone)).toHaveText([/Submitted/]);
  await expect(shown(desk, 'Your queue is empty')).toBeVisible();

  await admin.call(mattersApi.assign, { params, body: { expertId: expert.id } });
  await expect(shown(phone, 'Advocate D/1234/2015')).toBeVisible();
  await expect(shown(phone, TM_BANNER)).toBeHidden();
  await button(desk, /Kaapi Katte.*In review/).click();
  await button(desk, 'Mark as filed').click();
  await button(desk, 'Save and tell the client').click();
  await expect(shown(desk, 'Enter the number on the filing receipt')).toBeVisible();
  await desk.getByLabel('Application number').fill('5123456');
  // The push shows for only a few seconds, which a click on a busy machine can outlast.
  await Promise.all([
    expect(phone.getByRole('alert').filter({ hasText: 'Filed: Kaapi Katte' })).toContainText(TM_BANNER),
    button(desk, 'Save and tell the client').click(),
  ]);
  await expect(shown(phone, TM_BANNER)).toBeVisible();
  await expect(timeline(phone)).toHaveText([/Filed.*5123456/, /In review/, /Submitted/]);
  await server.settle();
  expect(server.inbox.messages).toContainEqual(
    expect.objectContaining({ channel: 'push', subject: 'Filed: Kaapi Katte' }),
  );

  await button(desk, 'More actions').click();
  await button(desk, 'Take back “Filed”').click();
  await desk.getByLabel('Reason').fill('That receipt was for another mark');
  await button(desk, 'Take it back').click();
  await expect(timeline(phone).first()).toContainText('That receipt was for another mark');
  await expect(shown(phone, TM_BANNER)).toBeHidden();
  expect(reloads).toBe(0);
});

test('an owner finds a mark, withdraws it, and starts it again in another class', async ({
  server,
  openAs,
}) => {
  const { owner, read } = await filedMatter(server);
  await registeredMatter(server, { owner, type: 'patent' });
  const page = await openAs(owner, '/matters');
  const cards = button(page, /No\. \d/);
  await page.getByRole('tab', { name: 'Registered (1)' }).click();
  await expect(cards).toHaveText([/Solar dryer.*Granted/]);
  await page.getByRole('radio', { name: 'Trademark (0)' }).click();
  await button(page, 'Clear filters').click();
  await expect(cards).toHaveCount(2);
  await page
    .getByLabel('Search by title or number')
    .fill((await read()).applicationNo.replace(/^.../, '$& '));
  await expect(cards).toHaveText([/Kaapi Katte/]);

  await cards.click();
  await expect(shown(page, TM_BANNER)).toBeVisible();
  await expectAccessible(page);
  await pressFolded(page, /^Withdraw/);
  await expect(page.getByRole('dialog')).toContainText('The Registry’s deadlines keep running');
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(timeline(page).first()).toContainText('Withdrawn');
  await button(page, /^File in another class/).click();
  await expect(page).toHaveURL(/\/intake\//);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Pick up where you left off' })).toBeVisible();
  await expect(shown(page, 'Kaapi Katte')).toBeVisible();
  await expect(shown(page, 'No filing is under way just now.')).toBeVisible();
});
