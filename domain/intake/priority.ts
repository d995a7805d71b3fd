import { optional, yesOrNo } from '../contract/fields';
import { addMonths, type Day, daysBetween } from '../india/dates';
import { phrase, type Phrase } from '../wording/phrase';
import { askedIf, foreignCode, foreignCountry, pastDay, todayOf } from './fields';

// Trade Marks Act s.154(2).
export const PRIORITY_MONTHS = 6;

function lastDayToClaim(priorityOn: Day): Day {
  return addMonths(priorityOn, PRIORITY_MONTHS);
}

const foreignFilingDay = pastDay(phrase('intake.priorityOn.missing'));

/** A claim to the date of an earlier application abroad. */
export const priorityFields = {
  claimsPriority: optional(yesOrNo()),
  priorityCountry: askedIf('claimsPriority', foreignCountry()),
  priorityNo: askedIf('claimsPriority', foreignCode(phrase('intake.priorityNo.missing'), 40)),
  priorityOn: askedIf(
    'claimsPriority',
    foreignFilingDay.test(
      'in-time',
      ({ value }) => phrase('owners.priority.tooLate', { lastDay: lastDayToClaim(value) }),
      (day, { options: { context } }) =>
        !foreignFilingDay.isValidSync(day, { context }) || lastDayToClaim(day) >= todayOf(context),
    ),
  ),
};

type Claim = Partial<Record<'priorityCountry' | 'priorityNo' | 'priorityOn', string | null>>;

export function describePriority({ priorityCountry, priorityNo, priorityOn }: Claim): Phrase | null {
  return priorityCountry && priorityNo && priorityOn
    ? phrase('owners.priority.claimed', { priorityCountry, priorityNo, priorityOn })
    : null;
}

/** The day of the foreign filing that any matter's stored answers claim. */
export function priorityDayOf(intake: object = {}): Day | null {
  return 'priorityOn' in intake ? (intake.priorityOn as Day) : null;
}

export function keepsPriority(priorityOn: Day | null, filedOn: Day): priorityOn is Day {
  return priorityOn !== null && priorityOn <= filedOn && filedOn <= lastDayToClaim(priorityOn);
}

/** What is filed in time for its priority is registered as of the foreign filing, and its term runs from then. */
export function termStartOf(intake: object | undefined, filedOn: Day): Day {
  const priorityOn = priorityDayOf(intake);
  return keepsPriority(priorityOn, filedOn) ? priorityOn : filedOn;
}

const DAYS_TO_PREPARE = 7;

/** A warning for checkout, when the expert will have little time. */
export function queryPriority(intake: object, today: Day): Phrase | undefined {
  const priorityOn = priorityDayOf(intake);
  const lastDay = priorityOn && lastDayToClaim(priorityOn);
  return lastDay && daysBetween(today, lastDay) <= DAYS_TO_PREPARE
    ? phrase('owners.priority.soon', { lastDay })
    : undefined;
}
