import type { ReactNode } from 'react';
import { useIsPainted } from '@/hooks/useIsPainted';

/** Holds back what works out of sight until the screen that came with it has been drawn. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}
