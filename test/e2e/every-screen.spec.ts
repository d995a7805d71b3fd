import type { Page } from '@playwright/test';
import { seedDemo } from '../support/demo';
import { demoRecords } from '../support/demo-records';
import { accessibilityFaults } from './accessibility';
import { DESKTOP, expect, test } from './fixtures';
import { layoutFaults } from './layout-faults';

// Sign in, Intake, Checkout and the call itself are checked by their own tests.
const SHARED =
  '/calls /chat /deadlines /check-name /classes /news /notifications /more /more/profile /more/password /more/devices /more/notifications /help /legal/privacy /nowhere';
const OWNER =
  '/ /matters /vault /packages/trademark /book-call /renewals /renewals/add /renewals/import /watch /watch/add /spending /more/my-data';
const EXPERT =
  '/console /console/hours /console/watches /console/log-alert /console/logos /calls /chat /deadlines';

/** Opens each path as the browser's Forward button would, which spares a page load. */
async function faultsOn(page: Page, paths: string[], findFaults = accessibilityFaults) {
  const faults: string[] = [];
  let waiting = 0;
  page.on(
    'console',
    (message) =>
      ['error', 'warning'].includes(message.type()) && faults.push(`${page.url()}: ${message.text()}`),
  );
  await page.getByRole('navigation', { name: 'Main' }).waitFor();
  await page.waitForLoadState('networkidle');
  page.on(
    'request',
    (request) => (
      waiting++,
      request
        .response()
        .catch(() => null)
        .finally(() => waiting--)
    ),
  );
  for (const path of paths) {
    const before = await page.title();
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    if (path !== paths[0]) await expect(page).not.toHaveTitle(before);
    await expect(page.getByText('Loading', { exact: false }).filter({ visible: true })).toHaveCount(0);
    await expect.poll(() => waiting, { intervals: [50] }).toBe(0);
    faults.push(...(await findFaults(page)).map((fault) => `${path}: ${fault}`));
    if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
      faults.push(`${path} is too wide`);
  }
  return faults;
}

async function enlargeText(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Services' })).toHaveCSS('font-size', `${17 * scale}px`);
}

test('every screen is accessible, fits with large text too, and logs nothing', async ({ server, openAs }) => {
  test.slow();
  const { owner, expert } = await seedDemo(server, { oneIn: 100 });
  const { objected, unfiled, registered, watch, alert, picture } = await demoRecords(server, owner.id);

  const phone = await openAs(owner, '/', { viewport: { width: 360, height: 780 } });
  const ownersPaths = [
    ...`${OWNER} ${SHARED}`.split(' '),
    `/matters/${objected.id}`,
    `/matters/${registered.id}/renew`,
    `/matters/${registered.id}/maintain`,
    `/chat/${objected.threadId}`,
    `/documents/${picture.id}`,
    `/watches/${watch.id}`,
    `/alerts/${alert.id}`,
    `/alerts/${alert.id}/oppose`,
  ];
  expect.soft(await faultsOn(phone, ownersPaths)).toEqual([]);
  await enlargeText(phone, 1.5);
  expect.soft(await faultsOn(phone, ownersPaths, layoutFaults)).toEqual([]);

  const desk = await openAs(expert, '/console', { ...DESKTOP, colorScheme: 'dark' });
  const expertsPaths = [
    ...EXPERT.split(' '),
    `/matters/${objected.id}`,
    `/matters/${unfiled.id}/amend`,
    `/matters/${unfiled.id}/filing-sheet`,
  ];
  expect(await faultsOn(desk, expertsPaths)).toEqual([]);
});
