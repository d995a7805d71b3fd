import { formatCallStart } from '@mohar/domain/consultations/wording';
import { conflict } from '@mohar/domain/contract/refusal';
import { findExpert } from '../experts/find-experts';
import { logChange } from '../platform/admin-log';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { assignThread } from '../threads/threads';
import { type CallView, viewConsultation } from './find-consultations';

export function assignConsultation(
  work: Work,
  admin: Actor,
  id: string,
  expertId: string,
): Promise<CallView> {
  return inTransaction(work, async (work) => {
    const before = await viewConsultation(work, admin, id);
    if (before.matterId) throw conflict('has_matter', 'This call follows its matter. Reassign the matter.');
    const expert = await findExpert(work, expertId);
    await assignThread(work, before.threadId, expertId);
    const call = await viewConsultation(work, admin, id);
    // Refusing undoes the cancellation, so the admin can try somebody else.
    if (!before.setback && call.setback === 'expert_changed')
      throw conflict(
        'expert_busy',
        `${expert.name} cannot take a call on ${formatCallStart(call.startsAt)}.`,
      );
    await logChange(work, { expertId: before.expert.id }, { expertId });
    return call;
  });
}
