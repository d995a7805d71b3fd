import type { ComponentType, ReactNode } from 'react';
import { lazyWithRetry } from '@/components/shell/lazyWithRetry';
import { loadOtherFonts } from '@/lib/loadFonts';

type Deferred = typeof import('./deferred');

let deferred: Deferred | undefined;

export async function loadDeferred(): Promise<Deferred> {
  [deferred] = await Promise.all([import('./deferred'), loadOtherFonts()]);
  return deferred;
}

/** A component from the second script. Once that has come, it shows with no placeholder. */
export function fromDeferred<Props extends object>(
  pick: (parts: Deferred) => { default: ComponentType<Props> },
  placeholder?: ReactNode,
): ComponentType<Props> {
  return lazyWithRetry(
    () => loadDeferred().then(pick),
    placeholder,
    () => deferred && pick(deferred),
  );
}
