import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createThrowAwayDatabase, runSql } from '@mohar/dev/database';
import { DEMO_PEOPLE } from '@mohar/dev/demo/logins';
import { addPeople } from '@mohar/dev/demo/people';
import { localSettings } from '@mohar/dev/settings';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { createDiskStorage } from '@mohar/server/adapters/disk-storage';
import { compile } from '@mohar/server/compile';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { Client } from '../support/client';
import { bytesOf, download, samplePdf, upload } from '../support/documents';
import { startSmsGateway, startSmtpServer } from '../support/gateways';
import { productionEnvironment, runNode, runScript } from '../support/production';
import { freePort, startTestServer } from '../support/server';
import { facts, frozenDatabase } from './frozen';

const ROOT = join(import.meta.dirname, '../..');
const PATIENCE = { timeout: 120_000 };

const folder = await mkdtemp(join(tmpdir(), 'mohar-operator-'));
const [gateway, smtp] = await Promise.all([startSmsGateway(), startSmtpServer()]);
afterAll(() => Promise.all([rm(folder, { recursive: true }), gateway.close(), smtp.close()]));
await compile('main.ts', join(folder, 'server/dist'));
for (const part of ['node_modules', 'server/node_modules', 'server/migrations', 'server/package.json'])
  await symlink(join(ROOT, part), join(folder, part));

async function settingsFor(databaseUrl) {
  const given = { databaseUrl, port: await freePort(), smsUrl: gateway.url, smtpUrl: smtp.url };
  return { ...productionEnvironment(given), FILE_KEYS: localSettings('', '').fileKeys[0].toString('base64') };
}

function startProduction(settings) {
  const run = runNode(['server/dist/main.js'], settings, folder);
  onTestFinished(() => run.child.kill('SIGKILL') && run.exitCode);
  return run;
}

async function refusalOfStart(settings) {
  const run = startProduction(settings);
  expect(await run.exitCode).toBe(1);
  return run.output;
}

async function testServer(options) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

test('production refuses a database that `npm run dev` has used, or a later release', PATIENCE, async () => {
  const server = await testServer();
  const settings = await settingsFor(server.settings.databaseUrl);
  await addPeople(server.beginWork());
  expect(await refusalOfStart(settings)).toMatch(/npm run dev.*test logins/);

  await runSql(settings.DATABASE_URL, `insert into kysely_migration values ('9999-later.sql', '2199-01-01')`);
  expect(await refusalOfStart(settings)).toMatch(/^A later release of Mohar has upgraded this database/);
});

test(
  "0.1.0's test logins stop the start until closed; then it recounts, and reports lost files",
  PATIENCE,
  async () => {
    const database = await frozenDatabase();
    onTestFinished(database.drop);
    const settings = await settingsFor(database.url);
    await runSql(
      database.url,
      `update deadlines set counted_on = '2027-06-02' where rule = 'counter_statement'`,
    );
    expect(await refusalOfStart(settings)).toContain(DEMO_PEOPLE.admin.email);

    expect(await runScript(['server/ops.ts', 'close-test-logins'], settings)).toContain(
      'Closed 5 test logins',
    );
    const production = startProduction(settings);
    const counted = `select counted_on::text from deadlines where rule = 'counter_statement'`;
    await vi.waitFor(
      async () => expect(await runSql(database.url, counted)).toEqual([{ counted_on: '2027-05-02' }]),
      { timeout: 30_000, interval: 250 },
    );
    expect(production.output).toMatch(/"level":50.*stored files are missing.*check-storage/);
    const statusOf = async ({ token }) =>
      (await new Client(settings.PUBLIC_URL, token).fetch(accountsApi.me)).status;
    expect(await statusOf(facts.people.owner)).toBe(200);
    expect(await statusOf(facts.people.longTimeExpert)).toBe(401);
  },
);

test('a setting that .env would cut at a # stops the start', PATIENCE, async () => {
  await writeFile(join(folder, '.env'), 'SELLER_ADDRESS=Office #12, MG Road, Bengaluru 560001\n');
  onTestFinished(() => rm(join(folder, '.env')));
  const { SELLER_ADDRESS, ...others } = await settingsFor((await testServer()).settings.databaseUrl);
  expect(await refusalOfStart(others)).toMatch(/SELLER_ADDRESS: single quotes/);
});

test.skipIf(!which.sync('pg_dump', { nothrow: true }))(
  "the guide's backup, run twice on a linked folder, restores every file",
  PATIENCE,
  async () => {
    const guide = await readFile(join(ROOT, 'docs/operators-guide.md'), 'utf8');
    const [backUp, restore] = guide.split('## Back up and restore')[1].match(/(?<=```sh\n).*?(?=```)/gs);
    const [disk, link, newDisk] = ['disk', 'link to disk', 'new disk'].map((name) => join(folder, name));
    await mkdir(disk);
    await symlink(disk, link);
    const server = await testServer({ ports: { storage: createDiskStorage(link) } });
    const env = {
      ...process.env,
      ...(await settingsFor(server.settings.databaseUrl)),
      BACKUP_DIR: join(folder, 'our backups'),
    };
    const type = (commands, settings) =>
      promisify(execFile)('sh', ['-c', commands], { cwd: ROOT, env: { ...env, ...settings } });

    const owner = await server.applicant();
    const papers = [];
    for (const name of ['Monday.pdf', 'Tuesday.pdf']) {
      const file = samplePdf({ name });
      papers.push({ ...(await upload(owner, file)), bytes: await bytesOf(file) });
      await type(backUp, { STORAGE_DIR: link });
    }
    await expect(type(backUp, { STORAGE_DIR: join(folder, 'not mounted') })).rejects.toThrow();

    const database = await createThrowAwayDatabase();
    const restoredTo = { DATABASE_URL: database.url, STORAGE_DIR: newDisk };
    expect((await type(restore, restoredTo)).stdout).toContain('Whole: 2.');
    const restored = await testServer({
      existing: { database, now: new Date().toISOString() },
      ports: { storage: createDiskStorage(newDisk) },
    });
    for (const { id, bytes } of papers) expect(await download(owner.via(restored), id)).toEqual(bytes);

    const [{ key }] = await runSql(
      database.url,
      `select storage_key as key from files join documents on file_id = files.id where name = 'Tuesday.pdf'`,
    );
    await createDiskStorage(newDisk).delete(key);
    await expect(type('npm run ops -- check-storage', restoredTo)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`${key}: “Tuesday.pdf”, of user ${owner.id}`),
    });
  },
);
