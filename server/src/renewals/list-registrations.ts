import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { dayInIndia } from '@mohar/domain/india/dates';
import { RENEWAL_GROUPS, type renewalsApi } from '@mohar/domain/renewals/contract';
import { sql } from 'kysely';
import { matterMatches } from '../matters/list-matters';
import { visibleTo } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { Work } from '../platform/work';
import { REGISTRATION_COLUMNS, renewalGroupOn, underWay } from './find-registrations';

export async function listRegistrations(
  { db, now }: Work,
  userId: string,
  query: InputOf<typeof renewalsApi.list>['query'],
): Promise<ReplyOf<typeof renewalsApi.list>> {
  const today = dayInIndia(now);
  const group = renewalGroupOn(today);
  let own = db
    .selectFrom('renewalSchedules')
    .innerJoin('matters', 'matters.id', 'matterId')
    .where(visibleTo(userId, 'renewalSchedules'));
  if (query.search) own = own.where(matterMatches(query.search));
  const cards = (query.group ? own.where(group, '=', query.group) : own)
    .select(REGISTRATION_COLUMNS)
    .select(['isMuted', group.as('group'), underWay.as('underWay')]);

  const [page, counts] = await Promise.all([
    readPage(cards, query, {
      by: [
        sql`array_position(${RENEWAL_GROUPS}::text[], ${group})`,
        sql`coalesce(due_on, expires_on, 'infinity')`,
        sql`coalesce(nice_class, 0)`,
        'matters.id',
      ],
      direction: 'asc',
    }),
    own
      .select([group.as('group'), db.fn.countAll<number>().as('count')])
      .groupBy('group')
      .execute(),
  ]);
  return { ...page, counts, today };
}
