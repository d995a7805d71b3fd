import type { chatApi } from '@mohar/domain/chat/contract';
import { chatService } from '@/services/chatApi';
import { useMay } from './useAccess';
import { type ApiQuery, type PagedQuery, useApiQuery, usePagedQuery } from './useApi';

export function useThreads(
  search: string = '',
  unreadOnly: boolean = false,
): PagedQuery<typeof chatApi.threads> {
  return usePagedQuery(
    chatService.threads,
    { query: { search, unreadOnly } },
    { persist: !search && !unreadOnly },
  );
}

export function useUnreadCounts(): ApiQuery<typeof chatApi.unread> {
  return useApiQuery(chatService.unread, undefined, { enabled: useMay('talk') });
}

export function useFoundMessages(search: string): PagedQuery<typeof chatApi.search> {
  return usePagedQuery(chatService.search, { query: { search } }, { persist: false });
}

/** The messages from one position to another, both included, newest first. */
export function useMessageRun(
  threadId: string,
  first: number,
  last: number,
): ApiQuery<typeof chatApi.history> {
  return useApiQuery(
    chatService.history,
    { params: { threadId }, query: { before: last + 1, limit: last - first + 1 } },
    { persist: false },
  );
}
