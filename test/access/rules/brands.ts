import { brandsApi, togetherApi } from '@mohar/domain/brands/contract';
import { applicant, expert } from '../rule';

export const BRAND_RULES = [
  applicant(brandsApi.estimate, ({ packages }) => ({
    params: { packageId: packages.mark },
    body: { applications: 6, applicantType: 'individual', isJoint: true },
  })),
  applicant(brandsApi.get),
  applicant(brandsApi.regroup, { body: { name: 'Kaapi' } }),
  expert(togetherApi.requestPapers, ({ matterId }) => ({ body: { matterIds: [matterId] } })),
  expert(togetherApi.file, ({ patentId }) => ({
    body: { filings: [{ matterId: patentId, applicationNo: '202741099999' }] },
  })),
  expert(togetherApi.recordStep, ({ objectedId, documentId, today }) => ({
    body: {
      matterIds: [objectedId],
      step: 'reply_filed',
      happenedOn: today,
      documentId,
    },
  })),
];
