import { type Day, formatDay } from '../india/dates';
import { isActive, type MatterState } from '../matters/status';
import { statusName, trackOf } from '../matters/wording';
import type { Anchor } from './rule';
import { answers, RULE_NAMES, type RuleName, RULES } from './rules';
import { type Step, STEPS } from './steps';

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
}

export interface DocketFacts extends MatterState {
  isProvisional: boolean;
  filedOn: Day | null;
  /** For a complete specification that continues a provisional. */
  provisionalFiledOn: Day | null;
  /** For a provisional whose complete specification has taken over its clock. */
  isContinued: boolean;
  /** For a renewal: the last day of the period that was paid for. */
  renewalPeriodEndsOn: Day | null;
  steps: DatedStep[];
  /** Why the expert closed a deadline, by its key. No step is spent on meeting it. */
  closedByHand: Record<string, string | null>;
}

export interface CountedDeadline {
  /** The same however often the dates are corrected. */
  key: string;
  rule: RuleName;
  stepId: string | null;
  countedOn: Day;
  /** How it was counted, and under what provision. */
  basis: string;
  isEstimate: boolean;
  /** What ended it. Null while it runs. */
  outcome: string | null;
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

function byDay(a: DatedStep, b: DatedStep): number {
  return a.happenedOn.localeCompare(b.happenedOn) || a.position - b.position;
}

function follows(later: DatedStep, earlier: DatedStep | undefined): boolean {
  return !earlier || byDay(later, earlier) > 0 || (earlier.isAssumed && later.position > earlier.position);
}

function keyOf(rule: RuleName, { event, from }: Start): string {
  return `${rule}:${event?.id ?? from}`;
}

function isAnotherHearing({ step, happenedOn }: DatedStep, { day }: Start): boolean {
  return step === 'hearing_held' && day !== null && happenedOn < day;
}

function anchorsOf({ filedOn, provisionalFiledOn, ...facts }: DocketFacts): Start[] {
  const firstFiledOn = facts.isProvisional ? null : filedOn && (provisionalFiledOn ?? filedOn);
  const anchors: Start[] = [
    { from: facts.isProvisional ? 'provisional_filed' : 'filed', day: filedOn },
    { from: 'parent_filed', day: provisionalFiledOn },
    { from: 'renewal_period_ends', day: facts.renewalPeriodEndsOn },
  ];
  if (firstFiledOn) {
    const priority = facts.steps.find(({ step }) => step === 'priority_claimed')?.happenedOn;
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
    const { tracks, from: starts, opposed = isOpposed } = RULES[name];
    return tracks.includes(track) && starts.includes(from) && opposed === isOpposed;
  });
}

/** Nothing says which opponent has gone, so an ended opposition ends deadlines only when it was the last. */
function leavesAnOpponent(event: DatedStep, steps: DatedStep[]): boolean {
  const soFar = (step: Step): number =>
    steps.filter((other) => other.step === step && byDay(other, event) <= 0).length;
  return event.step === 'opposition_ended' && soFar('opposed') > soFar('opposition_ended');
}

function outcomeOfStatus(rule: RuleName, facts: DocketFacts): string | null {
  if (facts.isContinued) return 'Continues in the complete specification';
  const { runsWhile = isActive } = RULES[rule];
  return runsWhile(facts.status) ? null : statusName(facts);
}

/** Every deadline that a matter has had. It depends on nothing but the facts, so any correction just counts again. */
export function countDeadlines(facts: DocketFacts): CountedDeadline[] {
  const steps = [...facts.steps].sort(byDay);
  const spent = new Set<DatedStep>();
  const endings = new Map<string, DatedStep | undefined>();

  function takeEnding(rule: RuleName, start: Start): DatedStep | undefined {
    const key = keyOf(rule, start);
    if (facts.closedByHand[key]) return undefined;
    const { endedBy = [], endsWith } = RULES[rule];
    if (endsWith) return endings.get(keyOf(endsWith, start));
    const canMeet = (event: DatedStep): boolean =>
      answers(event.step, rule) && !event.meets && !spent.has(event) && !isAnotherHearing(event, start);
    const ends = (event: DatedStep): boolean =>
      endedBy.includes(event.step) && !leavesAnOpponent(event, steps);
    const ending =
      steps.find(({ meets }) => meets === key) ??
      steps.find((event) => follows(event, start.event) && (canMeet(event) || ends(event)));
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
        stepId: start.event?.id ?? null,
        countedOn: period.end(day),
        basis: period.words ? `${period.words} ${formatDay(day)} · ${provision}` : provision,
        isEstimate: start.event?.isAssumed ?? false,
        outcome: ending
          ? STEPS[ending.step].title
          : (facts.closedByHand[key] ?? outcomeOfStatus(rule, facts)),
        wasPutOff:
          cover === 'hearing' &&
          (ending?.step === 'hearing_adjourned' ||
            (ending?.step === 'hearing_fixed' && ending.happenedOn < day)),
      };
    }),
  );
}
