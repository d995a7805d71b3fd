import {
  chatApi,
  type chatEvents,
  type Conversation,
  type Message,
  MESSAGES_PER_PAGE,
  type ThreadSummary,
} from '@mohar/domain/chat/contract';
import { caughtUp, newestPosition, withMessages, withReadMarks } from '@mohar/domain/chat/conversation';
import type { DataOf } from '@mohar/domain/contract/socket';
import { consoleApi } from '@mohar/domain/console/contract';
import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { chatService } from '@/services/chatApi';
import { isWithdrawn } from '../api/errors';
import { queryKeyOf, resourceOf } from '../api/queries';

const KEPT_MESSAGES = 4 * MESSAGES_PER_PAGE;

function keyOf(threadId: string): QueryKey {
  return queryKeyOf(chatApi.conversation, { params: { threadId } });
}

function heldOf(client: QueryClient, threadId: string): Conversation | undefined {
  return client.getQueryData<Conversation | null>(keyOf(threadId)) ?? undefined;
}

function change(client: QueryClient, threadId: string, update: (held: Conversation) => Conversation): void {
  const held = heldOf(client, threadId);
  if (held) client.setQueryData(keyOf(threadId), update(held));
}

/** A thread opens at its first unread message, which may lie beyond the newest page. */
async function readEarlierUnread({ thread, messages }: Conversation): Promise<Message[]> {
  const limit = Math.min(thread.unread, KEPT_MESSAGES) - messages.length;
  if (limit <= 0) return [];
  const query = { before: messages.at(-1)?.position, limit };
  return (await chatService.history({ params: { threadId: thread.id }, query })).items;
}

/** The data is null for a thread that is not the user's, which also wipes the device's copy of it. */
export function conversationQuery(
  client: QueryClient,
  threadId: string,
): UseQueryOptions<Conversation | null> {
  return {
    queryKey: keyOf(threadId),
    staleTime: 0,
    meta: { persist: true },
    queryFn: async () => {
      try {
        const fresh = await chatService.conversation({ params: { threadId } });
        const unread = await readEarlierUnread(caughtUp(heldOf(client, threadId), fresh));
        return withMessages(caughtUp(heldOf(client, threadId), fresh), unread);
      } catch (error) {
        if (isWithdrawn(error)) return null;
        throw error;
      }
    },
  };
}

async function refetch(client: QueryClient, queryKey: QueryKey): Promise<void> {
  // A first load still under way may have been read before the change.
  await client.cancelQueries({ queryKey, type: 'active' });
  await client.invalidateQueries({ queryKey });
}

/** Every list that shows unread messages. */
export async function refreshThreadLists(client: QueryClient): Promise<void> {
  await Promise.all(
    [chatApi.threads, chatApi.unread, consoleApi.queue, consoleApi.counts].map((list) =>
      refetch(client, [resourceOf(list), list.path]),
    ),
  );
}

/** Adds the next message in place. One from further on shows that some were missed, so the thread is read again. */
export async function receiveMessage(client: QueryClient, message: Message): Promise<void> {
  const { threadId, position } = message;
  const held = heldOf(client, threadId);
  if (held && position <= newestPosition(held) + 1)
    client.setQueryData(keyOf(threadId), withMessages(held, [message]));
  else await refetch(client, keyOf(threadId));
}

export function receiveReadMarks(client: QueryClient, marks: DataOf<typeof chatEvents.read>): void {
  change(client, marks.threadId, (held) => withReadMarks(held, marks));
}

export async function loadEarlierMessages(client: QueryClient, threadId: string): Promise<void> {
  const before = heldOf(client, threadId)?.messages.at(-1)?.position;
  const { items } = await chatService.history({ params: { threadId }, query: { before } });
  change(client, threadId, (held) => withMessages(held, items));
}

export function dropDistantHistory(client: QueryClient, threadId: string): void {
  change(client, threadId, (held) => ({ ...held, messages: held.messages.slice(0, KEPT_MESSAGES) }));
}

/** Fetches those of these threads that the device lacks or is behind on, so that they open offline. */
export async function storeConversations(client: QueryClient, threads: ThreadSummary[]): Promise<void> {
  for (const { id, lastMessage } of threads) {
    const held = heldOf(client, id);
    if (!held || newestPosition(held) < (lastMessage?.position ?? 0))
      await client.prefetchQuery(conversationQuery(client, id));
  }
}

/** A thread that has left the list, as a reassigned one does, leaves the device too. */
export function forgetConversationsBut(client: QueryClient, threads: ThreadSummary[]): void {
  const listed = new Set(threads.map(({ id }) => id));
  client.removeQueries({
    queryKey: [resourceOf(chatApi.conversation), chatApi.conversation.path],
    type: 'inactive',
    predicate: ({ state }) => Boolean(state.data) && !listed.has((state.data as Conversation).thread.id),
  });
}
