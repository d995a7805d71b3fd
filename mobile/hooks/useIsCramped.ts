import { useResponsive } from './useResponsive';

const NARROWEST_ROOMY_WIDTH = 290;

/** Text is so large for the screen that words need all of its width. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useResponsive();
  return width / fontScale < NARROWEST_ROOMY_WIDTH;
}
