import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryKeyOf } from '@/lib/api/queries';
import { notificationsService } from '@/services/notificationsApi';
import { useMarkAllNotificationsRead } from './useNotifications';

/**
 * Opening a screen reads the notifications that lead to it. One that comes while it stands open stays unread,
 * since nobody may be looking, and an unread reminder is repeated by SMS.
 */
export function useMarkSeen(link: string, isLoaded: boolean): void {
  const queryClient = useQueryClient();
  const { mutate } = useMarkAllNotificationsRead();
  const isSeen = useIsFocused() && isLoaded;
  const mark = useEffectEvent(() => {
    const unread = queryClient.getQueryData<{ total: number }>(
      queryKeyOf(notificationsService.unread.endpoint),
    );
    if (unread?.total !== 0) mutate({ query: { link } }, { onError: undefined });
  });
  useEffect(() => {
    if (isSeen) mark();
  }, [isSeen, link]);
}
