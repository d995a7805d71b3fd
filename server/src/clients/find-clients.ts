import {
  type Client,
  type clientsApi,
  type ClientStanding,
  INVITATION_DAYS,
} from '@mohar/domain/clients/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { parseMobileNumber } from '@mohar/domain/india/phone';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { CARD_COLUMNS } from '../matters/find-matter';
import { matchesStaffSearch } from '../matters/staff-search';
import { actsFor } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import { holds } from '../platform/database';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { missingDate, needsDate } from '../portfolio/matter-part';

const phone = sql<string | null>`case when is_unclaimed then firm_clients.phone else users.phone end`;

export function invitationStands(now: Date): RawBuilder<boolean> {
  return sql`invited_at > ${addMilliseconds(now, -INVITATION_DAYS * DAY_MS)}`;
}

function standingAt(now: Date): RawBuilder<ClientStanding> {
  return sql`case when not is_unclaimed then 'joined' when ${invitationStands(now)} then 'invited' else 'uninvited' end`;
}

function onDesks(staff: Actor): RawBuilder<boolean> {
  return visibleTo(staff, 'matters', { side: 'firm' });
}

function hasMatterThat(staff: Actor, test: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`users.id in (select user_id from matters where ${onDesks(staff)} and ${test})`;
}

/** Those with a matter on one of the person's desks, and those opened there whom no desk serves yet. */
export function clientsOf(
  { db }: Work,
  staff: Actor,
): SelectQueryBuilder<DB, 'users' | 'firmClients', object> {
  const ids = sql<string>`(select user_id from matters where ${onDesks(staff)}
    union select user_id from firm_clients where ${actsFor(staff, 'firm', 'deskId')}
      and not exists (select from matters where matters.user_id = firm_clients.user_id and expert_id is not null))`;
  const clients = db
    .selectFrom('users')
    .leftJoin('firmClients', 'userId', 'users.id')
    .where('users.id', 'in', ids);
  return clients as SelectQueryBuilder<DB, 'users' | 'firmClients', object>;
}

function described(
  clients: ReturnType<typeof clientsOf>,
  staff: Actor,
  now: Date,
): SelectQueryBuilder<DB, 'users' | 'firmClients', Client> {
  const count = (test: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*)::int from matters where matters.user_id = users.id and ${onDesks(staff)} and ${test})`;
  return clients
    .select(['users.id', 'name', 'businessName', phone.as('phone'), 'firmClients.email'])
    .select([standingAt(now).as('standing'), count(sql`true`).as('matters'), count(needsDate).as('undated')]);
}

export function findClient(work: Work, staff: Actor, clientId: string): Promise<Client> {
  return described(clientsOf(work, staff), staff, work.now)
    .where('users.id', '=', clientId)
    .executeTakeFirstOrThrow(() => notFound('client'));
}

export async function listClients(
  work: Work,
  staff: Actor,
  { search, standing, ...page }: InputOf<typeof clientsApi.list>['query'],
): Promise<ReplyOf<typeof clientsApi.list>> {
  let clients = clientsOf(work, staff);
  if (search) {
    const ofMatter = hasMatterThat(staff, matchesStaffSearch(search));
    clients = clients.where(
      sql<boolean>`(${holds(sql`concat_ws(' ', name, business_name)`, search)} or ${phone} = ${parseMobileNumber(search)} or ${ofMatter})`,
    );
  }
  const is = (wanted: ClientStanding | 'undated'): RawBuilder<boolean> =>
    wanted === 'undated' ? hasMatterThat(staff, needsDate) : sql`${standingAt(work.now)} = ${wanted}`;
  const count = (test: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(count(*) filter (where ${test}))::int`;
  const counts = await clients
    .select([
      count(is('uninvited')).as('uninvited'),
      count(is('invited')).as('invited'),
      count(is('joined')).as('joined'),
    ])
    .select([
      count(is('undated')).as('undated'),
      count(sql`${is('uninvited')} and firm_clients.phone is not null`).as('invitable'),
    ])
    .executeTakeFirstOrThrow();
  const shown = described(standing ? clients.where(is(standing)) : clients, staff, work.now);
  return {
    counts,
    ...(await readPage(shown, page, {
      by: [sql`lower(coalesce(business_name, name))`, 'users.id'],
      direction: 'asc',
    })),
  };
}

export async function listClientMatters(
  work: Work,
  staff: Actor,
  { params, query }: InputOf<typeof clientsApi.matters>,
): Promise<Sendable<ReplyOf<typeof clientsApi.matters>>> {
  const { id } = await findClient(work, staff, params.clientId);
  const matters = work.db
    .selectFrom('matters')
    .select([...CARD_COLUMNS, 'reference', missingDate.as('missingDate')])
    .where('userId', '=', id)
    .where(onDesks(staff));
  return readPage(matters, query, { by: [sql`lower(title)`, 'id'], direction: 'asc' });
}
