import { addDays, addYears, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import type { Page } from '@playwright/test';
import { completeWork, outsideRegistration } from '../support/renewals';
import { expectAccessible } from './accessibility';
import { button, pressFolded } from './controls';
import { DESKTOP, expect, test } from './fixtures';
import { payAtCheckout } from './pay';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const inDays = (days: number) => addDays(dayInIndia(new Date()), days);
const typed = (day: string) => formatDay(day, 'DD/MM/YYYY');

async function payAndOpenMatter(page: Page) {
  await button(page, 'Review and pay').click();
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/matters\/[\da-f-]+$/);
  return page.url().slice(-36);
}

test('check 9: a registration that expires in 90 days brings its reminder that day', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.applicant(), '/renewals');
  await expect(shown(page, 'No registrations yet')).toBeVisible();
  await button(page, 'Add a registration').click();
  await field(page, 'Registration number').fill('345 6789');
  await field(page, 'Mark').fill('Nilgiri Mist');
  await field(page, 'Registration date').fill(typed(inDays(-3000)));
  await field(page, 'Expiry date').fill('31/02/2030');
  await button(page, 'Save registration').click();
  await expect(shown(page, 'Enter a real date as DD/MM/YYYY')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Expiry date').fill(typed(inDays(90)));
  await button(page, 'Save registration').click();

  const subject = 'Renewal due in 90 days: Nilgiri Mist';
  await expect(page.getByRole('alert').filter({ hasText: subject })).toBeVisible();
  await expect(button(page, /Nilgiri Mist.*90 days left.*3456789/)).toBeVisible();
  await server.sweep();
  expect(server.inbox.messages).toMatchObject([{ channel: 'push', subject }]);
  await page.goto('/');
  await expect(button(page, /^Next renewal/)).toContainText(formatDay(inDays(90)));
});

test('a renewal and a change of address are bought and fulfilled', async ({ server, openAs }) => {
  const { id, owner } = await outsideRegistration(server, { expiresInDays: 200 });
  const [expert, admin] = [await server.expert(), await server.admin()];
  const page = await openAs(owner);
  await button(page, /^Renewal /).click();
  await button(page, 'Renew Nilgiri Mist (class 30)').click();
  await expect(page.getByRole('radio', { name: /Trademark renewal.*₹10,499\.00/ })).toBeChecked();
  await expectAccessible(page);
  const matterId = await payAndOpenMatter(page);
  await button(page, 'Open the registration').click();
  await expect(shown(page, 'Renewal paid for and under way')).toBeVisible();

  await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: expert.id } });
  const desk = await openAs(expert, `/matters/${matterId}`, DESKTOP);
  await button(desk, 'Mark as filed').click();
  await field(desk, 'Receipt number').fill('R-2001');
  await button(desk, 'Save and tell the client').click();
  await button(desk, 'Mark as renewed').click();
  await button(desk, 'Save and tell the client').click();
  await expect(
    shown(page, new RegExp(`^The mark is valid until ${formatDay(addYears(inDays(200), 10))}`)),
  ).toBeVisible();

  await button(desk, 'Open the registration').click();
  await button(desk, 'Set expiry date').click();
  await field(desk, 'Expiry date').fill(typed(inDays(3800)));
  await field(desk, 'Reason').fill('As the register shows it');
  await button(desk, 'Save and tell the client').click();
  await expect(shown(page, new RegExp(`^The mark is valid until ${formatDay(inDays(3800))}`))).toBeVisible();

  await pressFolded(page, /^Change name, address or owner/);
  await page.getByRole('radio', { name: /^Change of address/ }).click();
  await button(page, /^Applicant type/).click();
  await page.getByRole('radio', { name: /^Individual/ }).click();
  await field(page, 'Legal name').fill('Asha Rao');
  await field(page, 'Postal address').fill('4 Tea Estate Road');
  await field(page, 'City or town').fill('Jorhat');
  await field(page, 'PIN code').fill('785 001');
  await button(page, /^State/).click();
  await page.getByRole('radio', { name: 'Assam' }).click();
  await completeWork(server, expert, await payAndOpenMatter(page));
  await page.goto(`/matters/${id}`);
  await expect(shown(page, 'Asha Rao, 4 Tea Estate Road, Jorhat, Assam 785001')).toHaveCount(2);
});

test('a portfolio is imported, and its renewals are found', async ({ server, openAs }) => {
  const page = await openAs(await server.applicant(), '/renewals', DESKTOP);
  await button(page, 'Import').click();
  const [template] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Get the template').click(),
  ]);
  expect(template.suggestedFilename()).toBe('mohar-portfolio.csv');

  async function choose(...rows: string[]) {
    const text = [
      'Our marks',
      'TM Applied For;TM Application No.;Class;Registered on;Valid upto',
      ...rows,
    ].join('\r\n');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, /^Choose a spreadsheet/).click(),
    ]);
    await chooser.setFiles({ name: 'marks.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  }
  await choose('Chai Ghar;3000001;30;03/25/2019;03/25/2029');
  await expect(shown(page, /dates in this file are month first/)).toBeVisible();
  await choose(
    `Chai Ghar;3000001;30, 43;5-Mar-2019;${typed(inDays(900))}`,
    `Bindi;3000002;3;5-Mar-2019;${typed(inDays(-20))}`,
    `Dhaaga;3000003;46;5-Mar-2019;${typed(inDays(40))}`,
  );
  await expect(shown(page, 'Class “46”: Class must be 1–45')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add 3 matters').click();
  await expect(button(page, 'Chai Ghar 2 marks in 2 classes')).toBeVisible();

  await page.getByRole('link', { name: 'Renewals' }).click();
  const cards = button(page, /No\. \d/);
  await expect(cards).toHaveText([/Bindi.*Overdue/, /Chai Ghar.*Class 30/, /Chai Ghar.*Class 43/]);
  await expectAccessible(page);

  await cards.last().click();
  await page.getByRole('switch', { name: /Reminders/ }).click();
  await expect(shown(page, /^Off. It can lapse/)).toBeVisible();
  await pressFolded(page, /^Correct the details/);
  await field(page, 'Expiry date').fill(typed(inDays(800)));
  await button(page, 'Save').click();
  await expect(shown(page, new RegExp(`^The mark is valid until ${formatDay(inDays(800))}`))).toBeVisible();
  await pressFolded(page, /^Remove from Mohar/);
  await button(page, 'Remove').click();
  await expect(cards).toHaveCount(2);

  await page.getByRole('tab', { name: 'Overdue (1)' }).click();
  await expect(cards).toHaveCount(1);
  await button(page, 'Renew Bindi (class 3)').click();
  await expect(page.getByRole('radio', { name: /Late trademark renewal.*₹14,999\.00/ })).toBeVisible();
});
