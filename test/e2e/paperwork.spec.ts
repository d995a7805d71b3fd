import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { samplePng } from '../support/documents';
import { assignedMatter } from '../support/matters';
import { textOf } from '../support/pdf';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { field, press } from './controls';
import { DESKTOP, expect, test } from './fixtures';

async function downloadedText(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return textOf(await readFile(await download.path()));
}

test('an expert amends the particulars, collects the signed papers and copies the filing sheet', async ({
  server,
  openAs,
}) => {
  const { id, owner, expert } = await assignedMatter(server, {
    intake: { use: 'in_use', firstUsedOn: '2021-03-05' },
  });
  const [phone, desk] = await Promise.all([
    openAs(owner, `/matters/${id}`),
    openAs(expert, `/matters/${id}`, { ...DESKTOP, permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);
  async function amendGoods(goods: string) {
    await press(desk, 'Amend particulars');
    await field(desk, 'Goods or services').fill(goods);
    await press(desk, 'Review changes');
    await press(desk, 'Send for approval');
  }
  const change = phone.getByRole('group', { name: 'Change to Goods or services' });

  await expect(desk.getByText('Roasted coffee beans and ground coffee')).toBeInViewport();
  await amendGoods('Roasted coffee beans; chicory');
  await expect(change).toContainText(
    'WasRoasted coffee beans and ground coffeeNowRoasted coffee beans; chicory',
  );
  await press(phone, 'Ask for a change');
  await field(phone, 'What should change?').fill('We sell tea too');
  await press(phone, 'Send to your expert');
  await expect(desk.getByText('The applicant asks')).toBeVisible();

  await amendGoods('Coffee; chicory; tea');
  await expect(change).toContainText('and ground coffeeNowCoffee; chicory; tea');
  await expectAccessible(phone);
  await press(phone, 'Approve');
  await expect(change).toBeHidden();
  await desk.getByRole('button', { name: 'View all of the timeline' }).click();
  await expect(desk.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toContainText([
    'Amendment approved',
    'Particulars amended',
    'We sell tea too',
    'Particulars amended',
  ]);

  await press(desk, 'Request 3 papers');
  expect(await downloadedText(phone, 'Download Affidavit of use.pdf')).toMatch(
    /Coffee; chicory; tea.*5 March 2021/,
  );
  await chooseFile(
    phone,
    phone.getByRole('button', { name: 'Upload Affidavit of use' }),
    samplePng({ name: 'Page 1.png' }),
    samplePng({ name: 'Page 2.png' }),
  );
  await phone.getByText('Page 2 · Not sent yet').waitFor();
  await press(phone, 'Back');
  await press(phone, 'Keep editing');
  await press(phone, 'Send 2 pages');
  await expect(desk.getByText(/^Page \d\.png$/)).toHaveCount(2);
  await expect(desk.getByRole('main')).toContainText('Signed authorisationRequestedAffidavit of useReceived');

  await press(desk, 'Filing sheet');
  await press(desk, 'Copy Used since');
  await expect(desk.getByText('Used since · copied')).toBeVisible();
  expect(await desk.evaluate('navigator.clipboard.readText()')).toBe('05/03/2021');
  expect(await downloadedText(desk, 'Download as PDF')).toContain('Description Coffee; chicory; tea');
});
