import { consultationEvents } from '@mohar/domain/consultations/contract';
import type { Updateable } from 'kysely';
import { markStale, publish } from '../platform/realtime';
import type { Consultations } from '../platform/tables';
import type { Work } from '../platform/work';
import type { CallRow } from './find-consultations';

export async function publishConsultation(
  work: Work,
  { id, status, userId, expertId }: CallRow,
): Promise<void> {
  await publish(work, [userId, expertId], consultationEvents.updated, { consultationId: id, status });
  await markStale(work, [userId, expertId], 'consultations', 'availability');
  await markStale(work, [userId], 'overview', 'matters');
}

/** Changes a call that the transaction has locked, and refreshes both people's screens. */
export async function changeConsultation(
  work: Work,
  id: string,
  changes: Updateable<Consultations>,
): Promise<CallRow> {
  const call = await work.db
    .updateTable('consultations')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishConsultation(work, call);
  return call;
}
