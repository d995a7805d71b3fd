import { conflict, type Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import { requireAttachableDocument } from '../documents/find-documents';
import { attachDocument } from '../matters/attach-document';
import type { Matter } from '../matters/find-matter';
import { announce, type Hook } from '../platform/hooks';
import type { Actor, Work } from '../platform/work';
import { findOpenRequests, onRequest, type RequestAddress, type RequestRow } from './find-requests';
import { followRequests } from './follow-requests';
import { alreadyOpen, asksTheSame } from './raise-requests';
import { takeOutOfFiling } from './take-out-of-filing';

export interface Settlement {
  matter: Matter;
  /** As it stood before. */
  request: RequestRow;
  outcome: 'answered' | 'sent_back';
}

export const requestSettled: Hook<Settlement> = { name: 'request.settled' };

function tooLate({ status }: RequestRow): Refusal {
  return conflict(`request_${status}`, phrase(`requests.refused.${status}`));
}

async function change(
  { db }: Work,
  { id }: RequestRow,
  changes: Partial<
    Pick<RequestRow, 'status' | 'documentId' | 'furtherPageIds' | 'rejection' | 'answeredAt' | 'answeredFor'>
  >,
): Promise<void> {
  await db.updateTable('documentRequests').set(changes).where('id', '=', id).execute();
}

export function answerRequest(
  work: Work,
  sender: Actor,
  address: RequestAddress,
  documentId: string,
  furtherPageIds: string[] = [],
): Promise<void> {
  return onRequest(work, sender, address, async (work, matter, request) => {
    if (request.documentId === documentId) return;
    if (request.status !== 'open') throw tooLate(request);
    for (const [page, pageId] of [...new Set([documentId, ...furtherPageIds])].entries()) {
      await requireAttachableDocument(work, sender, matter.userId, pageId);
      await attachDocument(work, matter, pageId, { inFiling: true, page });
    }
    await change(work, request, {
      status: 'fulfilled',
      documentId,
      furtherPageIds,
      rejection: null,
      answeredAt: work.now,
      answeredFor: request.answeredFor ?? matter.expertId,
    });
    await announce(work, requestSettled, { matter, request, outcome: 'answered' });
    await followRequests(work, matter, sender.id, {
      headline: phrase('requests.received'),
      detail: request.label,
    });
  });
}

export function rejectAnswer(
  work: Work,
  expert: Actor,
  address: RequestAddress,
  reason: string,
): Promise<void> {
  return onRequest(work, expert, address, async (work, matter, request) => {
    if (request.status !== 'fulfilled') throw tooLate(request);
    if ((await findOpenRequests(work, matter.id)).some((open) => asksTheSame(open, request)))
      throw alreadyOpen(request);
    await change(work, request, {
      status: 'open',
      documentId: null,
      furtherPageIds: [],
      rejection: reason,
      answeredAt: null,
      answeredFor: null,
    });
    for (const pageId of [request.documentId, ...request.furtherPageIds])
      if (pageId) await takeOutOfFiling(work, matter, pageId);
    await announce(work, requestSettled, { matter, request, outcome: 'sent_back' });
    await followRequests(work, matter, expert.id, {
      headline: phrase('requests.sentBack'),
      detail: phrase('requests.sentBackBecause', { label: request.label, reason }),
      asksOwner: true,
    });
  });
}

export function cancelRequest(work: Work, expert: Actor, address: RequestAddress): Promise<void> {
  return onRequest(work, expert, address, async (work, matter, request) => {
    if (request.status === 'cancelled') return;
    if (request.status !== 'open') throw tooLate(request);
    await change(work, request, { status: 'cancelled' });
    await followRequests(work, matter, expert.id, {
      headline: phrase('requests.cancelled'),
      detail: request.label,
    });
  });
}
