import { docketedMatter, goToDay } from '../support/docket';
import { expectAccessible } from './accessibility';
import { button, field, press } from './controls';
import { DESKTOP, expect, test } from './fixtures';

// Ahead of the browser's own clock, so that the server's day is the one shown.
const YEAR = new Date().getFullYear() + 2;

test('a matter leads with its stage, and an objection is explained in plain words', async ({
  server,
  openAs,
}) => {
  goToDay(server, `${YEAR}-01-04`);
  const { id, owner, expert } = await docketedMatter(server);
  goToDay(server, `${YEAR}-04-10`);
  const [phone, desk] = await Promise.all([openAs(owner, '/'), openAs(expert, `/matters/${id}`, DESKTOP)]);

  await desk.clock.setFixedTime(server.clock.now());
  await press(desk, 'Record “Examination report issued”');
  await field(desk, 'Date it was sent').fill(`31/3/${YEAR}`);
  await desk.getByRole('checkbox', { name: /too close to an earlier one/ }).click();
  await press(desk, 'Add a cited mark');
  await field(desk, 'Its number').fill('4012345');
  await desk.getByRole('textbox', { name: /^The mark/ }).fill('KAAPI KUTTY');
  await press(desk, 'Save and tell the client');
  await expect(button(desk, 'Record “Reply filed”')).toBeInViewport();
  await expect(button(desk, 'Mark as registered')).toBeHidden();

  const need = button(phone, /Pay for the step “Reply to examination report”/);
  await expect(need).toBeInViewport();
  await need.click();
  const story = phone.getByRole('group', { name: 'Where it stands' });
  await expect(story).toContainText('The examiner has raised an objection');
  await expect(button(story, 'Add for ₹2,499.00')).toBeInViewport();
  await press(phone, 'The earlier mark that is cited');
  await expect(phone.getByText('KAAPI KUTTY')).toBeVisible();
  await expect(phone.getByText(/buyers could confuse them/)).toBeVisible();
  await expect(phone.getByText('You may now use ™ with this mark')).toBeVisible();
  await expect(button(phone, 'Explain these words')).toHaveCount(1);
  await expectAccessible(phone);
});
