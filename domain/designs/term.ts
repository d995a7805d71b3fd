import { addMonths, addYears, type Day } from '../india/dates';
import type { DateFault, ExpiryDoubt, RegisterDates } from '../renewals/registration';
import type { Renewable, Term } from '../renewals/standing';
import type { TermRules } from '../rights/definition';
import { phrase } from '../wording/phrase';

// Designs Act s.11.
const FIRST_YEARS = 10;
const FURTHER_YEARS = 5;
const MOST_YEARS = FIRST_YEARS + FURTHER_YEARS;

export const designTerm: TermRules = {
  years: FIRST_YEARS,
  yearsPerRenewal: FURTHER_YEARS,
  hasYearlyFees: false,
  // Designs Act s.5(6).
  isRegisteredAsOfFiling: true,
  askedDate: 'expiresOn',
  dateFault,
  expiryDoubt,
  next,
  packageFor: (period) => (period === 'restoration' ? 'design_restoration' : 'design_extension'),
  explain: ({ period, dueOn, lastDay, opensOn }) =>
    phrase('design.standing', { period, dueOn, lastDay, opensOn }),
};

/** A first term ends within ten years of registration. The margin keeps a slip in a date from ending the reminders. */
function isExtended(expiresOn: Day, start: Day): boolean {
  return expiresOn > addMonths(addYears(start, FIRST_YEARS), 6);
}

// There is no grace, and a year to ask for restoration (s.12).
function next(expiresOn: Day, { registeredOn }: Renewable): Term | null {
  if (registeredOn && isExtended(expiresOn, registeredOn)) return null;
  return {
    runsFrom: expiresOn,
    runsTo: addYears(expiresOn, FURTHER_YEARS),
    year: null,
    opensOn: addYears(expiresOn, -1),
    dueOn: expiresOn,
    lateUntil: expiresOn,
    restorableUntil: addYears(expiresOn, 1),
  };
}

function dateFault({ filedOn, registeredOn, expiresOn }: RegisterDates): DateFault | null {
  const start = filedOn ?? registeredOn;
  if (!start) return ['filedOn', phrase('design.term.needsStart')];
  if (!expiresOn) return ['expiresOn', phrase('track.needsExpiry')];
  const latest = addYears(start, MOST_YEARS);
  return expiresOn > latest ? ['expiresOn', phrase('design.term.tooLong', { latest })] : null;
}

/** The certificate shows no expiry, so one is offered before any is typed. */
function expiryDoubt({ filedOn, registeredOn, expiresOn }: RegisterDates): ExpiryDoubt | null {
  const start = filedOn ?? registeredOn;
  if (!start) return null;
  const [first, extended] = [addYears(start, FIRST_YEARS), addYears(start, MOST_YEARS)];
  const likely = expiresOn && isExtended(expiresOn, start) ? extended : first;
  return likely === expiresOn
    ? null
    : { likely, message: phrase('design.term.likely', { start, first, extended }) };
}
