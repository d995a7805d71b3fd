import type { chatApi } from '@mohar/domain/chat/contract';
import { chatService } from '@/services/chatApi';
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
  return useApiQuery(chatService.unread);
}
