import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';

/** `value` runs from 0 to 1. */
export function ProgressBar({
  label,
  value,
  tone = 'orange',
}: {
  label: string;
  value: number;
  tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const percent = Math.ceil(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.track,
          {
            width: `${percent}%`,
            backgroundColor: tone === 'orange' ? colors.accentBright : tones[tone].ink,
          },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.divider, overflow: 'hidden' },
}));
