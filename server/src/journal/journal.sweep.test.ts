import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { journalApi } from '@mohar/domain/journal/contract';
import { logosApi } from '@mohar/domain/journal/logos-contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { registerApi } from '@mohar/domain/register/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { word } from '@mohar/domain/wording/phrase';
import { madeUpJournal, madeUpLogo } from '@mohar/test/support/journal';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { watching } from '@mohar/test/support/watch';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { TaskCrash } from '../platform/task-process';
import { searchRegister } from '../register/search-register';
import { ReaderProcess } from './reader/reader-process';

const server = await serverForFile();
const admin = await server.admin();
const expert = await server.expert();
const drawing = await madeUpLogo();

async function imported(file) {
  const { id } = await admin.call(journalApi.import, { file });
  await server.settle();
  return () => admin.call(journalApi.report, { params: { importId: id } });
}

const noticesOf = ({ id }) =>
  server.db
    .selectFrom('notifications')
    .select('title')
    .where('userId', '=', id)
    .where('topic', '=', 'alerts')
    .orderBy('position')
    .execute()
    .then((rows) => rows.map(({ title }) => ({ title: word(title) })));

test('a Journal raises alerts from words and logos, and leaves wordless logos to the experts', async () => {
  const owner = await server.applicant();
  const watch = await watching(server, owner, 'Lakshmi');
  await owner.call(notificationsApi.registerDevice, { body: { platform: 'ios', token: owner.id } });
  const before = (await noticesOf(owner)).length;
  const file = await madeUpJournal([
    { lines: ['INDEX'] },
    { lines: ['ADVERTISED APPLICATIONS'] },
    { applicationNo: '7100001', mark: 'LAXMI' },
    { applicationNo: '7100002', logo: await madeUpLogo('LAKSHMI GOLD') },
    { applicationNo: '7100003', logo: drawing },
    { applicationNo: '7100004', logo: drawing, goods: { 30: 'Tea', 43: 'Cafes' } },
    { applicationNo: '7100005', logo: drawing, goods: { 7: 'Pumps' } },
    { scan: drawing },
  ]);
  const report = await (await imported(file))();
  expect(report).toMatchObject({
    state: 'done',
    journalNo: 2290,
    readTo: 8,
    total: 8,
    entries: 5,
    entriesAdded: 5,
    logos: 4,
    logosTried: 4,
    logosWithWords: 1,
    remarks: { other: { count: 2, positions: '1–2' }, unread: { count: 1, positions: '8' } },
  });
  const unread = await admin.call(journalApi.remarks, {
    params: { importId: report.id },
    query: { kind: 'unread' },
  });
  expect(unread.items).toMatchObject([{ position: 8, reason: expect.stringContaining('scan') }]);
  expect((await owner.call(registerApi.coverage)).latestJournal.journalNo).toBe(2290);

  const alerts = await watch.alerts();
  expect(alerts.map(({ conflictingName }) => conflictingName).sort()).toEqual(['LAKSHMI GOLD', 'LAXMI']);
  expect(server.inbox.messages).toContainEqual(
    expect.objectContaining({ to: owner.id, subject: '2 new watch alerts' }),
  );
  const alertId = alerts.find(({ conflictingName }) => conflictingName === 'LAKSHMI GOLD').id;
  const { entry } = await owner.call(alertsApi.get, { params: { alertId } });
  expect(entry.readFromPicture).toBe(true);
  expect((await fetch(server.url + entry.pictureUrl)).headers.get('content-type')).toBe('image/jpeg');
  expect(await noticesOf(expert)).toContainEqual({ title: '2 new logos to review' });

  expect(await (await imported(file))()).toMatchObject({
    state: 'done',
    entries: 5,
    entriesAdded: 0,
    logos: 0,
  });
  expect(await watch.alerts()).toHaveLength(2);
  expect(await noticesOf(owner)).toHaveLength(before + 1);

  const counts = () => expert.call(logosApi.counts);
  expect(await counts()).toEqual({
    piles: { wordless: 2, worded: 1, reviewed: 0 },
    classes: [{ niceClass: 30, count: 2 }],
    hasWatches: true,
  });
  const [typed, judged] = (await expert.call(logosApi.list, { query: { niceClass: 30 } })).items;
  const words = { params: { entryId: typed.id }, body: { words: 'लक्ष्मी' } };
  const outsider = await server.expert({ takesNewWork: false });
  expect(await outsider.refusal(logosApi.typeWords, words)).toMatchObject({ status: 404 });
  await expert.call(logosApi.typeWords, words);
  const finding = { params: { entryId: judged.id }, body: { watchId: watch.id, similarity: 0.8 } };
  expect(await outsider.refusal(logosApi.alert, finding)).toMatchObject({ status: 404 });
  await expert.call(logosApi.alert, finding);
  await server.settle();
  expect(await watch.alerts()).toHaveLength(4);
  expect((await expert.call(logosApi.watches, { params: finding.params })).items).toMatchObject([
    { subject: 'Lakshmi', isAlerted: true },
  ]);

  await expert.call(logosApi.review, { body: { entryIds: [typed.id, judged.id], isReviewed: true } });
  expect((await counts()).piles).toEqual({ wordless: 0, worded: 1, reviewed: 2 });
  await expert.call(logosApi.review, { body: { entryIds: [judged.id], isReviewed: false } });
  expect((await counts()).piles).toEqual({ wordless: 1, worded: 1, reviewed: 1 });
}, 120_000);

