import type { Conversation } from '@mohar/domain/chat/contract';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { conversationQuery, dropDistantHistory, loadEarlierMessages } from '@/lib/chat/conversationCache';
import { beingQueued, outbox, type Outgoing } from '@/lib/chat/outbox';
import type { Mutation } from './useApi';
import { useRecords } from './useRecords';

/** The data is null when the thread is not, or is no longer, the user's. */
export function useConversation(threadId: string): UseQueryResult<Conversation | null> {
  const client = useQueryClient();
  useEffect(() => () => dropDistantHistory(client, threadId), [client, threadId]);
  return useQuery(conversationQuery(client, threadId));
}

export function useEarlierMessages(threadId: string): Mutation<void> {
  const client = useQueryClient();
  return useMutation({ mutationFn: () => loadEarlierMessages(client, threadId) });
}

export function useUnsentMessages(threadId: string): Outgoing[] {
  const saved = useRecords(outbox) ?? [];
  // Plain state, like `saved`: a store's change would render first, and the message would blink.
  const [arriving, setArriving] = useState(beingQueued.get);
  useEffect(() => beingQueued.subscribe(() => setArriving(beingQueued.get())), []);
  const byId = new Map([...saved, ...arriving].map((message) => [message.clientId, message]));
  return [...byId.values()].filter((message) => message.threadId === threadId);
}
