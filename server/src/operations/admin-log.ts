import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { PageQuery } from '@mohar/domain/contract/paging';
import type { operationsApi } from '@mohar/domain/operations/contract';
import { readPage } from '../platform/paging';
import type { AdminAction } from '../platform/routes';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

export async function logAdminAction({ db, now }: Work, action: AdminAction): Promise<void> {
  await db
    .insertInto('adminActions')
    .values({ ...action, at: now })
    .execute();
}

export function listAdminActions(
  { db }: Work,
  page: PageQuery,
): Promise<Sendable<ReplyOf<typeof operationsApi.actions>>> {
  const actions = db
    .selectFrom('adminActions')
    .innerJoin('users', 'users.id', 'adminId')
    .select(['adminId', 'name as adminName', 'action', 'path', 'at']);
  return readPage(actions, page, { by: ['adminActions.id'], direction: 'desc' });
}
