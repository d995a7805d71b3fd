import { currentLanguage } from '@mohar/domain/wording/current-language';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors, Tone } from '@/constants/colors';
import { fonts, indicScale, typeScale } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';
import { MAX_TEXT_SCALE, scaledForBrowser } from '@/lib/textScale';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Colors;
  /** Takes the tone's ink in place of `color`. */
  tone?: Tone;
  weight?: keyof typeof fonts;
  center?: boolean;
  /** Takes the rest of a row, and wraps within it. */
  grow?: boolean;
  /** Announced as a heading. 1 is the screen's title. */
  heading?: boolean | 1;
}

/** A figure is large to begin with, and cannot wrap. */
const MAX_FIGURE_SCALE = 1.4;

/** In Poppins a danda looks like 1 or l, so “2026।” would read as 20261. */
function withDandasApart(text: string): string {
  return text.replace(/(\w)।/g, '$1\u00A0।');
}

export function AppText({
  variant = 'body',
  color,
  tone,
  weight,
  center,
  grow,
  heading,
  style,
  maxFontSizeMultiplier,
  children,
  ...rest
}: AppTextProps): ReactNode {
  const { colors, tones } = useTheme();
  const usualColor = variant === 'caption' || variant === 'overline' ? 'muted' : 'text';
  const maxScale = maxFontSizeMultiplier ?? (variant === 'figure' ? MAX_FIGURE_SCALE : MAX_TEXT_SCALE);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...(heading ? { role: 'heading', 'aria-level': heading === 1 ? 1 : 2 } : undefined)}
      {...rest}
      style={scaledForBrowser(
        [
          styles.text,
          styles[variant],
          { color: tone ? tones[tone].ink : colors[color ?? usualColor] },
          weight && { fontFamily: fonts[weight] },
          currentLanguage() !== 'en' && indicScale[variant],
          center && styles.center,
          grow && styles.grow,
          style,
        ],
        maxScale,
      )}
    >
      {typeof children === 'string' ? withDandasApart(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});
