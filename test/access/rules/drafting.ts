import { draftingApi } from '@mohar/domain/drafting/contract';
import { admin, applicant, either, expert, linkHolder, type Sample } from '../rule';

const reply: Sample = ({ objectedId }) => ({ params: { matterId: objectedId, frame: 'examination_reply' } });
const againstNobody =
  (frame: string): Sample =>
  ({ objectedId, stepId }) => ({ params: { matterId: objectedId, frame }, query: { oppositionId: stepId } });
const sent =
  (body?: object): Sample =>
  ({ objectedId }) => ({ params: { matterId: objectedId }, body });
const unsent =
  (body?: object): Sample =>
  ({ objectedId, unsentVersionId }) => ({
    params: { matterId: objectedId, versionId: unsentVersionId },
    body,
  });

export const DRAFTING_RULES = [
  expert(draftingApi.desk),
  expert(draftingApi.firstDraftLink, reply),
  expert(draftingApi.firstDraftLink, againstNobody('counter_statement'), {
    stoppedBy: 'facts_changed',
    refusedWith: 409,
  }),
  linkHolder(draftingApi.firstDraft, reply),
  linkHolder(draftingApi.firstDraft, againstNobody('counter_statement'), {
    stoppedBy: 'facts_changed',
    refusedWith: 409,
  }),
  expert(draftingApi.addVersion, ({ documentId }) => ({ body: { manuscript: 'other_paper', documentId } })),
  expert(
    draftingApi.addVersion,
    ({ documentId, stepId }) => ({
      body: { manuscript: 'counter_statement', documentId, oppositionId: stepId },
    }),
    { stoppedBy: 'facts_changed', refusedWith: 409 },
  ),
  either(draftingApi.versionText, sent()),
  expert(draftingApi.versionText, unsent()),
  expert(draftingApi.removeVersion, unsent()),
  expert(draftingApi.sendVersion, unsent({ summary: 'Please check it' })),
  expert(draftingApi.withdrawVersion, sent()),
  applicant(draftingApi.answerVersion, sent({ approves: false, askedChange: 'Mention our shop' })),
  expert(draftingApi.askForProof, {}, { stoppedBy: 'no_use' }),
  expert(draftingApi.evidenceLink),
  linkHolder(draftingApi.evidence),
  either(draftingApi.disclosure, ({ patentId }) => ({ params: { matterId: patentId } })),
  applicant(draftingApi.sendDisclosure, ({ patentId }) => ({
    params: { matterId: patentId },
    body: { solution: 'A valve' },
  })),
  admin(draftingApi.wording),
  admin(draftingApi.setClause, { body: { name: 'reply.prayer', text: 'Kindly accept it.' } }),
  admin(draftingApi.setAuthority, {
    body: { argument: 'consent', citation: 'A v B', proposition: 'Consent counts.' },
  }),
];
