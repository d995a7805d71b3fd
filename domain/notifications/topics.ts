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
