import { inboxApi } from '@mohar/domain/inbox/contract';
import { applicant, expert, linkHolder } from '../rule';

export const INBOX_RULES = [
  expert(inboxApi.add, { file: new File(['Hearing notice'], 'notice.txt') }),
  expert(inboxApi.list),
  expert(inboxApi.pages),
  linkHolder(inboxApi.picture, { params: { page: 1 } }),
  expert(
    inboxApi.correct,
    { body: { revision: 9, applicationNo: '6111471', action: 'file_only' } },
    { stoppedBy: 'proposal_changed' },
  ),
  expert(inboxApi.docket, ({ proposalId }) => ({ body: { proposals: [{ id: proposalId, revision: 0 }] } })),
  expert(inboxApi.dismiss),
  expert(inboxApi.restore),
  applicant(inboxApi.explain, ({ objectedId, letterId }) => ({
    body: { matterId: objectedId, documentId: letterId },
  })),
];
