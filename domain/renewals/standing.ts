import { feeDependsOnApplicant, LATE_CHARGES, type Variant } from '../catalogue/kinds';
import { addMonths, addYears, type Day, daysBetween } from '../india/dates';
import type { Right } from '../rights/names';
import { RIGHTS } from '../rights/rights';
import { endOfPatentYear, patentYearsBy } from './patent-years';

/** The dates of a registration that decide its renewal. */
export interface Renewable {
  right: Right;
  registeredOn: Day | null;
  expiresOn: Day | null;
  paidUntil: Day | null;
}

export const PERIODS = ['not_open', 'on_time', 'late', 'restoration', 'lapsed'] as const;
export type Period = (typeof PERIODS)[number];
export type OpenPeriod = Exclude<Period, 'not_open' | 'lapsed'>;

/** What the next renewal buys, and the last day of each period in which it can be paid for. */
export interface Term {
  runsFrom: Day;
  runsTo: Day;
  /** Which year's fee, for a patent. */
  year: number | null;
  opensOn: Day;
  dueOn: Day;
  /** The due date itself, where the law gives no grace. */
  lateUntil: Day;
  restorableUntil: Day;
}

export interface RenewalStanding extends Term {
  right: Right;
  period: Period;
  /** The date to meet now: the due date until it passes, then the end of each later period. */
  lastDay: Day;
  /** Null when no package can be bought today. */
  variant: Variant<'renewal'> | null;
}

function periodOn(term: Term, today: Day): [Period, Day] {
  if (today <= term.dueOn) return [today < term.opensOn ? 'not_open' : 'on_time', term.dueOn];
  if (today <= term.lateUntil) return ['late', term.lateUntil];
  return [today <= term.restorableUntil ? 'restoration' : 'lapsed', term.restorableUntil];
}

/** Null when there is nothing to renew: a copyright, or a patent paid to the end of its term. */
export function renewalStanding(registration: Renewable, today: Day): RenewalStanding | null {
  const { right, expiresOn } = registration;
  const rules = RIGHTS[right].term;
  const term = expiresOn && rules?.next(expiresOn, registration);
  if (!rules || !term) return null;
  const [period, lastDay] = periodOn(term, today);
  const variant = period === 'not_open' || period === 'lapsed' ? null : rules.packageFor(period, term);
  return { ...term, right, period, lastDay, variant };
}

/** Whether the government fee depends on what kind of person owns it. */
export function asksWhoOwns({ variant }: RenewalStanding): boolean {
  return variant !== null && feeDependsOnApplicant(variant);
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

function yearsPerRenewal(right: Right): number {
  return RIGHTS[right].term?.yearsPerRenewal ?? Infinity;
}

/** Whole terms from one day to another, so that a term is still itself after its date is corrected. */
export function termsBetween(right: Right, from: Day, to: Day): number {
  return Math.round(daysBetween(from, to) / 365.25 / yearsPerRenewal(right));
}

export function findRenewalOf<Renewal extends { runsFrom: Day }>(
  right: Right,
  term: { runsFrom: Day },
  renewals: readonly Renewal[],
): Renewal | undefined {
  return renewals.find(({ runsFrom }) => termsBetween(right, runsFrom, term.runsFrom) === 0);
}

/** What renewing changes. A yearly fee never moves a patent's expiry. */
export type Extension = { expiresOn: Day } | { paidUntil: Day };

export function extensionBy({ year, runsTo }: Term): Extension {
  return year === null ? { expiresOn: runsTo } : { paidUntil: runsTo };
}

/** Undoes the extension of a term, and keeps any correction made to the date since. */
export function retractionTo(runsFrom: Day, { right, expiresOn, paidUntil }: Renewable): Extension {
  if (!expiresOn) return { expiresOn: runsFrom };
  if (paidUntil) {
    const year = patentYearsBy(expiresOn, paidUntil) - termsBetween(right, runsFrom, paidUntil);
    return { paidUntil: endOfPatentYear(expiresOn, year) };
  }
  const years = termsBetween(right, runsFrom, expiresOn) * yearsPerRenewal(right);
  return { expiresOn: addYears(runsFrom, years) === expiresOn ? runsFrom : addYears(expiresOn, -years) };
}

interface OrderedRenewal {
  runsFrom: Day;
  period?: Period;
}

/** While one is under way, every yearly fee is paid through it. */
export function findPatentRestoration<Renewal extends OrderedRenewal>(
  right: Right,
  underWay: readonly Renewal[],
): Renewal | undefined {
  return underWay.find(({ period }) => RIGHTS[right].term?.hasYearlyFees && period === 'restoration');
}

/** The first term that the owner has not paid for. A new patent can owe several at once. */
export function nextToOrder(
  registration: Renewable,
  underWay: readonly OrderedRenewal[],
  today: Day,
): RenewalStanding | null {
  if (findPatentRestoration(registration.right, underWay)) return null;
  const standing = renewalStanding(registration, today);
  return standing && findRenewalOf(registration.right, standing, underWay)
    ? nextToOrder({ ...registration, ...extensionBy(standing) }, underWay, today)
    : standing;
}

/** Whether the owner has paid for all that is open, and now waits for the expert. */
export function isFullyOrdered(next: RenewalStanding | null, underWay: readonly unknown[]): boolean {
  return underWay.length > 0 && (!next || next.period === 'not_open');
}
