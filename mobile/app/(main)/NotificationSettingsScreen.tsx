import type { NotificationTopic } from '@mohar/domain/notifications/topics';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AskForEmail } from '@/components/account/AskForEmail';
import { AppText, Columns, QueryState, RowGroup, Screen, SwitchRow } from '@/components/common';
import { SmsReminderNotice } from '@/components/home/SmsReminderNotice';
import { TOPIC_LOOKS } from '@/components/notifications/topicLooks';
import { useNotificationPreferences, useSetNotificationPreference } from '@/hooks/useNotifications';
import { useUser } from '@/hooks/useSession';

export default function NotificationSettingsScreen(): ReactNode {
  const { email } = useUser();
  const preferences = useNotificationPreferences();
  return (
    <Screen
      title={say('screens.NotificationSettings')}
      subtitle={say('notices.settings.subtitle')}
      onRefresh={preferences.refetch}
    >
      <SmsReminderNotice />
      <QueryState query={preferences}>
        {({ topics }) => (
          <Columns
            main={
              <RowGroup title={say('notices.settings.push')}>
                {topics.map(({ topic, push }) => (
                  <TopicSwitch key={topic} topic={topic} channel="push" saved={push} />
                ))}
              </RowGroup>
            }
            side={
              email ? (
                <>
                  <RowGroup title={say('notices.settings.mail')}>
                    {topics
                      .filter(({ topic }) => topic !== 'reminders' && topic !== 'news')
                      .map(({ topic, mail }) => (
                        <TopicSwitch key={topic} topic={topic} channel="mail" saved={mail} />
                      ))}
                  </RowGroup>
                  <AppText variant="caption" center>
                    {say('notices.settings.remindersMailed')}
                  </AppText>
                </>
              ) : (
                <AskForEmail />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface SwitchProps {
  topic: NotificationTopic;
  channel: 'push' | 'mail';
  saved: boolean;
}

function TopicSwitch({ topic, channel, saved }: SwitchProps): ReactNode {
  const save = useSetNotificationPreference();
  const title = say(`notices.topic.${topic}`);
  const isPush = channel === 'push';
  return (
    <SwitchRow
      {...(isPush && { ...TOPIC_LOOKS[topic], hint: say(`notices.topic.${topic}.hint`) })}
      title={title}
      aria-label={say(isPush ? 'notices.settings.byPush' : 'notices.settings.byMail', { topic: title })}
      value={save.isPending ? Boolean(save.variables.body[channel]) : saved}
      onChange={(isOn) => save.mutate({ params: { topic }, body: { [channel]: isOn } })}
    />
  );
}
