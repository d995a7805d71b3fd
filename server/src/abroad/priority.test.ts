import { abroadApi } from '@mohar/domain/abroad/contract';
import { priorityStanding } from '@mohar/domain/abroad/standing';
import { consoleApi } from '@mohar/domain/console/contract';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter, filedMatter, registeredMatter } from '@mohar/test/support/matters';
import { trackedApplication } from '@mohar/test/support/portfolio';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
beforeEach(() => goToDay(server, '2027-08-31'));

async function standingOf(matter) {
  const detail = await matter.read();
  const standing = priorityStanding(detail);
  return [standing, standing && detail.abroad.option?.lastDay].filter(Boolean).join(' ');
}

const datesOf = async (person) => (await person.call(docketApi.list)).items.map(({ dueOn }) => dueOn);

async function sweepOn(day: string) {
  goToDay(server, day);
  await server.sweep();
}

test('each first filing has its period, and the rest say why they have none', async () => {
  expect(await standingOf(await assignedMatter(server))).toBe('');
  expect(await standingOf(await filedMatter(server))).toBe('open 2028-02-29');
  expect(await standingOf(await registeredMatter(server))).toBe('open 2028-02-29');
  expect(await standingOf(await filedMatter(server, { type: 'design' }))).toBe('open 2028-02-29');
  expect(await standingOf(await filedMatter(server, { type: 'copyright' }))).toBe('automatic');
  const intake = {
    claimsPriority: true,
    priorityCountry: 'Singapore',
    priorityNo: '4020',
    priorityOn: '2027-07-01',
  };
  expect(await standingOf(await filedMatter(server, { intake }))).toBe('claimed');
  expect(await standingOf(await outsideRegistration(server))).toBe('passed');

  const patent = await docketedMatter(server, { type: 'patent' });
  expect(await standingOf(patent)).toBe('open 2028-08-31');
  await patent.record('priority_claimed', '2027-02-01');
  expect(priorityStanding(await patent.read())).toBe('claimed');
  expect((await patent.owner.call(docketApi.list)).items.map(({ rule }) => rule)).not.toContain(
    'filing_abroad',
  );

  const tracked = await trackedApplication(server);
  expect(await standingOf(tracked)).toBe('undated');
  await tracked.update({ filedOn: '2027-05-10' });
  expect(await standingOf(tracked)).toBe('open 2027-11-10');
});

test('a patent counts from its provisional, and has the option once', async () => {
  const provisional = await filedMatter(server, { type: 'patent', intake: { specification: 'provisional' } });
  goToDay(server, '2028-01-15');
  const { owner, id } = provisional;
  const complete = await filedMatter(server, { owner, type: 'patent', intake: { provisionalMatterId: id } });
  expect([await standingOf(provisional), await standingOf(complete)]).toEqual(['', 'open 2028-08-31']);
  expect((await datesOf(owner)).filter((day) => day === '2028-08-31')).toHaveLength(1);
});

test('the classes of a brand that were filed together list their option once', async () => {
  const owner = await server.applicant();
  const file = (markText, niceClass) => filedMatter(server, { owner, intake: { markText, niceClass } });
  for (const niceClass of [29, 30, 43]) await file('Sharavati', niceClass);
  await file('Netravati', 30);
  goToDay(server, '2027-09-10');
  await file('Sharavati', 35);
  const { items } = await owner.call(docketApi.list);
  expect(items.map(({ dueOn, matter }) => `${dueOn} ${matter.title} ${matter.niceClass}`).sort()).toEqual([
    '2028-02-29 Netravati 30',
    '2028-02-29 Sharavati null',
    '2028-03-10 Sharavati 35',
  ]);
});

test('a brand is reminded twice and gently, and the option is never owed or overdue', async () => {
  const email = 'tungara@example.test';
  const owner = await server.applicant({ email });
  const { expert, admin, ...mark } = await filedMatter(server, { owner, intake: { markText: 'Tungara' } });
  await filedMatter(server, { owner, expert, intake: { markText: 'Tungara', niceClass: 43 } });
  const [ownerNews, expertNews] = [newsFor(owner), newsFor(expert)];
  expect((await ownerNews()).join()).not.toContain('abroad');
  await expertNews();
  const { url } = await owner.call(calendarApi.create);
  const feed = async () => (await (await fetch(url)).text()).replaceAll('\r\n ', '');
  expect(await feed()).toContain('there is nothing to do');
  expect((await owner.call(overviewApi.home)).docket.nearest).toEqual([]);

  for (const day of ['2027-12-01', '2027-12-31', '2028-02-08', '2028-02-22', '2028-02-29'])
    await sweepOn(day);
  expect(await ownerNews()).toEqual(
    Array(2).fill(
      'Taking Tungara abroad? | If you file abroad by 29 Feb 2028, you can claim your Indian filing date there. If India is all you need, there is nothing to do.',
    ),
  );
  const sent = server.inbox.messages.filter((message) =>
    /Taking Tungara|Option to file.*Tungara/.test(JSON.stringify(message)),
  );
  expect(sent.map(({ to }) => to)).toEqual([email, email]);
  expect(await owner.call(overviewApi.home)).toMatchObject({
    needs: { count: 0 },
    docket: { nearest: [{ rule: 'registering_abroad', matter: { niceClass: null } }] },
  });
  expect(await datesOf(expert)).toEqual([]);
  expect(await expert.call(consoleApi.counts)).toMatchObject({ no_date: 2, waiting: 0 });

  await sweepOn('2028-03-01');
  expect([await ownerNews(), await expertNews(), await datesOf(owner)]).toEqual([[], [], []]);
  expect(await feed()).not.toContain('abroad');
  expect((await admin.call(docketApi.listOverdue, { query: { expertId: expert.id } })).items).toEqual([]);
  expect(await standingOf(mark)).toBe('passed 2028-02-29');
  await expect(
    owner.call(abroadApi.setReminders, { params: mark.params, body: { isWanted: true } }),
  ).rejects.toThrow('no longer open');
});

test('setting it aside silences the brand, and asking for a quote brings it back for the expert too', async () => {
  const { owner, expert, params, record } = await docketedMatter(server, {
    intake: { markText: 'Bhadrika' },
  });
  await filedMatter(server, { owner, expert, intake: { markText: 'Bhadrika', niceClass: 43 } });
  for (const isWanted of [false, false])
    await owner.call(abroadApi.setReminders, { params, body: { isWanted } });
  await record('accepted', '2027-08-31');
  expect(await datesOf(owner)).toEqual([]);

  await owner.call(abroadApi.askForQuote, { params, body: { countries: ['US'] } });
  expect([await datesOf(owner), await datesOf(expert)]).toEqual([['2028-02-29'], ['2028-02-29']]);
  await sweepOn('2028-02-08');
  expect((await newsFor(expert)()).join()).toContain('Priority can be claimed until 29 Feb 2028');
});

test('it follows a corrected filing date, and goes quietly when the filing is taken back', async () => {
  const matter = await assignedMatter(server);
  const { expert, params, owner } = matter;
  goToDay(server, '2027-09-10');
  await matter.move('filed', { applicationNo: '7123456' });
  await expert.call(mattersApi.correct, { params, body: { filedOn: '2027-09-03', reason: 'Typed wrongly' } });
  expect(await standingOf(matter)).toBe('open 2028-03-03');
  await expert.call(mattersApi.takeBack, { params, body: { status: 'filed', reason: 'Wrong matter' } });
  expect(await standingOf(matter)).toBe('');
  expect((await newsFor(owner)()).join()).not.toContain('abroad');
});
