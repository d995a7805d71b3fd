import { chatEvents } from '@mohar/domain/chat/contract';
import { threadPath } from '@mohar/domain/chat/conversation';
import { markAllRead } from '../notifications/inbox';
import { publish } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { lockThreadFor } from '../threads/threads';
import { sentTo, sideOf } from './sides';

/** Only up to the position that the reader saw, so a message that crosses with this stays unread. */
export function markThreadRead(work: Work, actor: Actor, threadId: string, position: number): Promise<void> {
  return inTransaction(work, async (work) => {
    const thread = await lockThreadFor(work, actor.id, threadId);
    const side = sideOf(actor);
    const readTo = Math.min(position, thread.lastPosition);
    if (readTo <= thread[side.readTo]) return;

    const stillUnread = work.db
      .selectFrom('messages')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where(sentTo(thread, side))
      .where('position', '>', readTo);
    const { unread, ...marks } = await work.db
      .updateTable('threads')
      .set({ [side.readTo]: readTo, [side.unread]: stillUnread })
      .where('id', '=', threadId)
      .returning(({ ref }) => ['clientReadTo', 'expertReadTo', ref(side.unread).as('unread')])
      .executeTakeFirstOrThrow();

    if (unread === 0) await markAllRead(work, actor.id, threadPath(threadId));
    await publish(work, [thread.clientId, thread.expertId], chatEvents.read, { threadId, ...marks });
  });
}
