import { isLost } from '../matters/status';
import type { DatedStep } from './count-deadlines';
import { type Step, STEPS } from './steps';

export const NOTICE_SENT: Step[] = ['takedown_sent', 'notice_sent'];

/** What each step answers or carries on from. Any one of them will do. */
export const BUILDS_ON: Partial<Record<Step, Step[]>> = {
  formalities_cured: ['formalities_notice'],
  reply_filed: ['examination_report', 'first_examination_report', 'office_query', 'discrepancy_letter'],
  submissions_filed: ['hearing_held'],
  pre_grant_reply_filed: ['pre_grant_opposed'],
  post_grant_reply_filed: ['post_grant_opposed'],
  opposed: ['advertised'],
  counter_statement_filed: ['opposed'],
  counter_statement_served: ['opposed', 'counter_statement_filed', 'opposition_served'],
  opponent_evidence: ['opposed', 'counter_statement_served'],
  applicant_evidence: ['opponent_evidence'],
  reply_evidence: ['applicant_evidence'],
  opposition_ended: ['opposed', 'pre_grant_opposed', 'post_grant_opposed'],
  hearing_adjourned: ['hearing_fixed'],
  hearing_held: ['hearing_fixed', 'hearing_adjourned'],
  grounds_received: ['grounds_requested'],
  review_allowed: ['review_filed'],
  review_dismissed: ['review_filed'],
  appeal_allowed: ['appeal_filed'],
  appeal_dismissed: ['appeal_filed'],
  notice_answered: NOTICE_SENT,
  notice_ignored: NOTICE_SENT,
  notice_rejected: NOTICE_SENT,
  listing_removed: NOTICE_SENT,
  listing_restored: ['listing_removed'],
  suit_filed: NOTICE_SENT,
  court_order_served: NOTICE_SENT,
  copy_stopped: NOTICE_SENT,
};

function buildsOn(later: DatedStep, earlier: DatedStep): boolean {
  const isInOrder = earlier.isAssumed || earlier.happenedOn <= later.happenedOn;
  return isInOrder && (BUILDS_ON[later.step] ?? []).includes(earlier.step);
}

/** A move is taken back only after later moves, and a loss or reopening only after whatever was recorded under it. */
function cameUnder(later: DatedStep, { movedTo, position, step }: DatedStep): boolean {
  if (!movedTo || later.position < position || STEPS[later.step].when === 'any_time') return false;
  return Boolean(later.movedTo ?? STEPS[step].reopens) || isLost(movedTo);
}

/** Of the steps that cannot stand without the removed ones, the one to take back first. */
export function lastDependant(steps: DatedStep[], removed: DatedStep[]): DatedStep | undefined {
  const kept = steps.filter((step) => !removed.includes(step)).sort((a, b) => b.position - a.position);
  const dependant = kept.find((step) => {
    const isBasis = (other: DatedStep): boolean => buildsOn(step, other);
    const needsRemoved = removed.some(
      (other) =>
        step.oppositionId === other.id || step.meets?.endsWith(`:${other.id}`) || cameUnder(step, other),
    );
    return needsRemoved || (removed.some(isBasis) && !kept.some(isBasis));
  });
  return dependant && (lastDependant(steps, [...removed, dependant]) ?? dependant);
}
