import { typedPaper } from '@mohar/dev/papers/draw-paper';
import { causeListRows, LETTERS, statusPage } from '@mohar/dev/papers/letters';
import { docketApi } from '@mohar/domain/docket/contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { inboxApi } from '@mohar/domain/inbox/contract';
import { journalApi } from '@mohar/domain/journal/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import type { Person } from '@mohar/test/support/client';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { bytesOf, download, upload } from '@mohar/test/support/documents';
import { madeUpJournal } from '@mohar/test/support/journal';
import { assignedMatter, type MatterOptions } from '@mohar/test/support/matters';
import { docketAll, dropIn, fileOf, registryPaper, savedMail, waitingFor } from '@mohar/test/support/papers';
import { pagesOf } from '@mohar/test/support/pdf';
import { buyRenewal, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { paralegalOf } from '@mohar/test/support/teams';
import { zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 90_000 });
const server = await serverForFile();
const datedOn = '2031-03-05';

async function filed(options?: MatterOptions) {
  goToDay(server, '2031-03-01');
  const matter = await docketedMatter(server, options);
  goToDay(server, '2031-03-12');
  return matter;
}

const vaultOf = async (owner: Person) => (await owner.call(documentsApi.list, { query: {} })).items;
const causeList = (...hearings: Parameters<typeof causeListRows>[0]) =>
  fileOf('list.csv', causeListRows(hearings).join('\n'));

test('a report is docketed only when confirmed, once, with its paper, and the client is told', async () => {
  const { owner, expert, applicationNo, due, docket, params } = await filed();
  const news = newsFor(owner);
  await news();
  const report = await registryPaper('examination_report', { applicationNo, datedOn, cited: ['2345678'] });
  const seen = await dropIn(expert, report, report);
  expect(seen).toMatchObject([
    {
      state: 'ready',
      happenedOn: datedOn,
      follows: expect.arrayContaining(['Reply to examination report: 5 Apr 2031.']),
    },
  ]);
  expect([(await docket()).steps, await news(), await vaultOf(owner)]).toEqual([[], [], []]);
  const { pages } = await expert.call(inboxApi.pages, { params: { proposalId: seen[0]!.id } });
  expect(pages[0]!.highlights.map(({ words }) => words)).toEqual(
    expect.arrayContaining([applicationNo, '05/03/2031']),
  );

  const tallies = await Promise.all([docketAll(expert, seen), docketAll(expert, seen)]);
  expect(tallies.map(({ docketed }) => docketed).sort()).toEqual([0, 1]);
  expect(tallies.map(({ left }) => left)).toEqual([0, 0]);
  expect(await due()).toContain('2031-04-05 Reply to examination report');
  const [step] = (await docket()).steps;
  expect(step!.details).toMatchObject({
    grounds: ['descriptive', 'similar_mark'],
    citedMarks: [
      {
        number: '2345678',
        mark: 'CHAIWALA',
        niceClass: 30,
        proprietor: 'ASSAM LEAF COMPANY',
        status: 'Registered',
        goods: 'TEA, COFFEE AND SPICES',
      },
    ],
  });
  expect(await download(owner, (await vaultOf(owner))[0]!.id)).toEqual(await bytesOf(report));
  expect((await news()).join()).toContain('5 Apr 2031');

  expect(await dropIn(expert, report)).toMatchObject([{ state: 'repeat' }]);
  await expert.call(docketApi.takeBackStep, {
    params: { ...params, stepId: step!.id },
    body: { reason: 'Slip' },
  });
  expect(await docketAll(expert)).toEqual({ docketed: 1, repeats: 0, left: 0 });
});

test('one file of several letters gives each client only their own pages, and each desk only its own rows', async () => {
  const [mine, theirs] = [await filed(), await filed()];
  const sheets = [mine, theirs].flatMap(({ applicationNo }) =>
    LETTERS.examination_report({ applicationNo, datedOn, cited: [mine.applicationNo, theirs.applicationNo] }),
  );
  const rows = await dropIn(mine.expert, fileOf('post.pdf', await typedPaper(sheets)));
  expect(rows).toMatchObject([{ matter: { id: mine.id } }]);
  const [passedOn] = await waitingFor(theirs.expert);
  const params = { proposalId: passedOn!.id };
  expect((await theirs.expert.call(inboxApi.pages, { params })).pages.map(({ number }) => number)).toEqual([
    3, 4,
  ]);
  expect(await mine.expert.refusal(inboxApi.pages, { params })).toMatchObject({ status: 404 });
  await docketAll(mine.expert);
  expect(await pagesOf(await download(mine.owner, (await vaultOf(mine.owner))[0]!.id))).toHaveLength(2);
  expect((await theirs.docket()).steps).toEqual([]);
});

