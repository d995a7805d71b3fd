import { isDeepStrictEqual } from 'node:util';
import type { DatedStep } from '@mohar/domain/docket/count-deadlines';
import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { describeFixedDay } from '@mohar/domain/docket/step-dates';
import { stepTitle } from '@mohar/domain/docket/steps';
import { dayInIndia } from '@mohar/domain/india/dates';
import { stepBehindStatus, stepsEntered } from '@mohar/domain/portfolio/progress';
import { linesIfAny, typed } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { readSteps } from '../docket/read-facts';
import { lockDocket } from '../docket/recount-docket';
import { startDockets } from '../docket/start-dockets';
import type { Matter } from '../matters/find-matter';
import { toJson } from '../platform/database';
import type { Hooks } from '../platform/hooks';
import { insertRows } from '../platform/insert-rows';
import type { Work } from '../platform/work';
import { registrationCorrected, registrationsAdded } from '../renewals/save-registration';

const AS_ENTERED = phrase('tracking.asEntered');

type NewStep = DatedStep & { matterId: string; entryId: string };

function stepsOf({ id: matterId, right, entered }: Matter, now: Date): NewStep[] {
  return (entered ? stepsEntered(right, entered, dayInIndia(now)) : []).map((step, position) => ({
    ...step,
    id: crypto.randomUUID(),
    entryId: crypto.randomUUID(),
    matterId,
    position,
    isAssumed: false,
    meets: null,
  }));
}

async function addSteps(work: Work, steps: NewStep[]): Promise<void> {
  const entries = steps.map((step) => ({
    id: step.entryId,
    matterId: step.matterId,
    kind: 'entry' as const,
    title: stepTitle(step.step),
    note: linesIfAny(describeFixedDay(step)),
    happenedOn: step.fixedFor ? null : step.happenedOn,
    at: work.now,
  }));
  await insertRows(work, 'timelineEvents', entries);
  await insertRows(
    work,
    'docketSteps',
    steps.map(({ position, isAssumed, ...columns }) => columns),
  );
}

/** A last day that was entered as such. One that a counted deadline already has is left out. */
async function addDueDates(work: Work, matters: Matter[]): Promise<void> {
  const due = matters.flatMap(({ id: matterId, userId: ownerId, isTracked, entered }) => {
    if (!entered?.dueOn) return [];
    const { dueOn, nextAction } = entered;
    const party = isTracked ? ('owner' as const) : ('expert' as const);
    const title = nextAction ? typed(nextAction) : phrase('tracking.nextAction');
    const remindOn = nextReminderDay({ dueOn, party, rule: null }, dayInIndia(work.now));
    return { matterId, ownerId, party, title, basis: AS_ENTERED, countedOn: dueOn, remindOn };
  });
  const counted = await work.db
    .selectFrom('deadlines')
    .select(['matterId', 'dueOn'])
    .where('matterId', '=', sql<string>`any(${due.map(({ matterId }) => matterId)})`)
    .where('closedAt', 'is', null)
    .where('isOption', '=', false)
    .execute();
  const known = new Set(counted.map(({ matterId, dueOn }) => matterId + dueOn));
  await insertRows(
    work,
    'deadlines',
    due.filter(({ matterId, countedOn }) => !known.has(matterId + countedOn)),
  );
}

/** Starts the docket of matters that have just been added. */
async function enterProgress(work: Work, matters: Matter[]): Promise<void> {
  const entered = matters.map((matter) => ({ matter, steps: stepsOf(matter, work.now) }));
  await addSteps(
    work,
    entered.flatMap(({ steps }) => steps),
  );
  await startDockets(
    work,
    entered.map(({ matter, steps }) => ({ matter, newestFirst: [...steps].reverse() })),
  );
  await addDueDates(work, matters);
}

function isSameStep(one: DatedStep, other: DatedStep): boolean {
  return one.step === other.step && (one.fixedFor ?? one.happenedOn) === (other.fixedFor ?? other.happenedOn);
}

/** What is entered now replaces what was entered before. The correction that follows counts the deadlines again. */
async function reenterProgress(
  work: Work,
  { before, matter }: { before: Matter; matter: Matter },
): Promise<void> {
  const { db, now } = work;
  const { id: matterId, right, entered } = matter;
  if (!entered || (isDeepStrictEqual(before.entered, entered) && before.status === matter.status)) return;
  await lockDocket(work, matter);
  const [recorded, former, wanted] = [
    await readSteps(work, matterId),
    stepsOf(before, now),
    stepsOf(matter, now),
  ];
  const isAmong = (steps: DatedStep[], step: DatedStep): boolean =>
    steps.some((each) => isSameStep(each, step));
  const replaced = recorded.filter((step) => isAmong(former, step) && !isAmong(wanted, step));
  const outdated = recorded.filter(
    (step) => !isAmong(wanted, step) && step.step !== stepBehindStatus(right, entered.status),
  );
  const among = (steps: DatedStep[]): ReturnType<typeof sql<string>> =>
    sql<string>`any(${steps.map(({ id }) => id)})`;
  const outcome = phrase('tracking.statusChanged');
  const deadlines = db.updateTable('deadlines').where('matterId', '=', matterId);

  await db.deleteFrom('deadlines').where('stepId', '=', among(replaced)).execute();
  await db.deleteFrom('docketSteps').where('id', '=', among(replaced)).execute();
  // Steps that were recorded from papers stay. Their deadlines run only while the status agrees with them.
  await deadlines
    .set({ closedAt: null, outcome: null, closedByHand: false, remindOn: dayInIndia(now) })
    .where(sql<boolean>`outcome = ${toJson(outcome)}`)
    .execute();
  await deadlines
    .set({ closedAt: now, outcome, closedByHand: true, remindOn: null })
    .where('stepId', '=', among(before.entered?.status === entered.status ? [] : outdated))
    .where('closedAt', 'is', null)
    .execute();
  await addSteps(
    work,
    wanted.filter((step) => !isAmong(recorded, step)),
  );

  if (before.entered?.dueOn === entered.dueOn && before.entered.nextAction === entered.nextAction) return;
  await db
    .deleteFrom('deadlines')
    .where('matterId', '=', matterId)
    .where(sql<boolean>`basis = ${toJson(AS_ENTERED)} and closed_at is null`)
    .execute();
  await addDueDates(work, [matter]);
}

export function followEntries(hooks: Hooks): void {
  hooks.on(registrationsAdded, enterProgress);
  hooks.on(registrationCorrected, reenterProgress);
}
