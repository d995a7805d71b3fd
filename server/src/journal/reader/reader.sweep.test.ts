import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Jpeg2000Logo, madeUpJournal, madeUpLogo } from '@mohar/test/support/journal';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { readLogo } from '../../pictures/read-logo';
import { pageTextOf } from './page-text';
import { plainLayout } from './plain-layout';
import { readJournal } from './read-journal';
import { readRegisterTable } from './read-register-table';
import { isGarbled, tidyText } from './tidy-text';

const folder = await mkdtemp(join(tmpdir(), 'mohar-test-'));
afterAll(() => rm(folder, { recursive: true }));

async function readWith(reader, content, readTo = 0) {
  const path = join(folder, crypto.randomUUID());
  await writeFile(path, new Blob([content]).stream());
  const handle = await open(path);
  const batches = [];
  try {
    for await (const batch of reader(handle.fd, readTo, new Date('2027-01-07'))) batches.push(batch);
  } finally {
    await handle.close();
  }
  return {
    batches,
    entries: batches.flatMap(({ entries }) => entries),
    remarks: batches.flatMap(({ remarks }) => remarks),
  };
}

const manyGoods = (count) => Array.from({ length: count }, (_, at) => `machine part number ${at}`).join('; ');
const logo = await madeUpLogo('', '#ff0000');

describe.each(['plain', 'table'] as const)('the %s layout', (layout) => {
  const issue = { layout, journalNo: 2291, publishedOn: '2026-12-14', firstPageNumber: 501 };

  test('gives every particular, and accounts for every page', async () => {
    const proprietor =
      'THE VERY LONG NAMED COOPERATIVE MILK PRODUCERS AND SPICE GROWERS FEDERATION OF THE WESTERN DISTRICTS LIMITED';
    const mark = 'GRANDMOTHER’S OWN HIMALAYAN MORNING BLEND OF TEA';
    const { entries, remarks } = await readWith(
      readJournal,
      await madeUpJournal(
        [
          { lines: ['ADVERTISED APPLICATIONS', 'CLASS 30'] },
          { applicationNo: '7100001', mark, proprietor, claimsPriority: true, condition: 'Only in Goa' },
          { applicationNo: '7100002', logo, goods: { 9: 'Software', 35: 'Retail of goods in class 25' } },
          { scan: logo },
          { applicationNo: '7100003', mark: '555' },
          { applicationNo: '7100004' },
          { lines: ['CORRIGENDA', '6100001 12/03/2024'] },
          { lines: ['SOME NEW LAYOUT', 'Proposed to be Used'] },
        ],
        issue,
      ),
    );
    expect(entries).toMatchObject([
      {
        applicationNo: '7100001',
        mark,
        proprietor,
        classes: [30],
        filedOn: '2025-03-04',
        goods: 'Tea, coffee and spices',
        office: 'Delhi',
        journalNo: 2291,
        publishedOn: '2026-12-14',
        journalPage: 502,
        picture: undefined,
      },
      {
        mark: '',
        proprietor: 'RIVAL FOODS LLP',
        classes: [9, 35],
        goods: 'Class 9: Software Class 35: Retail of goods in class 25',
      },
      { mark: '555' },
      { mark: '', picture: undefined },
    ]);
    const [red, , blue] = (await sharp(entries[1].picture).stats()).channels;
    expect(red.mean).toBeGreaterThan(blue.mean + 20);
    expect(remarks.map(({ position, kind }) => `${position} ${kind}`)).toEqual([
      '1 other',
      '4 unread',
      '6 doubtful',
      '7 corrigenda',
      '8 unread',
    ]);
  });

  test('cuts out a logo that is stored as JPEG 2000', async () => {
    const file = await madeUpJournal([{ applicationNo: '7100001', logo: new Jpeg2000Logo() }], issue);
    const { entries } = await readWith(readJournal, file);
    expect(await readLogo(entries[0].picture)).toMatchObject({ lines: ['KOYAL'], isUnsure: false });
  });

  test('follows an entry over a page wherever the break falls, and resumes after any batch', async () => {
    const made = Array.from({ length: 75 }, (_, at) => ({
      applicationNo: String(7200000 + at),
      goods: { 7: manyGoods(at === 0 ? 600 : 60 + Math.floor(at * 2.2)) },
      condition: 'THIS IS SUBJECT TO ASSOCIATION WITH 1234567',
      ...(at % 5 === 1 ? { logo } : { mark: `MARK ${at}` }),
    }));
    const file = await madeUpJournal(made, issue);
    const { batches, entries, remarks } = await readWith(readJournal, file);
    expect(entries.map(({ mark, goods, picture }) => [mark, goods, Boolean(picture)])).toEqual(
      made.map((entry) => [entry.mark ?? '', entry.goods[7], 'logo' in entry]),
    );
    expect(new Set(remarks.map(({ kind }) => kind))).toEqual(new Set(['continued']));
    expect(entries.length + remarks.length).toBe(batches[0].total);
    expect(batches).toHaveLength(2);
    expect((await readWith(readJournal, file, batches[0].readTo)).batches).toEqual([batches[1]]);
  });
});

