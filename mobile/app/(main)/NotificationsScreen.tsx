import { dayInIndia, daysBetween, formatDay } from '@mohar/domain/india/dates';
import type { Notification } from '@mohar/domain/notifications/contract';
import {
  NOTIFICATION_TOPICS,
  type NotificationTopic,
  TOPIC_LABELS,
} from '@mohar/domain/notifications/topics';
import { type ReactNode, useState } from 'react';
import { IconButton, ListScreen, type Option, Pills } from '@/components/common';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotifications,
} from '@/hooks/useNotifications';
import { navigate, openPath } from '@/lib/navigation/navigate';

function dayHeading({ createdAt }: Notification): string {
  const day = dayInIndia(createdAt);
  return ['Today', 'Yesterday'][daysBetween(day, dayInIndia(new Date()))] ?? formatDay(day);
}

export default function NotificationsScreen(): ReactNode {
  const [topic, setTopic] = useState<NotificationTopic>();
  const notifications = useNotifications(topic);
  const { data: unread } = useUnreadNotifications();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  const topics: Option<NotificationTopic | undefined>[] = [
    { value: undefined, label: 'All' },
    ...NOTIFICATION_TOPICS.map((value) => ({
      value,
      label: TOPIC_LABELS[value],
      count: unread?.topics.find((counted) => counted.topic === value)?.count || undefined,
    })),
  ];

  function open({ id, link, readAt }: Notification): void {
    if (!readAt) markRead(id);
    openPath(link);
  }

  return (
    <ListScreen
      title="Notifications"
      subtitle={unread && (unread.total > 0 ? `${unread.total} unread` : 'You are up to date')}
      narrow
      actions={
        <>
          {Boolean(unread?.total) && (
            <IconButton
              icon="checkmark-done"
              label="Mark all as read"
              variant="header"
              onPress={() => markAllRead.mutate({ query: {} })}
            />
          )}
          <IconButton
            icon="settings-outline"
            label="Notification settings"
            variant="header"
            onPress={() => navigate('NotificationSettings')}
          />
        </>
      }
      header={<Pills label="Topic" options={topics} value={topic} onChange={setTopic} />}
      query={notifications}
      groupOf={dayHeading}
      renderItem={(notification) => (
        <NotificationCard notification={notification} onPress={() => open(notification)} />
      )}
      empty={
        topic
          ? {
              icon: 'notifications-outline',
              title: `Nothing under ${TOPIC_LABELS[topic]}`,
              action: { label: 'Show all', onPress: () => setTopic(undefined) },
            }
          : {
              icon: 'notifications-outline',
              title: 'No notifications yet',
              message: 'Progress on matters, reminders and alerts will appear here.',
            }
      }
    />
  );
}
