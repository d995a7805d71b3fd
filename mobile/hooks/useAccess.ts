import { isStaff, may, type Permission } from '@mohar/domain/access/permissions';
import { useSession, useUser } from './useSession';

/** Decides whether to offer an action. */
export function useMay(permission: Permission): boolean {
  const session = useSession();
  return session !== null && may(session.user, permission);
}

/** A visitor is offered what a buyer is, and signs in on the way. */
export function useMayShop(): boolean {
  const session = useSession();
  return session === null || may(session.user, 'buy');
}

/** Decides whose view of a shared record to show and word: the firm's or the client's. */
export function useIsStaff(): boolean {
  return isStaff(useUser());
}
