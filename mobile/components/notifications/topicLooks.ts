import type { NotificationTopic } from '@mohar/domain/notifications/topics';
import type { Tone } from '@/constants/colors';
import type { IconName } from '../common';

export const TOPIC_LOOKS: Record<NotificationTopic, { icon: IconName; tone: Tone }> = {
  matters: { icon: 'briefcase', tone: 'violet' },
  messages: { icon: 'chatbubbles', tone: 'teal' },
  calls: { icon: 'videocam', tone: 'pink' },
  reminders: { icon: 'alarm', tone: 'red' },
  alerts: { icon: 'eye', tone: 'amber' },
  payments: { icon: 'wallet', tone: 'green' },
  news: { icon: 'newspaper', tone: 'orange' },
};
