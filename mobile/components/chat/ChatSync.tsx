import { chatEvents } from '@mohar/domain/chat/contract';
import { say } from '@mohar/domain/wording/phrase';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { toast } from '@/lib/toast';
import { useSocketEvent } from '@/hooks/useSocket';
import { useThreads } from '@/hooks/useThreads';
import { socketReady } from '@/lib/api/socket';
import { threadPath } from '@mohar/domain/chat/conversation';
import {
  forgetConversationsBut,
  receiveMessage,
  receiveReadMarks,
  refreshThreadLists,
  storeConversations,
} from '@/lib/chat/conversationCache';
import { keepFlushingOutbox } from '@/lib/chat/flushOutbox';
import { pathBeingRead } from '@/lib/chat/pathBeingRead';
import { navigate } from '@/lib/navigation/navigate';

/** Wherever the user is in the app: sends the outbox, and keeps the device's copy of recent threads current. */
export function ChatSync(): null {
  const client = useQueryClient();
  const threads = useThreads();

  useEffect(
    () =>
      keepFlushingOutbox({
        onStored: (message) => {
          // With a socket, the relayed message does this.
          if (!socketReady.get()) void refreshThreadLists(client);
          return receiveMessage(client, message);
        },
        onRefused: ({ threadId }, reason) => {
          if (pathBeingRead.get() === threadPath(threadId)) return;
          toast.notification(say('chat.unsent'), reason, () => navigate('Thread', { threadId }));
        },
      }),
    [client],
  );

  useSocketEvent(chatEvents.relayed, (message) => {
    void receiveMessage(client, message);
    void refreshThreadLists(client);
  });
  useSocketEvent(chatEvents.read, (marks) => {
    receiveReadMarks(client, marks);
    void refreshThreadLists(client);
  });

  const followList = useEffectEvent(() => {
    if (!threads.data) return;
    forgetConversationsBut(client, threads.items);
    void storeConversations(client, threads.data.items);
  });
  const listState =
    threads.data && threads.items.map(({ id, lastMessage }) => `${id}:${lastMessage?.position}`).join();
  useEffect(() => followList(), [listState]);

  return null;
}
