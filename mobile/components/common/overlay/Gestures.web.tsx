import type { ReactNode } from 'react';
import type { PullDownProps } from './Gestures';

export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** A phone's browser keeps the downward pull for reloading the page. */
export function PullDown({ children }: PullDownProps): ReactNode {
  return children;
}
