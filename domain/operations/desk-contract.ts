import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, shape } from '../contract/fields';
import { reply } from '../contract/reply';

/** Counting stops here, so that a long backlog costs no more than a short one. */
export const MOST_COUNTED = 100;

export const PROMISED_HOURS = 24;

/** The upper ends of the bands of the filing chart. A last band takes the rest. */
export const HOUR_BANDS = [6, 12, PROMISED_HOURS, 48, 96];

const pile = shape({ count: reply.number, amountInr: reply.paise, since: reply.day.nullable() });
export type Pile = InferType<typeof pile>;

/** Null is what accounts staff may not see. */
const attention = shape({
  unassigned: pile.nullable(),
  unwatched: pile.nullable(),
  overdue: pile.nullable(),
  conflicts: pile.nullable(),
  misassigned: pile.nullable(),
  transfers: pile,
  held: pile,
  refunds: pile,
  undelivered: pile.nullable(),
  failedJobs: pile.nullable(),
  /** `since` is the day of the latest issue that was imported. */
  journals: pile.nullable(),
});
export type Attention = InferType<typeof attention>;

const figures = shape({
  /** For orders paid in the period: with GST, and without government fees or anything since refunded. */
  revenue: reply.list(shape({ service: reply.text, orders: reply.number, feesInr: reply.paise })),
  /** The busiest experts, today. */
  loads: reply
    .list(shape({ id: reply.id, name: reply.text, activeMatters: reply.number, takesNewWork: reply.flag }))
    .nullable(),
  /** Trademark applications filed in the period. */
  filing: shape({ bands: reply.list(reply.number), medianHours: reply.number.nullable() }).nullable(),
});
export type Figures = InferType<typeof figures>;

const setUp = shape({
  servicesWithoutExpert: reply.list(reply.text),
  servicesWithoutPackage: reply.list(reply.text),
  takesTransfers: reply.flag,
  hasGateway: reply.flag,
  hasPush: reply.flag,
  hasRelay: reply.flag,
  hasPhone: reply.flag,
  journalIssues: reply.number,
  smsFaults: reply.list(reply.text),
  /** When a gateway last accepted a test. */
  testedAt: shape({ sms: reply.instant.nullable(), mail: reply.instant.nullable() }),
});
export type SetUp = InferType<typeof setUp>;

export const deskApi = {
  attention: endpoint({
    method: 'GET',
    path: '/admin/attention',
    summary: 'How much of each kind is waiting, counted up to 100',
    roles: WHO_MAY.keepBooks,
    response: attention,
  }),
  figures: endpoint({
    method: 'GET',
    path: '/admin/figures',
    summary: 'Revenue by service, experts’ loads and hours from payment to filing, from a day until now',
    roles: WHO_MAY.keepBooks,
    query: shape({ from: day('Give the first day') }),
    response: figures,
  }),
  setUp: endpoint({
    method: 'GET',
    path: '/admin/set-up',
    summary: 'What is in place for taking clients',
    roles: WHO_MAY.operate,
    response: setUp,
  }),
  sendTest: endpoint({
    method: 'POST',
    path: '/admin/set-up/tests',
    summary: 'Send oneself a test message',
    roles: WHO_MAY.operate,
    body: shape({ channel: choice(['sms', 'mail']) }),
    response: shape({ sentTo: reply.text }),
  }),
};
