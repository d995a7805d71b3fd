import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { HOVER_WASH } from '@/constants/colors';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  /** Marks the one of a set that is being shown, such as the open tab. */
  current?: boolean;
}

// react-native-web gives Space only to buttons, and leaves a link's Enter to an href that ours do not have.
const MISSING_KEYS: Record<string, string> = {
  link: 'Enter',
  radio: ' ',
  checkbox: ' ',
  switch: ' ',
  tab: ' ',
};

export function Touchable({ style, role = 'button', onPress, current, ...rest }: TouchableProps): ReactNode {
  function onKeyDown(event: KeyboardEvent): void {
    if (rest.disabled || event.key !== MISSING_KEYS[role]) return;
    event.preventDefault();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      onPress={() => void onPress?.()}
      {...(Platform.OS === 'web'
        ? ({ onKeyDown, 'aria-current': current } as object)
        : { 'aria-selected': current })}
      {...rest}
      style={({ hovered, pressed }) => [
        style,
        hovered && !current && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { backgroundImage: `linear-gradient(${HOVER_WASH}, ${HOVER_WASH})` },
  pressed: { opacity: 0.7 },
});
