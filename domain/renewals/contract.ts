import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { matterCard, matterCardFields, matterParams } from '../matters/contract';
import { matterLink } from '../matters/status';
import { phrase } from '../wording/phrase';
import { registrationDetails } from './registration';
import { PERIODS } from './standing';

export const RENEWALS_LINK = '/renewals';

export function renewLink(registrationId: string): string {
  return `${matterLink(registrationId)}/renew`;
}

/** In the order of the list. */
export const RENEWAL_GROUPS = ['overdue', 'open', 'ordered', 'later', 'none'] as const;
export type RenewalGroup = (typeof RENEWAL_GROUPS)[number];

export const renewalsUnderWay = reply.list(
  shape({ id: reply.id, runsFrom: reply.day, period: reply.oneOf(PERIODS) }),
);

export const registrationFields = {
  id: reply.id,
  type: matterCardFields.type,
  right: matterCardFields.right,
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
    roles: WHO_MAY.instruct,
    query: shape({
      group: optional(choice(RENEWAL_GROUPS)),
      search: optional(line(phrase('matters.enter.search'), 100)),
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
    summary: 'Add a registration obtained elsewhere or, with a status, an application at any stage',
    roles: WHO_MAY.instruct,
    body: registrationDetails,
    response: matterCard,
  }),
  correct: endpoint({
    method: 'PUT',
    path: '/renewals/:matterId',
    summary: 'Correct or update what was entered for a matter that began elsewhere',
    roles: WHO_MAY.followWork,
    params: matterParams,
    body: registrationDetails,
    response: matterCard,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/renewals/:matterId',
    summary: 'Remove a registration that the caller added',
    roles: WHO_MAY.instruct,
    params: matterParams,
    response: reply.nothing,
  }),
  mute: endpoint({
    method: 'PUT',
    path: '/renewals/:matterId/reminders',
    summary: "Stop or resume a registration's reminders",
    roles: WHO_MAY.instruct,
    params: matterParams,
    body: shape({ isMuted: yesOrNo() }),
    response: reply.nothing,
  }),
  setExpiry: endpoint({
    method: 'PUT',
    path: '/renewals/:matterId/expiry',
    summary: "Set a registration's expiry, and the date to which a patent's fees are paid",
    roles: WHO_MAY.file,
    params: matterParams,
    body: shape({
      expiresOn: optional(day()),
      paidUntil: optional(day()),
      reason: paragraph(phrase('matters.enter.reason'), 1000),
    }),
    response: matterCard,
  }),
};
