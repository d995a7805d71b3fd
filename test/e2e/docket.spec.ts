import { readFile } from 'node:fs/promises';
import { say } from '../support/chat';
import { docketedMatter, goToDay } from '../support/docket';
import { assignedMatter } from '../support/matters';
import { expectAccessible } from './accessibility';
import { button, field, pressFolded } from './controls';
import { DESKTOP, expect, test } from './fixtures';
import { payAtCheckout } from './pay';

const REPLY = 'Reply to examination report';
// Ahead of the browser's own clock, so that the server's day is the one shown.
const YEAR = new Date().getFullYear() + 2;

test('an objection starts a deadline, which the owner pays to cover and the expert meets', async ({
  server,
  openAs,
}) => {
  goToDay(server, `${YEAR}-01-04`);
  const { id, owner, expert } = await docketedMatter(server);
  goToDay(server, `${YEAR}-04-10`);
  const [phone, desk] = await Promise.all([
    openAs(owner, '/', { timezoneId: 'America/Los_Angeles' }),
    openAs(expert, `/matters/${id}`, DESKTOP),
  ]);

  await desk.clock.setFixedTime(server.clock.now());
  await button(desk, 'Record “Examination report issued”').click();
  await desk.getByRole('textbox', { name: 'Date it was sent', exact: true }).fill(`31/3/${YEAR}`);
  await expect(desk.getByRole('dialog')).toContainText(`${REPLY}: 30 Apr ${YEAR}`);
  await desk.keyboard.press('Escape');
  await button(desk, 'Keep editing').click();
  await button(desk, 'Save and tell the client').click();
  const deadline = desk.getByRole('group', { name: REPLY });
  await expect(deadline).toContainText('Not paid for');

  await button(phone, new RegExp(`${REPLY}.*By 30 Apr ${YEAR} · 20 days left`)).click();
  await button(phone, 'Add for ₹2,499.00').click();
  await payAtCheckout(phone);
  await expect(phone.getByRole('group', { name: REPLY })).toContainText('Covered by your package');
  await pressFolded(phone, /^Withdraw/);
  await expect(phone.getByRole('dialog')).toContainText(REPLY);

  await phone.goto('/deadlines');
  await expect(button(phone, new RegExp(REPLY))).toBeVisible();
  await button(phone, /See these in your calendar/).click();
  await button(phone, 'Make my link').click();
  const link = await phone.getByText(/mohar\.ics$/).innerText();
  expect(await (await fetch(link)).text()).toContain(`DTSTART;VALUE=DATE:${YEAR}0430`);
  await button(phone.getByRole('dialog'), 'Close').click();

  await expect(deadline).toContainText('Paid for');
  await expectAccessible(desk);
  await button(deadline, 'Record “Reply filed”').click();
  await desk.getByRole('textbox', { name: 'Date it was filed', exact: true }).fill(`10 Apr ${YEAR}`);
  await button(desk, 'Save and tell the client').click();
  await expect(deadline).toBeHidden();
  await expect(button(phone, new RegExp(REPLY))).toBeHidden();

  await button(desk, 'Record a step').click();
  await button(desk, 'What happened: Choose').click();
  await expect(field(desk, 'Search')).toBeFocused();
  await desk.keyboard.type('journal');
  await desk.keyboard.press('Enter');
  await expect(button(desk, 'What happened: Advertised in the Journal')).toBeFocused();
});

test('the console orders, filters, searches and exports, and keeps a private note', async ({
  server,
  openAs,
}) => {
  goToDay(server, `${YEAR}-01-04`);
  const quiet = await docketedMatter(server, { owner: await server.applicant({ name: 'Farhan Qureshi' }) });
  const { expert } = quiet;
  const missed = await docketedMatter(server, { expert, intake: { markText: '=Monsoon' } });
  goToDay(server, `${YEAR}-04-07`, '08:00');
  await assignedMatter(server, { expert, intake: { markText: 'Tiffin Tales' } });
  goToDay(server, `${YEAR}-04-10`);
  await missed.record('formalities_notice', `${YEAR}-03-08`);

  const page = await openAs(expert, '/console');
  const rows = button(page, /Trademark · Class 30/);
  await expect(rows).toHaveText([/=Monsoon.*2 days overdue/, /Tiffin Tales.*Paid 3 days/, /Kaapi Katte/]);
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export this view as CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`"'=Monsoon"`);

  await say(missed.owner, missed.threadId, 'Any news?');
  await page.getByRole('tab', { name: 'Unread (1)' }).click();
  await expect(rows).toHaveText([/=Monsoon.*1 unread/]);
  await page.getByLabel('Mark, client or number').fill('qureshi');
  await button(page, 'Search all matters').click();
  await button(page, /Kaapi Katte/).click();
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill('Prefers calls in Urdu');
  await button(page, 'Save note').click();
  await expect(button(page, 'Edit note')).toBeVisible();
  await expect(page.getByText('Prefers calls in Urdu')).toBeVisible();
});
