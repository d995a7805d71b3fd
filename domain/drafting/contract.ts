import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { askedWhen } from '../intake/fields';
import { matterParams } from '../matters/contract';
import { filingSheet } from '../paperwork/contract';
import { phrase } from '../wording/phrase';
import { ARGUMENTS } from './argument-names';
import { type Disclosure, disclosure } from './disclosure';
import { FRAMED, MANUSCRIPTS } from './manuscripts';

const versionParams = shape({ matterId: id(), versionId: id() });
const frameParams = shape({ matterId: id(), frame: choice(FRAMED) });
const linkPart = optional(line(phrase('drafting.link.wrong')));
const choices = {
  /** The names of arguments and the ids of authorities, with commas between. */
  ticked: optional(line(phrase('drafting.start.missing'), 5000)),
  oppositionId: optional(id()),
};

const authority = shape({
  id: reply.text,
  argument: reply.oneOf(ARGUMENTS),
  citation: reply.text,
  proposition: reply.text,
});

const draftingDesk = shape({
  frames: reply.list(reply.oneOf(FRAMED)),
  arguments: reply.list(reply.oneOf(ARGUMENTS)),
  authorities: reply.list(authority),
  oppositions: reply.list(shape({ id: reply.id, name: reply.text })),
  sheets: reply.list(filingSheet),
  /** Null where there is no use to prove. */
  evidence: shape({ yearsToAsk: reply.number, exhibits: reply.list(reply.text) }).nullable(),
});
export type DraftingDesk = InferType<typeof draftingDesk>;

const firmWording = shape({
  clauses: reply.list(shape({ name: reply.text, standard: reply.text, own: reply.text.nullable() })),
  /** What a clause may name in braces. */
  facts: reply.list(reply.text),
  authorities: reply.list(authority),
});
export type FirmWording = InferType<typeof firmWording>;

const evidenceQuery = shape({
  of: choice(['use', 'copy'], phrase('drafting.evidence.which')).default('use'),
});

export const draftingApi = {
  desk: endpoint({
    method: 'GET',
    path: '/matters/:matterId/drafting',
    summary: 'The first drafts, arguments, filing sheets and evidence that suit this matter',
    roles: WHO_MAY.prepare,
    params: matterParams,
    response: draftingDesk,
  }),
  firstDraftLink: endpoint({
    method: 'GET',
    path: '/matters/:matterId/first-drafts/:frame/link',
    summary: 'A link to a first draft',
    roles: WHO_MAY.prepare,
    params: frameParams,
    query: shape(choices),
    response: reply.signedLink,
  }),
  firstDraft: endpoint({
    method: 'GET',
    path: '/matters/:matterId/first-drafts/:frame',
    summary: 'A first draft for Word, written from what the matter knows',
    roles: 'signed_link',
    params: frameParams,
    query: shape({ ...choices, expires: linkPart, by: linkPart, signature: linkPart }),
    response: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  }),
  addVersion: endpoint({
    method: 'POST',
    path: '/matters/:matterId/versions',
    summary: 'Keep an uploaded DOCX or PDF as the next version of a paper, unseen by the client',
    roles: WHO_MAY.prepare,
    params: matterParams,
    body: shape({ manuscript: choice(MANUSCRIPTS), documentId: id(), oppositionId: optional(id()) }),
    response: shape({ versionId: reply.id }),
  }),
  versionText: endpoint({
    method: 'GET',
    path: '/matters/:matterId/versions/:versionId',
    summary: 'The words of a version that is a Word file',
    roles: WHO_MAY.followWork,
    params: versionParams,
    response: shape({ paragraphs: reply.list(reply.text) }),
  }),
  removeVersion: endpoint({
    method: 'DELETE',
    path: '/matters/:matterId/versions/:versionId',
    summary: 'Remove a version that was never sent',
    roles: WHO_MAY.prepare,
    params: versionParams,
    response: reply.nothing,
  }),
  sendVersion: endpoint({
    method: 'POST',
    path: '/matters/:matterId/versions/:versionId/send',
    summary: 'Send a version to the client for approval',
    roles: WHO_MAY.file,
    params: versionParams,
    body: shape({
      summary: paragraph(phrase('drafting.send.summary.missing')),
      despiteGaps: optional(yesOrNo()),
    }),
    response: reply.nothing,
  }),
  withdrawVersion: endpoint({
    method: 'POST',
    path: '/matters/:matterId/versions/:versionId/withdraw',
    summary: 'Take back a version that has not been answered',
    roles: WHO_MAY.file,
    params: versionParams,
    response: reply.nothing,
  }),
  answerVersion: endpoint({
    method: 'POST',
    path: '/matters/:matterId/versions/:versionId/answer',
    summary: 'Approve a version, or ask for changes',
    roles: WHO_MAY.instruct,
    params: versionParams,
    body: shape({
      approves: yesOrNo(),
      askedChange: askedWhen(
        'approves',
        (approves) => approves === false,
        paragraph(phrase('paperwork.amendment.ask.missing')),
      ),
    }),
    response: reply.nothing,
  }),
  askForProof: endpoint({
    method: 'POST',
    path: '/matters/:matterId/evidence/requests',
    summary: 'Ask the owner for proof of use, year by year',
    roles: WHO_MAY.prepare,
    params: matterParams,
    response: reply.nothing,
  }),
  evidenceLink: endpoint({
    method: 'GET',
    path: '/matters/:matterId/evidence/link',
    summary: 'A link to the bound evidence',
    roles: WHO_MAY.prepare,
    params: matterParams,
    query: evidenceQuery,
    response: reply.signedLink,
  }),
  evidence: endpoint({
    method: 'GET',
    path: '/matters/:matterId/evidence',
    summary: 'The proof of use, or a notice’s annexures, as one PDF with an index and page numbers',
    roles: 'signed_link',
    params: matterParams,
    query: evidenceQuery,
    response: 'application/pdf',
  }),
  disclosure: endpoint({
    method: 'GET',
    path: '/matters/:matterId/disclosure',
    summary: 'An invention as its inventor has described it',
    roles: WHO_MAY.followWork,
    params: matterParams,
    response: shape({ answers: reply.json<Disclosure>() }),
  }),
  sendDisclosure: endpoint({
    method: 'PATCH',
    path: '/matters/:matterId/disclosure',
    summary: 'Describe an invention before it is filed. An answer that is left out stays as it was',
    roles: WHO_MAY.instruct,
    params: matterParams,
    body: disclosure,
    response: reply.nothing,
  }),
  wording: endpoint({
    method: 'GET',
    path: '/admin/drafting',
    summary: 'The standard wording of first drafts, the firm’s changes to it, and the authorities on offer',
    roles: WHO_MAY.operate,
    response: firmWording,
  }),
  setClause: endpoint({
    method: 'PUT',
    path: '/admin/drafting/clauses',
    summary: 'Replace a clause with the firm’s own, or leave out the text to restore it',
    roles: WHO_MAY.operate,
    body: shape({
      name: line(phrase('drafting.clause.name.missing'), 60),
      text: optional(paragraph(phrase('drafting.clause.text.missing'), 4000)),
    }),
    response: firmWording,
  }),
  setAuthority: endpoint({
    method: 'PUT',
    path: '/admin/drafting/authorities',
    summary: 'Add or reword one of the firm’s authorities, or leave out the proposition to remove it',
    roles: WHO_MAY.operate,
    body: shape({
      argument: choice(ARGUMENTS),
      citation: line(phrase('drafting.authority.citation.missing'), 300),
      proposition: optional(line(phrase('drafting.authority.holding.missing'), 600)),
    }),
    response: firmWording,
  }),
};
