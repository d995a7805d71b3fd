import { keepsPriority } from '../intake/priority';
import { addYears, type Day } from '../india/dates';
import { isActive, type MatterState, type MatterStatus } from '../matters/status';
import { statusPhrase, trackOf } from '../matters/wording';
import { phrase, type Phrase } from '../wording/phrase';
import { WORKING_PERIOD_YEARS, workingPeriodEnds } from './long-clocks';
import { areApart, oppositionOf } from './oppositions';
import type { Anchor } from './rule';
import { answers, RULE_NAMES, type RuleName, RULES } from './rules';
import { nameOpponent, type StepDetails } from './step-details';
import { type Step, STEPS, stepTitle } from './steps';

export interface DatedStep {
  id: string;
  /** The order of recording. */
  position: number;
  step: Step;
  happenedOn: Day;
  fixedFor: Day | null;
  /** A status move stood for it, so `happenedOn` is only the latest that it can be. */
  isAssumed: boolean;
  /** The key of the deadline that the expert said it meets. */
  meets: string | null;
  /** The status that it moved the matter to. */
  movedTo?: MatterStatus | null;
  oppositionId?: string | null;
  details?: StepDetails;
}

export interface DocketFacts extends MatterState {
  isProvisional: boolean;
  filedOn: Day | null;
  entered?: { status: string } | null;
  /** For a mark that claims the date of a foreign filing. */
  priorityOn?: Day | null;
  registeredOn?: Day | null;
  expiresOn?: Day | null;
  /** For a complete specification that continues a provisional. */
  provisionalFiledOn: Day | null;
  /** For a provisional whose complete specification has been ordered, and has taken over its clock. */
  isCompletionOrdered: boolean;
  /** For a renewal: the last day of the period that was paid for. */
  renewalPeriodEndsOn: Day | null;
  steps: DatedStep[];
  /** Why the expert closed a deadline, by its key. No step is spent on meeting it. */
  closedByHand: Record<string, Phrase | null>;
}

export interface CountedDeadline {
  /** The same however often the dates are corrected. */
  key: string;
  rule: RuleName;
  title: Phrase;
  stepId: string | null;
  countedFrom: Day;
  countedOn: Day;
  /** How it was counted, and under what provision. */
  basis: Phrase;
  isEstimate: boolean;
  /** What ended it. Null while it runs. */
  outcome: Phrase | null;
  /** A hearing that was moved before it took place. */
  wasPutOff: boolean;
}

interface Start {
  from: Step | Anchor;
  /** Null when the day that the notice sets is not known. */
  day: Day | null;
  event?: DatedStep;
}

// The Patents (Amendment) Rules 2024 shortened the time to request examination.
const NEW_PATENT_RULES_FROM = '2024-03-15';

export function byDay(a: DatedStep, b: DatedStep): number {
  return a.happenedOn.localeCompare(b.happenedOn) || a.position - b.position;
}

export function follows(later: DatedStep, earlier: DatedStep | undefined): boolean {
  return !earlier || byDay(later, earlier) > 0 || (earlier.isAssumed && later.position > earlier.position);
}

function keyOf(rule: RuleName, { event, from, day }: Start): string {
  return `${rule}:${event?.id ?? (from === 'working_period_ends' ? day : from)}`;
}

/** It belongs to another hearing, or to another period's statement of working. */
function isForAnother({ step, happenedOn }: DatedStep, { day, from }: Start): boolean {
  if (from === 'working_period_ends' && day)
    return happenedOn <= day || happenedOn > addYears(day, WORKING_PERIOD_YEARS);
  return step === 'hearing_held' && day !== null && happenedOn < day;
}

function anchorsOf({
  filedOn,
  provisionalFiledOn,
  priorityOn = null,
  registeredOn = null,
  expiresOn,
  ...facts
}: DocketFacts): Start[] {
  const [priority] = facts.steps
    .filter(({ step }) => STEPS[step].dated === 'priority')
    .map(({ happenedOn }) => happenedOn)
    .sort();
  const periodEnds =
    facts.right === 'patent' && registeredOn && expiresOn ? workingPeriodEnds(registeredOn, expiresOn) : [];
  const firstFiledOn = facts.isProvisional ? null : filedOn && (provisionalFiledOn ?? filedOn);
  const anchors: Start[] = [
    { from: facts.isProvisional ? 'provisional_filed' : 'filed', day: filedOn },
    { from: 'parent_filed', day: provisionalFiledOn },
    { from: 'filed_abroad', day: priorityOn },
    { from: 'filed_with_priority', day: filedOn && keepsPriority(priorityOn, filedOn) ? filedOn : null },
    { from: 'renewal_period_ends', day: facts.renewalPeriodEndsOn },
    { from: 'earliest_filed', day: priorityOn ? null : (provisionalFiledOn ?? filedOn) },
    { from: 'registered', day: registeredOn },
    ...periodEnds.map((day): Start => ({ from: 'working_period_ends', day })),
  ];
  // An application that was entered as examined needs no request for examination.
  if (firstFiledOn && ['pending', 'new_application'].includes(facts.entered?.status ?? 'pending')) {
    anchors.push({
      from: firstFiledOn < NEW_PATENT_RULES_FROM ? 'first_filed_under_old_rules' : 'first_filed',
      day: priority && priority < firstFiledOn ? priority : firstFiledOn,
    });
  }
  return anchors.filter(({ day }) => day);
}

