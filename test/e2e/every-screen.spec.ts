import type { Page } from '@playwright/test';
import { seedDemo } from '../support/demo';
import { demoRecords } from '../support/demo-records';
import { accessibilityFaults } from './accessibility';
import { consoleFaults } from './console-faults';
import { DESKTOP, expect, test } from './fixtures';
import { layoutFaults } from './layout-faults';

// Sign in, Intake, Checkout and the call itself are checked by their own tests.
const SHARED =
  '/calls /chat /deadlines /check-name /classes /news /notifications /more /more/profile /more/password /more/devices /more/notifications /help /packages /what-to-protect /contact /legal/privacy /nowhere';
const OWNER =
  '/ /matters /matters/track /vault /packages/trademark /book-call /renewals /renewals/add /renewals/import /watch /watch/add /watch/oppose /copies /copies/report /spending /more/delete-account /more/people /more/accounts';
const EXPERT =
  '/console /clients /clients/import /console/hours /tasks /team /console/watches /console/log-alert /console/logos /calls /chat /deadlines';

/** Opens each path as the browser's Forward button would, which spares a page load. Neighbours need different titles. */
async function faultsOn(page: Page, paths: string[], findFaults = accessibilityFaults) {
  const faults = consoleFaults(page);
  let waiting = 0;
  await page.getByRole('navigation').waitFor();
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
    await expect(page.getByText(/loading|^लोड हो/i).filter({ visible: true })).toHaveCount(0);
    await expect.poll(() => waiting, { intervals: [50] }).toBe(0);
    faults.push(...(await findFaults(page)).map((fault) => `${path}: ${fault}`));
    if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
      faults.push(`${path} is too wide`);
  }
  return faults;
}

async function hindiFaults(page: Page) {
  // A phrase that was never worded, or a danda that reads as one more digit or letter.
  const garbled = page.getByText(/\[object |\w।/).filter({ visible: true });
  return [...(await layoutFaults(page)), ...(await garbled.allInnerTexts())];
}

async function enlargeText(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Services' })).toHaveCSS('font-size', `${17 * scale}px`);
}

test('every screen is accessible, fits with large text in English and Hindi, and logs nothing', async ({
  server,
  openAs,
}) => {
  test.slow();
  const { owner, expert } = await seedDemo(server, { oneIn: 100 });
  const { objected, unfiled, registered, drafted, watch, alert, copy, picture } = await demoRecords(
    server,
    owner.id,
  );

  const phone = await openAs(owner, '/', { viewport: { width: 360, height: 780 } });
  const ownersPaths = [
    ...`${OWNER} ${SHARED}`.split(' '),
    `/matters/${objected.id}`,
    `/matters/${registered.id}/brand`,
    `/matters/${objected.id}/abroad`,
    `/matters/${registered.id}/renew`,
    `/matters/${registered.id}/maintain`,
    `/matters/${drafted.id}/versions/${drafted.versionId}`,
    `/book-call?matterId=${unfiled.id}`,
    `/chat/${objected.threadId}`,
    `/documents/${picture.id}`,
    `/watches/${watch.id}`,
    `/alerts/${alert.id}`,
    `/alerts/${alert.id}/oppose`,
    `/copies/${copy.id}`,
    `/copies/${copy.id}/notice`,
  ];
  expect.soft(await faultsOn(phone, ownersPaths)).toEqual([]);
  await enlargeText(phone, 2);
  expect.soft(await faultsOn(phone, ownersPaths, layoutFaults)).toEqual([]);
  await phone.goto('/more');
  await phone.getByRole('radio', { name: 'हिन्दी' }).click();
  await phone.getByRole('link', { name: 'होम' }).click();
  expect.soft(await faultsOn(phone, ownersPaths, hindiFaults)).toEqual([]);

  const desk = await openAs(expert, '/console', { ...DESKTOP, colorScheme: 'dark' });
  const expertsPaths = [
    ...EXPERT.split(' '),
    `/matters/${objected.id}`,
    `/matters/${drafted.id}/drafting`,
    `/matters/${unfiled.id}/amend`,
    `/matters/${unfiled.id}/filing-sheet`,
  ];
  expect(await faultsOn(desk, expertsPaths)).toEqual([]);
});
