import type { InferType } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, line, optional, paragraph, shape, verbatim } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { askedWhen, pastDay } from '../intake/fields';
import { matterCardFields, matterParams } from '../matters/contract';
import { PARTIES } from './rule';
import { RULE_NAMES } from './rules';
import { STEP_NAMES, STEPS } from './steps';

const deadlineFields = {
  id: reply.id,
  /** Null for a renewal, and for a deadline that the expert added. */
  rule: reply.oneOf(RULE_NAMES).nullable(),
  stepId: reply.id.nullable(),
  title: reply.text,
  dueOn: reply.day,
  party: reply.oneOf(PARTIES),
  basis: reply.text.nullable(),
  ifMissed: reply.text.nullable(),
  isEstimate: reply.flag,
  /** Null where there is no work to pay for. */
  isCovered: reply.flag.nullable(),
  /** The day before any override. */
  countedOn: reply.day,
  overrideReason: reply.text.nullable(),
};
export const deadline = shape(deadlineFields);
export type Deadline = InferType<typeof deadline>;

const docketEntryFields = {
  ...deadlineFields,
  matter: shape({
    id: reply.id,
    threadId: reply.id,
    title: reply.text,
    type: matterCardFields.type,
    kind: matterCardFields.kind,
    niceClass: matterCardFields.niceClass,
    number: reply.text.nullable(),
    clientName: reply.text,
  }),
  /** For a registration: the last day of its present renewal period, which is after `dueOn` once that has passed. */
  renewBy: reply.day.nullable(),
};
/** A deadline in a list that spans matters. */
export const docketEntry = shape(docketEntryFields);
export type DocketEntry = InferType<typeof docketEntry>;

const reason = paragraph('Give the reason', 1000);
const stepFields = {
  step: choice(STEP_NAMES, 'Choose what happened'),
  happenedOn: pastDay('Enter the date on the paper'),
  fixedFor: askedWhen(
    'step',
    (chosen) => STEP_NAMES.some((step) => step === chosen && STEPS[step].fixes),
    day('Enter the day that the notice sets'),
  ),
  documentId: optional(id()),
};
const stepParams = shape({ matterId: id(), stepId: id() });
const deadlineParams = shape({ matterId: id(), deadlineId: id() });
const byExpert = { roles: ['expert'], response: reply.nothing } as const;

export const addOnIntake = shape({ matterId: id('Open the add-on from its matter') });

export const docketApi = {
  list: endpoint({
    method: 'GET',
    path: '/matters/deadlines',
    summary: "Every running deadline and renewal on the caller's matters, nearest first",
    roles: APPLICANT_OR_EXPERT,
    query: shape(pageQuery),
    response: reply.page(docketEntry, { today: reply.day }),
  }),
  recordStep: endpoint({
    ...byExpert,
    method: 'POST',
    path: '/matters/:matterId/steps',
    summary:
      'Record a dated step, which starts and meets deadlines and makes the status move that goes with it',
    params: matterParams,
    body: shape({
      ...stepFields,
      note: optional(paragraph('Write a note', 1000)),
      /** Which deadline it meets, when it could meet several. Otherwise the oldest. */
      deadlineId: optional(id()),
    }),
  }),
  correctStep: endpoint({
    ...byExpert,
    method: 'PUT',
    path: '/matters/:matterId/steps/:stepId',
    summary: "Correct a step's dates, and count its deadlines again",
    params: stepParams,
    body: shape({ ...stepFields, reason }),
  }),
  takeBackStep: endpoint({
    ...byExpert,
    method: 'POST',
    path: '/matters/:matterId/steps/:stepId/take-back',
    summary: 'Take back a step, with its deadlines and the status move that it made',
    params: stepParams,
    body: shape({ reason }),
  }),
  addDeadline: endpoint({
    ...byExpert,
    method: 'POST',
    path: '/matters/:matterId/deadlines',
    summary: 'Add a deadline that no rule counts',
    params: matterParams,
    body: shape({
      title: line('Say what is due', 100),
      dueOn: day('Enter the last day'),
      party: choice(['expert', 'owner'], 'Choose who acts'),
      ifMissed: optional(line('Say what happens', 300)),
    }),
  }),
  overrideDeadline: endpoint({
    ...byExpert,
    method: 'PUT',
    path: '/matters/:matterId/deadlines/:deadlineId/date',
    summary: "Override a deadline's date",
    params: deadlineParams,
    body: shape({ dueOn: day('Enter the last day'), reason }),
  }),
  closeDeadline: endpoint({
    ...byExpert,
    method: 'PUT',
    path: '/matters/:matterId/deadlines/:deadlineId/closure',
    summary: 'Close a deadline',
    params: deadlineParams,
    body: shape({ reason }),
  }),
  reopenDeadline: endpoint({
    ...byExpert,
    method: 'DELETE',
    path: '/matters/:matterId/deadlines/:deadlineId/closure',
    summary: 'Reopen a deadline that was closed by hand',
    params: deadlineParams,
  }),
  offerAddOn: endpoint({
    ...byExpert,
    method: 'POST',
    path: '/matters/:matterId/offers',
    summary: 'Offer the client an add-on package',
    params: matterParams,
    body: shape({ packageId: id('Choose a package'), note: optional(paragraph('Write a note', 500)) }),
  }),
  dropOffer: endpoint({
    method: 'DELETE',
    path: '/matters/:matterId/offers/:offerId',
    summary: 'Withdraw or decline the offer of an add-on',
    roles: APPLICANT_OR_EXPERT,
    params: shape({ matterId: id(), offerId: id() }),
    response: reply.nothing,
  }),
  listOverdue: endpoint({
    method: 'GET',
    path: '/admin/deadlines/overdue',
    summary: 'Overdue deadlines on all matters, oldest first',
    roles: ['admin'],
    query: shape({ expertId: optional(id()), ...pageQuery }),
    response: reply.page(
      shape({ ...docketEntryFields, expertId: reply.id.nullable(), expertName: reply.text.nullable() }),
    ),
  }),
};

export const calendarApi = {
  status: endpoint({
    method: 'GET',
    path: '/calendar',
    summary: "When the caller's calendar link was made, if there is one",
    roles: APPLICANT_OR_EXPERT,
    response: shape({ createdAt: reply.instant.nullable() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/calendar',
    summary: 'Make a private calendar link. It is shown once, and any earlier one stops working',
    roles: APPLICANT_OR_EXPERT,
    response: shape({ url: reply.text }),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/calendar',
    summary: 'Turn the calendar link off',
    roles: APPLICANT_OR_EXPERT,
    response: reply.nothing,
  }),
  feed: endpoint({
    method: 'GET',
    path: '/calendar/:token/mohar.ics',
    summary: "One person's docket as an iCalendar feed",
    roles: 'public',
    params: shape({ token: verbatim('Not a calendar link') }),
    response: 'text/calendar; charset=utf-8',
  }),
};
