import type { Session, User } from '@mohar/domain/accounts/fields';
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
