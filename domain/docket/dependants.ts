import type { DatedStep } from './count-deadlines';
import type { Step } from './steps';

/** What each step answers or carries on from. Any one of them will do. */
const BUILDS_ON: Partial<Record<Step, Step[]>> = {
  formalities_cured: ['formalities_notice'],
  reply_filed: ['examination_report', 'first_examination_report', 'office_query'],
  opposed: ['advertised'],
  counter_statement_filed: ['opposed'],
  counter_statement_served: ['opposed', 'counter_statement_filed', 'opposition_served'],
  opponent_evidence: ['opposed', 'counter_statement_served'],
  applicant_evidence: ['opponent_evidence'],
  reply_evidence: ['applicant_evidence'],
  opposition_ended: ['opposed'],
  hearing_adjourned: ['hearing_fixed'],
  hearing_held: ['hearing_fixed', 'hearing_adjourned'],
  grounds_received: ['grounds_requested'],
};

function buildsOn(later: DatedStep, earlier: DatedStep): boolean {
  const isInOrder = earlier.isAssumed || earlier.happenedOn <= later.happenedOn;
  return isInOrder && (BUILDS_ON[later.step] ?? []).includes(earlier.step);
}

/** Of the steps that cannot stand without the removed ones, the one to take back first. */
export function lastDependant(steps: DatedStep[], removed: DatedStep[]): DatedStep | undefined {
  const kept = steps.filter((step) => !removed.includes(step)).sort((a, b) => b.position - a.position);
  const dependant = kept.find((step) => {
    const isBasis = (other: DatedStep): boolean => buildsOn(step, other);
    const meetsRemoved = removed.some(({ id }) => step.meets?.endsWith(`:${id}`));
    return meetsRemoved || (removed.some(isBasis) && !kept.some(isBasis));
  });
  return dependant && (lastDependant(steps, [...removed, dependant]) ?? dependant);
}
