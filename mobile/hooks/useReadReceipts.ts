import type { Conversation } from '@mohar/domain/chat/contract';
import { threadPath, unreadIn } from '@mohar/domain/chat/conversation';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { socketReady } from '@/lib/api/socket';
import { refreshThreadLists } from '@/lib/chat/conversationCache';
import { pathBeingRead } from '@/lib/chat/pathBeingRead';
import { chatService } from '@/services/chatApi';
import { useIsInFront } from './useIsInFront';
import { useOnline } from './useOnline';
import { useUser } from './useSession';

/** Marks messages as read while, and only while, the thread is in front of the user. */
export function useReadReceipts(conversation: Conversation): void {
  const client = useQueryClient();
  const isOnline = useOnline();
  const isInFront = useIsInFront();
  const isSeen = useIsFocused() && isInFront;
  const threadId = conversation.thread.id;
  const position = unreadIn(conversation, useUser())[0]?.position;

  useEffect(() => {
    if (!isSeen) return;
    pathBeingRead.set(threadPath(threadId));
    return () => pathBeingRead.set(null);
  }, [isSeen, threadId]);

  useEffect(() => {
    if (!isSeen || !isOnline || position === undefined) return;
    chatService.markRead({ params: { threadId }, body: { position } }).then(
      // With a socket, its event does this.
      () => (socketReady.get() ? undefined : refreshThreadLists(client)),
      // The messages stay unread, and the connection's return tries again.
      () => undefined,
    );
  }, [client, isSeen, isOnline, threadId, position]);
}
