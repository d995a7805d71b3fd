import { isStaff, sideOf } from '@mohar/domain/access/permissions';
import { chatEvents } from '@mohar/domain/chat/contract';
import { threadPath } from '@mohar/domain/chat/conversation';
import { markAllRead } from '../notifications/inbox';
import { markStale, publish } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { lockThreadFor } from '../threads/threads';
import { sentTo, SIDE_COLUMNS } from './sides';
import { readUpTo } from './unread-threads';

/** Only up to the position that the reader saw, so a message that crosses with this stays unread. */
export function markThreadRead(work: Work, actor: Actor, threadId: string, position: number): Promise<void> {
  return inTransaction(work, async (work) => {
    const thread = await lockThreadFor(work, actor.id, threadId);
    const readTo = Math.min(position, thread.lastPosition);
    const left = await readUpTo(work, { threadId, userId: actor.id }, readTo);
    if (left === 0) await markAllRead(work, actor.id, threadPath(threadId));

    const side = SIDE_COLUMNS[sideOf(actor)];
    if (readTo <= thread[side.readTo]) {
      if (left !== undefined) await markStale(work, [{ personId: actor.id }], 'threads');
      return;
    }
    const stillUnread = work.db
      .selectFrom('messages')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('threadId', '=', threadId)
      .where('position', '>', readTo)
      .where(sentTo(sideOf(actor)));
    const marks = await work.db
      .updateTable('threads')
      .set({ [side.readTo]: readTo, [side.unread]: stillUnread })
      .where('id', '=', threadId)
      .returning(['clientReadTo', 'expertReadTo'])
      .executeTakeFirstOrThrow();
    // Not the reader's colleagues, who would take it for their own mark.
    const otherSide = isStaff(actor) ? thread.clientId : thread.expertId;
    await publish(work, [{ personId: actor.id }, otherSide], chatEvents.read, { threadId, ...marks });
  });
}