test('goods that read like a condition are kept', async () => {
  const goods = Array.from({ length: 40 }, (_, at) => `labels to be sewn ${'x'.repeat(at % 9)}`).join('; ');
  const file = await madeUpJournal([{ applicationNo: '7100001', mark: 'A', goods: { 24: goods } }], {
    layout: 'plain',
  });
  expect((await readWith(readJournal, file)).entries).toMatchObject([{ goods }]);
});

test('corrigenda are read up to the next section, and only plain words change a mark or class', async () => {
  const { batches, remarks } = await readWith(
    readJournal,
    await madeUpJournal([
      { lines: ['CORRIGENDA', '11620', 'REGISTERED TRADEMARK APPLICATIONS', '11621-11689'] },
      {
        lines: [
          'CORRIGENDA',
          '7100001 - The mark should be read as “LAXMI GOLD”, and is associated with',
          '6100009 of the same applicant.',
          '2. 7100002 - Class should be read as 35. The mark shall be read as a whole.',
          '7100005 - The proprietor of the said trade mark should be read as "ASHA FOODS".',
          '7100006 - The user date in this class should be read as 01/04/2010.',
          '7100007 - The name of the trademark should be read as "ASHA".',
        ],
      },
      {
        lines: [
          'The advertisement of application Nos. 7100003 and 7100004 is treated as cancelled.',
          'Following Trade Mark applications have been Registered',
          '5000001 5000002',
        ],
      },
      { lines: ['5000003 5000004'] },
      { lines: ['CORRIGENDUM', 'The last mark on page 12 is withdrawn.'] },
    ]),
  );
  expect(batches[0].corrigenda).toMatchObject([
    { applicationNo: '7100001', journalNo: 2290, mark: 'LAXMI GOLD', niceClass: null },
    { applicationNo: '7100002', mark: null, niceClass: 35 },
    { applicationNo: '7100005', mark: null },
    { applicationNo: '7100006', niceClass: null },
    { applicationNo: '7100007', mark: 'ASHA' },
    { applicationNo: '7100003', words: expect.stringMatching(/^The advertisement .* cancelled\.$/) },
    { applicationNo: '7100004', mark: null, niceClass: null },
  ]);
  expect(remarks.map(({ kind }) => kind)).toEqual(['other', 'corrigenda', 'corrigenda', 'other', 'unread']);
});

test('a logo is read in Devanagari too, with its last vowel sign', async () => {
  expect(await readLogo(await madeUpLogo('राजहंस मसाले'))).toMatchObject({ mark: 'राजहंस मसाले' });
});

test('a PDF that was cut short is refused', async () => {
  const file = await madeUpJournal([{ applicationNo: '7100001', logo }]);
  await expect(readWith(readJournal, file.slice(0, 3000))).rejects.toThrow('damaged or incomplete');
});

