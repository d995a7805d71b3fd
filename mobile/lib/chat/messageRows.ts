import type { User } from '@mohar/domain/accounts/fields';
import type { Conversation, Message } from '@mohar/domain/chat/contract';
import { readMarksFor } from '@mohar/domain/chat/conversation';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { Outgoing } from './outbox';

export type Delivery = 'pending' | 'sent' | 'read' | 'failed';

interface Entry extends Pick<Message, 'senderId' | 'senderName' | 'body' | 'attachment' | 'card' | 'sentAt'> {
  /** The same before and after the server confirms the message. */
  key: string;
  position?: number;
  /** Only the user's own messages have one. */
  delivery?: Delivery;
  outgoing?: Outgoing;
}

export interface MessageRow extends Entry {
  /** Set on the first message of a day in India. */
  opensDay?: Day;
  /** The first of several in a row from one person. */
  opensTurn: boolean;
}

function storedEntry(message: Message, userId: string, readTo: number): Entry {
  const entry = { ...message, key: `${message.senderId}:${message.clientId}` };
  if (message.senderId !== userId) return entry;
  return { ...entry, senderName: say('chat.you'), delivery: message.position <= readTo ? 'read' : 'sent' };
}

function outgoingEntry(outgoing: Outgoing, userId: string): Entry {
  const { clientId, body, attachment, writtenAt, failure } = outgoing;
  return {
    key: `${userId}:${clientId}`,
    senderId: userId,
    senderName: say('chat.you'),
    body,
    attachment: attachment && { ...attachment, documentId: attachment.id },
    card: null,
    sentAt: writtenAt,
    delivery: failure ? 'failed' : 'pending',
    outgoing,
  };
}

/** The thread's messages and those still in the outbox, newest first. */
export function messageRows(
  { thread, messages }: Conversation,
  unsent: Outgoing[],
  user: User,
): MessageRow[] {
  const stored = messages.map((message) => storedEntry(message, user.id, readMarksFor(thread, user).theirs));
  const storedKeys = new Set(stored.map(({ key }) => key));
  const waiting = unsent
    .map((outgoing) => outgoingEntry(outgoing, user.id))
    .filter(({ key }) => !storedKeys.has(key));
  const entries = [...waiting.reverse(), ...stored];
  const days = entries.map(({ sentAt }) => dayInIndia(sentAt));
  return entries.map((entry, index) => {
    const opensDay = days[index] === days[index + 1] ? undefined : days[index];
    return {
      ...entry,
      opensDay,
      opensTurn: Boolean(opensDay) || entries[index + 1]?.senderId !== entry.senderId,
    };
  });
}
