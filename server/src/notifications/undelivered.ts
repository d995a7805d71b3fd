import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { PageQuery } from '@mohar/domain/contract/paging';
import type { notificationsApi } from '@mohar/domain/notifications/contract';
import { worded } from '@mohar/domain/wording/worded';
import { type NotNull, sql } from 'kysely';
import { logChange } from '../platform/admin-log';
import { retryMessages } from '../platform/message-jobs';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { requeueDeliveries } from './deliveries';

export async function listUndelivered(
  { db }: Work,
  page: PageQuery,
): Promise<Sendable<ReplyOf<typeof notificationsApi.undelivered>>> {
  const failed = db
    .selectFrom('deliveries')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['notificationId', 'channel', 'deliveries.state', 'failingSince', 'error'])
    .select(['userId', 'name', 'phone', 'topic', 'title'])
    .where('failingSince', 'is not', null)
    .$narrowType<{ failingSince: NotNull }>();
  return worded(await readPage(failed, page, { by: ['position', 'channel'], direction: 'desc' }));
}

export function retryUndelivered(work: Work, jobNames: string[], withUnconfirmed: boolean): Promise<void> {
  return inTransaction(work, async (work) => {
    await retryMessages(work, jobNames);
    if (withUnconfirmed) await requeueDeliveries(work, sql`state = 'unconfirmed'`);
    await logChange(work, null, { retried: withUnconfirmed ? ['failed', 'unconfirmed'] : ['failed'] });
  });
}