test('a paper waits until its matter is filed, and a blank until a person fills it', async () => {
  goToDay(server, '2031-03-01');
  const { expert, move } = await assignedMatter(server);
  const text = 'EXAMINATION REPORT\nApplication No: 7001001\nThe mark is open to objection.';
  const forwarded = await savedMail({
    from: 'client@example.com',
    sentAt: 'Sat, 1 Mar 2031 10:00:00 +0530',
    text,
  });
  const [before] = await dropIn(expert, forwarded);
  expect(before).toMatchObject({ state: 'unmatched', applicationNo: '7001001' });
  await move('filed', { applicationNo: '7001001' });
  goToDay(server, '2031-03-12');
  const [row] = await waitingFor(expert);
  expect(row).toMatchObject({ state: 'check', happenedOn: null });
  expect(await docketAll(expert)).toMatchObject({ docketed: 0, left: 1 });

  const params = { proposalId: row!.id };
  const body = {
    revision: row!.revision,
    applicationNo: '7001001',
    action: 'examination_report',
    happenedOn: datedOn,
  };
  await expert.call(inboxApi.correct, { params, body });
  expect(await expert.refusal(inboxApi.correct, { params, body })).toMatchObject({ status: 409 });
  expect(await docketAll(expert, [row!])).toMatchObject({ docketed: 0 });
  await expert.call(inboxApi.dismiss, { params });
  expect(await waitingFor(expert)).toEqual([]);
  await expert.call(inboxApi.restore, { params });
  expect(await docketAll(expert)).toMatchObject({ docketed: 1 });
});

test('a cause list keeps the firm’s rows, is never filed, and does not overrule a notice unasked', async () => {
  const { owner, expert, applicationNo, docket } = await filed();
  const stranger = { applicationNo: '7999999', hearingOn: '2031-04-01' };
  expect(await dropIn(expert, causeList(stranger, { applicationNo, hearingOn: '2031-04-02' }))).toMatchObject(
    [{ state: 'ready' }],
  );
  await docketAll(expert);
  expect((await docket()).steps).toMatchObject([
    { fixedFor: '2031-04-02', details: { hearingTime: '10:30 AM', hearingLink: 'https://meet.example/4' } },
  ]);
  expect(await vaultOf(owner)).toEqual([]);

  goToDay(server, '2031-03-20');
  const later = await registryPaper('hearing_notice', {
    applicationNo,
    datedOn: '2031-03-18',
    hearingOn: '2031-05-06',
  });
  expect(await dropIn(expert, await savedMail({ attached: [later] }))).toMatchObject([
    { state: 'ready', action: 'hearing_adjourned' },
  ]);
  await docketAll(expert);
  expect(
    await dropIn(expert, causeList({ applicationNo, hearingOn: '2031-04-09' }), causeList(stranger)),
  ).toMatchObject([
    { state: 'check', remark: expect.stringContaining('6 May 2031') },
    { state: 'unmatched', remark: expect.stringContaining('1 hearing') },
  ]);
});

test('a paralegal works the inbox, and leaves a registration to the expert', async () => {
  const { owner, expert, applicationNo, read } = await filed();
  const paralegal = await paralegalOf(server, expert);
  const facts = { applicationNo, datedOn };
  await dropIn(
    paralegal,
    await registryPaper('acceptance', { ...facts, datedOn: '2031-03-02' }),
    await registryPaper('certificate', facts),
    fileOf('status.html', statusPage(facts)),
  );
  expect(await docketAll(paralegal)).toEqual({ docketed: 1, repeats: 0, left: 2 });
  expect(await docketAll(expert)).toMatchObject({ left: 0 });
  expect(await read()).toMatchObject({ status: 'registered', registeredOn: datedOn });
  expect(await vaultOf(owner)).toContainEqual(
    expect.objectContaining({ folder: 'certificates', name: `Certificate, ${applicationNo}.pdf` }),
  );
});

test('dates that cannot be right are not offered as sure', async () => {
  const { expert, applicationNo } = await filed({ type: 'patent' });
  const misprinted = LETTERS.first_examination_report({ applicationNo, datedOn }).map((rows) =>
    rows.map((row) => row.replace('05-09-2031', '03-11-2031')),
  );
  const rows = await dropIn(
    expert,
    await registryPaper('first_examination_report', { applicationNo, datedOn: '2031-02-05' }),
    fileOf('report.pdf', await typedPaper(misprinted)),
    await registryPaper('first_examination_report', { applicationNo, datedOn: '2031-03-06' }),
    await registryPaper('first_examination_report', { applicationNo, datedOn: '2031-05-03' }),
  );
  expect(rows.map(({ state }) => state)).toEqual(['check', 'check', 'ready', 'check']);
  expect(rows[1]!.remark).toContain('3 Nov 2031');
});

