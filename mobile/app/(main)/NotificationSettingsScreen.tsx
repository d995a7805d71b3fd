import { type NotificationTopic, TOPIC_LABELS } from '@mohar/domain/notifications/topics';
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
      title="Notification settings"
      subtitle="Everything also appears under the bell"
      onRefresh={preferences.refetch}
    >
      {pushReachable === false && (
        <Notice
          tone="amber"
          icon="notifications-off"
          title="Pushes cannot reach this device"
          message="Reminders will also arrive by SMS."
        />
      )}
      {!email && (
        <Notice
          icon="mail"
          message="Your account has no e-mail address yet, so nothing can be e-mailed to you."
          action={{ label: 'Add an address', onPress: () => navigate('Profile') }}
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
  const channels = save.isPending ? save.variables.body : saved;
  const change = (changed: Partial<Channels>): void =>
    save.mutate({ params: { topic }, body: { ...channels, ...changed } });
  const alwaysMailed = topic === 'reminders';
  const title = TOPIC_LABELS[topic];
  return (
    <SectionCard title={title} {...TOPIC_LOOKS[topic]}>
      <View>
        <SwitchRow
          title="Push"
          aria-label={`${title} by push`}
          value={channels.push}
          onChange={(push) => change({ push })}
        />
        {topic !== 'news' && (
          <>
            <Divider />
            <SwitchRow
              title={alwaysMailed ? 'E-mail (always on)' : 'E-mail'}
              aria-label={`${title} by e-mail`}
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
