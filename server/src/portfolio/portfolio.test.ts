import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { chatApi } from '@mohar/domain/chat/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { addDays } from '@mohar/domain/india/dates';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { worded } from '@mohar/domain/wording/worded';
import { say } from '@mohar/test/support/chat';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { workbook } from '@mohar/test/support/workbook';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import readPortfolio from './read-portfolio.task';

const server = await serverForFile();
const NOW = '2027-01-07T10:00:00+05:30';
const HEADER = 'Title,Type,Number,Class,Registration date,Expiry date';
const CLEAN = `${HEADER}\nचाय Point,trademark,4123456,30,2021-03-05,2029-11-04`;

const read = async (content) => worded(await readPortfolio(Buffer.from(content), new Date(NOW)));
const sheet = (...rows) => ({ file: new File([[HEADER, ...rows].join('\n')], 'marks.csv') });

beforeEach(() => server.clock.set(NOW));

test.each([
  [
    'semicolons under a title',
    '\ufeffOur marks\r\n\r\nBRAND;TYPE;REG. NO.;CLASS;REGISTERED ON;VALID TILL\r\n;;;;;\r\nचाय Point;Trade Mark;41,23,456;Class 30;05/03/2021;4-Nov-2029\r\n',
  ],
  ['short years and times', `${HEADER}\nचाय Point,TM,4123456.0,30.0,05-Mar-21,04.11.2029 00:00`],
  ['times in UTC', `${HEADER}\nचाय Point,Word,4123456,30,2021-03-04T18:30:00Z,2029-11-04T00:00:00.000Z`],
  ['named months first', `${HEADER}\nचाय Point,,४१२३४५६,30,"Mar 5, 2021","November 4th, 2029"`],
  [
    "IP India's names",
    'TM Application No.,Class,TM Applied For,Trade Mark Type,Status,Certificate Detail,Valid upto/ Renewed upto\n4123456,30,चाय Point,DEVICE,Registered,Certificate No. 2675544 Dated : 05/03/2021,04/11/2029',
  ],
  [
    "the public search's names",
    'Wordmark,Appl. No.,Class / Classes,Reg. date,Valid Upto\nचाय Point,4123456,[CLASS : 30],05Mar2021,04–11–2029',
  ],
  [
    'hints in its header and words in its cells',
    'Trade Mark,Type,Number*,Class(es),Registered on (DD/MM/YYYY),Expiry (optional)\nचाय Point,Word & Device,No. 4123456,"Class No. 30 (Tea, coffee)","Friday, 5 March 2021",4th Nov ’29',
  ],
  [
    'a workbook with date cells',
    workbook({
      Marks: [
        HEADER.split(','),
        ['चाय Point', 'Trademark', 4123456, 30, new Date('2021-03-05'), new Date('2029-11-04')],
      ],
    }),
  ],
])('a file with %s reads like a clean one', async (_name, content) => {
  const { entries, faults } = await read(await content);
  expect(faults).toEqual([]);
  expect(entries.map(({ registration }) => registration)).toEqual([
    (await read(CLEAN)).entries[0].registration,
  ]);
});

test('a month-first file is refused whole, but one slip among day-first dates only spoils its row', async () => {
  const slip = 'B,trademark,2,9,03/25/2021,04/11/2029';
  await expect(read(`${CLEAN}\n${slip}`)).rejects.toThrow('month first, such as 03/25/2021 on line 3');
  await expect(read(CLEAN.replace('Expiry date', 'Expiry (MM/DD/YY)'))).rejects.toThrow(
    'month first, as “Expiry',
  );
  const { entries, faults } = await read(`${HEADER}\nA,trademark,1,9,25/03/2021,24/11/2029\n${slip}`);
  expect([entries.length, faults.map(({ line }) => line)]).toEqual([1, [3]]);
});

test.each([
  ['Class-9 + CL 35', [9, 35]],
  ['25 - Clothing, and hats; 30: Tea', [25, 30]],
  ['99 (9, 35)', [9, 35]],
  ['99 (Multi)', '99 stands for several'],
  ['29-31', 'List each class'],
  ['30 - Tea in 12 packs', 'Class must be 1–45'],
  ['30 (packs of 12)', 'Class must be 1–45'],
])('the class cell “%s” gives %s', async (cell, outcome) => {
  const { entries, faults } = await read(CLEAN.replace(',30,', `,"${cell}",`));
  if (typeof outcome === 'string') expect(faults[0].message).toContain(outcome);
  else expect(entries.map(({ registration }) => registration.niceClass)).toEqual(outcome);
});

