import { RELEASE_HEADER } from '@mohar/domain/contract/release';
import { twoInThread } from '../support/chat';
import { field } from './controls';
import { expect, test } from './fixtures';

test('a page left open through an upgrade is offered a reload, and keeps what was typed', async ({
  server,
  openAs,
}) => {
  const { client, threadId } = await twoInThread(server);
  const page = await openAs(client, `/chat/${threadId}`);
  const reload = page.getByRole('button', { name: 'Reload' });
  await field(page, 'Message').fill('Half a thought');
  await expect(reload).toBeHidden();

  async function upgradeAndReload(answer: Parameters<typeof page.route>[1], words: string) {
    await page.route('**/api/**', answer);
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(page.getByText(words)).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await Promise.all([page.waitForEvent('load'), reload.click()]);
    await expect(field(page, 'Message')).toHaveValue('Half a thought');
    await expect(reload).toBeHidden();
  }

  await upgradeAndReload(async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), [RELEASE_HEADER]: '9.0.0' } });
  }, 'A new version of Mohar is ready.');
  await upgradeAndReload(
    (route) => route.continue({ headers: { ...route.request().headers(), [RELEASE_HEADER]: '0.0.1' } }),
    'Mohar has been updated',
  );
});
