import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
  solid?: boolean;
}

export function IconSquare({ icon, tone = 'navy', size = 40, round, solid }: Props): ReactNode {
  const { tint, ink } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.square,
        {
          width: size,
          height: size,
          borderRadius: size * (round ? 0.5 : 0.28),
          backgroundColor: solid ? ink : tint,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={solid ? tint : ink} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
