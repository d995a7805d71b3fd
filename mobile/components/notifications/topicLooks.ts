import type { NotificationTopic } from '@mohar/domain/notifications/topics';
import type { Tone } from '@/constants/colors';
import type { IconName } from '../common';

export const TOPIC_LOOKS: Record<NotificationTopic, { icon: IconName; tone: Tone; hint: string }> = {
  matters: { icon: 'briefcase', tone: 'violet', hint: 'Progress, and requests for documents' },
  messages: { icon: 'chatbubbles', tone: 'teal', hint: 'New messages in chat' },
  calls: { icon: 'videocam', tone: 'pink', hint: 'Bookings, and calls about to start' },
  reminders: { icon: 'alarm', tone: 'red', hint: 'Renewals and legal deadlines' },
  alerts: { icon: 'eye', tone: 'amber', hint: 'Possible conflicts with a watched mark or work' },
  payments: { icon: 'wallet', tone: 'green', hint: 'Receipts and refunds' },
  news: { icon: 'newspaper', tone: 'orange', hint: 'IP news and insights' },
};
