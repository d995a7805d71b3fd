import type { InferType } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, decimal, id, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { serverEvent } from '../contract/socket';
import { askedWhen, pastDay } from '../intake/fields';
import { matterCard } from '../matters/contract';
import { officeNumber } from '../matters/numbers';
import {
  ALERT_STATUSES,
  alertFields,
  alertSummary,
  classesField,
  watchFields,
  watchParams,
} from './contract';

const alertDetail = shape({
  ...alertFields,
  reasons: reply.list(reply.text),
  note: reply.text.nullable(),
  /** The name of the expert who logged it. */
  loggedBy: reply.text.nullable(),
  applicationNo: reply.text.nullable(),
  classes: reply.list(reply.number),
  advertisedOn: reply.day.nullable(),
  /** What later issues of the Journal have corrected in the application. */
  corrigenda: reply.text.nullable(),
  entry: shape({
    id: reply.id,
    proprietor: reply.text,
    goods: reply.text,
    status: reply.text.nullable(),
    filedOn: reply.day.nullable(),
    readFromPicture: reply.flag,
    pictureUrl: reply.text.nullable(),
  }).nullable(),
  watch: shape({ ...watchFields, expertId: reply.id.nullable(), logoDocumentId: reply.id.nullable() }),
  oppositions: reply.list(matterCard),
  today: reply.day,
});
export type AlertDetail = InferType<typeof alertDetail>;

const PERCENTAGE = /^\s*\d+(\.\d+)?\s*%\s*$/;

/** Scores are shown as percentages, so one may be typed that way too. */
export const similarityField = decimal('Enter a score from 0 to 1, such as 0.85', 0, 1).transform(
  (score: unknown) => (typeof score === 'string' && PERCENTAGE.test(score) ? parseFloat(score) / 100 : score),
);
export const alertNoteField = optional(paragraph('Say what you noticed'));

const isTrue = (answer: unknown): boolean => answer === true;
const params = shape({ alertId: id() });

export const alertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/watches/:watchId/alerts',
    summary: "A watch's alerts, the newest and then the closest first",
    roles: APPLICANT_OR_EXPERT,
    params: watchParams,
    query: shape({ status: optional(choice(ALERT_STATUSES)), ...pageQuery }),
    response: reply.page(alertSummary),
  }),
  readAll: endpoint({
    method: 'POST',
    path: '/watches/:watchId/alerts/read',
    summary: "Mark all of a watch's alerts as read",
    roles: ['applicant'],
    params: watchParams,
    response: reply.nothing,
  }),
  log: endpoint({
    method: 'POST',
    path: '/alerts',
    summary: "Log an alert against a client's watch",
    roles: ['expert'],
    body: shape({
      watchId: id('Choose the watch'),
      conflictingName: line('Enter the conflicting name or title'),
      source: line('Say where you found it', 300),
      similarity: similarityField,
      note: alertNoteField,
      isAdvertised: yesOrNo().default(false),
      applicationNo: askedWhen('isAdvertised', isTrue, officeNumber('Enter the application number')),
      advertisedOn: askedWhen('isAdvertised', isTrue, pastDay('Enter the date of the Journal')),
      classes: askedWhen('isAdvertised', isTrue, classesField.min(1, 'Choose at least one class')),
    }),
    response: shape({ id: reply.id }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/alerts/:alertId',
    summary: 'An alert with both marks, its reasons and the last day to oppose',
    roles: APPLICANT_OR_EXPERT,
    params,
    response: alertDetail,
  }),
  read: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/read',
    summary: 'Mark an alert as read',
    roles: ['applicant'],
    params,
    response: reply.nothing,
  }),
  dismiss: endpoint({
    method: 'PUT',
    path: '/alerts/:alertId/dismissed',
    summary: 'Dismiss an alert, or bring it back',
    roles: ['applicant'],
    params,
    body: shape({ isDismissed: yesOrNo() }),
    response: reply.nothing,
  }),
  escalate: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/escalate',
    summary: "Send an alert to the watch's expert, as a card in its thread",
    roles: ['applicant'],
    params,
    response: shape({ threadId: reply.id }),
  }),
};

export const alertEvents = {
  /** To the watch's owner and its expert. */
  raised: serverEvent({ name: 'alert.new', data: alertSummary }),
};
