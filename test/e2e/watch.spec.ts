import { addMonths, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import type { Page } from '@playwright/test';
import { filedMatter } from '../support/matters';
import { buy } from '../support/orders';
import { outsideRegistration } from '../support/renewals';
import { advertise, watching } from '../support/watch';
import { expectAccessible } from './accessibility';
import { field } from './controls';
import { fillFields } from './fill-intake';
import { DESKTOP, expect, test } from './fixtures';
import { payAtCheckout } from './pay';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function buyWatch(page: Page) {
  await button(page, 'Buy for ₹1,999.00').click();
  await payAtCheckout(page);
}

test('check 12: an alert that the expert logs shows as new, and "Ask expert" opens a chat with it attached', async ({
  server,
  openAs,
}) => {
  const meera = await server.expert();
  const phone = await openAs(await server.applicant());
  await button(phone, /^Watch /).click();
  await button(phone, 'Watch a mark or work').click();
  await buyWatch(phone);
  await fillFields(phone, { Mark: 'Kaapi Katte' });
  await button(phone, 'Choose classes').click();
  await phone.getByRole('checkbox', { name: /^Class 30 ·/ }).click();
  await button(phone, 'Done').click();
  await button(phone, 'Start watching').click();
  await expect(phone.getByText('No register data has been loaded yet')).toBeVisible();
  await phone.goto('/');
  await expect(button(phone, /^Unread alerts 0 1 active watch/)).toBeVisible();

  const desk = await openAs(meera, '/console/watches', DESKTOP);
  await button(desk, 'Log an alert on Kaapi Katte').click();
  await fillFields(desk, {
    'Conflicting name or title': 'Kapi Katta',
    Source: 'A café in Mysuru',
    Similarity: '86',
  });
  await button(desk, 'Send alert').click();
  await expect(desk.getByText('Enter a score from 0 to 1')).toBeVisible();
  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await fillFields(desk, { Similarity: '86%' });
  await button(desk, 'Send alert').click();

  await button(phone, /^Unread alerts 1/).click();
  const alert = button(phone, /^Kapi Katta/);
  await expect(alert).toContainText(/86%.*A café in MysuruNew/);
  await expect(alert).toContainText(formatDay(dayInIndia(server.clock.now())));
  await expectAccessible(phone);
  await alert.click();
  await button(phone, 'Ask expert').click();
  await expect(phone).toHaveURL(/\/chat\//);
  const card = (page: Page) => page.getByRole('link', { name: /Watch alert: Kapi Katta.*Mysuru.*86%/ });
  await expect(card(phone)).toBeVisible();
  await button(desk, 'Chat with the client').click();
  await expect(card(desk)).toBeVisible();
});

test('a watch started from a matter finds advertised marks, and one of them is opposed', async ({
  server,
  openAs,
}) => {
  const matter = await filedMatter(server, { applicationNo: '6100001' });
  await advertise(server, [
    { mark: 'KAAPI KATTE', applicationNo: '6100001' },
    { mark: 'KAPI KATTE', journalPage: 412 },
    { mark: 'KAAPI KATTA' },
  ]);
  const lastDay = formatDay(addMonths(dayInIndia(server.clock.now()), 4));
  const page = await openAs(matter.owner, `/matters/${matter.id}`);
  await button(page, 'Watch this mark').click();
  await buyWatch(page);
  await expect(field(page, 'Mark')).toHaveValue('Kaapi Katte');
  await button(page, 'Start watching').click();

  await button(page, /^KAAPI KATTA/).click();
  await page.getByRole('button', { name: 'Dismiss', exact: true }).click();
  await expect(page.getByRole('tab')).toHaveText(['New (1)', 'With expert (0)', 'Dismissed (1)']);
  await button(page, /^KAPI KATTE/).click();
  await expect(page.getByText('They sound the same')).toBeVisible();
  await expect(page.getByText(`Last day to oppose: ${lastDay}`)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Oppose this mark').click();
  await fillFields(page, { 'Why you object': 'We have used ours since 2019' });
  await button(page, 'Review and pay').click();
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/matters\//);
  for (const words of ['File the notice of opposition', 'page 412', 'We have used ours since 2019'])
    await expect(page.getByRole('main')).toContainText(words);
  await button(page, 'View alert').click();
  await expect(page.getByText('Opposition ordered')).toBeVisible();
});

test('an alert on a song offers no Journal, and can be corrected and withdrawn', async ({
  server,
  openAs,
}) => {
  const meera = await server.expert();
  const watch = await watching(server, await server.applicant(), 'Monsoon Song', { kind: 'copyright' });
  const desk = await openAs(meera, `/console/log-alert?watchId=${watch.id}`, DESKTOP);
  await fillFields(desk, {
    'Conflicting name or title': 'Rain Sng',
    Source: 'A video site',
    Similarity: '0.9',
  });
  await expect(desk.getByText('Advertised in the Trade Marks Journal')).toBeHidden();
  await button(desk, 'Send alert').click();

  await button(desk, 'Correct this alert').click();
  await fillFields(desk, { 'Conflicting name or title': 'Rain Song' });
  await button(desk, 'Send alert').click();
  await button(desk, 'Withdraw this alert').click();
  await button(desk, /^Withdraw$/).click();
  await expect(desk.getByText('This alert was withdrawn')).toBeVisible();
  expect(await watch.alerts()).toMatchObject([
    { conflictingName: 'Rain Song', similarity: 0.9, isWithdrawn: true },
  ]);
});

test('a watch on a registration with no title starts with an empty mark', async ({ server, openAs }) => {
  const { id, owner } = await outsideRegistration(server, { details: { title: undefined } });
  await buy(server, owner, WATCH_PACKAGE);
  const page = await openAs(owner, `/matters/${id}`);
  await button(page, 'Watch this mark').click();
  await expect(field(page, 'Mark')).toHaveValue('');
});
