import { roomEvents } from '@mohar/domain/consultations/room-contract';
import { type Cancellation, givesCallBack } from '@mohar/domain/consultations/status';
import { absenceIn, canCancel } from '@mohar/domain/consultations/timing';
import { TOO_LATE_TO_CANCEL } from '@mohar/domain/consultations/wording';
import { conflict } from '@mohar/domain/contract/refusal';
import { publish } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { changeConsultation } from './change-consultation';
import { returnCredit } from './credits';
import { type CallRow, lockCallFor, type Participant } from './find-consultations';
import { tellOfSetback } from './notices';

type Outcome = Pick<CallRow, 'status' | 'setback'>;

/** Closes the room for good. A call in which the two have spoken is done, whatever ends it. */
async function end(work: Work, before: CallRow, unlessSpoken: Outcome): Promise<void> {
  const outcome: Outcome = before.connectedAt ? { status: 'done', setback: null } : unlessSpoken;
  const call = await changeConsultation(work, before.id, { ...outcome, roomClosesAt: work.now });
  await work.db.deleteFrom('roomSeats').where('consultationId', '=', call.id).execute();
  await publish(work, [call.userId, call.expertId], roomEvents.closed, { roomName: call.roomName });
  if (!call.setback) return;
  if (givesCallBack(call.setback)) await returnCredit(work, call.id);
  await tellOfSetback(work, call, call.setback);
}

export function callOff(work: Work, call: CallRow, setback: Cancellation): Promise<void> {
  return end(work, call, { status: 'cancelled', setback });
}

/** For a call whose room's time has run out. */
export function conclude(work: Work, call: CallRow): Promise<void> {
  return end(work, call, { status: 'missed', setback: absenceIn(call) });
}

export function cancelConsultation(work: Work, person: Participant, id: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const call = await lockCallFor(work, person, { id });
    if (call.status === 'cancelled') return;
    if (call.status !== 'booked') throw conflict('already_started', 'This call has started or is over.');
    const isExpert = person.role === 'expert';
    if (!canCancel(call, isExpert, work.now)) throw conflict('too_late_to_cancel', TOO_LATE_TO_CANCEL);
    await callOff(work, call, isExpert ? 'expert_cancelled' : 'client_cancelled');
  });
}
