import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, QueryState, Screen } from '@/components/common';
import { AccountCard } from '@/components/people/AccountCard';
import { InvitationCard } from '@/components/people/InvitationCard';
import { useAccounts } from '@/hooks/usePeople';

export default function AccountsScreen(): ReactNode {
  const query = useAccounts();
  return (
    <Screen
      title={say('people.accounts.title')}
      subtitle={say('people.accounts.subtitle')}
      narrow
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ accounts, invitations }) => (
          <>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {accounts.map((account) => (
              <AccountCard key={account.id} account={account} />
            ))}
            <AppText variant="caption" center>
              {say(
                accounts.length + invitations.length > 1
                  ? 'people.accounts.oneAtATime'
                  : 'people.accounts.none',
              )}
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
