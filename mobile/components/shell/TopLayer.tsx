import type { ReactNode } from 'react';

/** On phones whatever is rendered last is already on top. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
