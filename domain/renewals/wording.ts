import { type Day, daysBetween, formatDay } from '../india/dates';
import type { Right } from '../rights/names';
import { RIGHTS } from '../rights/rights';
import { linesIfAny, listed, typed } from '../wording/compose';
import { phrase, type Phrase, say, word } from '../wording/phrase';
import type { RenewalIntake } from './purchases';
import { DAYS_BEFORE_EXPIRY } from './reminders';
import {
  lastDayAtTodaysFee,
  type Period,
  type Renewable,
  type RenewalStanding,
  renewalStanding,
  restoresPatent,
} from './standing';

export const REMINDER_HINT = phrase('renewals.reminders.when', {
  days: listed(DAYS_BEFORE_EXPIRY.map(String)),
});

const BOUNDARY_WARNING_DAYS = 3;

/** Tells apart the classes of one mark. */
export function registrationPhrase({
  title,
  niceClass,
}: {
  title: string;
  niceClass: number | null;
}): Phrase {
  return niceClass ? phrase('reminders.renewal.inClass', { title, niceClass }) : typed(title);
}

export function registrationName(registration: { title: string; niceClass: number | null }): string {
  return word(registrationPhrase(registration));
}

export function renewalPhrase({ year, period }: Pick<RenewalStanding, 'year' | 'period'>): Phrase {
  return year
    ? phrase('reminders.renewal.ofYear', { period, year })
    : phrase('reminders.renewal.ofTerm', { period });
}

export function renewalName(standing: Pick<RenewalStanding, 'year' | 'period'>): string {
  return word(renewalPhrase(standing));
}

export function renewLabel({ year, period }: RenewalStanding): string {
  if (period === 'restoration') return say('renewals.restore');
  return year ? say('renewals.payYear', { year }) : say('screens.Renew');
}

/** A word or two, for a chip. */
export function periodLabel(standing: RenewalStanding, today: Day): string {
  return {
    not_open: say('renewals.inForce'),
    on_time: say('renewals.left', { days: daysBetween(today, standing.lastDay) }),
    late: say('renewals.group.overdue'),
    restoration: say('renewals.restorable'),
    lapsed: say('renewals.lapsed'),
  }[standing.period];
}

/** The one date that a list shows for a registration. */
export function keyDate(registration: Renewable, today: Day): { label: string; day: Day | null } {
  const standing = renewalStanding(registration, today);
  if (!standing) return { label: say('matters.field.expiresOn'), day: registration.expiresOn };
  if (standing.period === 'lapsed') return { label: say('renewals.lapsedOn'), day: standing.dueOn };
  return { label: say('renewals.dueBy', { renewal: renewalPhrase(standing) }), day: standing.lastDay };
}

/** Where the owner stands, and what happens if they wait. */
export function explainStanding(standing: RenewalStanding): Phrase {
  return RIGHTS[standing.right].term?.explain(standing) ?? explainNoRenewal(standing.right, null);
}

export function describePeriods(term: RenewalStanding): { period: Period; name: string; until: string }[] {
  const late = {
    period: 'late',
    name: say('renewals.period.late'),
    until: formatDay(term.lateUntil),
  } as const;
  return [
    { period: 'on_time', name: say('renewals.period.onTime'), until: formatDay(term.dueOn) },
    ...(term.lateUntil > term.dueOn ? [late] : []),
    {
      period: 'restoration',
      name: say('renewals.period.restoration'),
      until: formatDay(term.restorableUntil),
    },
  ];
}

export function explainNoRenewal(right: Right, expiresOn: Day | null): Phrase {
  return expiresOn && RIGHTS[right].term
    ? phrase(`${right}.lastTerm`, { expiresOn })
    : phrase('track.needsNoRenewal', { right: phrase(`${right}.name`) });
}

export function explainBuiltUpFees({ runsFrom, dueOn }: RenewalStanding): string | null {
  return runsFrom < dueOn ? say('renewals.builtUp') : null;
}

/** `priceInr` is left out when no package on sale carries the charge. */
interface LateCharge {
  months: number;
  priceInr?: number;
}

function explainLateCharge({ months, priceInr }: LateCharge): Phrase {
  return priceInr
    ? phrase('renewals.lateCharge.priced', { months, price: priceInr })
    : phrase('renewals.lateCharge.unpriced', { months });
}

function warnOfLastDay({ right, period, year, dueOn, lateUntil }: RenewalStanding, lastDay: Day): Phrase {
  const ceases = lastDay === lateUntil && (year !== null || lateUntil === dueOn);
  const loss = period === 'restoration' ? 'final' : ceases ? 'ceases' : 'fee';
  return phrase('track.lastDayToRenew', { lastDay, loss, thing: phrase(`${right}.thing`) });
}

export function checkoutWarning(
  standing: RenewalStanding,
  today: Day,
  late?: LateCharge,
): Phrase | undefined {
  const lastDay = lastDayAtTodaysFee(standing, today);
  const warnings = [
    daysBetween(today, lastDay) <= BOUNDARY_WARNING_DAYS && warnOfLastDay(standing, lastDay),
    late?.months ? explainLateCharge(late) : null,
    restoresPatent(standing) && phrase('renewals.restoration.owner'),
  ];
  return linesIfAny(...warnings) ?? undefined;
}

/** How far a restored patent is paid up depends on the years bought with it, so its order cannot say. */
export function describeRenewed(renewal: RenewalIntake): Phrase | null {
  const { year, runsTo: day } = renewal;
  if (restoresPatent(renewal)) return null;
  return year ? phrase('notices.renewed.year', { year, day }) : phrase('notices.renewed.term', { day });
}
