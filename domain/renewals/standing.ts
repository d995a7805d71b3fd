import { LATE_CHARGES, type Variant } from '../catalogue/kinds';
import { addMonths, addYears, type Day, daysBetween } from '../india/dates';
import type { MatterType } from '../matters/status';
import { endOfPatentYear, FREE_YEARS, PATENT_YEARS, patentYearsBy } from './patent-years';

/** The dates of a registration that decide its renewal. */
export interface Renewable {
  type: MatterType;
  registeredOn: Day | null;
  expiresOn: Day | null;
  paidUntil: Day | null;
}

export const PERIODS = ['not_open', 'on_time', 'late', 'restoration', 'lapsed'] as const;
export type Period = (typeof PERIODS)[number];

/** What the next renewal buys, and the last day of each period in which it can be paid for. */
export interface Term {
  runsFrom: Day;
  runsTo: Day;
  /** Which year's fee, for a patent. */
  year: number | null;
  opensOn: Day;
  dueOn: Day;
  lateUntil: Day;
  restorableUntil: Day;
}

export interface RenewalStanding extends Term {
  period: Period;
  /** The date to meet now: the due date until it passes, then the end of each later period. */
  lastDay: Day;
  /** Null when no package can be bought today. */
  variant: Variant<'renewal'> | null;
}

export const MARK_TERM_YEARS = 10;

// Trade Marks Act s.25 and r.57.
function markTerm(expiresOn: Day): Term {
  return {
    runsFrom: expiresOn,
    runsTo: addYears(expiresOn, MARK_TERM_YEARS),
    year: null,
    opensOn: addYears(expiresOn, -1),
    dueOn: expiresOn,
    lateUntil: addMonths(expiresOn, 6),
    restorableUntil: addYears(expiresOn, 1),
  };
}

function earlier(a: Day, b: Day): Day {
  return a < b ? a : b;
}

// Patents Rules r.80, and the Act's s.60.
function patentTerm(expiresOn: Day, { paidUntil, registeredOn }: Renewable): Term | null {
  const yearsPaid = Math.max(FREE_YEARS, paidUntil ? patentYearsBy(expiresOn, paidUntil) : 0);
  if (yearsPaid >= PATENT_YEARS) return null;
  const runsFrom = endOfPatentYear(expiresOn, yearsPaid);

  function monthsPastDue(months: number): Day {
    if (!registeredOn || registeredOn < runsFrom) return addMonths(runsFrom, months);
    // s.142(4) allows three months for fees that built up before grant. Years are paid in order, so an
    // ordinary fee that falls due sooner brings them forward.
    const nextOrdinary = endOfPatentYear(expiresOn, patentYearsBy(expiresOn, registeredOn) + 1);
    return earlier(addMonths(registeredOn, 3 + months), addMonths(nextOrdinary, months));
  }

  const dueOn = monthsPastDue(0);
  return {
    runsFrom,
    runsTo: endOfPatentYear(expiresOn, yearsPaid + 1),
    year: yearsPaid + 1,
    opensOn: addYears(dueOn, -1),
    dueOn,
    lateUntil: monthsPastDue(6),
    restorableUntil: monthsPastDue(18),
  };
}

function nextTerm(registration: Renewable): Term | null {
  const { type, expiresOn } = registration;
  if (!expiresOn) return null;
  if (type === 'patent') return patentTerm(expiresOn, registration);
  return type === 'trademark' ? markTerm(expiresOn) : null;
}

function periodOn(term: Term, today: Day): [Period, Day] {
  if (today <= term.dueOn) return [today < term.opensOn ? 'not_open' : 'on_time', term.dueOn];
  if (today <= term.lateUntil) return ['late', term.lateUntil];
  return [today <= term.restorableUntil ? 'restoration' : 'lapsed', term.restorableUntil];
}

function variantFor({ year }: Term, period: Period): Variant<'renewal'> | null {
  if (period === 'not_open' || period === 'lapsed') return null;
  if (year === null) return period;
  return period === 'restoration' ? 'patent_restoration' : feeBandOf(year);
}

export function feeBandOf(year: number): Variant<'renewal'> {
  if (year <= 6) return 'years_3_to_6';
  if (year <= 10) return 'years_7_to_10';
  return year <= 15 ? 'years_11_to_15' : 'years_16_to_20';
}

