import { type ReactNode, useEffect, useId, useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackButton } from '@/hooks/useBackButton';
import { createStore, useStore } from '@/lib/store';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The last is on top, and screen readers may reach only that. `aria-modal` would not do: Android ignores it, and
 * an iPhone hides only a view's siblings, of which a portal's view has none.
 */
const openOverlays = createStore<string[]>([]);

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(openOverlays).length > 0;
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={styles.app}>
        {children}
      </View>
    </Portal.Host>
  );
}

// Not a native Modal: iOS presents one at a time, so a question or a file picker could not follow a sheet.
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const dialog = useRef<View>(null);
  const isCovered = useStore(openOverlays).slice(0, -1).includes(id);
  useBackButton(true, onClose);
  useEffect(() => {
    Keyboard.dismiss();
    openOverlays.set([...openOverlays.get(), id]);
    return () => openOverlays.set(openOverlays.get().filter((other) => other !== id));
  }, [id]);

  return (
    <Portal>
      <View
        ref={dialog}
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        collapsable={false}
        onAccessibilityEscape={onClose}
        onLayout={() => dialog.current && AccessibilityInfo.sendAccessibilityEvent(dialog.current, 'focus')}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
