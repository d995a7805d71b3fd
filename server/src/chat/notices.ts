import { threadPath } from '@mohar/domain/chat/conversation';
import { previewOf } from '@mohar/domain/chat/wording';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { notify } from '../notifications/notify';
import { enqueue, enqueueAll, type Job } from '../platform/jobs';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import type { Assignment, Thread } from '../threads/threads';
import { selectMessages } from './find-messages';
import { sentTo, type Side, sideIn } from './sides';

/** Someone with the thread open has read a message by then, and hears nothing of it. */
const READING_SECONDS = 4;
/** A message after this much silence is announced even though earlier ones are unread. */
const LULL_MS = 15 * MINUTE_MS;

interface Reader {
  threadId: string;
  userId: string;
}

export const unreadNoticeJob: Job<Reader> = { name: 'chat.unread-notice' };

/** One notice for a run of messages. `thread` is as it stood before the new one. */
export async function queueNotice(work: Work, thread: Thread, side: Side): Promise<void> {
  const userId = thread[side.person];
  const startsRun = thread[side.unread] === 0 || work.now.getTime() - thread.activeAt.getTime() >= LULL_MS;
  if (!userId || !startsRun) return;
  await enqueue(work, unreadNoticeJob, { threadId: thread.id, userId }, { delaySeconds: READING_SECONDS });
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
      .selectAll()
      .where('id', '=', threadId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const side = thread && sideIn(thread, userId);
    if (!side || thread[side.unread] === 0) return;

    const latest = await selectMessages(work)
      .where(sentTo(thread, side))
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    const onceKey = `message:${latest.id}`;
    await withdrawNotices(work, userId, [threadId], onceKey);
    await notify(work, {
      userId,
      topic: 'messages',
      title: `${latest.senderName} · ${thread.title}`,
      body: previewOf(latest),
      link: threadPath(threadId),
      onceKey,
      mail: true,
    });
  });
}

/** Notices quote messages, so a former expert loses them with the thread. The new one hears of what waits. */
export async function handOverNotices(
  work: Work,
  { threads, expertId, formerExpertId }: Assignment,
): Promise<void> {
  if (formerExpertId) {
    await withdrawNotices(
      work,
      formerExpertId,
      threads.map(({ id }) => id),
    );
    await markStale(work, [formerExpertId], 'notifications');
  }
  const unread = threads.filter(({ expertUnread }) => expertUnread > 0);
  await enqueueAll(
    work,
    unreadNoticeJob,
    unread.map(({ id }) => ({ threadId: id, userId: expertId })),
  );
}
