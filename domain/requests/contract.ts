import { array, type InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, paragraph, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { documentFields, vaultDocument } from '../documents/contract';
import { matterParams } from '../matters/contract';
import { phrase } from '../wording/phrase';
import { ISSUED_PAPERS } from './rules';

export const documentRequest = shape({
  id: reply.id,
  label: reply.text,
  note: reply.text.nullable(),
  /** Which of a filing's standard papers it asks for. */
  paper: reply.text.nullable(),
  /** Why the last answer was sent back. */
  rejection: reply.text.nullable(),
  raisedAt: reply.instant,
});
export type DocumentRequest = InferType<typeof documentRequest>;

export const matterDocument = shape({
  ...documentFields,
  inFiling: reply.flag,
  fromExpert: reply.flag,
  /** Its place in an answer of several pages. */
  pageOf: shape({ label: reply.text, page: reply.number, pages: reply.number }).nullable(),
  /** The requests that it fulfilled. */
  answers: reply.list(shape({ id: reply.id, label: reply.text })),
});
export type MatterDocument = InferType<typeof matterDocument>;

const MAX_PAGES = 50;

const requestParams = shape({ matterId: id(), requestId: id() });

export const requestsApi = {
  raise: endpoint({
    method: 'POST',
    path: '/matters/:matterId/requests',
    summary: 'Ask the client for a document. Asking again while it is open changes nothing',
    roles: WHO_MAY.prepare,
    params: matterParams,
    body: shape({
      label: line(phrase('requests.input.label'), 120),
      note: optional(paragraph(phrase('requests.input.note'), 1000)),
    }),
    response: documentRequest,
  }),
  answer: endpoint({
    method: 'POST',
    path: '/matters/:matterId/requests/:requestId/answer',
    summary:
      'Fulfil a request with a document from the vault, and any further pages of it. Staff can add one that reached them another way',
    roles: WHO_MAY.followWork,
    params: requestParams,
    body: shape({
      documentId: id(),
      furtherPageIds: array(id()).max(
        MAX_PAGES - 1,
        phrase('requests.input.tooManyPages', { most: MAX_PAGES }),
      ),
    }),
    response: reply.nothing,
  }),
  reject: endpoint({
    method: 'POST',
    path: '/matters/:matterId/requests/:requestId/reject',
    summary: 'Send an answer back, which opens the request again',
    roles: WHO_MAY.prepare,
    params: requestParams,
    body: shape({ reason: paragraph(phrase('requests.input.reason'), 500) }),
    response: reply.nothing,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/matters/:matterId/requests/:requestId/cancel',
    summary: 'Cancel an open request',
    roles: WHO_MAY.prepare,
    params: requestParams,
    response: reply.nothing,
  }),
  documents: endpoint({
    method: 'GET',
    path: '/matters/:matterId/documents',
    summary: "A matter's documents, the last attached first",
    roles: WHO_MAY.followWork,
    params: matterParams,
    query: shape(pageQuery),
    response: reply.page(matterDocument),
  }),
  attach: endpoint({
    method: 'POST',
    path: '/matters/:matterId/documents',
    summary:
      "Attach a document from the client's vault. The expert may mark it as the certificate or filing receipt",
    roles: WHO_MAY.followWork,
    params: matterParams,
    body: shape({ documentId: id(), issued: optional(choice(ISSUED_PAPERS)) }),
    response: vaultDocument,
  }),
  detach: endpoint({
    method: 'DELETE',
    path: '/matters/:matterId/documents/:documentId',
    summary: "Take back a document attached by mistake. An expert's upload also leaves the vault",
    roles: WHO_MAY.followWork,
    params: shape({ matterId: id(), documentId: id() }),
    response: reply.nothing,
  }),
};
