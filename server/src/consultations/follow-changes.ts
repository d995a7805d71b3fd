import { calendarsFreeAt } from '@mohar/domain/consultations/slots';
import type { MatterMove } from '../matters/move-matter';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';
import type { Assignment } from '../threads/threads';
import { expertsToCall, lockCalendars, readCalendars } from './calendars';
import { changeConsultation } from './change-consultation';
import { callOff } from './end-consultation';
import { type CallRow, lockCalls } from './find-consultations';
import { tellOfBooking } from './notices';

/** A booked call passes to the thread's new expert if they are free. Any other room that is still open closes. */
export async function handOverCalls(work: Work, { threads, expertId }: Assignment): Promise<void> {
  const threadIds = threads.map(({ id }) => id);
  // Most threads have no call, and their assignment need not hold everyone's calendar.
  const anyCall = await work.db
    .selectFrom('consultations')
    .select('id')
    .where('threadId', 'in', threadIds)
    .where('roomClosesAt', '>', work.now)
    .executeTakeFirst();
  if (!anyCall) return;
  await lockCalendars(work);
  const calls = await lockCalls(work)
    .where('threadId', 'in', threadIds)
    .where('setback', 'is', null)
    .where('roomClosesAt', '>', work.now)
    .execute();
  for (const call of calls) {
    if (await canTakeOver(work, expertId, call)) {
      await markStale(work, [call.expertId], 'consultations');
      const handedOver = await changeConsultation(work, call.id, { expertId, remindedAt: null });
      await tellOfBooking(work, handedOver, { handedOver: true });
    } else await callOff(work, call, 'expert_changed');
  }
}

async function canTakeOver(work: Work, expertId: string, { status, startsAt }: CallRow): Promise<boolean> {
  if (status !== 'booked') return false;
  const calendars = await readCalendars(work, expertsToCall(expertId), null);
  return calendarsFreeAt(calendars, startsAt, work.now).length > 0;
}

/** An expert's move keeps the booked call: there is a result to talk over, and the move can be taken back. */
export async function cancelCallOfAbandoned(work: Work, { matter, cause }: MatterMove): Promise<void> {
  if (cause !== 'withdrawal' && cause !== 'refund') return;
  const call = await lockCalls(work)
    .where('matterId', '=', matter.id)
    .where('status', '=', 'booked')
    .executeTakeFirst();
  if (call) await callOff(work, call, 'matter_closed');
}
