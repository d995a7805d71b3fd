import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the user is in another app or browser tab. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
}
