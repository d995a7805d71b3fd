import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chatApi, chatEvents } from '@mohar/domain/chat/contract';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { SOCKET_SIGNED_OUT } from '@mohar/domain/contract/socket';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { isEndpoint, nameOf } from './caller';
import { declaredFields, filledFields, withValue } from './fields';
import { fillIn } from './rule';
import { RULES } from './rules/index';
import { buildWorld } from './world';

const world = await buildWorld();
const { server, common, owners, neighbours, former, stranger, revoked, secrets, rewind } = world;
const ROLES = ['applicant', 'expert', 'admin'];
const outsiders = [neighbours.applicant, neighbours.expert, former];
const listeners = await Promise.all(outsiders.map(({ client }) => client.socket()));
const unknownRecords = Object.fromEntries(
  Object.keys(owners.records).map((key) => [key, crypto.randomUUID()]),
);

afterAll(() => server.close());
afterEach(async ({ task }) => {
  if (task.result.state === 'fail') await rewind();
  const overheard = listeners.flatMap(({ frames }) => frames.splice(0));
  expect(JSON.stringify(overheard), "what reached outsiders' sockets").not.toMatch(secrets);
  // Signing out closes a socket for good, though the session is put back.
  for (const [at, { raw }] of listeners.entries())
    if (raw.readyState !== raw.OPEN) listeners[at] = await outsiders[at].client.socket();
});

const namedBy = (rule) => fillIn(rule, owners.records, common).named;
const casesOf = (applies) => RULES.filter(applies).map((rule) => [nameOf(rule.target), rule]);

/** Lists are asked for their longest page, so that no row hides on a second one. */
function inputOf(rule, records = owners.records) {
  const { input } = fillIn(rule, records, common);
  return declaredFields(rule.target).includes('query.limit') ? withValue(input, 'query.limit', 100) : input;
}

async function expectServed(rule, caller) {
  const { status, text } = await caller.try(rule.target, inputOf(rule));
  if (rule.stoppedBy) expect(JSON.parse(text).code).toBe(rule.stoppedBy);
  else expect(status, `${caller.name} got ${text.slice(0, 300)}`).toBe(200);
  const logged = await server.db
    .selectFrom('adminActions')
    .selectAll()
    .orderBy('id', 'desc')
    .executeTakeFirst();
  const changes = await rewind();
  if (caller.role === 'admin' && changes.some((row) => !/^(admin_actions|rate_limits|sessions) /.test(row)))
    expect(logged.before ?? logged.after, 'what the log says was changed').not.toBeNull();
  if (!isEndpoint(rule.target)) expect(changes).not.toEqual([]);
  return text;
}

async function expectRefused(rule, caller, records, usual = rule.refusedWith) {
  const answer = await caller.try(rule.target, inputOf(rule, records));
  expect([403, 404, usual], `${caller.name} got ${answer.text.slice(0, 300)}`).toContain(answer.status);
  return answer;
}

/** The owner's records get the very answer that records which do not exist get. */
async function expectHidden(rule, caller, choose = (records) => records) {
  const answer = await expectRefused(rule, caller, choose(owners.records));
  expect(answer, caller.name).toEqual(await caller.try(rule.target, inputOf(rule, choose(unknownRecords))));
}

/** For each id in a sample that has several: the neighbour's records, with that one taken from elsewhere. */
function mixturesOf(rule, role) {
  const keys = rule.allowed.includes(role) && namedBy(rule).length > 1 ? namedBy(rule) : [];
  return keys.map((key) => (records) => ({ ...neighbours.records, [key]: records[key] }));
}

async function expectStatus(status, rule, callers) {
  await Promise.all(
    callers.map(async (caller) =>
      expect((await caller.try(rule.target, inputOf(rule))).status, caller.name).toBe(status),
    ),
  );
}

async function expectNothingChanged() {
  expect((await rewind()).filter((row) => !row.startsWith('rate_limits '))).toEqual([]);
}