test.each([
  [
    'trademark',
    'TM Applied For,TM Application No.,Date of Application,Valid upto\nA,4123456,04/11/2019,04/11/2029',
  ],
  [
    'patent',
    'Patent Number,Application Number,Date of Patent,Date of Grant,Grant Title,Due date of next renewal\n412345,12/CHE/2015,05/03/2015,10/06/2020,A,05/03/2027',
  ],
  [
    'copyright',
    'Diary Number,Work Title,Class of Work,ROC Number,ROC Date\n1/2021-CO/L,A,Literary,L-1/2021,05/03/2021',
  ],
  ['copyright', 'Title,Type,Number,Class,Registered on\nA,©,L-1/2021,1,05/03/2021'],
])('a %s is known by its column names or its symbol', async (right, content) => {
  expect(await read(content)).toMatchObject({
    faults: [],
    entries: [{ registration: { right, title: 'A' } }],
  });
});

test('what a spreadsheet has done to a cell is undone, named or questioned', async () => {
  const owner = await server.applicant();
  const { rows } = await owner.call(
    portfolioApi.preview,
    sheet(
      'A,TM,#DIV/0!,9,05/03/2021,04/11/2029',
      'B,TM,4123456,9,44260,04/11/2029',
      'C,TM,4123,9,05/03/2021,04/11/2029',
      'D,TM,4.123.000,9,05/03/2021,04/11/2029',
    ),
  );
  expect(rows.map(({ outcome, message }) => `${outcome} ${message}`)).toEqual([
    expect.stringMatching(/^faulty .*formula has failed/),
    expect.stringMatching(/^faulty .*Format the column as dates/),
    expect.stringMatching(/^doubtful .*usually seven digits/s),
    'ready Trademark 4123000 · Expiry 4 Nov 2029',
  ]);
});

test.each([
  'about 5123456',
  'approx. 5123456',
  '5123456 (old)',
  '5123456 or 5123457',
  '~5123456',
  '5123456?',
])('the number “%s” is refused', async (number) => {
  expect(await read(CLEAN.replace('4123456', number))).toMatchObject({
    entries: [],
    faults: [{ message: `Number “${number}”: Enter only the number, exactly as on the certificate` }],
  });
});

test.each(['IRDI-1234567', 'SW-12345/2023', '12345/2023-CO/L', '12/DELNP/2015', 'IN412345B'])(
  "the office's letters in “%s” are kept",
  async (registrationNo) => {
    const { entries } = await read(CLEAN.replace('4123456', registrationNo));
    expect(entries).toMatchObject([{ registration: { registrationNo } }]);
  },
);

test('a row names only its real cause', async () => {
  const owner = await server.applicant();
  const lines = [
    'Trademark,Number,Status,Filing date,Registration date,Expiry date',
    'A,5000001,Registered,31/02/2019,,04/11/2029',
    'B,5000002,,04/11/2027,N/A,04/11/2037',
    'C,5000003,,04/11/2019,,04/11/2018',
    'D,5000004,,,,04/11/2029',
    'E,5000005,Objected,31/02/2026,,',
    'F,5000006,,04/11/2026,Pending,',
  ];
  const { counts, rows } = await owner.call(portfolioApi.import, {
    file: new File([lines.join('\n')], 'marks.csv'),
  });
  expect(counts).toEqual({ faulty: 5, queried: 0, undated: 0, differs: 0, doubtful: 0, ready: 1, known: 0 });
  expect(rows.map(({ message }) => message)).toEqual([
    'Filing date “31/02/2019”: Enter a real date as DD/MM/YYYY',
    'Filing date “04/11/2027”: This date cannot be in the future',
    'Expiry date “04/11/2018”: The expiry date must be after the filing date',
    'Registration date: Enter the registration date',
    'Filing date “31/02/2026”: Enter a real date as DD/MM/YYYY',
    'Trademark 5000006 · Pending, stage not known',
  ]);
  expect((await owner.call(renewalsApi.list)).items).toEqual([]);
});

test('the template, filled in, gives a patent its term', async () => {
  const template = await server.stranger.call(portfolioApi.template);
  await expect(read(template)).rejects.toThrow('no rows below its header');
  const { entries } = await read(
    `${template}Solar dryer,Patent,412345,N/A,05/03/2015,10/06/2020,,05/03/2027`,
  );
  expect(entries[0].registration).toMatchObject({
    right: 'patent',
    expiresOn: '2035-03-05',
    paidUntil: '2027-03-05',
  });
});

