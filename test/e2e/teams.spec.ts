import { docketApi } from '@mohar/domain/docket/contract';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { peopleApi } from '@mohar/domain/people/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { staffApi } from '@mohar/domain/teams/contract';
import type { Page } from '@playwright/test';
import { docketedMatter, goToDay } from '../support/docket';
import { assignedMatter } from '../support/matters';
import { newEmail } from '../support/server';
import { guestOf, paralegalOf } from '../support/teams';
import { button, field, press } from './controls';
import { DESKTOP, expect, test } from './fixtures';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();
const agree = (page: Page, name: string) =>
  button(page.getByRole('alertdialog').or(page.getByRole('dialog')), name)
    .last()
    .click();

test('an owner invites a partner, whose messages bear their name, and whose device is emptied on removal', async ({
  server,
  openAs,
}) => {
  const matter = await assignedMatter(server);
  const { title } = await matter.read();
  const kiran = await server.applicant({ name: 'Kiran Rao' });
  const [owner, partner] = [await openAs(matter.owner, '/more/people'), await openAs(kiran)];
  await press(owner, 'Invite someone');
  await field(owner, 'Their name').fill('Kiran');
  await field(owner, 'Their mobile number').fill(kiran.user.phone.slice(3));
  await choose(owner, 'Partner');
  await press(owner, 'Create invitation');
  const code = (await shown(owner, /Their code is/).innerText()).slice(-6);

  await press(partner, 'Answer');
  await press(partner, 'Accept invitation');
  await field(partner, 'Invitation code').fill(code);
  await press(partner, 'Join the account');
  await expect(shown(partner, 'You are in the account of Asha Rao')).toBeVisible();
  await partner.goto(`/chat/${matter.threadId}`);
  await field(partner, 'Message').fill('I have the label');
  await press(partner, 'Send');
  const expert = await openAs(matter.expert, '/chat');
  await expect(shown(expert, 'Kiran Rao: I have the label')).toBeVisible();

  await press(owner, 'Remove Kiran Rao');
  await agree(owner, 'Remove');
  await expect(partner).toHaveTitle(/^Home/);
  await partner.route('**/api/**', (route) => route.abort());
  await partner.goto('/matters');
  await expect(shown(partner, /offline/i).first()).toBeVisible();
  await expect(partner.getByText(title)).toHaveCount(0);
});

test('an accountant sees Spending alone, and a mailed notification opens the account that it concerns', async ({
  server,
  openAs,
}) => {
  const email = newEmail();
  const own = await assignedMatter(server, { owner: await server.applicant({ name: 'Suresh Pai', email }) });
  const client = await assignedMatter(server);
  const page = await openAs(await guestOf(server, client.owner, 'accountant', own.owner), '/', DESKTOP);
  const refused: string[] = [];
  page.on('response', (reply) => reply.status() === 403 && refused.push(reply.url()));
  await expect(page).toHaveTitle(/^Spending/);
  await expect(page.getByRole('navigation', { name: 'Main' })).not.toContainText(/Matters|Chat|Vault/);

  // A request is mailed only by day.
  goToDay(server, addDays(dayInIndia(new Date()), 1));
  await own.expert.call(requestsApi.raise, { params: own.params, body: { label: 'Label photo' } });
  await server.settle();
  const mail = server.inbox.messages.findLast(({ to, text }) => to === email && text.includes('Label photo'));
  const [link] = mail.text.match(/http\S+/);
  await page.goto(link);
  await expect(page).toHaveURL(new RegExp(own.id));
  await expect(page.getByRole('navigation', { name: 'Main' })).toContainText('Vault');
  await page.goto(link);
  await expect(page).toHaveURL(new RegExp(own.id));
  await press(page, 'Back');
  await expect(page).toHaveURL(/notifications$/);
  expect(refused).toEqual([]);
});

test('an owner hands the account on', async ({ server, openAs }) => {
  const { owner } = await assignedMatter(server);
  const partner = await guestOf(server, owner, 'partner');
  const page = await openAs(owner, '/more/people');
  await press(page, 'Make owner');
  await agree(page, 'Make owner');
  await button(page, /\+91/).click();
  await page.getByRole('textbox').waitFor();
  await server.settle();
  await page.getByRole('textbox').fill(String(server.inbox.codeFor(owner.user.phone)));
  await press(page, 'Continue');
  await expect(shown(page, 'You are in the account of Kiran Rao')).toBeVisible();
  expect((await partner.call(peopleApi.list)).members.map(({ role, name }) => `${name} ${role}`)).toEqual([
    'Kiran Rao applicant',
    'Asha Rao partner',
  ]);
});

test('an expert gives a task and arranges cover, and a paralegal works the docket until taken off the team', async ({
  server,
  openAs,
}) => {
  const matter = await docketedMatter(server);
  const inDays = (days: number) => addDays(dayInIndia(server.clock.now()), days);
  for (const [title, days] of [
    ['Send samples', 3],
    ['File evidence', 40],
  ] as const)
    await matter.expert.call(docketApi.addDeadline, {
      params: matter.params,
      body: { title, dueOn: inDays(days), party: 'expert' },
    });
  const dev = await paralegalOf(server, matter.expert);
  await server.expert({ name: 'Vikram Sethi' });

  const expert = await openAs(matter.expert, `/matters/${matter.id}`, DESKTOP);
  await press(expert, 'Give a task');
  await field(expert, 'What is to be done').fill('Number the exhibits');
  await choose(expert, 'Dev Nair');
  await press(expert, 'Save task');
  await expect(shown(expert, 'For Dev Nair, from Meera Iyer')).toBeVisible();
  const paralegal = await openAs(dev, '/tasks');
  await paralegal.getByRole('checkbox', { name: 'Number the exhibits' }).click();
  await expect(shown(expert, 'For Dev Nair, from Meera Iyer')).toHaveCount(0);
  await button(paralegal, /^The task is done/).click();
  await press(expert, 'Change task');
  await press(paralegal, 'Change task');
  await field(paralegal, 'What is to be done').fill('Number and bind the exhibits');
  await press(paralegal, 'Save task');
  await expect(expert.getByText('Number and bind the exhibits')).toBeAttached();
  await field(expert, 'Due on').fill(inDays(2));
  await press(expert, 'Save task');
  await expect(shown(paralegal, /^Due on \d/)).toBeVisible();
  await expect(paralegal.getByRole('checkbox', { name: 'Number and bind the exhibits' })).toBeVisible();

  await expert.goto('/team');
  await press(expert, 'Arrange cover');
  await button(expert, /^Who will cover/).click();
  await choose(expert, /Vikram Sethi/);
  await field(expert, 'First day').fill(inDays(5));
  await field(expert, 'Last day').fill(inDays(9));
  await press(expert, 'Save cover');
  await expect(shown(expert, /^Will cover from/)).toBeVisible();

  await paralegal.goto('/deadlines');
  await expect(shown(paralegal, 'File evidence')).toBeVisible();
  await paralegal.getByRole('tab', { name: 'Next 7 days' }).click();
  await expect(shown(paralegal, 'File evidence')).toHaveCount(0);
  await expect(shown(paralegal, 'Send samples')).toBeVisible();
  await matter.admin.call(staffApi.leaveTeam, { params: { expertId: matter.expert.id, personId: dev.id } });
  await expect(paralegal.getByText('Send samples')).toHaveCount(0);
});
