import type { ReactNode } from 'react';

/** A phone has no keys to listen for. */
export function ScreenKeys(): null {
  return null;
}

export function ArrowStop({ children }: { children: ReactNode }): ReactNode {
  return children;
}
