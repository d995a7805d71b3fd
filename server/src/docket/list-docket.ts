import { isStaff } from '@mohar/domain/access/permissions';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import type { Deadline, docketApi, DocketEntry } from '@mohar/domain/docket/contract';
import { wordRenewal } from '@mohar/domain/docket/renewal-entry';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import type { Renewable } from '@mohar/domain/renewals/standing';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Phrased } from '@mohar/domain/wording/worded';
import { type RawBuilder, sql } from 'kysely';
import { asAccount } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import { toJson } from '../platform/database';
import { readPage } from '../platform/paging';
import type { Actor, Work } from '../platform/work';
import { passesFilters } from './filter-docket';
import {
  concernsFirm,
  DEADLINE_COLUMNS,
  type DeadlineRow,
  isRunning,
  matterOfEntry,
  matterOrBrandOf,
  repeatsAnOption,
} from './find-deadlines';

/** Running deadlines, and the registrations whose renewal has not been ordered. An ordered one is a matter of its own. */
export async function listDocket(
  { db, now }: Work,
  { id, role, accountId = id }: Pick<Actor, 'id' | 'role'> & { accountId?: string },
  page: InputOf<typeof docketApi.list>['query'],
): Promise<Page<Phrased<DocketEntry>> & { today: Day }> {
  const today = dayInIndia(now);
  // As an array, or PostgreSQL reads a whole table to join it with a large account's matters.
  const isOwn = (table: 'deadlines' | 'renewalSchedules'): RawBuilder<boolean> =>
    isStaff({ role })
      ? sql`matter_id = any (array(select id from matters where ${visibleTo(id, 'matters', { side: 'firm' })}))`
      : visibleTo(asAccount(accountId), table);
  const dated = sql<
    Pick<DeadlineRow, keyof Deadline | 'isOption'> & { matterId: string; registration: Renewable | null }
  >`(
    select deadlines.id, matter_id, due_on, counted_on, party, deadlines.title, is_estimate, null::json as registration,
      rule, step_id, basis, if_missed, is_covered, override_reason, is_option
    from deadlines where ${isOwn('deadlines')} and ${isRunning(today)}
      and ${isStaff({ role }) ? concernsFirm : sql`true`}
    union all
    select matter_id, matter_id, due_on, due_on, 'owner', ${toJson(phrase('renewal.name'))}, false,
      json_build_object('right', matters.right, 'registeredOn', registered_on, 'expiresOn', expires_on, 'paidUntil', paid_until),
      null, null, null, null, null, null, false
    from renewal_schedules join matters on matters.id = matter_id
    where ${isOwn('renewalSchedules')} and restorable_until >= ${today} and not is_ordered and not is_muted
  )`;
  const { items, next } = await readPage(
    db
      .selectFrom(dated.as('entry'))
      .innerJoin('matters', 'matters.id', 'entry.matterId')
      .selectAll('entry')
      .select(isStaff({ role }) ? matterOfEntry : matterOrBrandOf('entry'))
      .$if(!isStaff({ role }), (entries) => entries.where(sql<boolean>`not ${repeatsAnOption('entry')}`))
      .where(passesFilters(isStaff({ role }) ? page : { ...page, personId: null }, today)),
    page,
    { by: ['entry.dueOn', 'entry.id'], direction: 'asc' },
  );
  return {
    items: items.map(({ matterId, isOption, registration, ...entry }) => ({
      ...entry,
      renewBy: null,
      ...(registration && wordRenewal(registration, today)),
    })),
    next,
    today,
  };
}

export async function listOverdue(
  { db, now }: Work,
  query: InputOf<typeof docketApi.listOverdue>['query'],
): Promise<Phrased<ReplyOf<typeof docketApi.listOverdue>>> {
  let overdue = db
    .selectFrom('deadlines')
    .innerJoin('matters', 'matters.id', 'deadlines.matterId')
    .leftJoin('users as expert', 'expert.id', 'matters.expertId')
    .select([
      ...DEADLINE_COLUMNS,
      matterOfEntry,
      sql<null>`null`.as('renewBy'),
      'expertId',
      'expert.name as expertName',
    ])
    .$narrowType<Pick<Deadline, 'rule'>>()
    .where(sql<boolean>`closed_at is null and not lapses`)
    .where('dueOn', '<', dayInIndia(now));
  if (query.expertId) overdue = overdue.where('expertId', '=', query.expertId);
  return readPage(overdue, query, { by: ['dueOn', 'deadlines.id'], direction: 'asc' });
}
