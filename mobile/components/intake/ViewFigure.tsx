import type { View } from '@mohar/domain/designs/views';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

const OUTLINE = 'M12 22l10-10h22v22L34 44H12z';
const NEAR_EDGES = 'M12 22h22v22M34 22l10-10';
const FAR_EDGES = 'M22 12v22h22M22 34L12 44';

/** The side of a box to photograph, and an arrow from where the camera is. */
const SIDES: Record<View, { face: string; arrow: string }> = {
  perspective: { face: OUTLINE, arrow: 'M54 2l-7 7m0-5v5h5' },
  front: { face: 'M12 22h22v22H12z', arrow: 'M4 52l17-17m-6 0h6v6' },
  rear: { face: 'M22 12h22v22H22z', arrow: 'M47 2l-7 7m0-5v5h5' },
  left: { face: 'M12 22l10-10v22L12 44z', arrow: 'M1 30h9m-4-4l4 4-4 4' },
  right: { face: 'M34 22l10-10v22L34 44z', arrow: 'M55 26h-9m4-4l-4 4 4 4' },
  top: { face: 'M12 22l10-10h22L34 22z', arrow: 'M30 1v9m-4-4l4 4 4-4' },
  bottom: { face: 'M12 44l10-10h22L34 44z', arrow: 'M26 55v-9m-4 4l4-4 4 4' },
};

export function ViewFigure({ view }: { view: View }): ReactNode {
  const { colors } = useTheme();
  const { face, arrow } = SIDES[view];
  return (
    <Svg
      aria-hidden
      width={56}
      height={56}
      viewBox="0 0 56 56"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={face} fill={colors.accentBright} fillOpacity={0.45} />
      <Path d={FAR_EDGES} stroke={colors.muted} strokeDasharray="1 3" />
      <Path d={OUTLINE + NEAR_EDGES} stroke={colors.text} strokeWidth={1.4} />
      <Path d={arrow} stroke={colors.accent} strokeWidth={2} />
    </Svg>
  );
}
