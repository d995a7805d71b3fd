import { conflict, invalidFields } from '../contract/refusal';
import type { Day } from '../india/dates';
import { phrase, type Phrase } from '../wording/phrase';
import { byDay, type DatedStep, follows } from './count-deadlines';
import { BUILDS_ON } from './dependants';
import { needsFiling, type Step, STEPS, stepTitle } from './steps';

export interface History {
  filedOn: Day | null;
  registeredOn: Day | null;
  steps: DatedStep[];
}

interface Moment {
  id: string;
  /** The form field that sets it. */
  field: string;
  name: Phrase;
  day: Day | null;
  /** It may have been earlier, so nothing has to wait for it. */
  isAssumed?: boolean;
}

/** The office sends another of these only after one of the steps listed. */
const ANSWERED_BY: Partial<Record<Step, Step[]>> = {
  formalities_notice: ['formalities_cured', 'examination_report', 'review_allowed', 'appeal_allowed'],
  examination_report: [
    'reply_filed',
    'hearing_fixed',
    'accepted',
    'advertised',
    'review_allowed',
    'appeal_allowed',
  ],
};

function momentOf({ id, step, happenedOn, isAssumed }: DatedStep): Moment {
  const name = phrase('docket.moment.step', { step: stepTitle(step) });
  return { id, field: 'happenedOn', name, day: happenedOn, isAssumed };
}

/** The earliest of the steps that it could be answering. A hearing is held on the day last set for it, or later. */
function basisOf(event: DatedStep, oldestFirst: DatedStep[]): Moment | undefined {
  const bases = oldestFirst.filter(({ step }) => BUILDS_ON[event.step]?.includes(step));
  if (bases.some(({ isAssumed }) => isAssumed)) return undefined;
  if (event.step !== 'hearing_held') return bases.map(momentOf)[0];
  const isOnlyHearing = bases.filter(({ step }) => step === 'hearing_fixed').length <= 1;
  const lastNotice = bases.filter(({ happenedOn }) => happenedOn < event.happenedOn).slice(-1);
  return (isOnlyHearing && lastNotice.length > 0 ? lastNotice : bases)
    .map(({ id, fixedFor }) => ({
      id,
      field: 'fixedFor',
      name: phrase('docket.moment.hearing'),
      day: fixedFor,
    }))
    .sort((a, b) => String(a.day).localeCompare(String(b.day)))[0];
}

/** Moves are recorded in the order they happened, and a decision follows the notices and hearings that led to it. */
function ledUpTo(earlier: DatedStep, later: DatedStep): boolean {
  if (earlier.position >= later.position) return false;
  const [first, second] = [STEPS[earlier.step], STEPS[later.step]];
  if (earlier.movedTo && (later.movedTo || second.when === 'after_loss')) return true;
  if (second.reopens) return first.when === 'after_loss';
  return later.movedTo === 'refused' && (earlier.step === 'hearing_held' || first.leadsTo !== undefined);
}

function followsGrant(event: DatedStep, steps: DatedStep[]): boolean {
  return event.step === 'opposition_ended'
    ? steps.some((other) => other.step === 'post_grant_opposed' && follows(event, other))
    : STEPS[event.step].when === 'after_grant';
}

/** Each pair of moments in which the first has to come first, but does not. */
function findClashes(history: History): [Moment, Moment][] {
  const [filing, registration] = (['filedOn', 'registeredOn'] as const).map((field) => ({
    id: field,
    field,
    name: phrase(`docket.moment.${field}`),
    day: history[field],
  }));
  const steps = [...history.steps].sort(byDay);
  return steps
    .flatMap((event): (Moment | undefined)[][] => {
      const moment = momentOf(event);
      return [
        needsFiling(event.step) ? [filing, moment] : [moment, filing],
        [basisOf(event, steps), moment],
        ...steps.filter((other) => ledUpTo(other, event)).map((other) => [momentOf(other), moment]),
        followsGrant(event, steps) ? [registration, moment] : [moment, registration],
      ];
    })
    .flatMap(([first, second]): [Moment, Moment][] =>
      first?.day && second?.day && !first.isAssumed && second.day < first.day ? [[first, second]] : [],
    );
}

/** Notices that repeat an earlier one which nothing has answered. */
export function findRepeats(steps: DatedStep[]): { repeat: DatedStep; original: DatedStep }[] {
  return steps.flatMap((repeat) => {
    const answers = ANSWERED_BY[repeat.step];
    const isUnanswered = (notice: DatedStep): boolean =>
      !steps.some(
        (other) => answers?.includes(other.step) && follows(other, notice) && follows(repeat, other),
      );
    const original =
      answers &&
      steps.find((other) => other.step === repeat.step && byDay(other, repeat) < 0 && isUnanswered(other));
    return original ? [{ repeat, original }] : [];
  });
}

/** Refuses a change that makes the history impossible. What was already wrong blocks nothing, so it can be put right. */
export function requirePossibleHistory(before: History, after: History): void {
  const known = findClashes(before).map((clash) => JSON.stringify(clash));
  const [first, second] = findClashes(after).find((clash) => !known.includes(JSON.stringify(clash))) ?? [];
  if (first?.day && second?.day) {
    const former: object = before.steps.find(({ id }) => id === second.id) ?? before;
    const hasSecondMoved = Reflect.get(former, second.field) !== second.day;
    throw invalidFields(
      hasSecondMoved
        ? { [second.field]: phrase('docket.cannotBeBefore', { other: first.name, day: first.day }) }
        : { [first.field]: phrase('docket.cannotBeAfter', { other: second.name, day: second.day }) },
    );
  }
  const repeats = findRepeats(after.steps);
  if (repeats[0] && repeats.length > findRepeats(before.steps).length) {
    const { original, repeat } = repeats[0];
    const { step, happenedOn } = before.steps.includes(original) ? original : repeat;
    throw conflict(
      'already_recorded',
      phrase('docket.unansweredTwin', { step: stepTitle(step), day: happenedOn }),
    );
  }
}
