import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { goToDay } from '../support/docket';
import { firmSheet, sheetClient, signUpAs } from '../support/portfolio';
import { coverFor, paralegalOf } from '../support/teams';
import { workbook } from '../support/workbook';
import { expectAccessible } from './accessibility';
import { button } from './controls';
import { DESKTOP, expect, test } from './fixtures';

test('journey 17: a firm imports 1,800 marks, finds this week’s work, invites a client and arranges cover', async ({
  server,
  openAs,
}) => {
  test.slow();
  const today = dayInIndia(server.clock.now());
  const [meera, arjun] = [
    await server.expert({ name: 'Meera Iyer' }),
    await server.expert({ name: 'Arjun Das' }),
  ];
  const rows = firmSheet(1800, ['Adv. Meera', 'MI'], today);
  rows[2][7] = 'With Sharma ji';

  const desk = await openAs(meera, '/clients', DESKTOP);
  await button(desk, 'Import a sheet').click();
  const [chooser] = await Promise.all([
    desk.waitForEvent('filechooser'),
    button(desk, /^Choose a spreadsheet/).click(),
  ]);
  await chooser.setFiles({
    name: 'docket.xlsx',
    mimeType: 'application/octet-stream',
    buffer: await workbook({ Docket: rows }),
  });
  await expect(desk.getByText('300 new clients')).toBeVisible({ timeout: 30_000 });
  await expect(button(desk, 'Add 1,799 matters')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /^With Sharma ji/).click();
  await desk.getByRole('radio', { name: 'Registered', exact: true }).click();
  await button(desk, 'Add 1,800 matters').click({ timeout: 30_000 });
  await expect(desk.getByText('docket.xlsx is imported')).toBeVisible({ timeout: 30_000 });
  await button(desk, 'See the clients').click();
  await desk.getByRole('tab', { name: 'Not invited (300)' }).click({ timeout: 30_000 });
  await expect(button(desk, 'Invite 300 clients')).toBeVisible();
  await server.sweep();
  expect(server.inbox.messages.filter(({ to }) => to.startsWith('+916100000'))).toEqual([]);

  const paralegal = await openAs(await paralegalOf(server, meera), '/deadlines');
  await paralegal.getByRole('tab', { name: 'Next 7 days' }).click();
  await expect(paralegal.getByText(/ Mark \d+/)).toHaveText([/Rao Mark 1\b/]);

  const { name, phone } = sheetClient(0);
  await desk.getByLabel('Name, mark or number').fill(name);
  await button(desk, RegExp(name)).click();
  await button(desk, 'Invite to Mohar').click();
  await button(desk, 'Invite').click();
  await expect.poll(() => server.inbox.messages.filter(({ to }) => to === phone)).toHaveLength(1);
  await expectAccessible(desk);
  const client = await openAs(await signUpAs(server, phone, 'Asha Rao'), '/matters');
  const marks = client.getByText(/ Mark \d+$/);
  await expect(marks).toHaveCount(6);
  expect((await marks.allTextContents()).sort()).toEqual([1, 2, 3, 4, 5, 6].map((at) => `Rao Mark ${at}`));
  await button(client, 'Portfolio report').click();
  const [download] = await Promise.all([client.waitForEvent('download'), button(client, /^Excel/).click()]);
  expect(download.suggestedFilename()).toBe('Portfolio report.xlsx');

  await coverFor(server, meera, arjun, addDays(today, 1), addDays(today, 2));
  const cover = await openAs(arjun, '/clients');
  for (const [days, seen] of [
    [0, 'No clients yet'],
    [1, 'Bedi Cables Pvt Ltd'],
    [2, 'Bedi Cables Pvt Ltd'],
    // Losing access takes the app back to its first screen.
    [3, 'Your queue is empty'],
  ] as const) {
    if (days > 0) goToDay(server, addDays(today, days));
    await cover.reload();
    await expect(cover.getByText(seen)).toBeVisible();
  }
});
