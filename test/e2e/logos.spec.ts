import { dayInIndia } from '@mohar/domain/india/dates';
import { journalApi } from '@mohar/domain/journal/contract';
import type { Page } from '@playwright/test';
import { madeUpJournal, madeUpLogo } from '../support/journal';
import { watching } from '../support/watch';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { expect, test } from './fixtures';

async function addLogo(page: Page) {
  const logo = new File([await madeUpLogo('KOYAL', '#b45309', 'bird')], 'Koyal.jpg', { type: 'image/jpeg' });
  await chooseFile(page, page.getByText('Add your logo'), logo);
  await expect(page.getByText(/^Uploaded/)).toBeVisible();
}

test('journey 15: a watched emblem, advertised under another name, raises a live alert', async ({
  server,
  openAs,
}) => {
  test.slow();
  const [admin, owner] = [await server.admin(), await server.applicant()];
  const watch = await watching(server, owner, 'Koyal');
  const phone = await openAs(owner, `/watches/${watch.id}`);
  await phone.getByRole('button', { name: 'Edit' }).click();
  await addLogo(phone);
  await phone.getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByText('Edit this watch')).toBeHidden();

  const pages = [
    { applicationNo: '7400001', logo: await madeUpLogo('ZENMORA', '#1d4ed8', 'smallBird') },
    { applicationNo: '7400002', logo: await madeUpLogo('TARVIKA') },
  ];
  const file = await madeUpJournal(pages, { publishedOn: dayInIndia(server.clock.now()) });
  await admin.call(journalApi.import, { file });
  await server.settle();
  await phone.getByRole('button', { name: /^ZENMORA/ }).click();
  await expect(phone.getByText('Its picture looks like the watched logo')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'The part that looks alike' })).toHaveCount(2);
  await expectAccessible(phone);
  expect(await watch.alerts()).toHaveLength(1);

  const check = await openAs(owner, '/check-name');
  await addLogo(check);
  await expect(check.getByText('1 advertised logo looks like yours')).toBeVisible();
  await expect(check.getByText('Application 7400001')).toBeVisible();
});
