import { SEAL } from '@mohar/domain/brand/seal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

export function Seal({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={SEAL.rim} fill={SEAL.wax} />
        <Circle cx={50} cy={50} r={39.5} fill="none" stroke={SEAL.ink} strokeWidth={1.2} />
        <Circle cx={50} cy={50} r={35} fill={SEAL.face} />
        <G fill="none" strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
          <Path d={SEAL.letter} stroke={SEAL.ink} />
          <Path d={SEAL.headline} stroke={SEAL.wax} />
        </G>
      </Svg>
    </View>
  );
}
