import type { Role } from '../accounts/roles';
import { type Day, daysBetween, formatDay } from '../india/dates';
import { counted } from '../wording/counted';
import type { Deadline } from './contract';
import { isWait } from './reminders';
import type { Party } from './rule';

export type Reader = 'owner' | 'expert';
export type Urgency = 'overdue' | 'soon' | 'later' | 'waiting';

export const SOON_DAYS = 7;

const WHO_ACTS: Record<Party, Record<Reader, string>> = {
  expert: { owner: 'Your expert acts', expert: 'You act' },
  owner: { owner: 'You act', expert: 'The client acts' },
  other_side: { owner: 'The other side acts', expert: 'The other side acts' },
  public: { owner: 'Nothing for you to do', expert: 'Nothing to do' },
};

export const ESTIMATE_WARNING: Record<Reader, string> = {
  owner: 'The real date may be earlier. Your expert will confirm it from the office’s notice.',
  expert: 'Counted from the day the status was moved. The real date may be earlier.',
};

export function readerOf({ role }: { role: Role }): Reader {
  return role === 'expert' ? 'expert' : 'owner';
}

/** How the day was arrived at. */
export function describeBasis({ basis, countedOn, overrideReason }: Deadline): string {
  return [basis, overrideReason && `Moved from ${formatDay(countedOn)}: ${overrideReason}`]
    .filter(Boolean)
    .join('\n');
}

/** Work that the expert will not do until the owner buys it. */
function awaitsPayment({ party, isCovered }: Pick<Deadline, 'party' | 'isCovered'>): boolean {
  return party === 'expert' && isCovered === false;
}

export function whoActs(deadline: Pick<Deadline, 'party' | 'isCovered'>, reader: Reader): string {
  const who = WHO_ACTS[deadline.party][reader];
  return reader === 'owner' && awaitsPayment(deadline) ? `${who} once you pay` : who;
}

export function describeCover({ isCovered }: Pick<Deadline, 'isCovered'>, reader: Reader): string | null {
  if (isCovered === null) return null;
  if (reader === 'expert') return isCovered ? 'Paid for' : 'Not paid for';
  return isCovered ? 'Covered by your package' : 'Not in your package';
}

export function describeRisk(deadline: Pick<Deadline, 'party' | 'ifMissed'>): string | null {
  return deadline.ifMissed && (isWait(deadline) ? deadline.ifMissed : `If missed: ${deadline.ifMissed}`);
}

export function urgencyOf(deadline: Pick<Deadline, 'dueOn' | 'party'>, today: Day): Urgency {
  if (isWait(deadline)) return 'waiting';
  if (deadline.dueOn < today) return 'overdue';
  return daysBetween(today, deadline.dueOn) <= SOON_DAYS ? 'soon' : 'later';
}

/** Long spans round down, so that nobody thinks they have more time than they do. */
export function timeLeft(dueOn: Day, today: Day): string {
  const left = daysBetween(today, dueOn);
  if (left < 0) return `${counted(-left, 'day')} overdue`;
  if (left <= 1) return left === 0 ? 'Due today' : 'Due tomorrow';
  if (left <= 92) return `${left} days left`;
  return left < 732 ? `${Math.floor(left / 31)}+ months left` : `${Math.floor(left / 366)}+ years left`;
}

export function describeDue({ title, dueOn }: Pick<Deadline, 'title' | 'dueOn'>): string {
  return `${title}: ${formatDay(dueOn)}.`;
}

/** A deadline in full, for a reminder or a calendar. */
export function explainDeadline(
  deadline: Pick<Deadline, 'title' | 'dueOn' | 'party' | 'ifMissed' | 'isCovered' | 'isEstimate'>,
  reader: Reader,
): string {
  const cover = describeCover(deadline, reader);
  return [
    describeDue(deadline),
    deadline.isEstimate && ESTIMATE_WARNING[reader],
    !isWait(deadline) && `${whoActs(deadline, reader)}.`,
    cover && `${cover}.`,
    describeRisk(deadline),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The heading under which the docket lists a day. */
export function periodHeading(dueOn: Day, today: Day): string {
  if (dueOn < today) return 'Overdue';
  return daysBetween(today, dueOn) <= SOON_DAYS ? `Next ${SOON_DAYS} days` : formatDay(dueOn, 'MMMM YYYY');
}
