import { addMilliseconds, HOUR_MS, type Instant, MINUTE_MS } from '../india/dates';
import { type ConsultationStatus, isUpcoming, type Setback } from './status';

export const CALL_MINUTES = 30;
export const CALL_MS = CALL_MINUTES * MINUTE_MS;
export const REMINDER_LEAD_MS = 15 * MINUTE_MS;

const JOIN_EARLY_MS = 5 * MINUTE_MS;
const CANCEL_NOTICE_MS = 2 * HOUR_MS;
export const LATENESS_MS = 10 * MINUTE_MS;
const OVERRUN_MS = 30 * MINUTE_MS;
const RETURN_GRACE_MS = 2 * MINUTE_MS;

interface Scheduled {
  startsAt: Instant;
}

interface Attended extends Scheduled {
  connectedAt: Date | null;
}

export function joinOpensAt({ startsAt }: Scheduled): Date {
  return addMilliseconds(startsAt, -JOIN_EARLY_MS);
}

export function endOf({ startsAt }: Scheduled): Date {
  return addMilliseconds(startsAt, CALL_MS);
}

/** Someone who has not come by this time is absent. */
export function lateAt({ startsAt }: Scheduled): Date {
  return addMilliseconds(startsAt, LATENESS_MS);
}

/** Even a call that runs over ends here. */
export function cutOffAt(call: Scheduled): Date {
  return addMilliseconds(endOf(call), OVERRUN_MS);
}

export function cancelBy({ startsAt }: Scheduled): Date {
  return addMilliseconds(startsAt, -CANCEL_NOTICE_MS);
}

export function roomAccess(
  call: Scheduled & { roomClosesAt: Instant; setback: Setback | null },
  now: Date,
): 'early' | 'open' | 'closed' {
  if (call.setback || now >= new Date(call.roomClosesAt)) return 'closed';
  return now < joinOpensAt(call) ? 'early' : 'open';
}

/** An expert who cannot come may say so until the call is held, which serves the client better than an empty room. */
export function canCancel(
  call: Scheduled & { status: ConsultationStatus; isHeld: boolean },
  isExpert: boolean,
  now: Date,
): boolean {
  if (isExpert) return isUpcoming(call.status) && !call.isHeld;
  return call.status === 'booked' && now <= cancelBy(call);
}

export function occupiedRoomClosesAt(call: Attended): Date {
  return call.connectedAt ? cutOffAt(call) : endOf(call);
}

/** Leaves the last one out a little time to come back. */
export function emptiedRoomClosesAt(call: Attended, now: Date): Date {
  const due = call.connectedAt ? endOf(call) : lateAt(call);
  const withGrace = Math.max(due.getTime(), now.getTime() + RETURN_GRACE_MS);
  return new Date(Math.min(withGrace, occupiedRoomClosesAt(call).getTime()));
}
