import { createThrowAwayDatabase } from '@mohar/dev/database';
import { prepareMark } from '@mohar/domain/similarity/prepare-mark';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { openDatabase } from '../platform/database';
import { openPool } from '../platform/pool';
import { migrate } from '../platform/migrate';
import { addRegisterEntries } from './add-register-entries';
import { registerCoverage } from './register-coverage';
import { finishRegisterImport, startRegisterImport } from './register-imports';
import { probesFor, searchKeysOf } from './search-keys';
import { searchRegister } from './search-register';
import { worded } from '@mohar/domain/wording/worded';

const scratch = await createThrowAwayDatabase();
const pool = openPool(scratch.url, 4, () => undefined);
await migrate(pool);
const db = openDatabase(pool);
const NOW = new Date('2026-06-01T06:00:00Z');
const CSV = { source: 'csv' };

beforeEach(() => sql`truncate register_imports, register_keys cascade`.execute(db));
afterAll(() => pool.end().then(scratch.drop));

const journal = (journalNo, publishedOn = '2026-01-05') => ({ source: 'journal', journalNo, publishedOn });
const numbered = (marks, classes = [30]) =>
  marks.map((mark, at) => ({ applicationNo: `${classes[0]}0${at}`, mark, classes }));
const marksFor = async (search) => (await searchRegister(db, search)).map((match) => match.mark);

async function importFile(file, entries, { state = 'done', now = NOW } = {}) {
  const importId = await startRegisterImport(db, file, now);
  const added = await addRegisterEntries(db, importId, entries);
  await finishRegisterImport(db, importId, state, now);
  return added;
}

describe('importing', () => {
  const entry = { applicationNo: '7000001', mark: 'VELMORA', classes: [30] };

  test('adds nothing twice, even from two imports at once', async () => {
    const entries = numbered(Array.from({ length: 600 }, (_, at) => `VELMORA ${at}`));
    const added = await Promise.all([
      importFile(journal(2300), entries),
      importFile(journal(2300), entries.toReversed()),
    ]);
    expect(added[0] + added[1]).toBe(600);
    expect(await importFile(journal(2300), entries)).toBe(0);
    expect(await registerCoverage(db)).toMatchObject({ entries: 600, journalIssues: 1 });
  });

  test('a mark advertised again is a new entry, but one search result with the latest facts', async () => {
    const pictureId = crypto.randomUUID();
    await db
      .insertInto('files')
      .values({ id: pictureId, storageKey: pictureId, sizeBytes: 1, keyId: 'key' })
      .execute();
    await importFile(journal(2310, '2026-03-16'), [{ ...entry, journalPage: 9, status: 'Advertised' }]);
    await importFile(journal(2300), [{ ...entry, journalPage: 4, goods: 'Tea', pictureId }]);
    await importFile(CSV, [{ ...entry, status: 'Objected' }], { now: new Date('2025-01-01') });
    const facts = {
      journalNo: 2310,
      journalPage: 9,
      publishedOn: '2026-03-16',
      goods: 'Tea',
      pictureId,
    };
    expect(await searchRegister(db, { text: 'Velmora' })).toMatchObject([{ ...facts, status: 'Advertised' }]);

    await importFile(CSV, [{ ...entry, status: 'Opposed' }]);
    expect(await searchRegister(db, { text: 'Velmora' })).toMatchObject([{ ...facts, status: 'Opposed' }]);
    expect((await registerCoverage(db)).entries).toBe(3);
  });

  test('joins an application that is listed once for each class', async () => {
    const rows = [
      { ...entry, goods: 'Tea' },
      { ...entry, classes: [9], goods: 'Phones' },
    ];
    expect([await importFile(CSV, rows), await importFile(CSV, rows)]).toEqual([1, 0]);
    expect(await searchRegister(db, { text: 'Velmora', classes: [9], onlyTheseClasses: true })).toMatchObject(
      [{ classes: [9, 30], goods: 'Tea; Phones' }],
    );
  });

  test('words read from a picture fill a blank and give way to typed ones', async () => {
    const read = { ...entry, mark: 'VELM0RA', readFromPicture: true };
    await importFile(journal(2300), [{ ...entry, mark: '' }]);
    expect(await marksFor({ text: 'Velmora' })).toEqual([]);
    await importFile(journal(2300), [read]);
    expect(await searchRegister(db, { text: 'Velmora' })).toMatchObject([read]);
    await importFile(journal(2300), [entry, read]);
    expect(await searchRegister(db, { text: 'Velmora' })).toMatchObject([
      { ...entry, readFromPicture: false },
    ]);
  });

  test('refuses a class that does not exist, and keeps nothing of that batch', async () => {
    await expect(importFile(CSV, [entry, ...numbered(['OTHER'], [46])])).rejects.toThrow('classes_check');
    expect(await marksFor({ text: 'Velmora' })).toEqual([]);
  });
});

