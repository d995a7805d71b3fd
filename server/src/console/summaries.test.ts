import { consoleApi } from '@mohar/domain/console/contract';
import { BAND_NAMES } from '@mohar/domain/console/views';
import { OUTSIDE_PARTIES } from '@mohar/domain/docket/reminders';
import { SOON_DAYS } from '@mohar/domain/docket/wording';
import { addDays } from '@mohar/domain/india/dates';
import { awaitsFiling, isActive, matterLink } from '@mohar/domain/matters/status';
import { typed } from '@mohar/domain/wording/compose';
import { goToDay, newsFor } from '@mohar/test/support/docket';
import { interleave } from '@mohar/test/support/interleave';
import { assignedMatter } from '@mohar/test/support/matters';
import { buyRenewal, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findExpert } from '../experts/find-experts';
import { addRegistrations } from '../matters/add-registrations';
import { assignMatter, transferMatters } from '../matters/assign-matter';
import { lockMatter } from '../matters/find-matter';
import { inTransaction } from '../platform/work';
import { purgeDueAccounts } from '../privacy/purge-accounts';
import { readQueue } from './read-queue';
import { keepSummaries } from '../matters/keep-summaries';

const server = await serverForFile();
const { db } = server;

const FIRST_DAY = '2027-05-01';
const loadOf = async ({ id }) => (await findExpert(server.beginWork(), id)).activeMatters;

async function wholeQueue({ id }) {
  const rows = [];
  let cursor: string | null = null;
  do {
    const page = await readQueue(server.beginWork(), id, { cursor, limit: 2 });
    rows.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return rows.map(({ id, band, deadline, waitsOnClient }) => ({
    id,
    band,
    dueOn: deadline?.dueOn,
    waitsOnClient,
  }));
}

const anyMatter = fc.record({
  expert: fc.constantFrom(0, 1),
  status: fc.constantFrom('in_review', 'filed', 'objected', 'registered'),
  deadlines: fc.array(
    fc.record({
      countedOn: fc.nat(24).map((days) => addDays(FIRST_DAY, days)),
      party: fc.constantFrom('expert', 'owner', ...OUTSIDE_PARTIES),
      lapses: fc.boolean(),
      isCovered: fc.constantFrom(null, true, false),
    }),
    { maxLength: 3 },
  ),
});

function placeOn(today: string, { id, status, deadlines }) {
  const running = deadlines.filter(({ lapses, countedOn }) => !lapses || countedOn >= today);
  const work = running.filter(({ party }) => !OUTSIDE_PARTIES.includes(party));
  const [dueOn] = (work.length > 0 ? work : running).map(({ countedOn }) => countedOn).sort();
  const fits = [
    dueOn < today,
    dueOn <= addDays(today, SOON_DAYS),
    awaitsFiling(status),
    dueOn,
    isActive(status),
    true,
  ];
  const waitsOnClient = running.some(({ party, isCovered }) => party === 'owner' || isCovered === false);
  return { id, band: BAND_NAMES[fits.findIndex(Boolean)], dueOn, waitsOnClient };
}

test('queues and loads follow any changes made at once, and the queue follows the date by itself', async () => {
  const experts = [await server.expert(), await server.expert()] as const;
  const owner = await server.applicant();
  const ids: string[] = [];
  for (const day of ['01', '02', '03', '04', '05']) {
    goToDay(server, `2027-04-${day}`);
    ids.push((await assignedMatter(server, { owner, expert: experts[0] })).id);
  }

  for (let seed = 0; seed < 15; seed += 1) {
    const matters = fc
      .sample(anyMatter, { seed, numRuns: ids.length })
      .map((matter, at) => ({ ...matter, id: ids[at]! }));
    await db.deleteFrom('deadlines').execute();
    await Promise.all(
      matters.flatMap(({ id, expert, status, deadlines }) =>
        [
          db.updateTable('matters').set({ status, expertId: experts[expert].id }).where('id', '=', id),
          db.updateTable('threads').set({ expertId: experts[expert].id }).where('link', '=', matterLink(id)),
          ...deadlines.map((deadline) =>
            db
              .insertInto('deadlines')
              .values({ ...deadline, matterId: id, ownerId: owner.id, title: typed('Act') }),
          ),
        ].map((change) =>
          inTransaction(server.beginWork(), async (work) => {
            await work.db.executeQuery(change);
            await keepSummaries(work, [id]);
          }),
        ),
      ),
    );
    for (const [index, expert] of experts.entries()) {
      const theirs = matters.filter((matter) => matter.expert === index);
      expect(await loadOf(expert)).toBe(theirs.filter(({ status }) => isActive(status)).length);
      for (const today of [0, 6, 12, 18, 25].map((days) => addDays(FIRST_DAY, days))) {
        goToDay(server, today);
        const places = theirs
          .map((matter) => placeOn(today, matter))
          .sort((one, other) => (one.dueOn ?? '9999').localeCompare(other.dueOn ?? '9999'));
        const inOrder = BAND_NAMES.slice(0, -1).flatMap((band) =>
          places.filter((place) => place.band === band),
        );
        expect(await wholeQueue(expert), `seed ${seed} on ${today}`).toEqual(inOrder);
      }
    }
  }

  await db
    .updateTable('users')
    .set({ deletionRequestedAt: '2027-01-01' })
    .where('id', '=', owner.id)
    .execute();
  await purgeDueAccounts(server.beginWork());
  expect(await Promise.all(experts.map(loadOf))).toEqual([0, 0]);
});

test('a hand-over of several batches waits for a matter that is being changed, and tells the client once', async () => {
  const { expert: former, owner, admin, id } = await assignedMatter(server);
  const successor = await server.expert();
  const marks = Array.from({ length: 250 }, (_, number) => ({
    right: 'trademark' as const,
    title: `Mark ${number}`,
    registrationNo: String(4_000_000 + number),
    registeredOn: '2024-01-01',
    expiresOn: '2034-01-01',
  }));
  const [other] = await inTransaction(server.beginWork(), async (work) => {
    const added = await addRegistrations(
      work,
      marks.map((mark) => ({ ...mark, userId: owner.id })),
    );
    await transferMatters(work, added, await findExpert(work, former.id), null);
    return added;
  });

  const moved = await interleave(
    server,
    (work) => lockMatter(work, id),
    () =>
      admin.call(consoleApi.handOver, {
        params: { expertId: former.id },
        body: { toExpertId: successor.id },
      }),
    (work) => lockMatter(work, other!.id),
  );

  expect(moved).toEqual({ matters: 251, otherThreads: 0, left: 0 });
  for (const table of ['matters', 'threads', 'queuePlaces'] as const)
    expect(
      await db.selectFrom(table).select('expertId').where('expertId', '=', successor.id).execute(),
    ).toHaveLength(251);
  expect([await loadOf(former), await loadOf(successor)]).toEqual([0, 1]);
  expect((await newsFor(owner)()).filter((news) => news.startsWith('Your expert is now'))).toHaveLength(1);
});

test('a hand-over holds no batch while it waits for the registration behind a renewal', async () => {
  const { expert: former, admin, id } = await assignedMatter(server);
  const registration = await outsideRegistration(server);
  await assignMatter(server.beginWork(), (await buyRenewal(server, registration)).matterId, former.id, null);
  const successor = await server.expert();

  await interleave(
    server,
    (work) => lockMatter(work, registration.id),
    () =>
      admin.call(consoleApi.handOver, {
        params: { expertId: former.id },
        body: { toExpertId: successor.id },
      }),
    (work) => lockMatter(work, id),
  );

  expect([await loadOf(former), await loadOf(successor)]).toEqual([0, 2]);
});