test('the Journal proposes Advertised, Registered and Renewed for the firm’s own numbers, once', async () => {
  const { expert, ...advertised } = await filed();
  const [registered, assigned] = [await filed({ expert }), await filed({ expert })];
  const admin = await server.admin();
  const registration = await outsideRegistration(server, {
    expiresInDays: 20,
    details: { registrationNo: '2200330' },
  });
  const params = { matterId: (await buyRenewal(server, registration)).matterId };
  await admin.call(mattersApi.assign, { params, body: { expertId: expert.id } });
  await expert.call(mattersApi.move, { params, body: { to: 'filed', applicationNo: 'R-1' } });
  const pages = [
    { applicationNo: advertised.applicationNo, mark: 'CHAI CRAFT' },
    { applicationNo: '7888888', mark: 'VOLTEX' },
    { lines: ['FOLLOWING TRADE MARK APPLICATIONS HAVE BEEN REGISTERED', '7888881 7888882'] },
    { lines: [`7888883 ${registered.applicationNo}`] },
    { lines: ['FOLLOWING TRADE MARKS REGISTRATION RENEWED', '2200330 30 01/04/2031 01/04/2041'] },
    { lines: ['PR SECTION', `${assigned.applicationNo} is assigned to Volt House`] },
  ];
  for (const firstPageNumber of [1, 2]) {
    await admin.call(journalApi.import, {
      file: await madeUpJournal(pages, { journalNo: 2511, publishedOn: datedOn, firstPageNumber }),
    });
    await server.settle();
  }
  expect(await waitingFor(expert)).toMatchObject([
    { action: 'advertised', state: 'ready', happenedOn: datedOn, source: 'Trade Marks Journal 2511' },
    { action: 'registered', state: 'check', happenedOn: null, matter: { id: registered.id } },
    { action: 'renewed', state: 'ready', matter: { id: params.matterId } },
  ]);
  expect(await docketAll(expert)).toEqual({ docketed: 2, repeats: 0, left: 1 });
  expect((await advertised.docket()).steps).toMatchObject([
    { step: 'advertised', details: { journalNo: '2511' } },
  ]);

  goToDay(server, '2031-04-20');
  await server.sweep();
  const again = await server.signIn(expert.id);
  expect(await again.call(inboxApi.list, { query: { pile: 'done' } })).toMatchObject({
    items: [],
    waiting: 1,
  });
});

test('too much is refused whole, and what cannot be read stays in view', async () => {
  const expert = await server.expert();
  const add = (name: string, entries: Record<string, Uint8Array>) => ({
    file: fileOf(name, zipSync(entries)),
    query: { name },
  });
  const many = Object.fromEntries(Array.from({ length: 101 }, (_, at) => [`${at}.pdf`, new Uint8Array(1)]));
  expect(await expert.refusal(inboxApi.add, add('many.zip', many))).toMatchObject({ status: 413 });
  expect(
    await expert.refusal(inboxApi.add, add('huge.zip', { 'a.pdf': new Uint8Array(51 * 2 ** 20) })),
  ).toMatchObject({ status: 413 });
  const mixed = {
    'cut.pdf': Buffer.from('%PDF-1.7 cut'),
    'notes.doc': Buffer.from('notes'),
    '__MACOSX/._cut.pdf': Buffer.from('x'),
  };
  expect(await expert.call(inboxApi.add, add('post.zip', mixed))).toEqual({
    added: 1,
    repeats: 0,
    skipped: ['post.zip/notes.doc'],
  });
  expect(await waitingFor(expert)).toMatchObject([
    { source: 'post.zip/cut.pdf', remark: expect.stringContaining('damaged') },
  ]);
});

test('an owner learns what a letter means and by when to act, and nothing is docketed', async () => {
  const { id: matterId, owner, applicationNo, docket } = await filed();
  const explain = async (number: string) => {
    const { id: documentId } = await upload(
      owner,
      await registryPaper('opposition', { applicationNo: number, datedOn }),
    );
    return owner.call(inboxApi.explain, { body: { matterId, documentId } });
  };
  expect(await explain(applicationNo)).toMatchObject({
    warning: null,
    dates: expect.arrayContaining([expect.stringContaining('5 May 2031')]),
  });
  expect((await explain('7555555')).warning).toContain('7555555');
  expect((await docket()).steps).toEqual([]);
});
