import { type Day, daysBetween, formatDay } from '../india/dates';
import { formatRupees } from '../india/money';
import { counted } from '../wording/counted';
import type { RegistrationType } from './registration';
import { DAYS_BEFORE_EXPIRY } from './reminders';
import {
  lastDayAtTodaysFee,
  type Period,
  type Renewable,
  type RenewalStanding,
  renewalStanding,
  restoresPatent,
} from './standing';

export const PAID_UNTIL_LABEL = 'Fees paid until';
export const PAID_UNTIL_HINT =
  'The next renewal date on the register. If no yearly fee is paid yet, it is two years after filing.';
export const REMINDER_HINT = `${DAYS_BEFORE_EXPIRY.join(', ').replace(/, (\d+)$/, ' and $1')} days before it is due`;

export const TERM_HINTS: Record<RegistrationType, string> = {
  trademark:
    'The ten years run from the application date, not from the certificate. IP India shows this date as “Valid upto”.',
  patent: 'Twenty years from the filing date. Leave it empty and we work it out.',
  copyright: 'Leave it empty while the author is living. Copyright needs no renewal.',
};

export const LATE_CHARGE_UNPAID = {
  owner: 'Pay the late charge. Your expert then pays the Patent Office.',
  expert: 'Waiting for the client to pay the late charge. Then file Form 4 and pay the yearly fee.',
};

export const PATENT_RESTORATION = {
  owner:
    'Your expert files the request, and others can oppose it. If the Controller allows it, the unpaid yearly fees and an additional fee are due within a month. They are not in this package.',
  expert:
    'File Form 15. Once it is allowed, add a one-month deadline and offer each unpaid yearly fee as an add-on. Mark it as renewed when the office is paid.',
};

const BOUNDARY_WARNING_DAYS = 3;
const NAMED_IN_DIGEST = 3;

/** Tells apart the classes of one mark. */
export function registrationName({ title, niceClass }: { title: string; niceClass: number | null }): string {
  return niceClass ? `${title} (class ${niceClass})` : title;
}

export function renewalName({ year, period }: Pick<RenewalStanding, 'year' | 'period'>): string {
  if (period === 'restoration') return 'Restoration';
  if (year) return period === 'late' ? `Late fee for year ${year}` : `Fee for year ${year}`;
  return period === 'late' ? 'Late renewal' : 'Renewal';
}

export function renewLabel({ year, period }: RenewalStanding): string {
  if (period === 'restoration') return 'Restore';
  return year ? `Pay year ${year}` : 'Renew';
}

function timeLeft({ lastDay }: RenewalStanding, today: Day): string {
  const days = daysBetween(today, lastDay);
  return days === 0 ? 'Last day' : `${counted(days, 'day')} left`;
}

/** A word or two, for a chip. */
export function periodLabel(standing: RenewalStanding, today: Day): string {
  return {
    not_open: 'In force',
    on_time: timeLeft(standing, today),
    late: 'Overdue',
    restoration: 'Restorable',
    lapsed: 'Lapsed',
  }[standing.period];
}

/** The one date that a list shows for a registration. */
export function keyDate(registration: Renewable, today: Day): { label: string; day: Day | null } {
  const standing = renewalStanding(registration, today);
  if (!standing) return { label: 'Valid until', day: registration.expiresOn };
  if (standing.period === 'lapsed') return { label: 'Lapsed on', day: standing.dueOn };
  return { label: `${renewalName(standing)} due by`, day: standing.lastDay };
}

