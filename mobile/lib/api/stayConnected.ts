import { accountsApi } from '@mohar/domain/accounts/contract';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { call } from './client';
import { online } from './connectivity';
import { openSocket, socketReady } from './socket';

const TICK_MS = 3000;
/** A phone may cut a suspended app's socket without telling it. */
const SUSPENDED_AFTER_MS = 3 * TICK_MS;

/** Keeps the socket open and `online` true to life, until the returned function is called. */
export function stayConnected(token: string, onBackOnline: () => void): () => void {
  let probing = false;
  let lastTick = Date.now();
  let lastRecovery = 0;
  let recoveryOwed = !online.get();
  let closeSocket = openSocket(token, probe);

  async function probe(): Promise<void> {
    if (probing) return;
    probing = true;
    // The client records how the request ended.
    await Promise.allSettled([call(accountsApi.me)]);
    probing = false;
  }

  // A new socket connects at once, where the old one would sit out its backoff.
  function reopen(): void {
    closeSocket();
    closeSocket = openSocket(token, probe);
  }

  // Once a tick at most: when only some requests fail, each recovery would set off the next.
  function recoverIfOwed(): void {
    recoveryOwed ||= !online.get();
    if (!recoveryOwed || !online.get() || Date.now() - lastRecovery < TICK_MS) return;
    recoveryOwed = false;
    lastRecovery = Date.now();
    reopen();
    onBackOnline();
  }

  const ticker = setInterval(() => {
    recoveryOwed ||= Platform.OS !== 'web' && Date.now() - lastTick > SUSPENDED_AFTER_MS;
    lastTick = Date.now();
    if (online.get()) recoverIfOwed();
    else void probe();
  }, TICK_MS);

  const stopWatchingOnline = online.subscribe(recoverIfOwed);
  const network = addNetworkStateListener(() => void probe());
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active' && !socketReady.get()) reopen();
  });

  return () => {
    clearInterval(ticker);
    stopWatchingOnline();
    network.remove();
    appState.remove();
    closeSocket();
  };
}
