import type { Job } from '../platform/jobs';
import type { MessageChannel } from '../platform/tables';

type NoticeJob = Job<{ id: string }>;

export const pushJob: NoticeJob = { name: 'notifications.push', channel: 'push' };

export const DELIVERY_JOBS: Record<MessageChannel, NoticeJob> = {
  mail: { name: 'notifications.mail', channel: 'mail' },
  sms: { name: 'notifications.sms', channel: 'sms' },
};
