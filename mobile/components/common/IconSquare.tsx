import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';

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

/** Stands beside words, and gives them its room when text is very large. */
export function SideIcon(props: Props): ReactNode {
  return useIsCramped() ? null : <IconSquare {...props} />;
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
