import { describeCredential } from '../experts/contract';
import {
  addMilliseconds,
  type Day,
  dayInIndia,
  daysBetween,
  formatDay,
  formatInstant,
  formatTime,
  type Instant,
  MINUTE_MS,
  startOfDayInIndia,
} from '../india/dates';
import type { Consultation, Leave } from './contract';
import { DAY_MINUTES, type Span } from './hours';
import { type ConsultationStatus, givesCallBack, type Obstacle, type Setback } from './status';
import { cancelBy, endOf, joinOpensAt, roomAccess } from './timing';

export const CALL_STATUS_LABELS: Record<ConsultationStatus, string> = {
  booked: 'Booked',
  live: 'Live',
  done: 'Done',
  cancelled: 'Cancelled',
  missed: 'Missed',
};

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const NOTICE_CHOICES = [
  { value: 0, label: 'None' },
  { value: 60, label: '1 hour' },
  { value: 4 * 60, label: '4 hours' },
  { value: DAY_MINUTES, label: '1 day' },
];

export const UNTITLED_CALL = 'Consultation';
export const TOO_LATE_TO_CANCEL =
  'A call can be moved or cancelled up to 2 hours before it starts. If you cannot come, tell your expert in chat.';

export const SLOT_TAKEN = 'That time is no longer free. Choose another.';

export const OBSTACLE_WORDING: Record<Obstacle, { title: string; message: string }> = {
  no_credit: {
    title: 'No call to book',
    message: 'Buy a consultation first, or book a call on an active matter.',
  },
  no_expert: {
    title: 'Your expert is being assigned',
    message: 'You can book a call as soon as this matter has an expert. We will tell you when.',
  },
  matter_closed: {
    title: 'This matter is no longer active',
    message: 'Calls are included only while a matter is active. Buy a consultation to talk to an expert.',
  },
  already_booked: {
    title: 'You already have a call booked',
    message: 'A matter has one upcoming call at a time. Book the next after it, or move it to another time.',
  },
};

const SETBACK_WORDING: Record<Setback, { client: string; expert?: string }> = {
  client_cancelled: { client: 'You cancelled this call.', expert: 'The client cancelled this call.' },
  expert_cancelled: { client: 'Your expert had to cancel this call.', expert: 'You cancelled this call.' },
  expert_changed: {
    client: 'You have a new expert, who cannot take this call.',
    expert: 'This client now has another expert.',
  },
  matter_closed: { client: 'This call was cancelled because its matter was closed.' },
  refunded: { client: 'This call was cancelled because its order was refunded.' },
  client_absent: {
    client: 'Your expert waited, but you did not join in time.',
    expert: 'The client did not join in time.',
  },
  expert_absent: {
    client: 'We are sorry: your expert did not join in time.',
    expert: 'The client waited, but you did not join in time.',
  },
  nobody_came: { client: 'Nobody joined within 10 minutes of the start.' },
  never_connected: { client: 'You both came, but the call never connected.' },
};

export function explainSetback(
  setback: Setback,
  { matterId }: { matterId: string | null },
  toExpert: boolean,
): string {
  const { client, expert = client } = SETBACK_WORDING[setback];
  if (toExpert) return expert;
  return !matterId && givesCallBack(setback)
    ? `${client} The call that you paid for was given back.`
    : client;
}

export function subjectOf({ matterTitle, topic }: Consultation): string {
  return matterTitle ?? topic ?? UNTITLED_CALL;
}

export function otherPersonIn(
  { client, expert }: Consultation,
  userId: string,
): { name: string; standing: string } {
  return userId === client.id
    ? { name: expert.name, standing: describeCredential(expert) }
    : { name: client.name, standing: 'Client' };
}

export function formatCallStart(startsAt: Instant): string {
  return formatInstant(startsAt, 'ddd D MMM, h:mm a [IST]');
}

export function formatCallHours(call: { startsAt: Instant }): string {
  return `${formatTime(call.startsAt)} – ${formatTime(endOf(call))}`;
}

export function describeCallDay(day: Day, now: Date | null): string {
  const nearby = now && ['Today', 'Tomorrow'][daysBetween(dayInIndia(now), day)];
  return nearby ? `${nearby}, ${formatDay(day, 'D MMM')}` : formatDay(day, 'dddd, D MMM YYYY');
}

export const PARTS_OF_DAY = ['Morning', 'Afternoon', 'Evening'] as const;

export function partOfDay(instant: Instant): (typeof PARTS_OF_DAY)[number] {
  const hour = Number(formatInstant(instant, 'H'));
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

export function describeCancelling(call: { startsAt: Instant }, now: Date): string {
  return now <= cancelBy(call)
    ? `You can cancel until ${formatCallStart(cancelBy(call))}.`
    : 'This is less than 2 hours away, so it cannot be cancelled.';
}

export function describeJoining(call: Consultation, otherName: string, now: Date | null): string {
  const access = now ? roomAccess(call, now) : 'early';
  if (access === 'early') return `Join opens at ${formatTime(joinOpensAt(call))}`;
  if (access === 'closed') return 'The time to join has passed';
  return call.otherIsInRoom
    ? `${otherName} is in the call`
    : `You can join until ${formatTime(call.roomClosesAt)}`;
}

export function describeTimeLeft(call: { startsAt: Instant }, now: Date): string {
  const minutesTo = (instant: Instant): number =>
    Math.ceil((new Date(instant).getTime() - now.getTime()) / MINUTE_MS);
  if (minutesTo(call.startsAt) > 0) return `Starts in ${minutesTo(call.startsAt)} min`;
  return minutesTo(endOf(call)) > 0 ? `${minutesTo(endOf(call))} min left` : 'Time is up';
}

export function formatTimeOfDay(minutes: number): string {
  if (minutes === DAY_MINUTES) return 'Midnight';
  return formatTime(addMilliseconds(startOfDayInIndia('2000-01-01'), minutes * MINUTE_MS));
}

export function formatSpan({ from, to }: Span): string {
  return to - from === DAY_MINUTES ? 'All day' : `${formatTimeOfDay(from)} – ${formatTimeOfDay(to)}`;
}

export function describeLeave({ firstDay, lastDay }: Leave): { dates: string; length: string } {
  const last = formatDay(lastDay, 'ddd D MMM YYYY');
  return firstDay === lastDay
    ? { dates: last, length: '1 day' }
    : {
        dates: `${formatDay(firstDay, 'D MMM')} – ${formatDay(lastDay)}`,
        length: `${daysBetween(firstDay, lastDay) + 1} days`,
      };
}
