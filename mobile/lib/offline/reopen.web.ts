import { MINUTE_MS } from '@mohar/domain/india/dates';

const KEY = 'mohar.database-retries';
const WAITS_MS = [500, 1500, 3000];
/** A file that exists from just before the database is first made until it has opened. */
const UNFINISHED = 'unfinished';

/**
 * The page before a reload can hold the database's files until its last write ends, and SQLite's worker tries
 * to open them only once in a page's life. So this reloads, and returns false once that has not helped.
 */
export function retryOpening(): boolean {
  const retries = Number(sessionStorage.getItem(KEY));
  if (retries >= WAITS_MS.length) return false;
  sessionStorage.setItem(KEY, String(retries + 1));
  setTimeout(() => window.location.reload(), WAITS_MS[retries]);
  return true;
}

async function readStorage(): Promise<{ root: FileSystemDirectoryHandle; names: string[] }> {
  const root = await navigator.storage.getDirectory();
  const names: string[] = [];
  for await (const name of root.keys()) names.push(name);
  return { root, names };
}

/** A first opening that was cut short leaves files that hold nothing and never open, so a retry removes them. */
export async function beginOpening(): Promise<void> {
  const { root, names } = await readStorage();
  if (names.length === 0) await root.getFileHandle(UNFINISHED, { create: true });
  if (!names.includes(UNFINISHED) || !sessionStorage.getItem(KEY)) return;
  for (const name of names) if (name !== UNFINISHED) await root.removeEntry(name, { recursive: true });
}

export async function finishOpening(): Promise<void> {
  const { root, names } = await readStorage();
  if (names.includes(UNFINISHED)) await root.removeEntry(UNFINISHED);
  sessionStorage.removeItem(KEY);
  // In a private window, Chromium throws a site's files away after ten minutes without use.
  setInterval(readStorage, 3 * MINUTE_MS);
}
