import { type Step, STEP_NAMES, STEPS, stepTitle } from '../docket/steps';
import type { Day } from '../india/dates';
import { phrase, type Phrase } from '../wording/phrase';
import type { Finding, PaperKind } from './finding';

const OTHER_ACTIONS = ['registered', 'renewed', 'receipt', 'file_only'] as const;

/** What confirming a paper does: record a step, end the matter well, or only hand the paper over. */
export type PaperAction = Step | (typeof OTHER_ACTIONS)[number];
export const PAPER_ACTIONS: PaperAction[] = [
  ...STEP_NAMES.filter((step) => !['priority', 'held'].includes(STEPS[step].dated)),
  ...OTHER_ACTIONS,
];

export interface Proposed {
  action: PaperAction | null;
  happenedOn: Day | null;
  fixedFor: Day | null;
}

const ACTION_OF: Record<PaperKind, PaperAction | null> = {
  examination_report: 'examination_report',
  first_examination_report: 'first_examination_report',
  formalities_notice: 'formalities_notice',
  hearing_notice: 'hearing_fixed',
  acceptance: 'accepted',
  advertisement: 'advertised',
  opposition: 'opposed',
  counter_statement: 'counter_statement_served',
  refusal: 'adverse_order',
  abandonment: 'abandonment_order',
  certificate: 'registered',
  renewal: 'renewed',
  receipt: 'receipt',
  status_page: null,
  unknown: null,
};

export function isStep(action: unknown): action is Step {
  return STEP_NAMES.some((step) => step === action);
}

export function needsDate(action: unknown): boolean {
  return isStep(action) || action === 'registered';
}

export function needsFixedDay(action: unknown): boolean {
  return isStep(action) && STEPS[action].fixes !== undefined;
}

export function actionTitle(action: PaperAction): Phrase {
  return isStep(action) ? stepTitle(action) : phrase(`inbox.action.${action}`);
}

export function propose({
  kind,
  datedOn,
  hearingOn,
  dueOn,
  right,
  reports = { kind, on: datedOn },
}: Finding): Proposed {
  // The Copyright Office's objections have no period in law, so each letter sets its own.
  const isQuery = right !== 'trademark' && (kind === 'formalities_notice' || kind === 'examination_report');
  return isQuery
    ? { action: 'office_query', happenedOn: datedOn, fixedFor: dueOn ?? null }
    : { action: ACTION_OF[reports.kind], happenedOn: reports.on, fixedFor: hearingOn };
}

/** Oldest first, as things happened, and last whatever has no date. */
export function byDocketingOrder(a: Proposed, b: Proposed): number {
  return (a.happenedOn ?? 'none').localeCompare(b.happenedOn ?? 'none');
}
