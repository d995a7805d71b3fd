import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { typedAdvertisement } from '../watch/opposition';
import { copyParams } from '../copies/contract';

/** `namesake` accepts it too, and records that the other side only shares a client's name. */
const DECISIONS = ['accepted', 'namesake', 'declined'] as const;
export type ConflictDecision = (typeof DECISIONS)[number];

const BARS = ['conflict', 'credential'] as const;
export type Bar = (typeof BARS)[number];

const client = shape({ id: reply.id, name: reply.text, businessName: reply.text.nullable() });

export const conflictsApi = {
  ask: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/opposition-request',
    summary: 'Ask the office to confirm an opposition whose quote or order was refused with review_needed',
    roles: WHO_MAY.buy,
    params: shape({ alertId: id() }),
    response: reply.nothing,
  }),
  askByNumber: endpoint({
    method: 'POST',
    path: '/quotes/opposition-request',
    summary: 'Ask the office to confirm an opposition that is ordered by number, with no alert',
    roles: WHO_MAY.buy,
    body: typedAdvertisement,
    response: reply.nothing,
  }),
  askAboutCopy: endpoint({
    method: 'POST',
    path: '/copies/:copyId/notice-request',
    summary: 'Ask the office to confirm a notice whose quote or order was refused with review_needed',
    roles: WHO_MAY.buy,
    params: copyParams,
    response: reply.nothing,
  }),
  list: endpoint({
    method: 'GET',
    path: '/admin/conflicts',
    summary: 'Oppositions and notices that one client wants to bring against another, newest first',
    roles: WHO_MAY.operate,
    query: shape({ waitingOnly: optional(yesOrNo()), ...pageQuery }),
    response: reply.page(
      shape({
        id: reply.id,
        opponent: client,
        otherSide: reply.list(client),
        mark: reply.text,
        /** Null for a notice. `mark` is then what was copied, and `proprietor` the seller. */
        applicationNo: reply.text.nullable(),
        proprietor: reply.text.nullable(),
        opposeBy: reply.day.nullable(),
        askedAt: reply.instant,
        decision: reply.oneOf(DECISIONS).nullable(),
      }),
    ),
  }),
  decide: endpoint({
    method: 'PUT',
    path: '/admin/conflicts/:reviewId',
    summary: 'Accept or decline an opposition or a notice against a client',
    roles: WHO_MAY.operate,
    params: shape({ reviewId: id() }),
    body: shape({ decision: choice(DECISIONS), ifUndecided: optional(yesOrNo()) }),
    response: reply.nothing,
  }),
  misassigned: endpoint({
    method: 'GET',
    path: '/admin/misassigned',
    summary: 'Work whose present expert has a conflict of interest or lacks the credential for it',
    roles: WHO_MAY.operate,
    query: shape(pageQuery),
    response: reply.page(
      shape({
        title: reply.text,
        link: reply.text,
        threadId: reply.id,
        expertId: reply.id,
        expertName: reply.text,
        reason: reply.oneOf(BARS),
      }),
    ),
  }),
};
