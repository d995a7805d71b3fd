import { causeListRows, statusPage } from '@mohar/dev/papers/letters';
import { addDays, addMonths, formatDay } from '@mohar/domain/india/dates';
import { zipSync } from 'fflate';
import { docketedMatter, goToDay } from '../support/docket';
import { bytesOf } from '../support/documents';
import { fileOf, registryPaper, savedMail } from '../support/papers';
import { expectAccessible } from './accessibility';
import { button } from './controls';
import { DESKTOP, expect, test } from './fixtures';

// Ahead of the browser's own clock, so that the server's day is the one shown.
const YEAR = new Date().getFullYear() + 2;
const KINDS = [
  'examination_report',
  'hearing_notice',
  'certificate',
  'opposition',
  'first_examination_report',
] as const;
const MONTHS_TO_ANSWER = {
  examination_report: 1,
  opposition: 2,
  first_examination_report: 6,
  certificate: 0,
};

test('journey 18: forty mixed papers, some scanned, are docketed with one confirmation, and the right owners see the right dates', async ({
  server,
  openAs,
}) => {
  test.setTimeout(600_000);
  goToDay(server, `${YEAR}-01-04`);
  const expert = await server.expert();
  const cases = [];
  for (let nth = 0; nth < 36; nth++) {
    const kind = KINDS[nth % KINDS.length]!;
    const isPatent = kind === 'first_examination_report';
    const matter = await docketedMatter(server, {
      expert,
      type: isPatent ? 'patent' : 'trademark',
      intake: { [isPatent ? 'title' : 'markText']: `Case ${nth}` },
    });
    const datedOn = addDays(`${YEAR}-04-01`, nth % 12);
    const facts = {
      applicationNo: matter.applicationNo,
      datedOn,
      hearingOn: addDays(datedOn, 40),
      cited: nth > 0 ? ['2345678'] : [],
    };
    const file = await registryPaper(kind, facts, nth < 3 ? 'scan' : nth === 3 ? 'photo' : 'typed');
    cases.push({
      kind,
      matter,
      facts,
      file,
      day: kind === 'hearing_notice' ? facts.hearingOn : addMonths(datedOn, MONTHS_TO_ANSWER[kind]),
    });
  }
  const listed = await docketedMatter(server, { expert });
  const sealed = await docketedMatter(server, { expert });
  goToDay(server, `${YEAR}-04-20`);
  const zipped = await Promise.all(cases.slice(26).map(async ({ file }) => [file.name, await bytesOf(file)]));
  const files = [
    ...cases.slice(0, 25).map(({ file }) => file),
    await savedMail({ attached: [cases[25]!.file] }),
    fileOf('post.zip', zipSync(Object.fromEntries(zipped))),
    fileOf(
      'cause-list.csv',
      causeListRows(
        [listed.applicationNo, '7999998'].map((applicationNo) => ({
          applicationNo,
          hearingOn: `${YEAR}-06-02`,
        })),
      ).join('\n'),
    ),
    fileOf('status.html', statusPage({ applicationNo: sealed.applicationNo, datedOn: `${YEAR}-04-03` })),
    await registryPaper('examination_report', cases[5]!.facts),
    await registryPaper('acceptance', { applicationNo: '7999999', datedOn: `${YEAR}-04-03` }),
  ];

  const desk = await openAs(expert, '/console', DESKTOP);
  await desk.getByRole('navigation').getByText('Inbox', { exact: true }).click();
  const [chooser] = await Promise.all([
    desk.waitForEvent('filechooser'),
    button(desk, /^Add papers/).click(),
  ]);
  await chooser.setFiles(
    await Promise.all(
      files.map(async (file) => ({ name: file.name, mimeType: '', buffer: await bytesOf(file) })),
    ),
  );
  await expect(desk.getByRole('tab', { name: /Waiting/ })).toContainText('40', { timeout: 400_000 });
  await expect(button(desk, /No\. 7999999/)).toContainText('None of your matters has this number');
  await expect(button(desk, /Another paper here says the same/)).toContainText('Case 5');

  await button(desk, /^Case 0 /).click();
  const pane = desk.getByRole('region', { name: 'Case 0' });
  await expect(
    pane
      .getByRole('link', { name: new RegExp(`Marked on it: .*01/04/${YEAR}`) })
      .getByTestId('highlight')
      .first(),
  ).toBeVisible({ timeout: 30_000 });
  await expectAccessible(desk);
  await button(desk, 'Close the paper').click();
  expect((await cases[0]!.matter.docket()).steps).toEqual([]);

  await button(desk, 'Docket 38 papers').click();
  await button(desk, 'Docket').click();
  await expect(desk.getByText('38 papers are docketed. 1 repeat is cleared.')).toBeVisible({
    timeout: 90_000,
  });
  await expect(button(desk, /^Case /)).toHaveCount(0);
  await expect(button(desk, /No\. 7999999/)).toBeVisible();

  for (const { kind, matter, day } of cases) {
    const { registeredOn, docket } = await matter.read();
    expect(kind === 'certificate' ? [registeredOn] : docket.running.map(({ dueOn }) => dueOn)).toContain(day);
    expect(docket.steps).toHaveLength(kind === 'certificate' ? 0 : 1);
  }
  expect((await sealed.read()).registeredOn).toBe(`${YEAR}-04-03`);
  for (const { matter, day } of [...cases.slice(0, 2), cases[3]!, { matter: listed, day: `${YEAR}-06-02` }]) {
    const phone = await openAs(matter.owner, '/deadlines');
    await expect(button(phone, new RegExp(`^${formatDay(day, 'D MMMM YYYY')}`)).first()).toBeVisible();
  }
});