test('typed marks alert before any logo is read, and logos then bring the one notification up to date', async () => {
  const owner = await server.applicant();
  const watch = await watching(server, owner, 'Velmora');
  const before = await noticesOf(owner);
  await owner.call(notificationsApi.registerDevice, { body: { platform: 'ios', token: owner.id } });
  const push = vi.spyOn(server.inbox.push, 'send');
  const partWith = (...pages) => madeUpJournal(pages, { journalNo: 2289 });
  let answer;
  const readLogo = vi
    .spyOn(ReaderProcess.prototype, 'readLogo')
    .mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const parts = [
    await partWith(
      { applicationNo: '7300001', mark: 'VELMORRA' },
      { applicationNo: '7300002', logo: drawing },
    ),
    new File(['Number,Mark,Class\n7300003,Ombrel,3\n'], 'next part.csv'),
  ];
  for (const file of parts) await admin.call(journalApi.import, { file });

  const soon = { timeout: 60_000 };
  await expect.poll(() => readLogo.mock.calls, soon).toHaveLength(1);
  expect((await admin.call(journalApi.list)).items).toContainEqual(
    expect.objectContaining({ fileName: 'next part.csv', state: 'done' }),
  );
  await expect.poll(() => noticesOf(owner), soon).toEqual([...before, { title: 'Watch alert: VELMORRA' }]);

  answer({ mark: 'VELMORA GOLD', lines: [], isUnsure: false, shape: Buffer.alloc(0) });
  await server.settle();
  expect(await watch.alerts()).toHaveLength(2);
  expect(await noticesOf(owner)).toEqual([...before, { title: '2 new watch alerts' }]);
  for (const title of ['Watch alert: VELMORRA', '2 new watch alerts'])
    expect(push).toHaveBeenCalledWith(expect.objectContaining({ token: owner.id, title }));
}, 120_000);

test('an interrupted import resumes where it stopped, and the same file joins it', async () => {
  const pages = Array.from({ length: 130 }, (_, at) => ({
    applicationNo: String(7200000 + at),
    ...(at === 120 ? { logo: drawing } : { mark: `MARK ${at}` }),
  }));
  const file = await madeUpJournal(pages, { layout: 'plain', journalNo: 2291 });
  const put = server.storage.put.bind(server.storage);
  vi.spyOn(server.storage, 'put')
    .mockImplementationOnce(put)
    .mockRejectedValueOnce(new Error('Storage is down'));
  const report = await imported(file);
  const stopped = await report();
  expect(stopped).toMatchObject({ state: 'running', readTo: 100, total: 130, entries: 100 });
  expect((await admin.call(journalApi.import, { file })).id).toBe(stopped.id);

  vi.spyOn(ReaderProcess.prototype, 'readLogo').mockRejectedValue(new TaskCrash('Out of memory'));
  await server.retryFailedJobs();
  expect(await report()).toMatchObject({
    state: 'done',
    logosTried: 1,
    logosWithWords: 0,
    entries: 130,
    entriesAdded: 130,
  });
});

test('an import that uses up its tries is failed, and the same file resumes it', async () => {
  const file = new File(['Application Number,Wordmark,Class\n5900001,Sandhya,3\n'], 'stuck.csv');
  vi.spyOn(server.storage, 'put').mockResolvedValueOnce();
  const report = await imported(file);
  await server.sweep();
  expect(await report()).toMatchObject({ state: 'running', failure: null });

  await sql`select graphile_worker.permanently_fail_jobs(array_agg(id)) from graphile_worker.jobs`.execute(
    server.db,
  );
  await server.sweep();
  expect(await report()).toMatchObject({
    state: 'failed',
    failure: expect.stringContaining('same file again'),
  });

  await imported(file);
  expect(await report()).toMatchObject({ state: 'done', failure: null, entriesAdded: 1 });
});

