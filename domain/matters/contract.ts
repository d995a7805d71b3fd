import type { InferType, Schema } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { serverEvent } from '../contract/socket';
import { pastDay } from '../intake/fields';
import { RIGHT_NAMES } from '../rights/names';
import { phrase } from '../wording/phrase';
import { officeNumber } from './numbers';
import { DOCKET_STAGES } from './stage';
import { MATTER_KINDS, MATTER_STATUSES, MATTER_TYPES } from './status';

export const matterCardFields = {
  id: reply.id,
  type: reply.oneOf(MATTER_TYPES),
  right: reply.oneOf(RIGHT_NAMES),
  kind: reply.oneOf(MATTER_KINDS),
  isProvisional: reply.flag,
  isContinued: reply.flag,
  /** Followed from what its owner entered, and not handled by the firm. */
  isTracked: reply.flag,
  title: reply.text,
  niceClass: reply.number.nullable(),
  /** The same for all of one owner's marks with the same words. Null for anything but a mark. */
  brandKey: reply.text.nullable(),
  /** The brand that its owner has moved it to. */
  brandName: reply.text.nullable(),
  isLogo: reply.flag,
  status: reply.oneOf(MATTER_STATUSES),
  /** Where the recorded steps have taken it, when the status does not say. */
  docketStage: reply.oneOf(DOCKET_STAGES).nullable(),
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
const search = optional(line(phrase('matters.enter.search'), MAX_SEARCH_LENGTH));
const filters = {
  type: optional(choice(MATTER_TYPES)),
  status: optional(choice([...MATTER_STATUSES, 'active'])),
  search,
};
export type MatterFilters = { [Key in keyof typeof filters]?: InferType<(typeof filters)[Key]> };

const reason = paragraph(phrase('matters.enter.reason'), 1000);
const applicationNo = officeNumber(phrase('matters.enter.applicationNo'));
const registrationNo = officeNumber(phrase('matters.enter.registrationNo'));
const registeredOn = pastDay(phrase('matters.enter.registeredOn'));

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
    roles: WHO_MAY.instruct,
    query: shape({ ...filters, ...pageQuery }),
    response: reply.page(matterCard),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/matters/counts',
    summary: "How many of the caller's matters have each type and status",
    roles: WHO_MAY.instruct,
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
    roles: WHO_MAY.followWork,
    params: matterParams,
    query: shape(pageQuery),
    response: reply.page(timelineEvent),
  }),
  move: endpoint({
    method: 'POST',
    path: '/matters/:matterId/status',
    summary: 'Move a matter to its next status',
    roles: WHO_MAY.file,
    params: matterParams,
    body: shape({
      to: choice(MATTER_STATUSES),
      note: neededFor('abandoned', reason),
      applicationNo: neededFor('filed', applicationNo),
      registrationNo: optional(registrationNo),
      registeredOn: optional(registeredOn),
      /** For a copyright only. Other terms are counted from the filing date. */
      expiresOn: optional(day()),
      /** Needed to file after the client asked for a change to an amendment. */
      isObjectionSettled: optional(yesOrNo()),
    }),
    response: matterCard,
  }),
  takeBack: endpoint({
    method: 'POST',
    path: '/matters/:matterId/take-back',
    summary: "Take back the expert's last move. Naming its status keeps a repeat from undoing two",
    roles: WHO_MAY.file,
    params: matterParams,
    body: shape({ status: choice(MATTER_STATUSES), reason }),
    response: matterCard,
  }),
  correct: endpoint({
    method: 'POST',
    path: '/matters/:matterId/corrections',
    summary: "Correct a matter's numbers or dates",
    roles: WHO_MAY.file,
    params: matterParams,
    body: shape({
      applicationNo: optional(applicationNo),
      filedOn: optional(pastDay(phrase('matters.enter.filedOn'))),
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
    roles: WHO_MAY.instruct,
    params: matterParams,
    body: shape({ reason: optional(reason) }),
    response: matterCard,
  }),
  askForExpert: endpoint({
    method: 'POST',
    path: '/matters/:matterId/expert',
    summary: 'Get an expert for a registration obtained elsewhere',
    roles: WHO_MAY.instruct,
    params: matterParams,
    response: matterCard,
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/admin/matters',
    summary: 'List all matters, newest first',
    roles: WHO_MAY.operate,
    query: shape({ ...filters, unassigned: optional(yesOrNo()), expertId: optional(id()), ...pageQuery }),
    response: reply.page(
      shape({
        ...matterCardFields,
        userId: reply.id,
        clientName: reply.text,
        expertId: reply.id.nullable(),
        expertName: reply.text.nullable(),
        threadId: reply.id,
      }),
    ),
  }),
  assign: endpoint({
    method: 'PUT',
    path: '/admin/matters/:matterId/expert',
    summary: 'Assign or reassign a matter',
    roles: WHO_MAY.operate,
    params: matterParams,
    body: shape({ expertId: id(), ifUnassigned: optional(yesOrNo()) }),
    response: matterCard,
  }),
};

export const matterEvents = {
  statusChanged: serverEvent({
    name: 'status.changed',
    data: shape({ matterId: reply.id, from: matterCardFields.status, to: matterCardFields.status }),
  }),
};
