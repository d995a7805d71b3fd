import { listed } from '@mohar/domain/wording/compose';
import { type Phrase, phrase, say } from '@mohar/domain/wording/phrase';
import { confirm } from '@/lib/confirm';
import { revokeSession } from '@/lib/api/revocations';
import { forgetAccount } from '@/lib/offline/forgetAccount';
import { recordStore } from '@/lib/offline/records';
import { useSession } from './useSession';

async function countIn(table: 'drafts' | 'forms' | 'outbox'): Promise<number> {
  return (await recordStore(table).list()).length;
}

function describeUnsent(kind: 'drafts' | 'outbox', count: number): Phrase[] {
  return count === 0 ? [] : [phrase(`devices.signOut.${kind}`, { count })];
}

/** Asks first, naming any work that exists only on this device. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  return async () => {
    const unsent = [
      ...describeUnsent('drafts', (await countIn('drafts')) + (await countIn('forms'))),
      ...describeUnsent('outbox', await countIn('outbox')),
    ];
    const whatRemains = session?.user.deletionRequestedAt
      ? say('devices.signOut.deleting')
      : say('devices.signOut.safe');
    const agreed = await confirm({
      title: say('devices.signOut.title'),
      message: unsent.length > 0 ? say('devices.signOut.loses', { unsent: listed(unsent) }) : whatRemains,
      confirmLabel: say('devices.signOut'),
      icon: 'log-out-outline',
      destructive: true,
    });
    if (!agreed || !session) return;
    // The device forgets the account whether or not the server can be told.
    await Promise.allSettled([forgetAccount(session.user.id), revokeSession(session.token)]);
  };
}
