import type { NotificationTopic } from '@mohar/domain/notifications/topics';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Grid, Notice, QueryState, Screen, SectionCard, SwitchRow } from '@/components/common';
import { TOPIC_LOOKS } from '@/components/notifications/topicLooks';
import { useNotificationPreferences, useSetNotificationPreference } from '@/hooks/useNotifications';
import { usePushReachable } from '@/hooks/usePushReachable';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';

export default function NotificationSettingsScreen(): ReactNode {
  const { email } = useUser();
  const pushReachable = usePushReachable();
  const preferences = useNotificationPreferences();
  return (
    <Screen
      title={say('screens.NotificationSettings')}
      subtitle={say('notices.settings.subtitle')}
      onRefresh={preferences.refetch}
    >
      {pushReachable === false && (
        <Notice
          tone="amber"
          icon="notifications-off"
          title={say('notices.settings.noPush')}
          message={say('notices.settings.noPush.message')}
        />
      )}
      {!email && (
        <Notice
          icon="mail"
          message={say('notices.settings.noAddress')}
          action={{ label: say('notices.settings.addAddress'), onPress: () => navigate('Profile') }}
        />
      )}
      <QueryState query={preferences}>
        {({ topics }) => (
          <Grid minWidth={300} maxColumns={2}>
            {topics.map((preference) => (
              <TopicCard key={preference.topic} {...preference} />
            ))}
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
}

interface Channels {
  push: boolean;
  mail: boolean;
}

function TopicCard({ topic, ...saved }: Channels & { topic: NotificationTopic }): ReactNode {
  const save = useSetNotificationPreference();
  const channels = save.isPending ? { ...saved, ...save.variables.body } : saved;
  const change = (body: Partial<Channels>): void => save.mutate({ params: { topic }, body });
  const alwaysMailed = topic === 'reminders';
  const title = say(`notices.topic.${topic}`);
  return (
    <SectionCard title={title} hint={say(`notices.topic.${topic}.hint`)} {...TOPIC_LOOKS[topic]}>
      <View>
        <SwitchRow
          title={say('notices.settings.push')}
          aria-label={say('notices.settings.byPush', { topic: title })}
          value={channels.push}
          onChange={(push) => change({ push })}
        />
        {topic !== 'news' && (
          <>
            <Divider />
            <SwitchRow
              title={alwaysMailed ? say('notices.settings.mailAlways') : say('notices.settings.mail')}
              aria-label={say('notices.settings.byMail', { topic: title })}
              value={channels.mail || alwaysMailed}
              disabled={alwaysMailed}
              onChange={(mail) => change({ mail })}
            />
          </>
        )}
      </View>
    </SectionCard>
  );
}
