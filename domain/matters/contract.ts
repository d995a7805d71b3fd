import type { InferType, Schema } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { serverEvent } from '../contract/socket';
import { pastDay } from '../intake/fields';
import { officeNumber } from './numbers';
import { MATTER_KINDS, MATTER_STATUSES, MATTER_TYPES } from './status';

export const matterCardFields = {
  id: reply.id,
  type: reply.oneOf(MATTER_TYPES),
  kind: reply.oneOf(MATTER_KINDS),
  isProvisional: reply.flag,
  isContinued: reply.flag,
  title: reply.text,
  niceClass: reply.number.nullable(),
  status: reply.oneOf(MATTER_STATUSES),
  applicationNo: reply.text.nullable(),
  registrationNo: reply.text.nullable(),
  expiresOn: reply.day.nullable(),
  createdAt: reply.instant,
  updatedAt: reply.instant,
};

/** A matter as lists show it. */
export const matterCard = shape(matterCardFields);
export type MatterSummary = InferType<typeof matterCard>;

export const timelineEvent = shape({
  id: reply.id,
  kind: reply.oneOf(['move', 'take_back', 'correction', 'entry']),
  fromStatus: reply.oneOf(MATTER_STATUSES).nullable(),
  toStatus: reply.oneOf(MATTER_STATUSES).nullable(),
  title: reply.text,
  note: reply.text.nullable(),
  /** The day on the office's paper, for an entry that was recorded later. */
  happenedOn: reply.day.nullable(),
  document: shape({ id: reply.id, name: reply.text }).nullable(),
  actorName: reply.text.nullable(),
  isTakenBack: reply.flag,
  at: reply.instant,
});
export type TimelineEvent = InferType<typeof timelineEvent>;

export const matterParams = shape({ matterId: id() });

export const MAX_SEARCH_LENGTH = 100;
const search = optional(line('Enter a title or number', MAX_SEARCH_LENGTH));
const filters = {
  type: optional(choice(MATTER_TYPES)),
  status: optional(choice([...MATTER_STATUSES, 'active'])),
  search,
};
export type MatterFilters = { [Key in keyof typeof filters]?: InferType<(typeof filters)[Key]> };

const reason = paragraph('Give the reason', 1000);
const applicationNo = officeNumber('Enter the number on the filing receipt');
const registrationNo = officeNumber('Enter the number on the certificate');
const registeredOn = pastDay('Enter the date on the certificate');

function neededFor(status: string, field: Schema<string>): Schema<string | null | undefined> {
  return optional(field).when('to', { is: status, then: () => field });
}

/** What the move to `registered` must carry when the matter is an application. */
export const certificate = shape({ registrationNo, registeredOn });

export const mattersApi = {
  list: endpoint({
    method: 'GET',
    path: '/matters',
    summary: "The caller's matters, last changed first",
    roles: ['applicant'],
    query: shape({ ...filters, ...pageQuery }),
    response: reply.page(matterCard),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/matters/counts',
    summary: "How many of the caller's matters have each type and status",
    roles: ['applicant'],
    query: shape({ search }),
    response: shape({
      counts: reply.list(
        shape({
          type: matterCardFields.type,
          status: matterCardFields.status,
          isContinued: reply.flag,
          count: reply.number,
        }),
      ),
    }),
  }),
  timeline: endpoint({
    method: 'GET',
    path: '/matters/:matterId/timeline',
    summary: "A matter's whole timeline, newest first",
    roles: APPLICANT_OR_EXPERT,
    params: matterParams,
    query: shape(pageQuery),
    response: reply.page(timelineEvent),
  }),
  move: endpoint({
    method: 'POST',
    path: '/matters/:matterId/status',
    summary: 'Move a matter to its next status',
    roles: ['expert'],
    params: matterParams,
    body: shape({
      to: choice(MATTER_STATUSES),
      note: neededFor('abandoned', reason),
      applicationNo: neededFor('filed', applicationNo),
      registrationNo: optional(registrationNo),
      registeredOn: optional(registeredOn),
      /** For a copyright only. Other terms are counted from the filing date. */
      expiresOn: optional(day()),
    }),
    response: matterCard,
  }),
  takeBack: endpoint({
    method: 'POST',
    path: '/matters/:matterId/take-back',
    summary: "Take back the expert's last move. Naming its status keeps a repeat from undoing two",
    roles: ['expert'],
    params: matterParams,
    body: shape({ status: choice(MATTER_STATUSES), reason }),
    response: matterCard,
  }),
  correct: endpoint({
    method: 'POST',
    path: '/matters/:matterId/corrections',
    summary: "Correct a matter's numbers or dates",
    roles: ['expert'],
    params: matterParams,
    body: shape({
      applicationNo: optional(applicationNo),
      filedOn: optional(pastDay('Enter the date on the filing receipt')),
      registrationNo: optional(registrationNo),
      registeredOn: optional(registeredOn),
      reason,
    }),
    response: matterCard,
  }),
  withdraw: endpoint({
    method: 'POST',
    path: '/matters/:matterId/withdrawal',
    summary: 'End the engagement on a matter',
    roles: ['applicant'],
    params: matterParams,
    body: shape({ reason: optional(reason) }),
    response: matterCard,
  }),
  askForExpert: endpoint({
    method: 'POST',
    path: '/matters/:matterId/expert',
    summary: 'Get an expert for a registration obtained elsewhere',
    roles: ['applicant'],
    params: matterParams,
    response: matterCard,
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/matters',
    summary: 'List all matters, newest first',
    roles: ['admin'],
    query: shape({ ...filters, unassigned: optional(yesOrNo()), expertId: optional(id()), ...pageQuery }),
    response: reply.page(
      shape({ ...matterCardFields, userId: reply.id, clientName: reply.text, expertId: reply.id.nullable() }),
    ),
  }),
  assign: endpoint({
    method: 'PUT',
    path: '/admin/matters/:matterId/expert',
    summary: 'Assign or reassign a matter',
    roles: ['admin'],
    params: matterParams,
    body: shape({ expertId: id() }),
    response: matterCard,
  }),
};

export const matterEvents = {
  statusChanged: serverEvent({
    name: 'status.changed',
    data: shape({ matterId: reply.id, from: matterCardFields.status, to: matterCardFields.status }),
  }),
};
