import { say } from '../support/chat';
import { docketedMatter } from '../support/docket';
import { assignedMatter } from '../support/matters';
import { expectAccessible } from './accessibility';
import { button, field } from './controls';
import { DESKTOP, expect, test } from './fixtures';

test('an expert finds a matter, records a reply, answers a client and finds a message by keyboard', async ({
  server,
  openAs,
}) => {
  const matter = await docketedMatter(server);
  const { expert } = matter;
  await matter.record('examination_report', (await matter.read()).today);
  const other = await assignedMatter(server, { expert, intake: { markText: 'Megh Trail' } });
  await say(other.owner, other.threadId, 'Is the Ludhiana bill enough?');
  const desk = await openAs(expert, '/console', DESKTOP);
  const { keyboard } = desk;
  const row = button(desk, new RegExp(matter.applicationNo));

  await row.waitFor();
  await keyboard.type(`/${matter.applicationNo}`);
  await expect(button(desk, /to be filed/)).toBeHidden();
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await button(desk, 'Record “Reply filed”').press('Enter');
  await expect(field(desk, 'Date it was filed')).toBeFocused();
  await keyboard.press('Enter');
  await expect(desk.getByRole('heading', { name: 'Reply filed' })).toBeVisible();
  await desk.goBack();
  await expect(row).toBeFocused();

  await desk.getByRole('link', { name: /^Chat/ }).press('Enter');
  await button(desk, /unread, Is the Ludhiana/).waitFor();
  await keyboard.press('Alt+ArrowDown');
  await expect(field(desk, 'Message')).toBeFocused();
  await keyboard.type('Yes, and/or a label\n');
  await expect(desk.getByRole('log')).toContainText('Yes, and/or a label');

  await field(desk, 'Search chats').fill('ludhiana');
  await button(desk, /: Is the Ludhiana bill/).press('Enter');
  await expect(button(desk, 'Go to the newest message')).toBeVisible();
  await expect(desk.getByRole('log')).toContainText('Is the Ludhiana bill enough?');
  await expectAccessible(desk);
});

test('Tab shows where it is, stays inside a dialog, and comes back to what opened it', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/more', DESKTOP);
  const focused = page.locator(':focus');
  await button(page, 'Sign out').press('Enter');
  await page.getByRole('dialog').waitFor();

  const visited = new Set();
  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await expect(focused).not.toHaveCSS('outline-style', 'none');
    visited.add(await focused.getAttribute('aria-label'));
  }
  expect([...visited]).toEqual(expect.arrayContaining(['Cancel', 'Sign out']));

  await page.keyboard.press('Escape');
  await expect(button(page, 'Sign out')).toBeFocused();
});
