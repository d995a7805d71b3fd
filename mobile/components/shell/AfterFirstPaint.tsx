import { type ReactNode, useEffect, useState } from 'react';

/** Holds back what works out of sight until the screen that came with it has been drawn. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPainted(true), 50);
    return () => clearTimeout(timer);
  }, []);
  return isPainted && children;
}
