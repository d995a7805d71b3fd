import { isStaff } from '@mohar/domain/access/permissions';
import { absenceIn, tally } from '@mohar/domain/consultations/attendance';
import { roomEvents } from '@mohar/domain/consultations/room-contract';
import { type Cancellation, givesCallBack, isUpcoming } from '@mohar/domain/consultations/status';
import { canCancel } from '@mohar/domain/consultations/timing';
import { conflict } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import { publish } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { changeConsultation } from './change-consultation';
import { returnCredit } from './credits';
import { type CallRow, lockCallFor, type Participant } from './find-consultations';
import { tellOfSetback } from './notices';

function outcomeOf(call: CallRow, cancellation?: Cancellation): Pick<CallRow, 'status' | 'setback'> {
  if (call.isHeld) return { status: 'done', setback: null };
  return cancellation
    ? { status: 'cancelled', setback: cancellation }
    : { status: 'missed', setback: absenceIn(call) };
}

/** Closes the room for good. A call that was held is done, whatever ends it. */
async function end(work: Work, before: CallRow, cancellation?: Cancellation): Promise<void> {
  const roomClosesAt = before.roomClosesAt < work.now ? before.roomClosesAt : work.now;
  const attendance = { ...tally(before, roomClosesAt), speakingSince: null, expertSeatedSince: null };
  const outcome = outcomeOf({ ...before, ...attendance }, cancellation);
  const call = await changeConsultation(work, before.id, { ...attendance, ...outcome, roomClosesAt });
  await work.db.deleteFrom('roomSeats').where('consultationId', '=', call.id).execute();
  await publish(work, [call.userId, call.expertId], roomEvents.closed, { roomName: call.roomName });
  if (!call.setback) return;
  if (givesCallBack(call.setback)) await returnCredit(work, call.id);
  await tellOfSetback(work, call, call.setback);
}

export function callOff(work: Work, call: CallRow, setback: Cancellation): Promise<void> {
  return end(work, call, setback);
}

/** For a call whose room's time has run out. */
export function conclude(work: Work, call: CallRow): Promise<void> {
  return end(work, call);
}

export function cancelConsultation(work: Work, person: Participant, id: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const call = await lockCallFor(work, person, { id });
    if (call.status === 'cancelled') return;
    if (!isUpcoming(call.status) || tally(call, work.now).isHeld)
      throw conflict('already_started', phrase('calls.refused.started'));
    const isExpert = isStaff(person);
    if (!canCancel(call, isExpert, work.now))
      throw conflict('too_late_to_cancel', phrase('calls.tooLateToChange'));
    await changeConsultation(work, id, { changedBy: person.id });
    await callOff(work, call, isExpert ? 'expert_cancelled' : 'client_cancelled');
  });
}
