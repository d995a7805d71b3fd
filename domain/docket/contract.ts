import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, line, optional, paragraph, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { askedWhen, pastDay } from '../intake/fields';
import { matterCardFields, matterParams } from '../matters/contract';
import { phrase } from '../wording/phrase';
import { docketFilterFields } from './filters';
import { PARTIES } from './rule';
import { RULE_NAMES } from './rules';
import { type StepDetails, stepDetails } from './step-details';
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
    right: matterCardFields.right,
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
export const stepFields = {
  step: choice(STEP_NAMES, 'Choose what happened'),
  happenedOn: pastDay('Enter the date on the paper'),
  fixedFor: askedWhen(
    'step',
    (chosen) => STEP_NAMES.some((step) => step === chosen && STEPS[step].fixes),
    day('Enter the day that the notice sets'),
  ),
  documentId: optional(id()),
  note: optional(paragraph('Write a note', 1000)),
  details: stepDetails.notRequired().default(undefined),
};
const stepParams = shape({ matterId: id(), stepId: id() });
const deadlineParams = shape({ matterId: id(), deadlineId: id() });
const byExpert = { roles: WHO_MAY.prepare, response: reply.nothing } as const;

export const addOnIntake = shape({ matterId: id(phrase('docket.addOn.noMatter')) });

export const docketApi = {
  list: endpoint({
    method: 'GET',
    path: '/matters/deadlines',
    summary: "Every running deadline and renewal on the caller's matters, nearest first",
    roles: WHO_MAY.followWork,
    query: shape({ ...docketFilterFields, ...pageQuery }),
    response: reply.page(docketEntry, { today: reply.day }),
  }),
  hearings: endpoint({
    method: 'GET',
    path: '/matters/hearings',
    summary: "Every hearing on the caller's matters that has no outcome yet, by day",
    roles: WHO_MAY.followWork,
    query: shape(pageQuery),
    response: reply.page(shape({ ...docketEntryFields, details: reply.json<StepDetails>() }), {
      today: reply.day,
    }),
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
      /** The `opposed` step that it follows from. Needed only while several oppositions stand. */
      oppositionId: optional(id()),
      /** Which deadline it meets, when it could meet several. Otherwise the oldest. */
      deadlineId: optional(id()),
    }),
  }),
  correctStep: endpoint({
    ...byExpert,
    method: 'PUT',
    path: '/matters/:matterId/steps/:stepId',
    summary: "Correct a step's dates, note or details, and count its deadlines again",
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
    roles: WHO_MAY.file,
    method: 'POST',
    path: '/matters/:matterId/offers',
    summary: 'Offer the client an add-on package',
    params: matterParams,
    body: shape({
      packageId: id('Choose a package'),
      note: optional(paragraph('Write a note', 500)),
      /** The fee for opposing a patent needs both. */
      rivalNo: optional(line('Enter the number', 40)),
      rivalName: optional(line('Enter the name')),
    }),
  }),
  dropOffer: endpoint({
    method: 'DELETE',
    path: '/matters/:matterId/offers/:offerId',
    summary: 'Withdraw or decline the offer of an add-on',
    roles: WHO_MAY.followWork,
    params: shape({ matterId: id(), offerId: id() }),
    response: reply.nothing,
  }),
  listOverdue: endpoint({
    method: 'GET',
    path: '/admin/deadlines/overdue',
    summary: 'Overdue deadlines on all matters, oldest first',
    roles: WHO_MAY.operate,
    query: shape({ expertId: optional(id()), ...pageQuery }),
    response: reply.page(
      shape({ ...docketEntryFields, expertId: reply.id.nullable(), expertName: reply.text.nullable() }),
    ),
  }),
};
