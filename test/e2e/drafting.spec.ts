import { readFile } from 'node:fs/promises';
import { draftingApi } from '@mohar/domain/drafting/contract';
import { findGaps } from '@mohar/domain/drafting/gaps';
import { classLabel } from '@mohar/domain/classes/nice-classes';
import { addDays, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { docketedMatter, goToDay } from '../support/docket';
import { wordFile, wordsOf } from '../support/drafting';
import { assignedMatter } from '../support/matters';
import { docketAll, dropIn, fileOf, registryPaper } from '../support/papers';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { button, field, press } from './controls';
import { DESKTOP, expect, test } from './fixtures';

// Ahead of the browser's own clock, so that the server's day is the one shown.
const YEAR = new Date().getFullYear() + 2;

test('journey 19: a dropped-in examination report becomes a draft, which is changed, approved and filed', async ({
  server,
  openAs,
}) => {
  test.setTimeout(180_000);
  goToDay(server, `${YEAR}-03-04`);
  const matter = await docketedMatter(server);
  const { owner, expert, applicationNo } = matter;
  goToDay(server, `${YEAR}-03-20`);
  await dropIn(
    expert,
    await registryPaper('examination_report', {
      applicationNo,
      datedOn: `${YEAR}-03-18`,
      cited: ['2345678'],
    }),
  );
  await docketAll(expert);
  await matter.buyAddOn('examination_reply');

  const desk = await openAs(expert, `/matters/${matter.id}`, DESKTOP);
  await press(desk, 'Prepare a paper');
  await expect(desk.getByRole('checkbox', { name: 'The marks differ as wholes' })).toBeChecked();
  await expect(desk.getByRole('checkbox', { name: 'Honest concurrent use' })).toBeHidden();
  await press(desk, 'Authorities');
  await desk.getByRole('checkbox', { name: /^Amritdhara/ }).click();
  await expectAccessible(desk);
  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Make the first draft')]);
  const docx = await readFile(await download.path());
  const reply = await wordsOf(docx);
  for (const fact of [
    applicationNo,
    `18 March ${YEAR}`,
    'Kaapi Katte',
    '2345678',
    'ASSAM LEAF',
    'TEA, COFFEE AND SPICES',
    'Amritdhara',
  ])
    expect(reply).toContain(fact);
  expect(findGaps(reply)).toEqual([]);

  async function send(file: File, summary: string) {
    await chooseFile(desk, button(desk, 'Upload New version'), file);
    await button(desk, /Not sent yet/).click();
    await press(desk, 'Send for approval');
    await field(desk, 'Summary for the client').fill(summary);
    await press(desk, 'Send to the client');
    await expect(button(desk, 'Take it back')).toBeVisible();
  }
  await send(fileOf('Reply.docx', docx), 'We say that the two marks differ.');

  const phone = await openAs(owner, '/');
  await button(phone, /Read and approve your expert’s draft/).click();
  await press(phone, 'Read the draft');
  await expect(phone.getByText(/Dear Sir or Madam/)).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Ask for changes');
  await field(phone, 'What should change?').fill('Say that katte means a platform.');
  await press(phone, 'Send to your expert');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.goBack();
  await expect(phone.getByText('Your expert is looking at the changes that you asked for.')).toBeVisible();

  await expect(desk.getByText('Say that katte means a platform.').filter({ visible: true })).toBeVisible();
  await press(desk, 'Add a version');
  await send(await wordFile(`${reply}\nKatte means a platform.`), 'It now explains the name.');

  await expect(button(phone, 'Read the draft')).toBeInViewport();
  await press(phone, 'Read the draft');
  await expect(phone.getByText(/Katte means a platform\.$/)).toBeVisible();
  await press(phone, 'Approve');
  await expect(phone.getByText(/It is not a legal signature/)).toBeVisible();
  await press(phone, 'Yes, approve');
  await expect(desk.getByText(/approved this file on 20 Mar/)).toBeVisible();

  await desk.clock.setSystemTime(server.clock.now());
  await desk.goto(new URL(`/matters/${matter.id}`, desk.url()).href);
  await press(desk, 'Record “Reply filed”');
  await desk.getByRole('dialog').getByRole('textbox').first().fill(`20/03/${YEAR}`);
  await press(desk, 'Save and tell the client');
  await expect.poll(async () => (await matter.docket()).steps[0]?.step).toBe('reply_filed');
  expect((await matter.read()).versions.map(({ status }) => status)).toEqual(['approved', 'change_asked']);
});

test('an invention described offline survives a restart, and reaches the expert', async ({
  server,
  openAs,
}) => {
  const { id, owner, expert, params } = await assignedMatter(server, { type: 'patent' });
  const phone = await openAs(owner, `/matters/${id}`);
  await press(phone, 'Describe your invention');
  await field(phone, 'Your answer').waitFor();
  await phone.context().setOffline(true);
  await field(phone, 'Your answer').fill('Drip lines clog with silt.');
  await expectAccessible(phone);
  await phone.context().setOffline(false);
  await phone.reload();
  await expect(field(phone, 'Your answer')).toHaveValue('Drip lines clog with silt.');
  for (const step of [2, 3, 4, 5]) {
    await press(phone, 'Next');
    await expect(phone.getByRole('main').getByText(`Step ${step} of 5`)).toBeVisible();
  }
  await press(phone, 'Send to your expert');
  await expect(phone.getByText('Your description has been sent')).toBeVisible();
  expect((await expert.call(draftingApi.disclosure, { params })).answers).toEqual({
    problem: 'Drip lines clog with silt.',
  });
});

test('an opposition is ordered by number, with no alert', async ({ server, openAs }) => {
  const { owner } = await assignedMatter(server);
  const phone = await openAs(owner, '/watch');
  await press(phone, 'Oppose a mark');
  const typed = {
    'Application number': '5550001',
    'Their mark': 'Kapi Katta',
    'Applied for by': 'Hill Beans',
    'Date of the Journal': formatDay(addDays(dayInIndia(server.clock.now()), -30), 'DD/MM/YYYY'),
    'Your own mark': 'Kaapi Katte',
  };
  for (const [label, text] of Object.entries(typed)) await field(phone, label).fill(text);
  await phone.getByLabel(/^Class to oppose/).click();
  await phone.getByRole('dialog').getByText(classLabel(30)).click();
  await press(phone, 'Review and pay');
  await expect(phone.getByText(/to be checked against the Journal/)).toBeVisible();
});
