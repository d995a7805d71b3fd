import { clientsApi } from '@mohar/domain/clients/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { firmSheet, sheetClient } from '@mohar/test/support/portfolio';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { importJob } from './write-import';

vi.setConfig({ testTimeout: 120_000 });
const server = await serverForFile();
const ROWS = 1020;
let sheets = 0;

// Stands for a server that was cut off after the first batch: the import's job does not run until it is released.
await sql`
  create function stall() returns trigger language plpgsql as $$ begin
    new.run_at = now() + interval '1 day'; return new;
  end $$;
  create trigger stall before insert on graphile_worker._private_jobs
    for each row when (new.payload ->> 'importId' is not null) execute function stall()`.execute(server.db);

async function resume() {
  await sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where task_identifier = ${importJob.name}), run_at := now())`.execute(
    server.db,
  );
  await server.settle();
}

const fileOf = (rows) => new File([rows.map((row) => row.join()).join('\n')], 'docket.csv');

async function cutOffImport() {
  const expert = await server.expert();
  const [header, ...body] = firmSheet(++sheets * ROWS, [''], dayInIndia(server.clock.now()));
  const rows = body.slice(-ROWS);
  const sheet = { file: fileOf([header, ...rows]), query: { background: true } };
  expect((await expert.call(portfolioApi.import, sheet)).runningId).not.toBeNull();
  const latest = async () => (await expert.call(portfolioApi.imports)).items[0];
  const matters = () =>
    server.db
      .selectFrom('matters')
      .selectAll()
      .where(
        'title',
        'in',
        rows.map((row) => row[4]),
      )
      .execute();
  return { expert, header, rows, sheet, latest, matters, lastClient: sheetClient((sheets * ROWS) / 6 - 1) };
}

test('an import that is cut off shows its progress and finishes, and repeating it doubles nothing', async () => {
  const { expert, header, rows, sheet, latest, matters } = await cutOffImport();
  expect(await latest()).toMatchObject({ total: ROWS, added: 1000, waiting: 20 });
  expect((await expert.refusal(portfolioApi.import, sheet)).code).toBe('import_running');
  await (await server.expert()).call(portfolioApi.import, { file: fileOf([header, rows.at(-1)]) });

  await resume();
  expect(await latest()).toMatchObject({ total: ROWS, added: ROWS - 1, waiting: 0 });
  expect((await expert.call(portfolioApi.import, sheet)).counts.known).toBe(ROWS);
  expect(await matters()).toHaveLength(ROWS);
});

test('undoing an import that is still running leaves none of its matters or clients', async () => {
  const { expert, latest, matters } = await cutOffImport();
  await expert.call(portfolioApi.undo, { params: { portfolioImportId: (await latest()).id } });
  await resume();
  expect([await matters(), (await expert.call(clientsApi.list)).items]).toEqual([[], []]);
});

test('a client who joins during an import gets the rows that were still waiting', async () => {
  const { expert, matters, lastClient } = await cutOffImport();
  const owner = await server.applicant(lastClient);
  const [client] = (await expert.call(clientsApi.list, { query: { search: lastClient.phone } })).items;
  await expert.call(clientsApi.invite, { params: { clientId: client.id }, body: {} });
  await resume();
  expect((await matters()).filter(({ userId }) => userId === owner.id)).toHaveLength(6);
});

test('an update that is still waiting leaves a later correction alone', async () => {
  const owner = await server.applicant();
  const sheet = (expiry) => ({
    file: fileOf([
      ['Trademark', 'Number', 'Class', 'Registration date', 'Expiry date'],
      ...Array.from({ length: 12 }, (_, at) => [`Mark ${at}`, 3_500_000 + at, 30, '10/01/2018', expiry]),
    ]),
    query: { update: true, background: true },
  });
  await owner.call(portfolioApi.import, sheet('10/01/2028'));
  await owner.call(portfolioApi.import, sheet('11/01/2028'));
  const last = server.db.selectFrom('matters').select(['id', 'expiresOn']).where('title', '=', 'Mark 11');
  server.clock.advance(1000);
  await owner.call(renewalsApi.correct, {
    params: { matterId: (await last.executeTakeFirst()).id },
    body: {
      type: 'trademark',
      title: 'Mark 11',
      registrationNo: '3500011',
      niceClass: 30,
      registeredOn: '2018-01-10',
      expiresOn: '2028-01-12',
    },
  });
  await resume();
  expect((await last.executeTakeFirst()).expiresOn).toBe('2028-01-12');
  expect((await owner.call(portfolioApi.imports)).items[0]).toMatchObject({
    total: 12,
    updated: 11,
    waiting: 0,
  });
});
