import type { Account } from '@mohar/domain/people/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, Card, confirm, Row, StatusChip } from '@/components/common';
import { useLeaveAccount, useSwitchAccount } from '@/hooks/usePeople';
import { useUser } from '@/hooks/useSession';
import { accountIdOf } from '@/lib/api/session';
import { PersonRow } from './PersonRow';

export function AccountCard({ account: { id, name, role } }: { account: Account }): ReactNode {
  const isOpen = accountIdOf(useUser()) === id;
  const switchTo = useSwitchAccount();
  const leave = useLeaveAccount();
  const params = { accountId: id };

  async function askToLeave(): Promise<void> {
    const question = { title: say('people.leave.title', { name }), message: say('people.leave.message') };
    if (await confirm({ ...question, confirmLabel: say('people.leave'), destructive: true }))
      leave.mutate({ params });
  }

  return (
    <Card aria-label={name}>
      <PersonRow
        name={name}
        detail={say('people.accounts.standing', { role })}
        end={isOpen && <StatusChip label={say('people.accounts.current')} tone="green" />}
      />
      {(!isOpen || role !== 'applicant') && (
        <Row gap="sm" wrap justify="flex-end">
          {role !== 'applicant' && (
            <Button
              label={say('people.leave')}
              aria-label={say('people.leave.named', { name })}
              variant="text"
              compact
              loading={leave.isPending}
              onPress={() => void askToLeave()}
            />
          )}
          {!isOpen && (
            <Button
              label={say('people.accounts.open')}
              aria-label={say('people.accounts.open.named', { name })}
              variant="outlined"
              compact
              onPress={() => switchTo.mutateAsync({ params })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
