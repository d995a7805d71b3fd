import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { shadows, type Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  'aria-label'?: string;
  stripe?: Tone;
  flush?: boolean;
}

export function Card({ children, style, onPress, 'aria-label': label, stripe, flush }: Props): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const look = [styles.card, !flush && styles.padded, style];
  const content = (
    <>
      {stripe && (
        <View
          style={[
            styles.stripe,
            { backgroundColor: stripe === 'orange' ? colors.accentBright : tones[stripe].ink },
          ]}
        />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-label={label} style={look}>
      {content}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {content}
    </View>
  );
}

export function NavyCard({ children, style }: Pick<Props, 'children' | 'style'>): ReactNode {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients.banner}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.navy, styles.padded, style]}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  navy: { borderRadius: radius.card, backgroundColor: colors.header },
  padded: { padding: space.lg, gap: space.md },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
}));
