import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RELEASE_HEADER } from '@mohar/domain/contract/release';
import { finishWebBuild } from '@mohar/server/finish-web-build';
import { twoInThread } from '../support/chat';
import { WEB_ROOT } from '../support/export-web';
import { field, press } from './controls';
import { expect, test } from './fixtures';
import { offlineCopyMade } from './offline-copy';

const LEFT_ALONE_MS = 6500;

async function buildNextRelease(webRoot: string) {
  await cp(WEB_ROOT, webRoot, { recursive: true, filter: (file) => !file.endsWith('service-worker.js') });
  const page = join(webRoot, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('<body>', '<body data-release="next">'));
  await finishWebBuild(webRoot);
  return { webRoot };
}

test('the web app can be installed, takes a release when that interrupts nothing, and opens with no network', async ({
  server,
  openAs,
}, testInfo) => {
  const first = await server.addServer();
  const { client, threadId } = await twoInThread(server);
  const page = await openAs(client.via(first), `/chat/${threadId}`, { serviceWorkers: 'allow' });
  const nextRelease = page.locator('[data-release=next]');
  await offlineCopyMade(page);
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);

  await field(page, 'Message').fill('Half a thought');
  await first.close();
  const settings = await buildNextRelease(testInfo.outputPath('next'));
  await expect(page.getByText(/^Offline/)).toBeVisible();
  const second = await server.addServer({ port: first.port, settings });
  const stateOfNext = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state);
  await expect.poll(stateOfNext).toBe('installed');
  const idleTab = await page.context().newPage();
  await idleTab.goto('/');
  await page.waitForTimeout(LEFT_ALONE_MS);
  expect(await stateOfNext()).toBe('installed');
  await press(page, 'Back');
  await page.getByRole('link', { name: /^Chat/ }).click();
  const search = page.getByLabel('Search chats', { exact: true });
  await search.fill('Kav');
  await page.waitForTimeout(LEFT_ALONE_MS);
  expect(await stateOfNext()).toBe('installed');
  await search.clear();
  await expect(nextRelease).toHaveCount(1);
  await expect(idleTab.locator('[data-release=next]')).toHaveCount(1);
  await idleTab.close();

  await page.goto('/prices');
  await expect(nextRelease).toHaveCount(0);

  await second.close();
  await page.context().setOffline(true);
  await page.goto(`/chat/${threadId}`);
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await page.goto('/more');
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByRole('link', { name: 'होम' })).toBeVisible();
});

test('a page that is too old for the server reloads from the server, and keeps what was typed', async ({
  server,
  openAs,
}) => {
  const { client, threadId } = await twoInThread(server);
  const page = await openAs(client, `/chat/${threadId}`, { serviceWorkers: 'allow' });
  await offlineCopyMade(page);
  await field(page, 'Message').fill('Half a thought');
  await page.route('**/api/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), [RELEASE_HEADER]: '0.0.1' } }),
  );
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('Mohar has been updated')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  const [reloaded] = await Promise.all([
    page.waitForResponse((response) => response.request().isNavigationRequest()),
    page.waitForEvent('load'),
    press(page, 'Reload'),
  ]);
  expect(reloaded.fromServiceWorker()).toBe(false);
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
});
