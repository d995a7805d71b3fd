import { notFound } from '@mohar/domain/contract/refusal';
import type { FeeBreakdown } from '@mohar/domain/invoices/gst';
import { matterLink } from '@mohar/domain/matters/status';
import { type MatterDetail, RECENT_EVENTS } from '@mohar/domain/overview/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { selectCallOnMatter } from '../consultations/matter-part';
import { selectDocketOnMatter } from '../docket/matter-part';
import { expertCardOf } from '../experts/find-experts';
import { CARD_COLUMNS } from '../matters/find-matter';
import { selectStandingMove, selectTimeline } from '../matters/read-timeline';
import type { MatterPart } from '../matters/screen-parts';
import { selectNameCheckOnMatter } from '../name-check/matter-part';
import { selectPaperworkOnMatter } from '../paperwork/matter-part';
import { given, prepare, viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';
import { selectRenewalsOnMatter } from '../renewals/matter-part';
import { selectRequestsOnMatter } from '../requests/matter-part';
import { selectWatchOnMatter } from '../watch/matter-part';

const selectClient: MatterPart<MatterDetail['client']> = ({ selectFrom }) =>
  jsonObjectFrom(
    selectFrom('users')
      .select(['users.id', 'name', 'businessName'])
      .whereRef('users.id', '=', 'matters.userId'),
  ).$notNull();

const selectRelated: MatterPart<MatterDetail['related']> = ({ selectFrom }) =>
  jsonArrayFrom(
    selectFrom('matters as related')
      .select(CARD_COLUMNS)
      .where(sql<boolean>`(related.id = matters.parent_id or related.parent_id = matters.id)`)
      .where(sql<boolean>`${viewer.id} in (related.user_id, related.expert_id)`)
      .orderBy('related.createdAt'),
  );

const selectOrders: MatterPart<MatterDetail['orders']> = ({ selectFrom }) =>
  jsonArrayFrom(
    selectFrom('orders')
      .innerJoin('invoices', 'invoices.orderId', 'orders.id')
      .select(['orders.id', 'packageName', 'serial as invoiceSerial', 'issuedAt as paidAt'])
      .select(sql<FeeBreakdown>`invoices.particulars -> 'fees'`.as('fees'))
      .select(sql<boolean>`orders.status = 'refunded'`.as('isRefunded'))
      .whereRef('orders.matterId', '=', 'matters.id')
      .where('invoices.kind', '=', 'invoice')
      .orderBy('issuedAt'),
  );

const hasUnreadNotifications = sql<boolean>`exists (
  select from notifications where user_id = ${viewer.id} and link = ${given<string>('link')} and read_at is null
)`;

const selectDetail = prepare((db) =>
  db
    .selectFrom('matters')
    .select(CARD_COLUMNS)
    .select(['threadId', 'orderId', 'parentId', 'filedAt', 'registeredOn', 'paidUntil'])
    .select((matter) => [
      matter.ref('intake').$castTo<object>().as('intake'),
      matter.parens(viewer.today).as('today'),
      expertCardOf(matter.ref('matters.expertId')).as('expert'),
      matter
        .selectFrom(selectStandingMove(db, matter.ref('matters.id')).as('move'))
        .select('fromStatus')
        .where('cause', '=', 'expert')
        .as('takeBackTo'),
      jsonArrayFrom(
        selectTimeline(db, matter.ref('matters.id')).orderBy('position', 'desc').limit(RECENT_EVENTS),
      ).as('timeline'),
      selectClient(matter, viewer).as('client'),
      selectRelated(matter, viewer).as('related'),
      selectOrders(matter, viewer).as('orders'),
      hasUnreadNotifications.as('hasUnreadNotifications'),
      selectCallOnMatter(matter, viewer).as('nextCall'),
      selectRequestsOnMatter(matter, viewer).as('requests'),
      selectPaperworkOnMatter(matter, viewer).as('paperwork'),
      selectRenewalsOnMatter(matter, viewer).as('renewals'),
      selectDocketOnMatter(matter, viewer).as('docket'),
      selectWatchOnMatter(matter, viewer).as('watch'),
      selectNameCheckOnMatter(matter, viewer).as('nameCheck'),
    ])
    .where('id', '=', given<string>('matterId'))
    .where(sql<boolean>`${viewer.id} in (user_id, expert_id)`),
);

export async function readMatterDetail(
  work: Work,
  viewerId: string,
  matterId: string,
): Promise<Sendable<MatterDetail>> {
  const [detail] = await selectDetail(work, { viewerId, matterId, link: matterLink(matterId) });
  if (!detail) throw notFound('matter');
  return detail;
}
