import type { ComponentType, ReactNode } from 'react';
import { lazyWithRetry } from '@/components/shell/lazyWithRetry';
import { loadFonts, loadOtherFonts } from '@/lib/loadFonts';

type Deferred = typeof import('./deferred');

let deferred: Deferred | undefined;

export async function loadDeferred(): Promise<Deferred> {
  const [parts] = await Promise.all([import('./deferred'), loadOtherFonts()]);
  await loadFonts(parts.iconFont);
  deferred = parts;
  return parts;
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
