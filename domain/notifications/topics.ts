export const NOTIFICATION_TOPICS = [
  'matters',
  'messages',
  'calls',
  'reminders',
  'alerts',
  'payments',
  'news',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

export const TOPIC_LABELS: Record<NotificationTopic, string> = {
  matters: 'Matters',
  messages: 'Messages',
  calls: 'Calls',
  reminders: 'Reminders',
  alerts: 'Watch alerts',
  payments: 'Payments',
  news: 'News',
};
