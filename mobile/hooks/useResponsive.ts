import { useWindowDimensions } from 'react-native';
import { breakpoints, space } from '@/constants/layout';

export interface Responsive {
  width: number;
  fontScale: number;
  gutter: number;
  /** A sidebar in place of tabs. */
  isWide: boolean;
  /** Room for two columns. */
  isDesktop: boolean;
}

export function useResponsive(): Responsive {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= breakpoints.wide;
  const phoneGutter = width >= breakpoints.roomy ? space.lg : space.md;
  return {
    width,
    fontScale,
    gutter: isWide ? space.xl : phoneGutter,
    isWide,
    isDesktop: width >= breakpoints.desktop,
  };
}
