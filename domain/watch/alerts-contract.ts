import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint, type InputOf } from '../contract/endpoint';
import { choice, decimal, id, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { serverEvent } from '../contract/socket';
import { toLatinDigits } from '../india/digits';
import { askedWhen, pastDay } from '../intake/fields';
import { logoMatch } from '../logos/match';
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
  /** Who last dismissed it, restored it or asked the expert about it. */
  answeredBy: reply.text.nullable(),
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
  watch: shape({
    ...watchFields,
    ownerName: reply.text.nullable(),
    expertId: reply.id.nullable(),
    logoDocumentId: reply.id.nullable(),
  }),
  /** Where the two logos look alike, if they do. */
  logoMatch: logoMatch.nullable(),
  oppositions: reply.list(matterCard),
  today: reply.day,
});
export type AlertDetail = InferType<typeof alertDetail>;

const PERCENTAGE = /^\s*\d+(\.\d+)?\s*%\s*$/;

/** Scores are shown as percentages, so one may be typed that way too. */
export const similarityField = decimal('Enter a score from 0 to 1, such as 0.85', 0, 1).transform(
  (score: unknown) => {
    const typed = typeof score === 'string' ? toLatinDigits(score) : '';
    return PERCENTAGE.test(typed) ? parseFloat(typed) / 100 : score;
  },
);
export const alertNoteField = optional(paragraph('Say what you noticed'));

const isTrue = (answer: unknown): boolean => answer === true;
const params = shape({ alertId: id() });
const finding = {
  conflictingName: line('Enter the conflicting name or title'),
  source: line('Say where you found it', 300),
  similarity: similarityField,
  note: alertNoteField,
  isAdvertised: yesOrNo().default(false),
  applicationNo: askedWhen('isAdvertised', isTrue, officeNumber('Enter the application number')),
  advertisedOn: askedWhen('isAdvertised', isTrue, pastDay('Enter the date of the Journal')),
  classes: askedWhen('isAdvertised', isTrue, classesField.min(1, 'Choose at least one class')),
};

export const alertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/watches/:watchId/alerts',
    summary: "A watch's alerts, the newest and then the closest first",
    roles: WHO_MAY.followWork,
    params: watchParams,
    query: shape({ status: optional(choice(ALERT_STATUSES)), ...pageQuery }),
    response: reply.page(alertSummary),
  }),
  readAll: endpoint({
    method: 'POST',
    path: '/watches/:watchId/alerts/read',
    summary: "Mark all of a watch's alerts as read",
    roles: WHO_MAY.instruct,
    params: watchParams,
    response: reply.nothing,
  }),
  log: endpoint({
    method: 'POST',
    path: '/alerts',
    summary: "Log an alert against a client's watch",
    roles: WHO_MAY.prepare,
    body: shape({ watchId: id('Choose the watch'), ...finding }),
    response: shape({ id: reply.id }),
  }),
  correct: endpoint({
    method: 'PUT',
    path: '/alerts/:alertId',
    summary: "Correct a logged alert. An imported Journal's own date, page and classes prevail",
    roles: WHO_MAY.prepare,
    params,
    body: shape(finding),
    response: reply.nothing,
  }),
  withdraw: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/withdraw',
    summary: 'Withdraw a logged alert',
    roles: WHO_MAY.prepare,
    params,
    response: reply.nothing,
  }),
  get: endpoint({
    method: 'GET',
    path: '/alerts/:alertId',
    summary: 'An alert with both marks, its reasons and the last day to oppose',
    roles: WHO_MAY.followWork,
    params,
    response: alertDetail,
  }),
  read: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/read',
    summary: 'Mark an alert as read',
    roles: WHO_MAY.instruct,
    params,
    response: reply.nothing,
  }),
  dismiss: endpoint({
    method: 'PUT',
    path: '/alerts/:alertId/dismissed',
    summary: 'Dismiss an alert, or bring it back',
    roles: WHO_MAY.instruct,
    params,
    body: shape({ isDismissed: yesOrNo() }),
    response: reply.nothing,
  }),
  escalate: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/escalate',
    summary: "Send an alert to the watch's expert, as a card in its thread",
    roles: WHO_MAY.instruct,
    params,
    response: shape({ threadId: reply.id }),
  }),
};

export type Finding = InputOf<typeof alertsApi.correct>['body'];

export const alertEvents = {
  /** To the watch's owner and its expert. */
  raised: serverEvent({ name: 'alert.new', data: alertSummary }),
};
