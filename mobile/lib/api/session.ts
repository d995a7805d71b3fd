import type { Session, User } from '@mohar/domain/accounts/fields';
import { loadLanguage } from '@mohar/domain/wording/current-language';
import { createStore } from '../store';
import { readStoredSession, writeStoredSession } from './sessionStorage';

export type SessionEnding = 'signed_out' | 'expired';

/** The user is stored with the token, so the app opens without a connection. */
export const currentSession = createStore<Session | null>(null);
/** Why the last session of this run ended. */
export const lastEnding = createStore<SessionEnding | null>(null);

export async function restoreSession(): Promise<void> {
  currentSession.set(JSON.parse((await readStoredSession()) ?? 'null'));
}

export async function startSession(session: Session): Promise<void> {
  await writeStoredSession(JSON.stringify(session));
  // So that the account's first screen opens in its language, and is not opened twice.
  await Promise.allSettled([loadLanguage(session.user.language ?? 'en')]);
  currentSession.set(session);
}

export async function updateSessionUser(user: User): Promise<void> {
  const session = currentSession.get();
  if (session?.user.id !== user.id) return;
  currentSession.set({ ...session, user });
  await writeStoredSession(JSON.stringify(currentSession.get()));
}

export async function endSession(ending: SessionEnding): Promise<void> {
  lastEnding.set(ending);
  currentSession.set(null);
  await writeStoredSession(null);
}

/** A late refusal of an earlier token must not end the session that followed it. */
export async function expireToken(token: string): Promise<void> {
  if (currentSession.get()?.token === token) await endSession('expired');
}

export function accountIdOf({ id, access }: User): string {
  return access?.accountId ?? id;
}

/** What the device keeps for a person in one account is filed under this, which always starts with their id. */
export function storageKey(user: User | undefined = currentSession.get()?.user): string | undefined {
  return user && (accountIdOf(user) === user.id ? user.id : `${user.id}:${accountIdOf(user)}`);
}

/** Changes whenever what the app has loaded may no longer be the person's to see. */
export function accessKey(user: User | undefined = currentSession.get()?.user): string {
  return `${storageKey(user)}.${user?.access?.accessVersion ?? 0}`;
}
