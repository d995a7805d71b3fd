import { nameListsApi } from '@mohar/domain/grounds/contract';
import { HOUR_MS } from '@mohar/domain/india/dates';
import { nameCheckApi } from '@mohar/domain/name-check/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { sampleTrademark } from '@mohar/test/support/intakes';
import { madeUpLogo } from '@mohar/test/support/journal';
import { assignedMatter, filedMatter, paidMatter } from '@mohar/test/support/matters';
import { textOf } from '@mohar/test/support/pdf';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise } from '@mohar/test/support/watch';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { FileStore } from '../files/file-store';
import { saveOrderReport } from './order-reports';

const server = await serverForFile();
const founder = await server.applicant();
const logo = await madeUpLogo('LAXMI');

const check = (markText, details = {}, person = founder) =>
  person.call(nameCheckApi.check, { body: { markText, niceClass: 30, description: 'rice', ...details } });

async function pdfText({ url }) {
  const response = await fetch(server.url + url);
  expect(response.headers.get('content-type')).toBe('application/pdf');
  return textOf(new Uint8Array(await response.arrayBuffer()));
}

describe('with nothing imported', () => {
  test.each([
    ['Zorvia', {}, 'unknown', 'Risk unknown: conflicts were not searched'],
    ['Best Quality Rice', {}, 'high', 'High risk, and conflicts were not searched'],
    ['Zorvia', { niceClass: 25 }, 'medium', 'Some risk, and conflicts were not searched'],
    [
      'Zorvia',
      { niceClass: ' 25 ', description: ' ' },
      'unknown',
      'Risk unknown: conflicts were not searched',
    ],
  ])('%s %j is of %s risk, and says what was not searched', async (name, details, level, title) => {
    expect(await check(name, details)).toMatchObject({ risk: { level, title }, similarMarks: null });
  });

  test.each([
    [
      'well-known-marks',
      'QUORVANE (word)\r\nSMITH, KLINE\r\nOMBREL\r\n',
      3,
      'Quorvaine',
      25,
      'well_known_mark',
    ],
    ['drug-names', '\ufeffINN\nabafumide\nabafumide', 1, 'Abafumid', 5, 'drug_name'],
    [
      'geographical-indications',
      'name\tcategory\nVelmpur Rice\tAgricultural',
      1,
      'Velmpur Gold',
      30,
      'geographical_indication',
    ],
  ])(
    'an imported list of %s warns until it is removed',
    async (list, text, names, name, niceClass, ground) => {
      const [admin, params] = [await server.admin(), { list }];
      const grounds = async () =>
        (await check(name, { niceClass })).warnings.map((warning) => warning.ground);
      const upload = (content) => ({ params, file: new File([content], 'list') });
      expect((await admin.call(nameListsApi.import, upload(text))).items).toMatchObject([{ list, names }]);
      for (const bad of ['', 'Name\n', 'a,b\nc,d', 'x'.repeat(201)])
        await admin.refusal(nameListsApi.import, upload(bad));
      expect(await grounds()).toEqual([ground]);
      await admin.call(nameListsApi.remove, { params });
      expect(await grounds()).toEqual([]);
    },
  );

  test('bad input names its fields, and a check stores nothing', async () => {
    const body = { markText: ' ', niceClass: 46, description: 'x'.repeat(2001) };
    expect((await founder.refusal(nameCheckApi.check, { body })).fields).toEqual({
      markText: 'Enter the name that you want to check',
      niceClass: 'Class must be 1–45',
      description: 'Use at most 2,000 characters',
    });
    expect(await server.db.selectFrom('nameReports').select('id').execute()).toEqual([]);
  });
});

