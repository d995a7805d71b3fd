import { notFound } from '@mohar/domain/contract/refusal';
import { HOME_MATTERS, type HomeOverview } from '@mohar/domain/overview/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { selectCallOnHome } from '../consultations/home-part';
import { selectDocketOnHome } from '../docket/home-part';
import { CARD_COLUMNS, matterIsActive } from '../matters/find-matter';
import { prepare, viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';
import { selectRenewalsOnHome } from '../renewals/home-part';
import { selectWatchOnHome } from '../watch/home-part';

const counts = sql<HomeOverview['counts']>`(
  select json_build_object(
    'all', count(*),
    'active', count(*) filter (where ${matterIsActive}),
    'infoNeeded', count(*) filter (where status = 'info_needed'),
    'registered', count(*) filter (where status = 'registered' and kind = 'application')
  ) from matters where user_id = ${viewer.id}
)`;

const hasPaid = sql<boolean>`exists (select from orders where user_id = ${viewer.id} and status = 'paid')`;

const selectHome = prepare((db) =>
  db.selectNoFrom((home) => [
    jsonArrayFrom(
      home
        .selectFrom('matters')
        .select(CARD_COLUMNS)
        .where('userId', '=', viewer.id)
        .where(matterIsActive)
        .orderBy(sql`status = 'info_needed'`, 'desc')
        .orderBy('updatedAt', 'desc')
        .limit(HOME_MATTERS),
    ).as('matters'),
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
  return home;
}
