import { databaseIdle } from './database';

const NAME = 'mohar.database';
/** After a reload, the page that went before may hold the lock for a moment longer. */
const RELOAD_GRACE_MS = 1000;
const TAKE_OVER_LIMIT_MS = 10_000;

const channel = new BroadcastChannel(NAME);
let held = false;

channel.onmessage = () => {
  // SQLite's worker keeps its files open for as long as the page lives.
  if (held) void databaseIdle().finally(() => window.location.reload());
};

/** Only one tab can have the SQLite file open. False when another has it. */
export async function claimDatabase(takeOver: boolean): Promise<boolean> {
  if (held || (await holdLock({ ifAvailable: true }))) return true;
  const claim = holdLock({ signal: AbortSignal.timeout(takeOver ? TAKE_OVER_LIMIT_MS : RELOAD_GRACE_MS) });
  if (takeOver) channel.postMessage('release');
  return claim;
}

function holdLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        held = lock !== null;
        resolve(held);
        // The lock lasts until this settles, which is never.
        return lock && new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}
