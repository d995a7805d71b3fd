import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

/** The signs of this trade, which Ionicons lacks. */
const SIGNS = {
  trademark: { letters: 'TM', scale: 0.6, ringed: false },
  registered: { letters: 'R', scale: 0.55, ringed: true },
  copyright: { letters: 'C', scale: 0.55, ringed: true },
  rupee: { letters: '₹', scale: 0.9, ringed: false },
};

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof SIGNS;

function isSign(name: IconName): name is keyof typeof SIGNS {
  return name in SIGNS;
}

/** Always decoration: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  const { colors } = useTheme();
  const ink = color ?? colors.muted;
  const box = { width: size, height: size };
  if (!isSign(name)) {
    return (
      <View aria-hidden style={[styles.box, box]}>
        <Ionicons name={name} size={size} color={ink} />
      </View>
    );
  }
  const { letters, scale, ringed } = SIGNS[name];
  return (
    <View
      aria-hidden
      style={[styles.box, box, ringed && { borderRadius: size, borderWidth: size / 11, borderColor: ink }]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.letters,
          { color: ink, width: size * 2, fontSize: size * scale, lineHeight: size * scale * 1.5 },
        ]}
      >
        {letters}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  letters: { position: 'absolute', fontFamily: fonts.semibold, textAlign: 'center', userSelect: 'none' },
});
