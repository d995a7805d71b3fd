import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { radius, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const FAR_ENOUGH = 96;
const FAST_ENOUGH = 900;

export interface PullDownProps {
  /** Follows the finger. */
  drop: Animated.Value;
  onPulled: () => void;
  children: ReactNode;
}

export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

/** The top of a bottom sheet, by which it is pulled shut. */
export function PullDown({ drop, onPulled, children }: PullDownProps): ReactNode {
  const { colors } = useTheme();
  const pull = Gesture.Pan()
    .withTestId('pull-down')
    .runOnJS(true)
    .activeOffsetY(space.md)
    .onUpdate(({ translationY }) => drop.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) => {
      // Always, because a sheet with something typed asks first and may stay.
      Animated.spring(drop, { toValue: 0, overshootClamping: true, useNativeDriver: true }).start();
      if (finished && (translationY > FAR_ENOUGH || velocityY > FAST_ENOUGH)) onPulled();
    });
  return (
    <GestureDetector gesture={pull}>
      <View collapsable={false}>
        <View style={[styles.grip, { backgroundColor: colors.fieldOutline }]} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
  },
});
