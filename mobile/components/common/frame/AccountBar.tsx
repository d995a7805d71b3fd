import { say } from '@mohar/domain/wording/phrase';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccounts } from '@/hooks/usePeople';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import { ActionBar } from './ActionBar';

/** Says whose account this is when it is not the person's own, or else that an invitation waits. */
export function AccountBar(): ReactNode {
  const { id, access } = useUser();
  const { accounts = [], invitations: [invitation] = [] } = useAccounts().data ?? {};
  if (useRoute().name === 'Accounts') return null;
  const onPress = (): void => navigate('Accounts');
  const shared = accounts.find((account) => account.id === access?.accountId && account.id !== id);
  if (shared)
    return (
      <ActionBar
        message={say('people.bar.workingIn', { name: shared.name })}
        action={{ label: say('people.bar.switch'), onPress }}
      />
    );
  return (
    invitation && (
      <ActionBar
        message={say('people.invitation.title', { name: invitation.invitedBy })}
        action={{ label: say('people.bar.answer'), onPress }}
      />
    )
  );
}
