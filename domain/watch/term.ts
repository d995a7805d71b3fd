import { addDays, addMonths, type Day, daysBetween } from '../india/dates';

export const TERM_MONTHS = 12;
export const RENAMING_DAYS = 7;
const ENDING_SOON_DAYS = 30;

/** The last one says that the watch has ended. */
export const TERM_REMINDER_DAYS = [ENDING_SOON_DAYS, 7, -1];

export type WatchStanding = 'active' | 'ending' | 'ended';

/** A renewal carries on from the old end. Days on which nothing was watched are not charged for. */
export function nextTerm(endsOn: Day | null, today: Day): { startsOn: Day; endsOn: Day } {
  const startsOn = endsOn && endsOn >= today ? addDays(endsOn, 1) : today;
  return { startsOn, endsOn: addDays(addMonths(startsOn, TERM_MONTHS), -1) };
}

/** The last day covered by terms that were spent on these days. */
export function endOfTerms(spentOn: readonly Day[]): Day | null {
  return [...spentOn].sort().reduce<Day | null>((endsOn, day) => nextTerm(endsOn, day).endsOn, null);
}

export function standingOf({ endsOn }: { endsOn: Day }, today: Day): WatchStanding {
  if (endsOn < today) return 'ended';
  return daysBetween(today, endsOn) <= ENDING_SOON_DAYS ? 'ending' : 'active';
}

/** At most one term is paid in advance. */
export function canRenew({ endsOn }: { endsOn: Day }, today: Day): boolean {
  return endsOn <= nextTerm(null, today).endsOn;
}

/** A slip can be put right, but one order does not watch one mark after another. */
export function canRename(addedOn: Day, today: Day): boolean {
  return daysBetween(addedOn, today) <= RENAMING_DAYS;
}
