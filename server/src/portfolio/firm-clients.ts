import type { ClientDetails } from '@mohar/domain/clients/contract';
import { namesIn } from '@mohar/domain/india/names';
import { sql } from 'kysely';
import { toJson } from '../platform/database';
import { insertRows } from '../platform/insert-rows';
import { type Actor, takeLock, type Work } from '../platform/work';

/** An account or a client of the firm, with all that a sheet could know it by. */
export interface KnownClient {
  id: string;
  name: string;
  /** Keys of the names under which the firm has listed them. */
  names: string[];
  /** Keys of the account's own names, which whoever holds it can change. */
  ownNames: string[];
  phone: string | null;
  hasJoined: boolean;
  /** Staff, and anyone who has asked to be deleted, cannot be given a portfolio. */
  canHold: boolean;
}

export function nameKeys(...names: (string | null)[]): string[] {
  return names
    .flatMap((name) => namesIn(name ?? ''))
    .map((key) => key.replace(/(?<=.)(private|limited|llp){1,3}$/, ''));
}

export function goesBy({ names, ownNames }: KnownClient, keys: string[]): boolean {
  return keys.some((key) => names.includes(key) || ownNames.includes(key));
}

/** Keeps the firm's clients and their numbers as they are until the transaction ends. */
export function lockFirmClients(work: Work): Promise<void> {
  return takeLock(work, 'firm-clients');
}

/** Whoever has one of these numbers or ids, and the firm's clients with one of these names. */
export async function findKnownClients(
  { db }: Work,
  { phones = [], names = [], ids = [] }: { phones?: (string | null)[]; names?: string[]; ids?: string[] },
): Promise<KnownClient[]> {
  const found = await db
    .selectFrom('users')
    .leftJoin('firmClients as listed', 'listed.userId', 'users.id')
    .select([
      'id',
      'name',
      'businessName',
      'names',
      'isUnclaimed',
      'users.phone',
      'listed.phone as listedPhone',
    ])
    .select(sql<boolean>`role = 'applicant' and deletion_requested_at is null`.as('canHold'))
    .where('removedAt', 'is', null)
    .where(
      'id',
      'in',
      sql<string>`(select id from users where phone = any(${phones}::text[]) union select unnest(${ids}::uuid[])
        union select user_id from firm_clients where phone = any(${phones}::text[])
        union select user_id from unnest(${names}::text[]) as wanted join firm_clients on names @> array[wanted])`,
    )
    // An account that has proved a number comes before a client who is only listed under it.
    .orderBy('isUnclaimed')
    .execute();
  return found.map(({ id, name, businessName, names, isUnclaimed, phone, listedPhone, canHold }) => ({
    id,
    name,
    names: names ?? [],
    ownNames: nameKeys(name, businessName),
    phone: isUnclaimed ? listedPhone : phone,
    hasJoined: !isUnclaimed,
    canHold,
  }));
}

export type NewClient = ClientDetails & { id: string; deskId: string; names?: string[] };

export async function addFirmClients(
  work: Work,
  clients: NewClient[],
  importId: string | null = null,
): Promise<void> {
  const account = {
    role: 'applicant',
    phone: '',
    state: '',
    isUnclaimed: true,
    createdAt: work.now,
    lastActiveAt: work.now,
  } as const;
  await insertRows(
    work,
    'users',
    clients.map(({ id, name }) => ({ ...account, id, name })),
  );
  await insertRows(
    work,
    'firmClients',
    clients.map(({ id, name, names = nameKeys(name), phone = null, email = null, deskId }) => ({
      userId: id,
      names,
      phone,
      email,
      deskId,
      importId,
    })),
  );
}

/** Remembers further names for these accounts, so that no sheet asks about them again, and contacts that they lacked. */
export async function rememberClients({ db }: Work, clients: Omit<NewClient, 'name'>[]): Promise<void> {
  const rows = clients.map(({ id, names = [], phone, email, deskId: desk }) => ({
    id,
    names,
    phone,
    email,
    desk,
  }));
  await sql`
    insert into firm_clients (user_id, names, phone, email, desk_id)
    select * from jsonb_to_recordset(${toJson(rows)}) as given (id uuid, names text[], phone text, email text, desk uuid)
    on conflict (user_id) do update set
      names = array(select distinct unnest(firm_clients.names || excluded.names)),
      phone = coalesce(firm_clients.phone, excluded.phone),
      email = coalesce(firm_clients.email, excluded.email)`.execute(db);
}

/**
 * Whoever proves a client's number gets every desk's matters, so until they join only one desk keeps their details:
 * the one that listed them while it serves them, or else the one that has served them longest. Whoever imported them
 * may too. This gives that desk's expert, by name, for those whom this person may not change.
 */
export async function findKeptElsewhere(
  { db }: Work,
  { id, deskIds }: Pick<Actor, 'id' | 'deskIds'>,
  clientIds: string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ userId: string; name: string }>`
    select listed.user_id, keeper.name from firm_clients as listed
    join users as client on client.id = listed.user_id and client.is_unclaimed
    join users as keeper on keeper.id = coalesce((
      select expert_id from matters where user_id = listed.user_id and expert_id is not null
      order by expert_id <> listed.desk_id, created_at, id limit 1), listed.desk_id)
    where listed.user_id = any(${clientIds}::uuid[]) and keeper.id <> all(${deskIds}::uuid[])
      and not exists (select from portfolio_imports where id = listed.import_id and holder_id = ${id})`.execute(
    db,
  );
  return new Map(rows.map(({ userId, name }) => [userId, name]));
}
