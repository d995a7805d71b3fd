import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { abroadOnMatter } from '../abroad/contract';
import { togetherOnMatter } from '../brands/matter-part';
import { nextCall } from '../consultations/home-part';
import { endpoint } from '../contract/endpoint';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { docketOnHome } from '../docket/home-part';
import { docketOnMatter } from '../docket/matter-part';
import { versionsOnMatter } from '../drafting/matter-part';
import { expertCard } from '../experts/contract';
import { creditNote } from '../invoices/contract';
import { feeBreakdown } from '../invoices/gst';
import { matterCard, matterCardFields, matterParams, timelineEvent } from '../matters/contract';
import { nameCheckOnMatter } from '../name-check/matter-part';
import { paperworkOnMatter } from '../paperwork/matter-part';
import { portfolioOnMatter } from '../portfolio/matter-part';
import { renewalsOnHome } from '../renewals/home-part';
import { renewalsOnMatter } from '../renewals/matter-part';
import { requestsOnMatter } from '../requests/matter-part';
import { watchOnHome } from '../watch/home-part';
import { watchOnMatter } from '../watch/matter-part';
import { evidence } from '../copies/contract';

export const HOME_MATTERS = 4;
export const RECENT_EVENTS = 20;

export const HOME_NEEDS = 12;

const OWNER_NEEDS = [
  'date',
  'request',
  'amendment',
  'version',
  'description',
  'offer',
  'payment',
  'deadline',
  'copy',
] as const;
export type OwnerNeed = (typeof OWNER_NEEDS)[number];

const homeOverview = shape({
  /** The matters that wait for the owner, each with its most pressing need. */
  needs: shape({
    count: reply.number,
    items: reply.list(
      shape({
        matterId: reply.id,
        title: reply.text,
        niceClass: reply.number.nullable(),
        kind: reply.oneOf(OWNER_NEEDS),
        what: reply.text.nullable(),
        dueOn: reply.day.nullable(),
      }),
    ),
  }),
  /** The active matters that changed last, after any that wait for the owner. A brand's marks count as one. */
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
  client: shape({ id: reply.id, name: reply.text, businessName: reply.text.nullable(), phone: reply.text }),
  expert: expertCard.nullable(),
  /** The engagement has ended. An application that the office abandoned stays open. */
  isClosed: reply.flag,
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
      creditNotes: reply.list(creditNote),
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
  versions: versionsOnMatter,
  /** When the inventor last sent a description of the invention. */
  describedAt: reply.instant.nullable(),
  /** The expert still lacks the answers that a specification is written from. */
  awaitsDescription: reply.flag,
  together: togetherOnMatter,
  abroad: abroadOnMatter,
  renewals: renewalsOnMatter,
  portfolio: portfolioOnMatter,
  docket: docketOnMatter,
  watch: watchOnMatter,
  nameCheck: nameCheckOnMatter,
  /** Of the copy that a notice is about. */
  evidence: reply.list(evidence),
});
export type MatterDetail = InferType<typeof matterDetail>;

export const overviewApi = {
  home: endpoint({
    method: 'GET',
    path: '/overview',
    summary: 'Everything that Home shows',
    roles: WHO_MAY.instruct,
    response: homeOverview,
  }),
  matter: endpoint({
    method: 'GET',
    path: '/matters/:matterId',
    summary: 'Everything that Matter detail shows',
    roles: WHO_MAY.followWork,
    params: matterParams,
    response: matterDetail,
  }),
};
