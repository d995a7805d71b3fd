import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import type { notificationsApi } from '@mohar/domain/notifications/contract';
import { NOTIFICATION_TOPICS, type NotificationTopic } from '@mohar/domain/notifications/topics';
import { phrase } from '@mohar/domain/wording/phrase';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';

type Preferences = ReplyOf<typeof notificationsApi.preferences>;

const USUAL = { push: true, mail: true };

export async function readPreferences({ db }: Work, userId: string): Promise<Preferences> {
  const chosen = await db
    .selectFrom('notificationSettings')
    .select(['topic', 'push', 'mail'])
    .where('userId', '=', userId)
    .execute();
  return {
    topics: NOTIFICATION_TOPICS.map(
      (topic) => chosen.find((row) => row.topic === topic) ?? { topic, ...USUAL },
    ),
  };
}

export async function setPreference(
  work: Work,
  userId: string,
  topic: NotificationTopic,
  channels: { push?: boolean; mail?: boolean },
): Promise<Preferences> {
  if (topic === 'reminders' && channels.mail === false)
    throw invalidFields({ mail: phrase('notices.settings.remindersMailed') });
  await work.db
    .insertInto('notificationSettings')
    .values({ userId, topic, ...USUAL, ...channels })
    .onConflict((conflict) => conflict.columns(['userId', 'topic']).doUpdateSet({ topic, ...channels }))
    .execute();
  await markStale(work, [{ personId: userId }], 'notification-settings');
  return readPreferences(work, userId);
}
