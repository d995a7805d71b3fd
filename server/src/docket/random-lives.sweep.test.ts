import { Refusal } from '@mohar/domain/contract/refusal';
import { docketApi } from '@mohar/domain/docket/contract';
import { addOnFor } from '@mohar/domain/docket/cover';
import { answers } from '@mohar/domain/docket/rules';
import { STEPS, stepsOpenTo } from '@mohar/domain/docket/steps';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { expertMoves } from '@mohar/domain/matters/moves';
import { ordersApi } from '@mohar/domain/orders/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter } from '@mohar/test/support/matters';
import { buy, orderBody } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await serverForFile();
const SEED = Number(process.env.SWEEP_SEED ?? 1999);
const LIVES = 12;
const TURNS = 45;
const ADD_ONS = ['examination_reply', 'hearing', 'counter_statement', 'evidence'];
// Chosen more often, or few lives would get as far as a hearing or come back from a loss.
const EVENTFUL = [
  'examination_report',
  'hearing_fixed',
  'opposed',
  'opponent_evidence',
  'review_allowed',
  'appeal_allowed',
];
const reason = 'A slip';
let numbers = 6_000_000;

/** Stated apart from the product's own table: a step cannot come before every one of these that is recorded. */
const COMES_AFTER = {
  formalities_cured: ['formalities_notice'],
  reply_filed: ['examination_report'],
  opposed: ['advertised'],
  counter_statement_filed: ['opposed'],
  opposition_ended: ['opposed'],
  applicant_evidence: ['opponent_evidence'],
  hearing_held: ['hearing_fixed', 'hearing_adjourned'],
  review_filed: ['adverse_order', 'abandonment_order'],
  appeal_filed: ['adverse_order', 'abandonment_order'],
  review_allowed: ['review_filed'],
  appeal_allowed: ['appeal_filed'],
};

const addOn = (variant) => ({ grants: 'add_on', variant, serviceType: 'trademark' }) as const;
const needs = ({ docket }, variant) =>
  docket.running.some(({ rule, isCovered }) => addOnFor(rule) === variant && !isCovered);

/** Resolves to whether the server accepted it. Anything but a plain refusal fails the test. */
async function isAccepted(attempt) {
  try {
    return Boolean(await attempt);
  } catch (error) {
    if (error instanceof Refusal && error.status < 500) return false;
    throw error;
  }
}

function standingOf({
  docket,
  requests,
  status,
  isClosed,
  applicationNo,
  filedAt,
  registrationNo,
  expiresOn,
}) {
  const dates = (deadlines) =>
    deadlines.map(({ id, stepId, ...deadline }) => JSON.stringify(deadline)).sort();
  const record = { status, isClosed, applicationNo, filedAt, registrationNo, expiresOn };
  return {
    ...record,
    ...docket,
    running: dates(docket.running),
    past: dates(docket.past),
    requests: requests.open,
  };
}

/** Each gives the call that it made, or nothing when the matter has nothing to act on. */
function actionsOn({ expert, owner, params, move }, matter, { choice, daysAgo, isLikely }, offeredWhileDue) {
  const pick = (options) => options[choice % options.length];
  const day = addDays(matter.today, -daysAgo);
  const dated = (step) => ({
    step,
    happenedOn: day,
    fixedFor: STEPS[step].fixes && addDays(day, choice % 15),
  });
  const call = (endpoint, body, ids = {}) =>
    Object.values(ids).every(Boolean) && expert.call(endpoint, { params: { ...params, ...ids }, body });
  const { steps, running } = matter.docket;
  const open = stepsOpenTo(matter, steps);
  const likely = open.filter(
    (each) => EVENTFUL.includes(each) || running.some(({ rule }) => rule && answers(each, rule)),
  );
  const [step, recorded] = [pick(isLikely && likely.length > 0 ? likely : open), pick(steps)];
  const variant = ADD_ONS.find((each) => choice % 3 > 0 && needs(matter, each)) ?? pick(ADD_ONS);
  const number = String(numbers++);
  const to = pick(expertMoves(matter));
  return {
    move: () =>
      to && move(to, { note: reason, applicationNo: number, registrationNo: number, registeredOn: day }),
    step: () => step && call(docketApi.recordStep, dated(step)),
    redate: () =>
      recorded && call(docketApi.correctStep, { ...dated(recorded.step), reason }, { stepId: recorded.id }),
    correct: () =>
      call(mattersApi.correct, { [matter.registeredOn ? 'registeredOn' : 'filedOn']: day, reason }),
    takeBackMove: () => call(mattersApi.takeBack, { status: matter.status, reason }),
    takeBackStep: () => call(docketApi.takeBackStep, { reason }, { stepId: recorded?.id }),
    request: () => call(requestsApi.raise, { label: `Paper ${choice % 3}` }),
    cancel: () => call(requestsApi.cancel, undefined, { requestId: pick(matter.requests.open)?.id }),
    addDeadline: () =>
      call(docketApi.addDeadline, { title: `Task ${number}`, dueOn: addDays(day, 30), party: 'owner' }),
    override: () =>
      call(
        docketApi.overrideDeadline,
        { dueOn: addDays(day, 40), reason },
        { deadlineId: pick(running)?.id },
      ),
    close: () => call(docketApi.closeDeadline, { reason }, { deadlineId: pick(running)?.id }),
    buy: () => buy(server, owner, addOn(variant), params),
    async offer() {
      const { packageId } = await orderBody(server, addOn(variant), params);
      const reply = await call(docketApi.offerAddOn, { packageId });
      if (!matter.docket.offers.some((offer) => offer.packageId === packageId))
        offeredWhileDue.set(variant, needs(matter, variant));
      return reply;
    },
  };
}

