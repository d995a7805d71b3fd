import { Fragment, type ReactNode, useEffect } from 'react';
import { createStore, useStore } from '@/lib/store';

const shown = createStore<ReactNode>(null);
let opened = 0;

/** Takes the place of any sheet that is open. */
export function openSheet(sheet: ReactNode): void {
  shown.set(<Fragment key={++opened}>{sheet}</Fragment>);
}

export function closeSheet(): void {
  shown.set(null);
}

/** Stands outside the screens, so that the browser's Back loses nothing typed. */
export function SheetHost(): ReactNode {
  useEffect(() => closeSheet, []);
  return useStore(shown);
}
