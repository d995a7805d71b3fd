import { invalidFields } from '../contract/refusal';
import { type Day, dayInIndia, formatDay, type Instant } from '../india/dates';
import { type Step, STEPS } from './steps';

export interface StepDates {
  step: Step;
  happenedOn: Day;
  fixedFor?: Day | null;
}

export function requirePossibleDates(
  { step, happenedOn, fixedFor }: StepDates,
  filedAt: Instant | null,
): void {
  const { when = 'after_filing' } = STEPS[step];
  const filedOn = filedAt && dayInIndia(filedAt);
  if (filedOn && when.startsWith('after_') && happenedOn < filedOn) {
    throw invalidFields({ happenedOn: `This cannot be before the filing date, ${formatDay(filedOn)}` });
  }
  if (fixedFor && fixedFor < happenedOn)
    throw invalidFields({ fixedFor: 'This cannot be before the notice was sent' });
}

/** Such as "Hearing date: 5 Mar 2027". */
export function describeFixedDay({ step, fixedFor }: StepDates): string | null {
  return fixedFor ? `${STEPS[step].fixes}: ${formatDay(fixedFor)}` : null;
}

export function describeDates(dates: StepDates): string {
  return [formatDay(dates.happenedOn), describeFixedDay(dates)].filter(Boolean).join(' · ');
}