function expectPossibleDates({ filedAt, registeredOn, docket: { steps } }) {
  for (const { step, happenedOn, isAssumed } of steps) {
    expect(happenedOn >= dayInIndia(filedAt), `${step} follows filing`).toBe(true);
    if (registeredOn && !isAssumed)
      expect(happenedOn <= registeredOn, `${step} precedes registration`).toBe(true);
    const bases = steps.filter((other) => COMES_AFTER[step]?.includes(other.step));
    const isInOrder = bases.some(
      (base) => base.isAssumed || (base.fixedFor ?? base.happenedOn) <= happenedOn,
    );
    expect(isInOrder || bases.length === 0, `${step} follows what it answers`).toBe(true);
  }
}

async function expectNothingVanished(before, after, ownerNews) {
  const known = [...after.docket.running, ...after.docket.past].map(({ id }) => id);
  const gone = before.docket.running.filter(({ id }) => !known.includes(id));
  if (gone.length === 0) return;
  const entered = after.timeline.filter(({ id }) => !before.timeline.some((event) => event.id === id));
  const told = (await ownerNews()).slice(-4).join();
  for (const { title, rule } of gone) {
    expect(entered.map(({ note }) => note).join()).toContain(title);
    if (rule !== 'missing_date' && rule !== 'adjournment')
      expect(told).toContain(`no longer applies: ${title}`);
  }
}

async function live(turns, seen) {
  goToDay(server, '2027-01-04');
  const mark = await assignedMatter(server);
  const { owner, expert, params, read } = mark;
  const [ownerNews, offeredWhileDue] = [newsFor(owner), new Map()];
  await mark.move('filed', { applicationNo: String(numbers++) });

  async function check(before) {
    const after = await read();
    expectPossibleDates(after);
    await expectNothingVanished(before, after, ownerNews);
    for (const [variant, wasDue] of offeredWhileDue) {
      if (!wasDue || needs(before, variant) === needs(after, variant)) continue;
      const body = await orderBody(server, addOn(variant), params);
      expect(await isAccepted(owner.call(ordersApi.quote, { body })), `${variant} on sale`).toBe(
        needs(after, variant),
      );
      seen.add('offer followed its need');
    }
    return after;
  }

  for (const [index, drawn] of turns.entries()) {
    goToDay(server, addDays('2027-01-20', index * 4));
    const before = await read();
    const wayOn = before.filedAt || before.isClosed ? 'takeBackMove' : 'move';
    const isStuck = drawn.action === 'step' && stepsOpenTo(before, before.docket.steps).length === 0;
    const turn = isStuck ? { ...drawn, action: wayOn } : drawn;
    const wasAccepted = await isAccepted(actionsOn(mark, before, turn, offeredWhileDue)[turn.action]());
    const after = await check(before);
    if (!wasAccepted) {
      expect(standingOf(after)).toEqual(standingOf(before));
      continue;
    }
    seen.add(turn.action).add(after.status);
    const lacks =
      ({ docket }) =>
      (step) =>
        !docket.steps.some(({ id }) => id === step.id);
    const [added] = after.docket.steps.filter(lacks(before));
    if (added?.movedTo === 'filed') seen.add('reopened');
    if (turn.action.startsWith('takeBack')) {
      const removed = before.docket.steps.filter(lacks(after));
      expect(removed.length).toBeLessThanOrEqual(1);
      if (turn.action === 'takeBackMove')
        expect(removed.filter(({ movedTo }) => movedTo !== before.status)).toEqual([]);
      expect(after.requests.open).toEqual(expect.arrayContaining(before.requests.open));
    } else if (turn.isUndone && (turn.action === 'move' || added)) {
      await (turn.action === 'move'
        ? expert.call(mattersApi.takeBack, { params, body: { status: after.status, reason } })
        : expert.call(docketApi.takeBackStep, { params: { ...params, stepId: added.id }, body: { reason } }));
      expect(standingOf(await check(after)), `taking back ${added?.step ?? after.status}`).toEqual(
        standingOf(before),
      );
    }
  }
}

test('whatever is done to a mark, take-backs restore, deadlines are accounted for, offers end and dates are possible', async () => {
  const weights = {
    step: 14,
    move: 2,
    redate: 2,
    close: 2,
    takeBackMove: 2,
    takeBackStep: 2,
    offer: 3,
    cancel: 2,
    override: 2,
  };
  const actions = [...Object.keys(weights), 'correct', 'request', 'addDeadline', 'buy'];
  const turn = fc.record({
    action: fc.oneof(
      ...actions.map((action) => ({ arbitrary: fc.constant(action), weight: weights[action] ?? 1 })),
    ),
    choice: fc.nat(9999),
    daysAgo: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(40)),
    isLikely: fc.constantFrom(true, true, true, false),
    isUndone: fc.constantFrom(true, false, false),
  });
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(turn, { minLength: TURNS, maxLength: TURNS }), (turns) => live(turns, seen)),
    { seed: SEED, numRuns: LIVES, unbiased: true, endOnFailure: true },
  );
  const statuses = ['in_review', 'objected', 'hearing', 'registered', 'refused', 'abandoned'];
  expect(
    [...actions, ...statuses, 'reopened', 'offer followed its need'].filter((each) => !seen.has(each)),
  ).toEqual([]);
}, 300_000);
