import { notificationsApi } from '@mohar/domain/notifications/contract';
import { typed } from '@mohar/domain/wording/compose';
import { type Notice, notify } from '@mohar/server/src/notifications/notify';
import type { TestServer } from '../support/server';
import { expectAccessible } from './accessibility';
import { DESKTOP, expect, test } from './fixtures';

function tell(server: TestServer, userId: string, title: string, details: Partial<Notice> = {}) {
  return notify(server.beginWork(), {
    userId,
    title: typed(title),
    topic: 'matters',
    body: typed('Open it to see more.'),
    link: '/more/notifications',
    ...details,
  });
}

test('a notification arrives live, opens its link, and obeys the settings', async ({ server, openAs }) => {
  const asha = await server.applicant();
  await tell(server, asha.id, 'Payment received', { topic: 'payments' });
  const page = await openAs(asha, 'about:blank');
  const socketIsLive = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await Promise.all([socketIsLive, page.waitForResponse('**/device-token'), page.goto('/more')]);
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expectAccessible(page);

  await tell(server, asha.id, 'Kesar is filed');
  await page.getByRole('alert').getByText('Kesar is filed').click();
  await page.getByRole('switch', { name: 'News on your phone' }).click();
  await expect
    .poll(async () => (await asha.call(notificationsApi.preferences)).topics)
    .toContainEqual(expect.objectContaining({ topic: 'news', push: false }));
  await expectAccessible(page);

  await page.goBack();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByText('Kesar is filed')).toBeVisible();
  await page.getByRole('radio', { name: 'Payments (1)' }).click();
  await expect(page.getByText('Kesar is filed')).toBeHidden();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByText('You are up to date')).toBeVisible();
});

test('a second tab takes over, opens from the cache with the server down, and recovers', async ({
  server,
  openAs,
}) => {
  const asha = await server.applicant();
  await tell(server, asha.id, 'Kesar is filed');
  const first = await openAs(asha, '/notifications');
  await expect(first.getByText('Kesar is filed')).toBeVisible();

  const second = await first.context().newPage();
  let serverIsDown = true;
  await second.route('**/api/**', (route) =>
    serverIsDown ? route.fulfill({ status: 502, body: 'Bad Gateway' }) : route.continue(),
  );
  await second.routeWebSocket('**/api/socket', (socket) => socket.close());
  await second.goto('/notifications');
  await second.getByRole('button', { name: 'Use here' }).click();

  await expect(first.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await expect(second.getByText('Offline', { exact: true })).toBeVisible();
  await expect(second.getByText('Kesar is filed')).toBeVisible();

  await tell(server, asha.id, 'Sent while you were away');
  serverIsDown = false;
  await expect(second.getByText('Sent while you were away')).toBeVisible();
  await expect(second.getByText('Offline', { exact: true })).toBeHidden();
});

test('a database whose first opening was cut short is made again', async ({ server, openAs }) => {
  const page = await openAs(await server.applicant(), '/health');
  await page.evaluate(`navigator.storage.getDirectory().then(async (root) => {
    await root.getFileHandle('unfinished', { create: true });
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first-of-six', { create: true });
  })`);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Start your first filing' })).toBeVisible();
  expect(await page.evaluate(`performance.getEntriesByType('navigation')[0].type`)).toBe('reload');
});

test('a wide screen keeps the sidebar around every page, and works by keyboard', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.expert(), '/no/such/page', { ...DESKTOP, colorScheme: 'dark' });
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  const sidebar = page.getByRole('navigation', { name: 'Main' });

  const deadlines = sidebar.getByRole('link', { name: 'Deadlines' });
  await deadlines.hover();
  await expect(deadlines).toHaveCSS('background-image', /gradient/);
  await deadlines.click();
  await expect(page.getByRole('heading', { name: 'Deadlines', level: 1 })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeHidden();

  await sidebar.getByRole('link', { name: 'More' }).press('Enter');
  await expect(page).toHaveURL('/more');
  await expect(page).toHaveTitle('More · Mohar');
  await expect(sidebar.getByRole('link', { name: 'More' })).toHaveAttribute('aria-current', 'true');

  await page.getByRole('button', { name: 'Sign out' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await sidebar.getByRole('button', { name: 'Collapse the menu' }).click();
  await expect(sidebar.getByText('More')).toBeHidden();
  await expect(sidebar.getByRole('link', { name: 'More' })).toBeVisible();

  await page.goto('/more/notifications');
  await expect(sidebar.getByRole('link', { name: 'More' })).toHaveAttribute('aria-current', 'true');
});
