import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { PageQuery } from '@mohar/domain/contract/paging';
import type { operationsApi } from '@mohar/domain/operations/contract';
import { sql } from 'kysely';
import type { Database } from '../platform/database';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { JsonObject } from '../platform/tables';
import type { Work } from '../platform/work';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const NAMES = {
  users: sql`name`,
  matters: sql`title`,
  orders: sql`(select name from users where users.id = user_id) || ': ' || title`,
  packages: sql`name`,
  newsPosts: sql`title`,
  watches: sql`subject`,
};

function idsIn(entry: object): string[] {
  return JSON.stringify(entry).match(UUIDS) ?? [];
}

async function findNames(db: Database, ids: string[]): Promise<{ id: string; name: string }[]> {
  const lookUps = Object.entries(NAMES).map(
    ([table, name]) =>
      sql`select id, ${name} as name from ${sql.table(table)} where id = any (${ids}::uuid[])`,
  );
  return (await sql<{ id: string; name: string }>`${sql.join(lookUps, sql` union all `)}`.execute(db)).rows;
}

export async function listAdminActions(
  { db }: Work,
  page: PageQuery,
): Promise<Sendable<ReplyOf<typeof operationsApi.actions>>> {
  const actions = db
    .selectFrom('adminActions')
    .innerJoin('users', 'users.id', 'adminId')
    .select(['adminId', 'name as adminName', 'action', 'path', 'before', 'after', 'at'])
    .$narrowType<{ before: JsonObject | null; after: JsonObject | null }>();
  const { items, next } = await readPage(actions, page, { by: ['adminActions.id'], direction: 'desc' });
  const known = await findNames(db, items.flatMap(idsIn));
  const namesIn = (ids: string[]): Record<string, string> =>
    Object.fromEntries(known.filter(({ id }) => ids.includes(id)).map(({ id, name }) => [id, name]));
  return { items: items.map((entry) => ({ ...entry, names: namesIn(idsIn(entry)) })), next };
}
