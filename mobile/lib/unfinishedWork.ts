import { reloadAppAsync } from 'expo';

const LONGEST_WAIT_MS = 10_000;

const begun = new Set<object>();

/** Marks work that a restart would lose, until the returned function is called. */
export function beginWork(): () => void {
  const work = {};
  begun.add(work);
  return () => void begun.delete(work);
}

export function hasUnfinishedWork(): boolean {
  return begun.size > 0;
}

/** For a restart that the user asks for. It gives the last keystrokes time to be saved. */
export async function restartApp(): Promise<void> {
  const giveUpAt = Date.now() + LONGEST_WAIT_MS;
  while (hasUnfinishedWork() && Date.now() < giveUpAt)
    await new Promise((resolve) => setTimeout(resolve, 50));
  await reloadAppAsync();
}
