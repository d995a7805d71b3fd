import { docketApi } from '@mohar/domain/docket/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter } from '@mohar/test/support/matters';
import { buyRenewal, outsideRegistration } from '@mohar/test/support/renewals';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { mattersApi } from '@mohar/domain/matters/contract';
import type { Person } from '@mohar/test/support/client';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function liveTo(day: string, time?: string) {
  goToDay(server, day, time);
  await server.sweep();
}

async function docketOf(person: Person) {
  return (await person.call(docketApi.list)).items.map(
    ({ dueOn, renewBy, title }) => `${renewBy ?? dueOn} ${title}`,
  );
}

test('one mark’s life: objection, hearing, advertisement, opposition and registration', async () => {
  goToDay(server, '2027-01-04');
  const owner = await server.applicant({ email: newEmail() });
  const mark = await docketedMatter(server, { owner });
  const [ownerNews, expertNews] = [newsFor(owner), newsFor(mark.expert)];
  await Promise.all([ownerNews(), expertNews()]);
  async function happens(...[step, day, details]: Parameters<typeof mark.record>) {
    goToDay(server, day);
    await mark.record(step, day, details);
    return { due: await mark.due(), told: await ownerNews() };
  }

  const reply = (cover: string) =>
    `Reply to examination report: 1 Mar 2027. ${cover}. If missed: The Registry may treat the application as abandoned.`;
  expect(await happens('examination_report', '2027-02-01')).toEqual({
    due: ['2027-03-01 Reply to examination report'],
    told: [
      expect.stringMatching(/^Objected: Kaapi Katte/),
      `Deadline: Kaapi Katte | ${reply('Your expert will do this once you have paid for it. Not in your package')}`,
    ],
  });
  expect((await owner.call(overviewApi.home)).docket.nearest).toMatchObject([
    { dueOn: '2027-03-01', isCovered: false },
  ]);
  await mark.buyAddOn('examination_reply');
  expect(await expertNews()).toEqual(['Add-on bought: Kaapi Katte | Reply to examination report']);
  await ownerNews();

  await liveTo('2027-02-15', '07:50');
  expect(await ownerNews()).toEqual([]);
  await liveTo('2027-02-15', '08:00');
  expect(await ownerNews()).toEqual([
    `14 days left: Kaapi Katte | ${reply('Your expert will do this. Covered by your package')}`,
  ]);
  expect(await expertNews()).toEqual([
    `14 days left: Kaapi Katte | ${reply('This is for you to do. Paid for')}`,
  ]);
  expect(server.inbox.messages).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ to: owner.user.email, subject: '14 days left: Kaapi Katte' }),
      expect.objectContaining({
        to: owner.user.phone,
        text: 'Mohar reminder: ReplyToExaminationReport for KaapiKatte is due by 1Mar2027. Open the app to act in time.',
      }),
    ]),
  );

  const life: [Parameters<typeof happens>, due: string[], ...told: RegExp[]][] = [
    [['reply_filed', '2027-02-20'], [], /^Reply filed: .*accept it or call a hearing\.$/],
    [
      ['hearing_fixed', '2027-06-01', { fixedFor: '2027-07-05' }],
      ['2027-07-05 Attend the hearing'],
      /^Hearing: /,
      /Attend the hearing: 5 Jul 2027\. Your expert will do this once you have paid for it\. Not in your package/,
    ],
    [
      ['hearing_adjourned', '2027-07-01', { fixedFor: '2/8/2027' }],
      ['2027-08-02 Attend the hearing'],
      /^Hearing adjourned: .*2 Aug 2027/s,
    ],
    [['hearing_held', '2027-08-02'], [], /^Hearing held: .*decision follows/],
    [['accepted', '2027-09-01'], [], /^Accepted: .*will advertise it/],
    [
      ['advertised', '2027-10-31'],
      ['2028-02-29 Opposition period ends'],
      /^Advertised in the Journal: .*Opposition period ends: 29 Feb 2028/s,
    ],
    [
      ['opposed', '2027-12-31'],
      ['2028-02-29 File the counter-statement', '2028-02-29 Opposition period ends'],
      /^Opposed: .*counter-statement: 29 Feb 2028.*cannot be extended/s,
    ],
    [
      ['counter_statement_filed', '2028-02-10'],
      ['2028-02-29 Opposition period ends'],
      /^Counter-statement filed: /,
    ],
    [
      ['counter_statement_served', '2028-03-15'],
      ['2028-05-15 Opponent’s evidence is due'],
      /evidence is due: 15 May 2028/,
    ],
    [
      ['opponent_evidence', '2028-05-10'],
      ['2028-07-10 File evidence for the mark'],
      /for the mark: 10 Jul 2028\. Your expert will do this once you have paid for it\. Not in your package/,
    ],
    [
      ['applicant_evidence', '2028-07-01'],
      ['2028-08-01 Opponent’s reply is due'],
      /reply is due: 1 Aug 2028/,
    ],
    [
      ['hearing_fixed', '2028-10-02', { fixedFor: '2028-11-06' }],
      ['2028-11-03 Ask for any adjournment', '2028-11-06 Attend the opposition hearing'],
      /^Hearing fixed: [^\n]*\nAttend the opposition hearing: 6 Nov 2028[^\n]*$/,
    ],
    [['hearing_held', '2028-11-06'], [], /^Hearing held: /],
    [['opposition_ended', '2028-12-01'], [], /^Opposition dismissed or withdrawn: /],
  ];
  for (const [step, due, ...told] of life)
    expect(await happens(...step)).toEqual({ due, told: told.map((words) => expect.stringMatching(words)) });

  await mark.move('registered', { registrationNo: '5123456', registeredOn: '2028-12-01' });
  expect(await docketOf(owner)).toEqual(['2037-01-04 Renewal']);
  await ownerNews();
  await liveTo('2036-12-28');
  expect(await ownerNews()).toEqual([expect.stringMatching(/^Renewal due in 7 days/)]);
});

