import { readFile } from 'node:fs/promises';
import { mattersApi } from '@mohar/domain/matters/contract';
import { textOf } from '../support/pdf';
import { advertise } from '../support/watch';
import { expectAccessible } from './accessibility';
import { button, field } from './controls';
import { chip, fillOwner, reviewAndPay } from './fill-intake';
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
  await expect(page.getByRole('radio', { name: /^Class 29.*A good match for .*“achaar”/ })).toBeChecked();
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
  await expect(report.getByRole('group', { name: 'LAXMI' })).toContainText(
    /Almost the same name.*Rival Foods LLP/,
  );

  await button(page, 'File this name').click();
  await expect(field(page, 'Mark text')).toHaveValue('Lakshmi');
  await expect(field(page, 'Class')).toHaveValue('29');
  await expect(field(page, 'Goods or services')).toHaveValue('ghar ka aam ka achaar; Pickles');
  await expect(shown(page, 'It is very close to “LAXMI” in class 29.')).toBeVisible();
  await field(page, 'Mark text').fill('Shree Lakshmi');
  await chip(page, 'Use of the mark', 'Proposed to be used').click();
  await fillOwner(page);
  await reviewAndPay(page);
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/matters\//);
  await button(page, 'Application and payments').click();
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

test('journey 14: AMUL is warned of in the form and at Checkout, and gives way to a compared name', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/check-name');
  const warning = shown(page, 'It is too close to the famous brand Amul.');
  await field(page, 'Brand name').fill('AMUL');
  await field(page, 'What you sell or do').fill('milk and curd');
  await button(page, 'Check this name').click();
  await expect(warning).toBeVisible();
  await button(page, 'File this name').click();
  await expect(field(page, 'Mark text')).toHaveValue('AMUL');
  await expect(warning).toBeVisible();
  await chip(page, 'Use of the mark', 'Proposed to be used').click();
  await fillOwner(page);
  await reviewAndPay(page);
  await expect(page).toHaveURL(/checkout/);
  await expect(warning).toBeInViewport();

  await button(page, 'Edit details').click();
  await warning.click();
  await button(page, 'Try other names').click();
  const card = (name) => page.getByRole('dialog').getByRole('group', { name, exact: true });
  for (const name of ['अमूल', 'Sharma Milk', 'Shudh Doodh', 'Zorvia']) {
    await field(page, 'Another name').fill(name);
    await button(page, 'Check and compare').click();
    await expect(card(name)).toBeVisible();
  }
  await expect(field(page, 'Another name')).toBeHidden();
  await expect(card('अमूल')).toContainText(/High risk.*Amul/);
  await expect(card('Sharma Milk')).toContainText(/Some risk.*surname/);
  await expect(card('Zorvia')).toContainText('Not really searched');
  await expectAccessible(page);
  await button(page, 'Remove Shudh Doodh').click();
  await field(page, 'Another name').fill('zorvia');
  await button(page, 'Check and compare').click();
  await expect(shown(page, 'You have already tried this name')).toBeVisible();
  await button(page, 'Choose Zorvia').click();
  await expect(field(page, 'Mark text')).toHaveValue('Zorvia');
  await expect(warning).toBeHidden();

  await field(page, 'Goods or services').fill('milk and curd, online store and a cafe');
  await button(page, 'Review and pay').click();
  await expect(
    shown(page, /Class 29: milk and curd\s+Class 35: online store\s+Class 43: a cafe/),
  ).toBeVisible();
  await button(page, 'Split').click();
  await expect(page).toHaveURL(/checkout/);
  await expect(shown(page, /^milk and curd$/)).toBeVisible();
  await page.goto(new URL('/', page.url()).href);
  await expect(shown(page, /^Zorvia$/)).toHaveCount(3);
});
