import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';

function initialsOf(name: string): string {
  const words = name
    .replace(/^(adv|dr|mr|mrs|ms)\.?\s+/i, '')
    .trim()
    .split(/\s+/);
  const [first = '', ...others] = words.map(([initial]) => initial);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText
        weight="semibold"
        tone="navy"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.56 }}
      >
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.navy.tint,
  },
}));
