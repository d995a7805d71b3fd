import { bookedCall } from '../support/calls';
import { say } from '../support/chat';
import { samplePdf, upload } from '../support/documents';
import { filedMatter } from '../support/matters';
import { writePost } from '../support/news';
import { outsideRegistration } from '../support/renewals';
import { expect, test } from './fixtures';
import { savedOnDevice } from './saved-on-device';

test('after a cold start offline, matters, documents and threads open although only Home had been seen', async ({
  server,
  openAs,
}) => {
  const { threadId, owner, expert } = await filedMatter(server);
  await upload(owner, samplePdf({ name: 'Shop lease.pdf' }), { folder: 'agreements' });
  await upload(owner, samplePdf({ name: 'First invoice.pdf' }), { folder: 'evidence' });
  await say(expert, threadId, 'Your mark is filed');
  const page = await openAs(owner);
  const button = (name: RegExp) => page.getByRole('button', { name });
  const openTab = (name: string) =>
    page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();
  // One word from each reply: the thread, the vault and the matter.
  const saved = ['senderName', 'Shop lease.pdf', 'paperRequests'];
  await savedOnDevice(page, saved);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket('**/api/socket', (socket) => socket.close());
  await page.reload();
  await openTab('Vault');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(button(/^First invoice/)).toBeVisible();
  await page.getByText('Agreements').click();
  await expect(button(/^First invoice/)).toBeHidden();
  await expect(button(/^Shop lease/)).toBeVisible();
  await button(/^Upload$/).click();
  await expect(page.getByText('Connect to continue')).toBeVisible();

  await openTab('Matters');
  await button(/Kaapi Katte/).click();
  await expect(page.getByText('You may now use ™ with this mark')).toBeVisible();
  await button(/Chat with expert/).click();
  await expect(page.getByRole('article')).toContainText('Your mark is filed');
});

test('while the API answers 500, long lists are whole and searchable under the bar, which goes on recovery', async ({
  server,
  openAs,
}) => {
  const [owner, admin] = [await server.applicant(), await server.admin()];
  for (let count = 10; count < 50; count++) {
    await outsideRegistration(server, {
      owner,
      details: { title: `Mark ${count}`, registrationNo: `39999${count}` },
    });
    if (count >= 35) continue;
    await upload(owner, samplePdf({ name: `Bill ${count}.pdf` }), {
      folder: count % 12 === 10 ? 'evidence' : 'other',
    });
    await writePost(admin, { title: `Story ${count}` });
    server.clock.advance(1000);
  }
  const page = await openAs(owner);
  const saved = ['Mark 11', 'Bill 10.pdf', 'Story 10'];
  await savedOnDevice(page, saved);
  await page.route('**/api/**', (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error', message: 'Our fault' } }),
  );

  await page.goto('/matters');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: /^All.*40/ })).toBeVisible();
  await page.getByLabel('Search by title or number').fill('399 9911');
  await expect(page.getByRole('button', { name: /Mark \d\d/ })).toHaveText([/Mark 11/]);
  await expect(page.getByRole('tab', { name: /^All\D*1\D*$/ })).toBeVisible();

  await page.goto('/news');
  await page.getByText('Story 34').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Story 10')).toBeVisible({ timeout: 200 });
  }).toPass();

  await page.goto('/vault?folder=evidence');
  await expect(page.getByRole('button', { name: /^Bill/ })).toHaveText([/Bill 34/, /Bill 22/, /Bill 10/]);
  await page.getByRole('button', { name: /^Upload$/ }).click();
  await expect(page.getByText('Connect to continue')).toBeInViewport();
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});

test('offline, a call that is over is not shown as coming', async ({ server, openAs }) => {
  const call = await bookedCall(server);
  const page = await openAs(call.owner, `/matters/${call.matter.id}`);
  await page.getByRole('button', { name: 'Your call with Meera Iyer' }).click();
  await expect(page.getByText('Booked', { exact: true })).toBeVisible();
  await savedOnDevice(page, ['/consultations/:consultationId']);
  await page.goto('/more');
  call.goToMinute(10);
  await server.sweep();
  await savedOnDevice(page, ['nobody_came']);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.goto(`/matters/${call.matter.id}`);
  await expect(page.getByText('Chat with expert')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Your call with Meera Iyer' })).toBeHidden();
  await page.goto(`/calls/${call.id}`);
  await expect(page.getByText('This call is no longer coming up')).toBeVisible();
});

test('an idle page keeps using its files, which a private window drops after ten minutes', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), 'about:blank');
  await page.clock.install();
  await page.goto('/help');
  await page.getByRole('heading', { level: 1, name: 'Help' }).waitFor();
  const uses = await page.evaluateHandle(() => {
    const times: number[] = [];
    const open = navigator.storage.getDirectory.bind(navigator.storage);
    navigator.storage.getDirectory = () => (times.push(Date.now()), open());
    return times;
  });
  await page.clock.fastForward('09:00');
  await expect.poll(() => uses.jsonValue()).not.toEqual([]);
});
