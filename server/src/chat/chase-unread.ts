import { threadPath } from '@mohar/domain/chat/conversation';
import { addMilliseconds, DAY_MS, dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { Chase } from '../notifications/chase';
import { sentTo } from './sides';

/** Threads that are never opened pile up, and were chased long ago. */
const LONGEST_CHASED_MS = 30 * DAY_MS;

const firstUnreadAt = sql<Date>`(
  select min(sent_at) from messages
  where thread_id = threads.id and position > client_read_to and ${sentTo('client')})`;

export const unreadChase: Chase = {
  kind: 'message',
  onlyOnce: true,
  waiting: ({ db, now }) =>
    db
      .selectFrom('threads')
      .select(['id as key', 'title as about', 'clientId as userId', firstUnreadAt.as('since')])
      .where('clientUnread', '>', sql.lit(0))
      .where('activeAt', '>', addMilliseconds(now, -LONGEST_CHASED_MS)),
  write: ({ key, about, since }) => ({
    topic: 'messages',
    title: phrase('reminders.message.title', { thread: about }),
    body: phrase('reminders.message.body', { day: dayInIndia(since) }),
    link: threadPath(key),
  }),
};
