import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { docketedMatter } from '../support/docket';
import { sampleTrademark } from '../support/intakes';
import { assignedMatter } from '../support/matters';
import { button, field, press } from './controls';
import { DESKTOP, expect, test } from './fixtures';

const SAVE = 'Save and tell the client';

test('a mark that the Registry abandons keeps its expert, and a won review reopens it', async ({
  server,
  openAs,
}) => {
  const { id, owner, expert, read } = await docketedMatter(server);
  const { today } = await read();
  const [phone, desk] = await Promise.all([
    openAs(owner, `/matters/${id}`),
    openAs(expert, `/matters/${id}`, DESKTOP),
  ]);

  await press(desk, 'More actions');
  await press(desk, 'Mark as abandoned');
  await field(desk, 'Date of the order').fill(today);
  await expect(desk.getByRole('dialog')).toContainText('Appeal to the High Court');
  await press(desk, SAVE);
  await expect(phone.getByText('that can still be contested').first()).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Appeal to the High Court' })).toBeVisible();
  await button(phone, 'More you can do').click();
  await expect(button(phone, /^Withdraw/)).toBeVisible();

  await press(desk, 'Record “Review requested”');
  await press(desk, SAVE);
  await expect(desk.getByText('Record the result when the order comes.')).toBeVisible();
  await press(desk, 'Record a step');
  await press(desk, 'What happened: Choose');
  await desk.getByRole('radio', { name: 'Review allowed' }).click();
  await field(desk, 'Date of the order').fill(today);
  await press(desk, SAVE);
  await expect(button(desk, 'Record “Examination report issued”')).toBeVisible();
  await expect(phone.getByText('You may now use ™ with this mark', { exact: true })).toBeVisible();
});

test('an expert is warned before filing over the client’s objection', async ({ server, openAs }) => {
  const { id, owner, expert, params } = await assignedMatter(server);
  const body = { intake: sampleTrademark({ markText: 'Kapi Katte' }) };
  const { amendmentId } = await expert.call(paperworkApi.amend, { params, body });
  await owner.call(paperworkApi.answerAmendment, {
    params: { ...params, amendmentId },
    body: { approves: false, askedChange: 'Keep the double a' },
  });
  const page = await openAs(expert, `/matters/${id}`);
  await press(page, 'Mark as filed');
  await expect(page.getByRole('dialog')).toContainText('They asked: “Keep the double a”');
  await field(page, 'Application number').fill('5123456');
  await press(page, SAVE);
  await expect(page.getByRole('dialog')).toContainText('confirm that you have settled it');
  await page.getByRole('checkbox').click();
  await press(page, SAVE);
  await expect(button(page, 'Record “Examination report issued”')).toBeVisible();
});
