import { sideOf } from '../access/permissions';
import type { User } from '../accounts/fields';
import type { Conversation, Message, ThreadSummary } from './contract';

type ReadMarks = Pick<ThreadSummary, 'clientReadTo' | 'expertReadTo'>;

export function threadPath(threadId: string): string {
  return `/chat/${threadId}`;
}

/**
 * The unbroken run that ends at the newest of these messages, newest first. Whatever lies beyond a gap is
 * left out, to be read again as history, so a reader is never shown two messages with others missing between.
 */
export function newestRun<Item extends Pick<Message, 'position'>>(held: Item[], fresh: Item[]): Item[] {
  const byPosition = new Map([...held, ...fresh].map((message) => [message.position, message]));
  const sorted = [...byPosition.values()].sort((a, b) => b.position - a.position);
  const newest = sorted[0]?.position ?? 0;
  return sorted.filter(({ position }, index) => position === newest - index);
}

export function newestPosition({ messages }: Conversation): number {
  return messages[0]?.position ?? 0;
}

export function withMessages(conversation: Conversation, messages: Message[]): Conversation {
  return { ...conversation, messages: newestRun(conversation.messages, messages) };
}

/** Marks only move forward, in whatever order news of them arrives. */
export function withReadMarks({ thread, messages }: Conversation, marks: ReadMarks): Conversation {
  const clientReadTo = Math.max(thread.clientReadTo, marks.clientReadTo);
  const expertReadTo = Math.max(thread.expertReadTo, marks.expertReadTo);
  return { thread: { ...thread, clientReadTo, expertReadTo }, messages };
}

/** What the server says now, with the history and later events that the reader already holds. */
export function caughtUp(held: Conversation | undefined, fresh: Conversation): Conversation {
  if (!held) return fresh;
  return withReadMarks({ ...fresh, messages: newestRun(held.messages, fresh.messages) }, held.thread);
}

/** How far this user has read, and how far the other side has. */
export function readMarksFor(thread: ThreadSummary, user: User): { mine: number; theirs: number } {
  return sideOf(user) === 'client'
    ? { mine: thread.clientReadTo, theirs: thread.expertReadTo }
    : { mine: thread.expertReadTo, theirs: thread.clientReadTo };
}

/** Other people's messages that this user has not read, newest first. */
export function unreadIn({ thread, messages }: Conversation, user: User): Message[] {
  const { mine } = readMarksFor(thread, user);
  return messages.filter(({ position, senderId }) => position > mine && senderId !== user.id);
}
