import { HOUR_MS } from '@mohar/domain/india/dates';
import { readSecret, writeSecret } from '../api/secrets';
import type { DraftContent } from '../drafts/drafts';

// What a visitor asked to file, while they sign in. Drafts belong to an account, so it cannot be one yet.
// It outlives a restart, since a small phone ends the app while the code is being read.

const KEY = 'mohar.waitingFiling';

export function keepWaitingFiling(filing: DraftContent): Promise<void> {
  return writeSecret(KEY, JSON.stringify({ filing, expiresAt: Date.now() + HOUR_MS }));
}

export function forgetWaitingFiling(): Promise<void> {
  return writeSecret(KEY, null);
}

export async function readWaitingFiling(): Promise<DraftContent | null> {
  const stored = await readSecret(KEY);
  if (!stored) return null;
  const { filing, expiresAt } = JSON.parse(stored);
  if (expiresAt > Date.now()) return filing;
  await forgetWaitingFiling();
  return null;
}
