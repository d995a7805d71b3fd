import { addMilliseconds, MINUTE_MS } from '../india/dates';
import type { Absence } from './status';
import { lateAt, LATENESS_MS } from './timing';

const PAID_CALL_MINIMUM_MS = 5 * MINUTE_MS;
/** Joining takes a moment, so an expert who is in by now was there from the start. */
const PUNCTUAL_MS = MINUTE_MS;

export interface Attendance {
  startsAt: Date;
  /** Null for a call that was bought by itself. */
  matterId: string | null;
  clientJoinedAt: Date | null;
  /** Null again if the expert only looked in before the start. */
  expertJoinedAt: Date | null;
  connectedAt: Date | null;
  speakingSince: Date | null;
  spokenMs: number;
  expertSeatedSince: Date | null;
  /** Counted from the start. */
  expertWaitedMs: number;
  /** The call has taken place, and a bought one is spent. */
  isHeld: boolean;
}

type Tally = Pick<
  Attendance,
  'speakingSince' | 'spokenMs' | 'expertSeatedSince' | 'expertWaitedMs' | 'isHeld'
>;

/** Adds the stretches under way to the totals, and starts them afresh from now. */
export function tally(call: Attendance, now: Date): Tally {
  const { startsAt, speakingSince, expertSeatedSince } = call;
  const since = (from: Date | null): number => (from ? Math.max(0, now.getTime() - from.getTime()) : 0);
  const spokenMs = call.spokenMs + since(speakingSince);
  // A matter's calls cost nothing, so a short one there is not called missed.
  const isFreeAndBegun = call.matterId !== null && speakingSince !== null && now >= startsAt;
  return {
    spokenMs,
    speakingSince: speakingSince && now,
    expertWaitedMs: call.expertWaitedMs + Math.min(since(expertSeatedSince), since(startsAt)),
    expertSeatedSince: expertSeatedSince && now,
    isHeld: call.isHeld || isFreeAndBegun || spokenMs >= PAID_CALL_MINIMUM_MS,
  };
}

/** Why a call that was not held was missed. */
export function absenceIn(call: Attendance): Absence {
  const expertCameBy = (limit: Date): boolean => call.expertJoinedAt !== null && call.expertJoinedAt <= limit;
  if (!expertCameBy(lateAt(call))) return call.clientJoinedAt ? 'expert_absent' : 'nobody_came';
  if (call.clientJoinedAt) return call.connectedAt ? 'cut_short' : 'never_connected';
  const wasPunctual = expertCameBy(addMilliseconds(call.startsAt, PUNCTUAL_MS));
  return wasPunctual && call.expertWaitedMs >= LATENESS_MS ? 'client_absent' : 'nobody_waited';
}
