import { matterLink } from '@mohar/domain/matters/status';
import { type MatterDetail, overviewApi } from '@mohar/domain/overview/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { queryKeyOf } from '@/lib/api/queries';
import { notificationsService } from '@/services/notificationsApi';
import type { ApiQuery } from './useApi';
import { useMarkAllNotificationsRead } from './useNotifications';

/**
 * Once for each visit. A notification that comes while the screen stands open stays unread, since nobody
 * may be looking, and an unread reminder is repeated by SMS.
 */
function useOnSeen(link: string, isLoaded: boolean, onSeen: () => void): void {
  const isFocused = useIsFocused();
  const seenLink = useRef<string>(null);
  const tell = useEffectEvent(onSeen);
  useEffect(() => {
    if (!isFocused) seenLink.current = null;
    else if (isLoaded && seenLink.current !== link) {
      seenLink.current = link;
      tell();
    }
  }, [isFocused, isLoaded, link]);
}

/** Opening a screen reads the notifications that lead to it. */
export function useMarkSeen(link: string, isLoaded: boolean): void {
  const queryClient = useQueryClient();
  const { mutate } = useMarkAllNotificationsRead();
  useOnSeen(link, isLoaded, () => {
    const unread = queryClient.getQueryData<{ total: number }>(
      queryKeyOf(notificationsService.unread.endpoint),
    );
    if (unread?.total !== 0) mutate({ query: { link } }, { onError: undefined });
  });
}

/** A matter's own reply says whether it has any, so most visits write nothing. */
export function useMarkMatterSeen(matterId: string, matter: ApiQuery<typeof overviewApi.matter>): void {
  const queryClient = useQueryClient();
  const { mutate } = useMarkAllNotificationsRead();
  const link = matterLink(matterId);
  const onSuccess = (): unknown =>
    queryClient.setQueryData<MatterDetail>(
      queryKeyOf(overviewApi.matter, { params: { matterId } }),
      (kept) => kept && { ...kept, hasUnreadNotifications: false },
    );
  // An old copy cannot know of what has come since.
  const isCurrent = matter.isSuccess && (matter.isFetchedAfterMount || !matter.isStale);
  useOnSeen(link, isCurrent, () => {
    if (matter.data?.hasUnreadNotifications) mutate({ query: { link } }, { onSuccess, onError: undefined });
  });
}
