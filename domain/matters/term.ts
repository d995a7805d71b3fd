import { addYears, type Day } from '../india/dates';
import { RIGHTS } from '../rights/rights';
import type { MatterNature, MatterStatus } from './status';

/** Null where the filing date does not decide it. */
export function firstExpiry({ right, kind }: MatterNature, filedOn: Day): Day | null {
  const years = kind === 'application' && RIGHTS[right].term?.years;
  return years ? addYears(filedOn, years) : null;
}

/** An expiry that fell on an anniversary of the filing date follows it, and so keeps any renewals. */
export function followFilingDate(expiresOn: Day, formerly: Day, corrected: Day): Day {
  const years = parseInt(expiresOn, 10) - parseInt(formerly, 10);
  return addYears(formerly, years) === expiresOn ? addYears(corrected, years) : expiresOn;
}

export function hasExpired(matter: { status: MatterStatus; expiresOn: Day | null }, today: Day): boolean {
  return matter.status === 'registered' && matter.expiresOn !== null && matter.expiresOn < today;
}
