import { threadPath } from '@mohar/domain/chat/conversation';
import { dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { Chase } from '../notifications/chase';
import { sentTo } from './sides';

const firstUnreadAt = sql<Date>`(
  select min(sent_at) from messages
  where thread_id = threads.id and position > client_read_to and ${sentTo('client')})`;

export const unreadChase: Chase = {
  kind: 'message',
  onlyOnce: true,
  waiting: ({ db }) =>
    db
      .selectFrom('threads')
      .select(['id as key', 'title as about', 'clientId as userId', firstUnreadAt.as('since')])
      .where('clientUnread', '>', sql.lit(0)),
  write: ({ key, about, since }) => ({
    topic: 'messages',
    title: phrase('reminders.message.title', { thread: about }),
    body: phrase('reminders.message.body', { day: dayInIndia(since) }),
    link: threadPath(key),
  }),
};
