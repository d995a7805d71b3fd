import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { docketApi } from '@mohar/domain/docket/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { MIGRATIONS_FOLDER } from '@mohar/server/migrations/folder';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { download } from '../support/documents';
import { pay } from '../support/orders';
import { startTestServer } from '../support/server';
import { facts, frozenAnswers, readEveryRow, upgradedServer } from './frozen';
import { losses, oneOfEach } from './losses';

const { server, people, rowsBefore } = await upgradedServer();
const { owner, expert, phoneOnly } = people;
const { records } = facts;
const answers = frozenAnswers();
afterAll(() => server.close());

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const readMatter = (matterId) => owner.call(overviewApi.matter, { params: { matterId } });

/** A list that was whole is read to its end, since the catalogue has outgrown one page. */
async function ask(who, url, toTheEnd) {
  const response = await fetch(url, { headers: { authorization: `Bearer ${people[who].token}` } });
  const page = response.ok ? await response.json() : await response.text();
  if (!toTheEnd || !page.next) return page;
  url.searchParams.set('cursor', page.next);
  const rest = await ask(who, url, true);
  return { ...page, items: [...page.items, ...rest.items], next: rest.next };
}

test('released migrations are unchanged, and every new one sorts after them', () => {
  const released = Object.entries(facts.migrations);
  const files = readdirSync(MIGRATIONS_FOLDER).filter((file) => file.endsWith('.sql'));
  const earliest = files.sort().slice(0, released.length);
  expect(earliest.map((file) => [file, sha256(readFileSync(new URL(file, MIGRATIONS_FOLDER)))])).toEqual(
    released,
  );
});

describe('after an upgrade from 0.1.0', () => {
  test('every row is whole', async () => {
    const rows = await readEveryRow(server.settings.databaseUrl);
    const tables = Object.entries(rowsBefore);
    expect(tables.filter(([, before]) => before.length === 0)).toEqual([]);
    expect(
      oneOfEach(tables.flatMap(([name, before]) => losses(before, rows[name], `table ${name}`))),
    ).toEqual([]);
  });

  test('the API still gives all that it gave, to the same sessions', async () => {
    const found = [];
    for (const { who, endpoint, path, reply } of answers.replies) {
      server.clock.set(facts.takenAt);
      found.push(...losses(reply, await ask(who, new URL(path, server.url), reply.next === null), endpoint));
    }
    expect(oneOfEach(found)).toEqual([]);
  });

  test('every document opens, byte for byte', async () => {
    const documents = Object.entries(answers.documents);
    expect(documents.length).toBeGreaterThan(20);
    for (const [id, stored] of documents)
      expect(sha256(await download(people[stored.who], id))).toBe(stored.sha256);
  });

  test("the catalogue has every package of a new install, and keeps the admin's edits", async () => {
    const fresh = await startTestServer();
    const starting = await fresh.db.selectFrom('packages').selectAll().execute().finally(fresh.close);
    const upgraded = await server.db.selectFrom('packages').selectAll().execute();
    const kindOf = ({ serviceType, grants, variant, feeTier, covers }) =>
      [serviceType, grants, variant, feeTier, covers].join(' ');
    expect(
      upgraded
        .filter(({ name }) => name !== 'Festival offer')
        .map(kindOf)
        .sort(),
    ).toEqual(starting.map(kindOf).sort());
    for (const edited of [
      { name: 'Festival offer', priceInr: 900_000 },
      { id: records.editedPackageId, name: 'Trademark filing, spring price', priceInr: 599_900 },
      { variant: 'name_or_address', priceInr: 349_900 },
      { variant: 'film', active: false },
    ])
      expect(upgraded).toContainEqual(expect.objectContaining(edited));
  });

  test('every queued job runs', { timeout: 180_000 }, async () => {
    const queued = sql`select id, task_identifier, last_error from graphile_worker.jobs`;
    const before = (await queued.execute(server.db)).rows;
    await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
      server.db,
    );
    await server.jobs.start({ scheduleSweeps: false });
    await server.settle();

    const left = (await queued.execute(server.db)).rows;
    expect(left.filter((job) => job.lastError || before.some(({ id }) => id === job.id))).toEqual([]);
    const sentTo = (address) =>
      server.inbox
        .sentTo(address)
        .map(({ text }) => text)
        .join('\n');
    expect(sentTo(phoneOnly.user.phone)).toMatch(/DeccanDew|KonkanCrunch/);
    expect(sentTo('dev@example.com')).toContain('dev.patel@example.com');
    expect(sentTo(owner.user.email)).toContain('Tulsi Trail');
    expect([...server.standIns.payments.refunds.values()]).toEqual([129_900]);
  });

  test('the pending order is paid at its price, and opens its matter', async () => {
    const order = await pay(server, owner, records.pendingOrderId);
    expect(order).toMatchObject({ status: 'paid', amountInr: 599_900 });
    expect(await readMatter(order.matterId)).toMatchObject({
      title: 'Pepper Post',
      intake: { markText: 'Pepper Post', niceClass: 30, ownerName: 'Asha Rao' },
    });
  });

  test('a step gets its deadline, and an override stands', async () => {
    await expert.call(docketApi.recordStep, {
      params: { matterId: records.filedId },
      body: { step: 'examination_report', happenedOn: '2027-03-02' },
    });
    expect((await readMatter(records.filedId)).docket.running).toMatchObject([
      { rule: 'examination_reply', dueOn: '2027-04-02' },
    ]);
    expect((await readMatter(records.objectedId)).docket.running).toContainEqual(
      expect.objectContaining({ id: records.overriddenDeadlineId, dueOn: '2027-03-07' }),
    );
  });

  test('the sweeps carry on, and remind of the overridden day', async () => {
    await server.settle();
    server.inbox.messages.length = 0;
    server.clock.set('2027-03-05T09:00:00+05:30');
    await server.sweep();
    const mail = server.inbox.sentTo(owner.user.email);
    expect(mail.map(({ text }) => text).join()).toContain('7 Mar 2027');
    expect((await readMatter(records.unassignedId)).expert).not.toBeNull();
  });
});
