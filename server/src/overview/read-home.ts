import { groupByBrand } from '@mohar/domain/brands/group-by-brand';
import { notFound } from '@mohar/domain/contract/refusal';
import { HOME_MATTERS, type HomeOverview } from '@mohar/domain/overview/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { selectCallOnHome } from '../consultations/home-part';
import { selectDocketOnHome } from '../docket/home-part';
import { CARD_COLUMNS, matterIsUnderWay } from '../matters/find-matter';
import { visibleTo } from '../platform/access/visible-to';
import { prepare, viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';
import { selectRenewalsOnHome } from '../renewals/home-part';
import { selectWatchOnHome } from '../watch/home-part';
import { needsOwner } from './needs-owner';

// Enough for the largest brand that one order buys, and a card for each other place.
const MATTERS_TO_GROUP = 24;

const isOwn = visibleTo(viewer.id, 'matters', { side: 'client' });

const counts = sql<HomeOverview['counts']>`(
  select json_build_object(
    'all', count(*),
    'active', count(*) filter (where ${matterIsUnderWay}),
    'infoNeeded', count(*) filter (where status = 'info_needed'),
    'registered', count(*) filter (where status = 'registered' and kind = 'application')
  ) from matters where ${isOwn}
)`;

const hasPaid = sql<boolean>`exists (select from orders where ${visibleTo(viewer.id, 'orders')} and status = 'paid')`;

const selectHome = prepare((db) =>
  db.selectNoFrom((home) => [
    jsonArrayFrom(
      home
        .selectFrom('matters')
        .select(CARD_COLUMNS)
        .where(isOwn)
        .where(matterIsUnderWay)
        .orderBy(sql`status = 'info_needed'`, 'desc')
        .orderBy('updatedAt', 'desc')
        .limit(MATTERS_TO_GROUP),
    ).as('matters'),
    needsOwner.as('needs'),
    counts.as('counts'),
    hasPaid.as('hasPaid'),
    selectCallOnHome(home, viewer).as('nextCall'),
    selectRenewalsOnHome(home, viewer).as('renewals'),
    selectDocketOnHome(home, viewer).as('docket'),
    selectWatchOnHome(home, viewer).as('watch'),
  ]),
);

export async function readHome(work: Work, viewerId: string): Promise<Sendable<HomeOverview>> {
  const [home] = await selectHome(work, { viewerId });
  if (!home) throw notFound('account');
  const matters = groupByBrand(home.matters).slice(0, HOME_MATTERS).flat();
  return { ...home, matters };
}
