import type { notificationsApi } from '@mohar/domain/notifications/contract';
import type { NotificationTopic } from '@mohar/domain/notifications/topics';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from '@/lib/api/queries';
import { notificationsService } from '@/services/notificationsApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';

type Api = typeof notificationsApi;

export function useNotifications(topic: NotificationTopic | undefined): PagedQuery<Api['list']> {
  return usePagedQuery(notificationsService.list, { query: { topic } });
}

export function useUnreadNotifications(): ApiQuery<Api['unread']> {
  return useApiQuery(notificationsService.unread);
}

/** Offline the notification just stays unread, which is not worth a message. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const { mutate } = useApiMutation(notificationsService.markRead);
  return (notificationId) => mutate({ params: { notificationId } }, { onError: undefined });
}

export function useMarkAllNotificationsRead(): ApiMutation<Api['markAllRead']> {
  return useApiMutation(notificationsService.markAllRead);
}

export function useNotificationPreferences(): ApiQuery<Api['preferences']> {
  return useApiQuery(notificationsService.preferences);
}

export function useSetNotificationPreference(): ApiMutation<Api['setPreference']> {
  const queryClient = useQueryClient();
  return useApiMutation(async (input: Parameters<typeof notificationsService.setPreference>[0]) => {
    const preferences = await notificationsService.setPreference(input);
    queryClient.setQueryData(queryKeyOf(notificationsService.preferences.endpoint), preferences);
    return preferences;
  });
}
