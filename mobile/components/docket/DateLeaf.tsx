import type { Urgency } from '@mohar/domain/docket/wording';
import { type Day, formatDay } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export const URGENCY_TONES: Record<Urgency, Tone> = {
  overdue: 'red',
  soon: 'orange',
  later: 'blue',
  waiting: 'grey',
  optional: 'violet',
};

export function DateLeaf({ day, tone }: { day: Day; tone: Tone }): ReactNode {
  const { tint } = useTheme().tones[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={formatDay(day, 'D MMMM YYYY')}
      style={[styles.leaf, { backgroundColor: tint }]}
    >
      <AppText variant="title" tone={tone}>
        {formatDay(day, 'D')}
      </AppText>
      <AppText variant="caption" weight="semibold" tone={tone}>
        {formatDay(day, 'MMM')}
      </AppText>
      <AppText variant="caption" tone={tone}>
        {formatDay(day, 'YYYY')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: { minWidth: 56, alignItems: 'center', padding: space.xs, borderRadius: radius.tile },
});
