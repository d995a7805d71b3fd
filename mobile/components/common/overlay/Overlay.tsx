import { type ReactNode, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { createStore, useStore } from '@/lib/store';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

// Not native Modals: iOS presents one at a time, so a question or a file picker could not follow a sheet.
// Not Paper's Portal, which bundles a second icon font and its table of names.
const openOverlays = createStore(new Map<string, OverlayProps>());

/** The last overlay is on top, and screen readers may reach only that. Android would ignore `aria-modal`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = [...useStore(openOverlays)];
  return (
    <>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {overlays.map(([id, overlay], index) => (
        <Layer key={id} {...overlay} isCovered={index < overlays.length - 1} />
      ))}
    </>
  );
}

function Layer({ label, onClose, children, isCovered }: OverlayProps & { isCovered: boolean }): ReactNode {
  const dialog = useRef<View>(null);
  return (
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
  );
}

/** Has the host draw its children over the app. */
export function Overlay(overlay: OverlayProps): ReactNode {
  const id = useId();
  useBackButton(true, overlay.onClose);
  useEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => openOverlays.set(new Map(openOverlays.get()).set(id, overlay)), [id, overlay]);
  // Apart from the effect above, so that an overlay keeps its place in the order.
  useLayoutEffect(
    () => () => openOverlays.set(new Map([...openOverlays.get()].filter(([other]) => other !== id))),
    [id],
  );
  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
