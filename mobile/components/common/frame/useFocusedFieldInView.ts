import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import {
  type HostInstance,
  Keyboard,
  Platform,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Enough for the field's error or hint. */
const ROOM_BELOW = 32;

/**
 * The props that keep the field being typed in above the keyboard. Android and browsers see to this themselves,
 * and an iPhone does only for single lines.
 */
export function useFocusedFieldInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): ScrollViewProps {
  const focused = useRef<{ field: HostInstance; height?: number }>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function bringIntoView({ onlyIfGrown = false } = {}): void {
    const typing = focused.current;
    if (!typing || !content.current || viewport.current.height === 0) return;
    typing.field.measureLayout(content.current, (_left, top, _width, height) => {
      if (onlyIfGrown && height === typing.height) return;
      typing.height = height;
      const y = top + height + ROOM_BELOW - viewport.current.height;
      if (y > viewport.current.top) scroller.current?.scrollTo({ y });
    });
  }

  // The view shrinks as the keyboard rises, which can cut an earlier scroll short.
  const onKeyboardShown = useEffectEvent(() => bringIntoView());
  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', () => onKeyboardShown());
    return () => listening.remove();
  }, []);

  if (Platform.OS !== 'ios') return {};
  return {
    onFocus: ({ target }) => {
      focused.current = { field: target };
      bringIntoView();
    },
    onBlur: ({ target }) => {
      if (focused.current?.field === target) focused.current = null;
    },
    onScroll: ({ nativeEvent }) => {
      viewport.current.top = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
      bringIntoView();
    },
    onContentSizeChange: () => bringIntoView({ onlyIfGrown: true }),
  };
}
