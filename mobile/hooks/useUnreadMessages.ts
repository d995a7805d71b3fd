import { useUnreadCounts } from './useThreads';

/** The count on the Chat tab. */
export function useUnreadMessages(): number {
  return useUnreadCounts().data?.messages ?? 0;
}
