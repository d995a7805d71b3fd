import { awaitsFiling } from '@mohar/domain/matters/status';
import { HOME_NEEDS, type HomeOverview, type OwnerNeed } from '@mohar/domain/overview/contract';
import type { Phrased } from '@mohar/domain/wording/worded';
import { type RawBuilder, sql } from 'kysely';
import { labelOfPackage } from '../catalogue/find-packages';
import { awaitsNextStep } from '../copies/home-part';
import { isRunning } from '../docket/find-deadlines';
import { offerStands } from '../docket/find-offers';
import { awaitsDescription } from '../drafting/chase-disclosures';
import { statusIs } from '../matters/find-matter';
import { approvalIsLive } from '../paperwork/chase-approvals';
import { visibleTo } from '../platform/access/visible-to';
import { viewer } from '../platform/prepared';
import { needsDate } from '../portfolio/matter-part';

const DAYS_AHEAD = 92;
const { today } = viewer;
const ownMatter = sql`join matters on matters.id = matter_id and ${visibleTo(viewer.id, 'matters', { side: 'client' })}`;

function deadlinesThat(test: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select matter_id, title, due_on from deadlines
    where ${visibleTo(viewer.id, 'deadlines')} and ${isRunning(today)} and due_on <= ${today} + ${sql.lit(DAYS_AHEAD)} and ${test}`;
}

/** Each gives a matter, a phrase that names what is wanted, and its last day. */
const NEEDS: Record<OwnerNeed, RawBuilder<unknown>> = {
  date: sql`select id, to_jsonb(coalesce(registration_no, application_no)), null::date from matters
    where ${visibleTo(viewer.id, 'matters', { side: 'client' })} and is_tracked and ${needsDate}`,
  request: sql`select matter_id, label, null::date from document_requests as asked ${ownMatter} where asked.status = 'open'`,
  amendment: sql`select matter_id, null::jsonb, null::date from amendments ${ownMatter}
    where amendments.status = 'pending' and ${statusIs(awaitsFiling)}`,
  version: sql`select matter_id, null::jsonb, null::date from manuscript_approvals as approval ${ownMatter}
    where approval.status = 'pending' and ${approvalIsLive}`,
  description: sql`select id, null::jsonb, null::date from matters
    where ${visibleTo(viewer.id, 'matters', { side: 'client' })} and ${awaitsDescription}`,
  offer: sql`select matter_id, ${labelOfPackage}, null::date
    from add_on_offers join matters on matters.id = matter_id join packages on packages.id = package_id
    where ${visibleTo(viewer.id, 'addOnOffers')} and active and ${offerStands(today)}`,
  payment: deadlinesThat(
    sql`party = 'expert' and not is_covered and (due_on >= ${today} or rule not like '%hearing')`,
  ),
  copy: sql`select id, null::jsonb, null::date from matters
    where ${visibleTo(viewer.id, 'matters', { side: 'client' })} and ${awaitsNextStep}`,
  deadline: deadlinesThat(sql`party = 'owner' and not is_option`),
};

const everyNeed = sql.join(
  Object.entries(NEEDS).map(
    ([kind, rows], place) =>
      sql`select ${sql.lit(kind)} as kind, ${sql.lit(place)} as place, * from (${rows}) as need (matter_id, what, due_on)`,
  ),
  sql` union all `,
);

/** The most pressing need of each matter, nearest first. */
export const needsOwner = sql<Phrased<HomeOverview['needs']>>`(
  with pressing as (
    select distinct on (matter_id) * from (${everyNeed}) as needs order by matter_id, due_on, place, what
  )
  select json_build_object('count', (select count(*) from pressing), 'items', coalesce(json_agg(first), '[]'))
  from (
    select matter_id, matters.title, matters.nice_class, pressing.kind, what, due_on
    from pressing join matters on matters.id = matter_id
    order by coalesce(due_on, ${today} + case pressing.kind when 'date' then 0 else 30 end), place, matter_id limit ${sql.lit(HOME_NEEDS)}
  ) as first
)`;