/** Null when there is nothing to renew: a copyright, or a patent paid to the end of its term. */
export function renewalStanding(registration: Renewable, today: Day): RenewalStanding | null {
  const term = nextTerm(registration);
  if (!term) return null;
  const [period, lastDay] = periodOn(term, today);
  return { ...term, period, lastDay, variant: variantFor(term, period) };
}

/** It buys the request alone. The unpaid years fall due only if the Controller allows it. */
export function restoresPatent({ year, period }: Pick<RenewalStanding, 'year' | 'period'>): boolean {
  return year !== null && period === 'restoration';
}

/** The months of extension that a patent's yearly fee needs today. Part of a month counts as one. */
export function monthsLate({ year, period, dueOn }: RenewalStanding, today: Day): number {
  if (year === null || period !== 'late') return 0;
  return LATE_CHARGES.filter((_charge, passed) => addMonths(dueOn, passed) < today).length;
}

/** A patent's late charge rises each month, so it holds for less than the whole period. */
export function lastDayAtTodaysFee(standing: RenewalStanding, today: Day): Day {
  const months = monthsLate(standing, today);
  return months > 0 && months < LATE_CHARGES.length ? addMonths(standing.dueOn, months) : standing.lastDay;
}

export function canBeRenewed(standing: RenewalStanding | null): standing is RenewalStanding {
  return standing !== null && standing.period !== 'not_open' && standing.period !== 'lapsed';
}

/** Whole terms from one day to another, so that a term is still itself after its date is corrected. */
export function termsBetween(type: MatterType, from: Day, to: Day): number {
  return Math.round(daysBetween(from, to) / 365.25 / (type === 'patent' ? 1 : MARK_TERM_YEARS));
}

export function findRenewalOf<Renewal extends { runsFrom: Day }>(
  type: MatterType,
  term: { runsFrom: Day },
  renewals: readonly Renewal[],
): Renewal | undefined {
  return renewals.find(({ runsFrom }) => termsBetween(type, runsFrom, term.runsFrom) === 0);
}

/** What renewing changes. A yearly fee never moves a patent's expiry. */
export type Extension = { expiresOn: Day } | { paidUntil: Day };

export function extensionBy({ year, runsTo }: Term): Extension {
  return year === null ? { expiresOn: runsTo } : { paidUntil: runsTo };
}

/** Undoes the extension of a term, and keeps any correction made to the date since. */
export function retractionTo(runsFrom: Day, { type, expiresOn, paidUntil }: Renewable): Extension {
  if (!expiresOn) return { expiresOn: runsFrom };
  if (paidUntil) {
    const year = patentYearsBy(expiresOn, paidUntil) - termsBetween(type, runsFrom, paidUntil);
    return { paidUntil: endOfPatentYear(expiresOn, year) };
  }
  const years = termsBetween(type, runsFrom, expiresOn) * MARK_TERM_YEARS;
  return { expiresOn: addYears(runsFrom, years) === expiresOn ? runsFrom : addYears(expiresOn, -years) };
}

interface OrderedRenewal {
  runsFrom: Day;
  period?: Period;
}

/** While one is under way, every yearly fee is paid through it. */
export function findPatentRestoration<Renewal extends OrderedRenewal>(
  type: MatterType,
  underWay: readonly Renewal[],
): Renewal | undefined {
  return underWay.find(({ period }) => type === 'patent' && period === 'restoration');
}

/** The first term that the owner has not paid for. A new patent can owe several at once. */
export function nextToOrder(
  registration: Renewable,
  underWay: readonly OrderedRenewal[],
  today: Day,
): RenewalStanding | null {
  if (findPatentRestoration(registration.type, underWay)) return null;
  const standing = renewalStanding(registration, today);
  return standing && findRenewalOf(registration.type, standing, underWay)
    ? nextToOrder({ ...registration, ...extensionBy(standing) }, underWay, today)
    : standing;
}

/** Whether the owner has paid for all that is open, and now waits for the expert. */
export function isFullyOrdered(next: RenewalStanding | null, underWay: readonly unknown[]): boolean {
  return underWay.length > 0 && (!next || next.period === 'not_open');
}
