import { formatTime } from '@mohar/domain/india/dates';
import type { Notification } from '@mohar/domain/notifications/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/layout';
import { AppText, Card, Icon, Row, SideIcon, SplitRow, Stack, StatusChip } from '../common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { TOPIC_LOOKS } from './topicLooks';

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactNode {
  const { topic, title, body, createdAt, readAt } = notification;
  const { icon, tone } = TOPIC_LOOKS[topic];
  const isCramped = useIsCramped();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row align="flex-start">
        <SideIcon icon={icon} tone={tone} size={44} solid={!readAt} />
        <Stack gap="xxs" grow>
          <SplitRow gap="sm" end={!readAt && <StatusChip label={say('notices.list.new')} tone="orange" />}>
            <AppText weight={readAt ? 'medium' : 'semibold'} grow>
              {title}
            </AppText>
          </SplitRow>
          <AppText variant="small" color="body" numberOfLines={isCramped ? 6 : 3}>
            {body}
          </AppText>
          <Row>
            <AppText variant="caption" grow>
              {formatTime(createdAt)}
            </AppText>
            <Icon name="chevron-forward" size={16} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
