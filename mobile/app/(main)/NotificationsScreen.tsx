import { dayInIndia, daysBetween, formatDay } from '@mohar/domain/india/dates';
import type { Notification } from '@mohar/domain/notifications/contract';
import { NOTIFICATION_TOPICS, type NotificationTopic } from '@mohar/domain/notifications/topics';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { IconButton, ListScreen, type Option, Pills } from '@/components/common';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotifications,
} from '@/hooks/useNotifications';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useAccounts } from '@/hooks/usePeople';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

function dayHeading({ createdAt }: Notification): string {
  const day = dayInIndia(createdAt);
  return (
    [say('chat.today'), say('chat.yesterday')][daysBetween(day, dayInIndia(new Date()))] ?? formatDay(day)
  );
}

export default function NotificationsScreen({ route, navigation }: ScreenProps<'Notifications'>): ReactNode {
  const [topic, setTopic] = useState<NotificationTopic>();
  const notifications = useNotifications(topic);
  const { data: unread } = useUnreadNotifications();
  const markRead = useMarkNotificationRead();
  const follow = useOpenNotification();
  const markAllRead = useMarkAllNotificationsRead();

  const topics: Option<NotificationTopic | undefined>[] = [
    { value: undefined, label: say('common.all') },
    ...NOTIFICATION_TOPICS.map((value) => ({
      value,
      label: say(`notices.topic.${value}`),
      count: unread?.topics.find((counted) => counted.topic === value)?.count || undefined,
    })),
  ];

  function open(notification: Notification): void {
    if (!notification.readAt) markRead(notification.id);
    void follow(notification);
  }

  const mailedId = route.params?.open;
  const mailed = notifications.items.find(({ id }) => id === mailedId);
  const knowsAccounts = useAccounts().data !== undefined;
  const openMailed = useEffectEvent(() => {
    if (!mailed) return notifications.loadMore();
    navigation.setParams({ open: undefined });
    open(mailed);
  });
  useEffect(() => {
    if (mailedId && knowsAccounts) openMailed();
  }, [mailedId, knowsAccounts, mailed?.id, notifications.items.length]);

  return (
    <ListScreen
      title={say('screens.Notifications')}
      subtitle={
        unread &&
        (unread.total > 0 ? say('notices.list.unread', { count: unread.total }) : say('notices.list.allRead'))
      }
      narrow
      actions={
        <>
          {Boolean(unread?.total) && (
            <IconButton
              icon="checkmark-done"
              label={say('notices.list.markAllRead')}
              variant="header"
              onPress={() => markAllRead.mutate({ query: {} })}
            />
          )}
          <IconButton
            icon="settings-outline"
            label={say('screens.NotificationSettings')}
            variant="header"
            onPress={() => navigate('NotificationSettings')}
          />
        </>
      }
      header={<Pills label={say('notices.list.topic')} options={topics} value={topic} onChange={setTopic} />}
      query={notifications}
      groupOf={dayHeading}
      renderItem={(notification) => (
        <NotificationCard notification={notification} onPress={() => open(notification)} />
      )}
      empty={
        topic
          ? {
              icon: 'notifications-outline',
              title: say('notices.list.noneOfTopic', { topic: say(`notices.topic.${topic}`) }),
              action: { label: say('notices.list.showAll'), onPress: () => setTopic(undefined) },
            }
          : {
              icon: 'notifications-outline',
              title: say('notices.list.none'),
              message: say('notices.list.none.message'),
            }
      }
    />
  );
}
