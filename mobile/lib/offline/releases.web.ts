import { appAge } from '../api/appAge';
import { onReconnect } from '../api/connectivity';
import { ongoingCall } from '../call/ongoingCall';
import { isFormOpen } from '../language/carryOver';
import { navigationRef } from '../navigation/navigate';
import { hasUnfinishedWork, restartApp } from '../unfinishedWork';

const LEFT_ALONE_MS = 5000;
const LOOK_EVERY_MS = 1000;
/** Held by each tab that is in use, since calling a new release deletes the old one's files. */
const FILES_LOCK = 'mohar.release';

let touchedAt: number | undefined;
let letFilesGo: (() => void) | undefined;

function hasTypedText(): boolean {
  const boxes = document.querySelectorAll<HTMLInputElement>('input:not([type=checkbox]),textarea');
  return Array.from(boxes).some(({ value }) => value !== '');
}

function isAtRest(): boolean {
  if (touchedAt === undefined) return true;
  const screens = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return (
    performance.now() - touchedAt > LEFT_ALONE_MS &&
    !(screens?.type === 'stack' && screens.routes.length > 1) &&
    !isFormOpen() &&
    !hasTypedText() &&
    // The pickers leave their input in the page while the user chooses.
    !document.querySelector('[aria-modal], input[type=file]')
  );
}

function mayRestart(): boolean {
  return !hasUnfinishedWork() && !ongoingCall.get() && (appAge.get() === 'too_old' || isAtRest());
}

function holdFiles(areNeeded: boolean): void {
  if (!areNeeded) {
    letFilesGo?.();
    letFilesGo = undefined;
  } else if (!letFilesGo) {
    const needed = new Promise<void>((resolve) => (letFilesGo = resolve));
    void navigator.locks.request(FILES_LOCK, { mode: 'shared' }, () => needed);
  }
}

/** Loads the page from the server, since the kept one may be stuck behind a download that keeps failing. */
export async function restartFromServer(): Promise<void> {
  const forgetKeptPage = async (): Promise<unknown> =>
    (await navigator.serviceWorker.getRegistration())?.unregister();
  if (navigator.onLine) await Promise.allSettled([forgetKeptPage()]);
  await restartApp();
}

/** Keeps the app's files in the browser, fetches each new release, and restarts with it when that interrupts nothing. */
export async function keepLatestRelease(): Promise<void> {
  // Metro's own page names no manifest, and has no worker beside it.
  if (!document.querySelector('link[rel=manifest]') || !navigator.serviceWorker) return;
  for (const touch of ['pointerdown', 'click', 'keydown', 'input', 'wheel', 'dragover'])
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
    const isInUse = !mayRestart();
    holdFiles(isInUse);
    if (isInUse) return;
    if (kept.active !== running) location.reload();
    else if (kept.waiting)
      void navigator.locks.request(FILES_LOCK, { ifAvailable: true }, (lock) => {
        if (lock || appAge.get() === 'too_old') kept.waiting?.postMessage('activate');
      });
  }
  setInterval(takeRelease, LOOK_EVERY_MS);
  serviceWorker.addEventListener('controllerchange', takeRelease);
}
