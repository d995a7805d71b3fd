import { documentsApi } from '@mohar/domain/documents/contract';
import { journalApi } from '@mohar/domain/journal/contract';
import { logosApi } from '@mohar/domain/journal/logos-contract';
import { logoCheckApi } from '@mohar/domain/logos/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { upload } from '@mohar/test/support/documents';
import { madeUpJournal, madeUpLogo } from '@mohar/test/support/journal';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { watching } from '@mohar/test/support/watch';
import sharp from 'sharp';
import { beforeAll, expect, test, vi } from 'vitest';
import { deriveLogoReadings } from './derive-logo-readings';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const server = await serverForFile();
let admin, expert, owner, ours, watch, journal, report;

const uploaded = async (logo) => upload(owner, new File([await logo], 'Logo.jpg'));
const namesAlerted = async (to) => (await to.alerts()).map((alert) => alert.conflictingName).sort();
const pile = async (name) => (await expert.call(logosApi.list, { query: { pile: name } })).items;

async function imported() {
  const { id } = await admin.call(journalApi.import, { file: journal });
  await server.settle();
  return admin.call(journalApi.report, { params: { importId: id } });
}

beforeAll(async () => {
  [admin, expert, owner] = [await server.admin(), await server.expert(), await server.applicant()];
  ours = await uploaded(madeUpLogo('KOYAL', '#b45309', 'bird'));
  watch = await watching(server, owner, 'Koyal', { logoDocumentId: ours.id });
  const copy = await madeUpLogo('ZENMORA', '#1d4ed8', 'smallBird');
  const inverted = sharp(await madeUpLogo('', 'black', 'bird')).negate();
  journal = await madeUpJournal(
    [
      { applicationNo: '7400001', logo: copy, note: 'Collecve mark u/s 63(1)' },
      { applicationNo: '7400002', logo: await inverted.toBuffer() },
      { applicationNo: '7400003', logo: copy, goods: { 7: 'Pumps' } },
      { applicationNo: '7400004', logo: await madeUpLogo('TARVIKA', '#b45309', 'disc') },
      { applicationNo: '7400005', outline: 'M60 110 200 110 90 220Z' },
      { applicationNo: '7400006', mark: '' },
    ],
    { layout: 'plain' },
  );
  report = await imported();
});

test('a copied emblem alerts under any name, redrawn or inverted, in the watch’s classes alone', async () => {
  expect(await namesAlerted(watch)).toEqual(['Logo with no words', 'ZENMORA']);
  const { id } = (await watch.alerts()).find(({ conflictingName }) => conflictingName === 'ZENMORA');
  expect(await owner.call(alertsApi.get, { params: { alertId: id } })).toMatchObject({
    reasons: ['Its picture looks like the watched logo'],
    logoMatch: { ours: { left: expect.closeTo(0.31, 1) }, theirs: { left: expect.closeTo(0.04, 1) } },
  });
});

test('a logo printed as outlines is kept, and a missing one gets a remark', () => {
  expect(report).toMatchObject({ state: 'done', logos: 5, remarks: { doubtful: { positions: '6' } } });
});

test('the review starts with what comes nearest to a client’s mark', async () => {
  const first = await expert.call(logosApi.list, { query: { limit: 1 } });
  const rest = await expert.call(logosApi.list, { query: { cursor: first.next } });
  expect([...first.items, ...rest.items]).toMatchObject([
    { applicationNo: '7400002', isWorrying: true },
    { applicationNo: '7400005', isWorrying: false },
  ]);
});

test('a logo check finds the same copies, and ignores a plain circle and lettering', async () => {
  const check = async ({ id }) => owner.call(logoCheckApi.check, { body: { documentId: id, classes: [30] } });
  const { lookalikes, compared } = await check(ours);
  expect([compared, ...lookalikes.map((logo) => logo.applicationNo).sort()]).toEqual([
    4,
    '7400001',
    '7400002',
  ]);
  expect((await check(await uploaded(madeUpLogo('OMBREL', 'red', 'disc')))).lookalikes).toEqual([]);
});

test('a watch takes only its owner’s picture, keeps it, and keeps its alerts when renamed', async () => {
  for (const [{ id }, why] of [
    [await upload(owner), 'Choose a JPG or PNG'],
    [await upload(await server.applicant()), 'not_found'],
  ]) {
    const change = { params: watch.params, body: { logoDocumentId: id } };
    expect(JSON.stringify(await owner.refusal(watchesApi.change, change))).toContain(why);
  }
  expect(await owner.refusal(documentsApi.remove, { params: { documentId: ours.id } })).toMatchObject({
    status: 409,
  });
  await owner.call(watchesApi.change, { params: watch.params, body: { subject: 'Koel' } });
  expect(await watch.read()).toMatchObject({ logoDocumentId: ours.id, counts: { new: 2 } });
});

test('correcting a logo’s words rescores its alert, or withdraws it', async () => {
  const worded = await watching(server, owner, 'Tarvika');
  const { id } = (await pile('worded')).find(({ mark }) => mark === 'TARVIKA');
  async function alertsAfter(words) {
    await expert.call(logosApi.typeWords, { params: { entryId: id }, body: { words } });
    await server.settle();
    return worded.alerts();
  }
  const [rescored] = await alertsAfter('TARVIKO');
  expect(rescored).toMatchObject({ conflictingName: 'TARVIKO', isWithdrawn: false });
  expect(rescored.similarity).toBeLessThan(1);
  expect(await alertsAfter('MONSOON')).toMatchObject([{ id: rescored.id, isWithdrawn: true }]);
});

test('earlier logos are read again with no alert twice, and importing again repairs a lost one', async () => {
  const before = await watch.alerts();
  const { storageKey } = await server.db
    .selectFrom('registerEntries')
    .innerJoin('files', 'files.id', 'pictureId')
    .select('storageKey')
    .where('applicationNo', '=', '7400005')
    .executeTakeFirstOrThrow();
  await server.storage.delete(storageKey);
  await server.db.deleteFrom('logoReadings').execute();
  await server.db
    .updateTable('registerEntries')
    .set({ mark: 'ZEN MO' })
    .where('mark', '=', 'ZENMORA')
    .execute();
  await deriveLogoReadings(server.beginWork(), null);
  await server.settle();
  expect(await pile('worded')).toMatchObject([{ mark: 'ZENMORA' }]);
  expect(await pile('reviewed')).toMatchObject([{ mark: 'MONSOON' }]);
  expect(await pile('wordless')).toMatchObject([{ problem: null }, { problem: 'lost' }]);

  await imported();
  const [, repaired] = await pile('wordless');
  expect(repaired.problem).toBeNull();
  expect((await fetch(expert.url + repaired.pictureUrl)).status).toBe(200);
  expect(await watch.alerts()).toEqual(before);
});
