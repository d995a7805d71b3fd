import { Platform, type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const USUAL_BROWSER_FONT_SIZE = 16;

export const MAX_TEXT_SCALE = 2;

/** Phones enlarge text themselves. Browsers leave sizes in pixels as they are, whatever the reader has chosen. */
export const browserTextScale: number =
  Platform.OS === 'web'
    ? Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_BROWSER_FONT_SIZE)
    : 1;

export function scaledForBrowser(style: StyleProp<TextStyle>, maxScale: number): StyleProp<TextStyle> {
  if (browserTextScale === 1) return style;
  const scale = Math.min(browserTextScale, maxScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
