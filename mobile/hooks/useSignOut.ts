import { counted } from '@mohar/domain/wording/counted';
import { confirm } from '@/components/common/confirm';
import { revokeSession } from '@/lib/api/revocations';
import { forgetAccount } from '@/lib/offline/forgetAccount';
import { recordStore } from '@/lib/offline/records';
import { useSession } from './useSession';

async function describeUnsent(table: 'drafts' | 'outbox', noun: string): Promise<string[]> {
  const { length } = await recordStore(table).list();
  return length === 0 ? [] : [counted(length, noun)];
}

/** Asks first, naming any work that exists only on this device. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  return async () => {
    const unsent = [
      ...(await describeUnsent('drafts', 'draft')),
      ...(await describeUnsent('outbox', 'unsent message')),
    ];
    const whatRemains = session?.user.deletionRequestedAt
      ? 'Your account will be deleted as you asked.'
      : 'Everything stays in your account for when you return.';
    const agreed = await confirm({
      title: 'Sign out?',
      message:
        unsent.length > 0
          ? `Signing out deletes ${unsent.join(' and ')} from this device. This cannot be undone.`
          : whatRemains,
      confirmLabel: 'Sign out',
      icon: 'log-out-outline',
      destructive: true,
    });
    if (!agreed || !session) return;
    // The device forgets the account whether or not the server can be told.
    await Promise.allSettled([forgetAccount(session.user.id), revokeSession(session.token)]);
  };
}