describe('the contract', () => {
  const served = [
    ...server.routes.endpoints,
    ...[...server.sockets.handlers.values()].map(({ event }) => event),
  ];
  const names = (targets) => [...new Set(targets)].map(nameOf).sort();

  test('is served whole, and nothing else is', async () => {
    const domain = fileURLToPath(new URL('../../domain/', import.meta.url));
    const declaring = readdirSync(domain, { recursive: true })
      .filter((path) => /(?<!\.test)\.ts$/.test(path) && !path.includes('node_modules'))
      .filter((path) => /\b(endpoint|clientEvent)\(/.test(readFileSync(domain + path, 'utf8')));
    const modules = await Promise.all(declaring.map((path) => import(domain + path)));
    const declared = modules
      .flatMap(Object.values)
      .flatMap((exported) => [exported, ...Object.values(exported)])
      .filter((value) => value?.roles);
    expect(names(served)).toEqual(names(declared));
  });

  test('has a rule in test/access/rules for every endpoint and socket event', () => {
    expect(names(RULES.map(({ target }) => target))).toEqual(names(served));
  });

  test('has no id that the samples leave out', () => {
    const untried = served.flatMap((target) => {
      const filled = RULES.filter((rule) => rule.target === target).flatMap((rule) =>
        filledFields(inputOf(rule)),
      );
      return declaredFields(target)
        .filter((field) => /Ids?$/.test(field) && !filled.includes(field))
        .map((field) => `${nameOf(target)} ${field}`);
    });
    expect(untried).toEqual([]);
  });
});

const namesRecord = (rule) => Array.isArray(rule.allowed) && namedBy(rule).length > 0;

describe.each([
  ['a socket event', false],
  ['an endpoint', true],
])("%s about someone's record", (_kind, overHttp) => {
  const cases = casesOf((rule) => namesRecord(rule) && isEndpoint(rule.target) === overHttp);
  if (!overHttp) afterAll(() => world.leaveCalls());

  test.each(cases)('%s serves its own people alone', async (_name, rule) => {
    await expectStatus(401, rule, [stranger, ...revoked]);
    await Promise.all(outsiders.map((caller) => expectHidden(rule, caller)));
    await expectRefused(rule, former, { ...owners.records, ...world.keptByFormer });
    for (const role of ROLES.filter((role) => !rule.allowed.includes(role)))
      await expectRefused(rule, owners[role], owners.records, rule.partnerGets);
    for (const role of ['applicant', 'expert'])
      for (const mix of mixturesOf(rule, role)) await expectHidden(rule, neighbours[role], mix);
    await expectNothingChanged();

    for (const role of rule.allowed) await expectServed(rule, owners[role]);
  });

  test('keeps two clients apart for an expert who acts for both', async () => {
    await world.giveBothClientsOneExpert();
    for (const [, rule] of cases)
      for (const mix of mixturesOf(rule, 'expert'))
        await expectRefused(rule, owners.expert, mix(owners.records));
    await rewind();
  });
});

describe('what names no record', () => {
  const cases = casesOf((rule) => Array.isArray(rule.allowed) && namedBy(rule).length === 0);

  test.each(cases)(
    "%s keeps to its roles, and neither shows nor changes another's data",
    async (_name, rule) => {
      const isAllowed = ({ role }) => rule.allowed.includes(role);
      const insiders = ROLES.map((role) => owners[role]);
      await expectStatus(401, rule, [stranger, ...revoked]);
      await expectStatus(
        403,
        rule,
        [...insiders, ...outsiders].filter((caller) => !isAllowed(caller)),
      );
      await expectNothingChanged();

      for (const caller of outsiders.filter(isAllowed)) {
        if (rule.isHistory && caller === former) continue;
        const { status, text } = await caller.try(rule.target, inputOf(rule));
        expect([401, 403, 500], caller.name).not.toContain(status);
        expect(text, caller.name).not.toMatch(secrets);
      }
      expect((await rewind()).filter((row) => secrets.test(row))).toEqual([]);

      await expectServed(rule, insiders.find(isAllowed));
    },
  );
});

test.each(casesOf(({ allowed }) => allowed === 'public'))('%s is public', async (_name, rule) => {
  const text = await expectServed(rule, stranger);
  if (namedBy(rule).length === 0) expect(text).not.toMatch(secrets);
});

test.each(casesOf(({ allowed }) => allowed === 'signed_link'))(
  '%s needs a link that is whole and fresh',
  async (_name, rule) => {
    const input = inputOf(rule);
    const { url } = server.links.make(rule.target, input, server.beginWork());
    const [path, proof] = url.split('?');
    const statusOf = async (link) => (await stranger.request('GET', link)).status;
    const altered = [
      url.slice(0, -1),
      url.replace(/signature=(.)/, (_, first) => `signature=${first === 'A' ? 'B' : 'A'}`),
      url.replace(/&signature=.*/, ''),
      url.replace('expires=', 'expires=9'),
      url.replace(/expires=\d+&/, ''),
      `${path}?expires=never&${proof}`,
      ...Object.keys(input.params).map(
        (key) =>
          `${pathOf(rule.target, withValue(input, `params.${key}`, neighbours.records[key] ?? crypto.randomUUID()))}?${proof}`,
      ),
    ];
    await expectStatus(403, rule, [stranger, ...outsiders, ...ROLES.map((role) => owners[role])]);
    for (const link of altered) expect(await statusOf(link), link).toBe(403);
    server.clock.advance(15 * MINUTE_MS);
    expect(await statusOf(url)).toBe(403);
    await expectNothingChanged();

    expect(await statusOf(url)).toBe(rule.refusedWith ?? 200);
    await rewind();
  },
);

test('a socket and an export link end with their session, and a calendar link when it is turned off', async () => {
  const session = await server.signIn(owners.records.userId);
  const socket = await session.socket();
  const { url } = await session.call(privacyApi.exportLink);
  await session.call(calendarApi.revoke);
  await session.call(accountsApi.signOut);
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  expect([403, 404]).toContain((await stranger.request('GET', url)).status);
  const feed = await stranger.try(calendarApi.feed, { params: { token: owners.records.calendarToken } });
  expect(feed.status).toBe(404);
  await rewind();
});

test("these checks notice the owner's data in a reply, a socket's frame and a changed row", async () => {
  const socket = await owners.expert.client.socket();
  await owners.applicant.try(chatApi.send, inputOf(RULES.find(({ target }) => target === chatApi.send)));
  expect((await owners.applicant.try(chatApi.threads, {})).text).toMatch(secrets);
  expect(JSON.stringify(await socket.next(chatEvents.relayed))).toMatch(secrets);
  expect((await rewind()).find((row) => row.startsWith('messages '))).toMatch(secrets);
  expect(await rewind()).toEqual([]);
  expect(listeners.map(({ raw }) => raw.readyState === raw.OPEN)).toEqual([true, true, true]);
});