function rulesStartedBy({ from, day, event }: Start, facts: DocketFacts): RuleName[] {
  if (!day) return ['missing_date'];
  const track = trackOf(facts);
  const isOpposed =
    track === 'opposition' ||
    facts.steps.some((other) => other.step === 'opposed' && event && follows(event, other));
  return RULE_NAMES.filter((name) => {
    const { tracks, from: starts, opposed = isOpposed, onlyWith } = RULES[name];
    if (RULES[name].forRight?.(facts.right) === false) return false;
    const applies = !onlyWith || facts.steps.some(({ step }) => onlyWith.includes(step));
    return applies && tracks.includes(track) && starts.includes(from) && opposed === isOpposed;
  });
}

function titleOf(rule: RuleName, { event }: Start, steps: DatedStep[]): Phrase {
  const title = phrase(`deadlines.${rule}`);
  const opponent = nameOpponent(steps.find(({ id }) => id === oppositionOf(event))?.details);
  return opponent ? phrase('details.withOpponent', { title, opponent }) : title;
}

/** Where nothing says which opponent has gone, an ended opposition ends deadlines only when it was the last. */
function leavesAnOpponent(event: DatedStep, start: Start, steps: DatedStep[]): boolean {
  if (event.oppositionId && oppositionOf(start.event)) return false;
  const soFar = (step: Step): number =>
    steps.filter((other) => other.step === step && byDay(other, event) <= 0).length;
  return event.step === 'opposition_ended' && soFar('opposed') > soFar('opposition_ended');
}

function outcomeOfStatus(rule: RuleName, facts: DocketFacts): Phrase | null {
  if (facts.isCompletionOrdered) return phrase('docket.continues');
  const { runsWhile = isActive } = RULES[rule];
  return runsWhile(facts.status) && !facts.isClosed ? null : statusPhrase(facts);
}

/** Every deadline that a matter has had. It depends on nothing but the facts, so any correction just counts again. */
export function countDeadlines(facts: DocketFacts): CountedDeadline[] {
  const steps = [...facts.steps].sort(byDay);
  const spent = new Set<DatedStep>();
  const endings = new Map<string, DatedStep | undefined>();

  function takeEnding(rule: RuleName, start: Start): DatedStep | undefined {
    const key = keyOf(rule, start);
    if (facts.closedByHand[key]) return undefined;
    const { endedBy = [], revivedBy = [], endsWith, period } = RULES[rule];
    if (endsWith) return endings.get(keyOf(endsWith, start));
    const canMeet = (event: DatedStep): boolean =>
      answers(event.step, rule) && !event.meets && !spent.has(event) && !isForAnother(event, start);
    const isUndone = (event: DatedStep): boolean =>
      steps.some(
        (later) =>
          revivedBy.includes(later.step) &&
          follows(later, event) &&
          later.happenedOn <= period.end(start.day as Day),
      );
    const ends = (event: DatedStep): boolean =>
      endedBy.includes(event.step) && !leavesAnOpponent(event, start, steps) && !isUndone(event);
    const ending =
      steps.find(({ meets }) => meets === key) ??
      steps.find(
        (event) =>
          follows(event, start.event) && !areApart(event, start.event) && (canMeet(event) || ends(event)),
      );
    if (ending && answers(ending.step, rule)) spent.add(ending);
    endings.set(key, ending);
    return ending;
  }

  const starts = [
    ...anchorsOf(facts),
    ...steps.map((event) => ({
      from: event.step,
      day: STEPS[event.step].fixes ? event.fixedFor : event.happenedOn,
      event,
    })),
  ];
  return starts.flatMap((start) =>
    rulesStartedBy(start, facts).map((rule) => {
      const { period, provision, cover } = RULES[rule];
      const day = (start.day ?? start.event?.happenedOn) as Day;
      const key = keyOf(rule, start);
      const ending = takeEnding(rule, start);
      return {
        key,
        rule,
        title: titleOf(rule, start, steps),
        stepId: start.event?.id ?? null,
        countedFrom: day,
        countedOn: period.end(day),
        basis: period.describe
          ? phrase('deadlines.basis', { period: period.describe(day), provision })
          : provision,
        isEstimate: start.event?.isAssumed ?? false,
        outcome: ending ? stepTitle(ending.step) : (facts.closedByHand[key] ?? outcomeOfStatus(rule, facts)),
        wasPutOff:
          cover === 'hearing' &&
          (ending?.step === 'hearing_adjourned' ||
            (ending?.step === 'hearing_fixed' && ending.happenedOn < day)),
      };
    }),
  );
}
