import { createContext, type ReactNode, useRef } from 'react';
import {
  Platform,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useFocusedFieldInView } from './useFocusedFieldInView';

const HEADROOM = 72;

/** The `tabIndex` that lets arrow keys scroll a page with nothing else to focus. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? 0 : undefined;

/** Scrolls the nearest ScrollArea to a view inside it. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

export function ScrollArea({
  contentStyle,
  children,
  ...rest
}: ScrollViewProps & { contentStyle?: StyleProp<ViewStyle> }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const keepingFieldInView = useFocusedFieldInView(scroller, content);

  function reveal(view: View): void {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated: Platform.OS !== 'web' }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      tabIndex={KEYBOARD_SCROLLABLE}
      contentContainerStyle={styles.container}
      {...keepingFieldInView}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
