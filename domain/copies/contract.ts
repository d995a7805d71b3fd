import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, paragraph, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { pastDay } from '../intake/fields';
import { matterCard } from '../matters/contract';
import { RIGHT_NAMES } from '../rights/names';
import { phrase } from '../wording/phrase';
import { CLAIMS, REPORTABLE_RIGHTS } from './claims';
import { linkField } from './link';

export const MAX_EVIDENCE = 30;

export const copyLink = (reportId: string): string => `/copies/${reportId}`;

export const evidence = shape({
  documentId: reply.id,
  name: reply.text,
  mime: reply.text,
  sha256: reply.text,
  /** When the file reached Mohar, by the server's clock. */
  receivedAt: reply.instant,
});
export type Evidence = InferType<typeof evidence>;

const summaryFields = {
  id: reply.id,
  right: reply.oneOf(RIGHT_NAMES),
  /** The owner's mark, work or design. */
  subject: reply.text,
  seller: reply.text,
  link: reply.text.nullable(),
  reportedAt: reply.instant,
  /** Newest first. */
  notices: reply.list(matterCard),
};
const copySummary = shape(summaryFields);
export type CopySummary = InferType<typeof copySummary>;

const copyReport = shape({
  ...summaryFields,
  sellerAddress: reply.text.nullable(),
  account: reply.text,
  seenOn: reply.day,
  /** Whom the owner's own application or registration names. */
  ownerName: reply.text.nullable(),
  /** What a notice could allege today. */
  claim: reply.oneOf(CLAIMS).nullable(),
  /** Set while the alert that it came from can still be opposed. */
  opposable: shape({ alertId: reply.id, opposeBy: reply.day }).nullable(),
  evidence: reply.list(evidence),
});
export type CopyReport = InferType<typeof copyReport>;

const sightingFields = {
  link: optional(linkField()),
  seller: line(phrase('copies.seller.missing'), 150),
  sellerAddress: optional(paragraph(phrase('copies.sellerAddress.missing'), 400)).test(
    'somewhere',
    phrase('copies.sellerAddress.missing'),
    (address, { parent }) => Boolean(address || parent.link),
  ),
  account: paragraph(phrase('copies.account.missing'), 1500),
  seenOn: pastDay(phrase('copies.seenOn.missing')),
};
const sighting = shape(sightingFields);
export type Sighting = InferType<typeof sighting>;

const documentIds = listOf(id(), MAX_EVIDENCE).min(1, phrase('copies.evidence.missing'));
export const copyParams = shape({ copyId: id() });
const byOwner = { roles: WHO_MAY.instruct, params: copyParams };

export const copiesApi = {
  list: endpoint({
    method: 'GET',
    path: '/copies',
    summary: 'The copies that the caller has reported, newest first',
    roles: WHO_MAY.instruct,
    query: shape(pageQuery),
    response: reply.page(copySummary),
  }),
  report: endpoint({
    method: 'POST',
    path: '/copies',
    summary: 'Report a copy and keep its evidence. Reporting the same copy again adds to the first report',
    roles: WHO_MAY.instruct,
    body: shape({
      /** The caller's own application or registration. Its right and title then replace the two below. */
      matterId: optional(id()),
      /** Likewise for a watch, or the watch of an alert. */
      watchId: optional(id()),
      alertId: optional(id()),
      right: choice(REPORTABLE_RIGHTS, phrase('copies.right.missing')),
      subject: line(phrase('copies.subject.missing'), 300),
      ...sightingFields,
      documentIds,
    }),
    response: shape({ id: reply.id }),
  }),
  get: endpoint({
    ...byOwner,
    method: 'GET',
    path: '/copies/:copyId',
    summary: 'A reported copy, with its evidence and notices',
    response: copyReport,
  }),
  correct: endpoint({
    ...byOwner,
    method: 'PUT',
    path: '/copies/:copyId',
    summary: 'Correct what a report says, while no notice on it is ordered or under way',
    body: sighting,
    response: reply.nothing,
  }),
  addEvidence: endpoint({
    ...byOwner,
    method: 'POST',
    path: '/copies/:copyId/evidence',
    summary: 'Keep more evidence with a report, and show it to the experts on its notices',
    body: shape({ documentIds }),
    response: reply.nothing,
  }),
  remove: endpoint({
    ...byOwner,
    method: 'DELETE',
    path: '/copies/:copyId',
    summary: 'Remove a report, while no notice on it is ordered or under way. Its files stay in the vault',
    response: reply.nothing,
  }),
};
