import { say } from '../support/chat';
import { samplePdf, upload } from '../support/documents';
import { filedMatter } from '../support/matters';
import { expect, test } from './fixtures';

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
  // One word from each reply: the thread, the vault, the matter and the list's counts.
  const saved = ['senderName', 'Shop lease.pdf', 'paperRequests', '/matters/counts'];
  await expect.poll(() => page.evaluate(storedTexts, saved)).toEqual(saved);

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

/** Runs in the page: those of these texts that have reached the files of the device's database. */
async function storedTexts(texts: string[]) {
  async function read(entry): Promise<string> {
    if (entry.kind === 'file')
      return entry
        .getFile()
        .then((file) => file.text())
        .catch(() => '');
    return (await Array.fromAsync(entry.values(), read)).join('');
  }
  const stored = await read(await navigator.storage.getDirectory());
  return texts.filter((text) => stored.includes(text));
}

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
