import { useWindowDimensions } from 'react-native';
import { breakpoints, space } from '@/constants/layout';
import { browserTextScale, MAX_TEXT_SCALE } from '@/lib/textScale';

export interface Responsive {
  width: number;
  fontScale: number;
  gutter: number;
  /** A sidebar in place of tabs. */
  isWide: boolean;
  /** Room for two columns, at the reader's size of text. */
  isDesktop: boolean;
}

export function useResponsive(): Responsive {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= breakpoints.wide;
  const phoneGutter = width >= breakpoints.roomy ? space.lg : space.md;
  const textScale = Math.min(fontScale * browserTextScale, MAX_TEXT_SCALE);
  return {
    width,
    fontScale: textScale,
    gutter: isWide ? space.xl : phoneGutter,
    isWide,
    isDesktop: width >= breakpoints.desktop * Math.max(1, textScale),
  };
}