test('words are mended where a PDF splits, overprints or reorders them', () => {
  const piece = (text, x, width) => ({ text, x, width, y: 100, size: 10, font: 'a' });
  const pieces = [piece('ATE', 74, 20), piece('PRIV', 50, 24), piece('LTD', 97, 20), piece('LTD', 97.3, 20)];
  expect(pageTextOf({ number: 1, width: 595, height: 842 }, pieces).lines[0].text).toBe('PRIVATE LTD');
  expect(tidyText('िशव\0 चााय')).toBe('शिव चाय');
  expect(['िशव', 'A\0B', 'शिव चाय'].map(isGarbled)).toEqual([true, true, false]);
});

test.each([
  ['Series t rade mark u/s 15 of T rade Marks Act, 1999', 10, ''],
  ['COLLECTIVE MARKET', 24, 'COLLECTIVE MARKET'],
])('labels are known with their words split, and “%s” is told from a note', (above, size, mark) => {
  const pieces = [
    'T rade Marks Jour nal No: 2291 , 14/12/2026 Cl ass 1',
    above,
    '7100001 04/03/2025',
    'RIVAL FOODS LLP',
    'Pro posed to be U sed',
    'Manures',
  ].map((text, at) => ({ text, x: 58, y: 50 + 30 * at, width: 200, size: at === 1 ? size : 10, font: 'a' }));
  const page = pageTextOf({ number: 1, width: 595, height: 842 }, pieces);
  expect(plainLayout.read([page])).toMatchObject({ mark, journalNo: 2291, classes: [1], goods: 'Manures' });
});

test('a table of register entries gives its good rows and names the fault in each other', async () => {
  const { entries, remarks } = await readWith(
    readRegisterTable,
    [
      'Search result',
      'S.No;TM Application No.;TM Applied For;Class;Date of Application;Proprietor name;Status;Journal no;Journal date',
      '1;51,23,456;कमल;Class 35 & 9;5-Mar-21;Kamal Traders;Registered;2053;N/A',
      '2;5123457;NIL;30;;-;Advertised;2290;07/12/2026',
      '3;5123458;Lotus;46;;;;;',
      '4;5.12E+06;Lotus;3;;;;;',
      '5;5123459;Lotus;3;31/02/2021;;;;',
      '6;5.123461E+06;Lotus;3;;;;2 290;07/12/2026',
      '7;TM No. ５１２３４６２;Lotus;3;;;;;',
    ].join('\r\n'),
  );
  expect(entries).toMatchObject([
    {
      applicationNo: '5123456',
      mark: 'कमल',
      classes: [9, 35],
      filedOn: '2021-03-05',
      status: 'Registered',
      journalNo: null,
    },
    { mark: 'NIL', proprietor: '', filedOn: null, journalNo: 2290, publishedOn: '2026-12-07' },
    { applicationNo: '5123461', journalNo: 2290 },
    { applicationNo: '5123462' },
  ]);
  expect(remarks.map(({ position, reason }) => `${position} ${reason}`)).toEqual([
    '5 Class “46”: Class must be 1–45',
    expect.stringMatching(/^6 Application number .* rounded/),
    expect.stringMatching(/^7 Filing date “31\/02\/2021”/),
  ]);
  const multiClass =
    'Number,Mark,Class,Goods\n1,A,99,Cl.3;Soap. Cl.35;Retail of goods in class 25; advertising';
  expect((await readWith(readRegisterTable, multiClass)).entries).toMatchObject([{ classes: [3, 35] }]);
  await expect(readWith(readRegisterTable, 'Number,Mark,Class,Filed\n1,A,3,03/25/2021')).rejects.toThrow(
    'month first',
  );
});

test('a month-first column is refused, though the other column’s dates are day first', async () => {
  const rows = ['12/9/2022', '9/17/2022', '8/25/2023'].map(
    (filed, at) => `${at + 1},A,3,${filed},2179,21/10/2024`,
  );
  const table = ['Number,Mark,Class,Filed,Journal,Journal date', ...rows].join('\n');
  await expect(readWith(readRegisterTable, table)).rejects.toThrow(
    'month first, such as 9/17/2022 on line 3',
  );
});
