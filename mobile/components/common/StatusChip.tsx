import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';

export function StatusChip({
  label,
  tone = 'grey',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { tint, ink } = useTheme().tones[tone];
  return (
    <View style={styles.seat}>
      <View style={[styles.chip, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <AppText variant="caption" weight="semibold" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Hugs its label in a column without overriding how a row aligns it.
  seat: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
});
