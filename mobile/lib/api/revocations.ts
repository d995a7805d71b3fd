import { accountsApi } from '@mohar/domain/accounts/contract';
import { addNetworkStateListener } from 'expo-network';
import { call } from './client';
import { isRefusal } from './errors';
import { readSecret, writeSecret } from './secrets';

const KEY = 'mohar.revocations';
const RETRY_MS = 30_000;

/** Tokens that were signed out here, and that the server still honours and pushes to. */
let owed: string[] = [];

function saveOwed(tokens: string[]): Promise<void> {
  owed = tokens;
  return writeSecret(KEY, tokens.length > 0 ? JSON.stringify(tokens) : null);
}

async function revoke(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': false };
  await call(accountsApi.signOut, undefined, { headers }).catch((error: unknown) => {
    if (!isRefusal(error) || error.status !== 401) throw error;
  });
  await saveOwed(owed.filter((other) => other !== token));
}

async function revokeOwed(): Promise<void> {
  await Promise.allSettled(owed.map(revoke));
}

async function resumeOwed(): Promise<void> {
  owed = JSON.parse((await readSecret(KEY)) ?? '[]');
  await revokeOwed();
}

/** Ends a session on the server: now, or as soon as the server can be reached. */
export async function revokeSession(token: string): Promise<void> {
  await Promise.allSettled([saveOwed([...owed, token])]);
  await revokeOwed();
}

/** Passes on sign-outs that were made offline, until the returned function is called. */
export function keepRevoking(): () => void {
  void Promise.allSettled([resumeOwed()]);
  const timer = setInterval(revokeOwed, RETRY_MS);
  const network = addNetworkStateListener(revokeOwed);
  return () => {
    clearInterval(timer);
    network.remove();
  };
}
