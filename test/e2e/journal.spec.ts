import { addMonths, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { journalApi } from '@mohar/domain/journal/contract';
import { madeUpJournal, madeUpLogo } from '../support/journal';
import { watching } from '../support/watch';
import { expectAccessible } from './accessibility';
import { DESKTOP, expect, test } from './fixtures';

test('an uploaded Journal raises a live alert, and an expert raises more from its logos', async ({
  server,
  openAs,
}) => {
  test.slow();
  const [admin, expert, owner] = [await server.admin(), await server.expert(), await server.applicant()];
  await watching(server, owner, 'Lakshmi');
  const phone = await openAs(owner, '/watch');
  await expect(phone.getByText('Lakshmi', { exact: true })).toBeVisible();

  const logo = await madeUpLogo();
  const publishedOn = dayInIndia(server.clock.now());
  const pages = [
    { lines: ['ADVERTISED APPLICATIONS', 'CLASS 30'] },
    { applicationNo: '7100001', mark: 'LAXMI' },
    ...['7100002', '7100003', '7100004'].map((applicationNo) => ({ applicationNo, logo })),
  ];
  await admin.call(journalApi.import, { file: await madeUpJournal(pages, { publishedOn }) });
  await server.settle();
  const alertOf = (mark: string) => phone.getByRole('button', { name: new RegExp(`^${mark}`) });
  await expect(alertOf('LAXMI')).toBeVisible();

  const desk = await openAs(expert, '/console/logos', DESKTOP);
  const press = (name: string) => desk.getByRole('button', { name }).click();
  await expect(desk.getByRole('radio', { name: 'Class 30 (3)' })).toBeVisible();
  await expect(desk.getByAltText('Logo of RIVAL FOODS LLP').first()).toHaveJSProperty('naturalWidth', 420);
  await expectAccessible(desk);

  await press('7100002');
  await press('Type its words');
  await desk.getByRole('textbox', { name: 'Words' }).fill('लक्ष्मी');
  await press('Save and check');
  await expect(alertOf('लक्ष्मी')).toBeVisible();

  await press('7100003');
  await press('Alert the owner of Lakshmi');
  await press('Send alert');
  await expect(alertOf('Logo with no words')).toBeVisible();
  await expect(desk.getByText('Alerted', { exact: true })).toBeVisible();
  await press('Mark as reviewed');

  await press('Mark 1 logo as reviewed');
  await desk.getByRole('button', { name: 'Mark', exact: true }).click();
  await expect(desk.getByText('Nothing to review')).toBeVisible();

  await alertOf('LAXMI').click();
  const shown = (text: string) => phone.getByText(text).filter({ visible: true }).first();
  await expect(shown('7100001')).toBeVisible();
  await expect(shown('Trade Marks Journal 2290, page 2')).toBeVisible();
  await expect(shown(formatDay(addMonths(publishedOn, 4)))).toBeVisible();
});