/** Where the owner stands, and what happens if they wait. */
export function explainStanding(standing: RenewalStanding): string {
  const { year, period } = standing;
  const [due, last] = [formatDay(standing.dueOn), formatDay(standing.lastDay)];
  const opens = formatDay(standing.opensOn);
  if (year) {
    return {
      not_open: `The fee for year ${year} is due by ${due}. You can pay it here from ${opens}.`,
      on_time: `Pay the fee for year ${year} by ${due} to keep the patent in force.`,
      late: `The fee for year ${year} was due by ${due}. It can still be paid until ${last}, with a charge for each month of delay.`,
      restoration: `The patent has ceased because the fee for year ${year} was not paid. You can ask for it to be restored until ${last}.`,
      lapsed: `The fee for year ${year} was not paid, and the time to restore the patent ended on ${last}.`,
    }[period];
  }
  return {
    not_open: `The mark is valid until ${due}. The Registry accepts its renewal from ${opens}.`,
    on_time: `Renew by ${due} to keep the mark for ten more years. After that the government fee rises.`,
    late: `The mark expired on ${due}. You can still renew it until ${last}, with a government surcharge.`,
    restoration: `The mark expired on ${due}. You can ask for it to be restored until ${last}; the Registrar may refuse.`,
    lapsed: `The time to restore the mark ended on ${last}. To protect it again, file a new application.`,
  }[period];
}

export function describePeriods(term: RenewalStanding): { period: Period; name: string; until: string }[] {
  return [
    { period: 'on_time', name: 'On time', until: formatDay(term.dueOn) },
    { period: 'late', name: 'Late', until: formatDay(term.lateUntil) },
    { period: 'restoration', name: 'Restoration', until: formatDay(term.restorableUntil) },
  ];
}

export function explainNoRenewal({ type, expiresOn }: Renewable): string {
  return type === 'patent' && expiresOn
    ? `Every yearly fee is paid. A patent cannot be renewed beyond ${formatDay(expiresOn)}.`
    : 'Copyright needs no renewal.';
}

export function explainBuiltUpFees({ runsFrom, dueOn }: RenewalStanding): string | null {
  return runsFrom < dueOn
    ? 'Yearly fees built up while the application was pending. Each year is its own order, and you can pay them one straight after another.'
    : null;
}

/** `priceInr` is left out when no package on sale carries the charge. */
interface LateCharge {
  months: number;
  priceInr?: number;
}

function explainLateCharge({ months, priceInr }: LateCharge): string {
  const delay = `${counted(months, 'month')} of delay`;
  return priceInr
    ? `The Patent Office also charges ${formatRupees(priceInr)} for ${delay}. You pay that next, from the matter that this opens.`
    : `The Patent Office also charges for ${delay}, which this package does not include. Your expert will tell you the amount.`;
}

function ifMissed({ period, year, lateUntil }: RenewalStanding, lastDay: Day): string {
  if (period === 'restoration') return `the ${year ? 'patent' : 'mark'} can no longer be restored`;
  return year && lastDay === lateUntil ? 'the patent ceases' : 'a higher government fee is due';
}

export function checkoutWarning(
  standing: RenewalStanding,
  today: Day,
  late?: LateCharge,
): string | undefined {
  const lastDay = lastDayAtTodaysFee(standing, today);
  const warnings = [
    daysBetween(today, lastDay) <= BOUNDARY_WARNING_DAYS &&
      `The last day is ${formatDay(lastDay)}. If it cannot be filed by then, ${ifMissed(standing, lastDay)}. Message your expert as soon as you have paid.`,
    late?.months && explainLateCharge(late),
    restoresPatent(standing) && PATENT_RESTORATION.owner,
  ];
  return warnings.filter(Boolean).join('\n') || undefined;
}

export interface DueRenewal {
  name: string;
  standing: RenewalStanding;
}

export function reminderTitle({ name, standing }: DueRenewal, today: Day): string {
  const days = daysBetween(today, standing.lastDay);
  return `${renewalName(standing)} due ${days === 0 ? 'today' : `in ${counted(days, 'day')}`}: ${name}`;
}

/** One message for several renewals, which come nearest first. */
export function digestOf(renewals: DueRenewal[]): { title: string; body: string } {
  const lines = renewals
    .slice(0, NAMED_IN_DIGEST)
    .map(({ name, standing }) => `${name}: ${renewalName(standing)} due by ${formatDay(standing.lastDay)}`);
  const unnamed = renewals.length - lines.length;
  return {
    title: `${counted(renewals.length, 'registration')} need renewing`,
    body: [...lines, ...(unnamed > 0 ? [`And ${unnamed.toLocaleString('en-IN')} more`] : [])].join('\n'),
  };
}
