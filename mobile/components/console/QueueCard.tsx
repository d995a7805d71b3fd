import type { QueueItem } from '@mohar/domain/console/contract';
import { describeWait, FILING_TARGET_HOURS } from '@mohar/domain/console/views';
import { timeLeft, urgencyOf } from '@mohar/domain/docket/wording';
import { type Day, formatDay, formatInstant } from '@mohar/domain/india/dates';
import { describeNature, trackOf } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  Icon,
  Row,
  SideIcon,
  SplitRow,
  Stack,
  StatusChip,
} from '@/components/common';
import { URGENCY_TONES } from '@/components/docket/DateLeaf';
import { MatterStatusChip } from '@/components/matters/MatterStatusChip';
import { space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';

interface Props {
  matter: QueueItem;
  today: Day;
}

/** A card on a phone; one line of a table at a desk. */
export function QueueCard({ matter, today }: Props): ReactNode {
  const { isDesktop } = useResponsive();
  const status = <MatterStatusChip matter={matter} />;
  const number = matter.registrationNo ?? matter.applicationNo;
  return (
    <Card
      onPress={() => navigate('Matter', { matterId: matter.id })}
      style={[styles.card, isDesktop && styles.line]}
    >
      <Row style={isDesktop && styles.identity}>
        <SideIcon {...TRACK_LOOKS[trackOf(matter)]} />
        <View style={styles.words}>
          <SplitRow gap="sm" end={!isDesktop && status}>
            <AppText variant="strong" numberOfLines={isDesktop ? 1 : 2} grow>
              {matter.title}
            </AppText>
          </SplitRow>
          <AppText variant="caption" numberOfLines={isDesktop ? 2 : undefined}>
            {[matter.clientName, describeNature(matter), number].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {isDesktop && <View style={styles.status}>{status}</View>}
      </Row>
      {!isDesktop && <Divider />}
      <Row gap="sm" wrap justify="space-between" style={isDesktop && styles.standing}>
        <NextDate matter={matter} today={today} />
        <Stack gap="xxs" align="flex-end">
          {matter.unread > 0 && (
            <StatusChip label={`${matter.unread} unread`} tone="teal" icon="chatbubble" />
          )}
          {matter.waitsOnClient && (
            <StatusChip
              label={
                matter.deadline?.isCovered === false
                  ? say('story.queue.unpaid')
                  : say('story.queue.withClient')
              }
              tone="amber"
            />
          )}
        </Stack>
      </Row>
      {isDesktop && <Icon name="chevron-forward" size={16} />}
    </Card>
  );
}

function NextDate({ matter: { deadline, hoursUnfiled, updatedAt }, today }: Props): ReactNode {
  return (
    <View style={styles.next}>
      {deadline && (
        <>
          <AppText variant="label" color="text" numberOfLines={2}>
            {deadline.title}
          </AppText>
          <AppText variant="caption" weight="semibold" tone={URGENCY_TONES[urgencyOf(deadline, today)]}>
            {`${formatDay(deadline.dueOn)}${deadline.isEstimate ? ' or earlier' : ''} · ${timeLeft(deadline.dueOn, today)}`}
          </AppText>
        </>
      )}
      {hoursUnfiled !== null && (
        <AppText
          variant={deadline ? 'caption' : 'label'}
          tone={hoursUnfiled >= FILING_TARGET_HOURS ? 'red' : 'grey'}
        >
          {`Paid ${describeWait(hoursUnfiled)} ago, and still to be filed`}
        </AppText>
      )}
      {!deadline && hoursUnfiled === null && (
        <AppText
          variant="small"
          color="muted"
        >{`Last change ${formatInstant(updatedAt, 'D MMM YYYY')}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  identity: { flex: 5 },
  standing: { flex: 4 },
  words: { flex: 1 },
  status: { minWidth: 100 },
  next: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
