import type { Session, User } from '@mohar/domain/accounts/fields';
import { createContext, use } from 'react';

/** A context, so that a screen never renders with the session already gone. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session | null {
  return use(SessionContext);
}

export function useUser(): User {
  const session = useSession();
  if (!session) throw new Error('useUser is for signed-in screens');
  return session.user;
}
