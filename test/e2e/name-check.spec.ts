import { readFile } from 'node:fs/promises';
import { mattersApi } from '@mohar/domain/matters/contract';
import { textOf } from '../support/pdf';
import { advertise } from '../support/watch';
import { expectAccessible } from './accessibility';
import { button } from './controls';
import { chip, field, fillOwner, reviewAndPay } from './fill-intake';
import { DESKTOP, expect, test } from './fixtures';
import { payAtCheckout } from './pay';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('a plain description leads through a warning to a paid filing in the suggested class', async ({
  server,
  openAs,
}) => {
  await advertise(server, [{ mark: 'LAXMI', classes: [29], goods: 'Pickles', status: 'Registered' }]);
  const page = await openAs(await server.applicant());
  await button(page, 'Check a name').click();
  await field(page, 'Brand name').fill('Best Quality Achar');
  await field(page, 'What you sell or do').fill('ghar ka aam ka achaar');
  await expect(page.getByRole('radio', { name: /^Class 29.*Likely:.*achaar/ })).toBeChecked();
  await expect(shown(page, /belongs in class 35/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Pickles' }).click();
  await button(page, 'Check this name').click();

  const report = page.getByRole('region', { name: 'Report' });
  await expect(report.getByText('High risk')).toBeInViewport();
  await expect(report).toContainText('Section 9(1)(a) and (b), Trade Marks Act 1999');
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download PDF').click()]);
  expect(await textOf(await readFile(await download.path()))).toContain('It only praises what you sell');

  await field(page, 'Brand name').fill('Lakshmi');
  await expect(report).toBeHidden();
  await button(page, 'Check this name').click();
  await expect(report.getByRole('group', { name: 'LAXMI' })).toContainText(/Very close.*Rival Foods LLP/);

  await button(page, 'File this name').click();
  await expect(field(page, 'Mark text')).toHaveValue('Lakshmi');
  await expect(field(page, 'Class')).toHaveValue('29');
  await expect(field(page, 'Goods or services')).toHaveValue('ghar ka aam ka achaar; Pickles');
  await expect(shown(page, 'It is very close to “LAXMI” in class 29.')).toBeVisible();
  await field(page, 'Mark text').fill('Shree Lakshmi');
  await expect(shown(page, 'For “Shree Lakshmi” in class 29')).toBeVisible();
  await chip(page, 'Use of the mark', 'Proposed to be used').press('Space');
  await fillOwner(page);
  await reviewAndPay(page);
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/matters\//);
  await expect(shown(page, 'For “Shree Lakshmi” in class 29')).toBeVisible();

  const [admin, expert] = [await server.admin(), await server.expert()];
  const matterId = page.url().split('/').at(-1);
  await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: expert.id } });
  const desk = await openAs(expert, `/matters/${matterId}`, DESKTOP);
  await button(desk, 'Read the report').click();
  await expect(desk.getByRole('dialog').getByRole('group', { name: 'LAXMI' })).toContainText('Registered');
});

test('with nothing imported the risk says so, and the classes can be browsed offline', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/classes');
  const classes = page.getByRole('button', { name: /^Class \d+/ });
  await expect(classes).toHaveCount(45);
  await field(page, 'Search classes').fill('jhadu');
  await expect(classes).toHaveText([/Class 21/]);
  await classes.click();
  await field(page, 'Brand name').fill('Zorvia');
  await button(page, 'Check this name').click();
  await expect(shown(page, 'Risk unknown: conflicts were not searched')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Browse all 45 classes').click();
  const choices = page.getByRole('dialog').getByRole('radio');
  await expect(choices).toHaveCount(45);
  await field(page, 'Search classes').fill('soap');
  await expect(choices).toHaveCount(1);
  await choices.click();
  await expect(page.getByRole('radio', { name: /^Class 3 / })).toBeChecked();
  await expect(page.getByRole('region', { name: 'Report' })).toContainText('Connect to continue');
  await expect(button(page, 'File this name')).toBeEnabled();
});
