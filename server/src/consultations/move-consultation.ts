import type { Openings } from '@mohar/domain/consultations/contract';
import { calendarsFreeAt, freeSlots } from '@mohar/domain/consultations/slots';
import { canCancel, endOf, lateAt } from '@mohar/domain/consultations/timing';
import { conflict } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { expertsToCall, lockCalendars, readCalendars } from './calendars';
import { changeConsultation } from './change-consultation';
import { lockCallFor, type Participant, viewConsultation } from './find-consultations';
import { tellOfMove } from './notices';

export async function findOtherSlots(
  work: Work,
  client: Participant,
  id: string,
): Promise<Sendable<Pick<Openings, 'days'>>> {
  const { expert, client: account } = await viewConsultation(work, client, id);
  return { days: freeSlots(await readCalendars(work, expertsToCall(expert.id), account.id), work.now) };
}

/** The call keeps its time unless the new one can be had. */
export function moveConsultation(work: Work, client: Participant, id: string, startsAt: Date): Promise<void> {
  return inTransaction(work, async (work) => {
    await lockCalendars(work);
    const call = await lockCallFor(work, client, { id });
    if (call.status !== 'booked') throw conflict('not_booked', phrase('calls.refused.notMovable'));
    if (call.startsAt.getTime() === startsAt.getTime()) return;
    if (!canCancel(call, false, work.now))
      throw conflict('too_late_to_move', phrase('calls.tooLateToChange'));
    const calendars = await readCalendars(work, expertsToCall(call.expertId), call.userId);
    if (calendarsFreeAt(calendars, startsAt, work.now).length === 0)
      throw conflict('slot_taken', phrase('calls.slotTaken'));

    const times = { startsAt, endsAt: endOf({ startsAt }), roomClosesAt: lateAt({ startsAt }) };
    await tellOfMove(
      work,
      await changeConsultation(work, id, { ...times, changedBy: client.id }),
      call.startsAt,
    );
  });
}
