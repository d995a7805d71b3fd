import { chatEvents, type MessageCard } from '@mohar/domain/chat/contract';
import { previewOf } from '@mohar/domain/chat/wording';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { toJson } from '../platform/database';
import { publishById } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { lockThreadFor } from '../threads/threads';
import { shareInThread } from './attachments';
import { selectMessages, type StoredMessage } from './find-messages';
import { queueNotice } from './notices';
import { receivingSide } from './sides';

export interface NewMessage {
  threadId: string;
  /** The thread's client or its present expert. */
  senderId: string;
  /** Any uuid. Posting again with the same one returns the first message and stores nothing. */
  clientId: string;
  body?: string | null;
  attachmentId?: string | null;
  card?: MessageCard;
}

export async function postMessage(work: Work, message: NewMessage): Promise<StoredMessage> {
  const { threadId, senderId, clientId, attachmentId, card } = message;
  const body = message.body ?? '';
  if (!body && !attachmentId && !card) throw invalidFields({ body: 'Write a message or attach a file' });

  return inTransaction(work, async (work) => {
    // The lock numbers messages in the order of their commits, and makes a racing resend wait for the first.
    const thread = await lockThreadFor(work, senderId, threadId);
    const identity = { threadId, senderId, clientUuid: clientId };
    const stored = selectMessages(work).where((where) => where.and(identity));
    const earlier = await stored.executeTakeFirst();
    if (earlier) return earlier;

    const attachment = attachmentId ? await shareInThread(work, thread, senderId, attachmentId) : null;
    const position = thread.lastPosition + 1;
    const side = receivingSide(thread, senderId);
    await work.db
      .with('added', (db) =>
        db.insertInto('messages').values({
          ...identity,
          position,
          body,
          attachmentId,
          attachment: attachment && toJson(attachment),
          card: card && toJson(card),
          sentAt: work.now,
        }),
      )
      .updateTable('threads')
      .set({
        activeAt: work.now,
        lastPosition: position,
        lastSenderId: senderId,
        lastPreview: previewOf({ body, attachment, card }),
        [side.unread]: thread[side.unread] + 1,
      })
      .where('id', '=', threadId)
      .execute();

    const posted = await stored.executeTakeFirstOrThrow();
    await publishById(work, [thread.clientId, thread.expertId], chatEvents.relayed, posted.id);
    await queueNotice(work, thread, side);
    return posted;
  });
}
