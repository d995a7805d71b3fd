import { type Step, STEPS } from '../docket/steps';
import type { Day } from '../india/dates';
import type { Progress, Registration } from '../renewals/registration';
import type { Right } from '../rights/names';
import { RIGHTS } from '../rights/rights';
import { type Paper, REGISTER_STATUSES, type RegisterStatus } from './register-status';

const STEPS_OF: Record<Paper, Step[]> = {
  formalities: ['formalities_notice'],
  objection: ['examination_report', 'first_examination_report', 'office_query'],
  hearing: ['hearing_fixed'],
  journal: ['advertised'],
  opposition: ['opposed'],
  refusal: ['adverse_order'],
  abandonment: ['abandonment_order'],
};

export const MISSING_DATES = [...(Object.keys(STEPS_OF) as Paper[]), 'expiry'] as const;
export type MissingDate = (typeof MISSING_DATES)[number];

/** How "what is due" reads when it is the answer to a paper. PostgreSQL reads these patterns too. */
export const ANSWER_PATTERNS: Partial<Record<Paper, string>> = {
  formalities: '^(file |submit )?(the |a )?(reply|respon(d|se)|compl(y|iance))',
  objection: '^(file |submit )?(the |a )?((fer|exam[a-z]*( report)?|objection) )?(reply|respon(d|se))',
  opposition: '^(file |submit )?(the |a )?counter.?statement',
  refusal: '^(file |submit )?(the |an? )?(appeal|review petition)',
  abandonment: '^(file |submit )?(the |an? )?(appeal|review petition)',
};

export interface EnteredStep {
  step: Step;
  happenedOn: Day;
  fixedFor: Day | null;
}

/** The step whose date starts this status's clock, where the right has one. */
export function stepBehindStatus(right: Right, status: RegisterStatus): Step | undefined {
  const { paper } = REGISTER_STATUSES[status];
  return paper && STEPS_OF[paper].find((step) => STEPS[step].tracks.includes(right));
}

/** The answer that gives that date. Some papers set a day themselves, and from the rest one is counted. */
export function dateAskedFor(
  right: Right,
  status: RegisterStatus,
): 'noticeOn' | 'hearingOn' | 'dueOn' | undefined {
  const step = stepBehindStatus(right, status);
  const fixes = step && STEPS[step].fixes;
  if (fixes) return fixes === 'answer' ? 'dueOn' : 'hearingOn';
  return step && 'noticeOn';
}

/** Only what has a date becomes a step, so that no deadline is guessed. */
export function stepsEntered(
  right: Right,
  { status, noticeOn, hearingOn }: Progress,
  today: Day,
): EnteredStep[] {
  const step = stepBehindStatus(right, status);
  const steps: EnteredStep[] = [];
  if (step && noticeOn && !STEPS[step].fixes) steps.push({ step, happenedOn: noticeOn, fixedFor: null });
  // Nothing is counted from the day that a hearing notice was sent.
  if (hearingOn)
    steps.push({
      step: 'hearing_fixed',
      happenedOn: hearingOn < today ? hearingOn : today,
      fixedFor: hearingOn,
    });
  return steps;
}

export function missingDateOf({ right, expiresOn, progress }: Registration): MissingDate | null {
  const { status, paper = null } = REGISTER_STATUSES[progress.status];
  if (status === 'registered') return RIGHTS[right].term && !expiresOn ? 'expiry' : null;
  const asked = dateAskedFor(right, progress.status);
  // Any other next date, such as a call to the client, says nothing about the deadline.
  const answer = paper && ANSWER_PATTERNS[paper];
  const isAnswerDue = answer && progress.dueOn && RegExp(answer, 'i').test(progress.nextAction ?? '');
  return asked && !(progress[asked] ?? progress.hearingOn) && !isAnswerDue ? paper : null;
}
