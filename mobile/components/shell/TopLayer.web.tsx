import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Above react-native-web's modals, which sit outside the app's root at 9999. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10_000, pointerEvents: 'none' }}>
      {children}
    </div>,
    document.body,
  );
}
