import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';
import { type IconName, SIGNS } from '@/constants/icons';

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
