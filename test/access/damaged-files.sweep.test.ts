import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { classesApi } from '@mohar/domain/classes/contract';
import { Refusal } from '@mohar/domain/contract/refusal';
import { documentsApi } from '@mohar/domain/documents/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { readJournal } from '@mohar/server/src/journal/reader/read-journal';
import { readRegisterTable } from '@mohar/server/src/journal/reader/read-register-table';
import { addRegisterEntries } from '@mohar/server/src/register/add-register-entries';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { bytesOf, sampleMp3, samplePdf, samplePng } from '../support/documents';
import { madeUpJournal, madeUpLogo } from '../support/journal';
import { serverForFile } from '../support/server-for-file';
import { advertise } from '../support/watch';
import { workbook } from '../support/workbook';
import { EFFORT, oddCell, SEED } from './odd-values';

vi.setConfig({ testTimeout: 60_000 * EFFORT });

const server = await serverForFile();
const folder = await mkdtemp(join(tmpdir(), 'mohar-test-'));
afterAll(() => rm(folder, { recursive: true }));

const PORTFOLIO = [
  ['Type', 'Brand', 'Reg. No.', 'Class', 'Filed on', 'Registered on', 'Valid till', 'Paid until'],
  ['Trade Mark', 'चाय Point', '4123456', '30', '04/11/2019', '05/03/2021', '04/11/2029', ''],
  ['Patent', 'Solar dryer', '412345', '', '01/02/2018', '01/06/2021', '', '01/02/2028'],
];
const ENTRIES = [
  ['Application No', 'Mark', 'Class', 'Date of Application', 'Proprietor', 'Journal no', 'Journal date'],
  ['5123456', 'कमल', '35 & 9', '05/03/2021', 'Kamal Traders', '2290', '07/12/2026'],
];
const TERMS = [
  ['class', 'term'],
  ['30', 'masala tea'],
];

/** Cut short, or with stretches overwritten, dropped or put in. */
function damaged(whole) {
  const place = fc.noBias(fc.nat(whole.length));
  const bytes = fc.oneof(
    fc.uint8Array({ minLength: 1 }),
    oddCell.map((text) => Buffer.from(text)),
  );
  const wound = fc.tuple(place, bytes, fc.constantFrom(undefined, undefined, 0, 300));
  const hurt = (file, [at, patch, dropped = patch.length]) =>
    Buffer.concat([file.subarray(0, at), patch, file.subarray(at + dropped)]);
  return fc.oneof(
    place.map((at) => whole.subarray(0, at)),
    {
      weight: 4,
      arbitrary: fc.array(wound, { minLength: 1, maxLength: 5 }).map((wounds) => wounds.reduce(hurt, whole)),
    },
  );
}

const csvOf = (rows) =>
  Buffer.from(rows.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`)).join('\n'));

async function tableFiles([header, ...rows]) {
  const wholes = [csvOf([header, ...rows]), await workbook({ Sheet: [header, ...rows] })];
  const mostlyKept = (cell) => fc.oneof({ weight: header.length, arbitrary: fc.constant(cell) }, oddCell);
  const oddRows = [...rows, ...rows, ...rows].map((cells) => fc.tuple(...cells.map(mostlyKept)));
  return {
    wholes,
    broken: fc.oneof(...wholes.map(damaged), fc.tuple(fc.constant(header), ...oddRows).map(csvOf)),
  };
}

async function binaryFiles(...files) {
  const wholes = await Promise.all(files.map(async (file) => bytesOf(await file)));
  return { wholes, broken: fc.oneof(...wholes.map(damaged)) };
}

/** `read` gives how much it found. A whole file must yield something, and a broken one may also be refused. */
async function expectReadOrRefused({ wholes, broken }, read) {
  for (const whole of wholes) expect(await read(whole)).toBeGreaterThan(0);
  const property = fc.asyncProperty(broken, async (bytes) => {
    await read(bytes).catch((error) => {
      if (!(error instanceof Refusal) || error.status >= 500) throw error;
    });
  });
  await fc.assert(property, { seed: SEED, numRuns: 25 * EFFORT, timeout: 20_000, endOnFailure: true });
}

/** Runs a reader here, where a fault shows as itself and not as a crash of the reader's own process. */
async function importerWith(reader) {
  const importId = await advertise(server, []);
  return async (bytes) => {
    const path = join(folder, importId);
    await writeFile(path, bytes);
    const handle = await open(path);
    const found = [];
    try {
      for await (const { entries } of reader(handle.fd, 0, server.clock.now())) found.push(...entries);
    } finally {
      await handle.close();
    }
    await addRegisterEntries(server.db, importId, found);
    return found.length;
  };
}

test('a damaged Journal is read in part or refused', async () => {
  const pages = [
    { applicationNo: '7000001', mark: 'KAVERI' },
    { applicationNo: '7000002', logo: await madeUpLogo() },
    { applicationNo: '7000003', mark: 'LOTUS', goods: { 3: 'Soaps', 35: 'Retail' } },
  ];
  const journals = ['plain', 'table'].map((layout) =>
    madeUpJournal(pages, { layout, publishedOn: '2026-12-07' }),
  );
  await expectReadOrRefused(await binaryFiles(...journals), await importerWith(readJournal));
});

test('a damaged table of register entries is read in part or refused', async () => {
  await expectReadOrRefused(await tableFiles(ENTRIES), await importerWith(readRegisterTable));
});

test('a damaged portfolio is imported in part or refused', async () => {
  await expectReadOrRefused(await tableFiles(PORTFOLIO), async (bytes) => {
    const owner = await server.applicant();
    return (await owner.call(portfolioApi.import, { file: new File([bytes], 'marks') })).counts.ready;
  });
});

test('a damaged list of class terms is imported or refused', async () => {
  const admin = await server.admin();
  await expectReadOrRefused(
    await tableFiles(TERMS),
    async (bytes) =>
      (await admin.call(classesApi.importTerms, { file: new File([bytes], 'terms') })).importedTerms,
  );
});

test('a damaged document is stored or refused', async () => {
  const owner = await server.applicant();
  await expectReadOrRefused(
    await binaryFiles(samplePdf(), samplePng(), sampleMp3({ sizeBytes: 1000 })),
    async (bytes) =>
      (await owner.call(documentsApi.upload, { file: new File([bytes], 'scan') })).document.sizeBytes,
  );
});
