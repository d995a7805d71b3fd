import { type Access, may, type Permission, type Side } from '@mohar/domain/access/permissions';
import type { Role } from '@mohar/domain/accounts/roles';
import { dayInIndia } from '@mohar/domain/india/dates';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Hook } from '../hooks';
import type { Work } from '../work';

// Records belong to holders: a client's account, or an expert's desk. People act for holders. This file alone
// knows who acts for which: the user whose id it bears, and those with a membership of it.
// Staff work at all their desks at once. A client works in one account at a time.

type Id = string | Expression<string>;

/** A user's id, or an expression for it such as `viewer.id`. An actor's holders are known, which keeps a desk's list in index order. */
export type Person = Id | { accountId: Id; deskIds: readonly Id[] };

/** For work done in an account's name. Its bare id would stand for its owner, who may be working in another. */
export function asAccount(accountId: Id): Person {
  return { accountId, deskIds: [] };
}

/** Asks for cover to be begun and ended as its dates say, before someone's access is read. */
export const coverDue: Hook<null> = { name: 'cover.due' };

function otherDesksOf(person: Id): RawBuilder<string[]> {
  return sql`array(
    select distinct seat.holder_id from memberships as seat
    where seat.person_id = ${person} and seat.role in ('paralegal', 'cover'))`;
}

/** Columns for a query on `users`. */
export const presentRole: RawBuilder<Role> = sql`coalesce(
  (select role::text from memberships where person_id = users.id and is_current), users.role::text)`;
export const presentAccess: RawBuilder<Access> = sql`json_build_object(
  'accountId', coalesce((select holder_id from memberships where person_id = users.id and is_current), users.id),
  'deskIds', case when users.role = 'expert' then array[users.id] end || ${otherDesksOf(sql.ref('users.id'))},
  'accessVersion', users.access_version)`;
export const hasSeveralAccounts: RawBuilder<boolean> = sql`exists (
  select from memberships where person_id = users.id and role in ('partner', 'accountant'))`;

export async function readAccess({ db, caller }: Work, personId: string): Promise<Access | undefined> {
  if (caller?.id === personId) return caller;
  const person = db.selectFrom('users').select(presentAccess.as('access')).where('id', '=', personId);
  return (await person.executeTakeFirst())?.access;
}

/** The account and the desks that the person is acting for. */
export async function readHolders(work: Work, personId: string): Promise<ReadonlySet<string | null>> {
  const access = await readAccess(work, personId);
  return new Set(access && [access.accountId, ...access.deskIds]);
}

/** A condition: the person acts for the account or desk in this column. An accountant acts for no account but their own. */
export function actsFor(person: Person, side: Side, holderColumn: string): RawBuilder<boolean> {
  const holder = sql.ref(holderColumn);
  if (typeof person === 'object' && 'deskIds' in person) {
    const ids = side === 'client' ? [person.accountId] : person.deskIds;
    return ids.length > 0 ? sql`${holder} in (${sql.join(ids)})` : sql`false`;
  }
  if (side === 'firm') return sql`${holder} = any (${otherDesksOf(person)} || ${person}::uuid)`;
  return sql`${holder} = coalesce((
    select seat.holder_id from memberships as seat
    where seat.person_id = ${person} and seat.is_current and seat.role = 'partner'), ${person})`;
}

/** Answers, for any of these holders, which of its members have a permission, whichever account they are working in. */
export async function readMembers(
  { db, now }: Work,
  holderIds: readonly string[],
): Promise<(holderId: string, permission: Permission) => string[]> {
  if (holderIds.length === 0) return (holderId) => [holderId];
  const { rows } = await sql<{ holderId: string; members: { id: string; role: Role }[] }>`
    select holder_id, json_agg(json_build_object(
      'id', person_id, 'role', coalesce(nullif(seat.role, 'cover')::text, users.role::text))) as members
    from memberships as seat join users on users.id = person_id
    where holder_id = any (${[...new Set(holderIds)]}::uuid[]) and (seat.role <> 'cover' or exists (
      select from covers where (expert_id, person_id) = (seat.holder_id, seat.person_id)
        and ${dayInIndia(now)} between starts_on and ends_on))
    group by holder_id`.execute(db);
  const byHolder = new Map(rows.map(({ holderId, members }) => [holderId, members]));
  return (holderId, permission) => {
    const allowed = byHolder.get(holderId)?.filter((member) => may(member, permission)) ?? [];
    return [...new Set([holderId, ...allowed.map(({ id }) => id)])];
  };
}
