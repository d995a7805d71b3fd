import type { DocketEntry } from '@mohar/domain/docket/contract';
import { describeCover, readerOf, standingOf } from '@mohar/domain/docket/wording';
import { type Day, formatDay } from '@mohar/domain/india/dates';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, StatusChip } from '@/components/common';
import { TOUCH_TARGET } from '@/constants/layout';
import { useUser } from '@/hooks/useSession';
import { URGENCY_TONES } from './DateLeaf';

/** A deadline as one line of a table, for a desk. */
export function DocketLine({
  entry,
  subject,
  today,
}: {
  entry: DocketEntry;
  subject: string;
  today: Day;
}): ReactNode {
  const reader = readerOf(useUser());
  const { title, urgency, when, who } = standingOf(entry, today, reader, entry.renewBy);
  const cover = describeCover(entry, reader);
  return (
    <Row style={styles.line}>
      <View style={styles.day}>
        <AppText variant="strong">{formatDay(entry.renewBy ?? entry.dueOn)}</AppText>
        <AppText variant="caption" weight="semibold" tone={URGENCY_TONES[urgency]}>
          {when}
        </AppText>
      </View>
      <View style={styles.task}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" numberOfLines={1}>
          {subject}
        </AppText>
      </View>
      <View style={styles.standing}>
        {who ? <AppText variant="caption">{who}</AppText> : null}
        <Row gap="xs" wrap>
          {cover && <StatusChip label={word(cover)} tone={entry.isCovered ? 'green' : 'amber'} />}
          {entry.isEstimate && <StatusChip label={say('story.mayBeEarlier')} tone="violet" />}
        </Row>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET },
  day: { flex: 3 },
  task: { flex: 10 },
  standing: { flex: 5 },
});
