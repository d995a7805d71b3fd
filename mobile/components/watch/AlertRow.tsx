import { type Day, formatInstant } from '@mohar/domain/india/dates';
import type { AlertSummary } from '@mohar/domain/watch/contract';
import { formatSimilarity, nameFound, timeToOppose } from '@mohar/domain/watch/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Row, SplitRow, Stack, StatusChip, Touchable } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';
import { ALERT_TONES, oppositionTone, similarityTone } from './looks';

interface Props {
  alert: AlertSummary;
  today: Day;
}

export function AlertChips({ alert, today }: Props): ReactNode {
  const styles = useStyles();
  const { status, opposeBy } = alert;
  if (alert.isWithdrawn) return <StatusChip label={say('alerts.withdrawn')} tone="grey" />;
  if (alert.isOpposed)
    return <StatusChip label={say('alerts.opposed')} tone="blue" icon="hand-left-outline" />;
  return (
    <Row wrap gap="xs" style={styles.chips}>
      <StatusChip label={say(`alerts.status.${status}`)} tone={ALERT_TONES[status]} />
      {opposeBy && status !== 'dismissed' ? (
        <StatusChip label={timeToOppose(opposeBy, today)} tone={oppositionTone(opposeBy, today)} />
      ) : null}
    </Row>
  );
}

export function AlertRow({ alert, today }: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = alert.status === 'dismissed' ? 'grey' : similarityTone(alert.similarity);
  const score = formatSimilarity(alert.similarity);
  const name = word(nameFound(alert.conflictingName));
  const spoken = [
    name,
    say('alerts.similar', { percent: score }),
    alert.isWithdrawn ? say('alerts.withdrawn') : say(`alerts.status.${alert.status}`),
    alert.isUnread && say('alerts.unread'),
    alert.source,
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigate('Alert', { alertId: alert.id })}
      style={styles.row}
    >
      <View style={[styles.score, { backgroundColor: tones[tone].tint }]}>
        <AppText variant="strong" weight="bold" tone={tone}>
          {score}
        </AppText>
        <AppText variant="caption" tone={tone}>
          {say('alerts.alike')}
        </AppText>
        {alert.isUnread && <View style={styles.unread} />}
      </View>
      <Stack gap="xs" grow>
        <SplitRow
          gap="sm"
          align="flex-start"
          end={<AppText variant="caption">{formatInstant(alert.foundAt, 'D MMM YYYY')}</AppText>}
        >
          <AppText variant="strong" numberOfLines={2} grow>
            {name}
          </AppText>
        </SplitRow>
        <AppText variant="caption" numberOfLines={2}>
          {alert.source}
        </AppText>
        <Row gap="xs">
          <Stack grow>
            <AlertChips alert={alert} today={today} />
          </Stack>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  chips: { maxWidth: '100%' },
  score: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.tile,
  },
  unread: {
    position: 'absolute',
    top: -3,
    left: -3,
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accentBright,
  },
}));
