import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** The web's Modal traps focus and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
