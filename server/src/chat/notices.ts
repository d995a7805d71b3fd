import { threadPath } from '@mohar/domain/chat/conversation';
import { previewOf } from '@mohar/domain/chat/wording';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { notify } from '../notifications/notify';
import { holdersWith, whoIsTold } from '../platform/access/who-is-told';
import { enqueueAll, type Job } from '../platform/jobs';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import type { Assignment, Thread } from '../threads/threads';
import { selectMessages } from './find-messages';
import { threadTitle } from './thread-title';
import { handOverUnread, type Reader } from './unread-threads';

/** Someone with the thread open has read a message by then, and hears nothing of it. */
const READING_SECONDS = 4;
/** A message after this much silence is announced even though earlier ones are unread. */
const LULL_MS = 15 * MINUTE_MS;

export const unreadNoticeJob: Job<Reader> = { name: 'chat.unread-notice' };

/** One notice for a run of messages. `thread` is as it stood before the new one. */
export function queueNotices(
  work: Work,
  thread: Thread,
  readers: (Reader & { unread: number })[],
): Promise<void> {
  const followsLull = work.now.getTime() - thread.activeAt.getTime() >= LULL_MS;
  const starting = readers.flatMap(({ unread, ...reader }) => (unread === 1 || followsLull ? reader : []));
  return enqueueAll(work, unreadNoticeJob, starting, { delaySeconds: READING_SECONDS });
}

async function withdrawNotices(
  { db }: Work,
  userId: string,
  threadIds: string[],
  exceptKey: string = '',
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where((where) => where.and({ userId, topic: 'messages' }))
    .where(
      'link',
      'in',
      threadIds.map((id) => threadPath(id)),
    )
    .where('onceKey', '<>', exceptKey)
    .execute();
}

/** The bell keeps one entry for each thread: its latest. */
export function noticeIfUnread(work: Work, reader: Reader): Promise<void> {
  const { threadId, userId } = reader;
  return inTransaction(work, async (work) => {
    const thread = await work.db
      .selectFrom('threads')
      .select(['clientId', 'expertId', threadTitle().as('title')])
      .where('id', '=', threadId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const place = work.db
      .selectFrom('unreadThreads')
      .select('unread')
      .where((where) => where.and({ threadId, userId }));
    if (!thread || !(await place.executeTakeFirst())) return;

    const [holderId] = await holdersWith(work, userId, [thread.clientId, thread.expertId]);
    if (!holderId) return;

    const latest = await selectMessages(work)
      .where('threadId', '=', threadId)
      .where('senderId', '<>', userId)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    const onceKey = `message:${latest.id}`;
    await withdrawNotices(work, userId, [threadId], onceKey);
    await notify(work, {
      userId,
      isPersonal: true,
      holderId,
      topic: 'messages',
      title: phrase('notices.message.title', { sender: latest.senderName, thread: thread.title }),
      body: lines(previewOf(latest)),
      link: threadPath(threadId),
      onceKey,
      mail: true,
    });
  });
}

/** Notices quote messages, so a former expert loses them with the thread. The new one hears of what waits. */
export async function handOverNotices(work: Work, assignment: Assignment): Promise<void> {
  const { threads, formerExpertId } = assignment;
  const threadIds = threads.map(({ id }) => id);
  for (const userId of await whoIsTold(work, [formerExpertId]))
    await withdrawNotices(work, userId, threadIds);
  await markStale(work, [formerExpertId], 'notifications');
  await enqueueAll(work, unreadNoticeJob, await handOverUnread(work, assignment));
}
