import { notFound } from '@mohar/domain/contract/refusal';
import type { FeeBreakdown } from '@mohar/domain/invoices/gst';
import { EXPERT_CAUSES } from '@mohar/domain/matters/moves';
import { matterLink } from '@mohar/domain/matters/status';
import { type MatterDetail, RECENT_EVENTS } from '@mohar/domain/overview/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { selectAbroadOnMatter } from '../abroad/matter-part';
import { selectTogetherOnMatter } from '../brands/matter-part';
import { selectCallOnMatter } from '../consultations/matter-part';
import { evidenceOnMatter } from '../copies/matter-part';
import { selectDocketOnMatter } from '../docket/matter-part';
import { awaitsDescription } from '../drafting/chase-disclosures';
import { describedAt } from '../drafting/disclosures';
import { selectVersionsOnMatter } from '../drafting/matter-part';
import { expertCardOf } from '../experts/find-experts';
import { creditNotesOfOrder } from '../invoices/find-invoices';
import { CARD_COLUMNS } from '../matters/find-matter';
import { selectStandingMove, selectTimeline } from '../matters/read-timeline';
import type { MatterPart } from '../matters/screen-parts';
import { selectNameCheckOnMatter } from '../name-check/matter-part';
import { packageOfOrder } from '../orders/order-views';
import { selectPaperworkOnMatter } from '../paperwork/matter-part';
import { visibleTo } from '../platform/access/visible-to';
import { given, prepare, viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';
import { selectPortfolioOnMatter } from '../portfolio/matter-part';
import { selectRenewalsOnMatter } from '../renewals/matter-part';
import { selectRequestsOnMatter } from '../requests/matter-part';
import { selectWatchOnMatter } from '../watch/matter-part';

const selectClient: MatterPart<MatterDetail['client']> = ({ selectFrom }) =>
  jsonObjectFrom(
    selectFrom('users')
      .select(['users.id', 'name', 'businessName'])
      .select(
        sql<string>`coalesce(nullif(phone, ''), (select phone from firm_clients where user_id = users.id), '')`.as(
          'phone',
        ),
      )
      .whereRef('users.id', '=', 'matters.userId'),
  ).$notNull();

const selectRelated: MatterPart<MatterDetail['related']> = ({ selectFrom }) =>
  jsonArrayFrom(
    selectFrom('matters as related')
      .select(CARD_COLUMNS)
      .where(sql<boolean>`(related.id = matters.parent_id or related.parent_id = matters.id)`)
      .where(visibleTo(viewer.id, 'matters', { as: 'related' }))
      .orderBy('related.createdAt'),
  );

const selectOrders: MatterPart<MatterDetail['orders']> = ({ selectFrom }) =>
  jsonArrayFrom(
    selectFrom('orders')
      .innerJoin('invoices', 'invoices.orderId', 'orders.id')
      .select(['orders.id', packageOfOrder, 'serial as invoiceSerial', 'issuedAt as paidAt'])
      .select(sql<FeeBreakdown>`invoices.particulars -> 'fees'`.as('fees'))
      .select(sql<boolean>`orders.status = 'refunded'`.as('isRefunded'))
      .select(creditNotesOfOrder.as('creditNotes'))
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
    .select(['threadId', 'orderId', 'parentId', 'filedAt', 'registeredOn', 'paidUntil', 'isClosed'])
    .select((matter) => [
      matter.ref('intake').$castTo<object>().as('intake'),
      matter.parens(viewer.today).as('today'),
      expertCardOf(matter.ref('matters.expertId')).as('expert'),
      matter
        .selectFrom(selectStandingMove(db, matter.ref('matters.id')).as('move'))
        .select('fromStatus')
        .where('cause', 'in', EXPERT_CAUSES)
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
      selectVersionsOnMatter(matter, viewer).as('versions'),
      evidenceOnMatter.as('evidence'),
      describedAt.as('describedAt'),
      awaitsDescription.as('awaitsDescription'),
      selectTogetherOnMatter(matter, viewer).as('together'),
      selectAbroadOnMatter(matter, viewer).as('abroad'),
      selectPortfolioOnMatter(matter, viewer).as('portfolio'),
      selectRenewalsOnMatter(matter, viewer).as('renewals'),
      selectDocketOnMatter(matter, viewer).as('docket'),
      selectWatchOnMatter(matter, viewer).as('watch'),
      selectNameCheckOnMatter(matter, viewer).as('nameCheck'),
    ])
    .where('id', '=', given<string>('matterId'))
    .where(visibleTo(viewer.id, 'matters')),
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
