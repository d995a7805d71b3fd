import type { InferType } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { nextCall } from '../consultations/home-part';
import { endpoint } from '../contract/endpoint';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { docketOnHome } from '../docket/home-part';
import { docketOnMatter } from '../docket/matter-part';
import { expertCard } from '../experts/contract';
import { feeBreakdown } from '../invoices/gst';
import { matterCard, matterCardFields, matterParams, timelineEvent } from '../matters/contract';
import { nameCheckOnMatter } from '../name-check/matter-part';
import { paperworkOnMatter } from '../paperwork/matter-part';
import { renewalsOnHome } from '../renewals/home-part';
import { renewalsOnMatter } from '../renewals/matter-part';
import { requestsOnMatter } from '../requests/matter-part';
import { watchOnHome } from '../watch/home-part';
import { watchOnMatter } from '../watch/matter-part';

export const HOME_MATTERS = 4;
export const RECENT_EVENTS = 20;

const homeOverview = shape({
  /** The active matters that changed last, after any that wait for the owner. */
  matters: reply.list(matterCard),
  counts: shape({
    all: reply.number,
    active: reply.number,
    infoNeeded: reply.number,
    registered: reply.number,
  }),
  hasPaid: reply.flag,
  nextCall,
  renewals: renewalsOnHome,
  docket: docketOnHome,
  watch: watchOnHome,
});
export type HomeOverview = InferType<typeof homeOverview>;

const matterDetail = shape({
  ...matterCardFields,
  /** The server's date in India. */
  today: reply.day,
  threadId: reply.id,
  /** Null for a registration obtained elsewhere. */
  orderId: reply.id.nullable(),
  parentId: reply.id.nullable(),
  intake: reply.json<object>(),
  filedAt: reply.instant.nullable(),
  registeredOn: reply.day.nullable(),
  paidUntil: reply.day.nullable(),
  client: shape({ id: reply.id, name: reply.text, businessName: reply.text.nullable() }),
  expert: expertCard.nullable(),
  /** Where taking back the last move would lead, when an expert made it. */
  takeBackTo: matterCardFields.status.nullable(),
  /** Its parent, and the matters that continue, renew or change it. */
  related: reply.list(matterCard),
  orders: reply.list(
    shape({
      id: reply.id,
      packageName: reply.text,
      invoiceSerial: reply.text,
      /** As invoiced. */
      fees: feeBreakdown,
      isRefunded: reply.flag,
      paidAt: reply.instant,
    }),
  ),
  /** The latest events, newest first. */
  timeline: reply.list(timelineEvent),
  /** Of those that lead the caller to this screen. */
  hasUnreadNotifications: reply.flag,
  /** Null for the expert. */
  nextCall,
  requests: requestsOnMatter,
  paperwork: paperworkOnMatter,
  renewals: renewalsOnMatter,
  docket: docketOnMatter,
  watch: watchOnMatter,
  nameCheck: nameCheckOnMatter,
});
export type MatterDetail = InferType<typeof matterDetail>;

export const overviewApi = {
  home: endpoint({
    method: 'GET',
    path: '/overview',
    summary: 'Everything that Home shows',
    roles: ['applicant'],
    response: homeOverview,
  }),
  matter: endpoint({
    method: 'GET',
    path: '/matters/:matterId',
    summary: 'Everything that Matter detail shows',
    roles: APPLICANT_OR_EXPERT,
    params: matterParams,
    response: matterDetail,
  }),
};
