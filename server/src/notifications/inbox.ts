import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { Notification, notificationsApi } from '@mohar/domain/notifications/contract';
import { sql } from 'kysely';
import { readPage } from '../platform/paging';
import { markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

const COLUMNS = ['id', 'topic', 'title', 'body', 'link', 'holderId', 'createdAt', 'readAt'] as const;

export function listNotifications(
  { db }: Work,
  userId: string,
  query: InputOf<typeof notificationsApi.list>['query'],
): Promise<Page<Sendable<Notification>>> {
  const own = db.selectFrom('notifications').select(COLUMNS).where('userId', '=', userId);
  return readPage(query.topic ? own.where('topic', '=', query.topic) : own, query, {
    by: ['position'],
    direction: 'desc',
  });
}

export async function loadNewNotification(
  { db }: Work,
  id: string,
): Promise<{ notification: Sendable<Notification>; push: boolean } | undefined> {
  const row = await db
    .selectFrom('notifications')
    .select(COLUMNS)
    .select(({ selectFrom }) =>
      selectFrom('notificationSettings as choice')
        .select('push')
        .whereRef('choice.userId', '=', 'notifications.userId')
        .whereRef('choice.topic', '=', 'notifications.topic')
        .as('push'),
    )
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { push, ...notification } = row;
  return { notification, push: push ?? true };
}

export async function countUnread(
  { db }: Work,
  userId: string,
): Promise<ReplyOf<typeof notificationsApi.unread>> {
  const topics = await db
    .selectFrom('notifications')
    .select(['topic', db.fn.countAll<number>().as('count')])
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .groupBy('topic')
    .execute();
  return { topics, total: topics.reduce((total, { count }) => total + count, 0) };
}

export async function markRead(work: Work, userId: string, id: string): Promise<void> {
  await work.db
    .updateTable('notifications')
    .set({ readAt: sql`coalesce(read_at, ${work.now})` })
    .where((where) => where.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('notification'));
  await markStale(work, [{ personId: userId }], 'notifications');
}

/** With a link, only the notifications that lead there: for when the user has reached that screen another way. */
export async function markAllRead(work: Work, userId: string, link?: string): Promise<void> {
  const unread = work.db
    .updateTable('notifications')
    .set({ readAt: work.now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  const { numUpdatedRows } = await (link ? unread.where('link', '=', link) : unread).executeTakeFirst();
  if (numUpdatedRows > 0) await markStale(work, [{ personId: userId }], 'notifications');
}