describe('searching', () => {
  test('finds each kind of likeness among more marks than a search reads', async () => {
    const syllables = 'ba ke di fo gu ja li mo nu pa re si to vu za'.split(' ');
    const crowd = syllables.flatMap((a) => syllables.flatMap((b) => syllables.map((c) => `${a}${b}n${c}`)));
    const wanted = {
      Lakshmivan: 'LAXMIWAN',
      Kamalini: 'कमलिनी',
      गुलबहार: 'GULBAHAR',
      Thangamalar: 'தங்கமலர்',
      Zorvath: 'SHREE ZORVATH FOODS PVT. LTD.',
      Drindlewick: 'BRINDLEWICK',
      'Tarn Quillo': 'QUILLO TARN',
      'Blue Fennick': 'BLUEFENNICK',
      Ombrelquanto: 'OMBREL',
      Peacock: 'MAYUR',
      'Opton Group': 'OPTION GROUP',
      'Shree Habun': 'SHREE HANUN',
    };
    const further = { Kindpan: 'MANKIND', Artistry: 'ARTIZE', 'Wow Punjabi': 'WOW! MOMO' };
    await importFile(CSV, numbered([...crowd, ...Object.values({ ...wanted, ...further })]));
    for (const [text, mark] of Object.entries(further))
      expect(await marksFor({ text, classes: [30], limit: 10 })).toContain(mark);
    for (const [text, mark] of Object.entries(wanted)) {
      expect((await marksFor({ text }))[0]).toBe(mark);
      expect((await marksFor({ text, classes: [30], onlyTheseClasses: true }))[0]).toBe(mark);
    }
  });

  test.each([
    ['Med Engineering Works', 'SMED ENGINEERING WORKS'],
    ['Shinplus Pharmaceuticals', 'SHIN PHARMACEUTICALS'],
    ['Shree Habu', 'SHREE HANU'],
    ['Signfinance and Leasing', 'SIGN FINANCE AND LEASING'],
    ['P Sure', 'SURE P'],
    ['Tarn Fennick Quillo', 'QUILLO TARN FENNICK'],
  ])('%s asks for a key of %s exactly, so that no crowd can hide it', (ours, theirs) => {
    const [query, mark] = [ours, theirs].map((text) => prepareMark({ text, classes: [] }));
    const { exact } = probesFor(query, 0);
    expect(searchKeysOf(mark).some(({ key, rest }) => rest === 0 && exact.includes(key))).toBe(true);
  });

  test('lists the same and related classes first, however many other classes hold the name', async () => {
    await importFile(CSV, [
      ...numbered(Array(700).fill('VELMORA'), [12]),
      ...numbered(['VELMORAH'], [29]),
      ...numbered(['VELMORRA'], [30]),
    ]);
    const found = await searchRegister(db, { text: 'Velmora', classes: [30], limit: 3 });
    expect(found.map((match) => match.classRelation)).toEqual(['same', 'related', 'unrelated']);
    expect(worded(found[0].reasons)).toEqual([
      'They sound the same',
      'Only one letter differs',
      'Both are in class 30',
    ]);
    expect(await marksFor({ text: 'Velmora', classes: [30], onlyTheseClasses: true })).toEqual(['VELMORRA']);
  });

  test('takes any text as text', async () => {
    const odd = [`O'KANE "{x}" \\ 100%_`, '𠮷野家'.repeat(9), 'ab'.repeat(3000)];
    await importFile(CSV, numbered(odd));
    for (const text of odd) expect(await marksFor({ text })).toEqual([text]);
    for (const text of ['', ' ®!? ', '\0', 'Quorvane']) expect(await marksFor({ text })).toEqual([]);
  });
});

test('coverage says what was imported and which issues are missing', async () => {
  expect(await registerCoverage(db)).toMatchObject({ entries: 0, latestJournal: null, lastImportedAt: null });
  await importFile(journal(2300), numbered(['VELMORA']));
  await importFile(journal(2301), [], { state: 'failed' });
  await importFile(journal(2303), []);
  await importFile(journal(2305, '2026-02-09'), numbered(['OMBREL']));
  expect(await registerCoverage(db)).toEqual({
    entries: 2,
    journalIssues: 3,
    firstJournal: { journalNo: 2300, publishedOn: '2026-01-05' },
    latestJournal: { journalNo: 2305, publishedOn: '2026-02-09' },
    missingJournals: [
      { from: 2301, to: 2302 },
      { from: 2304, to: 2304 },
    ],
    partJournals: [],
    lastImportedAt: NOW,
  });
});
