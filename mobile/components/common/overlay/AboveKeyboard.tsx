import { type ReactNode, useState, useSyncExternalStore } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  type KeyboardMetrics,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

function androidKeyboard(): KeyboardMetrics | undefined {
  return Platform.OS === 'android' ? Keyboard.metrics() : undefined;
}

/**
 * KeyboardAvoidingView knows only of a keyboard that opens after it does, and Android announces nothing when an
 * open keyboard passes to a new field. This also makes room for that one.
 */
export function AboveKeyboard({ children, ...rest }: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useSyncExternalStore(watchKeyboard, androidKeyboard);
  const [inherited] = useState(keyboard);
  return (
    <KeyboardAvoidingView behavior="padding" {...rest}>
      {children}
      {keyboard && keyboard === inherited && <View style={{ height: keyboard.height + bottom }} />}
    </KeyboardAvoidingView>
  );
}
