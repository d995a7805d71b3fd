import { createStore } from '../store';
import { OfflineError } from './errors';

/** Whether the server answered last time. A phone with signal and no route to the server is offline too. */
export const online = createStore(true);

export function requireOnline(): void {
  if (!online.get()) throw new OfflineError();
}

/** Calls back each time that the connection returns, until the returned function is called. */
export function onReconnect(listener: () => void): () => void {
  return online.subscribe(() => {
    if (online.get()) listener();
  });
}
