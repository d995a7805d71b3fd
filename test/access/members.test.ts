import { consultationsApi } from '@mohar/domain/consultations/contract';
import { roomApi } from '@mohar/domain/consultations/room-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { addDays, DAY_MS, dayInIndia } from '@mohar/domain/india/dates';
import { draftingApi } from '@mohar/domain/drafting/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { peopleApi } from '@mohar/domain/people/contract';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { staffApi } from '@mohar/domain/teams/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { accountsStaff, coverFor, guestOf, paralegalOf } from '../support/teams';
import { Caller, isEndpoint, nameOf } from './caller';
import { fillIn } from './rule';
import { RULES } from './rules';
import { buildWorld } from './world';

// Every rule again, for those who work in the owner's account or at the expert's desk, and those who once did.

const members = [];
const keptOut = [];
const dismissed = [];

const world = await buildWorld(async (server, { owner, expert, admin }) => {
  const today = dayInIndia(server.clock.now());
  async function cover(from: number, to: number) {
    const person = await server.expert({ takesNewWork: false });
    await coverFor(server, expert, person, addDays(today, from), addDays(today, to));
    return person;
  }
  members.push(
    [new Caller('a partner', await guestOf(server, owner, 'partner')), 'applicant'],
    [new Caller('an accountant', await guestOf(server, owner, 'accountant')), 'applicant'],
    [new Caller('a paralegal', await paralegalOf(server, expert)), 'expert'],
    [new Caller('a covering expert', await cover(0, 0)), 'expert'],
    [new Caller('accounts staff', await accountsStaff(server)), 'admin'],
  );

  for (const role of ['partner', 'accountant']) {
    const guest = await guestOf(server, owner, role);
    await owner.call(peopleApi.remove, { params: { personId: guest.id } });
    keptOut.push(new Caller(`a former ${role}`, guest));
  }
  const paralegal = await paralegalOf(server, expert);
  await admin.call(staffApi.leaveTeam, { params: { expertId: expert.id, personId: paralegal.id } });
  for (const person of [await paralegalOf(server, expert), await accountsStaff(server)]) {
    await admin.call(operationsApi.removeStaff, { params: { userId: person.id } });
    dismissed.push(new Caller(`removed ${person.user.role}`, person));
  }
  keptOut.push(
    new Caller('a former paralegal', paralegal),
    new Caller('cover that starts tomorrow', await cover(1, 2)),
  );
  server.clock.advance(-DAY_MS);
  keptOut.push(new Caller('cover that ended yesterday', await cover(-1, -1)));
  server.clock.advance(DAY_MS);
  await keptOut.at(-1).try(docketApi.list, {});
});
const { server, common, owners, secrets, rewind } = world;
await world.leaveCalls();
afterAll(() => server.close());
afterEach(() => rewind().then(() => undefined));

/** Records that are one person's, and not their account's or desk's. */
const PERSONAL =
  /firmImportId|session|notification|RoomToken|seatId|noteId|leaveId|logoId|coverId|joinedAccountId|receivedInvitationId/i;
const openTo = (role) =>
  RULES.map(({ target }) => target).filter(({ roles }) => Array.isArray(roles) && roles.includes(role));

test('a paralegal cannot file, amend, sell or take calls, and a partner cannot delete or hand on the account', () => {
  const forExperts = [
    mattersApi.move,
    mattersApi.takeBack,
    mattersApi.correct,
    paperworkApi.amend,
    draftingApi.sendVersion,
    docketApi.offerAddOn,
    roomApi.pass,
    consultationsApi.cancel,
  ];
  expect(openTo('paralegal').filter((target) => forExperts.includes(target))).toEqual([]);
  const forOwners = [privacyApi.requestDeletion, peopleApi.handOn];
  expect(openTo('partner').filter((target) => forOwners.includes(target))).toEqual([]);
});

test('an accountant and accounts staff reach nothing about a matter', () => {
  const aboutWork =
    /\/(matters|threads|documents|consultations|console|watches|alerts|renewals|overview|tasks|people|name-)/;
  for (const role of ['accountant', 'accounts'])
    expect(
      openTo(role)
        .map(nameOf)
        .filter((name) => aboutWork.test(name)),
    ).toEqual([]);
});

test.each(RULES.filter(({ allowed }) => Array.isArray(allowed)).map((rule) => [nameOf(rule.target), rule]))(
  '%s serves members by their role, and nobody who has left',
  async (_name, rule) => {
    const { target, allowed } = rule;
    const { input, named } = fillIn(rule, owners.records, common);
    for (const caller of dismissed) expect((await caller.try(target, input)).status, caller.name).toBe(401);
    for (const caller of keptOut) {
      const { status, text } = await caller.try(target, input);
      if (named.length > 0) expect([403, 404, rule.refusedWith], caller.name).toContain(status);
      expect(text, caller.name).not.toMatch(secrets);
    }

    const isShared = isEndpoint(target) && named.length > 0 && !named.some((key) => PERSONAL.test(key));
    for (const [caller, standsFor] of members) {
      const isAllowed = allowed.includes(standsFor) && target.roles.includes(caller.role);
      const isOwnAffair = named.length === 0 && target.roles.includes(caller.role);
      if (isOwnAffair || (isAllowed && !isShared)) continue;
      const { status, text } = await caller.try(target, input);
      const refusals = target.roles.includes(caller.role)
        ? [403, 404, rule.partnerGets ?? rule.refusedWith]
        : [403];
      // A 409 is about the record's state, so it was reached.
      const expected = isAllowed ? [200, 409] : refusals;
      if (isAllowed && rule.stoppedBy) expect(text).toContain(rule.stoppedBy);
      else expect(expected, `${caller.name} got ${text.slice(0, 200)}`).toContain(status);
      if (isAllowed && target.method !== 'GET') await rewind();
    }
  },
);