test('one patent’s life: a complete specification carries on its provisional’s clocks', async () => {
  // Still 30 January in UTC.
  goToDay(server, '2027-01-31', '00:10');
  const provisional = await docketedMatter(server, {
    type: 'patent',
    intake: { specification: 'provisional', title: 'Dryer' },
  });
  const { owner, expert } = provisional;
  const ownerNews = newsFor(owner);
  const complete =
    'File the complete specification: 31 Jan 2028. This is for you to do. Not in your package. If missed: The provisional application is treated as abandoned, and its date is lost.';
  expect((await ownerNews()).at(-1)).toBe(`Deadline: Dryer | ${complete}`);
  await liveTo('2027-11-02');
  expect(await ownerNews()).toEqual([`90 days left: Dryer | ${complete}`]);

  const order = () =>
    assignedMatter(server, {
      owner,
      expert,
      type: 'patent',
      intake: { provisionalMatterId: provisional.id, title: 'Dryer' },
    });
  const withdrawn = await order();
  expect(await provisional.due()).toEqual([]);
  await owner.call(mattersApi.withdraw, { params: withdrawn.params, body: {} });
  expect(await provisional.due()).toEqual(['2028-01-31 File the complete specification']);

  const patent = await order();
  await expert.call(mattersApi.correct, {
    params: provisional.params,
    body: { filedOn: '2027-01-29', reason: 'As on the receipt' },
  });
  expect((await patent.read()).docket.running).toMatchObject([
    { dueOn: '2028-01-29', party: 'expert', isCovered: true },
  ]);

  await patent.move('filed', { applicationNo: '202741012345' });
  expect(await docketOf(owner)).toEqual([
    '2028-01-29 Option to file abroad with your Indian date',
    '2029-08-29 Request examination',
  ]);
  expect((await ownerNews()).at(-1)).toMatch(
    /Request examination: 29 Aug 2029\. Your expert will do this\. Covered.*treated as withdrawn/,
  );

  const record = (step: string, happenedOn: string) =>
    expert.call(docketApi.recordStep, { params: patent.params, body: { step, happenedOn } });
  await record('examination_requested', '2027-11-02');
  goToDay(server, '2028-09-04');
  await record('first_examination_report', '2028-08-31');
  expect(await docketOf(owner)).toEqual(['2029-02-28 Reply to examination report']);
  await ownerNews();
  await liveTo('2029-03-01');
  expect(await ownerNews()).toEqual([
    expect.stringMatching(/^1 day overdue: Dryer \| Reply to examination report: 28 Feb 2029/),
  ]);

  await record('reply_filed', '2029-02-27');
  goToDay(server, '2029-06-11');
  await patent.move('registered', { registrationNo: '412345', registeredOn: '2029-06-11' });
  expect(await docketOf(owner)).toEqual(['2029-09-11 Fee for year 3']);
  goToDay(server, '2029-09-12');
  expect(await docketOf(expert)).toEqual(['2030-03-11 Late fee for year 3']);
});

test('a copyright’s wait is never overdue, and is mentioned once, when it is over', async () => {
  goToDay(server, '2027-02-01');
  const work = await docketedMatter(server, { type: 'copyright' });
  const news = newsFor(work.owner);
  await news();
  await liveTo('2027-03-03');
  expect([await work.due(), await news()]).toEqual([['2027-03-03 Wait for objections ends'], []]);
  await liveTo('2027-03-04');
  await liveTo('2027-03-10');
  expect([await work.due(), await news()]).toEqual([[], [expect.stringMatching(/^Waiting period over/)]]);
});

test('a renewal passes from the owner’s docket to the matter that was paid for', async () => {
  goToDay(server, '2027-02-01');
  const registration = await outsideRegistration(server, { expiresInDays: -10 });
  expect(await docketOf(registration.owner)).toEqual(['2027-07-22 Late renewal']);
  await buyRenewal(server, registration);
  expect(await docketOf(registration.owner)).toEqual(['2027-07-22 Pay the office’s renewal fee']);
  const news = newsFor(registration.owner);
  await liveTo('2027-07-20');
  await news();
  await liveTo('2027-07-21');
  expect(await news()).toEqual([]);
});

test('after downtime two servers send one reminder between them, and the next still comes', async () => {
  goToDay(server, '2027-02-01');
  const mark = await docketedMatter(server);
  await mark.record('opposed', '2027-02-01');
  const readers = [newsFor(mark.owner), newsFor(mark.expert)];
  const headlines = async () =>
    (await Promise.all(readers.map((news) => news()))).flat().map((told) => told.split(':')[0]);
  const second = await server.addServer();

  goToDay(server, '2027-03-27');
  // Counting again while a reminder is owed must not lose it.
  await mark.record('accepted', '2027-02-01');
  await headlines();
  await Promise.all([server.sweep(), second.jobs.runSweeps(), second.jobs.runSweeps()]);
  expect(await headlines()).toEqual(['5 days left', '5 days left']);
  await liveTo('2027-03-28');
  expect(await headlines()).toEqual([]);
  await liveTo('2027-03-29');
  expect(await headlines()).toEqual(['3 days left', '3 days left']);
  await second.close();
});
