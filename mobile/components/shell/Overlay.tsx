import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return <Portal.Host>{children}</Portal.Host>;
}

// Not a native Modal: iOS presents one at a time, so a question or a file picker could not follow a sheet.
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
