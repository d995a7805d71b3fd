import { addYears, type Day } from '../india/dates';
import type { MatterNature, MatterStatus } from './status';
import { type Track, trackOf } from './wording';

// Trade Marks Act s.25(1) and Patents Act s.53. Both run from the filing date, not from the certificate.
const TERM_YEARS: Partial<Record<Track, number>> = { trademark: 10, patent: 20 };

/** Null where the filing date does not decide it. */
export function firstExpiry(matter: MatterNature, filedOn: Day): Day | null {
  const years = TERM_YEARS[trackOf(matter)];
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
