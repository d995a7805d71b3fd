import { appAge } from '../api/appAge';
import { onReconnect } from '../api/connectivity';
import { ongoingCall } from '../call/ongoingCall';
import { isFormOpen } from '../language/carryOver';
import { navigationRef } from '../navigation/navigate';
import { hasUnfinishedWork } from '../unfinishedWork';

const LEFT_ALONE_MS = 5000;
const LOOK_EVERY_MS = 1000;

let touchedAt: number | undefined;

function isAtRest(): boolean {
  if (touchedAt === undefined) return true;
  const screens = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return (
    performance.now() - touchedAt > LEFT_ALONE_MS &&
    !(screens?.type === 'stack' && screens.routes.length > 1) &&
    !isFormOpen() &&
    // The pickers leave their input in the page while the user chooses.
    !document.querySelector('[aria-modal], input[type=file]')
  );
}

function mayRestart(): boolean {
  return !hasUnfinishedWork() && !ongoingCall.get() && (appAge.get() === 'too_old' || isAtRest());
}

/** Keeps the app's files in the browser, fetches each new release, and restarts with it when that interrupts nothing. */
export async function keepLatestRelease(): Promise<void> {
  // Metro's own page names no manifest, and has no worker beside it.
  if (!document.querySelector('link[rel=manifest]')) return;
  for (const touch of ['pointerdown', 'keydown', 'input', 'wheel'])
    addEventListener(touch, ({ timeStamp }) => (touchedAt = timeStamp), { capture: true, passive: true });

  const { serviceWorker } = navigator;
  // Registering again also makes up for a first download that was cut off.
  const fetchRelease = (): void =>
    void Promise.allSettled([serviceWorker.register('/service-worker.js').then((kept) => kept.update())]);
  fetchRelease();
  appAge.subscribe(fetchRelease);
  onReconnect(fetchRelease);
  document.addEventListener('visibilitychange', fetchRelease);

  const kept = await serviceWorker.ready;
  const running = kept.active;
  function takeRelease(): void {
    if (kept.active !== running && mayRestart()) location.reload();
    else if (kept.waiting && mayRestart()) kept.waiting.postMessage('activate');
  }
  setInterval(takeRelease, LOOK_EVERY_MS);
  serviceWorker.addEventListener('controllerchange', takeRelease);
}
