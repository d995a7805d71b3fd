import { chatEvents, type StoredCard } from '@mohar/domain/chat/contract';
import { previewOf } from '@mohar/domain/chat/wording';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { phrase, word, type Words } from '@mohar/domain/wording/phrase';
import { readHolders } from '../platform/access/members';
import { toJson } from '../platform/database';
import { publishById } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { lockThreadFor } from '../threads/threads';
import { shareInThread } from './attachments';
import { selectMessages, type StoredMessage } from './find-messages';
import { queueNotices } from './notices';
import { SIDE_COLUMNS } from './sides';
import { addUnread } from './unread-threads';

export interface NewMessage {
  threadId: string;
  senderId: string;
  /** Any uuid. Posting again with the same one returns the first message and stores nothing. */
  clientId: string;
  body?: string | null;
  attachmentId?: string | null;
  card?: StoredCard;
}

export async function postMessage(work: Work, message: NewMessage): Promise<StoredMessage> {
  const { threadId, senderId, clientId, attachmentId, card } = message;
  const body = message.body ?? '';
  if (!body && !attachmentId && !card) throw invalidFields({ body: phrase('chat.input.empty') });

  return inTransaction(work, async (work) => {
    // The lock numbers messages in the order of their commits, and makes a racing resend wait for the first.
    const thread = await lockThreadFor(work, senderId, threadId);
    const identity = { threadId, senderId, clientUuid: clientId };
    const stored = selectMessages(work).where((where) => where.and(identity));
    const earlier = await stored.executeTakeFirst();
    if (earlier) return earlier;

    const attachment = attachmentId ? await shareInThread(work, thread, senderId, attachmentId) : null;
    const position = thread.lastPosition + 1;
    const receiving =
      SIDE_COLUMNS[(await readHolders(work, senderId)).has(thread.clientId) ? 'firm' : 'client'];
    await work.db
      .with('added', (db) =>
        db.insertInto('messages').values({
          ...identity,
          position,
          body,
          attachmentId,
          attachment: attachment && toJson(attachment),
          card: card && toJson({ ...card, searchedAs: word(card.title) }),
          sentAt: work.now,
        }),
      )
      .updateTable('threads')
      .set({
        activeAt: work.now,
        lastPosition: position,
        lastSenderId: senderId,
        lastPreview: toJson(previewOf({ body, attachment, card })).$castTo<Words>(),
        [receiving.unread]: thread[receiving.unread] + 1,
      })
      .where('id', '=', threadId)
      .execute();

    const posted = await stored.executeTakeFirstOrThrow();
    await publishById(work, [thread.clientId, thread.expertId], chatEvents.relayed, posted.id);
    await queueNotices(work, thread, await addUnread(work, thread, senderId));
    return posted;
  });
}
