import type { DueRenewalList } from '@mohar/domain/renewals/contract';
import { type AliasableExpression, expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { visibleTo } from '../platform/access/visible-to';
import type { Viewer } from '../platform/prepared';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import { REGISTRATION_COLUMNS, renewalGroupOn, underWay } from './find-registrations';

// More than a screen shows, because the app puts first those whose fee rises soonest.
const EARLIEST_READ = 20;

/** What the viewer could renew today and has neither paid for nor let go. */
export function selectDueRenewals({ id, today }: Viewer): AliasableExpression<Sendable<DueRenewalList>> {
  const column = expressionBuilder<DB, never>();
  const due = column
    .selectFrom('renewalSchedules')
    .where(visibleTo(id, 'renewalSchedules'))
    .where(sql<boolean>`not is_ordered and not is_muted`)
    .where('opensOn', '<=', today)
    .where('restorableUntil', '>=', today);
  return jsonBuildObject({
    today,
    count: due.select(column.fn.countAll<number>().as('count')).$asScalar().$notNull(),
    items: jsonArrayFrom(
      column
        .selectFrom(due.selectAll().orderBy('dueOn').orderBy('matterId').limit(EARLIEST_READ).as('due'))
        .innerJoin('matters', 'matters.id', 'due.matterId')
        .select(REGISTRATION_COLUMNS)
        .select(['isMuted', renewalGroupOn(today).as('group'), underWay.as('underWay')])
        .orderBy('dueOn')
        .orderBy('niceClass'),
    ),
  });
}
