import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';

const DEVANAGARI_SYLLABLE = /^[\u0904-\u097F](?:\u093C?\u094D\p{L})*\p{M}*/u;

function initialsOf(name: string): string {
  const words = name
    .replace(/^(adv|dr|mr|mrs|ms|श्री|श्रीमती|सुश्री|डॉ)\.?\s+/i, '')
    .replace(/(\s+(pvt|private|ltd|limited|llp)\.?)+\s*$/i, '')
    .trim()
    .split(/\s+/);
  // Two syllables would join into a word that is nobody's name.
  const [syllable] = DEVANAGARI_SYLLABLE.exec(words[0] ?? '') ?? [];
  if (syllable) return syllable;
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