test('a table of entries is imported, and a file that holds none fails with the reason', async () => {
  const table = await imported(
    new File(['Application Number,Wordmark,Class\n5123456,Kamal,3\n5123457,Lotus,46\n'], 'register.csv'),
  );
  expect(await table()).toMatchObject({
    source: 'csv',
    state: 'done',
    entriesAdded: 1,
    remarks: { unread: { positions: '3' } },
  });
  await imported(new File(['Dear Sir'], 'letter.txt'));
  expect((await admin.call(journalApi.list)).items[0]).toMatchObject({
    fileName: 'letter.txt',
    state: 'failed',
    failure: expect.stringContaining('No header row'),
  });
});

test('a dry run prints each entry and needs no database', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'mohar-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'journal.pdf');
  await writeFile(
    path,
    (await madeUpJournal([{ lines: ['INDEX'] }, { applicationNo: '7100001', mark: 'LAXMI' }])).stream(),
  );
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/ops.ts', 'import-journal', '--dry-run', path],
    { env: { ...process.env, DATABASE_URL: '' } },
  );
  expect(JSON.parse(stdout)).toEqual({
    applicationNo: '7100001',
    mark: 'LAXMI',
    classes: [30],
    filedOn: '2025-03-04',
    proprietor: 'RIVAL FOODS LLP',
    goods: 'Tea, coffee and spices',
  });
  expect(stderr).toContain('Other pages: 1 (page 1)');
});

test('corrigenda correct an entry in either order of import, and reach those who were alerted', async () => {
  const [alerted, missed] = [await server.applicant(), await server.applicant()];
  const [early, late] = [
    await watching(server, alerted, 'Brindolex'),
    await watching(server, missed, 'Quillora'),
  ];
  const entries = [
    { applicationNo: '7700001', mark: 'BRINDOLEX' },
    { applicationNo: '7700002', mark: 'WORD', goods: { 7: 'Tea' } },
  ];
  await imported(await madeUpJournal(entries));
  await alerted.call(alertsApi.read, { params: { alertId: (await early.alerts())[0].id } });

  const lines = [
    'CORRIGENDA',
    '7700001 - The advertisement is treated as cancelled.',
    '7700002 - The mark should be read as "QUILLORE". Class should be read as 30.',
    '7700003 - The mark should be read as "KWILLORA".',
  ];
  const corrigenda = await madeUpJournal([{ lines }], { journalNo: 2291 });
  expect(await (await imported(corrigenda))()).toMatchObject({
    state: 'done',
    remarks: { corrigenda: { count: 1 } },
  });
  await imported(corrigenda);
  await imported(await madeUpJournal([...entries, { applicationNo: '7700003', mark: 'WORD' }]));

  expect(
    await alerted.call(alertsApi.get, { params: { alertId: (await early.alerts())[0].id } }),
  ).toMatchObject({
    isUnread: true,
    corrigenda: `Journal 2291: ${lines[1]}`,
  });
  expect((await noticesOf(alerted)).filter(({ title }) => title.startsWith('Correction'))).toHaveLength(1);
  expect((await late.alerts()).map(({ conflictingName }) => conflictingName).sort()).toEqual([
    'KWILLORA',
    'QUILLORE',
  ]);
  expect((await searchRegister(server.db, { text: 'Quillore' }))[0]).toMatchObject({
    mark: 'QUILLORE',
    classes: [7, 30],
    corrigenda: `Journal 2291: ${lines[2]}`,
  });
});

test('a correction is told beside the same issue’s new alert, and an older one does not undo it', async () => {
  const owner = await server.applicant();
  await watching(server, owner, 'Zentrova');
  await imported(await madeUpJournal([{ applicationNo: '7800001', mark: 'ZENTROVA' }]));
  const correction = (mark) => ({ lines: ['CORRIGENDA', `7800001 - The mark should be read as "${mark}".`] });
  const told = (await noticesOf(owner)).length;

  const pages = [{ applicationNo: '7800002', mark: 'XENTROVA' }, correction('ZENTROVA GOLD')];
  await imported(await madeUpJournal(pages, { journalNo: 2293 }));
  expect((await noticesOf(owner)).slice(told)).toEqual([
    { title: expect.stringContaining('XENTROVA') },
    { title: 'Correction in the Journal: ZENTROVA' },
  ]);

  await imported(await madeUpJournal([correction('ZENTROVA COLD')], { journalNo: 2292 }));
  expect(await searchRegister(server.db, { text: 'Zentrova' })).toContainEqual(
    expect.objectContaining({ applicationNo: '7800001', mark: 'ZENTROVA GOLD' }),
  );
});
