import { sideOf } from '../access/permissions';
import type { User } from '../accounts/fields';
import { describeCredential } from '../experts/contract';
import {
  type Day,
  dayInIndia,
  daysBetween,
  formatDay,
  formatInstant,
  formatTime,
  type Instant,
  MINUTE_MS,
} from '../india/dates';
import { phrase, type Phrase, say, word } from '../wording/phrase';
import type { Consultation } from './contract';
import { givesCallBack, type Setback } from './status';
import { cancelBy, endOf, joinOpensAt, roomAccess } from './timing';

export const UNTITLED_CALL = phrase('calls.untitled');

export function explainSetback(
  setback: Setback,
  { matterId }: { matterId: string | null },
  toExpert: boolean,
): Phrase {
  const reason: Phrase = {
    id: `calls.setback.${setback}`,
    values: { reader: toExpert ? 'expert' : 'client' },
  };
  return !toExpert && !matterId && givesCallBack(setback) ? phrase('calls.givenBack', { reason }) : reason;
}

export function subjectOf({ matterTitle, topic }: Consultation): string {
  return matterTitle ?? topic ?? word(UNTITLED_CALL);
}

export function otherPersonIn(
  { client, expert }: Consultation,
  user: User,
): { name: string; standing: string } {
  return sideOf(user) === 'client'
    ? { name: expert.name, standing: describeCredential(expert) }
    : { name: client.name, standing: say('calls.client') };
}

export function formatCallStart(startsAt: Instant): string {
  return formatInstant(startsAt, 'ddd D MMM, h:mm a [IST]');
}

export function formatCallHours(call: { startsAt: Instant }): string {
  return `${formatTime(call.startsAt)} – ${formatTime(endOf(call))}`;
}

export function describeCallDay(day: Day, now: Date | null): string {
  const nearby = now && (['today', 'tomorrow'] as const)[daysBetween(dayInIndia(now), day)];
  return nearby
    ? say(`calls.day.${nearby}`, { date: formatDay(day, 'D MMM') })
    : formatDay(day, 'dddd, D MMM YYYY');
}

export const PARTS_OF_DAY = ['morning', 'afternoon', 'evening'] as const;

export function partOfDay(instant: Instant): (typeof PARTS_OF_DAY)[number] {
  const hour = Number(formatInstant(instant, 'H'));
  if (hour < 12) return 'morning';
  // The evening starts where `calendar.dayParts` starts it.
  return hour < 16 ? 'afternoon' : 'evening';
}

export function describeCancelling(call: { startsAt: Instant }, now: Date): string {
  return now <= cancelBy(call)
    ? say('calls.cancel.until', { when: formatCallStart(cancelBy(call)) })
    : say('calls.cancel.tooSoon');
}

export function describeJoining(call: Consultation, otherName: string, now: Date | null): string {
  const access = now ? roomAccess(call, now) : 'early';
  if (access === 'early') return say('calls.join.opensAt', { at: joinOpensAt(call).toISOString() });
  if (access === 'closed') return say('calls.join.closed');
  return call.otherIsInRoom
    ? say('calls.join.otherIsIn', { name: otherName })
    : say('calls.join.until', { at: call.roomClosesAt });
}

export function describeTimeLeft(call: { startsAt: Instant }, now: Date): string {
  const minutesTo = (instant: Instant): number =>
    Math.ceil((new Date(instant).getTime() - now.getTime()) / MINUTE_MS);
  if (minutesTo(call.startsAt) > 0) return say('calls.room.startsIn', { minutes: minutesTo(call.startsAt) });
  return minutesTo(endOf(call)) > 0
    ? say('calls.room.minutesLeft', { minutes: minutesTo(endOf(call)) })
    : say('calls.room.timeUp');
}