describe('with a register', () => {
  beforeAll(async () => {
    const pictureId = await new FileStore(server).save(server.beginWork(), logo);
    await advertise(
      server,
      [
        { mark: 'LAXMI', goods: 'Rice, flour. '.repeat(100), status: 'Registered', pictureId },
        { mark: 'LAKSHMI', classes: [12] },
        { mark: 'LAKSHMI', classes: [29], status: 'Abandoned' },
        { mark: 'VELMORA', status: 'Withdrawn' },
        { mark: 'TRIVOKA', status: 'Opposition withdrawn' },
        { mark: 'NUVENTO', classes: [12] },
        { mark: 'KAAPI KATTE', applicationNo: '5123456' },
        ...Array.from({ length: 30 }, () => ({ mark: 'PADMAVAN', classes: [12] })),
        { mark: 'PADMAVATI' },
      ],
      { journalNo: 2290 },
    );
  });

  test('finding nothing among a few records is not called lower risk', async () => {
    expect((await check('Zorvia')).risk).toMatchObject({
      level: 'unknown',
      title: 'Risk unknown: conflicts were not really searched',
    });
    await server.db.updateTable('registerImports').set({ entriesAdded: 50_000 }).execute();
    expect((await check('Zorvia')).risk.level).toBe('lower');
  });

  test('goods that changed class meet the marks left in their old one', async () => {
    await advertise(server, [{ mark: 'OPTIVARA', classes: [9], goods: 'Spectacles' }], { journalNo: 2290 });
    expect(
      (await check('Optivera', { niceClass: 10, description: 'sunglasses' })).similarMarks,
    ).toMatchObject([{ classRelation: 'related', closeness: 'very_close' }]);
  });

  test('live marks in near classes come first, with their facts, reasons and picture', async () => {
    const { risk, similarMarks, coverage } = await check('Lakshmi');
    expect(risk.level).toBe('high');
    expect(risk.reasons[0]).toBe('It is very close to “LAXMI” in class 30.');
    expect(coverage.latestJournal.journalNo).toBe(2290);
    expect(similarMarks).toMatchObject([
      { mark: 'LAXMI', closeness: 'very_close', proprietor: 'Rival Foods LLP', status: 'Registered' },
      { classRelation: 'related', closeness: 'ended', pictureUrl: null },
      { classRelation: 'unrelated', closeness: 'close' },
    ]);
    expect(similarMarks[0].reasons).toContain('It covers some of the same goods or services, in class 30');
    expect(similarMarks[0].goods).toMatch(/^Rice, flour.{200,240}…$/);
    expect(await (await fetch(server.url + similarMarks[0].pictureUrl)).text()).toBe(logo.toString());
  });

  test.each([
    ['Velmora', 'medium'],
    ['Trivoka', 'high'],
    ['Nuvento', 'medium'],
    ['Zorvia', 'lower'],
    ['★', 'unknown'],
  ])('%s is of %s risk, and is never called available', async (name, level) => {
    const report = await check(name);
    expect(report.risk.level).toBe(level);
    expect(JSON.stringify(report)).not.toMatch(/available|\bsafe|\bclear/i);
  });

  test('a weak word and a related class do not make a copy less than very close', async () => {
    expect((await check('Shree Laxmi', { niceClass: 29, description: 'ghee' })).risk.level).toBe('high');
  });

  test('copies in other trades do not crowd out a mark in the same class', async () => {
    const { similarMarks } = await check('Padmavan');
    expect(similarMarks.map(({ mark }) => mark)).toEqual(['PADMAVATI', ...Array(2).fill('PADMAVAN')]);
  });

  test('an application is no conflict for its own applicant, nor for their expert on that matter', async () => {
    const { id: matterId, owner, expert } = await filedMatter(server, { applicationNo: '5123456' });
    const own = { risk: { level: 'lower' }, similarMarks: [{ closeness: 'own' }] };
    expect(await check('Kaapi Katte', {}, owner)).toMatchObject(own);
    expect(await check('Kaapi Katte', { matterId }, expert)).toMatchObject(own);
    expect((await check('Kaapi Katte', {}, expert)).risk.level).toBe('high');
    await expect(check('Kaapi Katte', { matterId })).rejects.toMatchObject({ status: 404 });
  });

  test('a shared PDF holds the whole report, and is forgotten once its link has lapsed', async () => {
    const body = { markText: 'Lakshmi Ashoka Chakra', niceClass: 30, description: 'rice shop <b>' };
    const link = await founder.call(nameCheckApi.checkLink, { body });
    const text = await pdfText(link);
    for (const words of [
      'rice shop <b>',
      'High risk',
      'Emblems and Names',
      'Rival Foods LLP',
      'class 35',
      'issue 2290',
      'tmrsearch.ipindia.gov.in',
    ])
      expect(text).toContain(words);
    expect(text).not.toMatch(/available/i);
    expect((await (await fetch(server.url + link.url)).text()).match(/\/Subtype \/Image/g)).toHaveLength(1);

    server.clock.advance(2 * HOUR_MS);
    await server.sweep();
    expect((await fetch(server.url + link.url)).status).toBe(403);
    const kept = await server.db.selectFrom('nameReports').select('orderId').execute();
    expect(kept).toEqual([{ orderId: expect.any(String) }]);
  });

  test('an order keeps the report of what was ordered, for its owner and expert alone', async () => {
    const { id, params, expert, read } = await assignedMatter(server, { intake: { markText: 'Lakshmi' } });
    await server.settle();
    const saved = (await read(expert)).nameCheck;
    expect(saved).toMatchObject({ markText: 'Lakshmi', niceClass: 30, risk: { level: 'high' } });

    server.clock.advance(HOUR_MS);
    await saveOrderReport(server.beginWork(), id);
    expect((await read()).nameCheck).toEqual(saved);
    const [closest] = (await expert.call(nameCheckApi.orderReport, { params })).similarMarks;
    expect((await fetch(server.url + closest.pictureUrl)).ok).toBe(true);
    expect(await pdfText(await expert.call(nameCheckApi.orderReportLink, { params }))).toContain('LAXMI');

    for (const outsider of [founder, await server.expert()]) {
      for (const endpoint of [nameCheckApi.orderReport, nameCheckApi.orderReportLink])
        expect((await outsider.refusal(endpoint, { params })).status).toBe(404);
    }
  });

  test('a failing search spares the payment, and its retry ignores a later amendment', async () => {
    await sql`alter table register_keys rename to register_keys_away`.execute(server.db);
    const { params, expert, read } = await assignedMatter(server, { intake: { markText: 'Trivoka' } });
    await server.settle();
    expect(await read()).toMatchObject({ status: 'in_review', nameCheck: null });

    const intake = sampleTrademark({ markText: 'Zorvia', niceClass: 43 });
    await expert.call(paperworkApi.amend, { params, body: { intake } });
    await sql`alter table register_keys_away rename to register_keys`.execute(server.db);
    await server.retryFailedJobs();
    expect(await read()).toMatchObject({
      title: 'Zorvia',
      nameCheck: { markText: 'Trivoka', niceClass: 30 },
    });
  });

  test('a patent has no report', async () => {
    const { params, owner, read } = await paidMatter(server, { type: 'patent' });
    await server.settle();
    expect((await read()).nameCheck).toBeNull();
    expect((await owner.refusal(nameCheckApi.orderReport, { params })).status).toBe(404);
  });
});
