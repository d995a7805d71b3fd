import { isStaff } from '../access/permissions';
import type { Role } from '../accounts/roles';
import { type Day, daysBetween, formatDay } from '../india/dates';
import { lines, sentences } from '../wording/compose';
import { phrase, type Phrase, say, word } from '../wording/phrase';
import type { Phrased } from '../wording/worded';
import type { Deadline } from './contract';
import { isWait } from './reminders';
import { isOption, RULES } from './rules';

export type Reader = 'owner' | 'expert';
export type Urgency = 'overdue' | 'soon' | 'later' | 'waiting' | 'optional';

export const SOON_DAYS = 7;

/** As stored, or as the app gets it. */
type AnyDeadline<Field extends keyof Deadline> = Pick<
  Omit<Deadline, 'title' | 'ifMissed'> & Phrased<Pick<Deadline, 'title' | 'ifMissed'>>,
  Field
>;

export function readerOf({ role }: { role: Role }): Reader {
  return isStaff({ role }) ? 'expert' : 'owner';
}

/** How the day was arrived at. */
export function describeBasis({ basis, countedOn, overrideReason }: Deadline): string {
  return [basis, overrideReason && say('docket.overridden', { day: countedOn, reason: overrideReason })]
    .filter(Boolean)
    .join('\n');
}

/** Work that the expert will not do until the owner buys it. */
export function awaitsPayment({ party, isCovered }: Pick<Deadline, 'party' | 'isCovered'>): boolean {
  return party === 'expert' && isCovered === false;
}

/** Its day has gone by, which is no sign that it was missed. */
export function isPastHearing({ rule, dueOn }: Pick<Deadline, 'rule' | 'dueOn'>, today: Day): boolean {
  return rule !== null && RULES[rule].metBy === 'hearing_held' && dueOn < today;
}

export function whoActs(deadline: Pick<Deadline, 'party' | 'isCovered'>, reader: Reader): Phrase {
  return phrase(`docket.acts.${awaitsPayment(deadline) ? 'oncePaid' : deadline.party}`, { reader });
}

export function describeCover({ isCovered }: Pick<Deadline, 'isCovered'>, reader: Reader): Phrase | null {
  return isCovered === null ? null : phrase(isCovered ? 'docket.covered' : 'docket.notCovered', { reader });
}

export function describeRisk({ party, ifMissed }: AnyDeadline<'party' | 'ifMissed'>): Phrase | null {
  if (!ifMissed) return null;
  return isWait({ party }) ? lines(ifMissed) : phrase('docket.ifMissed', { ifMissed });
}

export function urgencyOf(deadline: Pick<Deadline, 'dueOn' | 'party'>, today: Day): Urgency {
  if (isWait(deadline)) return 'waiting';
  if (deadline.dueOn < today) return 'overdue';
  return daysBetween(today, deadline.dueOn) <= SOON_DAYS ? 'soon' : 'later';
}

/** Long spans round down, so that nobody thinks they have more time than they do. */
export function timeLeft(dueOn: Day, today: Day): string {
  const left = daysBetween(today, dueOn);
  if (left < 0) return say('docket.left.overdue', { days: -left });
  if (left <= 92) return say('docket.left.days', { days: left });
  return left < 732
    ? say('docket.left.months', { months: Math.floor(left / 31) })
    : say('docket.left.years', { years: Math.floor(left / 366) });
}

/** An offline copy can still hold an option after its day. */
export function timeOpen(lastDay: Day, today: Day): string {
  return lastDay < today
    ? say('abroad.option.ended')
    : say('abroad.option.left', { days: daysBetween(today, lastDay) });
}

/** How a deadline reads today. `lastDay` is the day to meet now, when a missed one has a period of grace. */
export function standingOf(
  deadline: Deadline,
  today: Day,
  reader: Reader,
  lastDay?: Day | null,
): { title: string; urgency: Urgency; when: string; who: string | null } {
  if (isOption(deadline)) {
    return {
      title: deadline.title,
      urgency: 'optional',
      when: timeOpen(deadline.dueOn, today),
      who: say('abroad.option.who', { reader }),
    };
  }
  if (isPastHearing(deadline, today)) {
    const past = { when: say('story.pastHearing.when'), who: null };
    return reader === 'owner'
      ? { ...past, title: say('story.pastHearing.title'), urgency: 'waiting' }
      : { ...past, title: deadline.title, urgency: 'overdue' };
  }
  return {
    title: deadline.title,
    urgency: urgencyOf(deadline, today),
    when: timeLeft(lastDay ?? deadline.dueOn, today),
    who: word(whoActs(deadline, reader)),
  };
}

export function describeDue({ title, dueOn }: AnyDeadline<'title' | 'dueOn'>): Phrase {
  return phrase('docket.due', { title, dueOn });
}

/** A deadline in full, for a reminder or a calendar. */
export function explainDeadline(
  deadline: AnyDeadline<'title' | 'dueOn' | 'party' | 'ifMissed' | 'isCovered' | 'isEstimate' | 'rule'>,
  reader: Reader,
): Phrase {
  if (isOption(deadline)) return phrase('abroad.option.explained', { reader, lastDay: deadline.dueOn });
  return sentences(
    describeDue(deadline),
    deadline.isEstimate && phrase(`docket.estimate.${reader}`),
    !isWait(deadline) && asSentence(whoActs(deadline, reader)),
    asSentence(describeCover(deadline, reader)),
    describeRisk(deadline),
  );
}

function asSentence(label: Phrase | null): Phrase | null {
  return label && phrase('docket.sentence', { label });
}

/** The heading under which the docket lists a day. */
export function periodHeading({ rule, dueOn }: Pick<Deadline, 'rule' | 'dueOn'>, today: Day): string {
  if (isPastHearing({ rule, dueOn }, today)) return say('story.pastHearing.when');
  if (dueOn < today) return isOption({ rule }) ? say('abroad.option.ended') : say('docket.overdue');
  return daysBetween(today, dueOn) <= SOON_DAYS
    ? say('docket.nextDays', { days: SOON_DAYS })
    : formatDay(dueOn, 'MMMM YYYY');
}