test("the preview names each bad row's cause and adds nothing, and importing again adds nothing twice", async () => {
  const { owner } = await outsideRegistration(server, {
    details: { registrationNo: '1000001', registeredOn: '2021-03-05', expiresOn: '2028-11-04' },
  });
  await outsideRegistration(server, {
    owner,
    details: { title: 'Bare', registrationNo: '1000006', niceClass: null },
  });
  const upload = sheet(
    'Nilgiri Mist,trademark,1000001,30,05/03/2021,04/11/2028',
    '=Twin,trademark,1000002,"9, 35",05/03/2021,04/11/2029',
    '=Twin,trademark,1000002,35,05/03/2021,04/11/2029',
    'Clash,trademark,1000002,9,05/03/2021,04/11/2030',
    'Round,trademark,1000003,9,05/03/2021,05/03/2031',
    'Leap,trademark,1000004,46,05/03/2021,29/02/2029',
    'Chair,plant variety,1000005,,05/03/2021,04/11/2029',
    'Dryer,patent,2.02141E+11,,05/03/2021,04/11/2029',
    'Bare,trademark,1000006,9,05/03/2021,04/11/2029',
  );
  const preview = await owner.call(portfolioApi.preview, upload);
  expect(preview.counts).toEqual({
    ready: 2,
    doubtful: 1,
    known: 2,
    faulty: 5,
    differs: 0,
    queried: 0,
    undated: 0,
  });
  expect(preview.rows.slice(0, 5).map(({ line, message }) => `${line} ${message}`)).toEqual([
    expect.stringMatching(/^5 .*Line 3 has the same number/s),
    '7 Class “46”: Class must be 1–45\nExpiry date “29/02/2029”: Enter a real date as DD/MM/YYYY',
    '8 Type “plant variety”: Choose one of: trademark, copyright, patent, design',
    '9 Number “2.02141E+11”: The spreadsheet has rounded it. Format the column as text',
    expect.stringMatching(/^10 .*with no class/s),
  ]);
  expect((await owner.call(renewalsApi.list)).items).toHaveLength(2);

  const reports = await Promise.all([1, 2].map(() => owner.call(portfolioApi.import, upload)));
  expect(reports.map(({ counts }) => counts.ready).sort()).toEqual([0, 2]);
  expect(
    (await owner.call(renewalsApi.list)).items.map(({ title, niceClass }) => `${title} ${niceClass}`),
  ).toEqual(['Bare null', 'Nilgiri Mist 30', '=Twin 9', '=Twin 35', 'Round 9']);
});

test('an added registration is among the chats only once it is searched for or written in', async () => {
  const { owner } = await outsideRegistration(server, { details: { title: 'Quiet' } });
  const chats = async (query = {}) => (await owner.call(chatApi.threads, { query })).items;
  expect(await chats()).toEqual([]);
  const [thread] = await chats({ search: 'quiet' });
  await say(owner, thread.id, 'Is this due?');
  expect(await chats()).toMatchObject([{ id: thread.id }]);
});

test('thousands of due rows bring one SMS and one mail a day, and more than the limits are refused', async () => {
  const owner = await server.applicant({ email: 'many@example.com' });
  const rows = Array.from(
    { length: 20_001 },
    (_, at) => `Mark ${at},trademark,${2e6 + at},9,05/03/2019,${addDays('2027-01-08', at % 400)}`,
  );
  expect((await owner.refusal(portfolioApi.import, sheet(...rows))).message).toContain('Max 20,000 rows');
  expect((await owner.refusal(portfolioApi.preview, sheet('x'.repeat(10 * 2 ** 20)))).message).toContain(
    'Max 10 MB',
  );

  expect((await owner.call(portfolioApi.import, sheet(...rows.slice(0, 2000)))).counts.ready).toBe(2000);
  await server.settle();
  server.clock.set('2027-01-08T10:00:00+05:30');
  await server.sweep();
  expect(server.inbox.sentTo(owner.user.phone)).toHaveLength(2);
  expect(server.inbox.sentTo(owner.user.email).map(({ subject }) => subject)).toEqual([
    '900 registrations need renewing',
    '20 registrations need renewing',
  ]);
});

test('the command prints each row as JSON with no database, or imports for a client', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'portfolio-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'marks.csv');
  await writeFile(path, CLEAN);
  const run = (DATABASE_URL, ...options) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/ops.ts', 'import-portfolio', path, ...options],
      {
        env: { ...process.env, DATABASE_URL },
      },
    );
  const owner = await server.applicant();
  const [{ stdout }] = await Promise.all([
    run('', '--dry-run'),
    run(server.settings.databaseUrl, '--client', owner.user.phone.slice(3)),
  ]);
  expect((await owner.call(renewalsApi.list)).items).toMatchObject([{ registrationNo: '4123456' }]);
  expect(JSON.parse(stdout)).toEqual({
    title: 'चाय Point',
    type: 'trademark',
    number: '4123456',
    class: 30,
    registeredOn: '2021-03-05',
    expiresOn: '2029-11-04',
    status: 'registered',
    client: null,
  });

  const expert = await server.expert();
  await writeFile(path, 'Client,Mark,Number,Status,Notice date\nShah Tea,Shah,6123456,Opposed,05/01/2021');
  const [firm] = await Promise.all([
    run('', '--dry-run'),
    run(server.settings.databaseUrl, '--expert', expert.user.phone),
  ]);
  expect(JSON.parse(firm.stdout)).toMatchObject({ number: '6123456', status: 'filed', client: 'Shah Tea' });
  expect((await expert.call(docketApi.list)).items).toMatchObject([{ dueOn: '2021-03-05' }]);
});
