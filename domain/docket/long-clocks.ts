import { addMonths, type Day, financialYearOf } from '../india/dates';
import { type RuleName, RULES } from './rules';

export const WORKING_PERIOD_YEARS = 3;
// Three-yearly statements began with 2023–24, so every older patent counts as if granted the year before.
const EARLIEST_GRANT_YEAR = 2022;

/** The last day of each period that a patent's statements of working cover (Patents Rules r.131(2)). */
export function workingPeriodEnds(grantedOn: Day, expiresOn: Day): Day[] {
  const firstYear = Math.max(financialYearOf(grantedOn), EARLIEST_GRANT_YEAR) + 1;
  const periods = Math.floor((financialYearOf(expiresOn) - firstYear) / WORKING_PERIOD_YEARS);
  return Array.from(
    { length: periods },
    (_, index) => `${firstYear + (index + 1) * WORKING_PERIOD_YEARS}-03-31`,
  );
}

/** A date that lies years ahead joins the docket only for its last months, and an option only while it is open. */
export function isNear({ rule, countedOn }: { rule: RuleName; countedOn: Day }, today: Day): boolean {
  const { leadMonths, isOption } = RULES[rule];
  if (isOption) return today <= countedOn;
  return !leadMonths || (addMonths(countedOn, -leadMonths) <= today && today <= countedOn);
}
