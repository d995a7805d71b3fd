import type { Day } from '../india/dates';
import { phrase, type Phrase } from '../wording/phrase';
import { type Step, STEPS } from './steps';

export interface StepDates {
  step: Step;
  happenedOn: Day;
  fixedFor?: Day | null;
}

/** Such as "Hearing date: 5 Mar 2027". */
export function describeFixedDay({ step, fixedFor }: StepDates): Phrase | null {
  const { fixes } = STEPS[step];
  return fixes && fixedFor
    ? phrase('docket.fixedDay', { label: phrase(`steps.fixes.${fixes}`), day: fixedFor })
    : null;
}

export function describeDates(dates: StepDates): Phrase {
  const [day, fixed] = [dates.happenedOn, describeFixedDay(dates)];
  return fixed ? phrase('docket.dayAndFixedDay', { day, fixed }) : phrase('common.day', { day });
}
