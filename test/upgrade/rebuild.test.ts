import { readFile } from 'node:fs/promises';
import { days } from '@mohar/domain/docket/rule';
import { RULES } from '@mohar/domain/docket/rules';
import { nameCheckApi } from '@mohar/domain/name-check/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { fingerprintRules } from '@mohar/server/compile';
import { DERIVATIONS } from '@mohar/server/src/derivations';
import { rebuildChanged } from '@mohar/server/src/platform/derivations';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { newsFor } from '../support/docket';
import { facts, readEveryRow, upgradedServer } from './frozen';
import { losses, oneOfEach } from './losses';

const { server, people } = await upgradedServer();
const { owner, expert, phoneOnly } = people;
const { records } = facts;
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const run = async (statement) => (await statement.execute(server.db)).rows;
const running = async (matterId) =>
  (await owner.call(overviewApi.matter, { params: { matterId } })).docket.running;

/** As a server does when it starts with new code behind this derivation. */
function restart(
  name,
  { fingerprint = crypto.randomUUID(), derive = DERIVATIONS[name], signal = undefined } = {},
) {
  const rebuilding = { beginWork: server.beginWork, log: server.http.log, signal };
  return rebuildChanged(rebuilding, { [name]: derive }, { [name]: fingerprint });
}

async function newsFromNow(person) {
  const news = newsFor(person);
  await news();
  return news;
}

test('a changed rule changes the fingerprint of what follows from it, with no number to raise', async () => {
  const before = await fingerprintRules();
  expect(Object.keys(before).sort()).toEqual(Object.keys(DERIVATIONS).sort());
  async function changedBy(filter, from, to) {
    const edit = async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replace(from, to),
      loader: 'ts',
    });
    const after = await fingerprintRules([
      { name: 'edit', setup: (build) => build.onLoad({ filter }, edit) },
    ]);
    return Object.keys(after).filter((name) => after[name] !== before[name]);
  }
  const byPeriod = await changedBy(/domain.docket.*\.ts$/, 'OPPOSITION_MONTHS = 4', 'OPPOSITION_MONTHS = 3');
  expect(byPeriod).toEqual(expect.arrayContaining(['derive-deadlines', 'derive-watch-days']));
  expect(byPeriod).not.toContain('derive-search-keys');
  expect(await changedBy(/trade-words\.ts$/, 'textile', 'weave')).toContain('derive-search-keys');
  expect(await changedBy(/domain.docket.rules\.ts$/, /^/, '// A comment.\n')).toEqual([]);
});

test('a rebuild that finds nothing to change changes nothing', async () => {
  const { derivations, ...before } = await readEveryRow(server.settings.databaseUrl);
  for (const name of Object.keys(DERIVATIONS)) await restart(name);
  const after = await readEveryRow(server.settings.databaseUrl);
  expect(oneOfEach(losses(before, after, 'rebuilt'))).toEqual([]);
  expect(after.notifications).toHaveLength(before.notifications.length);
});

test('a changed period moves deadlines, once for two servers, and leaves an override standing', async () => {
  const news = await Promise.all([owner, expert].map(newsFromNow));
  vi.spyOn(RULES.counter_statement.period, 'end').mockImplementation(days(45).end);
  vi.spyOn(RULES.examination_reply.period, 'end').mockImplementation(days(20).end);
  await Promise.all([1, 2].map(() => restart('derive-deadlines', { fingerprint: 'shorter periods' })));

  expect(await running(records.opposedId)).toContainEqual(
    expect.objectContaining({ rule: 'counter_statement', dueOn: '2027-04-16' }),
  );
  expect(await running(records.objectedId)).toContainEqual(
    expect.objectContaining({
      id: records.overriddenDeadlineId,
      countedOn: '2027-03-21',
      dueOn: '2027-03-07',
    }),
  );
  for (const read of news) {
    const told = await read();
    expect(told).toHaveLength(2);
    expect(told).toContainEqual(
      expect.stringMatching(/Monsoon Mug.*has moved from 2 May 2027 to 16 Apr 2027/s),
    );
    expect(told).toContainEqual(expect.stringMatching(/stays on 7 Mar 2027.*now give 21 Mar 2027/));
  }
});

test('last days to oppose and their reminders follow the rules, and are announced', async () => {
  const alerts = sql`select oppose_by, remind_on from alerts where watch_id = ${records.watchId} order by id`;
  const right = await run(alerts);
  const news = await newsFromNow(owner);
  await run(
    sql`update alerts set oppose_by = oppose_by + 31, remind_on = remind_on + 31 where watch_id = ${records.watchId}`,
  );
  await restart('derive-watch-days');
  expect(await run(alerts)).toEqual(right);
  expect(await news()).toEqual([
    expect.stringContaining('oppose “Cauvery” has moved from 2 Aug 2027 to 2 Jul 2027'),
  ]);
});

test('renewal dates and reminders follow the rules, with one notice for an owner', async () => {
  const schedules = sql`select * from renewal_schedules where user_id = ${phoneOnly.id} order by matter_id`;
  const right = await run(schedules);
  const news = await newsFromNow(phoneOnly);
  await run(
    sql`update renewal_schedules set restorable_until = '2029-01-01', remind_on = '2028-01-01' where user_id = ${phoneOnly.id}`,
  );
  await restart('derive-schedules');
  expect(await run(schedules)).toEqual(right);
  expect(await news()).toEqual([
    expect.stringContaining('restore Deccan Dew (class 30) has moved from 1 Jan 2029 to 27 Mar 2028'),
  ]);
});

test('marks filed under other keys are found again, and the old keys go', async () => {
  const keys = sql`select * from register_keys order by application_no, class, key, rest`;
  const right = await run(keys);
  const check = async () =>
    JSON.stringify(await owner.call(nameCheckApi.check, { body: { markText: 'Lotus Leef', niceClass: 3 } }));
  await run(sql`update register_keys set key = 'old' || key`);
  await run(sql`delete from register_keys where application_no = '5223456'`);
  expect(await check()).not.toContain('Lotus Leaf');
  await restart('derive-search-keys');
  expect(await check()).toContain('Lotus Leaf');
  expect(await run(keys)).toEqual(right);
});

test('a rebuild resumes after a stop or a failure, and is not repeated once done', async () => {
  const alarm = vi.spyOn(server.http.log, 'error').mockReturnValue();
  const stopping = new AbortController();
  const batches = [];
  async function derive(_work, cursor) {
    batches.push(cursor);
    if (batches.length === 2) stopping.abort();
    if (batches.length === 3) throw new Error('Connection lost');
    return cursor === '3' ? null : String(Number(cursor) + 1);
  }
  await restart('counting', { fingerprint: 'same', derive, signal: stopping.signal });
  expect(batches).toEqual([null, '1']);
  await restart('counting', { fingerprint: 'same', derive });
  await restart('counting', { fingerprint: 'same', derive });
  expect(batches).toEqual([null, '1', '2', '2', '3']);
  expect(alarm).toHaveBeenCalledTimes(1);
});

test('an owner with only a mobile number hears of a moved date by SMS', async () => {
  await run(sql`update renewal_schedules set due_on = due_on + 9 where user_id = ${phoneOnly.id}`);
  await restart('derive-schedules');
  await server.jobs.start({ scheduleSweeps: false });
  await server.settle();
  expect(server.inbox.messages).toContainEqual(
    expect.objectContaining({
      to: phoneOnly.user.phone,
      text: expect.stringContaining('see the ChangedDate'),
    }),
  );
});
