import type { InferType } from 'yup';
import { endpoint } from '../contract/endpoint';
import { choice, day, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { matterCard, matterCardFields, matterParams } from '../matters/contract';
import { matterLink } from '../matters/status';
import { registrationDetails } from './registration';
import { PERIODS } from './standing';

export const RENEWALS_LINK = '/renewals';

export function renewLink(registrationId: string): string {
  return `${matterLink(registrationId)}/renew`;
}

/** In the order of the list. */
export const RENEWAL_GROUPS = ['overdue', 'open', 'ordered', 'later', 'none'] as const;
export type RenewalGroup = (typeof RENEWAL_GROUPS)[number];

export const GROUP_LABELS: Record<RenewalGroup, string> = {
  overdue: 'Overdue',
  open: 'Due within a year',
  ordered: 'Being renewed',
  later: 'Later',
  none: 'Nothing to renew',
};

export const renewalsUnderWay = reply.list(
  shape({ id: reply.id, runsFrom: reply.day, period: reply.oneOf(PERIODS) }),
);

export const registrationFields = {
  id: reply.id,
  type: matterCardFields.type,
  title: reply.text,
  niceClass: reply.number.nullable(),
  registrationNo: reply.text.nullable(),
  registeredOn: reply.day.nullable(),
  expiresOn: reply.day.nullable(),
  paidUntil: reply.day.nullable(),
  underWay: renewalsUnderWay,
};

const group = reply.oneOf(RENEWAL_GROUPS);
const listedRegistration = shape({ ...registrationFields, group, isMuted: reply.flag });
export type ListedRegistration = InferType<typeof listedRegistration>;

export const dueRenewalList = shape({
  today: reply.day,
  count: reply.number,
  items: reply.list(listedRegistration),
});
export type DueRenewalList = InferType<typeof dueRenewalList>;

export const renewalsApi = {
  list: endpoint({
    method: 'GET',
    path: '/renewals',
    summary: "The caller's registrations, the next to expire first",
    roles: ['applicant'],
    query: shape({
      group: optional(choice(RENEWAL_GROUPS)),
      search: optional(line('Enter a title or number', 100)),
      ...pageQuery,
    }),
    response: reply.page(listedRegistration, {
      today: reply.day,
      counts: reply.list(shape({ group, count: reply.number })),
    }),
  }),
  add: endpoint({
    method: 'POST',
    path: '/renewals',
    summary: 'Add a registration obtained elsewhere',
    roles: ['applicant'],
    body: registrationDetails,
    response: matterCard,
  }),
  correct: endpoint({
    method: 'PUT',
    path: '/renewals/:matterId',
    summary: 'Correct a registration that the caller added',
    roles: ['applicant'],
    params: matterParams,
    body: registrationDetails,
    response: matterCard,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/renewals/:matterId',
    summary: 'Remove a registration that the caller added',
    roles: ['applicant'],
    params: matterParams,
    response: reply.nothing,
  }),
  mute: endpoint({
    method: 'PUT',
    path: '/renewals/:matterId/reminders',
    summary: "Stop or resume a registration's reminders",
    roles: ['applicant'],
    params: matterParams,
    body: shape({ isMuted: yesOrNo() }),
    response: reply.nothing,
  }),
  setExpiry: endpoint({
    method: 'PUT',
    path: '/renewals/:matterId/expiry',
    summary: "Set a registration's expiry, and the date to which a patent's fees are paid",
    roles: ['expert'],
    params: matterParams,
    body: shape({
      expiresOn: optional(day()),
      paidUntil: optional(day()),
      reason: paragraph('Give the reason', 1000),
    }),
    response: matterCard,
  }),
};
