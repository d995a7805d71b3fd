import { conflict, type Refusal } from '@mohar/domain/contract/refusal';
import { requireAttachableDocument } from '../documents/find-documents';
import { attachDocument } from '../matters/attach-document';
import type { Actor, Work } from '../platform/work';
import { findOpenRequests, onRequest, type RequestAddress, type RequestRow } from './find-requests';
import { followRequests } from './follow-requests';
import { alreadyOpen, asksTheSame } from './raise-requests';
import { takeOutOfFiling } from './take-out-of-filing';

const STANDINGS: Record<RequestRow['status'], string> = {
  open: 'This request is still waiting for a document',
  fulfilled: 'This request has already been answered',
  cancelled: 'This request was cancelled',
};

function tooLate({ status }: RequestRow): Refusal {
  return conflict(`request_${status}`, STANDINGS[status]);
}

async function change(
  { db }: Work,
  { id }: RequestRow,
  changes: Partial<Pick<RequestRow, 'status' | 'documentId' | 'furtherPageIds' | 'rejection' | 'answeredAt'>>,
): Promise<void> {
  await db.updateTable('documentRequests').set(changes).where('id', '=', id).execute();
}

export function answerRequest(
  work: Work,
  owner: Actor,
  address: RequestAddress,
  documentId: string,
  furtherPageIds: string[] = [],
): Promise<void> {
  return onRequest(work, owner, address, async (work, matter, request) => {
    if (request.documentId === documentId) return;
    if (request.status !== 'open') throw tooLate(request);
    for (const pageId of new Set([documentId, ...furtherPageIds])) {
      await requireAttachableDocument(work, owner, matter.userId, pageId);
      await attachDocument(work, matter, pageId, { inFiling: true });
    }
    await change(work, request, {
      status: 'fulfilled',
      documentId,
      furtherPageIds,
      rejection: null,
      answeredAt: work.now,
    });
    await followRequests(work, matter, owner.id, { headline: 'Document received', detail: request.label });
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
    });
    for (const pageId of [request.documentId, ...request.furtherPageIds])
      if (pageId) await takeOutOfFiling(work, matter, pageId);
    await followRequests(work, matter, expert.id, {
      headline: 'Document sent back',
      detail: `${request.label}. ${reason}`,
      mail: true,
    });
  });
}

export function cancelRequest(work: Work, expert: Actor, address: RequestAddress): Promise<void> {
  return onRequest(work, expert, address, async (work, matter, request) => {
    if (request.status === 'cancelled') return;
    if (request.status !== 'open') throw tooLate(request);
    await change(work, request, { status: 'cancelled' });
    await followRequests(work, matter, expert.id, { headline: 'Request cancelled', detail: request.label });
  });
}
